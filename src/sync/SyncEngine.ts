import {
  COLLECTIONS,
  getErrorCode,
  getOriginalId,
  ITEM_TYPES,
  type CollectionName,
  type ItemPayload,
  type ItemType,
  type ItemTypeDefinition,
  type OutboxItem,
  type StoreDocument,
} from '@marchante/domain';
import { createStore } from 'zustand/vanilla';

import type { Unsubscribe } from '@/services/backend/types';

import { ConfirmedDocuments } from './ConfirmedDocuments';
import { DocumentView } from './DocumentView';
import { Downloader } from './Downloader';
import { MemberCache } from './MemberCache';
import { assertItemAccepted, buildItemDraft } from './newItem';
import type { OutboxEvent } from './Outbox';
import { QueueReplay } from './QueueReplay';
import { RetryingTask } from './RetryingTask';
import type { SyncContext, SyncStatus } from './types';
import { Uploader } from './Uploader';

const isStartupCollection = (collection: CollectionName) =>
  COLLECTIONS[collection].cache === 'startup';

/** One member's offline copy of the store: it takes their changes and synchronizes them with the server. */
export class SyncEngine {
  readonly documents: DocumentView;
  readonly status;
  private readonly cache: MemberCache;
  private readonly replay: QueueReplay;
  private readonly uploader: Uploader;
  private readonly downloader: Downloader;
  private readonly uploadTask = new RetryingTask(() => this.upload());
  private readonly downloadTask = new RetryingTask(() => this.downloadAndListen());
  private readonly subscriptions: Unsubscribe[] = [];
  private stopListening: Unsubscribe | undefined;
  private loading: Promise<void> | undefined;
  private unreadableValueCount = 0;
  /** Undefined until the device reports it, so that a background run starts no download. */
  private isForeground: boolean | undefined;
  private isStopped = false;

  constructor(private readonly context: SyncContext) {
    this.cache = new MemberCache(context.services.storage, context.storeId, context.active.member);
    this.documents = new DocumentView(this.cache);
    this.uploader = new Uploader(
      context,
      new ConfirmedDocuments(context, this.cache, this.documents),
    );
    this.replay = new QueueReplay(context, this.cache);
    this.downloader = new Downloader(context, this.cache, this.documents);
    this.status = createStore<SyncStatus>(() => ({
      isConnected: true,
      isCacheLoaded: false,
      isQueueApplied: false,
      hasDownloaded: false,
      isUploading: false,
      uploadError: null,
      downloadError: null,
      clockStatus: context.clock.getStatus(),
      ...context.outbox.getCounts(),
    }));
  }

  /** Loads what the first sale needs. */
  async loadStartupCollections(): Promise<void> {
    await this.cache.load(isStartupCollection);
    const { overlays, isComplete } = this.replay.replayForFirstScreen();
    this.documents.replaceOverlays(overlays, []);
    this.status.setState({ isQueueApplied: isComplete });
    this.subscriptions.push(
      this.context.outbox.subscribe((event) => this.handleOutboxEvent(event)),
    );
  }

