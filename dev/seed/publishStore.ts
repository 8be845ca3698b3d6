import { COLLECTIONS, type Claims } from '@marchante/domain';
import { getApps, initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { FieldValue, getFirestore, Timestamp } from 'firebase-admin/firestore';

import type { MemoryStore } from '../memory/MemoryStore';
import { PROJECT_ID, type Ports } from '../ports';

/** Leaves the default app to the functions' code, for tests that load both. */
const APP_NAME = 'seed';

export const TEST_PASSWORD = 'marchante123';

export const getTestEmail = (memberId: string) => `${memberId}@marchante.test`;

/** The Admin SDK, connected to the emulators at `ports`. */
export function connectAdmin(ports: Ports) {
  let app = getApps().find(({ name }) => name === APP_NAME);
  if (!app) {
    process.env.FIRESTORE_EMULATOR_HOST = `127.0.0.1:${ports.firestore}`;
    process.env.FIREBASE_AUTH_EMULATOR_HOST = `127.0.0.1:${ports.auth}`;
    process.env.METADATA_SERVER_DETECTION = 'none';
    process.env.GCLOUD_PROJECT = PROJECT_ID;
    app = initializeApp({ projectId: PROJECT_ID }, APP_NAME);
    getFirestore(app).settings({ ignoreUndefinedProperties: true });
  }
  return { auth: getAuth(app), firestore: getFirestore(app) };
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
