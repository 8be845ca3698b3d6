import { randomUUID } from 'node:crypto';

import {
  addBusinessDays,
  calculateExpectedCash,
  getBusinessDate,
  HOUR_MS,
  MINUTE_MS,
} from '@marchante/domain';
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
import { addProduct, openPayment, sellProduct } from './support/checkout';
import { MemoryStore } from '../dev/memory/MemoryStore';
import { buildPayment } from '../dev/memory/payloads';
import { addReturn, addVoid } from '../dev/memory/reversals';
import { createRandom } from '../dev/seed/random';

const PRODUCTS = [
  { name: 'Refresco de cola 600 ml', category: 'Bebidas', priceCents: 1900, costCents: 1400 },
  { name: 'Leche entera 1 L', category: 'Lácteos', priceCents: 2850, costCents: 2300 },
  { name: 'Jitomate', category: 'Verduras', baseUnit: 'kg', priceCents: 3000, costCents: 1900 },
  { name: 'Detergente en polvo 900 g', category: 'Limpieza', priceCents: 4200, costCents: 3100 },
  {
    name: 'Jamón de pavo',
    category: 'Salchichonería',
    baseUnit: 'kg',
    priceCents: 13_000,
    costCents: 9000,
  },
];
const METHODS = ['cash', 'cash', 'cash', 'cash', 'card', 'card', 'transfer', 'credit'];

/** Twelve past days, each with one closed shift. Yesterday has a return, a void and a late sale. */
function buildStore() {
  const store = new MemoryStore();
  const { getInteger } = createRandom(3);
  const cashierId = store.addMember('cashier');
  const customerId = store.addCustomer({ creditLimitCents: 900_000 });
  const products = PRODUCTS.map((product) => store.addProduct({ ...product, stockMilli: 900_000 }));
  const today = getBusinessDate({ timestampMs: Date.now(), timezone: 'America/Mexico_City' });

  for (let dayCount = 12; dayCount >= 1; dayCount--) {
    const openedAtMs = Date.parse(`${addBusinessDays(today, -dayCount)}T08:00:00-06:00`);
    const authorId = dayCount % 3 === 2 ? cashierId : store.ownerId;
    const getOptions = (hourCount) => ({
      authorId,
      createdAtMs: openedAtMs + hourCount * HOUR_MS + getInteger(59) * MINUTE_MS,
    });
    const shiftId = store.openShift(50_000, { authorId, createdAtMs: openedAtMs });
    const sales = Array.from({ length: 12 + getInteger(14) }, (_, index) => {
      const method = METHODS[getInteger(METHODS.length)];
      const lines = [products[getInteger(2)], products[2 + getInteger(3)]].map((product) => ({
        product,
        quantityMilli:
          product.baseUnit === 'kg' ? 250 * (1 + getInteger(4)) : 1000 * (1 + getInteger(3)),
      }));
      return store.addSale(
        { shiftId, lines, method, customerId: method === 'credit' ? customerId : null },
        getOptions(Math.floor(index / 3) + getInteger(2)),
      );
    });
    store.applyItem(
      'cashMovement.create',
      randomUUID(),
      { shiftId, direction: 'out', amountCents: 35_000, reason: 'Pago a proveedor' },
      getOptions(3),
    );

    const lines = [
      { product: products[0], quantityMilli: 3000 },
      { product: products[2], quantityMilli: 750 },
      { product: products[3] },
    ];
    if (dayCount === 1) {
      const payments = [buildPayment('credit', 5000), buildPayment('cash', 7150, 10_000)];
      const sale = store.addSale(
        { shiftId, lines, payments, customerId, receiptNumber: 'Z-0300' },
        getOptions(11),
      );
      addReturn(store, sale.id, getOptions(12));
      addVoid(store, sales.at(-1).id, getOptions(11));
      store.applyItem(
        'customerPayment.create',
        customerId,
        { shiftId, method: 'cash', amountCents: 20_000 },
        getOptions(5),
      );
    }
    const { openingCashCents, totals } = store.requireDocument('shifts', shiftId);
    const countedCashCents =
      calculateExpectedCash({ openingCashCents, totals }) + [0, -1000, 0, 550][dayCount % 4];
    store.applyItem('shiftClose.create', shiftId, { countedCashCents }, getOptions(13));
    if (dayCount === 1) store.addSale({ shiftId, lines }, getOptions(2));
  }
  return store;
}

const selectSegment = (page, name) => page.getByRole('radio', { name, exact: true }).click();

async function captureScrolledTo(page, text, name) {
  await page.setViewportSize({ width: 390, height: 844 });
  await getText(page, text).evaluate((element) => element.scrollIntoView());
  await captureScreen(page, name);
}

