import { getActiveEnrolment } from '@/store/account/storedSession';

import { useSession } from '../appContext';

export type SessionStage = 'signedOut' | 'locked' | 'pinRequired' | 'deactivated' | 'active';

export function useSessionStage(): SessionStage {
  return useSession(({ session }) => {
    if (!session) return 'signedOut';
    if (session.isLocked) return 'locked';
    const member = getActiveEnrolment(session);
    if (member.pinStatus === 'required') return 'pinRequired';
    return member.active ? 'active' : 'deactivated';
  });
}
