import { buildSlug, PROFILE_ID } from '@marchante/domain';

import { connectAdmin } from './publishStore';
import type { MemoryStore } from '../memory/MemoryStore';
import type { Ports } from '../ports';

/** Turns a store's storefront on and returns its slug. Call it before `publishStore`, which writes the profile. */
export async function publishStorefront(
  store: MemoryStore,
  ports: Ports,
  slug = buildSlug(store.requireDocument('profile', PROFILE_ID).name),
): Promise<string> {
  store.setDocument('profile', PROFILE_ID, {
    storefront: { isEnabled: true, slug, phoneNumber: '5512345678' },
  });
  await connectAdmin(ports).firestore.doc(`storefronts/${slug}`).set({ storeId: store.storeId });
  return slug;
}
