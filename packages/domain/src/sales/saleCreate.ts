import { z } from 'zod';

import { buildSaleLine, calculateLineSubtotal } from './saleLines';
import { getSaleReviewReasons } from './saleReview';
import { addToSalesSummary } from './salesSummary';
import { getItemBusinessDate } from '../account/storeTime';
import { idSchema } from '../core/fieldSchemas';
import { calculateLineTotal, sumCents, toMilli, ZERO_CENTS, type Cents } from '../core/units';
import { getCreditChanges } from '../customers/creditChanges';
import { defineItemType } from '../definitions/itemType';
import { createDocument } from '../documents/changes';
import type { DocumentReader } from '../documents/types';
import { getStockChanges } from '../inventory/stockChanges';
import { sumPaymentsByMethod } from '../payment/paymentTotals';
import type { Item } from '../shapes/item';
import { MAX_PAYMENT_COUNT, salePaymentSchema } from '../shapes/payments';
import { MAX_SALE_LINE_COUNT, saleLineInputSchema, type SaleLine } from '../shapes/saleLine';
import type { Sale } from '../shapes/sales';
import { getShiftChanges, getShiftRejection, isLateForShift } from '../shifts/shiftTotals';
import { getChargeAttachments } from '../terminals/chargeAttachment';

const saleInputSchema = z.object({
  receiptNumber: z.string().regex(/^[A-Z]{1,4}-\d{4,9}$/),
  shiftId: idSchema,
  customerId: idSchema.nullable(),
  lines: z.array(saleLineInputSchema).min(1).max(MAX_SALE_LINE_COUNT),
  payments: z.array(salePaymentSchema).max(MAX_PAYMENT_COUNT),
});
export type SaleInput = z.infer<typeof saleInputSchema>;

function calculateLineCost(
  line: Pick<SaleLine, 'costVersionId' | 'baseQuantityMilli'>,
  documents: DocumentReader,
): Cents {
  const costVersion = line.costVersionId
    ? documents.getDocument('costVersions', line.costVersionId)
    : undefined;
  return costVersion
    ? calculateLineTotal({
        unitPriceCents: costVersion.costCents,
        quantityMilli: line.baseQuantityMilli,
      })
    : ZERO_CENTS;
}

function buildSale(item: Item<SaleInput>, documents: DocumentReader): Sale {
  const lines = item.payload.lines.map(buildSaleLine);
  return {
    ...item.payload,
    lines,
    businessDate: getItemBusinessDate(item, documents),
    memberId: item.authorId,
    subtotalCents: sumCents(lines.map(calculateLineSubtotal)),
    totalCents: sumCents(lines.map((line) => line.totalCents)),
    refundedCents: ZERO_CENTS,
    refunds: {},
    status: 'completed',
    voidRefunds: null,
    invoiceId: null,
    isLate: isLateForShift(item, item.payload.shiftId, documents),
  };
}

export const saleCreate = defineItemType({
  payloadSchema: saleInputSchema,
  access: { permission: 'sell' },
  recordsMoney: true,
  takesReceiptNumber: true,
  isDeferredAtLaunch: ({ payments }) =>
    payments.every(({ method, chargeId }) => method !== 'credit' && !chargeId),

  getRejection(item, documents) {
    const { shiftId, customerId, lines, payments } = item.payload;
    const lineTotals = lines.map((line) => buildSaleLine(line).totalCents);
    if (documents.getDocument('sales', item.entityId)) return 'duplicate_id';
    if (lineTotals.some((totalCents) => totalCents < 0)) return 'discount_over_total';
    if (sumCents(payments.map((payment) => payment.amountCents)) !== sumCents(lineTotals))
      return 'payments_mismatch';
    if (!customerId && payments.some((payment) => payment.method === 'credit'))
      return 'customer_required';
    return getShiftRejection(item, shiftId, documents);
  },

  getReviewReasons: getSaleReviewReasons,

  getChanges(item, documents) {
    const sale = buildSale(item, documents);
    const { businessDate, memberId, customerId, lines, receiptNumber } = sale;
    const lineCostsCents = lines.map((line) => calculateLineCost(line, documents));
    const costCents = sumCents(lineCostsCents);
    const revenue = sumPaymentsByMethod(sale.payments);
    const stockLines = lines.flatMap(({ productId, tracksStock, baseQuantityMilli }) =>
      productId && tracksStock ? [{ productId, deltaMilli: toMilli(-baseQuantityMilli) }] : [],
    );
    return [
      createDocument('sales', item.entityId, sale),
      createDocument('saleCosts', item.entityId, { lineCostsCents }),
      addToSalesSummary(
        { businessDate, memberId, createdAtMs: item.createdAtMs },
        { saleCount: 1, costCents, revenue, lines },
        documents,
      ),
      ...getStockChanges(item, { reason: 'sale', lines: stockLines, note: receiptNumber }),
      ...getShiftChanges(
        item,
        sale.shiftId,
        { saleCount: 1, sales: revenue, costCents },
        documents,
      ),
      ...getChargeAttachments(item.entityId, sale.payments),
      ...(customerId && revenue.credit
        ? getCreditChanges(item, {
            type: 'charge',
            customerId,
            deltaCents: revenue.credit,
            saleId: item.entityId,
            receiptNumber,
          })
        : []),
    ];
  },
});
