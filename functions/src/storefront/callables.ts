import { randomInt } from 'node:crypto';

import { AppError, buildSlug, PROFILE_ID } from '@marchante/domain';
import type { Transaction } from 'firebase-admin/firestore';

import { refreshPublicCatalog } from './publicCatalog';
import { slugReservations } from './references';
import { defineCallable } from '../shared/defineCallable';
import { patchDocument, readDocument } from '../shared/documents';
import { firestore } from '../shared/firebase';

/** Many stores share a name, so a taken slug gets a random number instead of the next one in order. */
async function reserveSlug(transaction: Transaction, storeId: string, storeName: string) {
  const baseSlug = buildSlug(storeName);
  let slug = baseSlug;
  while ((await transaction.get(slugReservations.doc(slug))).exists)
    slug = `${baseSlug}-${randomInt(1000, 100_000)}`;
  transaction.create(slugReservations.doc(slug), { storeId });
  return slug;
}

/** The slug is reserved on the first call and never changes, so that a printed QR code keeps working. */
export const updateStorefront = defineCallable('updateStorefront', async (input, { storeId }) => {
  // The first build reads every published product, which no shopper should wait for.
  if (input.isEnabled) await refreshPublicCatalog(storeId);

  return firestore.runTransaction(async (transaction) => {
    const location = { storeId, collection: 'profile', id: PROFILE_ID } as const;
    const profile = await readDocument(location, transaction);
    if (!profile) throw new AppError('not_found');
    const current = profile.storefront;
    const slug = current?.slug ?? (await reserveSlug(transaction, storeId, profile.name));
    patchDocument(transaction, location, {
      storefront: {
        slug,
        isEnabled: input.isEnabled ?? current?.isEnabled ?? false,
        phoneNumber: input.phoneNumber ?? current?.phoneNumber ?? null,
      },
    });
    return { slug };
  });
});

export const refreshStorefront = defineCallable(
  'refreshStorefront',
  async (_input, { storeId }) => {
    await refreshPublicCatalog(storeId);
    return { refreshedAtMs: Date.now() };
  },
);
