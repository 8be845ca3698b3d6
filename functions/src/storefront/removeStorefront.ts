import { getManifestReference, slugReservations } from './references';
import { firestore } from '../shared/firebase';

/** Releases a store's slug and deletes its public catalog. Idempotent. */
export async function removeStorefront(storeId: string): Promise<void> {
  const reservations = await slugReservations.where('storeId', '==', storeId).get();
  await Promise.all(reservations.docs.map((reservation) => reservation.ref.delete()));
  await firestore.recursiveDelete(getManifestReference(storeId));
}