  /** Loads the remaining collections, then syncs whenever there is a connection. */
  async start(): Promise<void> {
    const { device } = this.context.services;
    await this.loadDeferredCollections();
    if (this.isStopped) return;

    this.removeSettledItems();
    this.subscriptions.push(
      this.documents.subscribe('rejectedItems', () => this.removeSettledItems()),
      device.watchConnection((isConnected) => {
        this.status.setState({ isConnected });
        this.updateTasks();
      }),
      device.watchForeground((isForeground) => {
        if (isForeground && this.isForeground === false) this.downloader.budget.grantDownload();
        this.isForeground = isForeground;
        this.updateStatus();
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
    const { outbox } = this.context;
    const definition: ItemTypeDefinition = ITEM_TYPES[type];
    // The rules of the other items, such as a close, read figures that include the deferred ones.
    if (!this.status.getState().isQueueApplied && !definition.isDeferredAtLaunch)
      await this.loadDeferredCollections();
    const draft = buildItemDraft(this.context, { type, entityId, payload });
    return this.runWrite(() =>
      outbox.append(draft, (item) => assertItemAccepted(item, definition, this.documents)),
    );
  }

  /** Runs a write of the user's work, for which a full phone evicts its stored history. */
  runWrite<Result>(write: () => Promise<Result>): Promise<Result> {
    return this.cache.runWrite(write);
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
    if (cache) await this.cache.saveCollection(cache);
  }

  /** The phone holds this pruned collection's documents from the returned time on. Earlier ones load online. */
  getHistoryStartMs(collection: CollectionName): number {
    const nowMs = this.context.clock.getTimeMs();
    return this.cache.collections.get(collection)?.getHistoryStartMs(nowMs) ?? nowMs;
  }

  /** Counts stored work that cannot be opened, so that the user is told. */
  reportUnreadableValue(): void {
    this.unreadableValueCount++;
    this.updateStatus();
  }

  /** Uploads and downloads at once, without waiting for a retry delay. Failures show in `status`. */
  async syncNow(): Promise<void> {
    this.downloader.budget.grantDownload();
    await Promise.all([this.uploadTask.runNow(), this.downloadTask.runNow()]);
  }

  private loadDeferredCollections(): Promise<void> {
    this.loading ??= this.readDeferredCollections();
    return this.loading;
  }

  private async readDeferredCollections(): Promise<void> {
    const isDeferred = (collection: CollectionName) => !isStartupCollection(collection);
    try {
      await this.cache.load(isDeferred);
      if (!this.isStopped) await this.cache.removeRevokedCollections();
    } catch {
      // Sales must still upload. A collection that did not load has no cursor, so it is downloaded again.
      this.status.setState({ downloadError: 'storage_failed' });
    }
    await this.replayQueue([...this.cache.collections.keys()].filter(isDeferred));
    this.unreadableValueCount += this.replay.getInvalidCount();
    const hasDownloaded = this.cache.isComplete();
    this.updateStatus({ isCacheLoaded: true, isQueueApplied: true, hasDownloaded });
  }

  private replayQueue(loadedCollections: CollectionName[]): Promise<void> {
    return this.replay.replayAll(
      () => this.isStopped,
      (overlays) => this.documents.replaceOverlays(overlays, loadedCollections),
    );
  }

  /** Also refreshes the fields that follow from the outbox and the clock. */
  private updateStatus(fields: Partial<SyncStatus> = {}): void {
    const { outbox, clock } = this.context;
    const counts = outbox.getCounts();
    this.status.setState({
      ...counts,
      unreadableCount: counts.unreadableCount + this.unreadableValueCount,
      clockStatus: clock.getStatus(),
      ...fields,
    });
  }

  private handleOutboxEvent({ queued, settled }: OutboxEvent): void {
    if (settled.length > 0) this.documents.removeItems(settled.map((item) => item.id));
    // `submit` has validated a new item, but a retry can be of a malformed one.
    for (const item of queued)
      if (!item.originalId || this.replay.isValid(item)) this.documents.addItem(item);
    this.updateStatus();
    if (queued.length > 0) this.uploadTask.requestRun();
  }

  /** The owner settles a rejected item from any phone. */
  private removeSettledItems(): void {
    const { outbox } = this.context;
    const itemIds = outbox
      .getRejectedItems()
      .filter((item) => this.documents.getDocument('rejectedItems', getOriginalId(item))?.isSettled)
      .map((item) => item.id);
    // An item whose removal fails returns at the next launch, and is removed then.
    if (itemIds.length > 0) outbox.remove(itemIds).catch(() => undefined);
  }

  private canListen(): boolean {
    return !this.isStopped && this.status.getState().isConnected && this.isForeground === true;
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
    const waitMs = this.cache.isComplete() ? this.downloader.budget.getWaitMs() : 0;
    if (waitMs > 0) {
      this.status.setState({ downloadError: null });
      return this.downloadTask.scheduleRun(waitMs);
    }
    try {
      await this.downloader.downloadChanges();
    } catch (error) {
      const hasDownloaded = this.cache.isComplete();
      this.updateStatus({ downloadError: getErrorCode(error), hasDownloaded });
      throw error;
    } finally {
      // A queued item, such as a return, can depend on a document that has just arrived.
      if (this.cache.isComplete() && this.status.getState().queuedCount > 0)
        await this.replayQueue([]);
    }
    this.updateStatus({ downloadError: null, hasDownloaded: true });
    if (!this.canListen()) return;
    this.stopListening = this.downloader.listenToChanges((error) => {
      this.status.setState({ downloadError: getErrorCode(error) });
      this.downloadTask.scheduleRetry();
    });
  }
}
