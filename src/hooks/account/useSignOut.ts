import { getMemberOutboxStatus } from '@marchante/domain';
import { useSyncExternalStore } from 'react';
import { useTranslation } from 'react-i18next';

import { getMemberItems } from '@/store/account/sessionStore';

import { useSession, useWorkspace } from '../appContext';
import { useAction } from '../useAction';
import { useFeedback } from '../useFeedback';
import type { Enrolment } from './useEnrolments';

/** The member's queued and rejected items on this phone. */
export function useMemberOutbox(member: Enrolment) {
  const workspace = useWorkspace();
  const subscribe = (onChange: () => void) => workspace.subscribeToPendingItems(onChange);
  const getItems = () => getMemberItems(workspace, member.id);
  return {
    itemCount: useSyncExternalStore(subscribe, () => getItems().length),
    status: useSyncExternalStore(subscribe, () => getMemberOutboxStatus(member, getItems())),
  };
}

/** Signs `member` out of this phone after a confirmation. */
export function useSignOut(member: Enrolment) {
  const { t } = useTranslation();
  const { askConfirmation } = useFeedback();
  const signOut = useSession((state) => state.signOut);
  const { status, itemCount } = useMemberOutbox(member);

  const { run, isRunning } = useAction(async () => {
    const isConfirmed = await askConfirmation({
      title: t('account.signOut.title', { name: member.displayName }),
      message: [
        status === 'undeliverable'
          ? t('account.signOut.undeliverable', { count: itemCount })
          : t('account.signOut.message'),
        t(member.email ? 'account.signOut.needsPassword' : 'account.signOut.needsCode'),
      ].join(' '),
      confirmLabel: t('account.signOut.action'),
      isDestructive: true,
    });
    if (isConfirmed) await signOut(member.id);
  });
  return { run, isRunning, blockingItemCount: status === 'pending' ? itemCount : 0 };
}
