import { randomUUID } from 'node:crypto';

import {
  buildPurchaseLine,
  buildReceiptPayload,
  addFloorPlan,
  assignProducts,
} from '@dev/memory/inventoryFixtures';
import { MemoryStore } from '@dev/memory/MemoryStore';
import fc from 'fast-check';

import { appendAddition } from './countAdditions';
import { MINUTE_MS } from '../core/time';
import { sumAdditions } from '../shapes/count';

const START_MS = Date.UTC(2026, 5, 1);
const getTimeMs = (minute) => START_MS + minute * MINUTE_MS;
const buildAddition = ([quantity, minute]) => ({
  quantityMilli: quantity * 1000,
  addedAtMs: getTimeMs(minute),
});

/** A store with one product, which starts with 12 pieces. Quantities are in pieces and times in minutes. */
function createFixture() {
  const store = new MemoryStore();
  const product = store.addProduct({ stockMilli: 12_000 }, { createdAtMs: getTimeMs(-1) });
  const shiftId = store.openShift();
  // Items arrive out of order only from different phones.
  const getOptions = (minute) => ({ createdAtMs: getTimeMs(minute), phoneId: store.addPhone() });

  /** Each entry is `[quantity, minute]`. */
  function count(entries, zoneId = null) {
    const [first, ...additions] = entries.map(buildAddition);
    const line = {
      productId: product.id,
      quantityMilli: sumAdditions([first, ...additions]),
      countedAtMs: first.addedAtMs,
      additions,
    };
    const payload = { countId: randomUUID(), zoneId, lines: [line] };
    store.applyItem('count.create', randomUUID(), payload, getOptions(60));
  }

  function receive(quantity, minute) {
    const lines = [buildPurchaseLine(store, { product, quantityMilli: quantity * 1000 })];
    const payload = buildReceiptPayload(store, lines);
    store.applyItem('goodsReceipt.create', randomUUID(), payload, getOptions(minute));
  }

  function sell(quantity, minute) {
    const lines = [{ product, quantityMilli: quantity * 1000 }];
    store.addSale({ shiftId, lines }, getOptions(minute));
  }

  const getStock = () => store.getDocument('stock', product.id).quantityMilli / 1000;
  return { store, product, count, receive, sell, getStock };
}

describe('a delivery of 24 after 10 were counted', () => {
  test.each([
    ['is counted once when the clerk adds it', 24, 34],
    ['is counted once when the clerk adds it with older units', 30, 40],
    ['is kept whole when the clerk adds only a part of it', 20, 34],
  ])('%s', (_description, addedQuantity, expectedStock) => {
    const { count, receive, getStock } = createFixture();
    receive(24, 2);
    count([
      [10, 1],
      [addedQuantity, 3],
    ]);
    expect(getStock()).toBe(expectedStock);
  });

  test('is added when it follows the last addition', () => {
    const { count, receive, getStock } = createFixture();
    receive(24, 3);
    count([
      [4, 1],
      [6, 2],
    ]);
    expect(getStock()).toBe(34);
  });
});

test('a sale between two entries takes no more than was counted before it', () => {
  const { count, sell, getStock } = createFixture();
  sell(5, 2);
  count([
    [1, 1],
    [6, 3],
  ]);
  expect(getStock()).toBe(6);
});

test('a correction between two entries is counted once', () => {
  const { store, product, count, getStock } = createFixture();
  const correction = { productId: product.id, deltaMilli: 6000, reason: 'correction', note: '' };
  store.applyItem('stockAdjustment.create', randomUUID(), correction, {
    createdAtMs: getTimeMs(2),
  });
  count([
    [12, 1],
    [6, 3],
  ]);
  expect(getStock()).toBe(18);
});

test('units added on the shelf are not a delivery that entered the storeroom', () => {
  const { store, product, count, receive, getStock } = createFixture();
  const { shelfId, storeroomId } = addFloorPlan(store);
  for (const zoneId of [shelfId, storeroomId]) assignProducts(store, zoneId, [product]);
  receive(24, 3);
  count([[30, 1]], storeroomId);
  count(
    [
      [1, 2],
      [9, 4],
    ],
    shelfId,
  );
  expect(getStock()).toBe(64);
});

test('a count in several entries ends with the physical stock in any arrival order', () => {
  const orderArbitrary = fc.shuffledSubarray([0, 1, 2, 3, 4], { minLength: 5 });
  const property = fc.property(orderArbitrary, (arrivalOrder) => {
    const { count, receive, sell, getStock } = createFixture();
    const entries = [
      [10, 1],
      [20, 4],
      [6, 6],
    ];
    const actions = [
      () => count(entries),
      () => receive(24, 2),
      () => sell(4, 3),
      () => receive(6, 5),
      () => sell(1, 7),
    ];
    for (const index of arrivalOrder) actions[index]();
    expect(getStock()).toBe(10 + 24 - 4 + 6 - 1);
  });
  fc.assert(property, { seed: 5, numRuns: 60 });
});

test('merging additions keeps the longest pause between them', () => {
  const countedAtMs = getTimeMs(0);
  const additions = [1, 2, 3, 50, 51, 52, 53, 54].reduce(
    (current, minute) =>
      appendAddition({ countedAtMs, additions: current }, buildAddition([1, minute])),
    [],
  );
  expect(sumAdditions(additions.filter(({ addedAtMs }) => addedAtMs >= getTimeMs(50)))).toBe(5000);
});
