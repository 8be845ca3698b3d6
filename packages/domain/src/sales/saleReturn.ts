import { z } from 'zod';

import {
  calculateLineRefund,
  getRefundLimit,
  getReturnableQuantity,
  sumReturnLines,
} from './refunds';
import { getReversalChanges } from './saleReversal';
import { idSchema } from '../core/fieldSchemas';
import {
  amountSchema,
  positiveAmountSchema,
  positiveQuantitySchema,
  sumCents,
  sumMilli,
} from '../core/units';
import { defineItemType } from '../definitions/itemType';
import { includesItem, updateDocument } from '../documents/changes';
import type { DocumentReader } from '../documents/types';
import {
  addCentsByMethod,
  listCentsByMethod,
  sumAllMethods,
  sumRounding,
} from '../payment/paymentTotals';
import type { Item } from '../shapes/item';
import { paymentMethodSchema } from '../shapes/payments';
import { MAX_STORED_LINE_COUNT, type SaleLine } from '../shapes/saleLine';
import type { ReturnLine, Sale } from '../shapes/sales';
import { getRetainedCash } from '../shifts/retainedCash';
import { getPayingShiftRejection, getShiftReviewReasons } from '../shifts/shiftTotals';

const returnLineSchema = z.object({
  lineIndex: z.int().min(0),
  quantityMilli: positiveQuantitySchema,
  refundCents: amountSchema,
  isWaste: z.literal(true).optional(),
});

export const returnInputSchema = z.object({
  saleId: idSchema,
  /** The shift that pays the refund. A cash refund requires one. */
  shiftId: idSchema.nullable(),
  lines: z
    .array(returnLineSchema)
    .min(1)
    .max(MAX_STORED_LINE_COUNT)
    .refine((lines) => new Set(lines.map((line) => line.lineIndex)).size === lines.length),
  refunds: z.partialRecord(paymentMethodSchema, positiveAmountSchema),
  /** Who receives the store credit of a sale that has no customer. */
  customerId: idSchema.optional(),
  exchangeSaleId: idSchema.optional(),
});
export type ReturnInput = z.infer<typeof returnInputSchema>;

/** `sign` 1 records `returnLines` on the sale's lines, and -1 removes them. */
function addReturnLines(
  lines: readonly SaleLine[],
  returnLines: readonly ReturnLine[],
  sign: 1 | -1,
): SaleLine[] {
  return lines.map((line, index) => {
    const returnLine = returnLines.find(({ lineIndex }) => lineIndex === index);
    if (!returnLine) return line;
    return {
      ...line,
      returnedMilli: sumMilli([line.returnedMilli, sign * returnLine.quantityMilli]),
      refundedCents: sumCents([line.refundedCents, sign * returnLine.refundCents]),
    };
  });
}

function getAmountRejection(sale: Sale, { lines, refunds }: ReturnInput) {
  for (const { lineIndex, quantityMilli, refundCents } of lines) {
    const line = sale.lines[lineIndex];
    if (!line || quantityMilli > getReturnableQuantity(line)) return 'return_over_quantity';
    // Not an equality: a phone that missed another phone's return can round to a centavo less.
    if (refundCents > calculateLineRefund(line, quantityMilli)) return 'refund_mismatch';
  }
  const exceedsMethodLimit = listCentsByMethod(refunds).some(
    ({ method, amountCents }) => amountCents > getRefundLimit(sale, method),
  );
  // A range, because a phone that missed another phone's return cannot tell that its own completes the sale.
  const saleRoundingCents = sumRounding(sale.payments);
  const roundingCents = sumAllMethods(refunds) - sumReturnLines(lines);
  const isWithinRounding =
    roundingCents >= Math.min(saleRoundingCents, 0) &&
    roundingCents <= Math.max(saleRoundingCents, 0);
  return exceedsMethodLimit || !isWithinRounding ? 'refund_mismatch' : undefined;
}

/** A sale's id is reserved for the record of its void. */
const isIdUsed = (id: string, documents: DocumentReader) =>
  Boolean(documents.getDocument('saleReturns', id) ?? documents.getDocument('sales', id));

/** `exchangedCents` is what the same item's sale pays by `exchange`. */
export function getReturnRejection(
  item: Item<ReturnInput>,
  documents: DocumentReader,
  exchangedCents = 0,
) {
  const { saleId, shiftId, refunds, customerId } = item.payload;
  const sale = documents.getDocument('sales', saleId);
  if (isIdUsed(item.entityId, documents)) return 'duplicate_id';
  if (!sale) return 'not_found';
  if (sale.status === 'voided') return 'sale_already_voided';
  if (!shiftId && refunds.cash) return 'shift_required';
  if (refunds.store_credit && !sale.customerId && !customerId) return 'customer_required';
  if ((refunds.exchange ?? 0) !== exchangedCents) return 'refund_mismatch';
  return (
    getAmountRejection(sale, item.payload) ??
    (shiftId ? getPayingShiftRejection(item, shiftId, documents) : undefined)
  );
}

/** Build the payload with `buildReturnLines`, `calculateReturnTotal` and `allocateReturnRefund`. */
export const saleReturnCreate = defineItemType({
  payloadSchema: returnInputSchema,
  access: { permission: 'processReturns' },
  recordsMoney: () => true,

  getRejection: (item, documents) => getReturnRejection(item, documents),

  getRetainedEffects(item, documents) {
    const { shiftId, refunds } = item.payload;
    if (!shiftId || getPayingShiftRejection(item, shiftId, documents)) return undefined;
    if (isIdUsed(item.entityId, documents)) return undefined;
    return getRetainedCash(item, { shiftId, cashCents: -(refunds.cash ?? 0) }, documents);
  },

  getReviewReasons: ({ payload: { shiftId } }, documents) =>
    shiftId ? getShiftReviewReasons(shiftId, documents) : [],

  getChanges(item, documents) {
    const { saleId, ...reversal } = item.payload;
    const { lines, refunds } = reversal;
    const sale = documents.getDocument('sales', saleId);
    if (!sale) return [];
    const saleBeforeReturn = includesItem(sale, item)
      ? { ...sale, lines: addReturnLines(sale.lines, lines, -1) }
      : sale;
    return [
      updateDocument('sales', saleId, (current) => ({
        lines: addReturnLines(current.lines, lines, 1),
        refundedCents: sumCents([current.refundedCents, sumReturnLines(lines)]),
        refunds: addCentsByMethod(current.refunds, refunds),
      })),
      ...getReversalChanges(item, saleBeforeReturn, { type: 'return', ...reversal }, documents),
    ];
  },
});
