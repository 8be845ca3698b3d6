import { randomUUID } from 'node:crypto';

import {
  addFloorPlan,
  assignProducts,
  buildCountPayload,
  buildPurchaseLine,
  buildReceiptPayload,
} from '@dev/memory/inventoryFixtures';
import { MemoryStore } from '@dev/memory/MemoryStore';
import fc from 'fast-check';

import { DAY_MS, listAppliedCounts, MINUTE_MS } from '..';

const START_MS = Date.UTC(2026, 5, 1);
const getTimeMs = (minute) => START_MS + minute * MINUTE_MS;

/** A store with one product, which starts with 12 pieces. Quantities are in pieces and times in minutes. */
function createFixture(zoneNames = []) {
  const store = new MemoryStore();
  const zoneIds = addFloorPlan(store);
  const product = store.addProduct({ stockMilli: 12_000 }, { createdAtMs: getTimeMs(-1) });
  const shiftId = store.openShift();
  // Movements arrive out of order only from another phone than the count's.
  const countingPhoneId = store.addPhone();
  for (const name of zoneNames) assignProducts(store, zoneIds[name], [product]);
  return {
    store,
    product,
    zoneIds,
    getStock: () => store.getDocument('stock', product.id).quantityMilli / 1000,
    count: (quantity, minute, zoneName, appliedMinute = minute) =>
      store.tryItem(
        'count.create',
        randomUUID(),
        buildCountPayload({
          product,
          quantityMilli: quantity * 1000,
          zoneId: zoneIds[zoneName],
          countedAtMs: getTimeMs(minute),
        }),
        { createdAtMs: getTimeMs(appliedMinute), phoneId: countingPhoneId },
      ),
    sell: (quantity, minute) =>
      store.addSale(
        { shiftId, lines: [{ product, quantityMilli: quantity * 1000 }] },
        { createdAtMs: getTimeMs(minute) },
      ),
    receive: (quantity, minute) =>
      store.applyItem(
        'goodsReceipt.create',
        randomUUID(),
        buildReceiptPayload(store, [
          buildPurchaseLine(store, { product, quantityMilli: quantity * 1000 }),
        ]),
        { createdAtMs: getTimeMs(minute) },
      ),
  };
}

describe('a count of one zone', () => {
  test('sets stock to the counted quantity', () => {
    const { count, getStock } = createFixture(['shelfId']);
    count(10, 1, 'shelfId');

    expect(getStock()).toBe(10);
  });

  test('records the variance', () => {
    const { count, store, product } = createFixture();
    count(10, 1);

    expect(listAppliedCounts(store.getDocuments('countSessions'), store)[0].differences).toEqual([
      { productId: product.id, deltaMilli: -2000, countedMilli: 10_000 },
    ]);
  });

  test('keeps a sale made between counting and applying', () => {
    const { count, sell, getStock } = createFixture();
    sell(3, 2);
    count(10, 1, undefined, 5);

    expect(getStock()).toBe(7);
  });

  test('ignores an earlier sale that arrives afterwards', () => {
    const { count, sell, getStock } = createFixture();
    count(10, 2);
    sell(2, 1);

    expect(getStock()).toBe(10);
  });

  test('does not replace a later count that arrived first', () => {
    const { count, getStock } = createFixture(['shelfId']);
    count(8, 5, 'shelfId');
    count(10, 1);

    expect(getStock()).toBe(8);
  });

  test('does not ignore later sales when its line is dated in the future', () => {
    const { count, sell, getStock } = createFixture();
    count(10, 600, undefined, 1);
    sell(2, 2);

    expect(getStock()).toBe(8);
  });

  test('is rejected when its line is older than seven days', () => {
    expect(createFixture().count(10, 0, undefined, (8 * DAY_MS) / MINUTE_MS)).toBe('count_expired');
  });

  test('is rejected when its zone was deleted', () => {
    const { store, zoneIds, count } = createFixture(['shelfId']);
    store.applyItem('floorPlan.update', randomUUID(), { zones: { [zoneIds.shelfId]: null } });

    expect(count(10, 1, 'shelfId')).toBe('zone_deleted');
  });

  test('is rejected on the Free plan', () => {
    const { store, count } = createFixture();
    store.setDocument('profile', 'current', { plan: 'free' });

    expect(count(10, 1)).toBe('plan_required');
  });
});

