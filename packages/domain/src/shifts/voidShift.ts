import { z } from 'zod';

import { getShiftRejection, getShiftReviewReasons } from './shiftTotals';
import { idSchema } from '../core/fieldSchemas';
import type { DocumentReader } from '../documents/types';
import type { Item } from '../shapes/item';

// The shift rules that the void of a sale and the void of a customer payment share.

/** `shiftId` comes from `getVoidShiftId` on the phone, where the cash was handed over. */
export const voidInputSchema = z.object({ shiftId: idSchema.nullable() });
type VoidItem = Item<z.infer<typeof voidInputSchema>>;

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
  return shiftId === target.shiftId ? undefined : getShiftRejection(item, shiftId, documents);
}

export function getVoidReviewReasons(
  { payload: { shiftId } }: VoidItem,
  documents: DocumentReader,
) {
  return shiftId ? getShiftReviewReasons(shiftId, documents) : [];
}
