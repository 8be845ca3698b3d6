import { z } from 'zod';

import { getBalance, getCreditChanges } from './creditChanges';
import { AppError } from '../core/errors';
import { idSchema } from '../core/fieldSchemas';
import { formatMoney } from '../core/numberText';
import { positiveAmountSchema, toCents, type Cents } from '../core/units';
import { defineItemType } from '../definitions/itemType';
import type { DocumentReader } from '../documents/types';
import { calculateCashDue } from '../payment/cashRounding';
import { getCollectedAmount } from '../payment/paymentTotals';
import type { ReviewReason } from '../shapes/account';
import { paymentMethodSchema, roundingCentsSchema, type CashRounding } from '../shapes/payments';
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

const customerPaymentSchema = z
  .object({
    shiftId: idSchema,
    method: customerPaymentMethodSchema,
    /** The debt that it settles. */
    amountCents: positiveAmountSchema,
    /** Only in cash, and absent when it is 0. */
    roundingCents: roundingCentsSchema.optional(),
  })
  .refine(
    (payment) =>
      !payment.roundingCents || (payment.method === 'cash' && getCollectedAmount(payment) >= 0),
  );
export type CustomerPayment = z.infer<typeof customerPaymentSchema>;

/** Cash that reaches the rounded balance settles all of it, so that rounding never leaves a debt. */
export function getCustomerPaymentAmounts(
  { method, paidCents }: { method: CustomerPaymentMethod; paidCents: Cents },
  balanceCents: Cents,
  rounding: CashRounding,
): Pick<CustomerPayment, 'amountCents' | 'roundingCents'> {
  const cashDueCents = calculateCashDue(balanceCents, rounding);
  const isRounded =
    method === 'cash' &&
    paidCents !== balanceCents &&
    paidCents >= Math.min(cashDueCents, balanceCents) &&
    paidCents <= Math.max(cashDueCents, balanceCents);
  return isRounded
    ? { amountCents: balanceCents, roundingCents: toCents(paidCents - balanceCents) }
    : { amountCents: paidCents };
}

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
    const { shiftId, method } = item.payload;
    if (method !== 'cash' || getShiftRejection(item, shiftId, documents)) return undefined;
    return getRetainedCash(
      item,
      { shiftId, cashCents: getCollectedAmount(item.payload) },
      documents,
    );
  },

  getReviewReasons({ entityId: customerId, payload: { shiftId, amountCents } }, documents) {
    const reasons: ReviewReason[] = getShiftReviewReasons(shiftId, documents);
    if (!documents.getDocument('customers', customerId)) reasons.push('missing_customer');
    if (exceedsBalance({ customerId, amountCents }, documents))
      reasons.push('payment_over_balance');
    return reasons;
  },

  getChanges(item, documents) {
    const { shiftId, method, amountCents, roundingCents } = item.payload;
    const shiftDelta = {
      customerPayments: { [method]: getCollectedAmount(item.payload) },
      debtRoundingCents: roundingCents,
    };
    return [
      ...getCreditChanges(item, {
        type: 'payment',
        customerId: item.entityId,
        deltaCents: toCents(-amountCents),
        ...(roundingCents && { roundingCents }),
        method,
        shiftId,
        isLate: isLateForShift(item, shiftId, documents),
      }),
      ...getShiftChanges(item, shiftId, shiftDelta, documents),
    ];
  },
});
