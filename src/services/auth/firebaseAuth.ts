import { claimsSchema } from '@marchante/domain';
import {
  createUserWithEmailAndPassword,
  sendPasswordResetEmail,
  signInWithCustomToken,
  signInWithEmailAndPassword,
  type Auth,
} from 'firebase/auth';

import type { AuthService } from './types';
import type { ConnectionRegistry } from '../firebase/ConnectionRegistry';
import { runRequest } from '../firebase/requests';

export function createFirebaseAuth(registry: ConnectionRegistry): AuthService {
  async function runAuthRequest(
    connectionId: string,
    request: (auth: Auth) => Promise<unknown>,
  ): Promise<void> {
    await runRequest(() => request(registry.getConnection(connectionId).clients.auth));
  }

  return {
    signUp: (connectionId, { email, password }) =>
      runAuthRequest(connectionId, (auth) => createUserWithEmailAndPassword(auth, email, password)),
    signIn: (connectionId, { email, password }) =>
      runAuthRequest(connectionId, (auth) => signInWithEmailAndPassword(auth, email, password)),
    signInWithToken: (connectionId, customToken) =>
      runAuthRequest(connectionId, (auth) => signInWithCustomToken(auth, customToken)),
    sendPasswordReset: (connectionId, email) =>
      runAuthRequest(connectionId, (auth) => sendPasswordResetEmail(auth, email)),
    signOut: (connectionId) => runRequest(() => registry.removeUser(connectionId)),
    refreshIdentity: (connectionId) =>
      runRequest(async () => {
        const user = await registry.getConnection(connectionId).getSignedInUser();
        const { claims } = await user.getIdTokenResult(true);
        return {
          userId: user.uid,
          email: user.email,
          claims: claimsSchema.safeParse(claims).data ?? null,
        };
      }),
  };
}
