import { AppError, getMemberOutboxStatus } from '@marchante/domain';
import PQueue from 'p-queue';
import { createStore } from 'zustand/vanilla';

import type { Services } from '@/services/types';
import { reconcileBackup } from '@/sync/durableStorage';
import { Outbox } from '@/sync/Outbox';

import type { Workspace } from '../Workspace';
import { checkAccess, watchAccessErrors } from './accessCheck';
import { fetchMember, registerPhone, registerPhoneForUploads } from './enrolmentRequests';
import { loadWorkspace } from './loadWorkspace';
import { createPinStorage } from './pinStorage';
import { updateSecretIndex } from './secretIndex';
import type { SessionState } from './sessionState';
import {
  finishRemoval,
  readSession,
  startRemoval,
  writeSession,
  type Removal,
} from './sessionStorage';
import {
  enrolmentSchema,
  findEnrolment,
  getActiveEnrolment,
  lockIfShared,
  mergeMember,
  removeEnrolments,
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
  const pins = createPinStorage(services);
  // A change can replace the sync engine, so changes run one at a time.
  const changeQueue = new PQueue({ concurrency: 1 });
  let openWorkspaceKey: string | undefined;
  // The members of a phone share one outbox, so it outlives each workspace.
  let openOutbox: Outbox | undefined;

  return createStore<SessionState>((set, get) => {
    const loadOutbox = async (storeId: string) => openOutbox ?? Outbox.load(services, storeId);

    /** Queues `change`, which is skipped when no workspace is loaded. */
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
      if (!session || !member || member.isSessionEnded) return undefined;
      const { connectionId } = member;
      return { member, backend: services.getBackend({ connectionId, storeId: session.storeId }) };
    }

    async function startWorkspace(session: StoredSession): Promise<void> {
      const outbox = await loadOutbox(session.storeId);
      const workspace = await loadWorkspace({
        services,
        session,
        outbox,
        getConnection,
        refreshMember,
      });
      // A failed write is repeated by the next change of the session.
      const handleMembersChange = () => void refreshOtherMembers(workspace).catch(() => undefined);
      workspace.addCleanup(workspace.documents.subscribe('members', handleMembersChange));
      workspace.addCleanup(
        watchAccessErrors(workspace, () =>
          checkAccess(services, get().session ?? session, applyServerChange),
        ),
      );
      openOutbox = outbox;
      openWorkspaceKey = getWorkspaceKey(getActiveEnrolment(session));
      workspace.addCleanup(() => (openWorkspaceKey = undefined));
      set({ session, workspace });
      void workspace.start();
    }

    /** Makes `session` the current one. When its workspace fails to load, there is none until `restoreSession`. */
    async function openSession(session: StoredSession | undefined): Promise<void> {
      if (session && getWorkspaceKey(getActiveEnrolment(session)) === openWorkspaceKey)
        return set({ session });
      try {
        await get().workspace?.close();
        if (session) return await startWorkspace(session);
      } catch (error) {
        set({ session, workspace: undefined });
        throw error;
      }
      openOutbox = undefined;
      set({ session: undefined, workspace: undefined });
    }

    async function saveSession(session: StoredSession): Promise<void> {
      await writeSession(services, session);
      await openSession(session);
    }

    /** The server's decision applies even when a full phone cannot store it. */
    function applyServerChange(update: (session: StoredSession) => StoredSession): Promise<void> {
      return changeSession(async (session) => {
        const nextSession = update(session);
        // The app can have closed the workspace during the request, and it must then stay closed.
        if (nextSession === session || !openWorkspaceKey) return;
        await writeSession(services, nextSession).finally(() => openSession(nextSession));
      });
    }

    async function refreshMember(memberId: string): Promise<void> {
      const connection = getConnection(memberId);
      if (!connection) return;
      const { member } = await fetchMember(services, connection.member.connectionId);
      await applyServerChange((session) => mergeMember(session, member));
    }

    /** Applies the cached member documents, so that an edit also applies after an offline switch. */
    function refreshOtherMembers({ documents }: Workspace): Promise<void> {
      return applyServerChange((session) =>
        session.enrolments
          .filter(({ id }) => id !== session.activeMemberId)
          .map(({ id }) => documents.getDocument('members', id))
          .reduce(mergeMember, session),
      );
    }

    async function removeMembers(session: StoredSession, removal: Removal): Promise<void> {
      await startRemoval(services, removal);
      const nextSession = removeEnrolments(session, removal.enrolments);
      await openSession(nextSession).finally(() => finishRemoval(services));
      await updateSecretIndex(services, nextSession);
    }

    return {
      session: undefined,
      workspace: undefined,

      restoreSession: () =>
        changeQueue.add(async () => {
          await reconcileBackup(services);
          // The other members must be able to sell. The next launch or enrolment tries again.
          await finishRemoval(services).catch(() => undefined);
          const session = await readSession(services);
          await Promise.all([
            updateSecretIndex(services, session),
            openSession(session && lockIfShared(session)),
          ]);
        }),

      enrolMember: (connectionId, options) =>
        changeQueue.add(async () => {
          await finishRemoval(services);
          const { storeId, email, member, backend } = await fetchMember(services, connectionId);
          const { session } = get();
          if (session && session.storeId !== storeId) throw new AppError('other_store');
          const previous = findEnrolment(session, member.id);
          const outbox = await loadOutbox(storeId);

          // A deactivated member can sign in again only to upload what this phone already holds.
          const hasItems = [...outbox.getItems()].some((item) => item.authorId === member.id);
          if (!member.active && !previous && !hasItems) throw new AppError('member_inactive');
          const registration = member.active
            ? await registerPhone(backend, outbox.getPhoneId())
            : await registerPhoneForUploads(backend, outbox.getPhoneId(), session);
          await outbox.saveRegistration(member.id, registration.phoneLetter);

          const pinStatus = options?.requiresNewPin ? 'required' : previous?.pinStatus;
          await saveSession(
            upsertEnrolment(
              {
                ...registration,
                storeId,
                enrolments: session?.enrolments ?? [],
                activeMemberId: member.id,
                isLocked: false,
                isStoreDeleted: false,
              },
              enrolmentSchema.parse({ ...member, connectionId, email, pinStatus }),
            ),
          );
          if (previous && previous.connectionId !== connectionId)
            await services.auth.signOut(previous.connectionId);
          await updateSecretIndex(services, get().session);
        }),

      activateMember: (activeMemberId) =>
        changeSession((session) => saveSession({ ...session, activeMemberId, isLocked: false })),

      lockPhone: () => changeSession((session) => saveSession({ ...session, isLocked: true })),

      lockSharedPhone: () => set(({ session }) => ({ session: session && lockIfShared(session) })),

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
          await removeMembers(session, {
            storeId: session.storeId,
            enrolments: [member],
            includesOutbox: false,
          });
        }),

      removeStore: () =>
        changeSession((session) => {
          const { storeId, enrolments } = session;
          return removeMembers(session, { storeId, enrolments, includesOutbox: true });
        }),
    };
  });
}
