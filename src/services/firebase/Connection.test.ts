import { deleteApp, getApps } from 'firebase/app';
import { connectAuthEmulator, getReactNativePersistence } from 'firebase/auth';

import { FakeAuthServer } from '@test/FakeAuthServer';
import { MemoryStorage } from '@test/MemoryStorage';

import { createFirebaseServices } from './firebaseServices';

// The build that Metro resolves for a phone.
jest.mock('firebase/auth', () => require('../../../node_modules/@firebase/auth/dist/rn'));

const CONNECTION_ID = 'connection';
const UNAVAILABLE = { status: 503, message: 'The service is currently unavailable.' };
const OUTAGES = [
  UNAVAILABLE,
  { status: 429, message: 'QUOTA_EXCEEDED : Exceeded quota for account lookups.' },
  { status: 403, message: 'Requests from this Android client application <empty> are blocked.' },
  { status: 400, message: 'API key not valid. Please pass a valid API key.' },
];
const REFUSALS = ['TOKEN_EXPIRED', 'USER_NOT_FOUND', 'USER_DISABLED', 'INVALID_REFRESH_TOKEN'];

let server, serverUrl, secretStorage, auth;

const deleteApps = () => Promise.all(getApps().map(deleteApp));

async function launchApp() {
  await deleteApps();
  ({ auth } = createFirebaseServices({
    options: { apiKey: 'key', projectId: 'demo-auth' },
    secretStorage,
    createPersistence: getReactNativePersistence,
    configureClients: (clients) =>
      connectAuthEmulator(clients.auth, serverUrl, { disableWarnings: true }),
  }));
}

/** Resolves with the user's id, or with the error's code. */
const refreshIdentity = () =>
  auth.refreshIdentity(CONNECTION_ID).then(
    (identity) => identity.userId,
    (error) => error.code,
  );

async function launchDuringFailure(failure) {
  server.failure = failure;
  await launchApp();
  return refreshIdentity();
}

beforeEach(async () => {
  server = new FakeAuthServer();
  serverUrl = await server.start();
  secretStorage = new MemoryStorage();
  await launchApp();
  await auth.signInWithToken(CONNECTION_ID, 'custom-token');
});

afterEach(async () => {
  await deleteApps();
  await server.stop();
});

describe.each(OUTAGES)('a $status response', (outage) => {
  test('at launch reads as a failure of the server', async () => {
    expect(await launchDuringFailure(outage)).toBe('server_failed');
  });

  test('at launch leaves the session for the same run', async () => {
    await launchDuringFailure(outage);

    server.failure = undefined;

    expect(await refreshIdentity()).toBe(server.userId);
  });

  test('at launch leaves the session for the next launch', async () => {
    await launchDuringFailure(outage);

    expect(await launchDuringFailure(undefined)).toBe(server.userId);
  });

  test('after launch reads as a failure of the server', async () => {
    server.failure = outage;

    expect(await refreshIdentity()).toBe('server_failed');
  });
});

describe.each(REFUSALS)('%s', (message) => {
  test('at launch ends the session', async () => {
    expect(await launchDuringFailure({ status: 400, message })).toBe('session_expired');
  });

  test('after launch ends the session', async () => {
    server.failure = { status: 400, message };

    expect(await refreshIdentity()).toBe('session_expired');
  });

  test('ends a session that an outage had suspended', async () => {
    await launchDuringFailure(UNAVAILABLE);

    server.failure = { status: 400, message };

    expect(await refreshIdentity()).toBe('session_expired');
  });
});

test("a proxy's error page does not end the session", async () => {
  await launchDuringFailure(UNAVAILABLE);

  server.failure = { status: 502 };

  expect(await refreshIdentity()).toBe('server_failed');
});

test('an expired ID token that the phone takes as current does not end the session', async () => {
  server.expireIdTokens();

  await launchApp();

  expect(await refreshIdentity()).toBe(server.userId);
});

test('a keychain that fails at launch does not end the session', async () => {
  const getItem = jest.spyOn(secretStorage, 'getItem').mockRejectedValue(new Error('Locked'));
  const warn = jest.spyOn(console, 'warn').mockImplementation(() => {});
  await launchApp();
  const errorCode = await refreshIdentity();
  getItem.mockRestore();
  warn.mockRestore();

  expect([errorCode, await refreshIdentity()]).toEqual(['storage_failed', server.userId]);
});

test('concurrent requests during an outage share one check of the token', async () => {
  await launchDuringFailure(UNAVAILABLE);
  server.requestCount = 0;

  await Promise.all([refreshIdentity(), refreshIdentity(), refreshIdentity()]);

  expect(server.requestCount).toBe(1);
});

describe('signing out', () => {
  test('removes the stored token', async () => {
    await auth.signOut(CONNECTION_ID);

    expect(secretStorage.values.size).toBe(0);
    expect(await refreshIdentity()).toBe('session_expired');
  });

  test('while the user is being restored leaves no token', async () => {
    await launchDuringFailure(UNAVAILABLE);
    server.failure = undefined;
    const refresh = refreshIdentity();
    await new Promise(setImmediate);

    await auth.signOut(CONNECTION_ID);
    await refresh;

    expect(secretStorage.values.size).toBe(0);
  });

  test('of a connection that is not in use sends no request', async () => {
    await launchApp();
    server.requestCount = 0;

    await auth.signOut(CONNECTION_ID);

    expect(secretStorage.values.size).toBe(0);
    expect(server.requestCount).toBe(0);
  });
});
