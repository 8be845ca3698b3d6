import { useTranslation } from '@/i18n/useTranslation';

import { EmptyState } from './EmptyState';

/** The state of a search that matches nothing. */
export function NoResults() {
  const { t } = useTranslation();
  return (
    <EmptyState icon="magnify" title={t('common.noResults')} message={t('common.noResultsHint')} />
  );
}
