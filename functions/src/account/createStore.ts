import { randomUUID } from 'node:crypto';

import {
  AppError,
  buildStoreProfile,
  DEFAULT_PERMISSIONS,
  PROFILE_ID,
  type Member,
} from '@marchante/domain';

import { syncMemberClaims } from './claims';
import { defineCallable } from '../shared/defineCallable';
import { getStoreReference, insertDocument } from '../shared/documents';
import { auth, firestore } from '../shared/firebase';

/** Idempotent: a repeated call returns the caller's existing store. */
export const createStore = defineCallable(
  'createStore',
  async ({ ownerName, ...store }, { userId }) => {
    const { customClaims } = await auth.getUser(userId);
    if (customClaims?.storeId && customClaims.role !== 'owner')
      throw new AppError('permission_denied');

    const owner: Member = {
      displayName: ownerName,
      role: 'owner',
      permissions: DEFAULT_PERMISSIONS.owner,
      active: true,
      claimsVersion: 1,
      minClaimsVersion: 1,
      uploadDeadlineMs: null,
    };
    const storeId = await firestore.runTransaction(async (transaction) => {
      const ownership = firestore.collection('storeOwners').doc(userId);
      const existingStoreId: string | undefined = (await transaction.get(ownership)).get('storeId');
      if (existingStoreId) return existingStoreId;

      const storeId = randomUUID();
      transaction.create(ownership, { storeId });
      transaction.create(getStoreReference(storeId), { ownerId: userId, phoneCount: 0 });
      insertDocument(
        transaction,
        { storeId, collection: 'profile', id: PROFILE_ID },
        buildStoreProfile({ ...store, ownerId: userId }),
      );
      insertDocument(transaction, { storeId, collection: 'members', id: userId }, owner);
      return storeId;
    });
    await syncMemberClaims({ storeId, memberId: userId });
    return { storeId };
  },
);
