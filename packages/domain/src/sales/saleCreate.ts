import { z } from 'zod';

import { getNonIncome } from './income';
import { getAccountRefusal, getAccountReviewReasons } from './saleAccount';
import { buildSaleLines, listStockLines } from './saleLines';
import { getSaleReviewReasons } from './saleReview';
import { addToSalesSummary, getStoreHour } from './salesSummary';
import { getItemBusinessDate } from '../account/storeTime';
import { idSchema } from '../core/fieldSchemas';
import { calculateLineTotal, sumCents, toCents, ZERO_CENTS, type Cents } from '../core/units';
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
import { getChargeAttachments } from '../terminals/chargeAttachment';

export const saleInputSchema = z.object({
  receiptNumber: z.string().regex(/^[A-Z]{1,4}-\d{4,9}$/),
  shiftId: idSchema,
  customerId: idSchema.nullable(),
  lines: z.array(saleLineInputSchema).min(1).max(MAX_SALE_LINE_COUNT),
  discount: discountSchema.nullable(),
  payments: z.array(salePaymentSchema).max(MAX_PAYMENT_COUNT),
  balanceAfterCents: z.int().transform(toCents).optional(),
});
export type SaleInput = z.infer<typeof saleInputSchema>;

/** The version that the line names. Without it, the product's current cost is the closest known. */
function findCostVersion({ costVersionId, productId }: SaleLine, documents: DocumentReader) {
  const namedVersion = costVersionId && documents.getDocument('costVersions', costVersionId);
  if (namedVersion) return namedVersion;
  const currentId = productId && documents.getDocument('products', productId)?.costVersionId;
  return currentId ? documents.getDocument('costVersions', currentId) : undefined;
}

function calculateLineCost(line: SaleLine, documents: DocumentReader): Cents {
  // Only goods have a cost.
  const costVersion = !line.kind && findCostVersion(line, documents);
  return costVersion
    ? calculateLineTotal({
        unitPriceCents: costVersion.costCents,
        quantityMilli: line.baseQuantityMilli,
      })
    : ZERO_CENTS;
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
>;

function getSaleContent(input: SaleInput): SaleContent {
  const { receiptNumber, shiftId, customerId, payments, balanceAfterCents } = input;
  const { lines, subtotalCents, totalCents } = priceCart(input);
  return {
    receiptNumber,
    shiftId,
    customerId,
    payments,
    ...(balanceAfterCents !== undefined && { balanceAfterCents }),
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
    businessDate: getItemBusinessDate(item, documents),
    hour: getStoreHour(item.createdAtMs, documents),
    memberId: item.authorId,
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
): DocumentChange[] {
  const { lines } = sale;
  const lineCostsCents = lines.map((line) => calculateLineCost(line, documents));
  const costCents = sumCents(lineCostsCents);
  const revenue = sumPaymentsByMethod(sale.payments);
  const nonIncome = getNonIncome(lines, sumRounding(sale.payments));
  const sales = sale.isLayaway ? { layaway: sumAllMethods(revenue) } : revenue;
  return [
    createDocument('sales', item.entityId, sale),
    createDocument('saleCosts', item.entityId, { lineCostsCents }),
    addToSalesSummary(sale, { saleCount: 1, costCents, revenue, nonIncome, lines }),
    ...getShiftChanges(
      item,
      sale.shiftId,
      { saleCount: 1, sales, nonIncome, costCents },
      documents,
    ),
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
    const stockLines = listStockLines(sale.lines, -1);
    return [
      ...getSaleChanges(item, sale, documents),
      ...getStockChanges(item, { reason: 'sale', lines: stockLines, note: receiptNumber }),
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
