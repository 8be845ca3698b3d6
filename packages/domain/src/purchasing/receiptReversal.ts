import { z } from 'zod';

import { getReceivedStockLines } from './goodsReceipt';
import { getReversalCostChanges } from './receiptCosts';
import { getBackorderId } from './shortfall';
import { sumSupplierPayments } from './supplierDebts';
import { deriveId } from '../core/derivedId';
import { idSchema, nameSchema, timestampSchema } from '../core/fieldSchemas';
import { positiveAmountSchema, toMilli, ZERO_CENTS, type Cents } from '../core/units';
import { couldAuthorHold } from '../definitions/authorRole';
import { defineItemType } from '../definitions/itemType';
import { updateDocument, upsertDocument, type DocumentChange } from '../documents/changes';
import type { DocumentReader } from '../documents/types';
import { getStockChanges, isIncludedInCount } from '../inventory/stockChanges';
import { getOriginalId, type Item } from '../shapes/item';
import { orderLinesSchema, type GoodsReceipt } from '../shapes/purchasing';
import { getRetainedCash } from '../shifts/retainedCash';
import { getCashMovementChanges } from '../shifts/shiftItems';
import { getShiftReviewReasons } from '../shifts/shiftTotals';
import { getVoidShiftId } from '../shifts/voidShift';

export const REVERSAL_ACCESS = { permission: 'manageStore', feature: 'suppliers' } as const;

const receivedGoodsSchema = z.object({ lines: orderLinesSchema, receivedAtMs: timestampSchema });

const receiptReversalSchema = z.object({
  /** A copy, so that a member of the same phone who cannot read orders gets its stock and cost versions. */
  receipt: receivedGoodsSchema,
  /** The cash that goes back into a drawer. The owner may name any. */
  refund: z
    .object({ shiftId: idSchema, amountCents: positiveAmountSchema, reason: nameSchema })
    .nullable(),
});
type ReversalItem = Item<z.infer<typeof receiptReversalSchema>>;

/** The id under which a reversed receipt is entered again, so that two phones cannot both do it. */
export const getCorrectionId = (orderId: string) => deriveId(`${orderId}/correction`);

export interface ReversalRefund {
  amountCents: Cents;
  /** The drawer that paid while it is open, otherwise the author's. Null when neither is open. */
  shiftId: string | null;
  /** False when a close has already counted part of the amount as gone, or another drawer paid it. */
  isPayingShift: boolean;
}

/** The cash that a reversal can put back. Undefined when no drawer paid. */
export function getReversalRefund(
  { payments }: GoodsReceipt,
  authorShiftId: string | null,
  documents: DocumentReader,
): ReversalRefund | undefined {
  const drawerPayments = payments.filter((payment) => payment.source === 'drawer');
  const lastPayment = drawerPayments.at(-1);
  if (!lastPayment) return undefined;
  const target = { shiftId: lastPayment.shiftId ?? undefined };
  const shiftId = getVoidShiftId(target, authorShiftId, documents);
  return {
    amountCents: sumSupplierPayments(drawerPayments),
    shiftId,
    isPayingShift:
      shiftId !== null && drawerPayments.every((payment) => payment.shiftId === shiftId),
  };
}

/** How many of the received products were counted afterwards. A reversal leaves their stock as it is. */
export function countRecountedProducts(receipt: GoodsReceipt, documents: DocumentReader): number {
  const delivery = { reason: 'receive', createdAtMs: receipt.receivedAtMs } as const;
  return [...new Set(receipt.lines.map((line) => line.productId))].filter((productId) => {
    const stock = documents.getDocument('stock', productId);
    return stock && isIncludedInCount(stock, delivery);
  }).length;
}

const getReceipt = (item: ReversalItem, documents: DocumentReader) =>
  documents.getDocument('purchaseOrders', item.entityId)?.receipt;

function getRefundChanges(item: ReversalItem, documents: DocumentReader): DocumentChange[] {
  const { refund } = item.payload;
  if (!refund) return [];
  const payload = { ...refund, direction: 'in', kind: 'supplierPayment' } as const;
  return getCashMovementChanges({ ...item, entityId: getOriginalId(item), payload }, documents);
}

function getGoodsChanges(
  item: ReversalItem,
  { lines, receivedAtMs }: z.infer<typeof receivedGoodsSchema>,
  documents: DocumentReader,
): DocumentChange[] {
  const stockLines = getReceivedStockLines(lines, documents).map((line) => ({
    ...line,
    deltaMilli: toMilli(-line.deltaMilli),
  }));
  const isOwnLot = (lot: { orderId: string }) => lot.orderId === item.entityId;
  return [
    ...getStockChanges(
      item,
      { reason: 'receive', lines: stockLines, effectiveAtMs: receivedAtMs },
      documents,
    ),
    ...getReversalCostChanges(item, lines, documents),
    ...lines.map(({ productId }) =>
      updateDocument('products', productId, ({ lots }) =>
        lots?.some(isOwnLot) ? { lots: lots.filter((lot) => !isOwnLot(lot)) } : undefined,
      ),
    ),
  ];
}

/** Undoes a receipt: its stock, costs, debt and open backorder. `entityId` is the order id. */
export const receiptReversalCreate = defineItemType({
  payloadSchema: receiptReversalSchema,
  access: REVERSAL_ACCESS,
  recordsMoney: ({ refund }) => refund !== null,

  getRejection(item, documents) {
    const receipt = getReceipt(item, documents);
    if (!receipt) return 'not_found';
    return receipt.reversal ? 'receipt_already_reversed' : undefined;
  },

  getRetainedEffects(item, documents) {
    const { refund } = item.payload;
    if (!refund || !couldAuthorHold(item, REVERSAL_ACCESS.permission, documents)) return undefined;
    const cash = { shiftId: refund.shiftId, cashCents: refund.amountCents };
    return getRetainedCash(item, cash, documents);
  },

  getReviewReasons: ({ payload: { refund } }, documents) =>
    refund ? getShiftReviewReasons(refund.shiftId, documents) : [],

  getChanges(item, documents) {
    const receipt = getReceipt(item, documents) ?? item.payload.receipt;
    const reversal = {
      memberId: item.authorId,
      reversedAtMs: item.createdAtMs,
      refundCents: item.payload.refund?.amountCents ?? ZERO_CENTS,
    };
    return [
      updateDocument('purchaseOrders', item.entityId, (order) => ({
        status: 'reversed' as const,
        receipt: order.receipt && { ...order.receipt, reversal },
      })),
      upsertDocument('purchaseOrders', getBackorderId(item.entityId), (backorder) =>
        backorder && !backorder.receipt ? { ...backorder, isDeleted: true } : undefined,
      ),
      ...getGoodsChanges(item, receipt, documents),
      ...getRefundChanges(item, documents),
    ];
  },
});
