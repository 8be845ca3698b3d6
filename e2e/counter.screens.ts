import { test } from '@playwright/test';

import {
  fillField,
  getButton,
  openStore,
  openTab,
  press,
  pressKeys,
  scanBarcode,
} from './support/app';
import { captureScreen, captureTabletScreen } from './support/captureScreen';
import { openPayment, pay } from './support/checkout';
import { MemoryStore } from '../dev/memory/MemoryStore';
import { BARCODES, createCounterStore } from '../test/counterStore';

/** Best seller first. */
const PRODUCE = [
  ['Jitomate', 'Verduras', 2800, 'kg'],
  ['Cebolla', 'Verduras', 2200, 'kg'],
  ['Aguacate', 'Frutas', 6800, 'kg'],
  ['Limón', 'Frutas', 3200, 'kg'],
  ['Plátano', 'Frutas', 2400, 'kg'],
  ['Chile serrano', 'Chiles', 4600, 'kg'],
  ['Papa', 'Verduras', 3000, 'kg'],
  ['Cilantro', 'Hierbas', 800, 'piece'],
  ['Zanahoria', 'Verduras', 1600, 'kg'],
  ['Elote', 'Verduras', 1000, 'piece'],
  ['Mango', 'Frutas', 3800, 'kg'],
  ['Sandía', 'Frutas', 1400, 'kg'],
  ['Pepino', 'Verduras', 1800, 'kg'],
];

function createProduceStand() {
  const store = new MemoryStore();
  const shiftId = store.openShift();
  const products = PRODUCE.map(([name, category, priceCents, baseUnit]) =>
    store.addProduct({ name, category, priceCents, baseUnit, costCents: 1500, tracksStock: false }),
  );
  products.forEach((_, index) =>
    store.addSale({ shiftId, lines: products.slice(0, index + 1).map((product) => ({ product })) }),
  );
  return store;
}

test('a produce stand', async ({ page }) => {
  await openStore(page, createProduceStand());
  await getButton(page, 'Lo más vendido').waitFor();
  await press(page, /^Jitomate/);
  await pressKeys(page, '1250');
  await captureScreen(page, 'counter-grams');
  for (const name of [/^Agregar \$/, /^Aguacate/, '½ kg', /^Cilantro/, /^Cilantro/]) {
    await press(page, name);
    // Playwright scrolls the grid while it retries a click that the guard takes.
    await page.getByTestId('double-tap-guard').waitFor({ state: 'detached' });
  }
  await captureScreen(page, 'counter-grid');
  await captureTabletScreen(page, 'counter-tablet');

  await press(page, 'Ver la venta');
  await captureScreen(page, 'counter-cart');
  await press(page, 'Editar Aguacate');
  await press(page, /^Precio/);
  await pressKeys(page, '12');
  await captureScreen(page, 'counter-line-price');
  await press(page, 'Listo');

  await openPayment(page, '0');
  await pay(page);
  await captureScreen(page, 'counter-last-sale');
  await press(page, /^Última venta/);
  await captureScreen(page, 'counter-receipt');
  await press(page, 'Cancelar venta');
  await press(page, 'Sí, cancelar');
  await captureScreen(page, 'counter-receipt-voided');
  await press(page, 'Nueva venta');

  await openTab(page, 'Productos');
  for (const name of ['Más acciones', /^Cambiar precios/, /^Aguacate/, '7', '2', 'Guardar precio'])
    await press(page, name);
  await captureScreen(page, 'counter-daily-prices');
});

test('scans', async ({ page }) => {
  const store = createCounterStore();
  store.addProduct({ name: 'Veladora', barcodes: ['7501000111206'], isArchived: true });
  await openStore(page, store);
  await fillField(page, 'Buscar o escanear', '5*');
  await captureScreen(page, 'counter-multiplier');
  await press(page, 'Vender un importe');
  await scanBarcode(page, BARCODES.soda);
  await captureScreen(page, 'counter-bare-amount');
  await press(page, 'Cerrar');
  await scanBarcode(page, '7501000111206');
  await captureScreen(page, 'counter-archived');
  await press(page, 'Es otro producto');
  await captureScreen(page, 'counter-new-product');
});
