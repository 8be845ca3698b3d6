import { Notice } from '@/components/molecules/Notice';
import { useIsOnline } from '@/hooks/useSyncStatus';
import { useTranslation } from '@/i18n/useTranslation';

/** Says, while the phone is offline, that the team cannot be changed. */
export function ConnectionNotice() {
  const { t } = useTranslation();
  if (useIsOnline()) return null;
  return (
    <Notice
      tone="warning"
      icon="cloud-off-outline"
      title={t('common.requiresConnection')}
      message={t('team.offline')}
    />
  );
}
