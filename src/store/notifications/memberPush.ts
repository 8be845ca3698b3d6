import { z } from 'zod';

import type { PushService } from '@/services/push/types';
import { readStoredValue, writeStoredValue } from '@/sync/storage';

import type { Workspace } from '../Workspace';

const cursorSchema = z.object({
  sinceMs: z.number(),
  deliveredAtMs: z.record(z.string(), z.number()),
});

export function createMemberPush(workspace: Workspace): PushService {
  const { services, backend, member, clock } = workspace;
  const storageKey = workspace.getDraftKey('pushCursor');
  return services.createPush({
    backend,
    memberId: member.id,
    getServerTimeMs: () => clock.getTimeMs(),
    loadCursor: async () =>
      (await readStoredValue(services.storage, storageKey, cursorSchema)) ?? null,
    saveCursor: (cursor) => writeStoredValue(services.storage, storageKey, cursor),
  });
}
