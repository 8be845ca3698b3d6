// Each test rejects an item on which a later item of the same phone depends.
import { randomUUID } from 'node:crypto';

import {
  addFloorPlan,
  addOrder,
  buildCountPayload,
  buildPurchaseLine,
  buildReceiptPayload,
} from '@dev/memory/inventoryFixtures';
import { MemoryStore } from '@dev/memory/MemoryStore';
import { buildProductPayload, buildSalePayload } from '@dev/memory/payloads';

import { getBalance } from '../customers/creditChanges';
import { calculateExpectedCash } from '../shifts/shiftTotals';

let store, shiftId;

beforeEach(() => {
  store = new MemoryStore();
  shiftId = store.openShift(50_000);
});

/** Rejects a new item, and returns a function that applies its retry. */
function rejectItem(type, entityId, payload) {
  const item = store.buildItem(type, entityId, payload, { createdAtMs: Date.now() - 1000 });
  store.processItem(item, { rejection: 'item_failed', retainsEffects: true });
  return { item, retryItem: () => expect(store.processItem(store.buildRetry(item))).toBeNull() };
}

function sellTenAtCost(product, costVersionId) {
  const lines = [{ product: { ...product, costVersionId }, quantityMilli: 10_000 }];
  return store.getDocument('saleCosts', store.addSale({ shiftId, lines }).id).lineCostsCents[0];
}

describe('a sale of 10 pieces of a product that cost 5.00', () => {
  let product;
  const buildCostEdit = (versionId, costCents = 600) => ({
    details: {},
    presentations: {},
    cost: { versionId, costCents },
  });

  beforeEach(() => {
    product = store.addProduct({ costCents: 500 });
  });

  test('costs 60.00 after the second receipt of an order at 6.00 is rejected', () => {
    const lines = [buildPurchaseLine(store, { product, unitCostCents: 600 })];
    const orderId = addOrder(store, { lines });
    const [first, second] = [buildReceiptPayload(store, lines), buildReceiptPayload(store, lines)];
    store.applyItem('goodsReceipt.create', orderId, first);
    store.applyItem('product.update', product.id, buildCostEdit(randomUUID(), 900));

    expect(store.tryItem('goodsReceipt.create', orderId, second)).toBe('order_already_received');
    expect(sellTenAtCost(product, second.costs[product.id].versionId)).toBe(6000);
  });

  test('costs 60.00 after an edit of the cost to 6.00 is rejected', () => {
    const versionId = randomUUID();
    store.tryItem('product.update', product.id, buildCostEdit(versionId), {
      authorId: store.addMember('stock'),
    });

    expect(sellTenAtCost(product, versionId)).toBe(6000);
  });

  test("costs 50.00 when it names a cost that a cashier's role cannot set", () => {
    const versionId = randomUUID();
    store.tryItem('product.update', product.id, buildCostEdit(versionId), {
      authorId: store.addMember('cashier'),
    });

    expect(sellTenAtCost(product, versionId)).toBe(5000);
  });

  test("costs 50.00 when it names the product's own version after a rejected edit", () => {
    rejectItem('product.update', product.id, buildCostEdit(randomUUID()));

    expect(sellTenAtCost(product, store.getDocument('products', product.id).costVersionId)).toBe(
      5000,
    );
  });

  test.each([
    ['a missing version', randomUUID()],
    ['no version', null],
  ])('costs 50.00 when it names %s', (_name, versionId) => {
    expect(sellTenAtCost(product, versionId)).toBe(5000);
  });
});

