import { randomUUID } from 'node:crypto';

import { MemoryStore } from '@dev/memory/MemoryStore';
import { readServerDocument } from '@test/emulatorPhone';
import { getErrorCode, openStore } from '@test/teamStore';

async function openStoreWithTwoFlags() {
  const store = new MemoryStore();
  const sale = {
    shiftId: store.openShift(),
    lines: [{ product: store.addProduct(), unitPriceCents: 1 }],
  };
  store.addSale(sale);
  store.addSale(sale);
  const flagIds = store.getDocuments('reviewFlags').map(({ id }) => id);
  const { callAsOwner } = await openStore(store);
  return {
    flagIds,
    resolveFlags: (flagId) => callAsOwner('updateReviewFlag', { flagId, isResolved: true }),
    readResolutions: () =>
      Promise.all(
        flagIds.map(async (id) => (await readServerDocument(store, 'reviewFlags', id)).isResolved),
      ),
  };
}

test('resolves one flag', async () => {
  const { flagIds, resolveFlags, readResolutions } = await openStoreWithTwoFlags();

  await resolveFlags(flagIds[0]);

  expect(await readResolutions()).toEqual([true, false]);
});

test('resolves several flags', async () => {
  const { flagIds, resolveFlags, readResolutions } = await openStoreWithTwoFlags();

  await resolveFlags(flagIds);

  expect(await readResolutions()).toEqual([true, true]);
});

test('resolves none when one is unknown', async () => {
  const { flagIds, resolveFlags, readResolutions } = await openStoreWithTwoFlags();

  expect(await getErrorCode(resolveFlags([...flagIds, randomUUID()]))).toBe('not_found');
  expect(await readResolutions()).toEqual([false, false]);
});
