import { buildSalesReport, getBusinessDayStartMs, type Period } from '@marchante/domain';
import { useMemo } from 'react';

import { useWorkspace } from '../appContext';
import { useDocumentQuery } from '../useDocumentQuery';

/** `period` must keep its identity between renders. */
export function useSalesReport(period: Period) {
  const { documents: summaries, ...progress } = useDocumentQuery({
    collection: 'salesSummaries',
    filters: [
      ['businessDate', '>=', period.startDate],
      ['businessDate', '<=', period.endDate],
    ],
    orderBy: ['businessDate', 'asc'],
    oldestMs: getBusinessDayStartMs(period.startDate, useWorkspace().documents),
  });
  const report = useMemo(() => buildSalesReport(summaries, period), [summaries, period]);
  return { ...progress, report };
}
