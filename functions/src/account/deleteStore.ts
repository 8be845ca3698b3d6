import { AppError, buildStatusFields, MINUTE_MS, splitIntoChunks } from '@marchante/domain';
import { onDocumentCreated } from 'firebase-functions/firestore';

import { patchMember } from './claims';
import { billingSecrets, cancelStoreSubscription } from '../billing/cancelStoreSubscription';
import { defineCallable } from '../shared/defineCallable';
import { getCollectionReference, getStoreReference, readQuery } from '../shared/documents';
import { auth, firestore } from '../shared/firebase';
import { removeStorefront } from '../storefront/removeStorefront';
import { inviteCodes } from '../team/inviteCodes';

/** The limit of `auth.deleteUsers`. */
const MAX_USERS_PER_DELETION = 1000;

/** The app signs in again with the password, and then asks for a confirmation before it calls. */
const MAX_SIGN_IN_AGE_MS = 5 * MINUTE_MS;

interface StoreDeletion {
  ownerId: string;
  memberIds: string[];
}

/** Stops billing and all access, then defers the deletion of documents to `purgeStore`. */
export const deleteStore = defineCallable(
  'deleteStore',
  async (input, { storeId, profile, signedInAtMs }) => {
    if (input.storeId !== storeId) throw new AppError('invalid_input');
    const isSignInRecent = Date.now() - signedInAtMs <= MAX_SIGN_IN_AGE_MS;
    if (!isSignInRecent) throw new AppError('recent_sign_in_required');
    // First, so that a provider failure leaves the store intact instead of deleted and still billed.
    await cancelStoreSubscription(storeId);

    await firestore.runTransaction(async (transaction) => {
      const members = await readQuery<'members'>(
        getCollectionReference(storeId, 'members'),
        transaction,
      );
      for (const member of members)
        patchMember(transaction, storeId, member, buildStatusFields('blocked', Date.now()));
      const deletion: StoreDeletion = {
        ownerId: profile.ownerId,
        memberIds: members.map((member) => member.id),
      };
      transaction.set(firestore.collection('storeDeletions').doc(storeId), deletion);
    });
    return {};
  },
  { secrets: billingSecrets },
);

async function deleteAuthUsers(userIds: string[]): Promise<void> {
  for (const chunk of splitIntoChunks(userIds, MAX_USERS_PER_DELETION)) {
    const { failureCount, errors } = await auth.deleteUsers(chunk);
    if (failureCount > 0)
      throw new Error(`deleteUsers failed for ${failureCount} users`, { cause: errors[0]?.error });
  }
}

/** Every step is idempotent, so a retry continues an interrupted deletion. */
export const purgeStore = onDocumentCreated(
  { document: 'storeDeletions/{storeId}', retry: true, timeoutSeconds: 540 },
  async ({ data: snapshot, params: { storeId } }) => {
    if (!snapshot) return;
    const { ownerId, memberIds } = snapshot.data() as StoreDeletion;

    await removeStorefront(storeId);
    const codes = await inviteCodes.where('storeId', '==', storeId).get();
    await Promise.all(codes.docs.map((code) => code.ref.delete()));
    await deleteAuthUsers(memberIds);
    await firestore.recursiveDelete(getStoreReference(storeId));
    await firestore.collection('storeOwners').doc(ownerId).delete();
    await snapshot.ref.delete();
  },
);
