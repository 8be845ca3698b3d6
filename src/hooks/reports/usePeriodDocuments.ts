import { getBusinessDayStartMs, getPeriodTimes, type Period } from '@marchante/domain';

import { useWorkspace } from '../appContext';
import { useDocumentQuery } from '../useDocumentQuery';

/** The summaries or expenses of the days from `startDate` to `endDate`. */
export function useDatedDocuments<Name extends 'salesSummaries' | 'expenses'>(
  collection: Name,
  { startDate, endDate }: Pick<Period, 'startDate' | 'endDate'>,
  options?: { enabled: boolean },
) {
  return useDocumentQuery(
    {
      collection,
      filters: [
        ['businessDate', '>=', startDate],
        ['businessDate', '<=', endDate],
      ],
      orderBy: ['businessDate', 'asc'],
      oldestMs: getBusinessDayStartMs(startDate, useWorkspace().documents),
    },
    options,
  );
}

/** The shifts that were opened in `period`, newest first. */
export function usePeriodShifts(period: Period) {
  const { startMs, endMs } = getPeriodTimes(period, useWorkspace().documents);
  return useDocumentQuery({
    collection: 'shifts',
    filters: [
      ['createdAtMs', '>=', startMs],
      ['createdAtMs', '<', endMs],
    ],
    oldestMs: startMs,
  });
}
