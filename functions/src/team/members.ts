import { AppError, buildStatusFields } from '@marchante/domain';

import { assertFreeSeat } from './seats';
import { patchMember, requireMember, syncMemberClaims } from '../account/claims';
import { defineCallable } from '../shared/defineCallable';
import { firestore } from '../shared/firebase';

export const updateMember = defineCallable(
  'updateMember',
  async ({ memberId, displayName, access }, { storeId }) => {
    await firestore.runTransaction(async (transaction) => {
      const member = await requireMember({ storeId, memberId }, transaction);
      if (access && member.role === 'owner') throw new AppError('owner_not_editable');
      patchMember(transaction, storeId, member, { displayName, ...access });
    });
    await syncMemberClaims({ storeId, memberId });
    return {};
  },
);

/** The Auth user stays enabled, because disabling it would strand the member's queued sales. */
export const setMemberStatus = defineCallable(
  'setMemberStatus',
  async ({ memberId, status }, { storeId }) => {
    await firestore.runTransaction(async (transaction) => {
      const member = await requireMember({ storeId, memberId }, transaction);
      if (member.role === 'owner') throw new AppError('owner_not_editable');
      if (status === 'active' && !member.active)
        await assertFreeSeat(transaction, storeId, { includesInvites: true });
      patchMember(transaction, storeId, member, buildStatusFields(status, Date.now()));
    });
    await syncMemberClaims({ storeId, memberId });
    return {};
  },
);
