import { getStoreReference } from '../shared/documents';
import { firestore } from '../shared/firebase';

// firestore.rules names none of these paths, so no client can read or write them.

/** `{ storeId }`, keyed by slug. */
export const slugReservations = firestore.collection('storefronts');

export const getManifestReference = (storeId: string) =>
  getStoreReference(storeId).collection('publicCatalog').doc('current');

export const getShardReference = (storeId: string, shardIndex: number) =>
  getManifestReference(storeId).collection('shards').doc(String(shardIndex));
