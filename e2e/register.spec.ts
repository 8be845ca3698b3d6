import { expect, test } from '@playwright/test';

import {
  admin,
  fillField,
  getText,
  openMenuEntry,
  openStore,
  openTab,
  press,
  pressKeys,
} from './support/app';
import { sellProduct } from './support/checkout';
import { MemoryStore } from '../dev/memory/MemoryStore';

test(
  'the close shows the expected cash and the difference',
  { tag: '@check-4' },
  async ({ page }) => {
    const store = new MemoryStore({ plan: 'free' });
    store.addProduct({
      name: 'Detergente',
      priceCents: 20_000,
      costCents: 15_000,
      stockMilli: 5000,
    });
    store.addProduct({ name: 'Café', priceCents: 10_000, costCents: 7000, stockMilli: 5000 });
    await openStore(page, store);

    await openTab(page, 'Caja');
    await press(page, 'Abrir caja');
    await expect(getText(page, 'Fondo inicial')).toBeVisible();
    await pressKeys(page, '500');
    await page.getByRole('dialog').getByRole('button', { name: 'Abrir caja' }).click();
    await openTab(page, 'Vender');
    await sellProduct(page, 'Detergente');
    await sellProduct(page, 'Café', { method: 'Tarjeta' });
    await openTab(page, 'Caja');
    await press(page, 'Hacer corte');
    await pressKeys(page, '690');
    await press(page, 'Cerrar caja $690.00');
    await press(page, 'Sí, cerrar');

    await expect(getText(page, 'Faltan $10.00')).toBeVisible();
    await expect(getText(page, 'Esperado $700.00 · Contado $690.00')).toBeVisible();
    await expect(page.getByLabel('Tarjeta: $100.00').last()).toBeVisible();
    await expect(page.getByLabel('Ganancia: $80.00').last()).toBeVisible();
  },
);

test.describe('an old sale that is found online and partly returned', () => {
  let stockReference;
  const getStockMilli = async () => (await stockReference.get()).get('quantityMilli');

  test.beforeEach(async ({ page }) => {
    const store = new MemoryStore();
    const createdAtMs = Date.now() - 60 * 86_400_000;
    const product = store.addProduct({ name: 'Tenis', priceCents: 50_000, stockMilli: 5000 });
    store.addSale(
      {
        shiftId: store.openShift(0, { createdAtMs }),
        method: 'card',
        lines: [{ product, quantityMilli: 3000 }],
      },
      { createdAtMs },
    );
    stockReference = admin.firestore.doc(`stores/${store.storeId}/stock/${product.id}`);
    await openStore(page, store);

    await openMenuEntry(page, 'Historial de ventas');
    await fillField(page, 'Ticket, cliente o producto', 'z1');
    await press(page, /^Z-0001/);
    await press(page, 'Devolver o cambiar');
    await press(page, 'Sumar Tenis');
    await press(page, 'Devolver $500.00');
    await press(page, 'Sí, devolver');
  });

  test('restocks the returned unit', async () => {
    await expect.poll(getStockMilli).toBe(3000);
  });

  test('restocks the other units when it is voided', async ({ page }) => {
    await press(page, 'Cancelar venta');
    await press(page, 'Sí, cancelar');

    await expect.poll(getStockMilli).toBe(5000);
  });
});
