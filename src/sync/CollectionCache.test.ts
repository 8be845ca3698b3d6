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
