import { getPhoneLetter } from '@marchante/domain';

import { defineCallable } from '../shared/defineCallable';
import {
  getStoreReference,
  insertDocument,
  patchDocument,
  readDocument,
} from '../shared/documents';
import { firestore } from '../shared/firebase';

/** Adds `memberId` to the phone, and returns its letter. A phone keeps its letter across members and sign-ins. */
function addPhoneMember(storeId: string, phoneId: string, memberId: string): Promise<string> {
  return firestore.runTransaction(async (transaction) => {
    const location = { storeId, collection: 'phones', id: phoneId } as const;
    const phone = await readDocument(location, transaction);
    if (phone) {
      patchDocument(transaction, location, {
        memberIds: [...new Set([...phone.memberIds, memberId])],
      });
      return phone.letter;
    }

    const phoneCount: number = (await transaction.get(getStoreReference(storeId))).get(
      'phoneCount',
    );
    const letter = getPhoneLetter(phoneCount);
    transaction.update(getStoreReference(storeId), { phoneCount: phoneCount + 1 });
    insertDocument(transaction, location, { letter, memberIds: [memberId] });
    return letter;
  });
}

/** Allows the caller to upload from `phoneId`. */
export const registerPhone = defineCallable(
  'registerPhone',
  async ({ phoneId }, { storeId, member, profile: { name, timezone, ownerId } }) => ({
    letter: await addPhoneMember(storeId, phoneId, member.id),
    store: { name, timezone, ownerId },
  }),
);
