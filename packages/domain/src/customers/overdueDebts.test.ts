import { MemoryStore } from '@dev/memory/MemoryStore';
import { addVoid } from '@dev/memory/reversals';

import { buildCustomerAccounts } from './customerSearch';
import { listOverdueAccounts } from './overdueDebts';
import { DAY_MS } from '../core/time';

let store;
let shiftId;
let customerId;

const getPastOptions = (dayCount) => ({ createdAtMs: Date.now() - dayCount * DAY_MS });

beforeEach(() => {
  store = new MemoryStore();
  shiftId = store.openShift(0, getPastOptions(30));
  customerId = store.addCustomer({ name: 'Chela', creditLimitCents: 900_000 });
});

function addCreditSale(dayCount) {
  const lines = [{ product: store.addProduct({ priceCents: 10_000 }) }];
  return store.addSale({ shiftId, lines, method: 'credit', customerId }, getPastOptions(dayCount));
}

function addPayment(dayCount) {
  const payment = { shiftId, method: 'cash', amountCents: 1000 };
  store.applyItem('customerPayment.create', customerId, payment, getPastOptions(dayCount));
}

function listOverdueNames() {
  const accounts = buildCustomerAccounts(
    store.getDocuments('customers'),
    store.getDocuments('balances'),
  );
  return listOverdueAccounts({ accounts, nowMs: Date.now() }, store).map(({ name }) => name);
}

test.each([
  [16, ['Chela']],
  [14, []],
])('a debt of %i days ago lists %j', (dayCount, expectedNames) => {
  addCreditSale(dayCount);

  expect(listOverdueNames()).toEqual(expectedNames);
});

test('a recent payment of any amount clears the customer', () => {
  addCreditSale(20);
  addPayment(3);

  expect(listOverdueNames()).toEqual([]);
});

test('a voided payment does not clear the customer', () => {
  addCreditSale(20);
  addPayment(3);
  const payment = store.getDocuments('creditMovements').find(({ type }) => type === 'payment');
  store.applyItem('customerPaymentVoid.create', payment.id, { shiftId });

  expect(listOverdueNames()).toEqual(['Chela']);
});

test('a recent charge does not hide an old debt', () => {
  addCreditSale(20);
  addCreditSale(1);

  expect(listOverdueNames()).toEqual(['Chela']);
});

test('a recent charge is not overdue once the old sale is voided', () => {
  addVoid(store, addCreditSale(20).id);
  addCreditSale(1);

  expect(listOverdueNames()).toEqual([]);
});

test('an opening balance counts from the day that it is entered', () => {
  store.addCustomer({ name: 'Nueva', balanceCents: 5000 }, getPastOptions(2));
  store.addCustomer({ name: 'Antigua', balanceCents: 5000 }, getPastOptions(40));

  expect(listOverdueNames()).toEqual(['Antigua']);
});