describe('a rejected product with a starting stock of 20 and a cost of 6.00', () => {
  let product, retryItem;
  const getStockMilli = () => store.getDocument('stock', product.id).quantityMilli;

  beforeEach(() => {
    const payload = buildProductPayload({ stockMilli: 20_000, costCents: 600 });
    product = { ...payload.details, id: randomUUID(), costVersionId: payload.cost.versionId };
    ({ retryItem } = rejectItem('product.create', product.id, payload));
  });

  const receiveFive = () =>
    store.applyItem(
      'goodsReceipt.create',
      randomUUID(),
      buildReceiptPayload(store, [buildPurchaseLine(store, { product, quantityMilli: 5000 })]),
    );

  test('gives its cost to its sales', () => {
    expect(sellTenAtCost(product, product.costVersionId)).toBe(6000);
  });

  test('has 10 in stock when it is applied after a sale of 10', () => {
    sellTenAtCost(product, product.costVersionId);
    retryItem();

    expect(getStockMilli()).toBe(10_000);
  });

  test('has 25 in stock when it is applied after a receipt of 5', () => {
    receiveFive();
    retryItem();

    expect(getStockMilli()).toBe(25_000);
  });

  test('has 17 in stock when it is applied after a count of 17', () => {
    store.applyItem(
      'count.create',
      randomUUID(),
      buildCountPayload({ product, quantityMilli: 17_000 }),
    );
    retryItem();

    expect(getStockMilli()).toBe(17_000);
  });

  test.each([
    ['receipt', receiveFive],
    [
      'zone assignment',
      () =>
        store.applyItem('zoneAssignment.update', addFloorPlan(store).shelfId, {
          productIds: [product.id],
          isAssigned: true,
        }),
    ],
    [
      'publication',
      () =>
        store.applyItem('publication.update', store.storeId, {
          productIds: [product.id],
          isPublished: true,
        }),
    ],
  ])('gets its %s flagged', (_name, applyItem) => {
    applyItem();

    expect(store.getFlagReasons()).toEqual(['missing_product']);
  });
});

describe('a rejected opening of 200.00, followed by a sale of 10.00', () => {
  let retryItem;
  const getShift = () => store.getDocument('shifts', shiftId);

  beforeEach(() => {
    shiftId = randomUUID();
    ({ retryItem } = rejectItem('shift.create', shiftId, { openingCashCents: 20_000 }));
    store.addSale({ shiftId, lines: [{ product: store.addProduct() }] });
  });

  test('keeps the sale in a shift whose opening is marked as missing', () => {
    expect(getShift()).toMatchObject({ isOpeningMissing: true, totals: { saleCount: 1 } });
  });

  test('expects 210.00 once it is applied', () => {
    retryItem();

    expect([calculateExpectedCash(getShift()), getShift().isOpeningMissing]).toEqual([
      21_000,
      undefined,
    ]);
  });

  test('makes a close of 210.00 exact once it is applied', () => {
    store.applyItem('shiftClose.create', shiftId, {
      countedCashCents: 21_000,
      displayedCashCents: 21_000,
    });
    retryItem();

    expect(getShift().close.differenceCents).toBe(0);
  });
});

test('a rejected customer owes their credit sale once they are applied', () => {
  const customerId = randomUUID();
  const { retryItem } = rejectItem('customer.create', customerId, {
    name: 'Ana',
    phoneNumber: null,
    taxDetails: null,
  });
  store.addSale({
    shiftId,
    customerId,
    method: 'credit',
    lines: [{ product: store.addProduct() }],
  });
  retryItem();

  expect(getBalance(customerId, store)).toBe(1000);
});

test("the void of a rejected customer payment finds the payment's retry", () => {
  const customerId = store.addCustomer({ balanceCents: 9000 });
  const { item, retryItem } = rejectItem('customerPayment.create', customerId, {
    shiftId,
    method: 'cash',
    amountCents: 2000,
  });
  retryItem();

  store.applyItem('customerPaymentVoid.create', item.id, { shiftId, cashCents: 2000 });

  expect(getBalance(customerId, store)).toBe(9000);
});

test('a rejected sale and its void leave the drawer as it was', () => {
  const saleId = randomUUID();
  rejectItem(
    'sale.create',
    saleId,
    buildSalePayload({ shiftId, lines: [{ product: store.addProduct() }] }),
  );

  expect(store.tryItem('saleVoid.create', saleId, { shiftId, cashCents: 1000 })).toBe('not_found');
  expect(calculateExpectedCash(store.getDocument('shifts', shiftId))).toBe(50_000);
});

test('the dispatch of a rejected order is rejected, so that it can follow the retry', () => {
  expect(store.tryItem('orderDispatch.create', randomUUID(), {})).toBe('not_found');
});
