import { getActiveEnrolment } from '@/store/account/storedSession';

import { useSession } from '../appContext';

export type SessionStage =
  | 'signedOut'
  | 'failed'
  | 'storeDeleted'
  | 'locked'
  | 'sessionEnded'
  | 'pinRequired'
  | 'deactivated'
  | 'active';

export function useSessionStage(): SessionStage {
  return useSession(({ session, workspace }) => {
    if (!session) return 'signedOut';
    if (!workspace) return 'failed';
    if (session.isStoreDeleted) return 'storeDeleted';
    if (session.isLocked) return 'locked';
    const member = getActiveEnrolment(session);
    if (member.isSessionEnded) return member.active ? 'sessionEnded' : 'deactivated';
    if (member.pinStatus === 'required') return 'pinRequired';
    return member.active ? 'active' : 'deactivated';
  });
}
