import { z } from 'zod';

import { calculateLayawayBalance, getClosedLayawayRejection } from './layawayBalance';
import {
  buildInstalment,
  getPaymentChanges,
  getRetainedPayments,
  instalmentPaymentSchema,
} from './layawayChanges';
import { AppError } from '../core/errors';
import { idSchema } from '../core/fieldSchemas';
import { formatMoney } from '../core/numberText';
import { toCents, type Cents } from '../core/units';
import { defineItemType } from '../definitions/itemType';
import { updateDocument } from '../documents/changes';
import type { DocumentReader } from '../documents/types';
import { getCollectedAmount } from '../payment/paymentTotals';
import { getAccountRefusal, getAccountReviewReasons } from '../sales/saleAccount';
import { getOriginalId, type Item } from '../shapes/item';
import type { Layaway, LayawayInstalment } from '../shapes/layaways';
import { getShiftRejection, getShiftReviewReasons } from '../shifts/shiftTotals';
import { hasUnmatchedCharge } from '../terminals/chargeAttachment';

const paymentInputSchema = z.object({ shiftId: idSchema, payment: instalmentPaymentSchema });
type PaymentItem = Item<z.infer<typeof paymentInputSchema>>;

/** Covers at most `balanceCents`. The money collected beyond that is `excessCents`. */
function limitInstalment(instalment: LayawayInstalment, balanceCents: Cents): LayawayInstalment {
  if (instalment.amountCents <= balanceCents) return instalment;
  const { roundingCents, ...fields } = instalment;
  const surplusCents = toCents(getCollectedAmount(instalment) - balanceCents);
  return {
    ...fields,
    amountCents: balanceCents,
    ...(surplusCents > 0 && { excessCents: surplusCents }),
    ...(surplusCents < 0 && { roundingCents: surplusCents }),
  };
}

/** The stored instalment when `layaway` already includes the item. */
function resolveInstalment(item: PaymentItem, layaway: Layaway, documents: DocumentReader) {
  return (
    layaway.instalments.find(({ itemId }) => itemId === getOriginalId(item)) ??
    limitInstalment(
      buildInstalment(item, item.payload.payment, documents),
      calculateLayawayBalance(layaway),
    )
  );
}

/** An instalment. It needs no plan, so that customers can pay after a downgrade. */
export const layawayPaymentCreate = defineItemType({
  payloadSchema: paymentInputSchema,
  access: { permission: 'sell' },
  recordsMoney: () => true,

  getPhoneRejection({ entityId, payload: { payment } }, documents) {
    const layaway = documents.getDocument('layaways', entityId);
    const rejection = getClosedLayawayRejection(layaway);
    if (!layaway || rejection) return new AppError(rejection ?? 'not_found');
    const balanceCents = calculateLayawayBalance(layaway);
    if (payment.amountCents <= balanceCents)
      return getAccountRefusal({ customerId: layaway.customerId, payments: [payment] }, documents);
    const balance = formatMoney(balanceCents);
    return new AppError('payment_exceeds_balance', { parameters: { balance } });
  },

  getRejection: (item, documents) =>
    documents.getDocument('layaways', item.entityId)
      ? getShiftRejection(item, item.payload.shiftId, documents)
      : 'not_found',

  getRetainedEffects: (item, documents) =>
    getRetainedPayments(item, [item.payload.payment], documents),

  getReviewReasons(item, documents) {
    const layaway = documents.getDocument('layaways', item.entityId);
    if (!layaway) return [];
    const payments = [item.payload.payment];
    const reasons = [
      ...getShiftReviewReasons(item.payload.shiftId, documents),
      ...getAccountReviewReasons({ customerId: layaway.customerId, payments }, documents),
    ];
    if (hasUnmatchedCharge(payments, documents)) reasons.push('terminal_charge_mismatch');
    if (resolveInstalment(item, layaway, documents).excessCents) reasons.push('layaway_overpaid');
    return reasons;
  },

  getChanges(item, documents) {
    const layaway = documents.getDocument('layaways', item.entityId);
    if (!layaway) return [];
    const { customerId, receiptNumber } = layaway;
    const instalment = resolveInstalment(item, layaway, documents);
    const { shiftId, excessCents } = instalment;
    const payments = [item.payload.payment];
    return [
      updateDocument('layaways', layaway.id, ({ instalments, shiftIds }) => ({
        instalments: [...instalments, instalment],
        shiftIds: [...new Set([...shiftIds, shiftId])],
      })),
      ...getPaymentChanges(item, { customerId, receiptNumber, payments, excessCents }, documents),
    ];
  },
});
