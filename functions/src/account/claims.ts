import type { Claims, Member } from '@marchante/domain';

import { auth } from '../shared/firebase';

/** Claims passed to `createCustomToken` would override later edits, so they are only ever set here. */
export async function setMemberClaims(
  storeId: string,
  memberId: string,
  { role, permissions, claimsVersion }: Member,
): Promise<void> {
  const claims: Claims = { storeId, role, permissions, claimsVersion };
  await auth.setCustomUserClaims(memberId, claims);
}
