import type { Claims } from '@marchante/domain';

export interface Identity {
  userId: string;
  email: string | null;
  /** Null until the user has a store. */
  claims: Claims | null;
}

/**
 * Several members can be signed in on one phone. Each has a connection, named by a `connectionId` that the
 * caller chooses. Every method rejects with an AppError.
 */
export interface AuthService {
  signUp(connectionId: string, credentials: { email: string; password: string }): Promise<void>;
  signIn(connectionId: string, credentials: { email: string; password: string }): Promise<void>;
  signInWithToken(connectionId: string, customToken: string): Promise<void>;
  sendPasswordReset(connectionId: string, email: string): Promise<void>;
  /** Fetches a new ID token, which carries the current claims. */
  refreshIdentity(connectionId: string): Promise<Identity>;
  signOut(connectionId: string): Promise<void>;
}
