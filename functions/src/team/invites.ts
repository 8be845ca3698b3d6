import { randomInt, randomUUID } from 'node:crypto';

import {
  AppError,
  DAY_MS,
  generateInviteCode,
  INVITE_LIFETIME_MS,
  type Invite,
} from '@marchante/domain';
import { Timestamp, type Transaction } from 'firebase-admin/firestore';

import { inviteCodes } from './inviteCodes';
import { assertStaff } from './members';
import { assertFreeSeat, readUnexpiredInvites } from './seats';
import { requireMember } from '../account/claims';
import { defineCallable } from '../shared/defineCallable';
import { insertDocument, patchDocument, readDocument } from '../shared/documents';
import { firestore } from '../shared/firebase';

const CODE_RETENTION_MS = 90 * DAY_MS;

function insertInvite(
  transaction: Transaction,
  storeId: string,
  { memberId, displayName, role }: Pick<Invite, 'memberId' | 'displayName' | 'role'>,
) {
  const inviteId = randomUUID();
  const code = generateInviteCode((length) => randomInt(length));
  const expiresAtMs = Date.now() + INVITE_LIFETIME_MS;
  // `create` fails the transaction if the code exists, so two invites never share one.
  transaction.create(inviteCodes.doc(code), {
    storeId,
    inviteId,
    redemption: null,
    expiresAt: Timestamp.fromMillis(expiresAtMs + CODE_RETENTION_MS),
  });
  insertDocument(
    transaction,
    { storeId, collection: 'invites', id: inviteId },
    { code, memberId, displayName, role, expiresAtMs, usedBy: null },
  );
  return { inviteId };
}

function deleteInvite(transaction: Transaction, storeId: string, inviteId: string): void {
  patchDocument(transaction, { storeId, collection: 'invites', id: inviteId }, { isDeleted: true });
}

export const inviteMember = defineCallable('inviteMember', (newMember, { storeId }) =>
  firestore.runTransaction(async (transaction) => {
    await assertFreeSeat(transaction, storeId, { includesInvites: true });
    return insertInvite(transaction, storeId, { ...newMember, memberId: randomUUID() });
  }),
);

export const reinviteMember = defineCallable('reinviteMember', ({ memberId }, { storeId }) =>
  firestore.runTransaction(async (transaction) => {
    const member = await requireMember({ storeId, memberId }, transaction);
    assertStaff(member);
    for (const invite of await readUnexpiredInvites(transaction, storeId)) {
      if (invite.memberId === memberId && !invite.usedBy)
        deleteInvite(transaction, storeId, invite.id);
    }
    return insertInvite(transaction, storeId, { ...member, memberId });
  }),
);

export const revokeInvite = defineCallable('revokeInvite', ({ inviteId }, { storeId }) =>
  firestore.runTransaction(async (transaction) => {
    const invite = await readDocument(
      { storeId, collection: 'invites', id: inviteId },
      transaction,
    );
    if (invite?.usedBy) throw new AppError('invite_used');
    if (invite) deleteInvite(transaction, storeId, inviteId);
    return {};
  }),
);
