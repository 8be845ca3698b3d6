import { calculateNetResult, type Period } from '@marchante/domain';
import { useMemo } from 'react';

import { useCostReader } from './useCostReader';
import { useDatedDocuments, usePeriodShifts } from './usePeriodDocuments';
import { combineProgress } from '../useDocumentQuery';

/** "Te quedó" and the documents behind it. `period` must keep its identity between renders. */
export function useNetResult(period: Period) {
  const reader = useCostReader();
  const summaries = useDatedDocuments('salesSummaries', period);
  const expenses = useDatedDocuments('expenses', period);
  const shifts = usePeriodShifts(period);
  const sources = useMemo(
    () => ({
      summaries: summaries.documents,
      expenses: expenses.documents,
      shifts: shifts.documents,
    }),
    [summaries.documents, expenses.documents, shifts.documents],
  );
  const result = useMemo(
    () => calculateNetResult(sources, period, reader),
    [sources, period, reader],
  );
  return { ...combineProgress([summaries, expenses, shifts]), sources, result };
}
