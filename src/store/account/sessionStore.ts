import { AppError, getMemberOutboxStatus } from '@marchante/domain';
import PQueue from 'p-queue';
import { createStore } from 'zustand/vanilla';

import type { Services } from '@/services/types';
import { Outbox } from '@/sync/Outbox';
import { readStoredValue, runStorageWrite, writeStoredValue } from '@/sync/storage';

import type { Workspace } from '../Workspace';
import { fetchMember, registerPhone } from './enrolmentRequests';
import { loadWorkspace } from './loadWorkspace';
import { createPinStorage } from './pinStorage';
import { removeAllStoreData, removeMemberData, removeStoreCache } from './removeStoredData';
import type { SessionState } from './sessionState';
import {
  enrolmentSchema,
  findEnrolment,
  getActiveEnrolment,
  lockIfShared,
  mergeMember,
  removeEnrolment,
  SESSION_KEY,
  storedSessionSchema,
  upsertEnrolment,
  type Enrolment,
  type StoredSession,
} from './storedSession';

export type { SessionState };
export type SessionStore = ReturnType<typeof createSessionStore>;

export const getMemberItems = (workspace: Workspace, memberId: string) =>
  workspace.getPendingItems().filter((item) => item.authorId === memberId);

/** A workspace is bound to one member's connection and permissions. */
const getWorkspaceKey = ({ id, connectionId, claimsVersion }: Enrolment) =>
  `${id}/${connectionId}/${claimsVersion}`;

export function createSessionStore(services: Services) {
  const { storage, auth } = services;
  const pins = createPinStorage(services);
  // A change can replace the sync engine, so changes run one at a time.
  const changeQueue = new PQueue({ concurrency: 1 });
  let openWorkspaceKey: string | undefined;
  // The members of a phone share one outbox, so it outlives each workspace.
  let openOutbox: Outbox | undefined;

  return createStore<SessionState>((set, get) => {
    const loadOutbox = async (storeId: string) => openOutbox ?? Outbox.load(services, storeId);

    /** Queues `change`, which is skipped when nobody is signed in. */
    const changeSession = (
      change: (session: StoredSession, workspace: Workspace) => Promise<void>,
    ) =>
      changeQueue.add(async () => {
        const { session, workspace } = get();
        if (session && workspace) await change(session, workspace);
      });

    function getConnection(memberId: string) {
      const { session } = get();
      const member = findEnrolment(session, memberId);
      if (!session || !member) return undefined;
      const { connectionId } = member;
      return { member, backend: services.getBackend({ connectionId, storeId: session.storeId }) };
    }

    async function openSession(session: StoredSession): Promise<void> {
      const workspaceKey = getWorkspaceKey(getActiveEnrolment(session));
      if (workspaceKey === openWorkspaceKey) return set({ session });

      await get().workspace?.close();
      const outbox = await loadOutbox(session.storeId);
      const workspace = await loadWorkspace({
        services,
        session,
        outbox,
        getConnection,
        refreshMember,
      });
      // A failed write is repeated by the next change of a member, or by the refresh on activation.
      const handleMembersChange = () => void refreshOtherMembers().catch(() => undefined);
      workspace.addCleanup(workspace.documents.subscribe('members', handleMembersChange));
      openOutbox = outbox;
      openWorkspaceKey = workspaceKey;
      workspace.addCleanup(() => (openWorkspaceKey = undefined));
      set({ isLoaded: true, session, workspace });
      void workspace.start();
    }

    async function saveSession(session: StoredSession | undefined): Promise<void> {
      if (session === get().session) return;
      if (session) {
        await writeStoredValue(storage, SESSION_KEY, session);
        return openSession(session);
      }
      await runStorageWrite(storage.removeItem(SESSION_KEY));
      await get().workspace?.close();
      openOutbox = undefined;
      set({ session: undefined, workspace: undefined });
    }

    async function refreshMember(memberId: string): Promise<void> {
      const enrolment = findEnrolment(get().session, memberId);
      if (!enrolment) return;
      const { member } = await fetchMember(services, enrolment.connectionId);
      await changeSession(async (session) => {
        // The app can have closed the workspace during the request, and it must then stay closed.
        if (openWorkspaceKey) await saveSession(mergeMember(session, member));
      });
    }

    /** Applies the cached member documents, so that an edit also holds after an offline switch. */
    function refreshOtherMembers(): Promise<void> {
      return changeSession((session, { documents }) =>
        saveSession(
          session.enrolments
            .filter(({ id }) => id !== session.activeMemberId)
            .map(({ id }) => documents.getDocument('members', id))
            .reduce(mergeMember, session),
        ),
      );
    }

    async function removeSecrets({ id, connectionId }: Enrolment): Promise<void> {
      await Promise.all([auth.signOut(connectionId), pins.removePin(id)]);
    }

    return {
      isLoaded: false,
      session: undefined,
      workspace: undefined,

      restoreSession: () =>
        changeQueue.add(async () => {
          const session = await readStoredValue(storage, SESSION_KEY, storedSessionSchema);
          if (session) await openSession(lockIfShared(session));
          else set({ isLoaded: true });
        }),

      enrolMember: (connectionId, options) =>
        changeQueue.add(async () => {
          const { storeId, email, member, backend } = await fetchMember(services, connectionId);
          const { session } = get();
          if (session && session.storeId !== storeId) throw new AppError('other_store');
          const previous = findEnrolment(session, member.id);

          // A deactivated member can sign in again only to upload what this phone already holds.
          const outbox = await loadOutbox(storeId);
          const registration = member.active
            ? await registerPhone(backend, outbox.getPhoneId())
            : previous && session;
          if (!registration) throw new AppError('member_inactive');
          if (member.active) await outbox.saveRegistration(member.id, registration.phoneLetter);

          const pinStatus = options?.requiresNewPin ? 'required' : previous?.pinStatus;
          const enrolments = session?.enrolments ?? [];
          await saveSession(
            upsertEnrolment(
              { ...registration, storeId, enrolments, activeMemberId: member.id, isLocked: false },
              enrolmentSchema.parse({ ...member, connectionId, email, pinStatus }),
            ),
          );
          if (previous && previous.connectionId !== connectionId)
            await auth.signOut(previous.connectionId);
        }),

      activateMember: (activeMemberId) =>
        changeSession((session) => saveSession({ ...session, activeMemberId, isLocked: false })),

      lockPhone: () => changeSession((session) => saveSession({ ...session, isLocked: true })),

      savePin: (pin) =>
        changeSession(async (session) => {
          const member = getActiveEnrolment(session);
          await pins.savePin(member.id, pin);
          await saveSession(upsertEnrolment(session, { ...member, pinStatus: 'set' }));
        }),

      verifyPin: (memberId, pin) => changeQueue.add(() => pins.verifyPin(memberId, pin)),

      signOut: (memberId) =>
        changeSession(async (session, workspace) => {
          const member = findEnrolment(session, memberId);
          if (!member) return;
          if (getMemberOutboxStatus(member, getMemberItems(workspace, memberId)) === 'pending')
            throw new AppError('outbox_not_empty');

          const nextSession = removeEnrolment(session, memberId);
          await saveSession(nextSession);
          await removeSecrets(member);
          if (nextSession) await removeMemberData(storage, session.storeId, memberId);
          else await removeStoreCache(storage, session.storeId);
        }),

      removeStore: () =>
        changeSession(async ({ storeId, enrolments }) => {
          await saveSession(undefined);
          await Promise.all(enrolments.map(removeSecrets));
          await removeAllStoreData(storage, storeId);
        }),
    };
  });
}
