import { AppError, buildStoreProfile, PROFILE_ID, SCHEMA_VERSION } from '@marchante/domain';

import type { Backend } from '@/services/backend/types';
import type { Services } from '@/services/types';

import type { StoredSession } from './storedSession';

/** Refreshes the connection's token, and returns its user's member document. */
export async function fetchMember({ auth, getBackend }: Services, connectionId: string) {
  const { userId, email, claims } = await auth.refreshIdentity(connectionId);
  if (!claims) throw new AppError('store_missing');
  const { storeId } = claims;
  const backend = getBackend({ connectionId, storeId });
  const member = await backend.getDocument('members', userId);
  if (!member) throw new AppError('store_missing');

  // An edit writes the member document before the claims, and can be interrupted between the two.
  if (member.claimsVersion !== claims.claimsVersion) {
    await backend.callFunction('repairClaims', {});
    await auth.refreshIdentity(connectionId);
  }
  return { storeId, email, member, backend };
}

/** Allows the backend's member to upload from `phoneId`, and returns the session fields of the store. */
export async function registerPhone(backend: Backend, phoneId: string) {
  const { letter } = await backend.callFunction('registerPhone', { phoneId });
  const fallbackProfile = await backend.getDocument('profile', PROFILE_ID);
  if (!fallbackProfile) throw new AppError('store_missing');
  return { phoneLetter: letter, fallbackProfile };
}

/** The same for a deactivated member, who may not read the profile. Their one screen needs only its name. */
export async function registerPhoneForUploads(
  backend: Backend,
  phoneId: string,
  session: StoredSession | undefined,
) {
  const { letter, store } = await backend.callFunction('registerPhone', { phoneId });
  const fallbackProfile = session?.fallbackProfile ?? {
    ...buildStoreProfile({ ...store, rfc: null }),
    id: PROFILE_ID,
    version: 0,
    schemaVersion: SCHEMA_VERSION,
    createdAtMs: 0,
  };
  return { phoneLetter: letter, fallbackProfile };
}
