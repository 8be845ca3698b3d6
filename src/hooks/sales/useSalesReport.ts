import { buildSalesReport, type Period } from '@marchante/domain';
import { useMemo } from 'react';

import { useLastUncachedDate } from './useLastUncachedDate';
import { useOlderDocuments } from './useOlderDocuments';
import { useDocuments } from '../useDocuments';
import { useIsLoadingDocuments } from '../useSyncStatus';

const PAGE_SIZE = 100;

/** `period` must keep its identity between renders. */
export function useSalesReport(period: Period) {
  const summaries = useDocuments('salesSummaries');
  const isLoadingDocuments = useIsLoadingDocuments();
  const download = useOlderDocuments(
    {
      collection: 'salesSummaries',
      filters: [
        ['businessDate', '>=', period.startDate],
        ['businessDate', '<=', period.endDate],
      ],
      orderBy: ['businessDate', 'asc'],
      limit: PAGE_SIZE,
    },
    period.startDate <= useLastUncachedDate('salesSummaries'),
  );
  const report = useMemo(() => buildSalesReport(summaries, period), [summaries, period]);
  return { ...download, report, isLoading: isLoadingDocuments || download.isLoading };
}