test('register', async ({ page }) => {
  await openStore(page, buildStore());
  await openTab(page, 'Caja');
  await captureScreen(page, 'register-closed');

  await press(page, 'Cortes anteriores');
  await captureScreen(page, 'register-past-closes');
  await press(page, /^Ayer/);
  await captureScreen(page, 'register-close');
  await captureScrolledTo(page, 'Llegaron después del corte', 'register-close-late');
  await press(page, 'Listo');
  await press(page, 'Atrás');

  await press(page, 'Resumen del día');
  await captureScreen(page, 'register-day-empty');
  await press(page, 'Día anterior');
  await captureScreen(page, 'register-day');
  await press(page, 'Listo');

  await openTab(page, 'Vender');
  await sellProduct(page, 'Leche entera 1 L', { openingCash: '500' });
  await sellProduct(page, 'Detergente en polvo 900 g', { method: 'Tarjeta' });
  await openTab(page, 'Caja');
  await press(page, 'Salida');
  await fillField(page, 'Importe', '120');
  await press(page, 'Pago a proveedor');
  await captureScreen(page, 'register-cash-out');
  await press(page, 'Registrar salida');
  await captureScreen(page, 'register-open');

  await press(page, 'Hacer corte');
  await pressKeys(page, '408.5');
  await captureScreen(page, 'register-count-total');
  await selectSegment(page, 'Billetes y monedas');
  await press(page, 'Sumar billetes de $200');
  await press(page, 'Sumar billetes de $200');
  await captureScreen(page, 'register-count-denominations');
});

test('register of a lost phone', async ({ page }) => {
  const store = new MemoryStore();
  const product = store.addProduct({ ...PRODUCTS[1], stockMilli: 90_000 });
  const cashier = { authorId: store.addMember('cashier'), createdAtMs: Date.now() - 50 * HOUR_MS };
  const addShift = (options) => {
    const shiftId = store.openShift(50_000, options);
    store.addSale({ shiftId, lines: [{ product, quantityMilli: 12_000 }] }, options);
    return shiftId;
  };
  addShift(cashier);
  const earlier = { ...cashier, createdAtMs: cashier.createdAtMs - 48 * HOUR_MS };
  const shiftId = addShift(earlier);
  store.applyItem(
    'forcedClose.create',
    shiftId,
    { countedCashCents: 89_900 },
    { createdAtMs: cashier.createdAtMs },
  );
  store.addSale({ shiftId, lines: [{ product, quantityMilli: 2000 }] }, earlier);
  store.applyItem('shiftClose.create', shiftId, { countedCashCents: 89_900 }, earlier);

  await openStore(page, store);
  await openTab(page, 'Caja');
  await captureScreen(page, 'register-other-open');
  await press(page, /Beto/);
  await captureScreen(page, 'register-other-detail');
  await press(page, 'Hacer corte');
  await pressKeys(page, '842');
  await press(page, /^Cerrar caja/);
  await captureScreen(page, 'register-forced-confirmation');
  await press(page, 'Sí, cerrar');
  await press(page, 'Listo');
  await press(page, 'Cortes anteriores');
  await press(page, /Sobran/);
  await captureScreen(page, 'register-forced-close');
});

test('sales', async ({ page }) => {
  await openStore(page, buildStore());
  await openMenuEntry(page, 'Reportes');
  await expect(getText(page, 'No hay ventas ni gastos en este periodo')).toBeVisible();
  await captureScreen(page, 'sales-report-empty');
  await press(page, 'Día anterior');
  for (const [unit, label] of Object.entries({ day: 'Día', week: 'Semana', month: 'Mes' })) {
    await selectSegment(page, label);
    await press(page, /^Ventas/);
    await captureScreen(page, `sales-report-${unit}`);
    if (unit === 'month') await captureScrolledTo(page, 'Más vendidos', 'sales-report-lists');
    await press(page, 'Atrás');
  }
  await press(page, 'Atrás');

  await openMenuEntry(page, 'Historial de ventas');
  await press(page, 'Día anterior');
  await captureScreen(page, 'sales-history');
  await setConnected(page, false);
  await press(page, 'Ayer');
  await captureScreen(page, 'sales-calendar');
  for (let count = 0; count < 3; count++) await press(page, 'Mes anterior');
  await press(page, /^15 de/);
  await expect(getText(page, /^Requiere conexión/)).toBeVisible();
  await captureScreen(page, 'sales-history-offline');
  await fillField(page, 'Ticket, cliente o producto', 'sandía');
  await captureScreen(page, 'sales-search-empty');
  await fillField(page, 'Ticket, cliente o producto', 'fonda');
  await captureScreen(page, 'sales-search');

  await press(page, /^Z-0300/);
  await captureScreen(page, 'sales-detail');
  await press(page, 'Cancelar venta');
  await captureScreen(page, 'sales-void-confirmation');
  await press(page, 'Conservar');
  await press(page, 'Devolver o cambiar');
  await press(page, 'Sumar Detergente en polvo 900 g');
  await captureScreen(page, 'sales-return');
  await page.getByRole('switch', { name: /Detergente/ }).click();
  await captureScreen(page, 'sales-return-waste');

  await selectSegment(page, 'Cambio');
  await press(page, /^Cambiar por otro/);
  await addProduct(page, 'Leche entera 1 L');
  await addProduct(page, 'Detergente en polvo 900 g');
  await openPayment(page, '500');
  await captureScreen(page, 'sales-exchange-payment');
  await press(page, 'Atrás');

  await openMenuEntry(page, 'Historial de ventas');
  await press(page, 'Día anterior');
  await press(page, /Cancelada/);
  await captureScreen(page, 'sales-detail-voided');
});
