import { AppError, splitIntoChunks } from '@marchante/domain';
import type { z } from 'zod';

import type { KeyValueStorage } from '@/services/storage/types';

/** Every key starts with the format version of the stored data. A new format migrates to a new prefix. */
export const STORAGE_PREFIX = 'v1/';

export const getStorePrefix = (storeId: string) => `${STORAGE_PREFIX}stores/${storeId}/`;

// multiGet is quadratic in its number of keys.
const READ_BATCH_SIZE = 200;

/** Returns undefined for text that is not JSON. */
function parseJson(text: string | null): unknown {
  try {
    return JSON.parse(text ?? '');
  } catch {
    return undefined;
  }
}

/** Returns undefined when the value is missing or does not match `schema`. */
export async function readStoredValue<Value>(
  storage: Pick<KeyValueStorage, 'getItem'>,
  key: string,
  schema: z.ZodType<Value>,
): Promise<Value | undefined> {
  return schema.safeParse(parseJson(await storage.getItem(key))).data;
}

/** Rejects with `storage_failed` when `write` does. */
export async function runStorageWrite(write: Promise<void>): Promise<void> {
  try {
    await write;
  } catch (cause) {
    throw new AppError('storage_failed', { cause });
  }
}

export function writeStoredValue(
  storage: Pick<KeyValueStorage, 'setItem'>,
  key: string,
  value: unknown,
): Promise<void> {
  return runStorageWrite(storage.setItem(key, JSON.stringify(value)));
}

/** Calls `onValue` with each key's parsed JSON, or with undefined when the value is unreadable. */
export async function readStoredValues(
  storage: KeyValueStorage,
  keys: readonly string[],
  onValue: (key: string, value: unknown) => void,
): Promise<void> {
  for (const batch of splitIntoChunks(keys, READ_BATCH_SIZE)) {
    // On Android one unreadable row fails the whole batch, so the rows are then read one by one.
    const entries = await storage
      .multiGet(batch)
      .catch(() =>
        Promise.all(
          batch.map(async (key) => [key, await storage.getItem(key).catch(() => null)] as const),
        ),
      );
    for (const [key, text] of entries) onValue(key, parseJson(text));
  }
}

export async function removeStoredValues(
  storage: KeyValueStorage,
  keys: readonly string[],
): Promise<void> {
  for (const batch of splitIntoChunks(keys, READ_BATCH_SIZE))
    await runStorageWrite(storage.multiRemove(batch));
}
