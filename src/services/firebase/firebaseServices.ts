import { createFirebaseAuth } from '../auth/firebaseAuth';
import { createFirebaseBackend } from '../backend/firebaseBackend';
import type { Services } from '../types';
import type { FirebaseSettings } from './clients';
import { ConnectionRegistry } from './ConnectionRegistry';

export function createFirebaseServices(
  settings: FirebaseSettings,
): Pick<Services, 'auth' | 'getBackend'> {
  const registry = new ConnectionRegistry(settings);
  return {
    auth: createFirebaseAuth(registry),
    getBackend: ({ connectionId, storeId }) =>
      createFirebaseBackend(registry.getConnection(connectionId), storeId),
  };
}
