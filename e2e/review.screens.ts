import { randomUUID } from 'node:crypto';

import { expect, test } from '@playwright/test';

import { buildPurchaseLine, buildReceiptPayload } from '@dev/memory/inventoryFixtures';
import { MemoryStore } from '@dev/memory/MemoryStore';
import { buildProductPayload } from '@dev/memory/payloads';
import { addVoid, buildReturnPayload } from '@dev/memory/reversals';

import {
  getButton,
  getText,
  openMenuEntry,
  openStore,
  openTab,
  press,
  setConnected,
} from './support/app';
import { captureScreen } from './support/captureScreen';

function createStoreWithRejectedItems() {
  const store = new MemoryStore();
  const cashier = { authorId: store.addMember('cashier') };
  const shoes = store.addProduct({ name: 'Tenis escolar 24 Blanco', priceCents: 129_900 });
  const milk = store.addProduct({ name: 'Leche entera 1 L', priceCents: 2850, costCents: 2300 });

  store.tryItem(
    'product.create',
    randomUUID(),
    buildProductPayload({ name: 'Bolillo', priceCents: 350 }),
    cashier,
  );
  store.tryItem('customer.update', randomUUID(), { name: 'Doña Mari' }, cashier);

  const sale = store.addSale({ shiftId: store.openShift(), lines: [{ product: shoes }] });
  addVoid(store, sale.id);
  const shiftId = store.openShift(200_000, cashier);
  store.tryItem('saleReturn.create', randomUUID(), buildReturnPayload(sale, { shiftId }), cashier);
  store.applyItem(
    'shiftClose.create',
    shiftId,
    { countedCashCents: 70_100, displayedCashCents: 72_950 },
    cashier,
  );

  const lines = [milk, shoes].map((product) => buildPurchaseLine(store, { product }));
  store.tryItem('goodsReceipt.create', randomUUID(), buildReceiptPayload(store, lines), {
    authorId: store.addMember('stock', { active: false }),
  });
  store.collections.delete('notifications');
  return store;
}

test('rejected items', async ({ page }) => {
  await openStore(page, createStoreWithRejectedItems());
  await openTab(page, 'Más');
  await getButton(page, /^Cambios rechazados/).scrollIntoViewIfNeeded();
  await captureScreen(page, 'rejected-menu');
  await openMenuEntry(page, 'Cambios rechazados');
  await getText(page, 'Producto nuevo').waitFor();
  await captureScreen(page, 'rejected-list');

  const firstApplyButton = page.getByRole('button', { name: 'Aplicar', exact: true }).first();
  await firstApplyButton.click();
  await captureScreen(page, 'rejected-apply');
  await press(page, 'Sí, aplicar');
  await expect(page.getByText('Producto nuevo')).toBeHidden();

  await firstApplyButton.click();
  await press(page, 'Sí, aplicar');
  await getText(page, 'No se pudo aplicar').waitFor();
  await captureScreen(page, 'rejected-apply-failed');

  await setConnected(page, false);
  await page.getByRole('button', { name: 'Descartar', exact: true }).first().click();
  await captureScreen(page, 'rejected-discard');
  await press(page, 'Sí, descartar');
  await captureScreen(page, 'rejected-offline');
  await page.getByRole('radio', { name: 'Resueltos' }).click();
  await captureScreen(page, 'rejected-settled');
});

test('no rejected items', async ({ page }) => {
  await openStore(page, new MemoryStore());
  await openMenuEntry(page, 'Cambios rechazados');
  await getText(page, 'Ningún cambio rechazado').waitFor();
  await captureScreen(page, 'rejected-empty');
});

test('flagged cash', async ({ page }) => {
  await openStore(page, createStoreWithRejectedItems());
  await openMenuEntry(page, 'Por revisar');
  await getText(page, /^Se rechazó, pero/).waitFor();
  await captureScreen(page, 'review-cash');
  await press(page, 'Ver corte');
  await getText(page, 'El teléfono esperaba al cerrar').waitFor();
  await captureScreen(page, 'review-close');
});

test('flagged payments', async ({ page }) => {
  const store = new MemoryStore();
  const cashier = { authorId: store.addMember('cashier') };
  const customerId = store.addCustomer({ name: 'Doña Mari' });
  const product = store.addProduct({ name: 'Leche entera 1 L', priceCents: 2850 });
  const shiftId = store.openShift(0, cashier);
  for (const unitPriceCents of [2500, 2600])
    store.addSale({ shiftId, lines: [{ product, unitPriceCents }] }, cashier);
  const payment = { shiftId, method: 'cash', amountCents: 15_000 };
  store.applyItem('customerPayment.create', customerId, payment, cashier);

  await openStore(page, store);
  await openTab(page, 'Más');
  await getButton(page, /^Por revisar/).scrollIntoViewIfNeeded();
  await captureScreen(page, 'review-menu');
  await press(page, /^Por revisar/);
  await getText(page, 'Ver cliente').waitFor();
  await captureScreen(page, 'review-payment');
  await press(page, 'Elegir varios');
  await page.getByRole('checkbox').first().click();
  await captureScreen(page, 'review-selection');
  await press(page, 'Elegir todos');
  await press(page, /^Marcar como revisados/);
  await getText(page, '3 marcados como revisados').waitFor();
  await captureScreen(page, 'review-cleared');
});
