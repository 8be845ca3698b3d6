import { defineCallable } from '../shared/defineCallable';
import {
  getCollectionReference,
  getDocumentReference,
  insertDocument,
  readDocument,
} from '../shared/documents';
import { firestore } from '../shared/firebase';

export const savePhoto = defineCallable(
  'savePhoto',
  async ({ photoId, jpegBase64 }, { storeId, member }) => {
    const location = { storeId, collection: 'photos', id: photoId } as const;
    await firestore.runTransaction(async (transaction) => {
      if (await readDocument(location, transaction)) return;
      insertDocument(transaction, location, { jpegBase64, memberId: member.id });
    });
    return {};
  },
);

export const deleteUnusedPhoto = defineCallable(
  'deleteUnusedPhoto',
  async ({ photoId }, { storeId }) => {
    const productQuery = getCollectionReference(storeId, 'products')
      .where('photoId', '==', photoId)
      .limit(1);
    await firestore.runTransaction(async (transaction) => {
      // No phone caches this collection, so the deletion needs no tombstone.
      if ((await transaction.get(productQuery)).empty)
        transaction.delete(getDocumentReference({ storeId, collection: 'photos', id: photoId }));
    });
    return {};
  },
);
