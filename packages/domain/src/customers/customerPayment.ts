import { z } from 'zod';

import { getBalance, getCreditChanges } from './creditChanges';
import { AppError } from '../core/errors';
import { idSchema } from '../core/fieldSchemas';
import { formatMoney } from '../core/numberText';
import { positiveAmountSchema, toCents } from '../core/units';
import { defineItemType } from '../definitions/itemType';
import type { DocumentReader } from '../documents/types';
import type { ReviewReason } from '../shapes/account';
import { paymentMethodSchema } from '../shapes/payments';
import { getRetainedCash } from '../shifts/retainedCash';
import {
  getShiftChanges,
  getShiftRejection,
  getShiftReviewReasons,
  isLateForShift,
} from '../shifts/shiftTotals';

export const customerPaymentMethodSchema = paymentMethodSchema.extract([
  'cash',
  'card',
  'transfer',
]);
export type CustomerPaymentMethod = z.infer<typeof customerPaymentMethodSchema>;

const customerPaymentSchema = z.object({
  shiftId: idSchema,
  method: customerPaymentMethodSchema,
  amountCents: positiveAmountSchema,
});
export type CustomerPayment = z.infer<typeof customerPaymentSchema>;

/** A phone refuses such a payment. The server only flags it, because the money has changed hands. */
function exceedsBalance(
  { customerId, amountCents }: { customerId: string; amountCents: number },
  documents: DocumentReader,
): boolean {
  return amountCents > getBalance(customerId, documents);
}

/** `entityId` is the customer id. It needs no plan, so that customers can pay after a downgrade. */
export const customerPaymentCreate = defineItemType({
  payloadSchema: customerPaymentSchema,
  access: { permission: 'takeCustomerPayments' },
  recordsMoney: () => true,

  getPhoneRejection({ entityId: customerId, payload: { amountCents } }, documents) {
    if (!exceedsBalance({ customerId, amountCents }, documents)) return undefined;
    const balance = formatMoney(getBalance(customerId, documents));
    return new AppError('payment_exceeds_balance', { parameters: { balance } });
  },

  getRejection: (item, documents) => getShiftRejection(item, item.payload.shiftId, documents),

  getRetainedEffects(item, documents) {
    const { shiftId, method, amountCents } = item.payload;
    if (method !== 'cash' || getShiftRejection(item, shiftId, documents)) return undefined;
    return getRetainedCash(item, { shiftId, cashCents: amountCents }, documents);
  },

  getReviewReasons({ entityId: customerId, payload: { shiftId, amountCents } }, documents) {
    const reasons: ReviewReason[] = getShiftReviewReasons(shiftId, documents);
    if (!documents.getDocument('customers', customerId)) reasons.push('missing_customer');
    if (exceedsBalance({ customerId, amountCents }, documents))
      reasons.push('payment_over_balance');
    return reasons;
  },

  getChanges(item, documents) {
    const { shiftId, method, amountCents } = item.payload;
    return [
      ...getCreditChanges(item, {
        type: 'payment',
        customerId: item.entityId,
        deltaCents: toCents(-amountCents),
        method,
        shiftId,
        isLate: isLateForShift(item, shiftId, documents),
      }),
      ...getShiftChanges(item, shiftId, { customerPayments: { [method]: amountCents } }, documents),
    ];
  },
});
