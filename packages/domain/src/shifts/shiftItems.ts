import { z } from 'zod';

import { getRetainedCash } from './retainedCash';
import { describeCashMovement } from './shiftActivity';
import { compareCashCount } from './shiftClose';
import {
  buildShift,
  getCashMovementDelta,
  getShiftChanges,
  getShiftRejection,
  getShiftReviewReasons,
  isLateForShift,
} from './shiftTotals';
import { getItemBusinessDate } from '../account/storeTime';
import { idSchema, nameSchema } from '../core/fieldSchemas';
import { amountSchema, positiveAmountSchema } from '../core/units';
import { defineItemType } from '../definitions/itemType';
import { createDocument, upsertDocument, type DocumentChange } from '../documents/changes';
import type { DocumentReader } from '../documents/types';
import { expenseCategorySchema } from '../shapes/expenses';
import type { Item } from '../shapes/item';
import { cashMovementKindSchema, type Shift } from '../shapes/shifts';

/** Adds `opening` to a shift whose totals or count arrived first. */
function addMissingOpening(
  { totals, externalActivity, close, lateClose }: Shift,
  opening: Shift,
): Shift {
  const shift = {
    ...opening,
    totals,
    ...(externalActivity && { externalActivity }),
    ...(lateClose && { lateClose }),
  };
  return {
    ...shift,
    close: close && { ...close, ...compareCashCount(shift, close.countedCashCents) },
  };
}

export const shiftCreate = defineItemType({
  payloadSchema: z.object({ openingCashCents: amountSchema }),
  access: { permission: 'sell' },
  recordsMoney: () => true,
  getRejection(item, documents) {
    const shift = documents.getDocument('shifts', item.entityId);
    if (shift && !shift.isOpeningMissing) return 'duplicate_id';
    // On a shared phone, the owner's refund from this shift can upload before its member's opening.
    const isStartedByOwner =
      shift?.phoneId === item.phoneId &&
      documents.getDocument('members', shift.memberId)?.role === 'owner';
    return isStartedByOwner ? undefined : getShiftRejection(item, item.entityId, documents);
  },
  getChanges: (item) => [
    upsertDocument('shifts', item.entityId, (shift) => {
      const opening = buildShift(item, item.payload.openingCashCents);
      if (!shift) return opening;
      return shift.isOpeningMissing ? addMissingOpening(shift, opening) : undefined;
    }),
  ],
});

const cashMovementSchema = z.object({
  shiftId: idSchema,
  direction: z.enum(['in', 'out']),
  amountCents: positiveAmountSchema,
  reason: nameSchema,
  kind: cashMovementKindSchema.nullish(),
  /** For a cash out of kind `expense`. The default is `other`. */
  expenseCategory: expenseCategorySchema.optional(),
});
type CashMovementItem = Item<z.infer<typeof cashMovementSchema>>;

function getExpenseChanges(item: CashMovementItem, documents: DocumentReader): DocumentChange[] {
  const { shiftId, direction, kind, amountCents, reason, expenseCategory } = item.payload;
  if (direction !== 'out' || kind !== 'expense') return [];
  return [
    createDocument('expenses', item.entityId, {
      businessDate: getItemBusinessDate(item, documents),
      category: expenseCategory ?? 'other',
      amountCents,
      note: reason,
      memberId: item.authorId,
      shiftId,
    }),
  ];
}

/** Records a cash movement under the item's `entityId` and adds it to its shift. */
export function getCashMovementChanges(
  item: Item<CashMovementItem['payload'] & { orderId?: string }>,
  documents: DocumentReader,
): DocumentChange[] {
  const { expenseCategory: _expenseCategory, ...movement } = item.payload;
  const { shiftId, kind = null } = movement;
  const isLate = isLateForShift(item, shiftId, documents);
  return [
    createDocument('cashMovements', item.entityId, {
      ...movement,
      kind,
      memberId: item.authorId,
      isLate,
    }),
    ...getShiftChanges(
      item,
      shiftId,
      {
        ...getCashMovementDelta(item.payload, 1),
        activity: describeCashMovement({ ...item.payload, id: item.entityId }),
      },
      documents,
    ),
    ...getExpenseChanges(item, documents),
  ];
}

function getCashMovementRejection(item: CashMovementItem, documents: DocumentReader) {
  return documents.getDocument('cashMovements', item.entityId)
    ? 'duplicate_id'
    : getShiftRejection(item, item.payload.shiftId, documents);
}

export const cashMovementCreate = defineItemType({
  payloadSchema: cashMovementSchema,
  access: { permission: 'moveCash' },
  recordsMoney: () => true,
  getRejection: getCashMovementRejection,
  getRetainedEffects(item, documents) {
    if (getCashMovementRejection(item, documents)) return undefined;
    const { shiftId, direction, amountCents } = item.payload;
    const cashCents = direction === 'in' ? amountCents : -amountCents;
    return getRetainedCash(item, { shiftId, cashCents }, documents);
  },
  getReviewReasons: (item, documents) => getShiftReviewReasons(item.payload.shiftId, documents),
  getChanges: getCashMovementChanges,
});
