import { AppError, claimsSchema } from '@marchante/domain';

import { syncMemberClaims } from './claims';
import { defineCallable } from '../shared/defineCallable';
import { auth } from '../shared/firebase';

export const repairClaims = defineCallable('repairClaims', async (_input, { userId }) => {
  const claims = claimsSchema.safeParse((await auth.getUser(userId)).customClaims).data;
  if (!claims) throw new AppError('store_missing');
  await syncMemberClaims({ storeId: claims.storeId, memberId: userId });
  return {};
});
