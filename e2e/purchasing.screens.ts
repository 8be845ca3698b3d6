import { randomUUID } from 'node:crypto';

import { addBusinessDays, DAY_MS, getBusinessDate, getWeekdayIndex } from '@marchante/domain';
import { test, type Page } from '@playwright/test';

import {
  fillField,
  getButton,
  openMenuEntry,
  openStore,
  openTab,
  press,
  pressKeys,
} from './support/app';
import { captureScreen } from './support/captureScreen';
import {
  addOrder,
  addSupplier,
  buildPurchaseLine,
  buildReceiptPayload,
} from '../dev/memory/inventoryFixtures';
import { MemoryStore } from '../dev/memory/MemoryStore';

const getPastOptions = (dayCount) => ({ createdAtMs: Date.now() - dayCount * DAY_MS });
const getDate = (dayCount) =>
  addBusinessDays(
    getBusinessDate({ timestampMs: Date.now(), timezone: 'America/Mexico_City' }),
    dayCount,
  );

/** A dairy with a sent order, a soda supplier who comes tomorrow and is owed, and yogurts about to expire. */
function buildShop() {
  const store = new MemoryStore();
  const addProduct = (name, category, priceCents, costCents, fields = {}) =>
    store.addProduct(
      { name, category, priceCents, costCents, stockMilli: 4000, ...fields },
      getPastOptions(9),
    );
  const milk = addProduct('Leche entera 1 L', 'Lácteos', 2850, 2400);
  const cheese = addProduct('Queso panela', 'Lácteos', 12_400, 8800, { baseUnit: 'kg' });
  const butter = addProduct('Mantequilla 90 g', 'Lácteos', 2200, 1700);
  const yogurt = addProduct('Yogur de fresa 220 g', 'Lácteos', 1400, 1000);
  const cream = addProduct('Crema ácida 450 ml', 'Lácteos', 3600, 2900);
  const boxed = {
    lowStockMilli: 48_000,
    otherPresentations: [{ kind: 'box', factorMilli: 24_000, priceCents: 40_000 }],
  };
  const soda = addProduct('Refresco de cola 600 ml', 'Bebidas', 1900, 1350, boxed);
  const water = addProduct('Agua 500 ml', 'Bebidas', 900, 480, {
    ...boxed,
    otherPresentations: [{ kind: 'box', factorMilli: 24_000, priceCents: 17_000 }],
  });

  const dairyId = addSupplier(store, { name: 'Lácteos San Juan', phoneNumber: '3311112222' });
  const sodaId = addSupplier(store, {
    name: 'Refrescos del Centro',
    phoneNumber: '5512345678',
    visitDays: [getWeekdayIndex(getDate(1))],
  });
  const buildLine = (product, quantity, fields = {}) =>
    buildPurchaseLine(store, { product, quantityMilli: quantity * 1000, ...fields });
  const receive = (lines, fields, dayCount) =>
    store.applyItem(
      'goodsReceipt.create',
      randomUUID(),
      buildReceiptPayload(store, lines, { isOnCredit: true, ...fields }),
      getPastOptions(dayCount),
    );

  const orderId = addOrder(
    store,
    {
      supplierId: dairyId,
      lines: [buildLine(milk, 9), buildLine(cheese, 3), buildLine(butter, 6)],
    },
    getPastOptions(5),
  );
  store.applyItem('orderDispatch.create', orderId, {}, getPastOptions(5));
  const boxes = [soda, water].map((product) => buildLine(product, 1, { presentationIndex: 1 }));
  receive(boxes, { supplierId: sodaId }, 6);
  receive(
    [
      { ...buildLine(yogurt, 6), expiryDate: getDate(3) },
      { ...buildLine(cream, 2), expiryDate: getDate(-1) },
      buildLine(butter, 2, { unitCostCents: 1650 }),
    ],
    { supplierId: dairyId },
    3,
  );
  return store;
}

async function openShop(page: Page) {
  await openStore(page, buildShop());
  await openTab(page, 'Caja');
  await press(page, 'Abrir caja');
  await pressKeys(page, '2000');
  await press(page, 'Abrir caja');
  await getButton(page, 'Hacer corte').waitFor();
}

const choose = (page: Page, name: string) =>
  page.getByRole('radio', { name, exact: true }).last().click();

async function editLine(page: Page, name: string, fields: Record<string, string>) {
  await press(page, `Editar ${name}`);
  for (const [label, text] of Object.entries(fields)) await fillField(page, label, text);
  await press(page, /^Listo/);
}

