import { randomUUID } from 'node:crypto';

import { DAY_MS } from '@marchante/domain';
import { expect, test } from '@playwright/test';

import {
  fillField,
  getText,
  openMenuEntry,
  openStore,
  openTab,
  press,
  pressKeys,
  setConnected,
} from './support/app';
import { captureScreen } from './support/captureScreen';
import { buildCountPayload } from '../dev/memory/inventoryFixtures';
import { MemoryStore } from '../dev/memory/MemoryStore';
import { buildReturnPayload, addVoid } from '../dev/memory/reversals';
import { findProduct } from '../dev/seed/demoHistory';
import { buildDemoStore } from '../dev/seed/demoStore';

const selectSegment = (page, name) => page.getByRole('radio', { name, exact: true }).click();

/** The demo grocery, with today's sales without a cost, a count, a return as waste and a void of yesterday. */
function buildStore() {
  const store = buildDemoStore(Date.now());
  const earlierSale = store
    .getDocuments('sales')
    .findLast(
      (sale) => sale.createdAtMs < Date.now() - DAY_MS && sale.payments[0].method === 'cash',
    );
  const shiftId = store.openShift(90_000);
  addVoid(store, earlierSale.id, { authorShiftId: shiftId });
  const lines = [
    { name: 'Queso de rancho', baseUnit: 'kg', priceCents: 14_000 },
    { name: 'Gelatina casera', priceCents: 1500 },
  ].map((product) => ({ product: store.addProduct(product), quantityMilli: 3000 }));
  const product = findProduct(store, 'Mazapán grande');
  const sale = store.addSale({ shiftId, lines: [{ product, quantityMilli: 2000 }, ...lines] });
  const payload = buildReturnPayload(sale);
  payload.lines[0].isWaste = true;
  store.applyItem('saleReturn.create', randomUUID(), payload);
  const ham = findProduct(store, 'Jamón de pavo');
  const quantityMilli = store.getDocument('stock', ham.id).quantityMilli - 1250;
  store.applyItem('count.create', randomUUID(), buildCountPayload({ product: ham, quantityMilli }));
  return store;
}

test('result', async ({ page }) => {
  await openStore(page, buildStore());
  await openMenuEntry(page, 'Reportes');
  await press(page, 'Día anterior');
  await expect(getText(page, /que el día anterior$/)).toBeVisible({ timeout: 60_000 });
  await captureScreen(page, 'reports-day');
  await press(page, 'Día siguiente');
  await selectSegment(page, 'Mes');
  await expect(getText(page, /en ventas sin costo$/)).toBeVisible();
  await captureScreen(page, 'reports-month');

  await press(page, /^Costo de lo vendido/);
  await captureScreen(page, 'reports-categories');
  await selectSegment(page, 'Productos');
  await captureScreen(page, 'reports-products');
  await press(page, 'Atrás');
  await press(page, /^Merma y faltantes/);
  await captureScreen(page, 'reports-losses');
  await press(page, 'Atrás');
  await press(page, /que no se mueven/);
  await captureScreen(page, 'reports-unsold');
  await press(page, 'Atrás');

  await press(page, /en ventas sin costo/);
  await press(page, 'Poner 2 costos');
  await pressKeys(page, '95');
  await captureScreen(page, 'reports-missing-cost');
  await press(page, 'Guardar costo');
  await press(page, 'Listo');
  await captureScreen(page, 'reports-missing-costs');
  await press(page, 'Atrás');
  await press(page, 'Atrás');

  await openTab(page, 'Caja');
  await press(page, 'Resumen del día');
  await captureScreen(page, 'reports-day-difference');
});

test('a store with no costs', async ({ page }) => {
  const store = new MemoryStore({ plan: 'basic' });
  const product = store.addProduct({ name: 'Gelatina casera', priceCents: 1500, stockMilli: 9000 });
  store.addSale({ shiftId: store.openShift(), lines: [{ product, quantityMilli: 3000 }] });
  await openStore(page, store);
  await openTab(page, 'Caja');
  await captureScreen(page, 'no-costs-today');
  await openMenuEntry(page, 'Reportes');
  await expect(getText(page, 'Sin costos')).toBeVisible();
  await captureScreen(page, 'no-costs-result');
  await press(page, /^Ventas/);
  await captureScreen(page, 'no-costs-sales');
  await press(page, 'Atrás');
  await press(page, 'Atrás');
  await openMenuEntry(page, 'Inventario');
  await expect(getText(page, 'Sin datos')).toBeVisible();
  await captureScreen(page, 'no-costs-inventory');
});

test('expenses', async ({ page }) => {
  await openStore(page, buildStore());
  await openMenuEntry(page, 'Gastos');
  await captureScreen(page, 'expenses-list');
  await press(page, 'Anotar gasto');
  await fillField(page, 'Importe', '320');
  await press(page, 'Reparaciones');
  await captureScreen(page, 'expenses-editor');
  await press(page, 'Guardar gasto');
  await press(page, /^Reparaciones/);
  await captureScreen(page, 'expenses-detail');
  await press(page, 'Cerrar');
  await setConnected(page, false);
  for (let count = 0; count < 2; count++) await press(page, 'Mes anterior');
  await captureScreen(page, 'expenses-offline');
});
