import { z } from 'zod';

import { describeCashMovementVoid } from './shiftActivity';
import {
  getCashMovementDelta,
  getPayingShiftRejection,
  getShiftChanges,
  getShiftReviewReasons,
  isLateForShift,
} from './shiftTotals';
import { AppError } from '../core/errors';
import { defineItemType } from '../definitions/itemType';
import { deleteDocument, updateDocument, type DocumentChange } from '../documents/changes';
import type { StoreDocument } from '../documents/types';

/** A delivery on credit is owed again by the amount of its voided payment. */
function getOrderChanges({ id, orderId }: StoreDocument<'cashMovements'>): DocumentChange[] {
  if (!orderId) return [];
  return [
    updateDocument('purchaseOrders', orderId, ({ receipt }) => ({
      receipt: receipt && {
        ...receipt,
        payments: receipt.payments.filter((payment) => payment.id !== id),
      },
    })),
  ];
}

/**
 * Takes a mistaken cash in or cash out off its shift. `entityId` is the movement's id. It corrects a record
 * and moves no cash, so a rejected one retains nothing.
 */
export const cashMovementVoidCreate = defineItemType({
  payloadSchema: z.object({}),
  access: { permission: 'moveCash' },
  recordsMoney: () => true,

  getPhoneRejection({ entityId }, documents) {
    const movement = documents.getDocument('cashMovements', entityId);
    const isClosed = movement && documents.getDocument('shifts', movement.shiftId)?.close;
    return isClosed ? new AppError('shift_already_closed') : undefined;
  },

  getRejection(item, documents) {
    const movement = documents.getDocument('cashMovements', item.entityId);
    if (!movement) return 'not_found';
    if (movement.voided) return 'cash_movement_already_voided';
    return getPayingShiftRejection(item, movement.shiftId, documents);
  },

  getReviewReasons({ entityId }, documents) {
    const movement = documents.getDocument('cashMovements', entityId);
    return movement ? getShiftReviewReasons(movement.shiftId, documents) : [];
  },

  getChanges(item, documents) {
    const movement = documents.getDocument('cashMovements', item.entityId);
    if (!movement) return [];
    const { shiftId } = movement;
    const voided = {
      memberId: item.authorId,
      voidedAtMs: item.createdAtMs,
      isLate: isLateForShift(item, shiftId, documents),
    };
    const delta = {
      ...getCashMovementDelta(movement, -1),
      activity: describeCashMovementVoid(movement),
    };
    return [
      updateDocument('cashMovements', movement.id, () => ({ voided })),
      ...getShiftChanges(item, shiftId, delta, documents),
      ...getOrderChanges(movement),
      ...(movement.kind === 'expense' ? [deleteDocument('expenses', movement.id)] : []),
    ];
  },
});
