import {
  AppError,
  buildStatusFields,
  DEFAULT_PERMISSIONS,
  getInviteStatus,
  getMemberStatus,
  MINUTE_MS,
  type ParsedCallableInput,
  type StoreDocument,
} from '@marchante/domain';
import type { Transaction } from 'firebase-admin/firestore';

import { inviteCodes, type InviteCode } from './inviteCodes';
import { checkRateLimit } from './rateLimit';
import { assertFreeSeat } from './seats';
import { ensureAuthUser, syncMemberClaims } from '../account/claims';
import { defineCallable } from '../shared/defineCallable';
import { insertDocument, patchDocument, readDocument } from '../shared/documents';
import { auth, firestore } from '../shared/firebase';

/** How long the phone that redeemed a code may repeat its request. */
const RETRY_WINDOW_MS = 15 * MINUTE_MS;

interface FoundInvite extends InviteCode {
  invite: StoreDocument<'invites'>;
}

async function findInvite(transaction: Transaction, code: string) {
  const entry = (await transaction.get(inviteCodes.doc(code))).data();
  if (!entry) return undefined;
  const { storeId, inviteId } = entry;
  const invite = await readDocument({ storeId, collection: 'invites', id: inviteId }, transaction);
  return invite && { ...entry, invite };
}

/** A deactivated member signs in only where they are enrolled or have queued items, and only to upload. */
function assertMemberCanEnrol(
  member: StoreDocument<'members'>,
  { expectedMemberId, queuedAuthorIds }: ParsedCallableInput<'redeemInvite'>,
): void {
  if (member.active) return;
  if (member.id !== expectedMemberId && !queuedAuthorIds.includes(member.id))
    throw new AppError('invite_for_other_phone');
  if (getMemberStatus(member, Date.now()) === 'blocked')
    throw new AppError('invite_uploads_closed');
}

/** Every refusal precedes the writes, so a refused code stays unused. */
async function consumeInvite(
  transaction: Transaction,
  { storeId, invite, redemption }: FoundInvite,
  input: ParsedCallableInput<'redeemInvite'>,
): Promise<void> {
  const { attemptId, expectedStoreId, expectedMemberId } = input;
  const nowMs = Date.now();
  const { memberId, displayName, role } = invite;
  if (redemption?.attemptId === attemptId && nowMs < redemption.redeemedAtMs + RETRY_WINDOW_MS)
    return;

  const status = getInviteStatus(invite, nowMs);
  if (status === 'used') throw new AppError('invite_used');
  if (status === 'expired') throw new AppError('invite_expired');
  if (expectedStoreId && expectedStoreId !== storeId) throw new AppError('other_store');
  if (expectedMemberId && expectedMemberId !== memberId)
    throw new AppError('invite_for_other_member');

  const memberLocation = { storeId, collection: 'members', id: memberId } as const;
  const member = await readDocument(memberLocation, transaction);
  if (member) {
    assertMemberCanEnrol(member, input);
  } else {
    // The plan can have been downgraded since the invite was issued.
    await assertFreeSeat(transaction, storeId, { includesInvites: false });
    insertDocument(transaction, memberLocation, {
      ...buildStatusFields('active', nowMs),
      displayName,
      role,
      permissions: DEFAULT_PERMISSIONS[role],
      claimsVersion: 1,
      minClaimsVersion: 1,
    });
  }
  patchDocument(
    transaction,
    { storeId, collection: 'invites', id: invite.id },
    { usedBy: memberId },
  );
  transaction.update(inviteCodes.doc(invite.code), {
    redemption: { attemptId, redeemedAtMs: nowMs },
  });
}

export const redeemInvite = defineCallable('redeemInvite', async (input, { request }) => {
  const memberKey = await firestore.runTransaction(async (transaction) => {
    const rateLimit = await checkRateLimit(transaction, request);
    const found = await findInvite(transaction, input.code);
    if (!found) {
      // Throwing here would roll the recorded failure back.
      rateLimit.recordFailure();
      return undefined;
    }
    await consumeInvite(transaction, found, input);
    return { storeId: found.storeId, memberId: found.invite.memberId };
  });
  if (!memberKey) throw new AppError('invite_not_found');

  await ensureAuthUser(memberKey.memberId);
  await syncMemberClaims(memberKey);
  // Claims passed to createCustomToken would override every later edit.
  return { customToken: await auth.createCustomToken(memberKey.memberId) };
});
