import { randomUUID } from 'node:crypto';

import { buildPayment } from '@dev/memory/payloads';
import { addReturn, addVoid, buildReturnPayload } from '@dev/memory/reversals';
import { addSale, getExpectedCash, setUpStore, store, tryReturn } from '@test/reversalFixture';

import { getAccountRefusal } from './saleAccount';
import { getBalance } from '../customers/creditChanges';
import { PROFILE_ID } from '../shapes/account';

let customerId;

beforeEach(() => {
  setUpStore({ priceCents: 5000 });
  store.setDocument('profile', PROFILE_ID, { plan: 'free' });
  customerId = store.addCustomer();
});

describe('150.00 returned as store credit', () => {
  const RETURN_ALL = { quantitiesMilli: [3000], firstMethod: 'store_credit' };

  beforeEach(() => addReturn(store, addSale({ customerId }).id, RETURN_ALL));

  test('leaves the expected cash', () => {
    expect(getExpectedCash()).toBe(65_000);
  });

  test("is in the customer's favour", () => {
    expect(getBalance(customerId, store)).toBe(-15_000);
  });

  test('can be spent on the Free plan, with no flag', () => {
    addSale({ customerId, method: 'store_credit' });

    expect([getBalance(customerId, store), store.getFlagReasons()]).toEqual([0, []]);
  });

  test('is flagged when two phones spend it', () => {
    addSale({ customerId, method: 'store_credit' });
    addSale({ customerId, method: 'store_credit' });

    expect(store.getFlagReasons()).toEqual(['store_credit_exceeded']);
  });

  test('is restored when the sale that spent it is voided', () => {
    addVoid(store, addSale({ customerId, method: 'store_credit' }).id);

    expect([getBalance(customerId, store), getExpectedCash()]).toEqual([-15_000, 65_000]);
  });

  test('cannot pay 150.01 on the phone', () => {
    const payments = [buildPayment('store_credit', 15_001)];

    expect(getAccountRefusal({ customerId, payments }, store).code).toBe('store_credit_exceeded');
  });

  test('does not count again as available credit', () => {
    const payments = [buildPayment('store_credit', 15_000), buildPayment('credit', 1)];

    expect(getAccountRefusal({ customerId, payments }, store).code).toBe('credit_limit_exceeded');
  });
});

describe('store credit for a sale with no customer', () => {
  const buildPayload = () => buildReturnPayload(addSale(), { firstMethod: 'store_credit' });

  test('goes to the customer that the return names', () => {
    store.applyItem('saleReturn.create', randomUUID(), { ...buildPayload(), customerId });

    expect(getBalance(customerId, store)).toBe(-5000);
  });

  test('is rejected when the return names none', () => {
    expect(tryReturn(buildPayload())).toBe('customer_required');
  });
});

test('a sale paid with store credit needs a customer', () => {
  expect(() => addSale({ method: 'store_credit' })).toThrow('customer_required');
});

test('the void of a cash sale gives no store credit', () => {
  expect(addVoid(store, addSale({ customerId }).id).refunds).toEqual({ cash: 15_000 });
});
