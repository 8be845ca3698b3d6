import { addBusinessDays, DAY_MS } from '@marchante/domain';
import { test } from '@playwright/test';

import { getText, openMenuEntry, openStore, openTab, press, pressKeys } from './support/app';
import { captureScreen } from './support/captureScreen';
import { addProduct } from './support/checkout';
import { addLayaway } from '../dev/memory/layaways';
import { MemoryStore } from '../dev/memory/MemoryStore';
import { buildPayment } from '../dev/memory/payloads';

function buildStore() {
  const store = new MemoryStore({ plan: 'basic', name: 'Zapatería El Paso' });
  const products = [
    store.addProduct({ name: 'Tenis escolar 25 Blanco', priceCents: 89_900, stockMilli: 9000 }),
    store.addProduct({ name: 'Mochila', priceCents: 34_900, stockMilli: 9000 }),
  ];
  const customerIds = ['Cliente del mercado', 'Fonda La Esquina del Mercado', 'Vecina del 12'].map(
    (name) => store.addCustomer({ name, phoneNumber: '5500000000' }),
  );
  return { store, products, customerIds };
}

/** One that is due in nine days, one overdue, and one paid off. */
function buildStoreWithLayaways() {
  const { store, products, customerIds } = buildStore();
  const shiftId = store.openShift(50_000);
  const today = new Date().toISOString().slice(0, 10);
  const [layawayId] = [
    { goods: products, dayCount: 9, paidCents: 30_000 },
    { goods: [products[0]], dayCount: -12, paidCents: 20_000 },
    { goods: [products[1]], dayCount: 25, paidCents: 34_900 },
  ].map(({ goods, dayCount, paidCents }, index) =>
    addLayaway(
      store,
      {
        shiftId,
        customerId: customerIds[index],
        receiptNumber: `Z-014${index}`,
        lines: goods.map((product) => ({ product })),
        payments: [buildPayment('cash', paidCents)],
        dueDate: addBusinessDays(today, dayCount),
      },
      { createdAtMs: Date.now() - 21 * DAY_MS },
    ),
  );
  const payment = buildPayment('transfer', 40_000);
  store.applyItem('layawayPayment.create', layawayId, { shiftId, payment });
  return store;
}

test('a new layaway', async ({ page }) => {
  await openStore(page, buildStore().store);
  await openMenuEntry(page, 'Apartados');
  await captureScreen(page, 'layaways-empty');
  await press(page, 'Ir a Vender');
  await addProduct(page, 'Tenis escolar 25 Blanco');
  await addProduct(page, 'Mochila');
  await press(page, 'Opciones de la venta');
  await press(page, /^Apartar/);
  await press(page, 'Elegir cliente');
  await press(page, /^Cliente del mercado/);
  await captureScreen(page, 'layaway-new');
  await press(page, 'Cobrar anticipo');
  await pressKeys(page, '300');
  await captureScreen(page, 'layaway-down-payment');
  await press(page, 'Continuar');
  await getText(page, 'Fondo inicial').waitFor();
  await press(page, 'Abrir caja');
  await press(page, '$500');
  await captureScreen(page, 'layaway-receipt');
  await press(page, 'Listo');
  await openTab(page, 'Caja');
  await captureScreen(page, 'layaway-register');
});

test('instalments and delivery', async ({ page }) => {
  await openStore(page, buildStoreWithLayaways());
  await openMenuEntry(page, 'Apartados');
  await captureScreen(page, 'layaways');
  await press(page, /^Cliente del mercado/);
  await captureScreen(page, 'layaway-detail');
  await press(page, 'Liquidar y entregar');
  await getText(page, 'Fondo inicial').waitFor();
  await press(page, 'Abrir caja');
  await captureScreen(page, 'layaway-pay-off');
  await press(page, 'Exacto');
  await press(page, 'Listo');
  await captureScreen(page, 'layaway-delivered');
});

test('cancellation', async ({ page }) => {
  await openStore(page, buildStoreWithLayaways());
  await openMenuEntry(page, 'Apartados');
  await press(page, /^Fonda La Esquina/);
  await captureScreen(page, 'layaway-overdue');
  await press(page, 'Cancelar apartado');
  await page.getByRole('radio', { name: 'Una parte' }).click();
  await pressKeys(page, '50');
  await press(page, 'Listo');
  await captureScreen(page, 'layaway-cancellation');
  await press(page, 'Confirmar cancelación');
  await press(page, 'Sí, cancelar');
  await press(page, /^Caja de/);
  await getText(page, 'Regresó a existencias').waitFor();
  await captureScreen(page, 'layaway-cancelled');
});
