import { z } from 'zod';

import type { PushService } from '@/services/push/types';

import type { Workspace } from '../Workspace';

const DRAFT_NAME = 'pushCursor';

const cursorSchema = z.object({
  sinceMs: z.number(),
  deliveredAtMs: z.record(z.string(), z.number()),
});

export function createMemberPush(workspace: Workspace): PushService {
  const { services, member, clock, drafts } = workspace;
  return services.createPush({
    backend: workspace,
    memberId: member.id,
    getServerTimeMs: () => clock.getTimeMs(),
    loadCursor: async () => (await drafts.read(DRAFT_NAME, cursorSchema)) ?? null,
    saveCursor: (cursor) => drafts.write(DRAFT_NAME, cursor),
  });
}
