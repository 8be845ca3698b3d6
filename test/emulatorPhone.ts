import { deleteApp, getApps } from 'firebase/app';
import { inMemoryPersistence } from 'firebase/auth';

import { TestPhone } from './TestPhone';
import { waitUntil } from './waitUntil';
import { getEmulatorSettings } from '../dev/emulatorSettings';
import { getTestPorts } from '../dev/ports';
import { connectAdmin, publishStore } from '../dev/seed/publishStore';
import { createFirebaseServices } from '../src/services/firebase/firebaseServices';

export const ports = getTestPorts();
export const admin = connectAdmin(ports);

const phones = [];

/**
 * A TestPhone whose auth and backend are the production adapters, connected to the emulators. It listens only
 * to `listenedCollections`, because the emulator corrupts Node's gRPC stream when many listeners answer at
 * once. The browser tests run every listener, over the transport that a phone uses.
 */
export function createEmulatorPhone({ listenedCollections = [] } = {}) {
  const { firebase } = getEmulatorSettings('127.0.0.1', ports);
  const services = createFirebaseServices({ ...firebase, persistence: inMemoryPersistence });
  const pendingListeners = new Set();
  const phone = new TestPhone(undefined, {
    ...services,
    getBackend(connection) {
      const backend = services.getBackend(connection);
      const listenToChanges = (query, observer) =>
        listenedCollections.includes(query.collection)
          ? backend.listenToChanges(query, observer)
          : () => {};
      const listenToDocument = (collection, id, observer) => {
        pendingListeners.add(observer);
        const unsubscribe = backend.listenToDocument(collection, id, {
          onNext: (document) => {
            pendingListeners.delete(observer);
            observer.onNext(document);
          },
          onError: (error) => {
            pendingListeners.delete(observer);
            observer.onError(error);
          },
        });
        return () => {
          pendingListeners.delete(observer);
          unsubscribe();
        };
      };
      return { ...backend, listenToChanges, listenToDocument };
    },
  });

  // A test's next write must not race the start of the listener on the member document.
  const signIn = phone.signIn.bind(phone);
  phone.signIn = async (...parameters) => {
    await signIn(...parameters);
    await waitUntil(() => pendingListeners.size === 0);
    return phone;
  };
  phones.push(phone);
  return phone;
}

export const publishTestStore = (store) => publishStore(store, ports);

export async function readServerDocument(store, collection, id) {
  return (await admin.firestore.doc(`stores/${store.storeId}/${collection}/${id}`).get()).data();
}

afterEach(async () => {
  for (const phone of phones.splice(0)) {
    // A member refresh that is still in flight reopens the workspace, which must then stay idle.
    phone.setConnected(false);
    await phone.close();
  }
});
afterAll(() => Promise.all([...getApps().map(deleteApp), admin.firestore.terminate()]));
