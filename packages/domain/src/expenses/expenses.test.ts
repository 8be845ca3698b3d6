import { ResultShop, TODAY } from '@test/resultShop';

import { calculateExpectedCash, sumExpensesByCategory } from '..';

let shop;

beforeEach(() => {
  shop = new ResultShop({ plan: 'free' });
});

const getExpenses = () => shop.store.getDocuments('expenses');
const getExpectedCash = () => calculateExpectedCash(shop.store.getDocument('shifts', shop.shiftId));
const addDrawerExpense = () =>
  shop.addCashOut({ kind: 'expense', expenseCategory: 'wages', amountCents: 20_000 });

test('a cash out for an expense records it with its category and drawer', () => {
  addDrawerExpense();

  expect(getExpenses()).toMatchObject([
    { businessDate: TODAY, category: 'wages', amountCents: 20_000, shiftId: shop.shiftId },
  ]);
});

test.each(['supplierPayment', 'withdrawal', 'depositRefund', null])(
  'a cash out of kind %s is not subtracted from the result',
  (kind) => {
    shop.addCashOut({ kind, amountCents: 20_000 });

    expect(shop.getResult().netCents).toBe(0);
  },
);

test('an expense paid from elsewhere leaves the drawer as it is', () => {
  shop.addExpense({ amountCents: 300_000 });

  expect(getExpectedCash()).toBe(50_000);
});

test('an expense cannot be dated after its item', () => {
  shop.addExpense({ amountCents: 100, businessDate: '2026-04-01' });

  expect(getExpenses()[0].businessDate).toBe(TODAY);
});

test('voiding the cash out deletes its expense', () => {
  shop.store.applyItem('cashMovementVoid.create', addDrawerExpense(), {});

  expect(getExpenses()).toEqual([]);
});

test("deleting a drawer's expense keeps its cash out", () => {
  shop.store.applyItem('expense.delete', addDrawerExpense(), {});

  expect([getExpenses(), getExpectedCash()]).toEqual([[], 30_000]);
});

test('categories are summed, largest first', () => {
  addDrawerExpense();
  shop.addExpense({ category: 'rent', amountCents: 25_000 });
  shop.addExpense({ category: 'wages', amountCents: 10_000 });

  expect(sumExpensesByCategory(getExpenses())).toEqual([
    { category: 'wages', amountCents: 30_000 },
    { category: 'rent', amountCents: 25_000 },
  ]);
});
