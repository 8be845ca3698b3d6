import { randomUUID } from 'node:crypto';

import { MemoryStore } from '@dev/memory/MemoryStore';
import { addInvoice, buildInvoiceDetails, markStamped, setTestIssuer } from '@dev/sat/testInvoices';

import { getInvoiceIssue, haveSalesChanged } from './invoiceIssues';
import { findUnstampedGlobalInvoice, searchInvoices } from './invoiceLookup';
import { getInvoicePeriod } from './periods';

let store, shiftId, sale, invoiceId;

beforeEach(() => {
  store = new MemoryStore();
  setTestIssuer(store);
  shiftId = store.openShift();
  sale = store.addSale({ shiftId, lines: [{ product: store.addProduct(), quantityMilli: 2000 }] });
  invoiceId = addInvoice(store, [sale]);
  markStamped(store, invoiceId);
});

const getInvoice = () => store.requireDocument('invoices', invoiceId);
const listPendingIds = () =>
  searchInvoices(store.getDocuments('invoices'), 'pending', '').map(({ id }) => id);
const voidSale = () => store.applyItem('saleVoid.create', sale.id, { shiftId });

const addReplacement = () =>
  store.applyItem('invoice.create', randomUUID(), {
    details: buildInvoiceDetails(),
    saleIds: [sale.id],
    replacedInvoiceId: invoiceId,
  });

test('a stamped invoice is not pending', () => {
  expect(listPendingIds()).toEqual([]);
});

test('a void leaves the invoice pending', () => {
  voidSale();

  expect(listPendingIds()).toEqual([invoiceId]);
});

test('the invoice records each return and the void', () => {
  const returnId = store.applyItem('saleReturn.create', randomUUID(), {
    saleId: sale.id,
    shiftId,
    lines: [{ lineIndex: 0, quantityMilli: 1000, refundCents: 1000 }],
    refunds: { cash: 1000 },
  });
  voidSale();

  expect(getInvoice().uncreditedReturnIds).toEqual([returnId, sale.id]);
});

test('a void also marks the invoice that an unstamped replacement would give the sale back to', () => {
  addReplacement();
  voidSale();

  expect(getInvoiceIssue(getInvoice())).toBe('salesChanged');
});

test('cancelling resolves the void', () => {
  voidSale();
  store.setDocument('invoices', invoiceId, { status: 'cancelled' });

  expect(listPendingIds()).toEqual([]);
});

test('a replaced invoice whose cancellation was refused is a duplicate', () => {
  markStamped(store, addReplacement(), 2);
  store.setDocument('invoices', invoiceId, { error: { code: 'cancellation_rejected' } });

  expect(getInvoiceIssue(getInvoice())).toBe('duplicated');
});

test('an invoice of format 1 shows an earlier void through its sales', () => {
  const invoice = { ...getInvoice(), uncreditedReturnIds: null };

  expect(haveSalesChanged(invoice, [{ ...sale, status: 'voided' }])).toBe(true);
});

test.each([
  ['monthly', '2026-03-01', true],
  ['daily', '2026-03-10', true],
  ['daily', '2026-03-11', false],
])(
  'a failed global invoice of 10 March is found for the %s period of %s: %s',
  (periodicity, date, expected) => {
    const request = { periodicity: 'daily', date: '2026-03-10' };
    store.setDocument('invoices', store.applyItem('globalInvoice.create', randomUUID(), request), {
      status: 'failed',
    });

    const found = findUnstampedGlobalInvoice(
      store.getDocuments('invoices'),
      getInvoicePeriod({ periodicity, date }),
    );

    expect(found !== undefined).toBe(expected);
  },
);
