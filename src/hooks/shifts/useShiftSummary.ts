import { summarizeShifts, type ShiftSummary, type StoreDocument } from '@marchante/domain';

import { usePermission } from '../useAccess';
import { useDocuments } from '../useDocuments';
import { useSyncStatus } from '../useSyncStatus';

/** `profitCents` is null for a member who may not see it, and until the costs have downloaded. */
export type VisibleShiftSummary = Omit<ShiftSummary, 'profitCents'> & {
  profitCents: number | null;
};

export function useShiftSummary(shifts: readonly StoreDocument<'shifts'>[]): VisibleShiftSummary {
  const summary = summarizeShifts(shifts, useDocuments('shiftCosts'));
  const mayViewProfit = usePermission('viewProfit');
  const hasCosts = useSyncStatus((status) => status.hasDownloaded);
  return mayViewProfit && hasCosts ? summary : { ...summary, profitCents: null };
}
