import { setTimeout as sleep } from 'node:timers/promises';

import { deleteApp, getApps } from 'firebase/app';

import { MemoryStorage } from './MemoryStorage';
import { TestPhone } from './TestPhone';
import { createStoragePersistence } from '../dev/createStoragePersistence';
import { getEmulatorSettings } from '../dev/emulatorSettings';
import { getTestPorts } from '../dev/ports';
import { connectAdmin, publishStore } from '../dev/seed/publishStore';
import { createFirebaseServices } from '../src/services/firebase/firebaseServices';

export const ports = getTestPorts();
export const admin = connectAdmin(ports);

const POLL_INTERVAL_MS = 100;

const phones = [];

/** A listener that calls `read` repeatedly, and passes each result that differs from the previous one. */
function pollChanges(read, observer) {
  let isListening = true;
  let previousJson = '';
  function deliverValue(value) {
    const json = JSON.stringify(value);
    if (isListening && json !== previousJson) observer.onNext(value);
    previousJson = json;
  }
  async function pollUntilStopped() {
    while (isListening) {
      await read(deliverValue);
      await sleep(POLL_INTERVAL_MS);
    }
  }
  pollUntilStopped().catch((error) => isListening && observer.onError(error));
  return () => (isListening = false);
}

/**
 * The Firestore emulator's listeners are unreliable: one that starts while its document is being written can return
 * the old version and never send the new one, and concurrent responses corrupt Node's gRPC stream. These phones poll
 * instead. The browser tests run the production listeners.
 */
function replaceListeners(backend, listenedCollections) {
  const listen = (collection, read, observer) =>
    listenedCollections.includes(collection) ? pollChanges(read, observer) : () => {};
  return {
    ...backend,
    listenToChanges: (query, observer) =>
      listen(query.collection, (deliver) => backend.downloadChanges(query, deliver), observer),
    listenToDocument: (collection, id, observer) =>
      listen(collection, (deliver) => backend.getDocument(collection, id).then(deliver), observer),
  };
}

/**
 * A TestPhone whose auth and backend are the production adapters, connected to the emulators. It follows
 * the changes of `listenedCollections` only; `members` includes its own member document.
 */
export function createEmulatorPhone({ listenedCollections = [] } = {}) {
  const { firebase } = getEmulatorSettings('127.0.0.1', ports);
  const services = createFirebaseServices({
    ...firebase,
    secretStorage: new MemoryStorage(),
    createPersistence: createStoragePersistence,
  });
  const phone = new TestPhone(undefined, {
    ...services,
    getBackend: (connection) =>
      replaceListeners(services.getBackend(connection), listenedCollections),
  });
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
