import { summarizeShifts, type ShiftSummary, type StoreDocument } from '@marchante/domain';

import { usePermission } from '../useAccess';
import { useDocuments } from '../useDocuments';
import { useIsLoadingDocuments } from '../useSyncStatus';

/** `profitCents` is null for a member who may not see it, and while the costs load. */
export type VisibleShiftSummary = Omit<ShiftSummary, 'profitCents'> & {
  profitCents: number | null;
};

export function useShiftSummary(shifts: readonly StoreDocument<'shifts'>[]): VisibleShiftSummary {
  const summary = summarizeShifts(shifts, useDocuments('shiftCosts'));
  const mayViewProfit = usePermission('viewProfit');
  const isLoading = useIsLoadingDocuments();
  return mayViewProfit && !isLoading ? summary : { ...summary, profitCents: null };
}
