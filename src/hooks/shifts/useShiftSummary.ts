import { summarizeShifts, type ShiftSummary, type StoreDocument } from '@marchante/domain';

import { usePermission } from '../useAccess';
import { useDocumentQuery } from '../useDocumentQuery';
import { useSyncStatus } from '../useSyncStatus';

/** `profitCents` is null for a member who may not see it, and until the costs have downloaded. */
export type VisibleShiftSummary = Omit<ShiftSummary, 'profitCents'> & {
  profitCents: number | null;
};

export function useShiftSummary(shifts: readonly StoreDocument<'shifts'>[]): VisibleShiftSummary {
  const mayViewProfit = usePermission('viewProfit');
  // A shift with no cost has no document, so only `isComplete` tells that from a cost that is not loaded.
  const costs = useDocumentQuery(
    {
      collection: 'shiftCosts',
      ids: shifts.map((shift) => shift.id),
      oldestMs: Math.min(...shifts.map((shift) => shift.createdAtMs)),
    },
    { enabled: mayViewProfit },
  );
  const hasDownloaded = useSyncStatus((status) => status.hasDownloaded);
  const summary = summarizeShifts(shifts, costs.documents);
  return mayViewProfit && hasDownloaded && costs.isComplete
    ? summary
    : { ...summary, profitCents: null };
}
