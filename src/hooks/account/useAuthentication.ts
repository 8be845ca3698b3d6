import { AppError, getErrorCode, type Credentials, type NewStore } from '@marchante/domain';
import { useState } from 'react';

import {
  loadAttemptId,
  readQueuedAuthorIds,
  removeAttemptId,
} from '@/store/account/inviteRedemption';
import { createTradeQuestionStore } from '@/store/account/tradeQuestionStore';

import { useAppContext, useSession } from '../appContext';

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
  const { services, sessionStore } = useAppContext();
  const { auth, device, getBackend } = services;
  const enrolMember = useSession((state) => state.enrolMember);
  const storeId = useSession((state) => state.session?.storeId);

  // The user whose store this form has requested. Repeating that request is not a second sign-up.
  const [requestingUserId, setRequestingUserId] = useState<string>();

  const getStorelessBackend = (connectionId: string) => getBackend({ connectionId, storeId: null });

  async function enrolWith(authenticate: (connectionId: string) => Promise<void>): Promise<void> {
    const connectionId = device.createId();
    try {
      await authenticate(connectionId);
      await enrolMember(connectionId, { requiresNewPin });
    } catch (error) {
      // A workspace that failed to load leaves the member enrolled, and they need their token.
      const enrolments = sessionStore.getState().session?.enrolments ?? [];
      if (!enrolments.some((enrolment) => enrolment.connectionId === connectionId))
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
    return async ({ email, password, ...store }: Credentials & NewStore) => {
      await enrolWith(async (connectionId) => {
        await authenticate(connectionId, { email, password });
        const { userId, claims } = await auth.refreshIdentity(connectionId);
        if (claims && userId !== requestingUserId) throw new AppError('email_in_use');
        setRequestingUserId(userId);
        await getStorelessBackend(connectionId).callFunction('createStore', store);
      });
      const { workspace } = sessionStore.getState();
      workspace?.getSingleton(createTradeQuestionStore).setState({ isDue: true });
    };
  }

  return {
    signIn: (credentials: Credentials) =>
      enrolWith((connectionId) => auth.signIn(connectionId, credentials)),
    signUp: createStoreWith(createOrResumeAccount),
    /** For an account whose sign-in failed with `store_missing`. */
    finishSignUp: createStoreWith(auth.signIn),
    async redeemInvite(code: string): Promise<void> {
      await enrolWith(async (connectionId) => {
        const { customToken } = await getStorelessBackend(connectionId).callFunction(
          'redeemInvite',
          {
            code,
            attemptId: await loadAttemptId(services),
            expectedStoreId: storeId ?? null,
            expectedMemberId: expectedMemberId ?? null,
            queuedAuthorIds: await readQueuedAuthorIds(services),
          },
        );
        await auth.signInWithToken(connectionId, customToken);
      });
      await removeAttemptId(services);
    },
    async sendPasswordReset(email: string): Promise<void> {
      // An unknown address succeeds too, so that the form does not reveal who has an account.
      await auth.sendPasswordReset(device.createId(), email).catch((error) => {
        if (getErrorCode(error) !== 'wrong_credentials') throw error;
      });
    },
  };
}
