import { calculateExpectedCash } from '@marchante/domain';
import { expect, test } from '@playwright/test';

import { admin, getButton, openMenuEntry, openStore, press, setConnected } from './support/app';
import { addProduct, openPayment } from './support/checkout';
import { MemoryStore } from '../dev/memory/MemoryStore';

test("an offline exchange pays its difference from the cashier's drawer that the owner picks", async ({
  page,
}) => {
  const store = new MemoryStore();
  const cashier = { authorId: store.addMember('cashier') };
  const shiftId = store.openShift(0, cashier);
  const product = store.addProduct({ name: 'Playera', priceCents: 20_000 });
  store.addProduct({ name: 'Gorra', priceCents: 15_000 });
  store.addSale({ shiftId, lines: [{ product }] }, cashier);
  const shiftReference = admin.firestore.doc(`stores/${store.storeId}/shifts/${shiftId}`);
  await openStore(page, store);
  await openMenuEntry(page, 'Historial de ventas');
  await press(page, /^Z-0001/);
  await setConnected(page, false);

  await press(page, 'Devolver o cambiar');
  await page.getByRole('radio', { name: 'Cambio', exact: true }).click();
  await press(page, 'Todo');
  await press(page, /^Cambiar por otro/);
  await addProduct(page, 'Gorra');
  await openPayment(page, '0');
  await press(page, 'Terminar cambio');
  await press(page, /^Caja de Beto/);
  await expect(getButton(page, 'Nueva venta')).toBeVisible();
  await setConnected(page, true);

  await expect
    .poll(async () => calculateExpectedCash((await shiftReference.get()).data()))
    .toBe(15_000);
});
