import {
  AppError,
  COLLECTIONS,
  getErrorCode,
  SCHEMA_VERSION,
  ITEM_TYPES,
  MINUTE_MS,
  splitItemType,
  type CollectionName,
  type ErrorCode,
  type ItemPayload,
  type ItemType,
  type ItemTypeDefinition,
  type OutboxItem,
  type StoreDocument,
} from '@marchante/domain';
import { createStore } from 'zustand/vanilla';

import type { Unsubscribe } from '@/services/backend/types';

import { DocumentView } from './DocumentView';
import { Downloader } from './Downloader';
import { MemberCache } from './MemberCache';
import type { OutboxEvent } from './Outbox';
import { RetryingTask } from './RetryingTask';
import type { SyncContext } from './types';
import { fitsInUpload } from './uploadBatch';
import { Uploader } from './Uploader';

const CLOCK_TOLERANCE_MS = 10 * MINUTE_MS;

export interface SyncStatus {
  isConnected: boolean;
  /** Whether the deferred and history collections have loaded from storage. */
  isCacheLoaded: boolean;
  /** Whether every collection has been downloaded at least once. */
  hasDownloaded: boolean;
  isUploading: boolean;
  uploadError: ErrorCode | null;
  downloadError: ErrorCode | null;
  isClockWrong: boolean;
  queuedCount: number;
  rejectedCount: number;
  unreadableCount: number;
}

const isStartupCollection = (collection: CollectionName) =>
  COLLECTIONS[collection].cache === 'startup';

/** One member's offline copy of the store: it takes their changes and keeps them in step with the server. */
export class SyncEngine {
  readonly documents: DocumentView;
  readonly status;
  private readonly cache: MemberCache;
  private readonly uploader: Uploader;
  private readonly downloader: Downloader;
  private readonly uploadTask = new RetryingTask(() => this.upload());
  private readonly downloadTask = new RetryingTask(() => this.downloadAndListen());
  private readonly subscriptions: Unsubscribe[] = [];
  private stopListening: Unsubscribe | undefined;
  private isForeground = true;
  private isStopped = false;

  constructor(private readonly context: SyncContext) {
    this.cache = new MemberCache(context.services.storage, context.storeId, context.active.member);
    this.documents = new DocumentView(this.cache);
    this.uploader = new Uploader(context, this.cache, this.documents);
    this.downloader = new Downloader(context, this.cache, this.documents);
    this.status = createStore<SyncStatus>(() => ({
      isConnected: true,
      isCacheLoaded: false,
      hasDownloaded: false,
      isUploading: false,
      uploadError: null,
      downloadError: null,
      isClockWrong: false,
      ...context.outbox.getCounts(),
    }));
  }

  /** Loads what the first sale needs. */
  async loadStartupCollections(): Promise<void> {
    await this.loadCollections(isStartupCollection);
    this.subscriptions.push(
      this.context.outbox.subscribe((event) => this.handleOutboxEvent(event)),
    );
  }

  /** Loads the remaining collections, then syncs whenever there is a connection. */
  async start(): Promise<void> {
    const { device } = this.context.services;
    try {
      await this.loadCollections((collection) => !isStartupCollection(collection));
      if (!this.isStopped) await this.cache.removeRevokedCollections();
    } catch {
      // Sales must still upload. A collection that did not load has no cursor, so it is downloaded again.
      this.status.setState({ downloadError: 'storage_failed' });
    }
    this.status.setState({ isCacheLoaded: true, hasDownloaded: this.hasAllCursors() });
    if (this.isStopped) return;

    this.subscriptions.push(
      device.watchConnection((isConnected) => {
        this.status.setState({ isConnected });
        this.updateTasks();
      }),
      device.watchForeground((isForeground) => {
        this.isForeground = isForeground;
        this.updateTasks();
      }),
    );
  }

  /** Resolves when another engine can take over the stored caches. */
  async stop(): Promise<void> {
    this.isStopped = true;
    this.subscriptions.forEach((unsubscribe) => unsubscribe());
    this.updateTasks();
    await Promise.all([this.uploader.close(), this.cache.close()]);
  }

