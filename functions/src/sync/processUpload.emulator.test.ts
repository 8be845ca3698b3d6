import { randomUUID } from 'node:crypto';

import { MemoryStore } from '@dev/memory/MemoryStore';
import { buildSalePayload } from '@dev/memory/payloads';
import { SCHEMA_VERSION } from '@marchante/domain';
import {
  callAsOwner,
  firestore,
  functions,
  getReference,
  muteFailureLogs,
  publishTestStore,
  readServerDocument,
} from '@test/inProcessFunctions';

/** A new store with 10 pieces in stock, and the undelivered event of an upload that sells 2. */
async function uploadTwoSales(lineName = 'Pan') {
  const store = new MemoryStore();
  const product = store.addProduct({ stockMilli: 10_000 });
  const shiftId = store.openShift();
  await publishTestStore(store);
  const items = [101, 102].map((sequence) => ({
    id: randomUUID(),
    entity: 'sale',
    op: 'create',
    entityId: randomUUID(),
    authorId: store.ownerId,
    phoneId: store.phoneId,
    sequence,
    schemaVersion: SCHEMA_VERSION,
    createdAtMs: Date.now(),
    payload: buildSalePayload({ shiftId, lines: [{ product: { ...product, name: lineName } }] }),
  }));
  const reference = getReference(store, 'uploads', randomUUID());
  await reference.set({ authorId: store.ownerId, itemsJson: JSON.stringify(items) });
  const event = { params: { storeId: store.storeId }, data: await reference.get() };
  return {
    store,
    items,
    deliverEvent: () => functions.processUpload.run(event),
    readResult: async () => (await reference.get()).get('result'),
    readStockMilli: async () =>
      (await readServerDocument(store, 'stock', product.id)).quantityMilli,
  };
}

/** Lets the first item's transaction commit, and fails the next `failureCount` transactions. */
function failAfterFirstItem(failureCount) {
  muteFailureLogs();
  const runTransaction = firestore.runTransaction.bind(firestore);
  const spy = jest.spyOn(firestore, 'runTransaction').mockImplementationOnce(runTransaction);
  for (let index = 0; index < failureCount; index++)
    spy.mockRejectedValueOnce(new Error('Firestore is unavailable'));
}

test('the delivery that follows an outage between two items applies each once', async () => {
  const { deliverEvent, readResult, readStockMilli } = await uploadTwoSales();
  failAfterFirstItem(2);
  await expect(deliverEvent()).rejects.toThrow('Firestore is unavailable');
  expect(await readStockMilli()).toBe(9000);

  await deliverEvent();

  expect(await readStockMilli()).toBe(8000);
  expect((await readResult()).outcomes).toMatchObject([{ rejection: null }, { rejection: null }]);
});

test('the result names an item that failed alone, after the outcomes before it', async () => {
  const { items, deliverEvent, readResult } = await uploadTwoSales();
  failAfterFirstItem(1);

  await deliverEvent();

  expect(await readResult()).toMatchObject({
    outcomes: [{ itemId: items[0].id, rejection: null }],
    failedItemId: items[1].id,
  });
});

test('a queued item with a lone surrogate is stored well-formed', async () => {
  const { store, items, deliverEvent } = await uploadTwoSales('Pan \uD83D');

  await deliverEvent();

  const sale = await readServerDocument(store, 'sales', items[0].entityId);
  expect(sale.lines[0].name).toBe('Pan \uFFFD');
});

test("a lone surrogate in a callable's input is stored well-formed", async () => {
  const store = new MemoryStore();
  await publishTestStore(store);

  await callAsOwner(store, 'inviteMember', { displayName: 'Beto \uD83D', role: 'cashier' });

  const invites = await firestore.collection(`stores/${store.storeId}/invites`).get();
  expect(invites.docs[0].get('displayName')).toBe('Beto \uFFFD');
});
