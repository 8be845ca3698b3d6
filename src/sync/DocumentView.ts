import {
  getReadScope,
  groupBy,
  type CollectionName,
  type DocumentKey,
  type DocumentReader,
  type Item,
  type StoreDocument,
} from '@marchante/domain';

import type { Unsubscribe } from '@/services/backend/types';

import type { MemberCache } from './MemberCache';
import { Overlays } from './Overlays';

/** `changedIds` is undefined when any document may have changed. */
export type CollectionListener = (changedIds: readonly string[] | undefined) => void;

interface CollectionView {
  isOwnOnly: boolean;
  listeners: Set<CollectionListener>;
  list: StoreDocument[] | undefined;
}

const NO_DOCUMENTS: readonly never[] = [];

/** What the app shows: the documents that the member may read, with the queued items applied. */
export class DocumentView implements DocumentReader {
  private readonly views = new Map<CollectionName, CollectionView>();
  private overlays: Overlays;

  constructor(private readonly cache: MemberCache) {
    this.overlays = new Overlays(cache);
    for (const collection of cache.collections.keys()) {
      const isOwnOnly = getReadScope(collection, cache.member.permissions) === 'own';
      this.views.set(collection, { isOwnOnly, listeners: new Set(), list: undefined });
    }
  }

  getDocument<Name extends CollectionName>(collection: Name, id: string) {
    const document = this.overlays.getDocument(collection, id);
    const isHidden = document && this.views.get(collection)?.isOwnOnly && !this.isOwn(document);
    return isHidden ? undefined : document;
  }

  /** Returns the same array until the collection changes. */
  getDocuments<Name extends CollectionName>(collection: Name): readonly StoreDocument<Name>[] {
    const view = this.views.get(collection);
    if (!view) return NO_DOCUMENTS;
    if (!view.list) {
      const documents = this.overlays.getDocuments(collection);
      view.list = view.isOwnOnly ? documents.filter((document) => this.isOwn(document)) : documents;
    }
    return view.list as StoreDocument<Name>[];
  }

  getDocumentsCreatedAfter<Name extends CollectionName>(collection: Name, timestampMs: number) {
    return this.getDocuments(collection).filter((document) => document.createdAtMs > timestampMs);
  }

  subscribe(collection: CollectionName, listener: CollectionListener): Unsubscribe {
    const listeners = this.views.get(collection)?.listeners;
    listeners?.add(listener);
    return () => listeners?.delete(listener);
  }

  addItem(item: Item): void {
    this.notifyKeys(this.overlays.addItem(item));
  }

  removeItems(itemIds: string[]): void {
    this.notifyKeys(this.overlays.removeItems(itemIds));
  }

  /** Shows `overlays`, which were computed after `loadedCollections` were read from storage. */
  replaceOverlays(overlays: Overlays, loadedCollections: CollectionName[]): void {
    const changes = new Map<CollectionName, string[] | undefined>();
    for (const collection of this.views.keys()) {
      const ids = [this.overlays, overlays].flatMap((source) => source.getChangedIds(collection));
      if (loadedCollections.includes(collection)) changes.set(collection, undefined);
      else if (ids.length > 0) changes.set(collection, ids);
    }
    this.overlays = overlays;
    this.notify(changes);
  }

  /** Merges server documents into the cache in memory. The caller saves the cache. */
  mergeDocuments(collection: CollectionName, documents: readonly StoreDocument[]): void {
    const changedIds = this.cache.collections.get(collection)?.merge(documents) ?? [];
    if (changedIds.length > 0) this.notify(new Map([[collection, changedIds]]));
  }

  /** Drops the collection's old documents from the cache in memory. The caller saves the cache. */
  pruneCollection(collection: CollectionName, nowMs: number): void {
    if (this.cache.collections.get(collection)?.prune(nowMs, this))
      this.notify(new Map([[collection, undefined]]));
  }

  /** On a shared phone the outbox also holds the items of other members. */
  private isOwn(document: StoreDocument): boolean {
    return !('memberId' in document) || document.memberId === this.cache.member.id;
  }

  private notifyKeys(keys: DocumentKey[]): void {
    const groups = [...groupBy(keys, (key) => key.collection)];
    this.notify(new Map(groups.map(([name, group]) => [name, group.map((key) => key.id)])));
  }

  /** Every list is cleared first, because a listener can read another of the changed collections. */
  private notify(changes: Map<CollectionName, string[] | undefined>): void {
    for (const collection of changes.keys()) {
      const view = this.views.get(collection);
      if (view) view.list = undefined;
    }
    for (const [collection, changedIds] of changes)
      for (const listener of this.views.get(collection)?.listeners ?? []) listener(changedIds);
  }
}
