import { AppError } from '@marchante/domain';
import { initializeApp, type FirebaseOptions } from 'firebase/app';
import { initializeAuth, type Auth, type Persistence, type User } from 'firebase/auth';
import { getFirestore, type Firestore } from 'firebase/firestore';
import {
  getFirestore as getLiteFirestore,
  type Firestore as LiteFirestore,
} from 'firebase/firestore/lite';
import { getFunctions, type Functions } from 'firebase/functions';

export interface FirebaseClients {
  auth: Auth;
  /** For listeners only: the full SDK would keep writes in a hidden queue. */
  firestore: Firestore;
  liteFirestore: LiteFirestore;
  functions: Functions;
}

export interface FirebaseSettings {
  options: FirebaseOptions;
  persistence: Persistence;
  /** Runs once per connection, before its first request. */
  configureClients?: (clients: FirebaseClients) => void;
}

/** Returns a function that gives each connection its own named Firebase app. */
export function createClientRegistry({ options, persistence, configureClients }: FirebaseSettings) {
  const registry = new Map<string, FirebaseClients>();

  return function getClients(connectionId: string): FirebaseClients {
    const existingClients = registry.get(connectionId);
    if (existingClients) return existingClients;

    const app = initializeApp(options, connectionId);
    const clients = {
      auth: initializeAuth(app, { persistence }),
      firestore: getFirestore(app),
      liteFirestore: getLiteFirestore(app),
      functions: getFunctions(app),
    };
    configureClients?.(clients);
    registry.set(connectionId, clients);
    return clients;
  };
}

export async function getSignedInUser({ auth }: FirebaseClients): Promise<User> {
  await auth.authStateReady();
  if (!auth.currentUser) throw new AppError('session_expired');
  return auth.currentUser;
}
