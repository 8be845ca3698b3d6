import { AppError, type Claims, type Member, type StoreDocument } from '@marchante/domain';
import { FirebaseAuthError } from 'firebase-admin/auth';
import type { Transaction } from 'firebase-admin/firestore';

import { patchDocument, readDocument } from '../shared/documents';
import { auth } from '../shared/firebase';

export interface MemberKey {
  storeId: string;
  memberId: string;
}

export async function requireMember({ storeId, memberId }: MemberKey, transaction?: Transaction) {
  const member = await readDocument({ storeId, collection: 'members', id: memberId }, transaction);
  if (!member) throw new AppError('not_found');
  return member;
}

/** Raises `claimsVersion`, which invalidates the member's tokens. Call `syncMemberClaims` after the commit. */
export function patchMember(
  transaction: Transaction,
  storeId: string,
  member: StoreDocument<'members'>,
  fields: Partial<Member>,
): void {
  patchDocument(
    transaction,
    { storeId, collection: 'members', id: member.id },
    { ...fields, claimsVersion: member.claimsVersion + 1 },
  );
}

/** For a new member, or one who deleted their account. A member's own calls must not revive a deleted user. */
export async function ensureAuthUser(memberId: string): Promise<void> {
  try {
    await auth.createUser({ uid: memberId });
  } catch (error) {
    if (!(error instanceof FirebaseAuthError && error.hasCode('uid-already-exists'))) throw error;
  }
}

/**
 * Copies the member document into the custom claims, until the document has not changed since the copy:
 * a concurrent edit's newer claims may just have been overwritten. After a crash before this call, the
 * member's phone sees the version mismatch and calls `repairClaims`.
 */
export async function syncMemberClaims(key: MemberKey): Promise<void> {
  let member = await requireMember(key);
  let copiedVersion: number | undefined;
  while (copiedVersion !== member.claimsVersion) {
    const { role, permissions, claimsVersion } = member;
    const claims: Claims = { storeId: key.storeId, role, permissions, claimsVersion };
    await auth.setCustomUserClaims(key.memberId, claims);
    copiedVersion = claimsVersion;
    member = await requireMember(key);
  }
}
