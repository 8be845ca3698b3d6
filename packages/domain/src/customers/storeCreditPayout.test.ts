import { getExpectedCash, setUpStore, shiftId, store } from '@test/reversalFixture';

import { getBalance } from './creditChanges';
import { summarizeShifts } from '../shifts/shiftSummary';

let customerId;

const tryPayout = (fields = {}, options = {}) =>
  store.tryItem(
    'storeCreditPayout.create',
    customerId,
    { shiftId, method: 'cash', amountCents: 4000, ...fields },
    options,
  );

beforeEach(() => {
  setUpStore();
  customerId = store.addCustomer({ balanceCents: -4000 });
});

test('a payout in cash settles the balance from the drawer', () => {
  tryPayout();

  expect([getBalance(customerId, store), getExpectedCash()]).toEqual([0, 46_000]);
});

test("a payout leaves the shift's sales", () => {
  tryPayout();

  expect(summarizeShifts(store.getDocuments('shifts'), []).netSalesCents).toBe(0);
});

test('a payout by transfer needs no shift', () => {
  tryPayout({ method: 'transfer', shiftId: null });

  expect([getBalance(customerId, store), getExpectedCash()]).toEqual([0, 50_000]);
});

test('a payout in cash needs a shift', () => {
  expect(tryPayout({ shiftId: null })).toBe('shift_required');
});

test('a second phone that pays the same credit is flagged', () => {
  tryPayout();
  tryPayout();

  expect(store.getDocuments('reviewFlags')).toMatchObject([{ reasons: ['store_credit_exceeded'] }]);
});

test("a cashier's payout takes no cash", () => {
  const rejection = tryPayout({}, { authorId: store.addMember('cashier') });

  expect([rejection, getExpectedCash()]).toEqual(['permission_denied', 50_000]);
});