test('a delivery, its prices and its reversal', async ({ page }) => {
  await openShop(page);
  await openMenuEntry(page, 'Compras');
  await captureScreen(page, 'purchasing-alerts');
  await press(page, /Enviado$/);
  await press(page, 'Recibir mercancía');
  await captureScreen(page, 'purchasing-receipt-stale-cost');
  await editLine(page, 'Leche entera 1 L', { Cantidad: '5', 'Costo por pieza': '31' });
  await editLine(page, 'Mantequilla 90 g', { 'Costo por pieza': '18' });
  await press(page, 'Editar Queso panela');
  await choose(page, 'Por el total');
  await fillField(page, 'Peso real', '3.2');
  await fillField(page, 'Total pagado', '300.80');
  await press(page, 'Caducidad (opcional)');
  await press(page, 'Mes siguiente');
  await captureScreen(page, 'purchasing-expiry-calendar');
  await press(page, /^15 de /);
  await captureScreen(page, 'purchasing-line-total');
  await press(page, /^Listo/);
  await choose(page, 'De la caja');
  await page.getByRole('switch', { name: 'Dejarlo pedido' }).click();
  await captureScreen(page, 'purchasing-receipt-shortfall');
  await press(page, /^Recibir \$/);
  await captureScreen(page, 'prices-rise');
  await press(page, /^Nuevo precio de Leche/);
  await pressKeys(page, '30');
  await captureScreen(page, 'prices-keypad');
  await press(page, 'Cerrar');
  await press(page, 'Ahora no');
  await captureScreen(page, 'purchasing-order-shortfall');
  await press(page, 'Anular recepción');
  await captureScreen(page, 'purchasing-reversal');
  await press(page, 'Anular');
  await captureScreen(page, 'purchasing-order-reversed');
});

test('a receipt that a restart interrupted', async ({ page }) => {
  async function openReceipt() {
    await openMenuEntry(page, 'Compras');
    await press(page, /Enviado$/);
    await press(page, 'Recibir mercancía');
  }
  await openShop(page);
  await openReceipt();
  await editLine(page, 'Leche entera 1 L', { Cantidad: '5' });
  await page.reload();
  await openReceipt();
  await captureScreen(page, 'purchasing-receipt-restored');
});

test('a supplier, its debt and its prices', async ({ page }) => {
  await openShop(page);
  await openMenuEntry(page, 'Compras');
  await press(page, /^Debes/);
  await captureScreen(page, 'purchasing-debts');
  await press(page, /^Refrescos del Centro/);
  await press(page, 'Pagar o abonar');
  await pressKeys(page, '200');
  await captureScreen(page, 'purchasing-payment');
  await press(page, 'Registrar pago');
  await captureScreen(page, 'purchasing-order-owed');
  await press(page, 'Atrás');
  await press(page, 'Atrás');
  await press(page, /^Mañana viene/);
  await captureScreen(page, 'purchasing-supplier');
  await press(page, 'Subir o bajar sus precios');
  await captureScreen(page, 'prices-percentage-start');
  await fillField(page, 'Porcentaje', '25');
  await choose(page, 'Bajar');
  await captureScreen(page, 'prices-percentage');
});

test('a change of prices that a restart interrupted', async ({ page }) => {
  const store = new MemoryStore();
  for (let index = 1; index <= 150; index++)
    store.addProduct({ name: `Galletas ${index}`, category: 'Abarrotes', priceCents: 2000 });
  await openStore(page, store);
  await openTab(page, 'Productos');
  await press(page, 'Más acciones');
  await press(page, /^Subir o bajar precios/);
  await press(page, /^Productos de/);
  await press(page, /^Abarrotes/);
  await fillField(page, 'Porcentaje', '10');
  await page.evaluate(() => {
    const { setItem } = Storage.prototype;
    const itemKeys = new Set();
    Storage.prototype.setItem = function (key, value) {
      if (key.includes('/outbox/')) itemKeys.add(key.split('/').at(-1));
      if (key.includes('/outbox/') && itemKeys.size > 1)
        throw new Error(`The write of ${key} failed`);
      setItem.call(this, key, value);
    };
  });
  await press(page, 'Cambiar 150 precios');
  await getButton(page, 'Terminar el cambio').waitFor();
  await page.reload();
  await openTab(page, 'Productos');
  await captureScreen(page, 'prices-unfinished-notice');
  await press(page, 'Revisar');
  await captureScreen(page, 'prices-unfinished');
});

test('expiring goods and waste', async ({ page }) => {
  await openStore(page, buildShop());
  await openTab(page, 'Productos');
  await press(page, 'Más acciones');
  await captureScreen(page, 'prices-menu');
  await press(page, /^Productos con pérdida/);
  await captureScreen(page, 'prices-no-losses');
  await press(page, 'Atrás');
  await openMenuEntry(page, 'Inventario');
  await captureScreen(page, 'inventory-shortcuts');
  await press(page, 'Registrar merma');
  await captureScreen(page, 'inventory-waste-empty');
  await press(page, 'Atrás');
  await press(page, /^Por caducar/);
  await captureScreen(page, 'inventory-expiring');
  await press(page, 'Dar de baja lo caducado');
  await press(page, 'Agregar');
  await fillField(page, 'Buscar producto', 'leche');
  await press(page, /^Leche/);
  await pressKeys(page, '20');
  await press(page, 'Agregar');
  await captureScreen(page, 'inventory-waste');
  await press(page, /^Guardar merma/);
  await captureScreen(page, 'inventory-waste-question');
});
