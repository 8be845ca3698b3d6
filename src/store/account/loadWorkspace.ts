import type { Services } from '@/services/types';
import type { Outbox } from '@/sync/Outbox';
import { PhotoLibrary } from '@/sync/PhotoLibrary';
import { ServerClock } from '@/sync/ServerClock';
import { SyncEngine } from '@/sync/SyncEngine';
import type { SyncContext } from '@/sync/types';

import { Workspace } from '../Workspace';
import { getActiveEnrolment, type StoredSession } from './storedSession';

interface WorkspaceOptions extends Pick<SyncContext, 'getConnection' | 'refreshMember'> {
  services: Services;
  session: StoredSession;
  outbox: Outbox;
}

/** Loads the active member's startup collections from storage. The caller starts the engine. */
export async function loadWorkspace({ session, ...context }: WorkspaceOptions): Promise<Workspace> {
  const { services, outbox } = context;
  const { storeId } = session;
  const member = getActiveEnrolment(session);
  const backend = services.getBackend({ connectionId: member.connectionId, storeId });
  const clock = await ServerClock.load(services);
  const syncContext = { ...context, storeId, clock, active: { member, backend } };
  const engine = new SyncEngine(syncContext);
  const photos = new PhotoLibrary({ ...syncContext, syncStatus: engine.status }, engine.documents);
  await engine.loadStartupCollections();
  return new Workspace({ services, session, member, backend, engine, outbox, clock, photos });
}
