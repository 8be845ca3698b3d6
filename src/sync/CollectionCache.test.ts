import { DAY_MS } from '@marchante/domain';

import { MemoryStorage } from '@test/MemoryStorage';

import { CollectionCache } from './CollectionCache';

test.each([
  ['keeps an old approved charge that no sale has used', null, true],
  ['drops an old charge that paid a sale', 'sale', false],
])('pruning %s', (_, saleId, isKept) => {
  const cache = new CollectionCache(new MemoryStorage(), 'payments', 'payments/');
  const charge = { status: 'approved', amountCents: 5000, refundedCents: 0, saleId };
  cache.merge([{ ...charge, id: 'charge', version: 1, createdAtMs: 0 }]);

  cache.prune(100 * DAY_MS);

  expect(cache.documents.has('charge')).toBe(isKept);
});

test('a save before the load keeps the documents that the shard already holds', async () => {
  const storage = new MemoryStorage();
  const openCache = () => new CollectionCache(storage, 'sales', 'sales/');
  const sales = Array.from({ length: 50 }, (_, index) => ({
    id: `sale${index}`,
    version: 1,
    createdAtMs: 0,
    lines: [],
  }));
  for (const part of [sales.slice(1), sales.slice(0, 1)]) {
    const cache = openCache();
    cache.merge(part);
    await cache.save();
  }

  const cache = openCache();
  await cache.load();
  expect(cache.documents.size).toBe(50);
});
