import {
  getReadScope,
  listShiftActivity,
  type ShiftActivitySources,
  type StoreDocument,
} from '@marchante/domain';
import { useMemo } from 'react';

import type { QueryFilter } from '@/services/backend/types';

import { useWorkspace } from '../appContext';
import { useOlderDocuments } from '../sales/useOlderDocuments';
import { useDocuments } from '../useDocuments';

/** Downloads the shift's documents when it is older than the phone's history of `collection`. */
function useShiftDownload(
  collection: keyof ShiftActivitySources,
  shift: StoreDocument<'shifts'>,
  otherFilters: QueryFilter[] = [],
) {
  const workspace = useWorkspace();
  return useOlderDocuments(
    {
      collection,
      filters: [['shiftId', '==', shift.id], ...otherFilters],
      orderBy: ['createdAtMs', 'desc'],
    },
    getReadScope(collection, workspace.member.permissions) !== 'none' &&
      shift.createdAtMs < workspace.getHistoryStartMs(collection),
  );
}

export function useShiftActivity(shift: StoreDocument<'shifts'>) {
  const downloads = [
    useShiftDownload('sales', shift, [['isLate', '==', true]]),
    useShiftDownload('saleReturns', shift),
    useShiftDownload('cashMovements', shift),
    useShiftDownload('creditMovements', shift),
  ];
  const sales = useDocuments('sales');
  const saleReturns = useDocuments('saleReturns');
  const cashMovements = useDocuments('cashMovements');
  const creditMovements = useDocuments('creditMovements');
  const activity = useMemo(
    () => listShiftActivity(shift.id, { sales, saleReturns, cashMovements, creditMovements }),
    [shift.id, sales, saleReturns, cashMovements, creditMovements],
  );
  const failedDownloads = downloads.filter((download) => download.error);
  return {
    activity,
    isLoading: downloads.some((download) => download.isLoading),
    error: failedDownloads[0]?.error,
    refetch: () => failedDownloads.forEach((download) => download.refetch()),
  };
}
