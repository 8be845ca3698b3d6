// Android's AsyncStorage deletes its database after one failure to open it. What the server cannot restore
// (unsent items, counters and the session) therefore also has a copy in files.
import { z } from 'zod';

import type { Services } from '@/services/types';

import {
  readStoredValue,
  removeStoredValues,
  runStorageWrite,
  STORAGE_PREFIX,
  writeStoredValue,
} from './storage';

export type DurableServices = Pick<Services, 'storage' | 'backupStorage'>;

const DURABLE_KEY_PATTERN = new RegExp(
  `^${STORAGE_PREFIX}(session|stores/[^/]+/(counters|outbox/.+))$`,
);

/** Present while storage and its backup hold the same durable keys. It is lost with the database. */
const BACKUP_MARKER_KEY = `${STORAGE_PREFIX}hasBackup`;

/** Call at launch, before any durable value is read. It copies in whichever direction is needed. */
export async function reconcileBackup({ storage, backupStorage }: DurableServices): Promise<void> {
  if (await storage.getItem(BACKUP_MARKER_KEY)) return;

  const storedKeys = new Set(await storage.getAllKeys());
  for (const key of await backupStorage.getAllKeys()) {
    const text = storedKeys.has(key) ? null : await backupStorage.getItem(key);
    if (text !== null) await runStorageWrite(storage.setItem(key, text));
  }
  try {
    for (const key of storedKeys) {
      if (!DURABLE_KEY_PATTERN.test(key)) continue;
      // A damaged value must not replace its copy, nor leave the other values without one.
      const value = await readStoredValue(storage, key, z.unknown()).catch(() => undefined);
      if (value !== undefined) await writeStoredValue(backupStorage, key, value);
    }
    await storage.setItem(BACKUP_MARKER_KEY, 'true');
  } catch {
    // A full phone must still open. Without the marker, the next launch copies again.
  }
}

/** Reads the copy when the stored value is missing or does not match `schema`. */
export async function readDurableValue<Value>(
  { storage, backupStorage }: DurableServices,
  key: string,
  schema: z.ZodType<Value>,
): Promise<Value | undefined> {
  return (
    (await readStoredValue(storage, key, schema)) ?? readStoredValue(backupStorage, key, schema)
  );
}

/** Rejects only when storage refuses the value. A failed copy is repeated at the next launch. */
export async function writeDurableValue(
  { storage, backupStorage }: DurableServices,
  key: string,
  value: unknown,
): Promise<void> {
  await writeStoredValue(storage, key, value);
  await writeStoredValue(backupStorage, key, value).catch(() =>
    // An outdated copy of the counters would repeat sequences if it were restored.
    Promise.allSettled([backupStorage.removeItem(key), storage.removeItem(BACKUP_MARKER_KEY)]),
  );
}

/** The copies are deleted first, so that a crash cannot leave one to be restored. */
export async function removeDurableValues(
  { storage, backupStorage }: DurableServices,
  keys: readonly string[],
): Promise<void> {
  for (const key of keys) await runStorageWrite(backupStorage.removeItem(key));
  await removeStoredValues(storage, keys);
}
