import { z } from 'zod';

import { getRetainedCash } from './retainedCash';
import { getPayingShiftRejection, getShiftReviewReasons } from './shiftTotals';
import { idSchema } from '../core/fieldSchemas';
import { amountSchema } from '../core/units';
import { couldAuthorHold } from '../definitions/authorRole';
import type { DocumentReader } from '../documents/types';
import type { Item } from '../shapes/item';

// The shift rules that the void of a sale and the void of a customer payment share.

export const voidInputSchema = z.object({
  /** From `getVoidShiftId` on the phone, where the cash was handed over. */
  shiftId: idSchema.nullable(),
  /** The cash that was handed over. Null in an item from format 1. */
  cashCents: amountSchema.nullable().default(null),
});
export type VoidInput = z.infer<typeof voidInputSchema>;
type VoidItem = Item<VoidInput>;

/** A sale or a customer payment, with the shift that took its money. */
export interface VoidTarget {
  shiftId?: string;
}

/** The shift that pays a void: the target's own while it is open, otherwise the author's open shift. */
export function getVoidShiftId(
  target: VoidTarget,
  authorShiftId: string | null,
  documents: DocumentReader,
): string | null {
  const targetShift = target.shiftId ? documents.getDocument('shifts', target.shiftId) : undefined;
  return targetShift && !targetShift.close ? targetShift.id : authorShiftId;
}

export function getVoidShiftRejection(
  item: VoidItem,
  { target, refundsCash }: { target: VoidTarget; refundsCash: boolean },
  documents: DocumentReader,
) {
  const { shiftId } = item.payload;
  if (!shiftId) return refundsCash ? 'shift_required' : undefined;
  return shiftId === target.shiftId ? undefined : getPayingShiftRejection(item, shiftId, documents);
}

/** `target` is undefined when it is missing. `cashCents` is the cash that was handed over. */
export function getRetainedVoidCash(
  item: VoidItem,
  { target, cashCents }: { target: VoidTarget | undefined; cashCents: number },
  documents: DocumentReader,
) {
  if (!couldAuthorHold(item, 'voidSales', documents)) return undefined;
  if (target && getVoidShiftRejection(item, { target, refundsCash: true }, documents))
    return undefined;
  return getRetainedCash(item, { shiftId: item.payload.shiftId, cashCents: -cashCents }, documents);
}

export function getVoidReviewReasons(
  { payload: { shiftId } }: VoidItem,
  documents: DocumentReader,
) {
  return shiftId ? getShiftReviewReasons(shiftId, documents) : [];
}
