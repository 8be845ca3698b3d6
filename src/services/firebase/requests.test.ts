import { once } from 'node:events';
import { createServer } from 'node:http';

import { deleteApp, initializeApp } from 'firebase/app';
import { connectAuthEmulator, initializeAuth, signInWithCustomToken } from 'firebase/auth';
import {
  connectFirestoreEmulator,
  doc,
  getDoc,
  getFirestore,
  setLogLevel,
} from 'firebase/firestore/lite';
import { connectFunctionsEmulator, getFunctions, httpsCallable } from 'firebase/functions';

import { runRequest } from './requests';

const HOST = '127.0.0.1';

let app, server, port, handleRequest;

const REQUESTS = {
  Auth() {
    const auth = initializeAuth(app);
    connectAuthEmulator(auth, `http://${HOST}:${port}`, { disableWarnings: true });
    return signInWithCustomToken(auth, 'custom-token');
  },
  Firestore() {
    const firestore = getFirestore(app);
    connectFirestoreEmulator(firestore, HOST, port);
    return getDoc(doc(firestore, 'stores/first'));
  },
  Functions() {
    const functions = getFunctions(app);
    connectFunctionsEmulator(functions, HOST, port);
    return httpsCallable(functions, 'getServerTime')({});
  },
};

const getErrorCode = (sdkName) => runRequest(REQUESTS[sdkName]).catch((error) => error.code);

beforeEach(async () => {
  // Auth leaves its request's timer running after a dropped connection.
  jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'] });
  setLogLevel('silent');
  server = createServer((request, response) => handleRequest(request, response));
  await once(server.listen(0, HOST), 'listening');
  ({ port } = server.address());
  app = initializeApp({ apiKey: 'key', projectId: 'demo-requests' });
});

afterEach(async () => {
  jest.useRealTimers();
  await deleteApp(app);
  server.closeAllConnections();
  await once(server.close(), 'close');
});

describe.each([
  ['Auth', 'offline'],
  ['Firestore', 'offline'],
  ['Functions', 'server_unreachable'],
])('%s', (sdkName, networkErrorCode) => {
  test.each([500, 502, 503])('a %i in JSON is a failure of the server', async (status) => {
    const body = JSON.stringify({ error: { code: status, message: 'Internal error' } });
    handleRequest = (_request, response) => response.writeHead(status).end(body);

    expect(await getErrorCode(sdkName)).toBe('server_failed');
  });

  test.each([500, 502])('a %i in HTML is a failure of the server', async (status) => {
    handleRequest = (_request, response) => response.writeHead(status).end('<html>Error</html>');

    expect(await getErrorCode(sdkName)).toBe('server_failed');
  });

  test('a dropped connection is a network error', async () => {
    handleRequest = (request) => request.socket.destroy();

    expect(await getErrorCode(sdkName)).toBe(networkErrorCode);
  });
});
