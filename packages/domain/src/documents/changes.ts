import type {
  CollectionName,
  DocumentFields,
  DocumentKey,
  DocumentMetadata,
  StoreDocument,
} from './types';
import { getOriginalId, type ItemHeader } from '../shapes/item';

type Reducer<Name extends CollectionName> = (
  current: StoreDocument<Name> | undefined,
) => (DocumentFields[Name] & Pick<DocumentMetadata, 'isDeleted'>) | undefined;

/**
 * One item's effect on one document, as a pure function of the document's current value. The server runs
 * it in a transaction and the phone runs it over its cache. Returning undefined leaves the document as it is.
 */
export interface DocumentChange extends DocumentKey {
  reduce: Reducer<CollectionName>;
}

export function upsertDocument<Name extends CollectionName>(
  collection: Name,
  id: string,
  reduce: Reducer<Name>,
): DocumentChange {
  return { collection, id, reduce: reduce as unknown as Reducer<CollectionName> };
}

/** Has no effect on an existing document. */
export function createDocument<Name extends CollectionName>(
  collection: Name,
  id: string,
  fields: DocumentFields[Name],
): DocumentChange {
  return upsertDocument(collection, id, (current) => (current ? undefined : fields));
}

/** Has no effect on a missing document, or when `getFields` returns undefined. */
export function updateDocument<Name extends CollectionName>(
  collection: Name,
  id: string,
  getFields: (current: StoreDocument<Name>) => Partial<DocumentFields[Name]> | undefined,
): DocumentChange {
  return upsertDocument(collection, id, (current) => {
    const fields = current && getFields(current);
    return current && fields && { ...current, ...fields };
  });
}

export function deleteDocument(collection: CollectionName, id: string): DocumentChange {
  return upsertDocument(collection, id, (current) => current && { ...current, isDeleted: true });
}

/**
 * Items with one key are applied in sequence order, so one number per key records which are included. An
 * approved item is applied out of that order, and has a key of its own.
 */
export const getSequenceKey = (item: ItemHeader) =>
  item.approvedAtMs ? `approved_${getOriginalId(item)}` : `${item.phoneId}_${item.authorId}`;

export function includesItem(document: StoreDocument | undefined, item: ItemHeader): boolean {
  return (document?.appliedSequences?.[getSequenceKey(item)] ?? 0) >= item.sequence;
}

export const omitTombstone = <Document extends DocumentMetadata>(document: Document | undefined) =>
  document?.isDeleted ? undefined : document;

/** Returns `current` itself when the change has no effect. */
export function applyChange(
  current: StoreDocument | undefined,
  change: DocumentChange,
  item: ItemHeader,
): StoreDocument | undefined {
  const fields = change.reduce(omitTombstone(current));
  if (!fields) return current;
  return {
    ...fields,
    id: change.id,
    version: current?.version ?? 0,
    createdAtMs: current?.createdAtMs ?? item.createdAtMs,
    appliedSequences: current?.appliedSequences,
  };
}
