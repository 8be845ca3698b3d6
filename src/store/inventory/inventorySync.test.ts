import { randomUUID } from 'node:crypto';

import { calculateExpectedCash, DAY_MS, WHOLE_STORE_KEY } from '@marchante/domain';

import {
  addFloorPlan,
  addOrder,
  assignProducts,
  buildPurchaseLine,
  buildReceiptPayload,
} from '@dev/memory/inventoryFixtures';
import { MemoryStore } from '@dev/memory/MemoryStore';
import { MemoryServer } from '@test/MemoryServer';
import { getDisplayedStock, submitSale } from '@test/phoneActions';
import { TestPhone } from '@test/TestPhone';
import { waitUntil } from '@test/waitUntil';

import { createCountDraftStore } from './countDraftStore';

let store, server, product, zoneIds, phones;

beforeEach(() => {
  store = new MemoryStore({ plan: 'basic' });
  server = new MemoryServer(store);
  // Every reading is later than the previous one, so that consecutive actions have distinct times.
  let timeMs = Date.now();
  server.getTimeMs = () => (timeMs += 10);
  product = store.addProduct({ stockMilli: 12_000 }, { createdAtMs: timeMs - DAY_MS });
  zoneIds = addFloorPlan(store);
  assignProducts(store, zoneIds.shelfId, [product]);
  phones = [];
});

afterEach(() => Promise.all(phones.map((phone) => phone.close())));

async function openOfflinePhone(role) {
  const phone = await new TestPhone(server).signIn(store.addMember(role));
  phone.setConnected(false);
  phones.push(phone);
  return phone;
}

async function syncInOrder(...orderedPhones) {
  for (const phone of [...orderedPhones, ...orderedPhones]) {
    phone.setConnected(true);
    await phone.sync();
  }
}

async function getDraft(phone) {
  const draftStore = phone.workspace.getSingleton(createCountDraftStore);
  await waitUntil(() => draftStore.getState().isLoaded);
  return draftStore.getState();
}

async function countZone(phone, zoneKey, quantityMilli) {
  const draft = await getDraft(phone);
  await draft.setQuantity(zoneKey, product.id, quantityMilli);
  await draft.applyCount(zoneKey);
}

const advanceTime = (durationMs) => {
  const { getTimeMs } = server;
  server.getTimeMs = () => getTimeMs() + durationMs;
};

function expectStockEverywhere(expectedMilli) {
  expect(store.getDocument('stock', product.id).quantityMilli).toBe(expectedMilli);
  for (const phone of phones) expect(getDisplayedStock(phone, product)).toBe(expectedMilli);
}

describe.each([
  ['first', (first, second) => [first, second]],
  ['second', (first, second) => [second, first]],
])('when the %s phone syncs first', (_name, orderPhones) => {
  test('a count of 10 after an offline sale of 2 from 12 leaves 10', async () => {
    const cashier = await openOfflinePhone('cashier');
    const clerk = await openOfflinePhone('stock');
    await submitSale(cashier, { lines: [{ product, quantityMilli: 2000 }] });
    advanceTime(60_000);
    await countZone(clerk, zoneIds.shelfId, 10_000);
    await syncInOrder(...orderPhones(cashier, clerk));

    expectStockEverywhere(10_000);
  });

  test('an offline sale of 2 after a count of 10 leaves 8', async () => {
    const cashier = await openOfflinePhone('cashier');
    const clerk = await openOfflinePhone('stock');
    await countZone(clerk, zoneIds.shelfId, 10_000);
    advanceTime(60_000);
    await submitSale(cashier, { lines: [{ product, quantityMilli: 2000 }] });
    await syncInOrder(...orderPhones(cashier, clerk));

    expectStockEverywhere(8000);
  });

  test('10 on the shelf and 30 in the storeroom, counted on two phones, make 40', async () => {
    assignProducts(store, zoneIds.storeroomId, [product]);
    const shelfPhone = await openOfflinePhone('stock');
    const storeroomPhone = await openOfflinePhone('stock');
    await countZone(shelfPhone, zoneIds.shelfId, 10_000);
    await countZone(storeroomPhone, zoneIds.storeroomId, 30_000);
    await syncInOrder(...orderPhones(shelfPhone, storeroomPhone));

    expectStockEverywhere(40_000);
  });
});

test('one phone shows the sum of two zones while it is still offline', async () => {
  assignProducts(store, zoneIds.storeroomId, [product]);
  const clerk = await openOfflinePhone('stock');
  await countZone(clerk, zoneIds.shelfId, 10_000);
  await countZone(clerk, zoneIds.storeroomId, 30_000);

  expect(getDisplayedStock(clerk, product)).toBe(40_000);
});

describe('when two phones receive one order offline', () => {
  beforeEach(async () => {
    const lines = [buildPurchaseLine(store, { product, quantityMilli: 24_000 })];
    const orderId = addOrder(store, { lines });
    await openOfflinePhone('stock');
    await openOfflinePhone('stock');
    for (const { workspace } of phones)
      await workspace.submit('goodsReceipt.create', orderId, buildReceiptPayload(store, lines));
    await syncInOrder(...phones);
  });

  test('stock rises once', () => {
    expectStockEverywhere(36_000);
  });

  test('the second phone keeps the reason', () => {
    expect(phones[1].workspace.getPendingItems()).toMatchObject([
      { isRejected: true, lastError: 'order_already_received' },
    ]);
  });
});

