import type { Services } from '@/services/types';

import { createSessionStore, type SessionStore } from './account/sessionStore';
import { runBackgroundSync } from './backgroundSync';
import { createPreferencesStore, type PreferencesStore } from './preferencesStore';
import { PrinterLink } from './printing/PrinterLink';

/**
 * What lives as long as the process, with or without a screen. The screens and the system's background task run
 * in one JavaScript runtime and share it, so the phone's storage never has two sync engines.
 */
export interface AppRuntime {
  services: Services;
  sessionStore: SessionStore;
  preferencesStore: PreferencesStore;
  printerLink: PrinterLink;
  /** Opens the stored preferences and session. Only a call after a failure does it again. */
  load(): Promise<void>;
}

/** Call it once, from the entry module. It registers the background task. */
export function createAppRuntime(services: Services): AppRuntime {
  const sessionStore = createSessionStore(services);
  const preferencesStore = createPreferencesStore(services);
  let loading: Promise<void> | undefined;

  async function loadStores(): Promise<void> {
    try {
      await Promise.all([
        preferencesStore.getState().loadPreferences(),
        sessionStore.getState().restoreSession(),
      ]);
    } catch (error) {
      loading = undefined;
      throw error;
    }
  }

  const load = () => (loading ??= loadStores());

  services.backgroundTask.register(async () => {
    await load();
    await runBackgroundSync(sessionStore, preferencesStore);
  });
  return { services, sessionStore, preferencesStore, printerLink: new PrinterLink(services), load };
}