  /** Resolves once the item is in storage and shown. Rejects with an AppError, and then nothing has changed. */
  async submit<Type extends ItemType>(
    type: Type,
    entityId: string,
    payload: ItemPayload<Type>,
  ): Promise<OutboxItem> {
    const { outbox, active, clock } = this.context;
    const definition: ItemTypeDefinition = ITEM_TYPES[type];
    // The JSON round trip drops undefined fields, so the phone applies exactly what the server will receive.
    const parsed = definition.payloadSchema.safeParse(JSON.parse(JSON.stringify(payload)));
    if (!parsed.success) throw new AppError('invalid_item', { cause: parsed.error });

    const draft = {
      ...splitItemType(type),
      entityId,
      payload: parsed.data,
      authorId: active.member.id,
      schemaVersion: SCHEMA_VERSION,
      createdAtMs: clock.getTimeMs(),
    };
    return outbox.append(draft, (item) => {
      const phoneRejection = definition.getPhoneRejection?.(item, this.documents);
      if (phoneRejection) throw phoneRejection;
      const rejection = fitsInUpload(item)
        ? definition.getRejection?.(item, this.documents)
        : 'item_too_large';
      if (rejection) throw new AppError(rejection);
    });
  }

  /** Adds documents that were read online, such as an old sale, so that items can refer to them. */
  async cacheDocuments<Name extends CollectionName>(
    collection: Name,
    documents: readonly StoreDocument<Name>[],
  ): Promise<void> {
    const cache = this.cache.collections.get(collection);
    // Every return to the foreground prunes the history, while an open screen can still be showing these.
    cache?.pinDocuments(documents);
    this.documents.mergeDocuments(collection, documents);
    await cache?.save();
  }

  /** The phone holds this history collection's documents from the returned time on. Earlier ones load online. */
  getHistoryStartMs(collection: CollectionName): number {
    const nowMs = this.context.clock.getTimeMs();
    return this.cache.collections.get(collection)?.getHistoryStartMs(nowMs) ?? nowMs;
  }

  /** Counts stored work that cannot be opened, so that the user is told. */
  reportUnreadableValue(): void {
    this.status.setState(({ unreadableCount }) => ({ unreadableCount: unreadableCount + 1 }));
  }

  /** Uploads and downloads at once, without waiting for a retry delay. Failures show in `status`. */
  async syncNow(): Promise<void> {
    await Promise.all([this.uploadTask.runNow(), this.downloadTask.runNow()]);
  }

  private async loadCollections(
    isIncluded: (collection: CollectionName) => boolean,
  ): Promise<void> {
    await this.cache.load(isIncluded);
    const queuedItems = [...this.context.outbox.getItems()].filter((item) => !item.isRejected);
    this.documents.resetItems(queuedItems, [...this.cache.collections.keys()].filter(isIncluded));
  }

  private handleOutboxEvent({ queued, settled }: OutboxEvent): void {
    if (settled.length > 0) this.documents.removeItems(settled.map((item) => item.id));
    for (const item of queued) this.documents.addItem(item);
    this.status.setState(this.context.outbox.getCounts());
    if (queued.length > 0) this.uploadTask.requestRun();
  }

  private canListen(): boolean {
    return !this.isStopped && this.status.getState().isConnected && this.isForeground;
  }

  private updateTasks(): void {
    this.uploadTask.setEnabled(!this.isStopped && this.status.getState().isConnected);
    this.downloadTask.setEnabled(this.canListen());
    if (!this.canListen()) this.stopListening?.();
  }

  private async upload(): Promise<void> {
    this.status.setState({ isUploading: this.context.outbox.getCounts().queuedCount > 0 });
    try {
      await this.uploader.drainOutbox();
      this.status.setState({ isUploading: false, uploadError: null });
    } catch (error) {
      this.status.setState({ isUploading: false, uploadError: getErrorCode(error) });
      throw error;
    }
  }

  private async downloadAndListen(): Promise<void> {
    this.stopListening?.();
    try {
      await this.downloader.downloadChanges();
    } catch (error) {
      this.status.setState({ downloadError: getErrorCode(error) });
      throw error;
    }
    const isClockWrong = Math.abs(this.context.clock.getOffsetMs()) > CLOCK_TOLERANCE_MS;
    this.status.setState({ downloadError: null, hasDownloaded: true, isClockWrong });
    if (!this.canListen()) return;
    this.stopListening = this.downloader.listenToChanges((error) => {
      this.status.setState({ downloadError: getErrorCode(error) });
      this.downloadTask.scheduleRetry();
    });
  }

  private hasAllCursors(): boolean {
    return [...this.cache.collections.values()].every((cache) => cache.getCursorMs() !== undefined);
  }
}
