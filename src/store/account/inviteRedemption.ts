import { z } from 'zod';

import type { Services } from '@/services/types';
import {
  readStoredValue,
  removeStoredValues,
  STORAGE_PREFIX,
  writeStoredValue,
} from '@/sync/storage';
import { readStoredOutbox } from '@/sync/storedOutbox';

const ATTEMPT_KEY = `${STORAGE_PREFIX}inviteAttempt`;
const ITEM_KEY_PATTERN = new RegExp(`^${STORAGE_PREFIX}stores/([^/]+)/outbox/`);

/** The same id until a member has enrolled, so that a lost response or a restart does not consume their code. */
export async function loadAttemptId({ storage, device }: Services): Promise<string> {
  const storedId = await readStoredValue(storage, ATTEMPT_KEY, z.string());
  if (storedId) return storedId;
  const attemptId = device.createId();
  await writeStoredValue(storage, ATTEMPT_KEY, attemptId);
  return attemptId;
}

export const removeAttemptId = ({ storage }: Services) =>
  removeStoredValues(storage, [ATTEMPT_KEY]);

/** The members of any store whose items wait on this phone, signed out or not. */
export async function readQueuedAuthorIds(services: Services): Promise<string[]> {
  const keys = await services.storage.getAllKeys();
  const storeIds = new Set(keys.flatMap((key) => ITEM_KEY_PATTERN.exec(key)?.[1] ?? []));
  const authorIds = new Set<string>();
  for (const storeId of storeIds) {
    const { entries } = await readStoredOutbox(services, storeId);
    for (const { item } of entries) if (!item.isRejected) authorIds.add(item.authorId);
  }
  return [...authorIds];
}
