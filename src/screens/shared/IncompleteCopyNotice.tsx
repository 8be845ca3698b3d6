import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/molecules/Notice';
import { useIsCopyIncomplete } from '@/hooks/useSyncStatus';

/** Renders nothing once the phone has downloaded every collection. */
export function IncompleteCopyNotice() {
  const { t } = useTranslation();
  if (!useIsCopyIncomplete()) return null;
  return <Notice icon="cloud-download-outline" message={t('sync.incompleteCopy')} />;
}
