import { getCreditChanges } from './creditChanges';
import { toCents } from '../core/units';
import { defineItemType } from '../definitions/itemType';
import { updateDocument } from '../documents/changes';
import type { CreditMovement } from '../shapes/customers';
import { getOriginalId } from '../shapes/item';
import { describeCreditMovement } from '../shifts/shiftActivity';
import { getShiftChanges, isLateForShift } from '../shifts/shiftTotals';
import {
  getRetainedVoidCash,
  getVoidReviewReasons,
  getVoidShiftRejection,
  voidInputSchema,
} from '../shifts/voidShift';

/** The money that a customer payment brought in, after its rounding. */
export const getPaidAmount = ({ deltaCents, roundingCents }: CreditMovement) =>
  Math.abs(deltaCents) + (roundingCents ?? 0);

/** The cash that a customer payment brought in, and that its void hands back. */
export const getPaymentCash = (payment: CreditMovement) =>
  toCents(payment.method === 'cash' ? getPaidAmount(payment) : 0);

/**
 * Reverses a customer payment with an opposite movement, so that the balance stays the sum of its movements.
 * `entityId` is the id of the payment's credit movement.
 */
export const customerPaymentVoidCreate = defineItemType({
  payloadSchema: voidInputSchema,
  access: { permission: 'voidSales' },
  recordsMoney: () => true,

  getRejection(item, documents) {
    const payment = documents.getDocument('creditMovements', item.entityId);
    if (payment?.type !== 'payment') return 'not_found';
    if (payment.isVoided) return 'payment_already_voided';
    const refundsCash = payment.method === 'cash';
    return getVoidShiftRejection(item, { target: payment, refundsCash }, documents);
  },

  getRetainedEffects(item, documents) {
    const payment = documents.getDocument('creditMovements', item.entityId);
    const cashCents = item.payload.cashCents ?? (payment ? getPaymentCash(payment) : 0);
    return getRetainedVoidCash(item, { target: payment, cashCents }, documents);
  },

  getReviewReasons: getVoidReviewReasons,

  getChanges(item, documents) {
    const payment = documents.getDocument('creditMovements', item.entityId);
    if (!payment?.method) return [];
    const { shiftId } = item.payload;
    const { customerId, method, deltaCents, roundingCents } = payment;
    const movement = {
      type: 'void' as const,
      customerId,
      method,
      deltaCents: toCents(-deltaCents),
      ...(roundingCents && { roundingCents: toCents(-roundingCents) }),
    };
    // Not `refunds`, which would lower the shift's net sales and profit.
    const shiftDelta = {
      customerPayments: { [method]: -getPaidAmount(payment) },
      debtRoundingCents: movement.roundingCents,
      activity: describeCreditMovement({ ...movement, id: getOriginalId(item) }),
    };
    return [
      updateDocument('creditMovements', payment.id, () => ({ isVoided: true as const })),
      ...getCreditChanges(item, {
        ...movement,
        paymentId: payment.id,
        ...(shiftId && { shiftId, isLate: isLateForShift(item, shiftId, documents) }),
      }),
      ...(shiftId ? getShiftChanges(item, shiftId, shiftDelta, documents) : []),
    ];
  },
});
