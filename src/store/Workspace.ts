import {
  AppError,
  formatReceiptNumber,
  getAccessDenial,
  ITEM_TYPES,
  PROFILE_ID,
  type AccessDenial,
  type AccessRule,
  type CallableInput,
  type CallableName,
  type CallableOutput,
  type CollectionName,
  type ItemPayload,
  type ItemType,
  type OutboxItem,
  type StoreDocument,
} from '@marchante/domain';

import type { Backend, Unsubscribe } from '@/services/backend/types';
import type { Services } from '@/services/types';
import type { DocumentView } from '@/sync/DocumentView';
import { getMemberPrefix } from '@/sync/MemberCache';
import type { Outbox, OutboxEvent } from '@/sync/Outbox';
import type { PhotoLibrary } from '@/sync/PhotoLibrary';
import type { ServerClock } from '@/sync/ServerClock';
import type { SyncEngine } from '@/sync/SyncEngine';

import type { Enrolment, StoredSession } from './account/storedSession';
import type { IndexFactory } from './derivedIndex';
import { Drafts } from './Drafts';
import { QueryRunner } from './queries/QueryRunner';
import type { StoreQuery } from './queries/storeQuery';

interface WorkspaceParts {
  services: Services;
  session: StoredSession;
  member: Enrolment;
  backend: Backend;
  engine: SyncEngine;
  outbox: Outbox;
  clock: ServerClock;
  photos: PhotoLibrary;
}

/**
 * The store as the active member sees it, and the only way from hooks and stores to the sync engine, the
 * outbox and the server. A change of member or of permissions creates a new one.
 */
export class Workspace {
  readonly services: Services;
  readonly storeId: string;
  readonly member: Enrolment;
  readonly documents: DocumentView;
  /** What `readDocuments` and `useDocumentQuery` run on. */
  readonly queries: QueryRunner;
  readonly syncStatus: Omit<SyncEngine['status'], 'setState'>;
  readonly clock: ServerClock;
  readonly drafts: Drafts;
  readonly photos: PhotoLibrary;
  private readonly session: StoredSession;
  private readonly backend: Backend;
  private readonly engine: SyncEngine;
  private readonly outbox: Outbox;
  private readonly singletons = new Map<unknown, unknown>();
  private readonly cleanups: Unsubscribe[] = [];
  private starting: Promise<void> | undefined;

  constructor(parts: WorkspaceParts) {
    this.services = parts.services;
    this.session = parts.session;
    this.storeId = parts.session.storeId;
    this.member = parts.member;
    this.backend = parts.backend;
    this.engine = parts.engine;
    this.documents = parts.engine.documents;
    this.queries = new QueryRunner({
      id: parts.services.device.createId(),
      member: parts.member,
      engine: parts.engine,
      getConnectedBackend: () => this.getConnectedBackend(),
    });
    this.syncStatus = parts.engine.status;
    this.outbox = parts.outbox;
    this.clock = parts.clock;
    this.photos = parts.photos;
    this.drafts = this.openMemberDrafts(this.member.id);
  }

  /** The drafts of any member of this phone. `drafts` is the active member's, and the only one to write to. */
  openMemberDrafts(memberId: string): Drafts {
    return new Drafts(
      this.services.storage,
      `${getMemberPrefix(this.storeId, memberId)}drafts/`,
      this.engine,
    );
  }

  getProfile(): StoreDocument<'profile'> {
    return this.documents.getDocument('profile', PROFILE_ID) ?? this.session.fallbackProfile;
  }

  getAccessDenial(rule: AccessRule): AccessDenial | undefined {
    return getAccessDenial(rule, this.member, this.getProfile().plan);
  }

  getPhoneId(): string {
    return this.outbox.getPhoneId();
  }

  getPhoneLetter(): string {
    return this.outbox.getNextReceipt().letter ?? this.session.phoneLetter;
  }

  getNextReceiptNumber(): string {
    return formatReceiptNumber(this.getPhoneLetter(), this.outbox.getNextReceipt().counter);
  }

