import { getPhoneLetter } from '@marchante/domain';

import { defineCallable } from '../shared/defineCallable';
import {
  getStoreReference,
  insertDocument,
  patchDocument,
  readDocument,
} from '../shared/documents';
import { firestore } from '../shared/firebase';

/** Allows the caller to upload from `phoneId`. A phone keeps its letter across members and sign-ins. */
export const registerPhone = defineCallable('registerPhone', ({ phoneId }, { storeId, member }) =>
  firestore.runTransaction(async (transaction) => {
    const location = { storeId, collection: 'phones', id: phoneId } as const;
    const phone = await readDocument(location, transaction);
    if (phone) {
      patchDocument(transaction, location, {
        memberIds: [...new Set([...phone.memberIds, member.id])],
      });
      return { letter: phone.letter };
    }

    const phoneCount: number = (await transaction.get(getStoreReference(storeId))).get(
      'phoneCount',
    );
    const letter = getPhoneLetter(phoneCount);
    transaction.update(getStoreReference(storeId), { phoneCount: phoneCount + 1 });
    insertDocument(transaction, location, { letter, memberIds: [member.id] });
    return { letter };
  }),
);
