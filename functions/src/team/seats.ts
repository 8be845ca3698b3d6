import { AppError, countSeats, hasFreeSeat, PROFILE_ID } from '@marchante/domain';
import type { Transaction } from 'firebase-admin/firestore';

import { getCollectionReference, readDocument, readQuery } from '../shared/documents';

export function readUnexpiredInvites(transaction: Transaction, storeId: string) {
  return readQuery<'invites'>(
    getCollectionReference(storeId, 'invites').where('expiresAtMs', '>', Date.now()),
    transaction,
  );
}

/**
 * Throws `member_limit_reached` unless the plan admits one more member. With `includesInvites`, pending
 * invites count as members.
 */
export async function assertFreeSeat(
  transaction: Transaction,
  storeId: string,
  { includesInvites }: { includesInvites: boolean },
): Promise<void> {
  const [profile, members, invites] = await Promise.all([
    readDocument({ storeId, collection: 'profile', id: PROFILE_ID }, transaction),
    readQuery<'members'>(getCollectionReference(storeId, 'members'), transaction),
    includesInvites ? readUnexpiredInvites(transaction, storeId) : [],
  ]);
  if (!profile) throw new AppError('not_found');
  if (!hasFreeSeat(profile.plan, countSeats({ members, invites }, Date.now())))
    throw new AppError('member_limit_reached');
}
