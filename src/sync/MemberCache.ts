import {
  COLLECTION_NAMES,
  COLLECTIONS,
  getErrorCode,
  getReadScope,
  isOptionalCollection,
  type CollectionName,
  type Permission,
} from '@marchante/domain';

import type { QueryFilter } from '@/services/backend/types';
import type { KeyValueStorage } from '@/services/storage/types';

import { CollectionCache } from './CollectionCache';
import { getStorePrefix, removeStoredValues } from './storage';

export interface CacheReader {
  id: string;
  permissions: Permission[];
}

export const isSharedCollection = (collection: CollectionName) =>
  COLLECTIONS[collection].reader === 'member';

export const getMemberPrefix = (storeId: string, memberId: string) =>
  `${getStorePrefix(storeId)}members/${memberId}/`;

/** The filters that limit a query to what the rules let `reader` read. */
export function getScopeFilters(collection: CollectionName, reader: CacheReader): QueryFilter[] {
  return getReadScope(collection, reader.permissions) === 'own'
    ? [['memberId', '==', reader.id]]
    : [];
}

/**
 * The caches of the collections that one member may read. Collections that every member reads are stored once
 * per phone. The others are stored per member and read scope, so a wider scope starts without a cursor.
 */
export class MemberCache {
  readonly collections = new Map<CollectionName, CollectionCache>();
  private readonly sharedPrefix: string;
  private readonly restrictedPrefix: string;

  constructor(
    private readonly storage: KeyValueStorage,
    storeId: string,
    readonly member: CacheReader,
  ) {
    this.sharedPrefix = `${getStorePrefix(storeId)}cache/`;
    this.restrictedPrefix = `${getMemberPrefix(storeId, member.id)}cache/`;
    for (const collection of COLLECTION_NAMES) {
      const scope = getReadScope(collection, member.permissions);
      if (scope === 'none' || COLLECTIONS[collection].cache === 'none') continue;
      const prefix = isSharedCollection(collection)
        ? this.sharedPrefix
        : `${this.restrictedPrefix}${scope}/`;
      this.collections.set(
        collection,
        new CollectionCache(storage, collection, `${prefix}${collection}/`),
      );
    }
  }

  async load(isIncluded: (collection: CollectionName) => boolean): Promise<void> {
    const storageKeys = await this.storage.getAllKeys();
    // Each cache scans the keys that it gets, and the history and the outbox can have thousands.
    const sharedKeys = storageKeys.filter((key) => key.startsWith(this.sharedPrefix));
    const restrictedKeys = storageKeys.filter((key) => key.startsWith(this.restrictedPrefix));
    for (const [collection, cache] of this.collections) {
      if (isIncluded(collection))
        await cache.load(isSharedCollection(collection) ? sharedKeys : restrictedKeys);
    }
  }

  saveCollection(cache: CollectionCache): Promise<void> {
    return this.runWrite(() => cache.save());
  }

  /** When storage refuses `write`, deletes the stored history, which the server can restore, and runs it again. */
  async runWrite<Result>(write: () => Promise<Result>): Promise<Result> {
    try {
      return await write();
    } catch (error) {
      if (getErrorCode(error) !== 'storage_failed') throw error;
      for (const [collection, cache] of this.collections)
        if (COLLECTIONS[collection].cache === 'history') await cache.releaseStorage();
      return write();
    }
  }

  /** Whether every required collection has been downloaded at least once. */
  isComplete(): boolean {
    return [...this.collections.values()].every(
      (cache) => cache.isComplete() || isOptionalCollection(cache.collection),
    );
  }

  /** Deletes what was cached under permissions that the member has lost. */
  async removeRevokedCollections(): Promise<void> {
    const prefixes = [...this.collections.values()].map((cache) => cache.prefix);
    const revokedKeys = (await this.storage.getAllKeys()).filter(
      (key) =>
        key.startsWith(this.restrictedPrefix) && !prefixes.some((prefix) => key.startsWith(prefix)),
    );
    await removeStoredValues(this.storage, revokedKeys);
  }

  async close(): Promise<void> {
    await Promise.all([...this.collections.values()].map((cache) => cache.close()));
  }
}
