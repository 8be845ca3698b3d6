import { AppError } from '@marchante/domain';

import { useMemberOutbox } from '../account/useSignOut';
import { useSession, useWorkspace } from '../appContext';
import { useCallable } from '../useCallable';

export function useAccountDeletion() {
  const { member, storeId, services } = useWorkspace();
  const signOut = useSession((state) => state.signOut);
  const removeStore = useSession((state) => state.removeStore);
  const { queuedCount } = useMemberOutbox(member);
  const deleteAccount = useCallable('deleteAccount');
  const deleteStore = useCallable('deleteStore');

  return {
    /** Renews the sign-in, which `deleteStore` requires to be recent: an unlocked phone is not enough. */
    verifyPassword: (password: string) =>
      services.auth.signIn(member.connectionId, { email: member.email ?? '', password }),
    async deleteStore(): Promise<void> {
      await deleteStore.mutateAsync({ storeId });
      await removeStore();
    },
    async deleteStaffAccount(): Promise<void> {
      if (queuedCount > 0) throw new AppError('outbox_not_empty');
      await deleteAccount.mutateAsync({ memberId: member.id });
      await signOut(member.id);
    },
  };
}
