import { createPricingShop } from '@test/pricingShop';

import { getBalance } from './creditChanges';
import { getCustomerPaymentAmounts } from './customerPayment';
import { getPaymentCash } from './customerPaymentVoid';
import { DEFAULT_CASH_ROUNDING } from '../shapes/payments';

const DEBT_CENTS = 28_660;

function payDebt(paidCents, { method = 'cash', rounding = DEFAULT_CASH_ROUNDING } = {}) {
  const shop = createPricingShop();
  const { store, shiftId } = shop;
  const customerId = store.addCustomer({ balanceCents: DEBT_CENTS });
  const amounts = getCustomerPaymentAmounts({ method, paidCents }, DEBT_CENTS, rounding);
  store.applyItem('customerPayment.create', customerId, { shiftId, method, ...amounts });

  function voidPayment() {
    const payment = store.getDocuments('creditMovements').at(-1);
    const cashCents = getPaymentCash(payment);
    store.applyItem('customerPaymentVoid.create', payment.id, { shiftId, cashCents });
  }
  return { ...shop, voidPayment, getDebt: () => getBalance(customerId, store) };
}

test.each([
  ['286.50 in cash', 28_650, {}, 0],
  ['286.60 in cash', 28_660, {}, 0],
  ['286.00 in cash', 28_600, {}, 60],
  ['286.50 by card', 28_650, { method: 'card' }, 10],
  ['287.00 to the nearest peso', 28_700, { rounding: { stepCents: 100, direction: 'nearest' } }, 0],
])('a debt of 286.60 paid with %s', (_name, paidCents, options, expectedDebtCents) => {
  expect(payDebt(paidCents, options).getDebt()).toBe(expectedDebtCents);
});

test('the drawer expects the cash that came in', () => {
  expect(payDebt(28_650).getExpectedCash()).toBe(28_650);
});

test('the close shows the rounding', () => {
  expect(payDebt(28_650).getShiftSummary().totals.debtRoundingCents).toBe(-10);
});

test('a void restores the whole debt', () => {
  const { voidPayment, getDebt } = payDebt(28_650);
  voidPayment();
  expect(getDebt()).toBe(DEBT_CENTS);
});

test('a void hands back the cash that came in', () => {
  const { voidPayment, getExpectedCash } = payDebt(28_650);
  voidPayment();
  expect(getExpectedCash()).toBe(0);
});
