import { randomUUID } from 'node:crypto';

import { DEFAULT_PERMISSIONS } from '@marchante/domain';
import { screen, waitFor } from '@testing-library/react-native';

import { buildCancellationPayload } from '@dev/memory/layaways';
import { buildPayment } from '@dev/memory/payloads';
import { addReturn } from '@dev/memory/reversals';
import { addInvoice, markStamped, setTestIssuer, TEST_RECEIVER } from '@dev/sat/testInvoices';
import { createDeferredShop } from '@test/deferredShop';
import { expectSingleText, openMenuEntry, press, renderApp } from '@test/renderApp';

const PRODUCTS = [{ priceCents: 11_600, taxRate: 'iva16' }, { priceCents: 5000 }];

let shop, store;

beforeEach(() => {
  shop = createDeferredShop();
  store = shop.store;
  setTestIssuer(store);
});

function addStampedInvoice(sale) {
  const invoiceId = addInvoice(store, [sale]);
  markStamped(store, invoiceId);
  return invoiceId;
}

async function openSale({ receiptNumber }, options = {}) {
  await renderApp({ store, ...options });
  await openMenuEntry(/^Historial de ventas/);
  await press(new RegExp(receiptNumber));
}

async function openInvoice(name) {
  await renderApp({ store });
  await openMenuEntry(/^Facturas/);
  await press(name);
}

test('a returned sale offers its credit note', async () => {
  const sale = shop.addCreditSale(PRODUCTS, { method: 'cash' });
  addStampedInvoice(sale);
  const saleReturnId = addReturn(store, sale.id).id;
  await openSale(sale);

  await press('Hacer nota de crédito');
  await press('Timbrar');

  await expectSingleText('Timbrando');
  expect(store.getDocuments('invoices')).toContainEqual(
    expect.objectContaining({ content: expect.objectContaining({ saleReturnId }) }),
  );
});

test('a cashier who cannot invoice is shown that the owner makes the credit note', async () => {
  const memberId = store.addMember('cashier', { permissions: DEFAULT_PERMISSIONS.cashier });
  const author = { authorId: memberId };
  const lines = [{ product: store.addProduct() }];
  const sale = store.addSale({ shiftId: store.openShift(0, author), lines }, author);
  addStampedInvoice(sale);
  addReturn(store, sale.id);
  await openSale(sale, { memberId });

  await expectSingleText(/El dueño hace su nota de crédito/);
});

test('an invoice with a credit note says what to cancel first', async () => {
  const sale = shop.addCreditSale(PRODUCTS, { method: 'cash' });
  const request = {
    invoiceId: addStampedInvoice(sale),
    saleReturnId: addReturn(store, sale.id).id,
  };
  store.applyItem('creditNote.create', randomUUID(), request);
  await openInvoice(/F-1/);

  await press('Cancelar factura');

  await expectSingleText(/Cancela o descarta esos primero/);
});

test('the form of an unpaid sale explains PPD in place of the payment form', async () => {
  await openSale(shop.addCreditSale(PRODUCTS));

  await press('Facturar');

  await expectSingleText('Aún no se paga completa');
  expect(screen.queryByRole('button', { name: /^Forma de pago/ })).toBeNull();
});

test('a missing complement can be requested again', async () => {
  const invoiceId = addStampedInvoice(shop.addCreditSale(PRODUCTS));
  const deferral = { paidCents: 0, balanceCents: 16_600, isPaused: true, withheldCents: {} };
  store.setDocument('invoices', invoiceId, { deferral });
  await openInvoice(/F-1/);

  await press('Timbrar');

  await waitFor(() =>
    expect(store.requireDocument('invoices', invoiceId).deferral.isPaused).toBe(false),
  );
});

describe('a layaway', () => {
  let layawayId;

  beforeEach(() => {
    store.setDocument('customers', shop.customerId, { name: 'Rosa', taxDetails: TEST_RECEIVER });
    layawayId = shop.addLayaway(PRODUCTS, buildPayment('cash', 5000));
  });

  test('is invoiced for its whole total before its delivery', async () => {
    await renderApp({ store });
    await openMenuEntry('Apartados');
    await press(/^Rosa/);

    await press('Facturar');
    await press('Timbrar $166.00');

    await expectSingleText('Timbrando');
    await waitFor(() =>
      expect(store.requireDocument('layaways', layawayId).invoiceId).not.toBeNull(),
    );
  });

  test('that is cancelled gets its credit note from the invoice', async () => {
    const invoiceId = addStampedInvoice({ id: layawayId });
    const layaway = store.requireDocument('layaways', layawayId);
    const cancellation = buildCancellationPayload(store, layaway, { shiftId: shop.shiftId });
    store.applyItem('layawayCancellation.create', layawayId, cancellation);
    await openInvoice(/F-1/);

    await press('Hacer nota de crédito');
    await press('Timbrar');

    await waitFor(() =>
      expect(store.requireDocument('invoices', invoiceId).relatedIds).toHaveLength(1),
    );
  });
});
