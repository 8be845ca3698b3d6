import { randomUUID } from 'node:crypto';

import { MemoryStore } from '@dev/memory/MemoryStore';

import { getBalance } from './creditChanges';

const details = { name: 'Doña Chela', phoneNumber: null, taxDetails: null };

function createStoreWithCustomer(plan = 'pro') {
  const store = new MemoryStore({ plan });
  return { store, customerId: store.applyItem('customer.create', randomUUID(), details) };
}

describe('customer details', () => {
  test('a store on the Free plan adds a customer, who has no credit', () => {
    const { store, customerId } = createStoreWithCustomer('free');

    expect(store.getDocument('customers', customerId)).toMatchObject({ creditLimitCents: 0 });
  });

  test('a cashier needs editCustomers to add a customer', () => {
    const store = new MemoryStore();
    const authorId = store.addMember('cashier');

    expect(store.tryItem('customer.create', randomUUID(), details, { authorId })).toBe(
      'permission_denied',
    );
  });

  test('an edit cannot carry a credit limit', () => {
    const { store, customerId } = createStoreWithCustomer();

    expect(store.tryItem('customer.update', customerId, { creditLimitCents: 100 })).toBe(
      'invalid_item',
    );
  });

  test('an edit keeps the fields that it omits', () => {
    const { store, customerId } = createStoreWithCustomer();
    store.applyItem('customer.update', customerId, { phoneNumber: '+52 55 1234 5678' });
    store.applyItem('customer.update', customerId, { name: 'Graciela' });

    expect(store.getDocument('customers', customerId)).toMatchObject({
      name: 'Graciela',
      phoneNumber: '5512345678',
    });
  });

  test('a customer who owes cannot be archived', () => {
    const store = new MemoryStore();
    const customerId = store.addCustomer({ balanceCents: 100 });

    expect(store.tryItem('customer.update', customerId, { isArchived: true })).toBe(
      'customer_has_balance',
    );
  });
});

describe.each([
  ['creditLimit.update', { creditLimitCents: 100_000 }],
  ['customerPriceList.update', { priceListId: null }],
  ['openingBalance.update', { previousCents: 0, amountCents: 5000 }],
  ['priceList.create', { name: 'Mayoreo' }],
  ['listPrices.update', { edits: [{ productId: randomUUID(), pricesCents: {} }] }],
])('%s', (type, payload) => {
  test('is rejected on the Basic plan', () => {
    const { store, customerId } = createStoreWithCustomer('basic');

    expect(store.tryItem(type, customerId, payload)).toBe('plan_required');
  });

  test('is rejected for a cashier who edits customers', () => {
    const { store, customerId } = createStoreWithCustomer();
    const authorId = store.addMember('cashier', { permissions: ['editCustomers'] });

    expect(store.tryItem(type, customerId, payload, { authorId })).toBe('permission_denied');
  });
});

describe('opening balance', () => {
  const opening = { previousCents: 0, amountCents: 70_000 };

  test('a correction posts only the difference', () => {
    const { store, customerId } = createStoreWithCustomer();
    store.applyItem('openingBalance.update', customerId, opening);
    store.applyItem('openingBalance.update', customerId, {
      previousCents: 70_000,
      amountCents: 7000,
    });

    expect(store.getDocuments('creditMovements')).toMatchObject([
      { type: 'opening', deltaCents: 70_000 },
      { type: 'openingCorrection', deltaCents: -63_000 },
    ]);
  });

  test('entering it from two phones counts it once', () => {
    const { store, customerId } = createStoreWithCustomer();
    store.applyItem('openingBalance.update', customerId, opening);

    expect(store.tryItem('openingBalance.update', customerId, opening)).toBe(
      'opening_balance_changed',
    );
    expect(getBalance(customerId, store)).toBe(70_000);
  });
});
