import {
  applyChange,
  getDocumentChanges,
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

import type { MemberCache } from './MemberCache';

/** One document's queued changes. `value` is `base` with the first `appliedCount` of them applied. */
interface Overlay {
  changes: { item: Item; change: DocumentChange }[];
  appliedCount: number;
  base: StoreDocument | undefined;
  value: StoreDocument | undefined;
}

/**
 * The cached documents with queued items applied on top, those of every member. A document's changes are
 * applied when it is read, so adding an item costs the same however many are queued or cached.
 */
export class Overlays implements DocumentReader {
  private readonly overlays = new Map<CollectionName, Map<string, Overlay>>();
  private readonly keysByItemId = new Map<string, DocumentKey[]>();

  constructor(private readonly cache: MemberCache) {
    for (const collection of cache.collections.keys()) this.overlays.set(collection, new Map());
  }

  getDocument<Name extends CollectionName>(collection: Name, id: string) {
    const cached = this.cache.collections.get(collection)?.documents.get(id);
    const overlay = this.overlays.get(collection)?.get(id);
    const document = overlay ? applyOverlay(overlay, cached) : cached;
    return omitTombstone(document) as StoreDocument<Name> | undefined;
  }

  getDocuments<Name extends CollectionName>(collection: Name): StoreDocument<Name>[] {
    const overlays = this.overlays.get(collection);
    const documents: StoreDocument[] = [];
    for (const document of this.cache.collections.get(collection)?.documents.values() ?? []) {
      if (!document.isDeleted && !overlays?.has(document.id)) documents.push(document);
    }
    for (const id of overlays?.keys() ?? []) {
      const document = this.getDocument(collection, id);
      if (document) documents.push(document);
    }
    return documents as StoreDocument<Name>[];
  }

  getDocumentsCreatedAfter<Name extends CollectionName>(collection: Name, timestampMs: number) {
    return this.getDocuments(collection).filter((document) => document.createdAtMs > timestampMs);
  }

  /** The ids of the documents that have queued changes. */
  getChangedIds(collection: CollectionName): string[] {
    return [...(this.overlays.get(collection)?.keys() ?? [])];
  }

  /** Returns the keys of the documents that `item` changes. Its payload has passed its schema. */
  addItem(item: Item): DocumentKey[] {
    const keys: DocumentKey[] = [];
    for (const change of getDocumentChanges(item, this)) {
      const overlays = this.overlays.get(change.collection);
      if (!overlays) continue;
      const overlay = overlays.get(change.id);
      if (overlay) overlay.changes.push({ item, change });
      else overlays.set(change.id, createOverlay([{ item, change }]));
      keys.push(change);
    }
    this.keysByItemId.set(item.id, keys);
    return keys;
  }

  /** Returns the keys of the documents that the items changed. */
  removeItems(itemIds: string[]): DocumentKey[] {
    const removedIds = new Set(itemIds);
    const keys = itemIds.flatMap((itemId) => this.keysByItemId.get(itemId) ?? []);
    for (const [collection, collectionKeys] of groupBy(keys, (key) => key.collection)) {
      const overlays = this.overlays.get(collection);
      for (const id of new Set(collectionKeys.map((key) => key.id))) {
        const changes =
          overlays?.get(id)?.changes.filter(({ item }) => !removedIds.has(item.id)) ?? [];
        if (changes.length > 0) overlays?.set(id, createOverlay(changes));
        else overlays?.delete(id);
      }
    }
    for (const itemId of itemIds) this.keysByItemId.delete(itemId);
    return keys;
  }
}

function createOverlay(changes: Overlay['changes']): Overlay {
  return { changes, appliedCount: 0, base: undefined, value: undefined };
}

function applyOverlay(
  overlay: Overlay,
  cached: StoreDocument | undefined,
): StoreDocument | undefined {
  if (overlay.base !== cached)
    Object.assign(overlay, { base: cached, value: cached, appliedCount: 0 });
  for (const { item, change } of overlay.changes.slice(overlay.appliedCount)) {
    if (!includesItem(cached, item)) overlay.value = applyChange(overlay.value, change, item);
  }
  overlay.appliedCount = overlay.changes.length;
  return overlay.value;
}
