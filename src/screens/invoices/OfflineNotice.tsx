import { Notice } from '@/components/molecules/Notice';
import { useIsOnline } from '@/hooks/useSyncStatus';
import { useTranslation } from '@/i18n/useTranslation';

export function OfflineNotice({ message }: { message: string }) {
  const { t } = useTranslation();
  return useIsOnline() ? null : (
    <Notice
      tone="warning"
      icon="cloud-off-outline"
      title={t('common.requiresConnection')}
      message={message}
    />
  );
}
