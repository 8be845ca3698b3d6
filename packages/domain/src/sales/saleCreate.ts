import { z } from 'zod';

import { getNonIncome } from './income';
import { getAccountRefusal, getAccountReviewReasons } from './saleAccount';
import { buildSaleLines, listStockLines } from './saleLines';
import { getSaleReviewReasons } from './saleReview';
import { addToSalesSummary } from './salesSummary';
import { idSchema } from '../core/fieldSchemas';
import { calculateLineTotal, toCents, ZERO_CENTS, type Cents } from '../core/units';
import { getCreditChanges, isAccountMethod, sumAccountMethods } from '../customers/creditChanges';
import { defineItemType } from '../definitions/itemType';
import { createDocument, type DocumentChange } from '../documents/changes';
import type { DocumentReader } from '../documents/types';
import { getStockChanges } from '../inventory/stockChanges';
import {
  sumAllMethods,
  sumPayments,
  sumPaymentsByMethod,
  sumRounding,
} from '../payment/paymentTotals';
import { priceCart } from '../pricing/priceCart';
import { discountSchema } from '../shapes/discount';
import type { Item, ItemHeader } from '../shapes/item';
import { MAX_PAYMENT_COUNT, salePaymentSchema } from '../shapes/payments';
import { MAX_SALE_LINE_COUNT, saleLineInputSchema, type SaleLine } from '../shapes/saleLine';
import type { Sale } from '../shapes/sales';
import { getRetainedCash } from '../shifts/retainedCash';
import { getShiftChanges, getShiftRejection, isLateForShift } from '../shifts/shiftTotals';
import { getItemSummaryKey } from '../summaries/summaryChanges';
import { getChargeAttachments } from '../terminals/chargeAttachment';

export const saleInputSchema = z.object({
  receiptNumber: z.string().regex(/^[A-Z]{1,4}-\d{4,9}$/),
  shiftId: idSchema,
  customerId: idSchema.nullable(),
  lines: z.array(saleLineInputSchema).min(1).max(MAX_SALE_LINE_COUNT),
  discount: discountSchema.nullable(),
  payments: z.array(salePaymentSchema).max(MAX_PAYMENT_COUNT),
  balanceAfterCents: z.int().transform(toCents).optional(),
  storefrontOrderId: idSchema.optional(),
  /** Only in a sale from format 1, whose close keeps the profit that it showed. */
  takesMissingCostAsZero: z.literal(true).optional(),
});
export type SaleInput = z.infer<typeof saleInputSchema>;

/**
 * The version that the line names or, when that is missing, the product's current cost. A line that names none takes
 * the backfill cost, as it would have if it had arrived before that cost.
 */
function findCostVersion({ costVersionId, productId }: SaleLine, documents: DocumentReader) {
  const namedVersion = costVersionId && documents.getDocument('costVersions', costVersionId);
  if (namedVersion) return namedVersion;
  const product = productId ? documents.getDocument('products', productId) : undefined;
  if (!product?.costVersionId) return undefined;
  const backfillId = costVersionId ? undefined : product.backfillCostVersionId;
  return documents.getDocument('costVersions', backfillId ?? product.costVersionId);
}

/** Null when it is unknown. */
function calculateLineCost(line: SaleLine, documents: DocumentReader): Cents | null {
  // Only goods have a cost.
  if (line.kind) return ZERO_CENTS;
  const costVersion = findCostVersion(line, documents);
  return costVersion
    ? calculateLineTotal({
        unitPriceCents: costVersion.costCents,
        quantityMilli: line.baseQuantityMilli,
      })
    : null;
}

type NewSale = Sale & { hour: string };
type SaleContent = Pick<
  Sale,
  | 'receiptNumber'
  | 'shiftId'
  | 'customerId'
  | 'lines'
  | 'payments'
  | 'subtotalCents'
  | 'totalCents'
  | 'balanceAfterCents'
  | 'storefrontOrderId'
>;

function getSaleContent(input: SaleInput): SaleContent {
  const { receiptNumber, shiftId, customerId, payments, balanceAfterCents, storefrontOrderId } =
    input;
  const { lines, subtotalCents, totalCents } = priceCart(input);
  return {
    receiptNumber,
    shiftId,
    customerId,
    payments,
    ...(balanceAfterCents !== undefined && { balanceAfterCents }),
    ...(storefrontOrderId && { storefrontOrderId }),
    lines: lines.flatMap(buildSaleLines),
    subtotalCents,
    totalCents,
  };
}

