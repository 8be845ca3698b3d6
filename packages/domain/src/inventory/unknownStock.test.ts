import { randomUUID } from 'node:crypto';

import {
  buildCountPayload,
  buildPurchaseLine,
  buildReceiptPayload,
} from '@dev/memory/inventoryFixtures';
import { MemoryStore } from '@dev/memory/MemoryStore';

import { addStockDelta } from './stockChanges';
import { getStockStatus } from './stockFigures';
import { getKnownQuantity } from './unknownStock';

/** A product with no entered quantity, of which 3 are sold. */
function createSoldProduct(storeOptions) {
  const store = new MemoryStore(storeOptions);
  const product = store.addProduct({ stockMilli: null, costCents: 400 });
  const shiftId = store.openShift();
  const sell = (quantityMilli) => store.addSale({ shiftId, lines: [{ product, quantityMilli }] });
  sell(3000);
  return {
    store,
    product,
    sell,
    getQuantity: () => getKnownQuantity(store.getDocument('stock', product.id)),
    adjust: (reason, deltaMilli) =>
      store.applyItem('stockAdjustment.create', randomUUID(), {
        productId: product.id,
        deltaMilli,
        reason,
        note: '',
      }),
    count: (itemType, quantityMilli) =>
      store.applyItem(
        itemType,
        randomUUID(),
        buildCountPayload({ product, quantityMilli, countedAtMs: Date.now() + 1000 }),
      ),
  };
}

const applyDeltas = (...deltas) =>
  deltas.reduce(
    (stock, [reason, deltaMilli, createdAtMs]) =>
      addStockDelta(stock, { reason, deltaMilli, createdAtMs }),
    undefined,
  );

test.each([
  [null, 'unknown'],
  [0, 'out'],
])('a starting stock of %s gives the level %s', (stockMilli, expected) => {
  const store = new MemoryStore();

  expect(getStockStatus(store.addProduct({ stockMilli }), store).level).toBe(expected);
});

test('sales leave the stock unknown', () => {
  expect(createSoldProduct().getQuantity()).toBeUndefined();
});

test('waste leaves the stock unknown', () => {
  const { adjust, getQuantity } = createSoldProduct();

  adjust('waste', -1000);

  expect(getQuantity()).toBeUndefined();
});

test('a delivery starts the stock, without the earlier sales', () => {
  const { store, product, getQuantity } = createSoldProduct();
  const line = buildPurchaseLine(store, { product, quantityMilli: 10_000 });

  store.applyItem('goodsReceipt.create', randomUUID(), buildReceiptPayload(store, [line]));

  expect(getQuantity()).toBe(10_000);
});

test('an upward adjustment starts the stock, and later sales lower it', () => {
  const { adjust, sell, getQuantity } = createSoldProduct();

  adjust('correction', 10_000);
  sell(1000);

  expect(getQuantity()).toBe(9000);
});

test('a first count starts the stock, also on the Free plan', () => {
  const { count, getQuantity } = createSoldProduct({ plan: 'free' });

  count('productCount.create', 10_000);

  expect(getQuantity()).toBe(10_000);
});

test('a first count is no surplus', () => {
  const { store, count } = createSoldProduct();

  count('count.create', 10_000);

  const movement = store.getDocuments('stockMovements').find(({ reason }) => reason === 'count');
  expect(movement.lines).toMatchObject([{ deltaMilli: 0, countedMilli: 10_000 }]);
});

test('a sale from before the first delivery changes nothing when it uploads after it', () => {
  const stock = applyDeltas(['receive', 10_000, 200], ['sale', -3000, 100]);

  expect(getKnownQuantity(stock)).toBe(10_000);
});

test('a starting stock that is applied late counts every movement', () => {
  const stock = applyDeltas(['sale', -3000, 100], ['receive', 10_000, 200], ['initial', 5000, 0]);

  expect(getKnownQuantity(stock)).toBe(12_000);
});
