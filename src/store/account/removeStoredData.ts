import type { KeyValueStorage } from '@/services/storage/types';
import { removeDurableValues, type DurableServices } from '@/sync/durableStorage';
import { getMemberPrefix } from '@/sync/MemberCache';
import { getStorePrefix, removeStoredValues } from '@/sync/storage';

/** Cursors are deleted first: after a crash, a cursor without its shards would leave documents missing permanently. */
async function removeMatchingKeys(storage: KeyValueStorage, isMatch: (key: string) => boolean) {
  const keys = (await storage.getAllKeys()).filter(isMatch);
  await removeStoredValues(
    storage,
    keys.filter((key) => key.endsWith('/cursor')),
  );
  await removeStoredValues(storage, keys);
}

/** Removes one member's restricted caches and drafts. */
export function removeMemberData(storage: KeyValueStorage, storeId: string, memberId: string) {
  return removeMatchingKeys(storage, (key) => key.startsWith(getMemberPrefix(storeId, memberId)));
}

/** Keeps the outbox: its counters make sequences and receipt numbers continue after the next sign-in. */
export function removeStoreCache(storage: KeyValueStorage, storeId: string) {
  const prefix = getStorePrefix(storeId);
  return removeMatchingKeys(
    storage,
    (key) =>
      key.startsWith(prefix) && key !== `${prefix}counters` && !key.startsWith(`${prefix}outbox/`),
  );
}

/** Also removes the outbox, and its copy in files. */
export async function removeAllStoreData(services: DurableServices, storeId: string) {
  const isStoreKey = (key: string) => key.startsWith(getStorePrefix(storeId));
  await removeDurableValues(
    services,
    (await services.backupStorage.getAllKeys()).filter(isStoreKey),
  );
  await removeMatchingKeys(services.storage, isStoreKey);
}
