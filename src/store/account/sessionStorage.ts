// A removal takes many writes, and the app can be killed between any two. Its record is written first and deleted
// last, so the members count as signed out from that first write on, and the next launch finishes the rest.
import { z } from 'zod';

import type { Services } from '@/services/types';
import { readDurableValue, removeDurableValues, writeDurableValue } from '@/sync/durableStorage';
import {
  readStoredValue,
  removeStoredValues,
  STORAGE_PREFIX,
  writeStoredValue,
} from '@/sync/storage';

import { createPinStorage } from './pinStorage';
import { removeAllStoreData, removeMemberData, removeStoreCache } from './removeStoredData';
import { removeEnrolments, storedSessionSchema, type StoredSession } from './storedSession';

const SESSION_KEY = `${STORAGE_PREFIX}session`;
const REMOVAL_KEY = `${STORAGE_PREFIX}removal`;

const removalSchema = z.object({
  storeId: z.string(),
  enrolments: z.array(z.object({ id: z.string(), connectionId: z.string() })),
  /** Also removes the counters and the unsent items. */
  includesOutbox: z.boolean(),
});
export type Removal = z.infer<typeof removalSchema>;

const readRemoval = ({ storage }: Services) => readStoredValue(storage, REMOVAL_KEY, removalSchema);

/** Leaves out the members of an unfinished removal. */
export async function readSession(services: Services): Promise<StoredSession | undefined> {
  const session = await readDurableValue(services, SESSION_KEY, storedSessionSchema);
  const removal = await readRemoval(services);
  return session && removal ? removeEnrolments(session, removal.enrolments) : session;
}

export function writeSession(
  services: Services,
  session: StoredSession | undefined,
): Promise<void> {
  return session
    ? writeDurableValue(services, SESSION_KEY, session)
    : removeDurableValues(services, [SESSION_KEY]);
}

export async function startRemoval(services: Services, removal: Removal): Promise<void> {
  await finishRemoval(services);
  await writeStoredValue(services.storage, REMOVAL_KEY, removalSchema.parse(removal));
}

/** Does nothing without a started removal. No workspace of a removed member may be open. */
export async function finishRemoval(services: Services): Promise<void> {
  const removal = await readRemoval(services);
  if (!removal) return;
  const { storage, auth, photos } = services;
  const { storeId, enrolments, includesOutbox } = removal;
  const session = await readSession(services);

  if (includesOutbox) await removeAllStoreData(services, storeId);
  else if (!session) await removeStoreCache(storage, storeId);
  else for (const { id } of enrolments) await removeMemberData(storage, storeId, id);
  if (!session) await photos.files.remove(await photos.files.listIds());
  await writeSession(services, session);

  for (const { id, connectionId } of enrolments) {
    await auth.signOut(connectionId);
    await createPinStorage(services).removePin(id);
  }
  await removeStoredValues(storage, [REMOVAL_KEY]);
}
