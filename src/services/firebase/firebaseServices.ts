import { createFirebaseAuth } from '../auth/firebaseAuth';
import { createFirebaseBackend } from '../backend/firebaseBackend';
import type { Services } from '../types';
import { createClientRegistry, type FirebaseSettings } from './clients';

export function createFirebaseServices(
  settings: FirebaseSettings,
): Pick<Services, 'auth' | 'getBackend'> {
  const getClients = createClientRegistry(settings);
  return {
    auth: createFirebaseAuth(getClients),
    getBackend: ({ connectionId, storeId }) =>
      createFirebaseBackend(getClients(connectionId), storeId),
  };
}
