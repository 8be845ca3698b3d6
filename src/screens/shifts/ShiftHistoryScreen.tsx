import { EmptyState } from '@/components/molecules/EmptyState';
import { SkeletonRows } from '@/components/molecules/SkeletonRows';
import { CardList } from '@/components/organisms/CardList';
import { Screen } from '@/components/templates/Screen';
import { useClosedShifts } from '@/hooks/shifts/useShifts';
import { useIsLoadingDocuments } from '@/hooks/useSyncStatus';
import { useTranslation } from '@/i18n/useTranslation';

import { ShiftRow } from './ShiftRow';
import { NoRecentDocuments } from '../shared/NoRecentDocuments';
import { OlderDocumentsFooter } from '../shared/OlderDocumentsFooter';

export function ShiftHistoryScreen() {
  const { t } = useTranslation();
  const list = useClosedShifts();
  const isLoading = useIsLoadingDocuments();

  function renderEmptyState() {
    if (isLoading) return <SkeletonRows />;
    if (!list.isComplete) return <NoRecentDocuments />;
    return (
      <EmptyState
        icon="history"
        title={t('shifts.history.emptyTitle')}
        message={t('shifts.history.emptyMessage')}
      />
    );
  }

  return (
    <Screen title={t('shifts.history.title')} layout="fill">
      <CardList
        items={list.shifts}
        footer={<OlderDocumentsFooter list={list} />}
        getKey={(shift) => shift.id}
        renderRow={(shift) => <ShiftRow shift={shift} />}
        empty={renderEmptyState()}
      />
    </Screen>
  );
}
