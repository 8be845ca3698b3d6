import { buildSalesReport, type Period } from '@marchante/domain';
import { useMemo } from 'react';

import { useCostReader } from '../reports/useCostReader';
import { useDatedDocuments } from '../reports/usePeriodDocuments';

/** `period` must keep its identity between renders. */
export function useSalesReport(period: Period) {
  const reader = useCostReader();
  const { documents: summaries, ...progress } = useDatedDocuments('salesSummaries', period);
  const report = useMemo(
    () => buildSalesReport(summaries, period, reader),
    [summaries, period, reader],
  );
  return { ...progress, summaries, report };
}
