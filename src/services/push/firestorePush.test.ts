import { randomUUID } from 'node:crypto';

import { DAY_MS, HOUR_MS } from '@marchante/domain';

import { createMemoryBackend } from '@test/createMemoryBackend';
import { MemoryServer } from '@test/MemoryServer';

import { createFirestorePush } from './firestorePush';

let store, server, nowMs, storedCursor, shiftId;

beforeEach(() => {
  server = new MemoryServer();
  store = server.store;
  nowMs = Date.now();
  server.getTimeMs = () => nowMs;
  storedCursor = null;
  shiftId = store.openShift();
});

const flushPromises = () => new Promise((resolve) => setTimeout(resolve));

/** Registers as a launch of the app does. `close` ends the launch without unregistering. */
async function launchPush(memberId = store.ownerId) {
  const phone = { isConnected: true, receivesSnapshots: true };
  const claims = { ...store.getDocument('members', memberId), storeId: store.storeId };
  const push = createFirestorePush({
    memberId,
    backend: createMemoryBackend(server, phone, () => ({ userId: memberId, claims })),
    getServerTimeMs: () => nowMs,
    loadCursor: async () => storedCursor,
    saveCursor: async (cursor) => void (storedCursor = cursor),
  });
  const messages = [];
  const close = push.onMessage((message) => messages.push(message));
  await push.register();
  await flushPromises();
  return { push, messages, close };
}

async function sellOne(product) {
  nowMs += 1000;
  store.addSale({ shiftId, lines: [{ product }] });
  await flushPromises();
  nowMs += 1000;
}

async function triggerLowStock(name = 'Leche') {
  const product = store.addProduct({ name, stockMilli: 4000, lowStockMilli: 3000 });
  await sellOne(product);
  return product;
}

const getProductNames = (messages) => messages.map((message) => message.productName);

test('delivers low stock once per crossing', async () => {
  const { messages } = await launchPush();
  await sellOne(await triggerLowStock());

  expect(messages).toMatchObject([{ type: 'lowStock', productName: 'Leche', quantityMilli: 3000 }]);
});

test("does not deliver another member's notification", async () => {
  const { messages } = await launchPush(store.addMember('cashier'));
  await triggerLowStock();

  expect(messages).toEqual([]);
});

test('does not deliver what happened before the first registration', async () => {
  await triggerLowStock();

  expect((await launchPush()).messages).toEqual([]);
});

test('after a restart, delivers only what happened while the app was closed', async () => {
  const firstLaunch = await launchPush();
  await triggerLowStock('Leche');
  firstLaunch.close();
  await triggerLowStock('Huevo');

  expect(getProductNames((await launchPush()).messages)).toEqual(['Huevo']);
});

test('repeats nothing after notifications that were hours apart', async () => {
  const firstLaunch = await launchPush();
  await triggerLowStock('Leche');
  nowMs += 2 * HOUR_MS;
  await triggerLowStock('Huevo');
  firstLaunch.close();

  expect((await launchPush()).messages).toEqual([]);
});

test('summarizes a backlog', async () => {
  (await launchPush()).close();
  for (let index = 0; index < 40; index++) await triggerLowStock();

  expect((await launchPush()).messages).toEqual([
    { type: 'summary', eventType: 'lowStock', count: 40 },
  ]);
});

test('summarizes two rejected items', async () => {
  (await launchPush()).close();
  nowMs += 1000;
  store.tryItem('shift.create', randomUUID(), {});
  store.tryItem('shift.create', randomUUID(), {});

  expect((await launchPush()).messages).toEqual([
    { type: 'summary', eventType: 'itemRejected', count: 2 },
  ]);
});

test('drops notifications older than three days', async () => {
  (await launchPush()).close();
  await triggerLowStock();
  nowMs += 4 * DAY_MS;

  expect((await launchPush()).messages).toEqual([]);
});

test('never delivers what happened while it was unregistered', async () => {
  const { push, messages } = await launchPush();
  await push.unregister();
  await triggerLowStock('Leche');
  await push.register();
  await triggerLowStock('Huevo');

  expect(getProductNames(messages)).toEqual(['Huevo']);
});
