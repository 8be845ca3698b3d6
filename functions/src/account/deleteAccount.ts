import { AppError, buildStatusFields } from '@marchante/domain';

import { patchMember, requireMember } from './claims';
import { defineCallable } from '../shared/defineCallable';
import { auth, firestore } from '../shared/firebase';
import { assertStaff } from '../team/members';

/** The member document stays, because the store's sales and closes name their author. */
export const deleteAccount = defineCallable(
  'deleteAccount',
  async ({ memberId }, { storeId, member }) => {
    if (memberId !== member.id) throw new AppError('invalid_input');
    assertStaff(member);

    await firestore.runTransaction(async (transaction) => {
      const current = await requireMember({ storeId, memberId }, transaction);
      patchMember(transaction, storeId, current, buildStatusFields('blocked', Date.now()));
    });
    await auth.deleteUser(memberId);
    return {};
  },
);