test('a phone still shows the payment of its rejected receipt', async () => {
  const lines = [buildPurchaseLine(store, { product })];
  const orderId = addOrder(store, { lines });
  const shiftId = store.openShift(50_000);
  const phone = await new TestPhone(server).signIn();
  phones.push(phone);
  phone.setConnected(false);
  const payment = { shiftId, amountCents: 24_000, reason: 'Pago', movementId: randomUUID() };
  const payload = buildReceiptPayload(store, lines, { payment });
  await phone.workspace.submit('goodsReceipt.create', orderId, payload);
  store.applyItem('goodsReceipt.create', orderId, buildReceiptPayload(store, lines));

  await syncInOrder(phone);
  expect(calculateExpectedCash(phone.workspace.documents.getDocument('shifts', shiftId))).toBe(
    26_000,
  );
});

describe('a count in progress', () => {
  let clerk;

  beforeEach(async () => {
    clerk = await openOfflinePhone('stock');
    await (await getDraft(clerk)).setQuantity(zoneIds.shelfId, product.id, 10_000);
  });

  const getShelfLines = async () => (await getDraft(clerk)).linesByZone[zoneIds.shelfId];

  test('survives a restart', async () => {
    await clerk.restart();

    expect(await getShelfLines()).toMatchObject([{ productId: product.id, quantityMilli: 10_000 }]);
  });

  async function sellTwoLater() {
    advanceTime(60_000);
    const cashier = await openOfflinePhone('cashier');
    await submitSale(cashier, { lines: [{ product, quantityMilli: 2000 }] });
    advanceTime(60_000);
  }

  test('deducts a sale made before 30 more were added to its line', async () => {
    const draft = await getDraft(clerk);
    await sellTwoLater();
    await draft.addQuantity(zoneIds.shelfId, product.id, 30_000);
    await draft.applyCount(zoneIds.shelfId);
    await syncInOrder(...phones);

    expectStockEverywhere(38_000);
  });

  test('does not deduct a sale that the clerk already subtracted from its line', async () => {
    const draft = await getDraft(clerk);
    await sellTwoLater();
    await draft.addQuantity(zoneIds.shelfId, product.id, -2000);
    await draft.applyCount(zoneIds.shelfId);
    await syncInOrder(...phones);

    expectStockEverywhere(8000);
  });

  test('counts once a delivery that another phone received before it was added to its line', async () => {
    const draft = await getDraft(clerk);
    advanceTime(60_000);
    const { workspace } = await openOfflinePhone('stock');
    const lines = [buildPurchaseLine(store, { product, quantityMilli: 24_000 })];
    await workspace.submit('goodsReceipt.create', randomUUID(), buildReceiptPayload(store, lines));
    advanceTime(60_000);
    await draft.addQuantity(zoneIds.shelfId, product.id, 24_000);
    await draft.applyCount(zoneIds.shelfId);

    await syncInOrder(...phones);
    expectStockEverywhere(34_000);
  });

  test('assigns its products to the zone when it is applied', async () => {
    await countZone(clerk, zoneIds.storeroomId, 30_000);

    expect(clerk.workspace.documents.getDocument('products', product.id).zoneIds).toEqual([
      zoneIds.shelfId,
      zoneIds.storeroomId,
    ]);
  });

  test('keeps its lines after a restart with the date a year ahead', async () => {
    clerk.setConnected(false);
    clerk.clockOffsetMs = 365 * DAY_MS;
    await clerk.restart();

    expect(await getShelfLines()).toHaveLength(1);
  });

  test('keeps a line that is older than seven days, and refuses to apply it', async () => {
    advanceTime(8 * DAY_MS);
    await clerk.restart();

    await expect((await getDraft(clerk)).applyCount(zoneIds.shelfId)).rejects.toMatchObject({
      code: 'count_expired',
    });
    expect(await getShelfLines()).toHaveLength(1);
  });

  test('keeps its lines when applying fails', async () => {
    await clerk.workspace.submit('floorPlan.delete', randomUUID(), {});

    await expect((await getDraft(clerk)).applyCount(zoneIds.shelfId)).rejects.toThrow(
      'zone_deleted',
    );
    expect(await getShelfLines()).toHaveLength(1);
  });
});

test('a 500-product count applies with at most 450 writes an item', async () => {
  const products = Array.from({ length: 500 }, () =>
    store.addProduct({ stockMilli: 12_000, lowStockMilli: 5000 }, { createdAtMs: 1 }),
  );
  const clerk = await openOfflinePhone('stock');
  const draft = await getDraft(clerk);
  for (const { id } of products) await draft.setQuantity(WHOLE_STORE_KEY, id, 3000);
  await draft.applyCount(WHOLE_STORE_KEY);
  const writeCounts = [];
  store.subscribe((writes) => writeCounts.push(writes.length));
  await syncInOrder(clerk);

  expect(products.map(({ id }) => store.getDocument('stock', id).quantityMilli)).toEqual(
    Array(500).fill(3000),
  );
  expect(Math.max(...writeCounts)).toBeLessThanOrEqual(450);
});
