import { z } from 'zod';

import { calculateExpectedCash, getShiftRejection, getShiftReviewReasons } from './shiftTotals';
import { idSchema } from '../core/fieldSchemas';
import { amountSchema, toCents, type Cents } from '../core/units';
import { defineItemType } from '../definitions/itemType';
import { updateDocument } from '../documents/changes';
import type { DocumentReader } from '../documents/types';
import type { Item } from '../shapes/item';
import type { Shift, ShiftClose } from '../shapes/shifts';

const closeInputSchema = z.object({
  countedCashCents: amountSchema,
  /** The expected cash that the phone showed. Null in an item from format 1. */
  displayedCashCents: z.int().transform(toCents).nullable().default(null),
  /** The keys of the shift's `externalActivity` that the phone held. */
  displayedActivityIds: z.array(idSchema).optional(),
});
type CloseItem = Item<z.infer<typeof closeInputSchema>>;

export function compareCashCount(shift: Shift, countedCashCents: Cents) {
  const expectedCashCents = calculateExpectedCash(shift);
  return { expectedCashCents, differenceCents: toCents(countedCashCents - expectedCashCents) };
}

const buildCount = ({ createdAtMs, payload }: CloseItem) => ({
  closedAtMs: createdAtMs,
  ...payload,
});

const buildClose = (shift: Shift, item: CloseItem): ShiftClose => ({
  ...buildCount(item),
  ...compareCashCount(shift, item.payload.countedCashCents),
});

function getCloseReviewReasons({ entityId, payload }: CloseItem, documents: DocumentReader) {
  const reasons = getShiftReviewReasons(entityId, documents);
  const shift = documents.getDocument('shifts', entityId);
  const { displayedCashCents } = payload;
  if (shift && displayedCashCents !== null && displayedCashCents !== calculateExpectedCash(shift))
    reasons.push('expected_cash_mismatch');
  return reasons;
}

const acceptsLateClose = (shift: Shift) =>
  Boolean(shift.close?.forcedByMemberId) && !shift.lateClose;

// In both item types of this file, `entityId` is the shift id.

/** The member's own count. After a forced close it is kept as `lateClose` and flagged. */
export const shiftCloseCreate = defineItemType({
  payloadSchema: closeInputSchema,
  access: { permission: 'sell' },
  recordsMoney: () => true,
  getRejection(item, documents) {
    const shift = documents.getDocument('shifts', item.entityId);
    if (!shift) return 'not_found';
    if (shift.close && !acceptsLateClose(shift)) return 'shift_already_closed';
    return getShiftRejection(item, item.entityId, documents);
  },
  getReviewReasons: getCloseReviewReasons,
  getChanges: (item) => [
    updateDocument('shifts', item.entityId, (shift) => {
      if (!shift.close) return { close: buildClose(shift, item) };
      return acceptsLateClose(shift) ? { lateClose: buildCount(item) } : undefined;
    }),
  ],
});

/** The owner's count of a shift whose phone or member is no longer available. */
export const forcedCloseCreate = defineItemType({
  payloadSchema: closeInputSchema,
  access: { permission: 'manageStore' },
  getRejection(item, documents) {
    const shift = documents.getDocument('shifts', item.entityId);
    if (!shift) return 'not_found';
    return shift.close ? 'shift_already_closed' : undefined;
  },
  getReviewReasons: getCloseReviewReasons,
  getChanges: (item) => [
    updateDocument('shifts', item.entityId, (shift) =>
      shift.close
        ? undefined
        : { close: { ...buildClose(shift, item), forcedByMemberId: item.authorId } },
    ),
  ],
});
