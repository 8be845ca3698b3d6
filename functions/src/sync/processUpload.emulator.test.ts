import { randomUUID } from 'node:crypto';

import { MemoryStore } from '@dev/memory/MemoryStore';
import { buildSalePayload } from '@dev/memory/payloads';
import { SCHEMA_VERSION } from '@marchante/domain';
import {
  firestore,
  functions,
  getReference,
  publishTestStore,
  readServerDocument,
} from '@test/inProcessFunctions';

/** A new store with 10 pieces in stock, and the undelivered event of an upload that sells 2. */
async function uploadTwoSales() {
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
    payload: buildSalePayload({ shiftId, lines: [{ product }] }),
  }));
  const reference = getReference(store, 'uploads', randomUUID());
  await reference.set({ authorId: store.ownerId, itemsJson: JSON.stringify(items) });
  const event = { params: { storeId: store.storeId }, data: await reference.get() };
  return {
    deliverEvent: () => functions.processUpload.run(event),
    readResult: async () => (await reference.get()).get('result'),
    readStockMilli: async () =>
      (await readServerDocument(store, 'stock', product.id)).quantityMilli,
  };
}

test('the delivery that follows a failure between two items applies each once', async () => {
  const { deliverEvent, readResult, readStockMilli } = await uploadTwoSales();
  const runTransaction = firestore.runTransaction.bind(firestore);
  jest
    .spyOn(firestore, 'runTransaction')
    .mockImplementationOnce(runTransaction)
    .mockRejectedValueOnce(new Error('Firestore is unavailable'));
  await expect(deliverEvent()).rejects.toThrow('Firestore is unavailable');
  expect(await readStockMilli()).toBe(9000);

  await deliverEvent();

  expect(await readStockMilli()).toBe(8000);
  expect((await readResult()).outcomes).toMatchObject([{ rejection: null }, { rejection: null }]);
});
