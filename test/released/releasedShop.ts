// The fixtures were written by release v1 (commit 46f2465) against the emulators. They never change: when a
// test that uses them fails, the code needs a migration.
import { COLLECTION_NAMES, HOUR_MS, upgradeDocument } from '@marchante/domain';

import { MemoryStore } from '@dev/memory/MemoryStore';

import phoneFixture from '../fixtures/v1/phone.json';
import serverFixture from '../fixtures/v1/server.json';
import { MemoryServer } from '../MemoryServer';
import { TestPhone } from '../TestPhone';

const { storeId, enrolments } = phoneFixture.storage['v1/session'];
const findMemberId = (role) => enrolments.find((enrolment) => enrolment.role === role).id;

export const RELEASED_OWNER_ID = findMemberId('owner');
export const RELEASED_CASHIER_ID = findMemberId('cashier');
export const RELEASED_BUSINESS_DATE = '2027-01-10';

const toStoredValues = (values) =>
  new Map(Object.entries(values).map(([key, value]) => [key, JSON.stringify(value)]));

/** The released server's documents, an hour after the phone's last action. */
export function createReleasedServer() {
  const store = Object.assign(new MemoryStore(), {
    storeId,
    ownerId: RELEASED_OWNER_ID,
    collections: new Map(),
  });
  for (const [path, { updatedAt, ...document }] of Object.entries(serverFixture.documents)) {
    const [root, , collection] = path.split('/');
    if (root === 'stores' && COLLECTION_NAMES.includes(collection))
      store.commitWrites([{ collection, document: upgradeDocument(collection, document) }]);
  }
  const server = new MemoryServer(store);
  server.getTimeMs = () => phoneFixture.savedAtMs + HOUR_MS;
  return server;
}

/** Fills `phone`'s storage as the release left it. `connect` signs one enrolment's connection in. */
async function installReleasedStorage(phone, connect) {
  phone.storage.values = toStoredValues(phoneFixture.storage);
  phone.secretStorage.values = toStoredValues(phoneFixture.secretStorage);
  for (const enrolment of enrolments) await connect(enrolment);
}

/** The phone that the owner and the cashier share, launched with no connection. */
export async function openReleasedPhone(server = createReleasedServer()) {
  const phone = new TestPhone(server);
  await installReleasedStorage(phone, ({ connectionId, id }) =>
    phone.services.auth.signInWithToken(connectionId, id),
  );
  phone.setConnected(false);
  await phone.restart();
  return phone;
}
