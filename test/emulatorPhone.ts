import { deleteApp, getApps } from 'firebase/app';
import { inMemoryPersistence } from 'firebase/auth';

import { TestPhone } from './TestPhone';
import { getEmulatorSettings } from '../dev/emulatorSettings';
import { getTestPorts } from '../dev/ports';
import { connectAdmin, publishStore } from '../dev/seed/publishStore';
import { createFirebaseServices } from '../src/services/firebase/firebaseServices';

export const ports = getTestPorts();
export const admin = connectAdmin(ports);

const phones = [];

/** A TestPhone whose auth and backend are the production adapters, connected to the emulators. */
export function createEmulatorPhone() {
  const { firebase } = getEmulatorSettings('127.0.0.1', ports);
  const phone = new TestPhone(
    undefined,
    createFirebaseServices({ ...firebase, persistence: inMemoryPersistence }),
  );
  phones.push(phone);
  return phone;
}

export const publishTestStore = (store) => publishStore(store, ports);

export async function readServerDocument(store, collection, id) {
  return (await admin.firestore.doc(`stores/${store.storeId}/${collection}/${id}`).get()).data();
}

afterEach(() => Promise.all(phones.splice(0).map((phone) => phone.close())));
afterAll(() => Promise.all([...getApps().map(deleteApp), admin.firestore.terminate()]));
