import {
  COLLECTIONS,
  DAY_MS,
  getHashBucket,
  getHistoryDayCount,
  getLastUseMs,
  isPrunedCollection,
  SCHEMA_VERSION,
  splitIntoChunks,
  upgradeDocument,
  type CollectionName,
  type DocumentReader,
  type StoreDocument,
} from '@marchante/domain';
import PQueue from 'p-queue';

import type { KeyValueStorage } from '@/services/storage/types';

import { storedCursorSchema, type DownloadCursor } from './downloadCursor';
import { getDayIndex, getFirstKeptDayIndex } from './historyWindow';
import { readStoredValues, removeStoredValues, writeStoredValue } from './storage';

// Android cannot read a row over about 2 MB.
const SHARD_COUNT = 64;
const SHARDS_PER_HISTORY_DAY = 8;

const SHARDS_PER_READ = 16;

const FORMAT_1_HISTORY_DAY_COUNT = 35;

const CURSOR_NAME = 'cursor';
const PRUNED_BEFORE_NAME = 'prunedBefore';

/** The server's documents of one collection, in memory and in storage shards, with the download cursor. */
export class CollectionCache {
  /** Includes tombstones, whose version keeps a late older copy from reviving the document. */
  readonly documents = new Map<string, StoreDocument>();
  /** By shard name, which is the storage key without `prefix`. */
  private readonly idsByShard = new Map<string, string[]>();
  private readonly storedShardSizes = new Map<string, number>();
  private readonly unsavedShards = new Set<string>();
  private readonly pinnedIds = new Set<string>();
  private readonly writeQueue = new PQueue({ concurrency: 1 });
  private loading: Promise<void> | undefined;
  private prunedBeforeMs = 0;
  private cursor: DownloadCursor = {};
  private isCursorUnsaved = false;
  private isPruneUnsaved = false;
  private isMemoryOnly = false;
  private isClosed = false;

  constructor(
    private readonly storage: KeyValueStorage,
    readonly collection: CollectionName,
    readonly prefix: string,
  ) {}

  getCursor(): DownloadCursor {
    return this.cursor;
  }

  /** Whether a download has reached the end at least once. */
  isComplete(): boolean {
    return this.cursor.sinceMs !== undefined;
  }

  /** This pruned collection holds every readable document created at or after the returned time. */
  getHistoryStartMs(nowMs: number): number {
    return Math.max(this.prunedBeforeMs, nowMs - this.getCoveredDayCount() * DAY_MS);
  }

  /** When the copy covers fewer days than the collection keeps, rewinds the cursor to download the rest. */
  extendHistory(nowMs: number): void {
    const dayCount = getHistoryDayCount(this.collection);
    if (this.getCoveredDayCount() >= dayCount) return;
    const sinceMs = Math.min(this.cursor.sinceMs ?? Infinity, nowMs - dayCount * DAY_MS);
    this.setCursor({ ...this.cursor, sinceMs });
    this.prunedBeforeMs = 0;
    this.isPruneUnsaved = true;
  }

  /** Reads storage once. Every write waits for it, so that no shard is replaced by a part of itself. */
  load(storageKeys?: readonly string[]): Promise<void> {
    this.loading ??= this.readStorage(storageKeys).catch((error: unknown) => {
      this.loading = undefined;
      throw error;
    });
    return this.loading;
  }

  /** Keeps the documents that are newer than the cached ones, and returns their ids. */
  merge(documents: readonly StoreDocument[]): string[] {
    const changedIds: string[] = [];
    for (const document of documents) {
      const shardName = this.getShardName(document);
      if (!this.addDocument(shardName, document)) continue;
      this.unsavedShards.add(shardName);
      changedIds.push(document.id);
    }
    return changedIds;
  }

  /** Call once every document up to `cursor` is merged. `save` stores it after them. */
  setCursor(cursor: DownloadCursor): void {
    this.cursor = cursor;
    this.isCursorUnsaved = true;
  }

  /** Exempts `documents` from pruning, for the lifetime of this instance. */
  pinDocuments(documents: readonly StoreDocument[]): void {
    for (const { id } of documents) this.pinnedIds.add(id);
  }

  /** Drops the documents that are too old or too many, and returns whether there were any. Call `save` next. */
  prune(nowMs: number, reader: DocumentReader): boolean {
    if (!isPrunedCollection(this.collection)) return false;
    const dayIndexes = new Map<string, number>();
    for (const document of this.documents.values())
      dayIndexes.set(document.id, getDayIndex(getLastUseMs(this.collection, document, reader)));
    const firstKeptDayIndex = getFirstKeptDayIndex(
      dayIndexes.values(),
      nowMs,
      getHistoryDayCount(this.collection),
    );

    const previousCount = this.documents.size;
    for (const [id, dayIndex] of dayIndexes)
      if (dayIndex < firstKeptDayIndex && !this.pinnedIds.has(id)) this.documents.delete(id);
    if (this.documents.size === previousCount) return false;

    for (const [shardName, ids] of this.idsByShard) {
      const keptIds = ids.filter((id) => this.documents.has(id));
      if (keptIds.length < ids.length) this.unsavedShards.add(shardName);
      this.idsByShard.set(shardName, keptIds);
    }
    this.prunedBeforeMs = Math.max(this.prunedBeforeMs, firstKeptDayIndex * DAY_MS);
    this.isPruneUnsaved = true;
    // The cursor records the shards' sizes.
    this.isCursorUnsaved = true;
    return true;
  }

