import { MemoryStore } from '@dev/memory/MemoryStore';

import { getBalance } from './creditChanges';
import { calculateExpectedCash } from '../shifts/shiftTotals';

function createRegister(plan = 'pro') {
  const store = new MemoryStore({ plan });
  const customerId = store.addCustomer({ balanceCents: 90_000 });
  const shiftId = store.openShift(50_000);
  const recordPayment = (payment, options = {}) =>
    store.tryItem(
      'customerPayment.create',
      customerId,
      { shiftId, method: 'cash', amountCents: 20_000, ...payment },
      options,
    );
  const getExpectedCash = () => calculateExpectedCash(store.requireDocument('shifts', shiftId));
  return { store, customerId, shiftId, recordPayment, getExpectedCash };
}

test('a payment lowers the balance', () => {
  const { store, customerId, recordPayment } = createRegister();
  recordPayment({});

  expect(getBalance(customerId, store)).toBe(70_000);
});

test.each([
  ['cash', 70_000],
  ['card', 50_000],
  ['transfer', 50_000],
])('a payment by %s leaves %d centavos of expected cash', (method, expectedCents) => {
  const { recordPayment, getExpectedCash } = createRegister();
  recordPayment({ method });

  expect(getExpectedCash()).toBe(expectedCents);
});

test.each([{ method: 'credit' }, { amountCents: 0 }, { amountCents: -100 }])(
  'a payment with %j is rejected',
  (payment) => {
    expect(createRegister().recordPayment(payment)).toBe('invalid_item');
  },
);

test('a payment of the whole balance after a downgrade raises no flag', () => {
  const { store, recordPayment } = createRegister('free');

  expect(recordPayment({ amountCents: 90_000 })).toBeNull();
  expect(store.getDocuments('reviewFlags')).toEqual([]);
});

test('the server applies and flags a payment over the balance', () => {
  const { store, customerId, recordPayment } = createRegister();
  recordPayment({ amountCents: 100_000 });

  expect(getBalance(customerId, store)).toBe(-10_000);
  expect(store.getDocuments('reviewFlags')).toMatchObject([{ reasons: ['payment_over_balance'] }]);
});

test('a payment that arrives after the close is marked late and leaves the shift unchanged', () => {
  const { store, shiftId, recordPayment, getExpectedCash } = createRegister();
  store.applyItem('shiftClose.create', shiftId, { countedCashCents: 50_000 });
  recordPayment({});

  expect(store.getDocuments('creditMovements').at(-1)).toMatchObject({ isLate: true });
  expect(getExpectedCash()).toBe(50_000);
});

test("a payment into another member's shift is rejected", () => {
  const { store, recordPayment } = createRegister();

  expect(recordPayment({}, { authorId: store.addMember('cashier') })).toBe('shift_of_other_member');
});
