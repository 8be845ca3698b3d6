import { randomUUID } from 'node:crypto';

import { PROFILE_ID } from '@marchante/domain';
import { test } from '@playwright/test';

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
import { captureScreen } from './support/captureScreen';
import { addProduct, openPayment, selectPaymentMethod } from './support/checkout';
import { APPROVED_CHARGE, buildCharge } from '../dev/memory/charges';
import { MemoryStore } from '../dev/memory/MemoryStore';
import { addVoid } from '../dev/memory/reversals';

/** Beto's open shift sold Z-0001 in cash, and Z-0002 on credit with 190.00 paid since. */
function buildStore() {
  const store = new MemoryStore();
  store.setDocument('profile', PROFILE_ID, { acceptsVouchers: true });
  const cashier = {
    authorId: store.addMember('cashier', { permissions: ['sell', 'moveCash', 'processReturns'] }),
  };
  const shirt = store.addProduct({
    name: 'Playera de algodón',
    priceCents: 20_000,
    stockMilli: 9000,
  });
  store.addProduct({ name: 'Gorra bordada', priceCents: 15_000, stockMilli: 9000 });
  store.addProduct({ name: 'Camisa de vestir', priceCents: 38_528, stockMilli: 9000 });
  const customerId = store.addCustomer({ name: 'Fonda del Mercado', creditLimitCents: 30_000 });
  store.addCustomer({ name: 'Taquería El Faro', balanceCents: -4000 });
  const shiftId = store.openShift(25_000, cashier);
  const cashSale = store.addSale({ shiftId, lines: [{ product: shirt }] }, cashier);
  store.addSale({ shiftId, lines: [{ product: shirt }], method: 'credit', customerId }, cashier);
  store.applyItem(
    'customerPayment.create',
    customerId,
    { shiftId, method: 'cash', amountCents: 19_000 },
    cashier,
  );
  return { store, cashier, shiftId, cashSale };
}

async function openReturn(page, receiptNumber) {
  await openMenuEntry(page, 'Historial de ventas');
  await press(page, new RegExp(`^${receiptNumber}`));
  await press(page, 'Devolver o cambiar');
  await press(page, 'Todo');
}

test('exchange', async ({ page }) => {
  await openStore(page, buildStore().store);
  await openReturn(page, 'Z-0002');
  await captureScreen(page, 'return-debt-first');
  await selectPaymentMethod(page, 'Cambio');
  await captureScreen(page, 'exchange-start');
  await press(page, /^Cambiar por otro/);
  await captureScreen(page, 'exchange-empty-cart');
  await addProduct(page, 'Gorra bordada');
  await captureScreen(page, 'exchange-cart');
  await openPayment(page, '500');
  await captureScreen(page, 'exchange-store-credit');
  await press(page, 'Efectivo');
  await press(page, 'Terminar cambio');
  await captureScreen(page, 'paying-shift');
  await press(page, /^Tu caja/);
  await captureScreen(page, 'exchange-receipt');
});

test('store credit', async ({ page }) => {
  await openStore(page, buildStore().store);
  await openTab(page, 'Clientes');
  await press(page, /Taquería El Faro/);
  await captureScreen(page, 'store-credit-account');
  await press(page, 'Entregar saldo a favor');
  await captureScreen(page, 'store-credit-payout');
  await press(page, 'Cerrar');
  await press(page, 'Atrás');

  await openReturn(page, 'Z-0001');
  await press(page, 'Saldo a favor');
  await captureScreen(page, 'return-store-credit');
});

test('split payment', async ({ page }) => {
  await openStore(page, buildStore().store);
  await addProduct(page, 'Camisa de vestir');
  await openPayment(page, '500');
  await captureScreen(page, 'payment-every-method');
  await selectPaymentMethod(page, 'Saldo a favor');
  await press(page, 'Elegir cliente');
  await press(page, /Taquería El Faro/);
  await captureScreen(page, 'payment-store-credit');

  await selectPaymentMethod(page, 'Fiado');
  await press(page, 'Cambiar');
  await press(page, /Fonda del Mercado/);
  await captureScreen(page, 'payment-credit-over-limit');
  await press(page, 'Subir su límite');
  await captureScreen(page, 'payment-credit-limit');
  await press(page, 'Cerrar');

  await selectPaymentMethod(page, 'Efectivo');
  await press(page, 'Dividir pago');
  await pressKeys(page, '70');
  await press(page, 'Elegir forma de pago');
  await press(page, '$100');
  await captureScreen(page, 'payment-split-change');
  await press(page, 'Atrás');
  await press(page, 'Poner en espera');
  await press(page, '1 venta en espera');
  await captureScreen(page, 'held-cart-paid');
});

test("the cart's own charge", async ({ page }) => {
  const { store } = buildStore();
  await openStore(page, store);
  await addProduct(page, 'Gorra bordada');
  await openPayment(page, '500');
  const cartSaleId = await page.evaluate(() => {
    const key = Object.keys(localStorage).find((name) => name.endsWith('/drafts/carts'));
    return JSON.parse(localStorage.getItem(key)).cart.saleId;
  });
  const charge = buildCharge({
    ...APPROVED_CHARGE,
    cartSaleId,
    memberId: store.ownerId,
    amountCents: 16_000,
  });
  const id = randomUUID();
  await admin.firestore
    .doc(`stores/${store.storeId}/payments/${id}`)
    .set({ ...charge, id, version: 1, createdAtMs: Date.now(), updatedAt: new Date() });
  await getText(page, 'Esta venta ya se cobró a una tarjeta').waitFor();
  await captureScreen(page, 'payment-charge-too-large');
});

test('drawer', async ({ page }) => {
  const { store, cashier, shiftId, cashSale } = buildStore();
  addVoid(store, cashSale.id);
  store.applyItem(
    'shiftClose.create',
    shiftId,
    { countedCashCents: 39_000, displayedCashCents: 64_000 },
    cashier,
  );
  store.applyItem('shiftClose.create', store.openShift(10_000), { countedCashCents: 15_000 });
  await openStore(page, store);
  await openTab(page, 'Caja');
  await press(page, 'Resumen del día');
  await captureScreen(page, 'day-short-and-over');
  await press(page, /^Hoy · Beto/);
  await captureScreen(page, 'close-changed');
  await press(page, 'Atrás');
  await press(page, 'Atrás');

  await press(page, 'Abrir caja');
  await pressKeys(page, '250');
  await press(page, 'Abrir caja');
  await press(page, 'Salida');
  await fillField(page, 'Importe', '5000');
  await press(page, 'Retiro del dueño');
  await press(page, 'Registrar salida');
  await captureScreen(page, 'cash-out-beyond-drawer');
  await press(page, 'Sí, sacar');
  await press(page, /^Retiro del dueño/);
  await captureScreen(page, 'cash-movement');
});

test("a colleague's ticket", async ({ page }) => {
  const { store, cashier } = buildStore();
  await openStore(page, store, cashier.authorId);
  await openMenuEntry(page, 'Historial de ventas');
  await fillField(page, 'Ticket, cliente o producto', 'B-0042');
  await getText(page, 'Solo ves tus propias ventas').waitFor();
  await captureScreen(page, 'sales-own-only');
});
