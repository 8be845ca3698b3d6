import { initializeApp, type FirebaseOptions } from 'firebase/app';
import { initializeAuth, type Auth, type Persistence } from 'firebase/auth';
import { getFirestore, type Firestore } from 'firebase/firestore';
import {
  getFirestore as getLiteFirestore,
  type Firestore as LiteFirestore,
} from 'firebase/firestore/lite';
import { getFunctions, type Functions } from 'firebase/functions';

import type { SecretStorage } from '../storage/types';

export interface FirebaseClients {
  auth: Auth;
  /** For listeners only: the full SDK would keep writes in a hidden queue. */
  firestore: Firestore;
  liteFirestore: LiteFirestore;
  functions: Functions;
}

export interface FirebaseSettings {
  options: FirebaseOptions;
  /** Holds each connection's signed-in user. */
  secretStorage: SecretStorage;
  createPersistence(storage: SecretStorage): Persistence;
  /** Runs once per Firebase app, before its first request. */
  configureClients?: (clients: FirebaseClients) => void;
}

/** Creates the Firebase app `appName`, whose Auth client loads its user from `userStorage`. */
export function createClients(
  { options, createPersistence, configureClients }: FirebaseSettings,
  appName: string,
  userStorage: SecretStorage,
): FirebaseClients {
  const app = initializeApp(options, appName);
  const clients = {
    auth: initializeAuth(app, { persistence: createPersistence(userStorage) }),
    firestore: getFirestore(app),
    liteFirestore: getLiteFirestore(app),
    functions: getFunctions(app),
  };
  configureClients?.(clients);
  return clients;
}
