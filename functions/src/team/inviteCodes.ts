import type { CollectionReference, Timestamp } from 'firebase-admin/firestore';

import { firestore } from '../shared/firebase';

export interface InviteCode {
  storeId: string;
  inviteId: string;
  redemption: { attemptId: string; redeemedAtMs: number } | null;
  /** For the TTL policy. It is long after the invite's expiry, so that an old code reads as expired. */
  expiresAt: Timestamp;
}

/** The server-only index from a code to its invite. */
export const inviteCodes = firestore.collection('inviteCodes') as CollectionReference<InviteCode>;
