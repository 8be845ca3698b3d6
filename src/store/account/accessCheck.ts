import { getErrorCode, type ErrorCode } from '@marchante/domain';

import type { Unsubscribe } from '@/services/backend/types';
import type { Services } from '@/services/types';
import { RetryingTask } from '@/sync/RetryingTask';

import type { Workspace } from '../Workspace';
import { updateEnrolment, type Enrolment, type StoredSession } from './storedSession';

/** A listener whose token was refused continues without one, and then reports `permission_denied`. */
const ACCESS_ERRORS: (ErrorCode | null)[] = ['session_expired', 'permission_denied'];

type UpdateSession = (update: (session: StoredSession) => StoredSession) => Promise<void>;

/** Runs `check` when the sync reports a new access error, and again with backoff until it resolves. */
export function watchAccessErrors(workspace: Workspace, check: () => Promise<void>): Unsubscribe {
  const task = new RetryingTask(check);
  const unsubscribe = workspace.syncStatus.subscribe((status, previous) => {
    const hasNewError = (['downloadError', 'uploadError'] as const).some(
      (field) => status[field] !== previous[field] && ACCESS_ERRORS.includes(status[field]),
    );
    if (!hasNewError) return;
    // Enabling runs the task.
    task.setEnabled(false);
    task.setEnabled(true);
  });
  return () => {
    unsubscribe();
    task.setEnabled(false);
  };
}

/** An outdated ID token also causes `session_expired`, so only the response to a refresh counts. */
async function isTokenRefused({ auth }: Services, { connectionId }: Enrolment): Promise<boolean> {
  try {
    await auth.refreshIdentity(connectionId);
    return false;
  } catch (error) {
    if (getErrorCode(error) === 'session_expired') return true;
    throw error;
  }
}

/** Ends the session of each member whose token Auth refuses, and then asks the server for the reason. */
export async function checkAccess(
  services: Services,
  { storeId, enrolments }: StoredSession,
  updateSession: UpdateSession,
): Promise<void> {
  async function checkEnrolment(enrolment: Enrolment): Promise<void> {
    const { id: memberId, connectionId } = enrolment;
    if (!enrolment.isSessionEnded && !(await isTokenRefused(services, enrolment))) return;
    await updateSession((session) =>
      updateEnrolment(session, connectionId, { isSessionEnded: true }),
    );

    const { status } = await services
      .getBackend({ connectionId, storeId })
      .callFunction('getAccountStatus', { storeId, memberId });
    await updateSession((session) =>
      status === 'storeDeleted' && session.storeId === storeId
        ? { ...session, isStoreDeleted: true }
        : updateEnrolment(session, connectionId, { active: status === 'active' }),
    );
  }

  await Promise.all(enrolments.map(checkEnrolment));
}
