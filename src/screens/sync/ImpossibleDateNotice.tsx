import { Notice } from '@/components/molecules/Notice';
import { useSyncStatus } from '@/hooks/useSyncStatus';
import { useTranslation } from '@/i18n/useTranslation';

/** Shown while the phone's date cannot be right, and actions get an estimated time. */
export function ImpossibleDateNotice() {
  const { t } = useTranslation();
  const isEstimated = useSyncStatus((status) => status.clockStatus === 'estimated');
  if (!isEstimated) return null;
  return <Notice tone="warning" icon="calendar-alert-outline" message={t('sync.impossibleDate')} />;
}
