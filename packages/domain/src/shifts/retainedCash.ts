import { getShiftChanges, getShiftReviewReasons } from './shiftTotals';
import { toCents } from '../core/units';
import type { RetainedEffects } from '../definitions/itemType';
import type { DocumentReader } from '../documents/types';
import { getOriginalId, type ItemHeader } from '../shapes/item';

/** Keeps a rejected item's cash in its shift. `cashCents` is negative when it left the drawer. */
export function getRetainedCash(
  item: ItemHeader,
  { shiftId, cashCents }: { shiftId: string | null; cashCents: number },
  documents: DocumentReader,
): RetainedEffects | undefined {
  if (!shiftId || cashCents === 0) return undefined;
  const delta = {
    unmatchedCashCents: toCents(cashCents),
    activity: { id: getOriginalId(item), type: 'rejectedItem' as const, amountCents: cashCents },
  };
  return {
    changes: getShiftChanges(item, shiftId, delta, documents),
    reviewReasons: ['rejected_with_cash', ...getShiftReviewReasons(shiftId, documents)],
  };
}
