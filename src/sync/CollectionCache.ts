import {
  COLLECTIONS,
  DAY_MS,
  getHashBucket,
  HISTORY_DAY_COUNT,
  getLastUseMs,
  splitIntoChunks,
  upgradeDocument,
  type CollectionName,
  type StoreDocument,
} from '@marchante/domain';
import PQueue from 'p-queue';

import type { KeyValueStorage } from '@/services/storage/types';

import { getDayIndex, getFirstKeptDayIndex } from './historyWindow';
import { readStoredValues, removeStoredValues, writeStoredValue } from './storage';

// Android cannot read a row over about 2 MB.
const SHARD_COUNT = 64;
const SHARDS_PER_HISTORY_DAY = 8;

const SHARDS_PER_READ = 16;

/** The server's documents of one collection, in memory and in storage shards, with the download cursor. */
export class CollectionCache {
  /** Includes tombstones, whose version keeps a late older copy from reviving the document. */
  readonly documents = new Map<string, StoreDocument>();
  private readonly idsByShard = new Map<string, string[]>();
  private readonly unsavedShards = new Set<string>();
  private readonly pinnedShards = new Set<string>();
  private readonly writeQueue = new PQueue({ concurrency: 1 });
  private readonly cursorKey: string;
  private readonly prunedBeforeKey: string;
  private prunedBeforeMs = 0;
  private cursorMs: number | undefined;
  private isClosed = false;

  constructor(
    private readonly storage: KeyValueStorage,
    readonly collection: CollectionName,
    readonly prefix: string,
  ) {
    this.cursorKey = `${prefix}cursor`;
    this.prunedBeforeKey = `${prefix}prunedBefore`;
  }

  /** Every server write before this time is stored. Undefined until the first download. */
  getCursorMs(): number | undefined {
    return this.cursorMs;
  }

  /** This history collection holds every readable document created at or after the returned time. */
  getHistoryStartMs(nowMs: number): number {
    return Math.max(this.prunedBeforeMs, nowMs - HISTORY_DAY_COUNT * DAY_MS);
  }

  async load(storageKeys: readonly string[]): Promise<void> {
    const keys = storageKeys.filter((key) => key.startsWith(this.prefix));
    const unreadableKeys: string[] = [];

    // Each batch is parsed in one go, so small batches keep the screen responsive.
    for (const batch of splitIntoChunks(keys, SHARDS_PER_READ)) {
      await readStoredValues(this.storage, batch, (key, value) => {
        if (key === this.cursorKey && typeof value === 'number') this.cursorMs = value;
        else if (key === this.prunedBeforeKey && typeof value === 'number')
          this.prunedBeforeMs = value;
        else if (isShard(value)) this.loadShard(key, value);
        else unreadableKeys.push(key);
      });
    }
    if (unreadableKeys.length === 0) return;

    // Without its cursor the collection is downloaded again, which restores an unreadable shard.
    this.cursorMs = undefined;
    await removeStoredValues(this.storage, [this.cursorKey]);
    await removeStoredValues(this.storage, unreadableKeys);
  }

  /** Keeps the documents that are newer than the cached ones, and returns their ids. */
  merge(documents: readonly StoreDocument[]): string[] {
    const changedIds: string[] = [];
    for (const document of documents) {
      if (document.version <= (this.documents.get(document.id)?.version ?? 0)) continue;
      const shardKey = this.getShardKey(document);
      const shardIds = this.idsByShard.get(shardKey) ?? [];
      if (!this.documents.has(document.id)) shardIds.push(document.id);
      this.idsByShard.set(shardKey, shardIds);
      this.documents.set(document.id, document);
      this.unsavedShards.add(shardKey);
      changedIds.push(document.id);
    }
    return changedIds;
  }

  /** Exempts the shards of `documents` from pruning, for the lifetime of this instance. */
  pinDocuments(documents: readonly StoreDocument[]): void {
    for (const document of documents) this.pinnedShards.add(this.getShardKey(document));
  }

  /** Stores every merged document, and only then advances the cursor to `cursorMs`. */
  save(cursorMs?: number): Promise<void> {
    return this.queueWrite(async () => {
      for (const shardKey of [...this.unsavedShards]) await this.saveShard(shardKey);
      if (cursorMs === undefined || cursorMs <= (this.cursorMs ?? -1)) return;
      await writeStoredValue(this.storage, this.cursorKey, cursorMs);
      this.cursorMs = cursorMs;
    });
  }

  /** Deletes the history days that are too old or too many. Resolves with whether there were any. */
  pruneHistory(nowMs: number): Promise<boolean> {
    return this.queueWrite(async () => {
      const shards = [...this.idsByShard].flatMap(([key, ids]) => {
        const dayIndex = /\/day\/(\d+)\//.exec(key)?.[1];
        return dayIndex
          ? [{ key, ids, dayIndex: Number(dayIndex), documentCount: ids.length }]
          : [];
      });
      const firstKeptDayIndex = getFirstKeptDayIndex(shards, nowMs);
      const prunedShards = shards.filter(
        ({ key, ids, dayIndex }) =>
          dayIndex < firstKeptDayIndex &&
          !this.pinnedShards.has(key) &&
          !ids.some(
            (id) =>
              getLastUseMs(
                this.collection,
                this.documents.get(id) as StoreDocument,
                undefined as never,
              ) === Infinity,
          ),
      );
      if (prunedShards.length === 0) return false;

      this.prunedBeforeMs = Math.max(this.prunedBeforeMs, firstKeptDayIndex * DAY_MS);
      await writeStoredValue(this.storage, this.prunedBeforeKey, this.prunedBeforeMs);
      for (const { key, ids } of prunedShards) {
        for (const id of ids) this.documents.delete(id);
        this.idsByShard.delete(key);
        this.unsavedShards.delete(key);
      }
      await removeStoredValues(
        this.storage,
        prunedShards.map((shard) => shard.key),
      );
      return true;
    });
  }

  /** Resolves when this instance has made its last write, so that another can take over its keys. */
  close(): Promise<void> {
    this.isClosed = true;
    return this.writeQueue.onIdle();
  }

  private queueWrite<Result>(write: () => Promise<Result>): Promise<Result> {
    return this.writeQueue.add(() => {
      if (this.isClosed) throw new Error(`The cache at ${this.prefix} is closed`);
      return write();
    });
  }

  private loadShard(shardKey: string, documents: StoreDocument[]): void {
    const ids: string[] = [];
    for (const document of documents) {
      this.documents.set(document.id, upgradeDocument(this.collection, document));
      ids.push(document.id);
    }
    this.idsByShard.set(shardKey, ids);
  }

  private async saveShard(shardKey: string): Promise<void> {
    const documents = (this.idsByShard.get(shardKey) ?? []).map((id) => this.documents.get(id));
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
}

function isShard(value: unknown): value is StoreDocument[] {
  return Array.isArray(value) && value.every((document) => typeof document?.id === 'string');
}
