import { COLLECTIONS, type Claims } from '@marchante/domain';
import { getApps, initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { FieldValue, getFirestore, Timestamp } from 'firebase-admin/firestore';

import type { MemoryStore } from '../memory/MemoryStore';
import { PROJECT_ID, type Ports } from '../ports';

export const TEST_PASSWORD = 'marchante123';

export const getTestEmail = (memberId: string) => `${memberId}@marchante.test`;

/** The Admin SDK, connected to the emulators at `ports`. */
export function connectAdmin(ports: Ports) {
  if (getApps().length === 0) {
    process.env.FIRESTORE_EMULATOR_HOST = `127.0.0.1:${ports.firestore}`;
    process.env.FIREBASE_AUTH_EMULATOR_HOST = `127.0.0.1:${ports.auth}`;
    process.env.METADATA_SERVER_DETECTION = 'none';
    getFirestore(initializeApp({ projectId: PROJECT_ID })).settings({
      ignoreUndefinedProperties: true,
    });
  }
  return { auth: getAuth(), firestore: getFirestore() };
}

/** Writes a MemoryStore to the emulators, with an e-mail login and TEST_PASSWORD for every member. */
export async function publishStore(
  store: MemoryStore,
  ports: Ports,
  getEmail = getTestEmail,
): Promise<void> {
  const { auth, firestore } = connectAdmin(ports);
  const { storeId, ownerId } = store;
  const storeReference = firestore.collection('stores').doc(storeId);

  const writer = firestore.bulkWriter({ throttling: false });
  const writes = [
    writer.set(storeReference, { ownerId, phoneCount: 0 }),
    writer.set(firestore.collection('storeOwners').doc(ownerId), { storeId }),
  ];
  for (const [collection, documents] of store.collections) {
    for (const document of documents.values()) {
      // History is dated when it happened, so that a phone downloads only the days that it keeps.
      const updatedAt =
        COLLECTIONS[collection].cache === 'history'
          ? Timestamp.fromMillis(document.createdAtMs)
          : FieldValue.serverTimestamp();
      writes.push(
        writer.set(storeReference.collection(collection).doc(document.id), {
          ...document,
          updatedAt,
        }),
      );
    }
  }
  await Promise.all([...writes, writer.close()]);

  for (const { id, role, permissions, claimsVersion } of store.getDocuments('members')) {
    await auth.createUser({ uid: id, email: getEmail(id), password: TEST_PASSWORD });
    await auth.setCustomUserClaims(id, {
      storeId,
      role,
      permissions,
      claimsVersion,
    } satisfies Claims);
  }
}
