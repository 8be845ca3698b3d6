import { type CollectionName, type DocumentReader, type StoreDocument } from '@marchante/domain';
import type { Transaction } from 'firebase-admin/firestore';

import { getDocumentReference, toStoreDocument } from '../shared/documents';
import { firestore } from '../shared/firebase';

/** Ignores null and repeated ids, and omits missing documents. */
export async function readDocumentsById<Name extends CollectionName>(
  storeId: string,
  collection: Name,
  ids: readonly (string | null)[],
  transaction?: Transaction,
): Promise<StoreDocument<Name>[]> {
  const references = [...new Set(ids)].flatMap((id) =>
    id ? [getDocumentReference({ storeId, collection, id })] : [],
  );
  const snapshots =
    references.length > 0 ? await (transaction ?? firestore).getAll(...references) : [];
  return snapshots.flatMap((snapshot) => toStoreDocument<Name>(snapshot) ?? []);
}

/** Gives the domain's synchronous rules access to documents that are already loaded. */
export function createLoadedReader(collections: {
  [Name in CollectionName]?: StoreDocument<Name>[];
}): DocumentReader {
  const documentsByPath = new Map(
    Object.entries(collections).flatMap(([collection, documents]) =>
      documents.map((document) => [`${collection}/${document.id}`, document as unknown] as const),
    ),
  );
  return {
    getDocument: <Name extends CollectionName>(collection: Name, id: string) =>
      documentsByPath.get(`${collection}/${id}`) as StoreDocument<Name> | undefined,
    getDocumentsCreatedAfter: (collection, timestampMs) =>
      (collections[collection] ?? []).filter((document) => document.createdAtMs > timestampMs),
  };
}