export function buildSale(
  item: ItemHeader,
  content: SaleContent,
  documents: DocumentReader,
): NewSale {
  return {
    ...content,
    ...getItemSummaryKey(item, documents),
    refundedCents: ZERO_CENTS,
    refunds: {},
    status: 'completed',
    voidRefunds: null,
    invoiceId: null,
    isLate: isLateForShift(item, content.shiftId, documents),
  };
}

/** Stores `sale` under the item's `entityId`, and counts it in its shift and in the reports. */
export function getSaleChanges(
  item: ItemHeader,
  sale: NewSale,
  documents: DocumentReader,
  missingCostCents: Cents | null = null,
): DocumentChange[] {
  const lines = sale.lines.map((line) => ({
    ...line,
    costCents: calculateLineCost(line, documents) ?? missingCostCents,
  }));
  const lineCostsCents = lines.map((line) => line.costCents);
  const revenue = sumPaymentsByMethod(sale.payments);
  const nonIncome = getNonIncome(lines, sumRounding(sale.payments));
  const sales = sale.isLayaway ? { layaway: sumAllMethods(revenue) } : revenue;
  return [
    createDocument('sales', item.entityId, sale),
    createDocument('saleCosts', item.entityId, { lineCostsCents }),
    addToSalesSummary(sale, { saleCount: 1, revenue, nonIncome, lines }),
    ...getShiftChanges(item, sale.shiftId, { saleCount: 1, sales, nonIncome, lines }, documents),
  ];
}

/** `exchangedCents` is what the same item's return refunds by `exchange`. */
export function getSaleRejection(
  item: Item<SaleInput>,
  documents: DocumentReader,
  exchangedCents = 0,
) {
  const { shiftId, customerId, payments } = item.payload;
  if (documents.getDocument('sales', item.entityId)) return 'duplicate_id';
  if (sumPayments(payments) !== priceCart(item.payload).totalCents) return 'payments_mismatch';
  if ((sumPaymentsByMethod(payments).exchange ?? 0) !== exchangedCents) return 'payments_mismatch';
  if (!customerId && payments.some(({ method }) => isAccountMethod(method)))
    return 'customer_required';
  return getShiftRejection(item, shiftId, documents);
}

export const saleCreate = defineItemType({
  payloadSchema: saleInputSchema,
  access: { permission: 'sell' },
  recordsMoney: () => true,
  takesReceiptNumber: true,
  isDeferredAtLaunch: ({ payments }) =>
    payments.every(({ method, chargeId }) => !isAccountMethod(method) && !chargeId),

  getPhoneRejection: (item, documents) => getAccountRefusal(item.payload, documents),
  getRejection: (item, documents) => getSaleRejection(item, documents),

  getRetainedEffects(item, documents) {
    const { shiftId, payments } = item.payload;
    if (documents.getDocument('sales', item.entityId)) return undefined;
    if (getShiftRejection(item, shiftId, documents)) return undefined;
    const cashCents = sumPaymentsByMethod(payments).cash ?? 0;
    return getRetainedCash(item, { shiftId, cashCents }, documents);
  },

  getReviewReasons: (item, documents) => [
    ...getSaleReviewReasons(item, documents),
    ...getAccountReviewReasons(item.payload, documents),
  ],

  getChanges(item, documents) {
    const sale = buildSale(item, getSaleContent(item.payload), documents);
    const { customerId, receiptNumber } = sale;
    const accountCents = sumAccountMethods(sumPaymentsByMethod(sale.payments));
    const missingCostCents = item.payload.takesMissingCostAsZero ? ZERO_CENTS : null;
    const stockLines = listStockLines(sale.lines, -1);
    return [
      ...getSaleChanges(item, sale, documents, missingCostCents),
      ...getStockChanges(
        item,
        { reason: 'sale', lines: stockLines, note: receiptNumber },
        documents,
      ),
      ...getChargeAttachments(item.entityId, sale.payments),
      ...(customerId && accountCents > 0
        ? getCreditChanges(item, {
            type: 'charge',
            customerId,
            deltaCents: accountCents,
            saleId: item.entityId,
            receiptNumber,
          })
        : []),
    ];
  },
});
