import { randomUUID } from 'node:crypto';

import { MemoryStore } from '@dev/memory/MemoryStore';
import {
  addInvoice,
  buildInvoiceDetails,
  markStamped,
  setTestIssuer,
  TEST_RECEIVER,
} from '@dev/sat/testInvoices';

import { hasUnpaidSales } from './invoiceableSales';
import { DEFAULT_PERMISSIONS } from '../access/permissions';

let store, shiftId, product, timeMs;

beforeEach(() => {
  store = new MemoryStore();
  setTestIssuer(store);
  shiftId = store.openShift();
  product = store.addProduct({ priceCents: 11_600, taxRate: 'iva16' });
  timeMs = Date.now() - 60_000;
});

const addSale = (options = {}) =>
  store.addSale({ shiftId, lines: [{ product }], ...options }, { createdAtMs: ++timeMs });

function requestInvoice(sales, { replacedInvoiceId = null, ...options } = {}) {
  const saleIds = sales.map((sale) => sale.id);
  const payload = { details: buildInvoiceDetails(), saleIds, replacedInvoiceId };
  return store.tryItem('invoice.create', randomUUID(), payload, options);
}

const getInvoice = (invoiceId) => store.requireDocument('invoices', invoiceId);
const getHolderId = (sale) => store.requireDocument('sales', sale.id).invoiceId;
const addInvoicingCashier = () =>
  store.addMember('cashier', { permissions: [...DEFAULT_PERMISSIONS.cashier, 'issueInvoices'] });

describe('a request', () => {
  test('writes a draft with the total of its sales', () => {
    const invoiceId = addInvoice(store, [addSale(), addSale()]);

    expect(getInvoice(invoiceId)).toMatchObject({
      status: 'draft',
      amounts: { saleCount: 2, totalCents: 23_200 },
    });
  });

  test('is rejected when another invoice holds one of its sales', () => {
    const [heldSale, freeSale] = [addSale(), addSale()];
    addInvoice(store, [heldSale]);

    expect(requestInvoice([freeSale, heldSale])).toBe('sale_already_invoiced');
    expect(getHolderId(freeSale)).toBeNull();
  });

  test("leaves the customer's details unchanged until the stamp", () => {
    const customerId = store.addCustomer();
    addInvoice(store, [addSale()], { customerId });

    expect(store.requireDocument('customers', customerId).taxDetails).toBeNull();
  });

  test('is kept, without a total, while a rate is unset', () => {
    const sale = addSale({ lines: [{ product: store.addProduct({ taxRate: null }) }] });

    expect(getInvoice(addInvoice(store, [sale]))).toMatchObject({ status: 'draft', amounts: null });
  });

  test('is rejected for a voided sale', () => {
    const sale = addSale();
    store.applyItem('saleVoid.create', sale.id, { shiftId });

    expect(requestInvoice([sale])).toBe('sale_not_invoiceable');
  });

  test('is rejected when it lists a sale twice', () => {
    const sale = addSale();

    expect(requestInvoice([sale, sale])).toBe('invalid_item');
  });

  test('is rejected without an issuer', () => {
    store.setDocument('profile', 'current', { issuer: null });

    expect(requestInvoice([addSale()])).toBe('issuer_missing');
  });

  test('is rejected below the Pro plan', () => {
    store.setDocument('profile', 'current', { plan: 'basic' });

    expect(requestInvoice([addSale()])).toBe('plan_required');
  });

  test("is rejected for a cashier who names another member's sale", () => {
    expect(requestInvoice([addSale()], { authorId: addInvoicingCashier() })).toBe(
      'permission_denied',
    );
  });

  test.each([
    ['626', 11_475],
    ['612', 11_600],
  ])('with the ISR withholding under regime %s totals %i centavos', (taxRegime, totalCents) => {
    setTestIssuer(store, { taxRegime });
    const invoiceId = addInvoice(store, [addSale()], { withholdsIsr: true });

    expect(getInvoice(invoiceId).amounts.totalCents).toBe(totalCents);
  });
});

