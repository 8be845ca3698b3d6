import { z } from 'zod';
import { createStore } from 'zustand/vanilla';

import type { Services } from '@/services/types';
import { readStoredValue, STORAGE_PREFIX, writeStoredValue } from '@/sync/storage';

import { readSession } from './account/sessionStorage';

const STORAGE_KEY = `${STORAGE_PREFIX}preferences`;

const pairedPrinterSchema = z.object({
  deviceId: z.string(),
  name: z.string(),
  paperWidthMm: z.literal([58, 80]),
  printsReceipts: z.boolean(),
  printsCloses: z.boolean(),
  printsLabels: z.boolean(),
  opensDrawer: z.boolean(),
});
export type PairedPrinter = z.infer<typeof pairedPrinterSchema>;

const preferencesSchema = z.object({
  theme: z.enum(['system', 'light', 'dark']).default('system'),
  language: z.enum(['es', 'en']).default('es'),
  isScanBeepOn: z.boolean().default(true),
  printer: pairedPrinterSchema.nullable().default(null),
  /** The members who have turned their notifications off. */
  mutedMemberIds: z.array(z.string()).default([]),
});
export type Preferences = z.infer<typeof preferencesSchema>;

/** Format 1 had one notifications switch for the whole phone. */
const storedPreferencesSchema = preferencesSchema.extend({
  notificationsOn: z.boolean().default(true),
});

export const areNotificationsOn = ({ mutedMemberIds }: Preferences, memberId: string) =>
  !mutedMemberIds.includes(memberId);

export interface PreferencesState extends Preferences {
  loadPreferences(): Promise<void>;
  updatePreferences(changes: Partial<Preferences>): Promise<void>;
  setNotificationsOn(memberId: string, isOn: boolean): Promise<void>;
}

export type PreferencesStore = ReturnType<typeof createPreferencesStore>;

/** The settings of this phone, whoever is signed in. */
export function createPreferencesStore(services: Services) {
  const { storage } = services;
  return createStore<PreferencesState>((set, get) => ({
    ...preferencesSchema.parse({}),
    async loadPreferences() {
      const stored = await readStoredValue(storage, STORAGE_KEY, storedPreferencesSchema);
      if (!stored) return;
      const { notificationsOn, ...preferences } = stored;
      set(preferences);
      if (notificationsOn) return;

      const mutedMemberIds = (await readSession(services))?.enrolments.map(({ id }) => id) ?? [];
      // A full phone must still open. Its next launch upgrades the value again.
      await get()
        .updatePreferences({ mutedMemberIds })
        .catch(() => undefined);
    },
    setNotificationsOn(memberId, isOn) {
      const otherIds = get().mutedMemberIds.filter((id) => id !== memberId);
      return get().updatePreferences({ mutedMemberIds: isOn ? otherIds : [...otherIds, memberId] });
    },
    async updatePreferences(changes) {
      set(changes);
      await writeStoredValue(storage, STORAGE_KEY, preferencesSchema.parse(get()));
    },
  }));
}
