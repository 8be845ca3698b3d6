import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/molecules/EmptyState';
import { SkeletonRows } from '@/components/molecules/SkeletonRows';
import { CardList } from '@/components/organisms/CardList';
import { Screen } from '@/components/templates/Screen';
import { useClosedShifts } from '@/hooks/shifts/useShifts';
import { useIsLoadingDocuments } from '@/hooks/useSyncStatus';

import { ShiftRow } from './ShiftRow';

export function ShiftHistoryScreen() {
  const { t } = useTranslation();
  const shifts = useClosedShifts();
  const isLoading = useIsLoadingDocuments();
  return (
    <Screen title={t('shifts.history.title')} layout="fill">
      <CardList
        items={shifts}
        getKey={(shift) => shift.id}
        renderRow={(shift) => <ShiftRow shift={shift} />}
        empty={
          isLoading ? (
            <SkeletonRows />
          ) : (
            <EmptyState
              icon="history"
              title={t('shifts.history.emptyTitle')}
              message={t('shifts.history.emptyMessage')}
            />
          )
        }
      />
    </Screen>
  );
}
