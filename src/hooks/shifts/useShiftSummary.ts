import { summarizeShifts, type ShiftSummary, type StoreDocument } from '@marchante/domain';

import { useCostReader } from '../reports/useCostReader';
import { usePermission } from '../useAccess';
import { useDocumentQuery } from '../useDocumentQuery';
import { useSyncStatus } from '../useSyncStatus';

/** For a member who may not see profit, and until the costs have downloaded, `profitCents` is null. */
export type VisibleShiftSummary = Omit<ShiftSummary, 'profitCents'> & {
  profitCents: number | null;
  costs: readonly StoreDocument<'shiftCosts'>[];
};

export function useShiftSummary(shifts: readonly StoreDocument<'shifts'>[]): VisibleShiftSummary {
  const mayViewProfit = usePermission('viewProfit');
  // A shift with no cost has no document, so only `isComplete` distinguishes that from a cost that is not loaded.
  const costs = useDocumentQuery(
    {
      collection: 'shiftCosts',
      ids: shifts.map((shift) => shift.id),
      oldestMs: Math.min(...shifts.map((shift) => shift.createdAtMs)),
    },
    { enabled: mayViewProfit },
  );
  const hasDownloaded = useSyncStatus((status) => status.hasDownloaded);
  const summary = summarizeShifts(shifts, costs.documents, useCostReader());
  return mayViewProfit && hasDownloaded && costs.isComplete
    ? { ...summary, costs: costs.documents }
    : { ...summary, profitCents: null, uncostedCents: 0, costs: [] };
}
