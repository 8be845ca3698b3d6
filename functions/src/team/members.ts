import { AppError, applyMemberChanges, buildStatusFields, type Member } from '@marchante/domain';
import type { Transaction } from 'firebase-admin/firestore';

import { assertFreeSeat } from './seats';
import {
  ensureAuthUser,
  patchMember,
  requireMember,
  syncMemberClaims,
  type MemberKey,
} from '../account/claims';
import { defineCallable } from '../shared/defineCallable';
import { auth, firestore } from '../shared/firebase';

export function assertStaff(member: Member): void {
  if (member.role === 'owner') throw new AppError('owner_not_editable');
}

/** Writes the fields that `getFields` returns, raises `claimsVersion`, and then updates the claims. */
async function editMember(
  key: MemberKey,
  getFields: (member: Member, transaction: Transaction) => Promise<Partial<Member>>,
): Promise<void> {
  await firestore.runTransaction(async (transaction) => {
    const member = await requireMember(key, transaction);
    patchMember(transaction, key.storeId, member, await getFields(member, transaction));
  });
  await ensureAuthUser(key.memberId);
  await syncMemberClaims(key);
}

export const updateMember = defineCallable(
  'updateMember',
  async ({ memberId, ...changes }, { storeId }) => {
    await editMember({ storeId, memberId }, async (member) => applyMemberChanges(member, changes));
    return {};
  },
);

/** The Auth user stays enabled, because disabling it would block the upload of the member's queued sales. */
export const setMemberStatus = defineCallable(
  'setMemberStatus',
  async ({ memberId, status }, { storeId }) => {
    await editMember({ storeId, memberId }, async (member, transaction) => {
      assertStaff(member);
      if (status === 'active' && !member.active)
        await assertFreeSeat(transaction, storeId, { includesInvites: true });
      return buildStatusFields(status, Date.now());
    });
    return {};
  },
);

export const revokeMemberSessions = defineCallable(
  'revokeMemberSessions',
  async ({ memberId }, { storeId }) => {
    assertStaff(await requireMember({ storeId, memberId }));
    await auth.revokeRefreshTokens(memberId);
    // The rules and callables refuse the ID tokens that were already issued by their version.
    await editMember({ storeId, memberId }, async ({ claimsVersion }) => ({
      minClaimsVersion: claimsVersion + 1,
    }));
    return {};
  },
);