describe('a credit sale', () => {
  let customerId;
  const addCreditSale = () => addSale({ method: 'credit', customerId });
  const addPayment = (amountCents) =>
    store.applyItem('customerPayment.create', customerId, { shiftId, method: 'cash', amountCents });

  beforeEach(() => {
    customerId = store.addCustomer({ creditLimitCents: 100_000 });
  });

  test('can be invoiced before it is paid', () => {
    expect(requestInvoice([addCreditSale()])).toBeNull();
  });

  test('is deferred while a centavo is owed', () => {
    const sale = addCreditSale();
    addPayment(11_599);

    expect(hasUnpaidSales([sale], store)).toBe(true);
  });

  test('is not deferred once it is paid', () => {
    const sale = addCreditSale();
    addPayment(11_600);

    expect(hasUnpaidSales([sale], store)).toBe(false);
  });

  test('is settled before later ones', () => {
    const [firstSale, secondSale] = [addCreditSale(), addCreditSale()];
    addPayment(11_600);

    expect(hasUnpaidSales([firstSale], store)).toBe(false);
    expect(hasUnpaidSales([secondSale], store)).toBe(true);
  });

  test('is not settled by voiding a later one', () => {
    const [firstSale, secondSale] = [addCreditSale(), addCreditSale()];
    store.applyItem('saleVoid.create', secondSale.id, { shiftId });

    expect(hasUnpaidSales([firstSale], store)).toBe(true);
  });
});

describe('a correction', () => {
  const details = buildInvoiceDetails({ receiver: { ...TEST_RECEIVER, zip: '01000' } });

  test('turns a failed invoice into a draft of the next revision', () => {
    const invoiceId = addInvoice(store, [addSale()]);
    store.setDocument('invoices', invoiceId, { status: 'failed', error: { providerMessage: 'x' } });
    store.applyItem('invoice.update', invoiceId, details);

    expect(getInvoice(invoiceId)).toMatchObject({
      status: 'draft',
      revision: 2,
      error: null,
      content: { receiver: { zip: '01000' } },
    });
  });

  test.each(['draft', 'stamped'])('is rejected for a %s invoice, like a discard', (status) => {
    const invoiceId = addInvoice(store, [addSale()]);
    store.setDocument('invoices', invoiceId, { status });

    expect(store.tryItem('invoice.update', invoiceId, details)).toBe('invoice_status_changed');
    expect(store.tryItem('invoice.delete', invoiceId, {})).toBe('invoice_status_changed');
  });
});

describe('a replacement', () => {
  function addStampedInvoice(sale, options) {
    const invoiceId = addInvoice(store, [sale], {}, options);
    markStamped(store, invoiceId);
    return invoiceId;
  }

  test('takes over the sales of the invoice that it replaces', () => {
    const sale = addSale();
    const replacedInvoiceId = addStampedInvoice(sale);

    expect(requestInvoice([sale], { replacedInvoiceId })).toBeNull();
    expect(getHolderId(sale)).toBe(getInvoice(replacedInvoiceId).replacementInvoiceId);
  });

  test("is rejected for an invoice of the store's former RFC", () => {
    const sale = addSale();
    const replacedInvoiceId = addStampedInvoice(sale);
    setTestIssuer(store, { rfc: 'GOMA750101AB1' });

    expect(requestInvoice([sale], { replacedInvoiceId })).toBe('invoice_status_changed');
  });

  test('is rejected when the invoice already has one', () => {
    const sale = addSale();
    const replacedInvoiceId = addStampedInvoice(sale);
    requestInvoice([sale], { replacedInvoiceId });

    expect(requestInvoice([addSale()], { replacedInvoiceId })).toBe('invoice_status_changed');
  });

  test('is rejected for a cashier', () => {
    const author = { authorId: addInvoicingCashier() };
    const sale = store.addSale(
      { shiftId: store.openShift(0, author), lines: [{ product }] },
      author,
    );
    const replacedInvoiceId = addStampedInvoice(sale, author);

    expect(requestInvoice([sale], { replacedInvoiceId, ...author })).toBe('permission_denied');
  });
});

describe('a global invoice request', () => {
  const requestGlobalInvoice = (payload, options) =>
    store.tryItem('globalInvoice.create', randomUUID(), payload, options);

  test('is rejected for a period that has not ended', () => {
    expect(requestGlobalInvoice({ periodicity: 'monthly', date: '2099-01-01' })).toBe(
      'invalid_invoice_period',
    );
  });

  test('is rejected for a cashier', () => {
    const payload = { periodicity: 'daily', date: '2026-01-01' };

    expect(requestGlobalInvoice(payload, { authorId: addInvoicingCashier() })).toBe(
      'permission_denied',
    );
  });
});