  /** Stores every changed shard, and only then the cursor. Rejects with `storage_failed`. */
  save(): Promise<void> {
    return this.queueWrite(async () => {
      if (this.isMemoryOnly) return;
      const { cursor } = this;
      const shardNames = [...this.unsavedShards];
      if (this.isPruneUnsaved) await this.writeValue(PRUNED_BEFORE_NAME, this.prunedBeforeMs);
      this.isPruneUnsaved = false;
      for (const shardName of shardNames) await this.saveShard(shardName);
      if (!this.isCursorUnsaved) return;
      const shardSizes = Object.fromEntries(this.storedShardSizes);
      await this.writeValue(CURSOR_NAME, { ...cursor, shardSizes });
      this.isCursorUnsaved = cursor !== this.cursor;
    });
  }

  /** Deletes the stored copy, and keeps the documents in memory only. The next launch downloads them again. */
  releaseStorage(): Promise<void> {
    return this.queueWrite(async () => {
      await this.removeValues([CURSOR_NAME]);
      this.isMemoryOnly = true;
      await this.removeValues([...this.storedShardSizes.keys()]);
      this.storedShardSizes.clear();
    });
  }

  /** Resolves when this instance has made its last write, so that another can write its keys. */
  close(): Promise<void> {
    this.isClosed = true;
    return this.writeQueue.onIdle();
  }

  private getCoveredDayCount(): number {
    return COLLECTIONS[this.collection].cache === 'history' && this.isComplete()
      ? (this.cursor.historyDayCount ?? FORMAT_1_HISTORY_DAY_COUNT)
      : getHistoryDayCount(this.collection);
  }

  private queueWrite(write: () => Promise<void>): Promise<void> {
    return this.writeQueue.add(async () => {
      if (this.isClosed) throw new Error(`The cache at ${this.prefix} is closed`);
      await this.load();
      await write();
    });
  }

  private async readStorage(storageKeys: readonly string[] | undefined): Promise<void> {
    const allKeys = storageKeys ?? (await this.storage.getAllKeys());
    const keys = allKeys.filter((key) => key.startsWith(this.prefix));
    const unreadableNames: string[] = [];
    let storedCursor: unknown;

    // Each batch is parsed synchronously, so small batches keep the screen responsive.
    for (const batch of splitIntoChunks(keys, SHARDS_PER_READ)) {
      await readStoredValues(this.storage, batch, (key, value) => {
        const name = key.slice(this.prefix.length);
        if (name === CURSOR_NAME) storedCursor = value;
        else if (name === PRUNED_BEFORE_NAME && typeof value === 'number')
          this.prunedBeforeMs = value;
        else if (!this.loadShard(name, value)) unreadableNames.push(name);
      });
    }

    const { shardSizes = {}, ...cursor } = storedCursorSchema.safeParse(storedCursor).data ?? {};
    const hasLostDocuments = Object.entries(shardSizes).some(
      ([name, size]) => (this.storedShardSizes.get(name) ?? 0) < size,
    );
    if (!hasLostDocuments && unreadableNames.length === 0) return void (this.cursor = cursor);
    // Without its cursor the collection is downloaded again, which restores the missing documents.
    await this.removeValues([CURSOR_NAME]);
    await this.removeValues(unreadableNames);
  }

  /** Returns false for a value that is no shard, or that holds a document which its migration cannot read. */
  private loadShard(shardName: string, value: unknown): boolean {
    if (!isShard(value)) return false;
    try {
      for (const document of value) {
        this.addDocument(shardName, upgradeDocument(this.collection, document));
        // Stored again in the current format, so that later launches skip the migration.
        if (document.schemaVersion !== SCHEMA_VERSION) this.unsavedShards.add(shardName);
      }
    } catch {
      return false;
    }
    this.storedShardSizes.set(shardName, value.length);
    return true;
  }

  /** Returns false when the cached version is the same or newer. */
  private addDocument(shardName: string, document: StoreDocument): boolean {
    const cached = this.documents.get(document.id);
    if (cached && cached.version >= document.version) return false;
    this.documents.set(document.id, document);
    if (cached) return true;
    const shardIds = this.idsByShard.get(shardName);
    if (shardIds) shardIds.push(document.id);
    else this.idsByShard.set(shardName, [document.id]);
    return true;
  }

  private async saveShard(shardName: string): Promise<void> {
    const documents = (this.idsByShard.get(shardName) ?? []).map((id) => this.documents.get(id));
    if (documents.length === 0) this.idsByShard.delete(shardName);
    // Cleared before the write, so that a merge during the write marks the shard again.
    this.unsavedShards.delete(shardName);
    try {
      if (documents.length > 0) await this.writeValue(shardName, documents);
      else await this.removeValues([shardName]);
    } catch (error) {
      this.unsavedShards.add(shardName);
      throw error;
    }
    if (documents.length > 0) this.storedShardSizes.set(shardName, documents.length);
    else this.storedShardSizes.delete(shardName);
  }

  private writeValue(name: string, value: unknown): Promise<void> {
    return writeStoredValue(this.storage, this.prefix + name, value);
  }

  private removeValues(names: string[]): Promise<void> {
    return removeStoredValues(
      this.storage,
      names.map((name) => this.prefix + name),
    );
  }

  private getShardName({ id, createdAtMs }: StoreDocument): string {
    return COLLECTIONS[this.collection].cache === 'history'
      ? `day/${getDayIndex(createdAtMs)}/${getHashBucket(id, SHARDS_PER_HISTORY_DAY)}`
      : String(getHashBucket(id, SHARD_COUNT));
  }
}

/** A shard with no documents is never stored. */
function isShard(value: unknown): value is StoreDocument[] {
  return (
    Array.isArray(value) &&
    value.length > 0 &&
    value.every((document) => typeof document?.id === 'string')
  );
}
