import { z } from 'zod';
import { createStore } from 'zustand/vanilla';

import type { KeyValueStorage } from '@/services/storage/types';
import { readStoredValue, STORAGE_PREFIX, writeStoredValue } from '@/sync/storage';

const STORAGE_KEY = `${STORAGE_PREFIX}preferences`;

const preferencesSchema = z.object({
  theme: z.enum(['system', 'light', 'dark']).default('system'),
  language: z.enum(['es', 'en']).default('es'),
  notificationsOn: z.boolean().default(true),
});
export type Preferences = z.infer<typeof preferencesSchema>;

export interface PreferencesState extends Preferences {
  loadPreferences(): Promise<void>;
  updatePreferences(changes: Partial<Preferences>): Promise<void>;
}

export type PreferencesStore = ReturnType<typeof createPreferencesStore>;

/** The settings of this phone, whoever is signed in. */
export function createPreferencesStore(storage: KeyValueStorage) {
  return createStore<PreferencesState>((set, get) => ({
    ...preferencesSchema.parse({}),
    async loadPreferences() {
      set((await readStoredValue(storage, STORAGE_KEY, preferencesSchema)) ?? {});
    },
    async updatePreferences(changes) {
      set(changes);
      await writeStoredValue(storage, STORAGE_KEY, preferencesSchema.parse(get()));
    },
  }));
}
