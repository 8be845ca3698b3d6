import { z } from 'zod';

import { calculateExpectedCash, getShiftRejection, getShiftReviewReasons } from './shiftTotals';
import { amountSchema, toCents } from '../core/units';
import { defineItemType } from '../definitions/itemType';
import { updateDocument } from '../documents/changes';
import type { Item } from '../shapes/item';
import type { Shift, ShiftClose } from '../shapes/shifts';

const closeInputSchema = z.object({ countedCashCents: amountSchema });

function buildClose(shift: Shift, item: Item<z.infer<typeof closeInputSchema>>): ShiftClose {
  const { countedCashCents } = item.payload;
  const expectedCashCents = calculateExpectedCash(shift);
  return {
    closedAtMs: item.createdAtMs,
    countedCashCents,
    expectedCashCents,
    differenceCents: toCents(countedCashCents - expectedCashCents),
  };
}

const acceptsLateClose = (shift: Shift) =>
  Boolean(shift.close?.forcedByMemberId) && !shift.lateClose;

// In both item types of this file, `entityId` is the shift id.

/** The member's own count. After a forced close it is kept as `lateClose` and flagged. */
export const shiftCloseCreate = defineItemType({
  payloadSchema: closeInputSchema,
  access: { permission: 'sell' },
  recordsMoney: true,
  getRejection(item, documents) {
    const shift = documents.getDocument('shifts', item.entityId);
    if (!shift) return 'not_found';
    if (shift.close && !acceptsLateClose(shift)) return 'shift_already_closed';
    return getShiftRejection(item, item.entityId, documents);
  },
  getReviewReasons: (item, documents) => getShiftReviewReasons(item.entityId, documents),
  getChanges: (item) => [
    updateDocument('shifts', item.entityId, (shift) => {
      if (!shift.close) return { close: buildClose(shift, item) };
      const { countedCashCents } = item.payload;
      return acceptsLateClose(shift)
        ? { lateClose: { closedAtMs: item.createdAtMs, countedCashCents } }
        : undefined;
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
  getChanges: (item) => [
    updateDocument('shifts', item.entityId, (shift) =>
      shift.close
        ? undefined
        : { close: { ...buildClose(shift, item), forcedByMemberId: item.authorId } },
    ),
  ],
});
