import { formatMoney, getMemberOutboxStatus, listCentsByMethod } from '@marchante/domain';
import { useSyncExternalStore } from 'react';

import { useTranslation } from '@/i18n/useTranslation';
import { getMemberItems } from '@/store/account/sessionStore';

import { useSession, useWorkspace } from '../appContext';
import { usePendingPhotoCount } from '../catalog/usePhotos';
import { useUnfinishedMoneyReader } from '../checkout/useUnfinishedCash';
import { useAction } from '../useAction';
import { useFeedback } from '../useFeedback';
import type { Enrolment } from './useEnrolments';

/** The member's queued and rejected items on this phone. */
export function useMemberOutbox(member: Enrolment) {
  const workspace = useWorkspace();
  const subscribe = (onChange: () => void) => workspace.subscribeToPendingItems(onChange);
  const getItems = () => getMemberItems(workspace, member.id);
  const countItems = (isRejected: boolean) =>
    getItems().filter((item) => item.isRejected === isRejected).length;
  return {
    queuedCount: useSyncExternalStore(subscribe, () => countItems(false)),
    rejectedCount: useSyncExternalStore(subscribe, () => countItems(true)),
    status: useSyncExternalStore(subscribe, () => getMemberOutboxStatus(member, getItems())),
  };
}

/** Signs `member` out of this phone after a confirmation. */
export function useSignOut(member: Enrolment) {
  const { t } = useTranslation();
  const { askConfirmation } = useFeedback();
  const signOut = useSession((state) => state.signOut);
  const { status, queuedCount, rejectedCount } = useMemberOutbox(member);
  const readUnfinishedMoney = useUnfinishedMoneyReader();

  const photoCount = usePendingPhotoCount(member.id);

  const { run, isRunning } = useAction(async () => {
    const money = listCentsByMethod(await readUnfinishedMoney(member.id))
      .map(
        ({ method, amountCents }) =>
          `${formatMoney(amountCents)} (${t(`common.paymentMethods.${method}`)})`,
      )
      .join(', ');
    const isConfirmed = await askConfirmation({
      title: t('account.signOut.title', { name: member.displayName }),
      message: [
        money && t('payment.signOut', { money }),
        t(status === 'empty' ? 'account.signOut.message' : 'account.signOut.cart'),
        queuedCount > 0 && t('account.signOut.undeliverable', { count: queuedCount }),
        rejectedCount > 0 && t('account.signOut.rejected', { count: rejectedCount }),
        photoCount > 0 && t('pictures.signOut', { count: photoCount }),
        t(member.email ? 'account.signOut.needsPassword' : 'account.signOut.needsCode'),
      ]
        .filter(Boolean)
        .join(' '),
      confirmLabel: t('account.signOut.action'),
      isDestructive: true,
    });
    if (isConfirmed) await signOut(member.id);
  });
  return { run, isRunning, blockingItemCount: status === 'pending' ? queuedCount : 0 };
}
