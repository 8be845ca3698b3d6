import { EmptyState } from '@/components/molecules/EmptyState';
import { useTranslation } from '@/i18n/useTranslation';

/** The empty state of a list whose older rows have not loaded. */
export function NoRecentDocuments() {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon="history"
      title={t('common.older.noneRecent')}
      message={t('common.older.hint')}
    />
  );
}
