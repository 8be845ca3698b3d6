import { claimsSchema } from '@marchante/domain';
import {
  createUserWithEmailAndPassword,
  sendPasswordResetEmail,
  signInWithCustomToken,
  signInWithEmailAndPassword,
  signOut,
  type Auth,
} from 'firebase/auth';

import type { AuthService } from './types';
import { getSignedInUser, type FirebaseClients } from '../firebase/clients';
import { runRequest } from '../firebase/requests';

export function createFirebaseAuth(
  getClients: (connectionId: string) => FirebaseClients,
): AuthService {
  async function runAuthRequest(
    connectionId: string,
    request: (auth: Auth) => Promise<unknown>,
  ): Promise<void> {
    await runRequest(() => request(getClients(connectionId).auth));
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
    signOut: (connectionId) => runAuthRequest(connectionId, signOut),
    refreshIdentity: (connectionId) =>
      runRequest(async () => {
        const user = await getSignedInUser(getClients(connectionId));
        const { claims } = await user.getIdTokenResult(true);
        return {
          userId: user.uid,
          email: user.email,
          claims: claimsSchema.safeParse(claims).data ?? null,
        };
      }),
  };
}
