import {
  applyChange,
  getDocumentChanges,
  getReadScope,
  groupBy,
  includesItem,
  omitTombstone,
  type CollectionName,
  type DocumentChange,
  type DocumentKey,
  type DocumentReader,
  type Item,
  type StoreDocument,
} from '@marchante/domain';

import type { Unsubscribe } from '@/services/backend/types';

import type { MemberCache } from './MemberCache';

/** One document's queued changes. `value` is the cached document with the first `appliedCount` of them applied. */
interface Overlay {
  changes: { item: Item; change: DocumentChange }[];
  appliedCount: number;
  value: StoreDocument | undefined;
}

/** `changedIds` is undefined when any document may have changed. */
export type CollectionListener = (changedIds: readonly string[] | undefined) => void;

interface CollectionView {
  overlays: Map<string, Overlay>;
  listeners: Set<CollectionListener>;
  list: StoreDocument[] | undefined;
}

/**
 * What the app shows: the cached server documents with the queued items applied on top. A document's changes
 * are applied when it is read, so adding an item costs the same however many are queued or cached.
 */
export class DocumentView implements DocumentReader {
  private readonly views = new Map<CollectionName, CollectionView>();
  private readonly keysByItemId = new Map<string, DocumentKey[]>();

  /** Also reads other members' queued documents, on which their later items can depend. */
  private readonly itemReader: DocumentReader = {
    getDocument: (collection, id) => this.getUnfilteredDocument(collection, id),
    getDocumentsCreatedAfter: (collection, timestampMs) =>
      this.getDocumentsCreatedAfter(collection, timestampMs),
  };

  constructor(private readonly cache: MemberCache) {
    for (const collection of cache.collections.keys())
      this.views.set(collection, { overlays: new Map(), listeners: new Set(), list: undefined });
  }

  getDocument<Name extends CollectionName>(collection: Name, id: string) {
    const document = this.getUnfilteredDocument(collection, id);
    return document && this.isReadable(collection, document) ? document : undefined;
  }

  /** Returns the same array until the collection changes. */
  getDocuments<Name extends CollectionName>(collection: Name): readonly StoreDocument<Name>[] {
    const view = this.views.get(collection);
    if (!view) return NO_DOCUMENTS;
    view.list ??= this.buildList(collection, view);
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
    this.notifyKeys(this.addOverlays(item));
  }

  removeItems(itemIds: string[]): void {
    const removedIds = new Set(itemIds);
    const keys = itemIds.flatMap((itemId) => this.keysByItemId.get(itemId) ?? []);
    for (const [collection, collectionKeys] of groupBy(keys, (key) => key.collection)) {
      const overlays = this.views.get(collection)?.overlays;
      for (const id of new Set(collectionKeys.map((key) => key.id))) {
        const changes =
          overlays?.get(id)?.changes.filter(({ item }) => !removedIds.has(item.id)) ?? [];
        if (changes.length > 0) overlays?.set(id, { changes, appliedCount: 0, value: undefined });
        else overlays?.delete(id);
      }
    }
    for (const itemId of itemIds) this.keysByItemId.delete(itemId);
    this.notifyKeys(keys);
  }

  /** Recomputes every overlay, after more of the cache has loaded. Only `changedCollections` and overlays notify. */
  resetItems(items: Item[], changedCollections: CollectionName[]): void {
    const previousKeys = [...this.keysByItemId.values()].flat();
    this.keysByItemId.clear();
    for (const view of this.views.values()) {
      if (view.overlays.size > 0) view.list = undefined;
      view.overlays.clear();
    }
    for (const collection of changedCollections) this.clearList(collection);
    this.notifyKeys([...previousKeys, ...items.flatMap((item) => this.addOverlays(item))]);
    for (const collection of changedCollections) this.refreshCollection(collection);
  }

  /** Merges server documents into the cache in memory. The caller saves the cache. */
  mergeDocuments(collection: CollectionName, documents: readonly StoreDocument[]): void {
    const changedIds = this.cache.collections.get(collection)?.merge(documents) ?? [];
    if (changedIds.length === 0) return;
    for (const id of changedIds) {
      const overlay = this.views.get(collection)?.overlays.get(id);
      if (overlay) overlay.appliedCount = 0;
    }
    this.clearList(collection);
    this.notify(collection, changedIds);
  }

  /** Call after documents have left the cache. */
  refreshCollection(collection: CollectionName): void {
    this.clearList(collection);
    this.notify(collection, undefined);
  }

  private getUnfilteredDocument<Name extends CollectionName>(collection: Name, id: string) {
    const cached = this.cache.collections.get(collection)?.documents.get(id);
    const overlay = this.views.get(collection)?.overlays.get(id);
    const document = overlay ? applyOverlay(overlay, cached) : cached;
    return omitTombstone(document) as StoreDocument<Name> | undefined;
  }

  private addOverlays(item: Item): DocumentKey[] {
    const keys: DocumentKey[] = [];
    for (const change of getDocumentChanges(item, this.itemReader)) {
      const view = this.views.get(change.collection);
      if (!view) continue;
      const overlay = view.overlays.get(change.id) ?? {
        changes: [],
        appliedCount: 0,
        value: undefined,
      };
      overlay.changes.push({ item, change });
      view.overlays.set(change.id, overlay);
      view.list = undefined;
      keys.push(change);
    }
    this.keysByItemId.set(item.id, keys);
    return keys;
  }

  private buildList(collection: CollectionName, { overlays }: CollectionView): StoreDocument[] {
    const list: StoreDocument[] = [];
    for (const document of this.cache.collections.get(collection)?.documents.values() ?? []) {
      if (!document.isDeleted && !overlays.has(document.id)) list.push(document);
    }
    for (const id of overlays.keys()) {
      const document = this.getDocument(collection, id);
      if (document) list.push(document);
    }
    return list;
  }

  /** On a shared phone the outbox also holds the items of other members. */
  private isReadable(collection: CollectionName, document: StoreDocument): boolean {
    const { id, permissions } = this.cache.member;
    const isOtherMembers = 'memberId' in document && document.memberId !== id;
    return !isOtherMembers || getReadScope(collection, permissions) !== 'own';
  }

  private clearList(collection: CollectionName): void {
    const view = this.views.get(collection);
    if (view) view.list = undefined;
  }

  private notifyKeys(keys: DocumentKey[]): void {
    const keysByCollection = groupBy(keys, (key) => key.collection);
    for (const collection of keysByCollection.keys()) this.clearList(collection);
    for (const [collection, collectionKeys] of keysByCollection)
      this.notify(
        collection,
        collectionKeys.map((key) => key.id),
      );
  }

  private notify(collection: CollectionName, changedIds: string[] | undefined): void {
    for (const listener of this.views.get(collection)?.listeners ?? []) listener(changedIds);
  }
}

const NO_DOCUMENTS: readonly never[] = [];

function applyOverlay(
  overlay: Overlay,
  cached: StoreDocument | undefined,
): StoreDocument | undefined {
  if (overlay.appliedCount === 0) overlay.value = cached;
  for (const { item, change } of overlay.changes.slice(overlay.appliedCount)) {
    if (!includesItem(cached, item)) overlay.value = applyChange(overlay.value, change, item);
  }
  overlay.appliedCount = overlay.changes.length;
  return overlay.value;
}
