import { randomUUID } from 'node:crypto';

import { buildCancellationPayload } from '@dev/memory/layaways';
import { buildPayment } from '@dev/memory/payloads';
import { addReturn, addVoid } from '@dev/memory/reversals';
import {
  addInvoice,
  buildInvoiceDetails,
  markStamped,
  setTestIssuer,
  TEST_RECEIVER,
} from '@dev/sat/testInvoices';
import { createDeferredShop } from '@test/deferredShop';

import { getInvoiceIssue } from './invoiceIssues';

const PRODUCTS = [{ priceCents: 11_600 }, { priceCents: 5000 }];
const UNPAID = { paidCents: 0, balanceCents: 16_600, isPaused: false, withheldCents: {} };

let shop, store;

beforeEach(() => {
  shop = createDeferredShop();
  store = shop.store;
  setTestIssuer(store);
});

const getInvoice = (id) => store.requireDocument('invoices', id);

function addInvoicedSale({ method = 'cash', details = {}, products = PRODUCTS } = {}) {
  const saleId = shop.addCreditSale(products, { method }).id;
  const invoiceId = addInvoice(store, [{ id: saleId }], details);
  markStamped(store, invoiceId);
  return { saleId, invoiceId };
}

const addCreditNote = (invoiceId, { id: saleReturnId }) =>
  getInvoice(store.applyItem('creditNote.create', randomUUID(), { invoiceId, saleReturnId }));

const requestCreditNote = (invoiceId, { id: saleReturnId }, options?) =>
  store.processItem(
    store.buildItem('creditNote.create', randomUUID(), { invoiceId, saleReturnId }, options),
  );

test("a credit note is a draft for the return's value", () => {
  const { saleId, invoiceId } = addInvoicedSale();

  expect(addCreditNote(invoiceId, addReturn(store, saleId))).toMatchObject({
    status: 'draft',
    amounts: { totalCents: 11_600 },
    content: { invoiceId, receiver: { ...TEST_RECEIVER, cfdiUse: 'G02' } },
  });
});

test('a credit note resolves its invoice', () => {
  const { saleId, invoiceId } = addInvoicedSale();
  addCreditNote(invoiceId, addVoid(store, saleId));

  expect(getInvoiceIssue(getInvoice(invoiceId))).toBeUndefined();
});

test('a second credit note for one return is rejected', () => {
  const { saleId, invoiceId } = addInvoicedSale();
  const saleReturn = addReturn(store, saleId);
  addCreditNote(invoiceId, saleReturn);

  expect(requestCreditNote(invoiceId, saleReturn)).toBe('return_already_credited');
});

test('an invoice that is being cancelled takes no credit note', () => {
  const { saleId, invoiceId } = addInvoicedSale();
  const saleReturn = addReturn(store, saleId);
  store.setDocument('invoices', invoiceId, { status: 'cancelling' });

  expect(requestCreditNote(invoiceId, saleReturn)).toBe('invoice_status_changed');
});

test("a cashier cannot credit another member's invoice", () => {
  const { saleId, invoiceId } = addInvoicedSale();
  const authorId = store.addMember('cashier', { permissions: ['sell', 'issueInvoices'] });

  expect(requestCreditNote(invoiceId, addReturn(store, saleId), { authorId })).toBe(
    'permission_denied',
  );
});

test('an invoice with a credit note cannot be replaced', () => {
  const { saleId, invoiceId } = addInvoicedSale();
  addCreditNote(invoiceId, addReturn(store, saleId));
  const request = {
    details: buildInvoiceDetails(),
    saleIds: [saleId],
    replacedInvoiceId: invoiceId,
  };

  expect(store.processItem(store.buildItem('invoice.create', randomUUID(), request))).toBe(
    'invoice_has_related_documents',
  );
});

test('returning only a deposit needs no credit note', () => {
  const { saleId, invoiceId } = addInvoicedSale({
    products: [{ priceCents: 2000, depositCents: 500 }],
  });
  addReturn(store, saleId, { quantitiesMilli: { 1: 1000 } });

  expect(getInvoice(invoiceId).uncreditedReturnIds).toEqual([]);
});

test('a regime that forbids G02 gets S01', () => {
  const receiver = { ...TEST_RECEIVER, rfc: 'LOPA900101AB1', taxRegime: '605', cfdiUse: 'S01' };
  const { saleId, invoiceId } = addInvoicedSale({ details: { receiver } });

  expect(addCreditNote(invoiceId, addReturn(store, saleId)).content.receiver.cfdiUse).toBe('S01');
});

test.each([
  ['transfer', '03'],
  ['voucher', '08'],
  ['store_credit', '01'],
])('a refund by %s has payment form %s', (firstMethod, expectedForm) => {
  const { saleId, invoiceId } = addInvoicedSale({
    method: firstMethod === 'voucher' ? 'voucher' : 'transfer',
  });
  const saleReturn = addReturn(store, saleId, { firstMethod });

  expect(addCreditNote(invoiceId, saleReturn).content.paymentForm).toBe(expectedForm);
});

test('a return that lowers an unpaid invoice has payment form 15', () => {
  const { saleId, invoiceId } = addInvoicedSale({ method: 'credit' });
  store.setDocument('invoices', invoiceId, { deferral: UNPAID });

  expect(addCreditNote(invoiceId, addReturn(store, saleId)).content.paymentForm).toBe('15');
});

test("a cancelled layaway's credit note leaves the money that the shop keeps", () => {
  const id = shop.addLayaway(PRODUCTS, buildPayment('cash', 5000));
  const invoiceId = addInvoice(store, [{ id }]);
  markStamped(store, invoiceId);
  const layaway = store.requireDocument('layaways', id);
  const cancellation = buildCancellationPayload(store, layaway, {
    shiftId: shop.shiftId,
    keptCents: 2000,
  });
  store.applyItem('layawayCancellation.create', id, cancellation);

  expect(addCreditNote(invoiceId, { id }).amounts.totalCents).toBe(14_600);
});
