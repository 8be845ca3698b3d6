import { AppError } from '@marchante/domain';
import { deleteApp } from 'firebase/app';
import { signOut, updateCurrentUser, type User } from 'firebase/auth';
import { z } from 'zod';

import { createClients, type FirebaseClients, type FirebaseSettings } from './clients';
import { verifyRefreshToken } from './verifyRefreshToken';
import type { SecretStorage } from '../storage/types';

/** The part of the SDK's stored user that restoring reads. */
const storedUserSchema = z.looseObject({ stsTokenManager: z.object({ refreshToken: z.string() }) });

/** The key under which the SDK stores the user of the app `appName`. */
export const getUserKey = ({ options }: FirebaseSettings, appName: string) =>
  `firebase:authUser:${options.apiKey}:${appName}`;

/**
 * One member's Firebase app. At launch the SDK checks its stored user with Auth, and erases them after any error
 * response, a 503 or a 429 included. Its storage therefore ignores that removal, and the user is restored here.
 */
export class Connection {
  readonly clients: FirebaseClients;
  private readonly userKey: string;
  private restoration: Promise<void> | undefined;

  constructor(
    private readonly settings: FirebaseSettings,
    private readonly id: string,
  ) {
    const { secretStorage } = settings;
    this.userKey = getUserKey(settings, id);
    this.clients = createClients(settings, id, {
      getItem: (key) => secretStorage.getItem(key),
      setItem: (key, value) => secretStorage.setItem(key, value),
      removeItem: async (key) => (key === this.userKey ? undefined : secretStorage.removeItem(key)),
    });
  }

  /** Rejects with `session_expired` only when no refresh token is stored or Auth refuses it. */
  async getSignedInUser(): Promise<User> {
    const { auth } = this.clients;
    await auth.authStateReady();
    if (!auth.currentUser) {
      this.restoration ??= this.restoreUser().finally(() => (this.restoration = undefined));
      await this.restoration;
    }
    if (!auth.currentUser) throw new AppError('server_unreachable');
    return auth.currentUser;
  }

  /** Resolves once the SDK has no user that it could store again. The stored user stays. */
  async unloadUser(): Promise<void> {
    await this.restoration?.catch(() => undefined);
    await signOut(this.clients.auth);
  }

  private async restoreUser(): Promise<void> {
    const text = await this.settings.secretStorage.getItem(this.userKey).catch((cause) => {
      throw new AppError('storage_failed', { cause });
    });
    // Parsing drops the ID token, which the SDK takes as current while the phone's date is set back.
    const storedUser = storedUserSchema.safeParse(JSON.parse(text || 'null')).data;
    if (!storedUser) throw new AppError('session_expired');
    await verifyRefreshToken(this.clients.auth, storedUser.stsTokenManager.refreshToken);

    // The SDK loads a stored user only while it initializes an app.
    const { auth: temporaryAuth } = createClients(
      this.settings,
      `${this.id}-restoration`,
      createReadOnlyStorage(JSON.stringify(storedUser)),
    );
    try {
      await temporaryAuth.authStateReady();
      await updateCurrentUser(this.clients.auth, temporaryAuth.currentUser);
    } finally {
      await deleteApp(temporaryAuth.app);
    }
  }
}

function createReadOnlyStorage(userJson: string): SecretStorage {
  return { getItem: async () => userJson, setItem: async () => {}, removeItem: async () => {} };
}