describe('a product on a shelf and in the storeroom', () => {
  const createTwoZoneFixture = () => createFixture(['shelfId', 'storeroomId']);

  test('keeps its stock until both zones are counted', () => {
    const { count, getStock } = createTwoZoneFixture();
    count(10, 1, 'shelfId');

    expect(getStock()).toBe(12);
  });

  test('subtracts a sale made after the shelf count and before the storeroom count', () => {
    const { count, sell, getStock } = createTwoZoneFixture();
    count(10, 1, 'shelfId');
    sell(2, 2);
    count(30, 3, 'storeroomId');

    expect(getStock()).toBe(38);
  });

  test('does not subtract a sale made after the storeroom count and before the shelf count', () => {
    const { count, sell, getStock } = createTwoZoneFixture();
    count(30, 1, 'storeroomId');
    sell(2, 2);
    count(8, 3, 'shelfId');

    expect(getStock()).toBe(38);
  });

  test('does not add a delivery that the storeroom count includes', () => {
    const { count, receive, getStock } = createTwoZoneFixture();
    count(10, 1, 'shelfId');
    receive(24, 2);
    count(54, 3, 'storeroomId');

    expect(getStock()).toBe(64);
  });

  test('needs both zones again after a complete round', () => {
    const { count, getStock } = createTwoZoneFixture();
    count(10, 1, 'shelfId');
    count(30, 2, 'storeroomId');
    count(22, 3, 'shelfId');

    expect(getStock()).toBe(40);
  });

  test('does not add zone counts that are more than a day apart', () => {
    const { count, getStock } = createTwoZoneFixture();
    count(10, 1, 'shelfId');
    count(30, 25 * 60, 'storeroomId');

    expect(getStock()).toBe(12);
  });

  test('does not wait for a deleted zone', () => {
    const { store, zoneIds, count, getStock } = createTwoZoneFixture();
    store.applyItem('floorPlan.update', randomUUID(), { zones: { [zoneIds.storeroomId]: null } });
    count(10, 1, 'shelfId');

    expect(getStock()).toBe(10);
  });

  test('adds a zone that it joins after the first zone was applied', () => {
    const { count, getStock } = createFixture(['shelfId']);
    count(10, 1, 'shelfId');
    count(30, 2, 'storeroomId');

    expect(getStock()).toBe(40);
  });

  test('ends with the physical stock in any arrival order', () => {
    const kindsArbitrary = fc.shuffledSubarray(
      ['shelfCount', 'storeroomCount', 'sale', 'sale', 'delivery', 'delivery'],
      { minLength: 6 },
    );
    const orderArbitrary = fc.shuffledSubarray([0, 1, 2, 3, 4, 5], { minLength: 6 });
    const property = fc.property(kindsArbitrary, orderArbitrary, (kinds, arrivalOrder) => {
      const { count, sell, receive, getStock } = createTwoZoneFixture();
      const countBefore = (kind, minute) => kinds.slice(0, minute).filter((k) => k === kind).length;
      const actions = {
        sale: (minute) => sell(2, minute),
        delivery: (minute) => receive(24, minute),
        shelfCount: (minute) => count(10 - 2 * countBefore('sale', minute), minute, 'shelfId'),
        storeroomCount: (minute) =>
          count(30 + 24 * countBefore('delivery', minute), minute, 'storeroomId'),
      };
      for (const minute of arrivalOrder) actions[kinds[minute]](minute);

      expect(getStock()).toBe(10 + 30 - 2 * 2 + 2 * 24);
    });

    fc.assert(property, { seed: 4, numRuns: 100 });
  });
});

test("a phone's sale follows its own earlier count, regardless of its timestamp", () => {
  const store = new MemoryStore();
  const product = store.addProduct();
  const shiftId = store.openShift();
  const count = buildCountPayload({ product, quantityMilli: 99_000, countedAtMs: getTimeMs(60) });
  store.applyItem('count.create', randomUUID(), count, { createdAtMs: getTimeMs(60) });
  store.addSale(
    { shiftId, lines: [{ product, quantityMilli: 20_000 }] },
    { createdAtMs: getTimeMs(0) },
  );

  expect(store.getDocument('stock', product.id).quantityMilli).toBe(79_000);
});
