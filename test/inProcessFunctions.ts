// Runs the functions' handlers in the test's process, against a project of the test file's own. No trigger
// or webhook reaches that project, and a schedule finds no other file's stores in it.
import { randomBytes } from 'node:crypto';

import { getTestPorts, PROJECT_ID } from '@dev/ports';
import { getProviderSettings } from '@dev/providers/startProviders';
import { connectAdmin, publishStore } from '@dev/seed/publishStore';

jest.mock('@dev/ports', () => ({
  ...jest.requireActual('@dev/ports'),
  PROJECT_ID: `demo-${require('node:crypto').randomBytes(8).toString('hex')}`,
}));

export const ports = getTestPorts();
const admin = connectAdmin(ports);
// Otherwise `afterEach` would delete the stores of the shared project.
if (admin.auth.app.options.projectId !== PROJECT_ID)
  throw new Error('Import inProcessFunctions before any module that loads dev/seed/publishStore');

const { environment, secrets } = getProviderSettings(ports);
Object.assign(process.env, environment, secrets, {
  CREDENTIALS_KEY: randomBytes(32).toString('base64'),
});

export const functions = require('../functions/src');
export const { auth, firestore } = require('../functions/src/shared/firebase');

export const publishTestStore = (store) => publishStore(store, ports);

export const getReference = ({ storeId }, collection, id) =>
  firestore.doc(`stores/${storeId}/${collection}/${id}`);

export const readServerDocument = async (store, collection, id) =>
  (await getReference(store, collection, id).get()).data();

export function callAsOwner(store, name, data = {}, { signedInAtMs = Date.now() } = {}) {
  const token = { storeId: store.storeId, auth_time: Math.floor(signedInAtMs / 1000) };
  return functions[name].run({ data, auth: { uid: store.ownerId, token } });
}

/** Silences the logs of the failures that a test causes. */
export function muteFailureLogs() {
  jest.spyOn(console, 'warn').mockImplementation(() => {});
  jest.spyOn(console, 'error').mockImplementation(() => {});
}

afterEach(async () => {
  jest.restoreAllMocks();
  await firestore.recursiveDelete(firestore.collection('stores'));
  const { users } = await auth.listUsers();
  if (users.length > 0) await auth.deleteUsers(users.map(({ uid }) => uid));
});
afterAll(() => Promise.all([firestore.terminate(), admin.firestore.terminate()]));
