import { registerPhone } from '@/store/account/enrolmentRequests';

import { useActiveEnrolment, useEnrolments } from '../account/useEnrolments';
import { useSession, useWorkspace } from '../appContext';

/** Returns the action that registers this phone again for `authorIds`, with their stored tokens. */
export function usePhoneRegistration(): (authorIds: Set<string>) => Promise<void> {
  const workspace = useWorkspace();
  const { services, storeId } = workspace;
  const enrolMember = useSession((state) => state.enrolMember);
  const activeMember = useActiveEnrolment();
  const otherMembers = useEnrolments().filter(({ id, active }) => active && id !== activeMember.id);

  return async (authorIds) => {
    // Enrolling also stores the phone's letter, which is new if the server had no record of the phone.
    await enrolMember(activeMember.connectionId);
    for (const { connectionId } of otherMembers.filter(({ id }) => authorIds.has(id)))
      await registerPhone(services.getBackend({ connectionId, storeId }), workspace.getPhoneId());
  };
}
