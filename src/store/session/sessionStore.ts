import { AppError, PROFILE_ID } from '@marchante/domain';
import PQueue from 'p-queue';
import { createStore } from 'zustand/vanilla';

import type { Services } from '@/services/types';
import { Outbox } from '@/sync/Outbox';
import { ServerClock } from '@/sync/ServerClock';
import { readStoredValue, runStorageWrite, writeStoredValue } from '@/sync/storage';
import { SyncEngine } from '@/sync/SyncEngine';

import { Workspace } from '../Workspace';
import {
  enrolmentSchema,
  SESSION_KEY,
  storedSessionSchema,
  type Enrolment,
  type StoredSession,
} from './storedSession';

export interface SessionState {
  isLoaded: boolean;
  session: StoredSession | undefined;
  /** The active member's workspace. Undefined while nobody is signed in. */
  workspace: Workspace | undefined;
  /** Opens the stored session. Needs no connection. */
  restoreSession(): Promise<void>;
  /** Enrols the user who just signed in on `connectionId`, and makes them the active member. */
  enrolMember(connectionId: string): Promise<void>;
  activateMember(memberId: string): Promise<void>;
  /** Signs out every member. Refuses while the outbox holds items. */
  signOut(): Promise<void>;
}

export type SessionStore = ReturnType<typeof createSessionStore>;

export function createSessionStore(services: Services) {
  // Each change replaces the sync engine, so changes run one at a time.
  const changeQueue = new PQueue({ concurrency: 1 });

  return createStore<SessionState>((set, get) => {
    const getBackend = (connectionId: string, storeId: string) =>
      services.getBackend({ connectionId, storeId });
    const loadOutbox = async (storeId: string) =>
      get().workspace?.outbox ?? Outbox.load(services, storeId);

    function getConnection(memberId: string) {
      const { session } = get();
      const member = session?.enrolments.find((enrolment) => enrolment.id === memberId);
      return (
        session && member && { member, backend: getBackend(member.connectionId, session.storeId) }
      );
    }

    async function openWorkspace(session: StoredSession): Promise<void> {
      const { storeId } = session;
      const member = session.enrolments.find(
        (enrolment) => enrolment.id === session.activeMemberId,
      );
      if (!member) throw new Error(`activeMemberId ${session.activeMemberId} has no enrolment`);

      await get().workspace?.close();
      const [outbox, clock] = await Promise.all([loadOutbox(storeId), ServerClock.load(services)]);
      const active = { member, backend: getBackend(member.connectionId, storeId) };
      const engine = new SyncEngine({
        services,
        storeId,
        outbox,
        clock,
        active,
        getConnection,
        refreshMember,
      });
      await engine.loadStartupCollections();
      set({
        isLoaded: true,
        session,
        workspace: new Workspace({ services, session, ...active, engine, outbox, clock }),
      });
      void engine.start();
    }

    async function saveAndOpen(session: StoredSession): Promise<void> {
      await writeStoredValue(services.storage, SESSION_KEY, session);
      await openWorkspace(session);
    }

    async function fetchEnrolment(
      connectionId: string,
    ): Promise<{ storeId: string; enrolment: Enrolment }> {
      const { userId, email, claims } = await services.auth.refreshIdentity(connectionId);
      if (!claims) throw new AppError('store_missing');
      const member = await getBackend(connectionId, claims.storeId).getDocument('members', userId);
      if (!member) throw new AppError('store_missing');
      return {
        storeId: claims.storeId,
        enrolment: enrolmentSchema.parse({ ...member, connectionId, email }),
      };
    }

    async function refreshMember(memberId: string): Promise<void> {
      const connectionId = getConnection(memberId)?.member.connectionId;
      if (!connectionId) return;
      const { enrolment } = await fetchEnrolment(connectionId);
      await changeQueue.add(async () => {
        const { session } = get();
        const previous = getConnection(memberId)?.member;
        if (!session || !previous || enrolment.claimsVersion <= previous.claimsVersion) return;
        await saveAndOpen({
          ...session,
          enrolments: replaceEnrolment(session.enrolments, enrolment),
        });
      });
    }

    return {
      isLoaded: false,
      session: undefined,
      workspace: undefined,

      restoreSession: () =>
        changeQueue.add(async () => {
          const session = await readStoredValue(services.storage, SESSION_KEY, storedSessionSchema);
          if (session) await openWorkspace(session);
          else set({ isLoaded: true });
        }),

      enrolMember: (connectionId) =>
        changeQueue.add(async () => {
          const { storeId, enrolment } = await fetchEnrolment(connectionId);
          const { session } = get();
          if (session && session.storeId !== storeId) throw new AppError('other_store');

          const backend = getBackend(connectionId, storeId);
          const phoneId = (await loadOutbox(storeId)).getPhoneId();
          const { letter } = await backend.callFunction('registerPhone', { phoneId });
          const fallbackProfile = await backend.getDocument('profile', PROFILE_ID);
          if (!fallbackProfile) throw new AppError('store_missing');

          const enrolments = replaceEnrolment(session?.enrolments ?? [], enrolment);
          await saveAndOpen({
            storeId,
            phoneLetter: letter,
            fallbackProfile,
            enrolments,
            activeMemberId: enrolment.id,
          });
        }),

      activateMember: (activeMemberId) =>
        changeQueue.add(async () => {
          const { session } = get();
          if (session) await saveAndOpen({ ...session, activeMemberId });
        }),

      signOut: () =>
        changeQueue.add(async () => {
          const { session, workspace } = get();
          if (!session || !workspace) return;
          const { queuedCount, rejectedCount } = workspace.outbox.getCounts();
          if (queuedCount + rejectedCount > 0) throw new AppError('outbox_not_empty');

          await runStorageWrite(services.storage.removeItem(SESSION_KEY));
          await workspace.close();
          set({ session: undefined, workspace: undefined });
          await Promise.all(
            session.enrolments.map((enrolment) => services.auth.signOut(enrolment.connectionId)),
          );
        }),
    };
  });
}

function replaceEnrolment(enrolments: Enrolment[], enrolment: Enrolment): Enrolment[] {
  return [...enrolments.filter(({ id }) => id !== enrolment.id), enrolment];
}
