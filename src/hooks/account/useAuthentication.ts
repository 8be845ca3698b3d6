import { AppError, getErrorCode, type Credentials, type NewStore } from '@marchante/domain';
import { useState } from 'react';

import { useServices, useSession } from '../appContext';

interface AuthenticationOptions {
  requiresNewPin?: boolean;
  /** Refuses another member's invite code. */
  expectedMemberId?: string;
}

/** The ways to enrol a member on this phone. Each rejects with an AppError. */
export function useAuthentication({
  requiresNewPin = false,
  expectedMemberId,
}: AuthenticationOptions = {}) {
  const { auth, device, getBackend } = useServices();
  const enrolMember = useSession((state) => state.enrolMember);
  const storeId = useSession((state) => state.session?.storeId);
  // Constant across retries, so that a lost response does not use up the code.
  const [attemptId] = useState(() => device.createId());

  const getStorelessBackend = (connectionId: string) => getBackend({ connectionId, storeId: null });

  async function enrolWith(authenticate: (connectionId: string) => Promise<void>): Promise<void> {
    const connectionId = device.createId();
    try {
      await authenticate(connectionId);
      await enrolMember(connectionId, { requiresNewPin });
    } catch (error) {
      await auth.signOut(connectionId);
      throw error;
    }
  }

  /** An interrupted sign-up leaves an account, which the same credentials then continue with. */
  async function createOrResumeAccount(connectionId: string, credentials: Credentials) {
    try {
      await auth.signUp(connectionId, credentials);
    } catch (signUpError) {
      if (getErrorCode(signUpError) !== 'email_in_use') throw signUpError;
      await auth.signIn(connectionId, credentials).catch((cause) => {
        throw getErrorCode(cause) === 'wrong_credentials' ? new AppError('email_in_use') : cause;
      });
    }
  }

  function createStoreWith(authenticate: typeof auth.signIn) {
    return ({ email, password, ...store }: Credentials & NewStore) =>
      enrolWith(async (connectionId) => {
        await authenticate(connectionId, { email, password });
        await getStorelessBackend(connectionId).callFunction('createStore', store);
      });
  }

  return {
    signIn: (credentials: Credentials) =>
      enrolWith((connectionId) => auth.signIn(connectionId, credentials)),
    signUp: createStoreWith(createOrResumeAccount),
    /** For an account whose sign-in failed with `store_missing`. */
    finishSignUp: createStoreWith(auth.signIn),
    redeemInvite: (code: string) =>
      enrolWith(async (connectionId) => {
        const { customToken } = await getStorelessBackend(connectionId).callFunction(
          'redeemInvite',
          {
            code,
            attemptId,
            expectedStoreId: storeId ?? null,
            expectedMemberId: expectedMemberId ?? null,
          },
        );
        await auth.signInWithToken(connectionId, customToken);
      }),
    async sendPasswordReset(email: string): Promise<void> {
      // An unknown address succeeds too, so that the form does not reveal who has an account.
      await auth.sendPasswordReset(device.createId(), email).catch((error) => {
        if (getErrorCode(error) !== 'wrong_credentials') throw error;
      });
    },
  };
}
