import { Notice } from '@/components/molecules/Notice';
import { useIsOnline } from '@/hooks/useSyncStatus';
import { useTranslation } from '@/i18n/useTranslation';

/** Warns, while offline, that store-wide totals can lack the sales of other phones. */
export function OfflineTotalsNotice() {
  const { t } = useTranslation();
  if (useIsOnline()) return null;
  return <Notice tone="warning" icon="cloud-off-outline" message={t('sales.offlineTotals')} />;
}
