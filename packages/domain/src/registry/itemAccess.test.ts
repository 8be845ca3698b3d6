import { randomUUID } from 'node:crypto';

import { buildSalePayload } from '@dev/memory/payloads';
import {
  collectResults,
  createAccessStores,
  expandGroups,
  getExpectedAccess,
  OWNER,
  SELLERS,
  STOCK_KEEPERS,
} from '@test/accessTable';

import { ITEM_TYPES } from './itemTypes';

const GUARDED_TYPES = expandGroups([
  [
    OWNER,
    'free',
    [
      'profile.update',
      'product.create',
      'product.update',
      'productBatch.create',
      'publication.update',
      'promotionBatch.create',
    ],
  ],
  [
    OWNER,
    'free',
    [
      'customer.create',
      'customer.update',
      'saleVoid.create',
      'customerPaymentVoid.create',
      'forcedClose.create',
      'saleReturn.create',
      'exchange.create',
      'storeCreditPayout.create',
      'layawayCancellation.create',
      'invoice.delete',
      'relatedInvoice.update',
      'invoiceDeferral.update',
      'rejectedItem.delete',
    ],
  ],
  [SELLERS, 'free', ['charge.update', 'cashMovementVoid.create']],
  [SELLERS, 'basic', ['layaway.create']],
  [SELLERS, 'free', ['layaway.update', 'layawayPayment.create', 'layawayDelivery.create']],
  [STOCK_KEEPERS, 'basic', ['stockAdjustment.create', 'count.create', 'zoneAssignment.update']],
  [STOCK_KEEPERS, 'basic', ['waste.create', 'supplierPayment.create']],
  [STOCK_KEEPERS, 'free', ['productCount.create']],
  [OWNER, 'free', ['expense.create', 'expense.delete']],
  [OWNER, 'basic', ['barcodeBatch.create', 'receiptReversal.create']],
  [STOCK_KEEPERS, 'basic', ['floorPlan.create', 'floorPlan.update', 'floorPlan.delete']],
  [
    STOCK_KEEPERS,
    'basic',
    ['supplier.create', 'supplier.update', 'orderDispatch.create', 'goodsReceipt.create'],
  ],
  [
    STOCK_KEEPERS,
    'basic',
    ['purchaseOrder.create', 'purchaseOrder.update', 'purchaseOrder.delete'],
  ],
  [OWNER, 'pro', ['creditLimit.update', 'openingBalance.update', 'customerPriceList.update']],
  [OWNER, 'pro', ['priceList.create', 'priceList.update', 'priceList.delete', 'listPrices.update']],
  [
    OWNER,
    'pro',
    [
      'invoice.create',
      'invoice.update',
      'globalInvoice.create',
      'globalInvoice.update',
      'creditNote.create',
    ],
  ],
]);

/** Each builds a valid `[entityId, payload]` for a member who has the open shift `shiftId`. */
const MONEY_TYPES = {
  'shift.create': () => [randomUUID(), { openingCashCents: 0 }],
  'shiftClose.create': (_store, shiftId) => [shiftId, { countedCashCents: 0 }],
  'cashMovement.create': (_store, shiftId) => [
    randomUUID(),
    { shiftId, direction: 'in', amountCents: 100, reason: 'Cambio' },
  ],
  'sale.create': (store, shiftId) => [
    randomUUID(),
    buildSalePayload({ shiftId, lines: [{ product: store.addProduct() }] }),
  ],
  'customerPayment.create': (store, shiftId) => [
    store.addCustomer({ balanceCents: 100 }),
    { shiftId, method: 'cash', amountCents: 100 },
  ],
};

const accessStores = createAccessStores();

test('the table covers every item type', () => {
  expect([...GUARDED_TYPES.map(([type]) => type), ...Object.keys(MONEY_TYPES)].sort()).toEqual(
    Object.keys(ITEM_TYPES).sort(),
  );
});

test.each(GUARDED_TYPES)(
  '%s is rejected except for %j from the %s plan up',
  async (type, roles, minimumPlan) => {
    // The access check precedes validation, so an empty payload is `invalid_item` only when access is allowed.
    const results = await collectResults(accessStores, ({ store, memberId }) => {
      const rejection = store.tryItem(type, randomUUID(), null, { authorId: memberId });
      return rejection === 'invalid_item' ? 'allowed' : rejection;
    });

    expect(results).toEqual(
      await collectResults(accessStores, (context) =>
        getExpectedAccess(context, roles, minimumPlan),
      ),
    );
  },
);

test.each(Object.entries(MONEY_TYPES))(
  '%s is always applied, and flagged unless an active seller wrote it',
  async (type, buildItem) => {
    const results = await collectResults(accessStores, ({ store, memberId: authorId }) => {
      const [entityId, payload] = buildItem(store, store.openShift(0, { authorId }));
      store.collections.delete('reviewFlags');
      store.applyItem(type, entityId, payload, { authorId });
      return store.getDocuments('reviewFlags')[0]?.reasons[0] ?? 'allowed';
    });

    expect(results).toEqual(
      await collectResults(accessStores, (context) => getExpectedAccess(context, SELLERS, 'free')),
    );
  },
);

test("another store's owner is rejected", () => {
  const [{ store }, { store: otherStore }] = accessStores;

  expect(
    store.tryItem(
      'shift.create',
      randomUUID(),
      { openingCashCents: 0 },
      { authorId: otherStore.ownerId },
    ),
  ).toBe('permission_denied');
});

test.each([
  ['the plan', { plan: 'pro' }],
  ['the owner', { ownerId: 'somebody' }],
])('a profile edit cannot set %s', (_, payload) => {
  const [{ store }] = accessStores;

  expect(store.tryItem('profile.update', store.storeId, payload)).toBe('invalid_item');
});
