import { defineCallable } from '../shared/defineCallable';
import { getStoreReference, readDocument } from '../shared/documents';
import { firestore } from '../shared/firebase';

export const getAccountStatus = defineCallable(
  'getAccountStatus',
  async ({ storeId, memberId }) => {
    // In this order: `purgeStore` deletes the member and the store before it deletes the deletion's document.
    const member = await readDocument({ storeId, collection: 'members', id: memberId });
    const deletion = await firestore.collection('storeDeletions').doc(storeId).get();
    const store = await getStoreReference(storeId).get();
    if (deletion.exists || !store.exists) return { status: 'storeDeleted' } as const;
    return { status: member?.active ? 'active' : 'deactivated' } as const;
  },
);
