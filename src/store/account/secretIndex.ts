// The iOS keychain outlives a reinstall, and cannot list its entries. One entry therefore lists whose token and PIN
// it holds, so that those of a previous installation can be found.
import { z } from 'zod';

import type { Services } from '@/services/types';
import { readStoredValue, STORAGE_PREFIX, writeStoredValue } from '@/sync/storage';

import { createPinStorage } from './pinStorage';
import type { StoredSession } from './storedSession';

const INDEX_KEY = `${STORAGE_PREFIX}secretIndex`;

const indexSchema = z.array(z.object({ id: z.string(), connectionId: z.string() }));

async function replaceIndex(services: Services, session: StoredSession | undefined) {
  const { secretStorage, auth } = services;
  const enrolled = indexSchema.parse(session?.enrolments ?? []);
  const indexed = (await readStoredValue(secretStorage, INDEX_KEY, indexSchema)) ?? [];
  if (JSON.stringify(indexed) === JSON.stringify(enrolled)) return;

  for (const { id, connectionId } of indexed) {
    if (!enrolled.some((member) => member.connectionId === connectionId))
      await auth.signOut(connectionId);
    if (!enrolled.some((member) => member.id === id))
      await createPinStorage(services).removePin(id);
  }
  if (enrolled.length > 0) await writeStoredValue(secretStorage, INDEX_KEY, enrolled);
  else await secretStorage.removeItem(INDEX_KEY);
}

/**
 * Removes the secrets of the indexed members who are not in `session`, and indexes those who are. At launch,
 * call it only after a lost database has been restored from its copy. It never rejects: the next launch repeats it.
 */
export function updateSecretIndex(services: Services, session: StoredSession | undefined) {
  return replaceIndex(services, session).catch(() => undefined);
}
