import { findEnrolment, type Enrolment } from '@/store/account/storedSession';

import { useSession, useWorkspace } from '../appContext';
import { useSyncStatus } from '../useSyncStatus';

export type { Enrolment };

/** The members who are signed in on this phone, by name. */
export function useEnrolments(): Enrolment[] {
  const enrolments = useSession((state) => state.session?.enrolments) ?? [];
  return [...enrolments].sort((first, second) =>
    first.displayName.localeCompare(second.displayName),
  );
}

/** Unlike `workspace.member`, this follows the changes that keep the workspace, such as `pinStatus`. */
export function useActiveEnrolment(): Enrolment {
  const { member } = useWorkspace();
  return useSession((state) => findEnrolment(state.session, member.id)) ?? member;
}

/**
 * The member whose token the server refused: the active one, or the author of a blocked item. `enrolment` is
 * undefined for an author who has signed out since.
 */
export function useExpiredMember(): { memberId: string; enrolment: Enrolment | undefined } {
  const workspace = useWorkspace();
  const blockedAuthorId = useSyncStatus(({ downloadError, uploadError }) =>
    downloadError !== 'session_expired' && uploadError === 'session_expired'
      ? workspace.getPendingItems().find((item) => item.lastError === 'session_expired')?.authorId
      : undefined,
  );
  const memberId = blockedAuthorId ?? workspace.member.id;
  return { memberId, enrolment: useSession((state) => findEnrolment(state.session, memberId)) };
}
