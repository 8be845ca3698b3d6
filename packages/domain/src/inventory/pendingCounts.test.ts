import { randomUUID } from 'node:crypto';

import { addFloorPlan, assignProducts, buildCountPayload } from '@dev/memory/inventoryFixtures';
import { MemoryStore } from '@dev/memory/MemoryStore';

import { findPendingZones, HOUR_MS, listAppliedCounts } from '..';

let store, product, shelfId, storeroomId;

beforeEach(() => {
  store = new MemoryStore();
  product = store.addProduct({ stockMilli: 40_000 }, { createdAtMs: Date.now() - 50 * HOUR_MS });
  ({ shelfId, storeroomId } = addFloorPlan(store));
  for (const zoneId of [shelfId, storeroomId]) assignProducts(store, zoneId, [product]);
});

function countZone(zoneId, hoursAgo) {
  const countedAtMs = Date.now() - hoursAgo * HOUR_MS;
  const payload = buildCountPayload({ product, zoneId, quantityMilli: 10_000, countedAtMs });
  store.applyItem('count.create', randomUUID(), payload, { createdAtMs: countedAtMs });
}

function listPendingZones() {
  const { waitingZoneIds, missingZoneIds } = findPendingZones(
    { products: store.getDocuments('products'), nowMs: Date.now() },
    store,
  );
  return [[...waitingZoneIds], [...missingZoneIds]];
}

const getOldestCount = () => listAppliedCounts(store.getDocuments('countSessions'), store).at(-1);

describe('the map', () => {
  test('has one zone waiting for the other', () => {
    countZone(shelfId, 1);

    expect(listPendingZones()).toEqual([[shelfId], [storeroomId]]);
  });

  test('has both pending again when one is recounted after a complete round', () => {
    countZone(shelfId, 3);
    countZone(storeroomId, 2);
    countZone(shelfId, 1);

    expect(listPendingZones()).toEqual([[shelfId], [storeroomId]]);
  });

  test.each([
    ['the other zone', () => storeroomId],
    ['the whole store', () => null],
  ])('has none pending once %s is counted', (_name, getZoneId) => {
    countZone(shelfId, 2);
    countZone(getZoneId(), 1);

    expect(listPendingZones()).toEqual([[], []]);
  });

  test('has none pending after 24 hours', () => {
    countZone(shelfId, 25);

    expect(listPendingZones()).toEqual([[], []]);
  });
});

describe('the history', () => {
  test('names the zone that a count waits for', () => {
    countZone(shelfId, 1);

    expect(getOldestCount()).toMatchObject({ openRounds: [{ missingZoneIds: [storeroomId] }] });
  });

  test('keeps a completed count as deferred, and no longer open', () => {
    countZone(shelfId, 2);
    countZone(storeroomId, 1);

    expect(getOldestCount()).toMatchObject({ deferredCount: 1, openRounds: [] });
  });
});