  /** Saves one user action. Resolves once it is in storage; rejects with an AppError. */
  async submit<Type extends ItemType>(
    type: Type,
    entityId: string,
    payload: ItemPayload<Type>,
  ): Promise<OutboxItem> {
    const denial = this.getAccessDenial(ITEM_TYPES[type].access);
    if (denial) throw new AppError(denial);
    return this.engine.submit(type, entityId, payload);
  }

  /** The queued and rejected items of every member of this phone, oldest first. */
  getPendingItems(): OutboxItem[] {
    return [...this.outbox.getItems()];
  }

  subscribeToPendingItems(listener: (event: OutboxEvent) => void): Unsubscribe {
    return this.outbox.subscribe(listener);
  }

  requeueRejectedItems(): Promise<void> {
    return this.outbox.requeueRejected();
  }

  discardItem(itemId: string): Promise<void> {
    return this.outbox.remove([itemId]);
  }

  /** Uploads and downloads at once, without waiting for a retry delay. Failures show in `syncStatus`. */
  async syncNow(): Promise<void> {
    await this.engine.syncNow();
    void this.photos.uploader.sendNow();
  }

  /** Resolves once `documents` holds every stored collection, not only the startup ones. */
  waitUntilCacheLoaded(): Promise<void> {
    return new Promise((resolve) => {
      if (this.syncStatus.getState().isCacheLoaded) return resolve();
      const unsubscribe = this.syncStatus.subscribe(({ isCacheLoaded }) => {
        if (!isCacheLoaded) return;
        unsubscribe();
        resolve();
      });
    });
  }

  /** With no connection it rejects at once with `offline`. */
  async callFunction<Name extends CallableName>(
    name: Name,
    input: CallableInput<Name>,
  ): Promise<CallableOutput<Name>> {
    return this.getConnectedBackend().callFunction(name, input);
  }

  /** Follows a collection that phones do not cache. */
  readonly listenToChanges: Backend['listenToChanges'] = (query, observer) =>
    this.backend.listenToChanges(query, observer);

  /** Reads the changes of a collection that phones do not cache, once. */
  readonly downloadChanges: Backend['downloadChanges'] = async (query, onPage) =>
    this.getConnectedBackend().downloadChanges(query, onPage);

  /** The phone holds the collection's documents from the returned time on. Earlier ones load online. */
  getHistoryStartMs(collection: CollectionName): number {
    return this.engine.getHistoryStartMs(collection);
  }

  /**
   * Every match of `query` in no particular order, with the queued changes, from the phone and, past its
   * history, from the server. It rejects, for example with `offline`, instead of returning a part.
   */
  readDocuments<Name extends CollectionName>(
    query: StoreQuery<Name>,
  ): Promise<StoreDocument<Name>[]> {
    return this.queries.readAll(query);
  }

  /** Downloads a document that a function has just changed, without waiting for the listener. */
  async fetchDocument<Name extends CollectionName>(collection: Name, id: string) {
    return (await this.queries.download({ collection, ids: [id] })).documents.at(0);
  }

  /** Returns this workspace's one result of `create`, a module-level function such as `createCartStore`. */
  getSingleton<Value>(create: (workspace: Workspace) => Value): Value {
    if (!this.singletons.has(create)) this.singletons.set(create, create(this));
    return this.singletons.get(create) as Value;
  }

  readIndex<Value>(create: IndexFactory<Value>): Value {
    return this.getSingleton(create).getValue();
  }

  addCleanup(cleanup: Unsubscribe): void {
    this.cleanups.push(cleanup);
  }

  /** Loads the collections that the first screen does not need, then syncs whenever there is a connection. Idempotent. */
  start(): Promise<void> {
    this.starting ??= this.engine.start().then(() => {
      // A failure leaves the stored photo requests for the next launch, and must not stop the sales.
      this.photos.start().catch(() => undefined);
    });
    return this.starting;
  }

  async close(): Promise<void> {
    this.cleanups.splice(0).forEach((cleanup) => cleanup());
    this.photos.stop();
    await this.engine.stop();
  }

  private getConnectedBackend(): Backend {
    if (!this.syncStatus.getState().isConnected) throw new AppError('offline');
    return this.backend;
  }
}
