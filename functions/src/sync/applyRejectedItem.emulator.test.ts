import { randomUUID } from 'node:crypto';

import { MemoryStore } from '@dev/memory/MemoryStore';
import { callAsOwner, publishTestStore, readServerDocument } from '@test/inProcessFunctions';

/** A cashier's rejected adjustment of -2 on a stock of 10. */
async function publishRejectedAdjustment() {
  const store = new MemoryStore();
  const product = store.addProduct({ stockMilli: 10_000 });
  const payload = { productId: product.id, deltaMilli: -2000, reason: 'waste', note: '' };
  store.tryItem('stockAdjustment.create', randomUUID(), payload, {
    authorId: store.addMember('cashier'),
  });
  await publishTestStore(store);
  return { store, product, originalId: store.getDocuments('rejectedItems')[0].id };
}

test('two simultaneous calls apply the item once', async () => {
  const { store, product, originalId } = await publishRejectedAdjustment();

  await Promise.all([1, 2].map(() => callAsOwner(store, 'applyRejectedItem', { originalId })));

  expect((await readServerDocument(store, 'stock', product.id)).quantityMilli).toBe(8000);
});

test("another store's owner does not find the item", async () => {
  const { originalId } = await publishRejectedAdjustment();
  const otherStore = new MemoryStore();
  await publishTestStore(otherStore);

  await expect(callAsOwner(otherStore, 'applyRejectedItem', { originalId })).rejects.toMatchObject({
    details: { code: 'not_found' },
  });
});
