import {
  COLLECTIONS,
  DAY_MS,
  getHashBucket,
  HISTORY_DAY_COUNT,
  type CollectionName,
  type StoreDocument,
} from '@marchante/domain';
import PQueue from 'p-queue';

import type { KeyValueStorage } from '@/services/storage/types';

import { readStoredValues, removeStoredValues, writeStoredValue } from './storage';

// Android cannot read a row over about 2 MB.
const SHARD_COUNT = 64;
const SHARDS_PER_HISTORY_DAY = 8;

const getDayIndex = (timestampMs: number) => Math.floor(timestampMs / DAY_MS);

/** The server's documents of one collection, in memory and in storage shards, with the download cursor. */
export class CollectionCache {
  /** Includes tombstones, whose version keeps a late older copy from reviving the document. */
  readonly documents = new Map<string, StoreDocument>();
  private readonly idsByShard = new Map<string, Set<string>>();
  private readonly unsavedShards = new Set<string>();
  private readonly writeQueue = new PQueue({ concurrency: 1 });
  private readonly cursorKey: string;
  private cursorMs: number | undefined;
  private isClosed = false;

  constructor(
    private readonly storage: KeyValueStorage,
    readonly collection: CollectionName,
    readonly prefix: string,
  ) {
    this.cursorKey = `${prefix}cursor`;
  }

  /** Every server write before this time is stored. Undefined until the first download. */
  getCursorMs(): number | undefined {
    return this.cursorMs;
  }

  async load(storageKeys: readonly string[], nowMs: number): Promise<void> {
    const keys = storageKeys.filter((key) => key.startsWith(this.prefix));
    const expiredKeys = keys.filter((key) => this.isExpiredShard(key, nowMs));
    const unreadableKeys: string[] = [];

    await readStoredValues(
      this.storage,
      keys.filter((key) => !expiredKeys.includes(key)),
      (key, value) => {
        if (key === this.cursorKey && typeof value === 'number') this.cursorMs = value;
        else if (isShard(value)) this.loadShard(key, value);
        else unreadableKeys.push(key);
      },
    );

    // Without its cursor the collection is downloaded again, which restores an unreadable shard.
    if (unreadableKeys.length > 0) {
      this.cursorMs = undefined;
      await removeStoredValues(this.storage, [this.cursorKey]);
    }
    await removeStoredValues(this.storage, [...unreadableKeys, ...expiredKeys]);
  }

  /** Keeps the documents that are newer than the cached ones, and returns their ids. */
  merge(documents: readonly StoreDocument[]): string[] {
    const changedIds: string[] = [];
    for (const document of documents) {
      if (document.version <= (this.documents.get(document.id)?.version ?? 0)) continue;
      const shardKey = this.getShardKey(document);
      this.documents.set(document.id, document);
      this.idsByShard.set(
        shardKey,
        (this.idsByShard.get(shardKey) ?? new Set<string>()).add(document.id),
      );
      this.unsavedShards.add(shardKey);
      changedIds.push(document.id);
    }
    return changedIds;
  }

  /** Stores every merged document, and only then advances the cursor to `cursorMs`. */
  save(cursorMs?: number): Promise<void> {
    return this.writeQueue.add(async () => {
      if (this.isClosed) throw new Error(`The cache at ${this.prefix} is closed`);
      for (const shardKey of [...this.unsavedShards]) await this.saveShard(shardKey);
      if (cursorMs === undefined || cursorMs <= (this.cursorMs ?? -1)) return;
      await writeStoredValue(this.storage, this.cursorKey, cursorMs);
      this.cursorMs = cursorMs;
    });
  }

  /** Resolves when this instance has made its last write, so that another can take over its keys. */
  close(): Promise<void> {
    this.isClosed = true;
    return this.writeQueue.onIdle();
  }

  private loadShard(shardKey: string, documents: StoreDocument[]): void {
    const ids = new Set<string>();
    for (const document of documents) {
      this.documents.set(document.id, document);
      ids.add(document.id);
    }
    this.idsByShard.set(shardKey, ids);
  }

  private async saveShard(shardKey: string): Promise<void> {
    const documents = [...(this.idsByShard.get(shardKey) ?? [])].map((id) =>
      this.documents.get(id),
    );
    // Cleared before the write, so that a merge during the write marks the shard again.
    this.unsavedShards.delete(shardKey);
    try {
      await writeStoredValue(this.storage, shardKey, documents);
    } catch (error) {
      this.unsavedShards.add(shardKey);
      throw error;
    }
  }

  private getShardKey({ id, createdAtMs }: StoreDocument): string {
    return COLLECTIONS[this.collection].cache === 'history'
      ? `${this.prefix}day/${getDayIndex(createdAtMs)}/${getHashBucket(id, SHARDS_PER_HISTORY_DAY)}`
      : `${this.prefix}${getHashBucket(id, SHARD_COUNT)}`;
  }

  private isExpiredShard(key: string, nowMs: number): boolean {
    const dayIndex = /\/day\/(\d+)\//.exec(key)?.[1];
    return dayIndex !== undefined && Number(dayIndex) < getDayIndex(nowMs) - HISTORY_DAY_COUNT;
  }
}

function isShard(value: unknown): value is StoreDocument[] {
  return Array.isArray(value) && value.every((document) => typeof document?.id === 'string');
}
