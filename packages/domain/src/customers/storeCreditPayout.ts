import { z } from 'zod';

import { getCreditChanges, getStoreCredit } from './creditChanges';
import { AppError } from '../core/errors';
import { idSchema } from '../core/fieldSchemas';
import { formatMoney } from '../core/numberText';
import { positiveAmountSchema } from '../core/units';
import { couldAuthorHold } from '../definitions/authorRole';
import { defineItemType } from '../definitions/itemType';
import { getOriginalId } from '../shapes/item';
import { paymentMethodSchema } from '../shapes/payments';
import { getRetainedCash } from '../shifts/retainedCash';
import { describeCreditMovement } from '../shifts/shiftActivity';
import { getShiftChanges, getShiftReviewReasons, isLateForShift } from '../shifts/shiftTotals';

export const payoutMethodSchema = paymentMethodSchema.extract(['cash', 'transfer']);

const payoutSchema = z.object({
  /** Any member's open shift. A payout in cash requires one. */
  shiftId: idSchema.nullable(),
  method: payoutMethodSchema,
  amountCents: positiveAmountSchema,
});
export type StoreCreditPayout = z.infer<typeof payoutSchema>;

/** Hands a customer their store credit. `entityId` is the customer id. */
export const storeCreditPayoutCreate = defineItemType({
  payloadSchema: payoutSchema,
  access: { permission: 'manageStore' },
  recordsMoney: () => true,

  getPhoneRejection({ entityId, payload }, documents) {
    const heldCents = getStoreCredit(entityId, documents);
    if (payload.amountCents <= heldCents) return undefined;
    return new AppError('store_credit_exceeded', {
      parameters: { amount: formatMoney(heldCents) },
    });
  },

  getRejection: ({ payload: { shiftId, method } }) =>
    method === 'cash' && !shiftId ? 'shift_required' : undefined,

  getRetainedEffects(item, documents) {
    const { shiftId, method, amountCents } = item.payload;
    if (method !== 'cash' || !couldAuthorHold(item, 'manageStore', documents)) return undefined;
    return getRetainedCash(item, { shiftId, cashCents: -amountCents }, documents);
  },

  getReviewReasons({ entityId, payload: { shiftId, amountCents } }, documents) {
    const reasons = shiftId ? getShiftReviewReasons(shiftId, documents) : [];
    if (amountCents > getStoreCredit(entityId, documents)) reasons.push('store_credit_exceeded');
    return reasons;
  },

  getChanges(item, documents) {
    const { shiftId, method, amountCents } = item.payload;
    const movement = {
      type: 'payout' as const,
      customerId: item.entityId,
      deltaCents: amountCents,
      method,
    };
    if (!shiftId) return getCreditChanges(item, movement);

    const isLate = isLateForShift(item, shiftId, documents);
    const activity = describeCreditMovement({ ...movement, id: getOriginalId(item) });
    return [
      ...getCreditChanges(item, { ...movement, shiftId, isLate }),
      ...getShiftChanges(
        item,
        shiftId,
        { payouts: { [method]: amountCents }, activity },
        documents,
      ),
    ];
  },
});
