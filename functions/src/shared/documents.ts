import {
  omitTombstone,
  SCHEMA_VERSION,
  upgradeDocument,
  type CollectionName,
  type DocumentFields,
  type StoreDocument,
} from '@marchante/domain';
import {
  FieldValue,
  type DocumentSnapshot,
  type Query,
  type Transaction,
} from 'firebase-admin/firestore';

import { firestore } from './firebase';

export interface DocumentLocation<Name extends CollectionName> {
  storeId: string;
  collection: Name;
  id: string;
}

export const getStoreReference = (storeId: string) => firestore.collection('stores').doc(storeId);

export const getCollectionReference = (storeId: string, collection: CollectionName) =>
  getStoreReference(storeId).collection(collection);

export const getDocumentReference = ({
  storeId,
  collection,
  id,
}: DocumentLocation<CollectionName>) => getCollectionReference(storeId, collection).doc(id);

/** Returns tombstones too. */
export function toStoreDocument<Name extends CollectionName>(
  snapshot: DocumentSnapshot,
): StoreDocument<Name> | undefined {
  if (!snapshot.exists) return undefined;
  const { updatedAt: _updatedAt, ...document } = snapshot.data() ?? {};
  return upgradeDocument(snapshot.ref.parent.id as Name, document as StoreDocument<Name>);
}

export async function readDocument<Name extends CollectionName>(
  location: DocumentLocation<Name>,
  transaction?: Transaction,
) {
  const reference = getDocumentReference(location);
  return omitTombstone(
    toStoreDocument<Name>(await (transaction ? transaction.get(reference) : reference.get())),
  );
}

export async function readQuery<Name extends CollectionName>(
  query: Query,
  transaction?: Transaction,
): Promise<StoreDocument<Name>[]> {
  const snapshot = await (transaction ? transaction.get(query) : query.get());
  return snapshot.docs.flatMap((document) => omitTombstone(toStoreDocument<Name>(document)) ?? []);
}

/** Fails the transaction when the document exists. */
export function insertDocument<Name extends CollectionName>(
  transaction: Transaction,
  location: DocumentLocation<Name>,
  fields: DocumentFields[Name],
): void {
  transaction.create(getDocumentReference(location), {
    ...fields,
    id: location.id,
    version: 1,
    schemaVersion: SCHEMA_VERSION,
    createdAtMs: Date.now(),
    updatedAt: FieldValue.serverTimestamp(),
  });
}

/** Replaces the given top-level fields. Fails the transaction when the document is missing. */
export function patchDocument<Name extends CollectionName>(
  transaction: Transaction,
  location: DocumentLocation<Name>,
  fields: Partial<DocumentFields[Name]> & { isDeleted?: true },
): void {
  transaction.update(getDocumentReference(location), {
    ...fields,
    version: FieldValue.increment(1),
    updatedAt: FieldValue.serverTimestamp(),
  });
}
