import { Button } from '@/components/atoms/Button';
import { Notice } from '@/components/molecules/Notice';
import { useSession } from '@/hooks/appContext';
import { useAction } from '@/hooks/useAction';
import { useStoreProfile } from '@/hooks/useDocuments';
import { useFeedback } from '@/hooks/useFeedback';
import { useSyncStatus } from '@/hooks/useSyncStatus';
import { useTranslation } from '@/i18n/useTranslation';

import { NoAccessScreen } from './NoAccessScreen';

/** The store's data stays on the phone until someone confirms its removal. */
export function StoreDeletedScreen() {
  const { t } = useTranslation();
  const { askConfirmation } = useFeedback();
  const store = useStoreProfile().name;
  const queuedCount = useSyncStatus((status) => status.queuedCount);
  const removeStore = useSession((state) => state.removeStore);

  const removal = useAction(async () => {
    const isConfirmed = await askConfirmation({
      title: t('account.storeDeleted.question', { store }),
      message: t('account.storeDeleted.consequence'),
      confirmLabel: t('account.storeDeleted.confirm'),
      isDestructive: true,
    });
    if (isConfirmed) await removeStore();
  });

  return (
    <NoAccessScreen
      icon="store-off-outline"
      title={t('account.storeDeleted.title')}
      message={t('account.storeDeleted.message', { store })}
      footer={<Button label={t('account.storeDeleted.action')} onPress={removal.run} />}
    >
      {queuedCount > 0 && (
        <Notice
          tone="warning"
          title={t('account.storeDeleted.unsent', { count: queuedCount })}
          message={t('account.storeDeleted.unsentHint')}
        />
      )}
    </NoAccessScreen>
  );
}
