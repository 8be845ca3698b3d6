import { z } from 'zod';

import { getClosedLayawayRejection } from './layawayBalance';
import {
  buildInstalment,
  getPaymentChanges,
  getRetainedPayments,
  instalmentPaymentSchema,
} from './layawayChanges';
import { getItemBusinessDate } from '../account/storeTime';
import { idSchema } from '../core/fieldSchemas';
import { defineItemType } from '../definitions/itemType';
import { createDocument, updateDocument } from '../documents/changes';
import type { DocumentReader } from '../documents/types';
import { getStockChanges } from '../inventory/stockChanges';
import { sumPayments } from '../payment/paymentTotals';
import { priceCart } from '../pricing/priceCart';
import { getAccountRefusal, getAccountReviewReasons } from '../sales/saleAccount';
import { saleInputSchema } from '../sales/saleCreate';
import { buildSaleLines, listStockLines } from '../sales/saleLines';
import { getSaleReviewReasons } from '../sales/saleReview';
import type { Item } from '../shapes/item';
import type { Layaway } from '../shapes/layaways';
import { MAX_PAYMENT_COUNT } from '../shapes/payments';
import { getShiftRejection } from '../shifts/shiftTotals';

const dueDateSchema = z.iso.date();

const layawayInputSchema = saleInputSchema.omit({ balanceAfterCents: true }).extend({
  customerId: idSchema,
  dueDate: dueDateSchema,
  /** The down payment. */
  payments: z.array(instalmentPaymentSchema).min(1).max(MAX_PAYMENT_COUNT),
});
export type LayawayInput = z.infer<typeof layawayInputSchema>;

function buildLayaway(item: Item<LayawayInput>, documents: DocumentReader): Layaway {
  const { receiptNumber, customerId, dueDate, shiftId, payments, storefrontOrderId } = item.payload;
  const { lines, subtotalCents, totalCents } = priceCart(item.payload);
  return {
    receiptNumber,
    customerId,
    memberId: item.authorId,
    businessDate: getItemBusinessDate(item, documents),
    dueDate,
    lines: lines.flatMap(buildSaleLines),
    subtotalCents,
    totalCents,
    instalments: payments.map((payment) => buildInstalment(item, payment, documents)),
    shiftIds: [shiftId],
    status: 'open',
    close: null,
    cancellation: null,
    invoiceId: null,
    ...(storefrontOrderId && { storefrontOrderId }),
  };
}

/** A layaway's id is reserved for its sale. */
const isIdUsed = (id: string, documents: DocumentReader) =>
  Boolean(documents.getDocument('layaways', id) ?? documents.getDocument('sales', id));

/** Takes the goods out of stock, and the down payment. */
export const layawayCreate = defineItemType({
  payloadSchema: layawayInputSchema,
  access: { permission: 'sell', feature: 'layaways' },
  recordsMoney: () => true,
  takesReceiptNumber: true,

  getPhoneRejection: (item, documents) => getAccountRefusal(item.payload, documents),

  getRejection(item, documents) {
    const { shiftId, payments } = item.payload;
    if (isIdUsed(item.entityId, documents)) return 'duplicate_id';
    if (sumPayments(payments) > priceCart(item.payload).totalCents) return 'payments_mismatch';
    return getShiftRejection(item, shiftId, documents);
  },

  getRetainedEffects: (item, documents) =>
    isIdUsed(item.entityId, documents)
      ? undefined
      : getRetainedPayments(item, item.payload.payments, documents),

  getReviewReasons(item, documents) {
    const reasons = [
      ...getSaleReviewReasons(item, documents),
      ...getAccountReviewReasons(item.payload, documents),
    ];
    if (!documents.getDocument('customers', item.payload.customerId))
      reasons.push('missing_customer');
    return reasons;
  },

  getChanges(item, documents) {
    const layaway = buildLayaway(item, documents);
    const { customerId, receiptNumber, payments } = item.payload;
    const lines = listStockLines(layaway.lines, -1);
    return [
      createDocument('layaways', item.entityId, layaway),
      ...getStockChanges(item, { reason: 'layaway', lines, note: receiptNumber }, documents),
      ...getPaymentChanges(item, { customerId, receiptNumber, payments }, documents),
    ];
  },
});

/** Moves the due date. It needs no plan, so that a shop can finish its layaways after a downgrade. */
export const layawayUpdate = defineItemType({
  payloadSchema: z.strictObject({ dueDate: dueDateSchema }),
  access: { permission: 'sell' },
  getRejection: (item, documents) =>
    getClosedLayawayRejection(documents.getDocument('layaways', item.entityId)),
  getChanges: ({ entityId, payload }) => [updateDocument('layaways', entityId, () => payload)],
});
