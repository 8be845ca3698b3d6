import { buildPayment } from '@dev/memory/payloads';
import { addReturn } from '@dev/memory/reversals';
import { buildInvoiceDetails } from '@dev/sat/testInvoices';
import { createDeferredShop } from '@test/deferredShop';

import { calculateInvoiceBalance, getComplementAmount, planNextComplement } from './complements';
import { getInvoicedSale } from './invoicedSales';
import { calculatePaymentTaxes } from './paymentTaxes';
import { listCounterPayments } from './salePayments';

let shop;

beforeEach(() => {
  shop = createDeferredShop();
});

/** A deferred invoice of one sale. `declarePayment` returns the complement of a later payment. */
function createInvoice(saleId, details = {}) {
  const complements = [];
  const getInvoice = () => ({
    id: 'invoice',
    content: { kind: 'named', ...buildInvoiceDetails(details) },
    sales: [getInvoicedSale(saleId, shop.store)],
    complements,
  });
  function declarePayment(amountCents) {
    const paymentId = `payment-${complements.length}`;
    const payment = { paymentId, saleId, amountCents, paidAtMs: 0, paymentForm: '01' };
    const complement = planNextComplement(getInvoice(), [payment]);
    if (complement) complements.push(complement);
    return complement;
  }
  return { getInvoice, declarePayment };
}

const addTwoRateSale = () =>
  shop.addCreditSale([
    { priceCents: 25_550, taxRate: 'iva16' },
    { priceCents: 14_450, taxRate: 'iva0' },
  ]);

const listTransfers = ({ taxShares }) =>
  calculatePaymentTaxes(taxShares, false).transfers.map((tax) => [
    tax.rateBasisPoints,
    tax.baseCents,
    tax.amountCents,
  ]);

describe('255.50 at 16% and 144.50 at 0%, paid as 150.00 and 250.00', () => {
  let complements;

  beforeEach(() => {
    const { declarePayment } = createInvoice(addTwoRateSale().id);
    complements = [declarePayment(15_000), declarePayment(25_000)];
  });

  test('each complement starts from the balance that the last one left', () => {
    expect(complements).toMatchObject([
      { installmentNumber: 1, previousBalanceCents: 40_000 },
      { installmentNumber: 2, previousBalanceCents: 25_000 },
    ]);
  });

  test('each payment is split by rate in proportion to what is unpaid', () => {
    expect(complements.map(listTransfers)).toEqual([
      [
        [1600, 8259, 1322],
        [0, 5419, 0],
      ],
      [
        [1600, 13_766, 2203],
        [0, 9031, 0],
      ],
    ]);
  });
});

test('a return lowers the balance of the next complement', () => {
  const sale = addTwoRateSale();
  const { declarePayment } = createInvoice(sale.id);
  declarePayment(15_000);
  addReturn(shop.store, sale.id, { quantitiesMilli: { 1: 1000 } });

  expect(declarePayment(5000).previousBalanceCents).toBe(10_550);
});

test('the payment of a deposit gets no complement', () => {
  const sale = shop.addCreditSale([{ priceCents: 2000, depositCents: 500 }]);
  const { declarePayment } = createInvoice(sale.id);

  expect(getComplementAmount(declarePayment(2200))).toBe(2000);
  expect(declarePayment(300)).toBeUndefined();
});

test('paying the total less its withholding declares the whole tax', () => {
  const sale = shop.addCreditSale([{ priceCents: 11_600, taxRate: 'iva16' }]);
  const { declarePayment, getInvoice } = createInvoice(sale.id, { withholdsIsr: true });

  expect(calculatePaymentTaxes(declarePayment(11_475).taxShares, true)).toMatchObject({
    transfers: [{ baseCents: 10_000, amountCents: 1600 }],
    withholdings: [{ baseCents: 10_000, amountCents: 125 }],
  });
  expect(calculateInvoiceBalance(getInvoice())).toBe(0);
});

test('a down payment has its own complement', () => {
  const sale = shop.addCreditSale([{ priceCents: 10_000 }], {
    payments: [buildPayment('transfer', 3000), buildPayment('credit', 7000)],
  });
  const invoice = createInvoice(sale.id).getInvoice();

  expect(planNextComplement(invoice, listCounterPayments(sale))).toMatchObject({
    paymentForm: '03',
    salesPaidCents: { [sale.id]: 3000 },
  });
});

test("delivering a layaway keeps its instalments' ids and times", () => {
  const { store, shiftId } = shop;
  const layawayId = shop.addLayaway([{ priceCents: 10_000 }], buildPayment('cash', 3000));
  store.applyItem('layawayPayment.create', layawayId, {
    shiftId,
    payment: buildPayment('card', 7000),
  });
  const paymentsBefore = listCounterPayments(getInvoicedSale(layawayId, store));
  store.applyItem('layawayDelivery.create', layawayId, { shiftId });

  expect(paymentsBefore).toHaveLength(2);
  expect(listCounterPayments(getInvoicedSale(layawayId, store))).toEqual(paymentsBefore);
});
