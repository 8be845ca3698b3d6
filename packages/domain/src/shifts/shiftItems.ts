import { z } from 'zod';

import {
  EMPTY_SHIFT_TOTALS,
  getShiftChanges,
  getShiftRejection,
  getShiftReviewReasons,
  isLateForShift,
} from './shiftTotals';
import { idSchema, moneyTextSchema, nameSchema } from '../core/fieldSchemas';
import { amountSchema, positiveAmountSchema } from '../core/units';
import { defineItemType } from '../definitions/itemType';
import { createDocument, type DocumentChange } from '../documents/changes';
import type { DocumentReader } from '../documents/types';
import type { Item } from '../shapes/item';

export const shiftCreate = defineItemType({
  payloadSchema: z.object({ openingCashCents: amountSchema }),
  access: { permission: 'sell' },
  recordsMoney: true,
  getRejection: (item, documents) =>
    documents.getDocument('shifts', item.entityId) ? 'duplicate_id' : undefined,
  getChanges: (item) => [
    createDocument('shifts', item.entityId, {
      memberId: item.authorId,
      phoneId: item.phoneId,
      openingCashCents: item.payload.openingCashCents,
      totals: EMPTY_SHIFT_TOTALS,
      close: null,
    }),
  ],
});

const cashMovementSchema = z.object({
  shiftId: idSchema,
  direction: z.enum(['in', 'out']),
  amountCents: positiveAmountSchema,
  reason: nameSchema,
});

export const cashMovementFormSchema = z.object({
  amountCents: moneyTextSchema.refine((cents) => cents > 0, 'cash_amount_required'),
  reason: cashMovementSchema.shape.reason,
});

/** Records a cash movement under the item's `entityId` and adds it to its shift. */
export function getCashMovementChanges(
  item: Item<z.infer<typeof cashMovementSchema>>,
  documents: DocumentReader,
): DocumentChange[] {
  const { shiftId, direction, amountCents } = item.payload;
  const isLate = isLateForShift(item, shiftId, documents);
  return [
    createDocument('cashMovements', item.entityId, {
      ...item.payload,
      memberId: item.authorId,
      isLate,
    }),
    ...getShiftChanges(
      item,
      shiftId,
      direction === 'in' ? { cashInCents: amountCents } : { cashOutCents: amountCents },
      documents,
    ),
  ];
}

export const cashMovementCreate = defineItemType({
  payloadSchema: cashMovementSchema,
  access: { permission: 'moveCash' },
  recordsMoney: true,
  getRejection: (item, documents) =>
    documents.getDocument('cashMovements', item.entityId)
      ? 'duplicate_id'
      : getShiftRejection(item, item.payload.shiftId, documents),
  getReviewReasons: (item, documents) => getShiftReviewReasons(item.payload.shiftId, documents),
  getChanges: getCashMovementChanges,
});
