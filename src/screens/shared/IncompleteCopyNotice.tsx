import { Notice } from '@/components/molecules/Notice';
import { useIsCopyIncomplete } from '@/hooks/useSyncStatus';
import { useTranslation } from '@/i18n/useTranslation';

/** Renders nothing once the phone has downloaded every collection. */
export function IncompleteCopyNotice() {
  const { t } = useTranslation();
  if (!useIsCopyIncomplete()) return null;
  return <Notice icon="cloud-download-outline" message={t('sync.incompleteCopy')} />;
}
