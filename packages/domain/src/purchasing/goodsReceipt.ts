import { z } from 'zod';

import { hasOversizedOrderLine } from './orderLines';
import { getPurchaseHistoryChanges } from './purchaseHistory';
import { getAttemptVersionId, getReceiptCostChanges } from './receiptCosts';
import { getBackorderId } from './shortfall';
import { PURCHASING_ACCESS } from './supplierItems';
import { getRetainedCostChanges, newCostSchema } from '../catalog/productItems';
import { AppError } from '../core/errors';
import { idSchema, nameSchema } from '../core/fieldSchemas';
import { calculateBaseQuantity, positiveAmountSchema } from '../core/units';
import { defineItemType } from '../definitions/itemType';
import {
  createDocument,
  includesItem,
  upsertDocument,
  type DocumentChange,
} from '../documents/changes';
import type { DocumentReader } from '../documents/types';
import { getMissingProductReasons } from '../inventory/missingProducts';
import { getStockBeforeMovement, getStockChanges } from '../inventory/stockChanges';
import type { StockMovementLine } from '../shapes/inventory';
import type { Item } from '../shapes/item';
import {
  orderLinesSchema,
  type GoodsReceipt,
  type OrderLine,
  type SupplierPayment,
} from '../shapes/purchasing';
import { getCashMovementChanges } from '../shifts/shiftItems';
import { getShiftRejection, getShiftReviewReasons } from '../shifts/shiftTotals';

const goodsReceiptSchema = z
  .object({
    supplierId: idSchema.nullable(),
    lines: orderLinesSchema,
    /** From `buildReceiptCosts`. */
    costs: z.record(idSchema, newCostSchema),
    /** Set in an item from format 1, whose phone sold at the delivery's costs, unaveraged. */
    replacesCosts: z.literal(true).optional(),
    /** Cash taken from the author's drawer. */
    payment: z
      .object({
        shiftId: idSchema,
        amountCents: positiveAmountSchema,
        reason: nameSchema,
        /** The cash movement's id. The payment is recorded even when the receipt is rejected. */
        movementId: idSchema,
      })
      .nullable(),
    isOnCredit: z.boolean().optional(),
    /** The shortfall, when it stays on order. */
    backorderLines: orderLinesSchema.optional(),
    /** The order whose reversed receipt this one corrects. Its ordered lines and its time are copied. */
    reversedOrderId: idSchema.optional(),
  })
  .refine(({ lines, costs }) =>
    Object.keys(costs).every((productId) => lines.some((line) => line.productId === productId)),
  );

type GoodsReceiptPayload = z.infer<typeof goodsReceiptSchema>;

function getPaymentChanges(
  item: Item<GoodsReceiptPayload>,
  documents: DocumentReader,
): DocumentChange[] {
  if (!item.payload.payment) return [];
  const { movementId, ...payment } = item.payload.payment;
  // The retry of a rejected receipt finds its payment already recorded.
  const movement = documents.getDocument('cashMovements', movementId);
  if (movement && !includesItem(movement, item)) return [];
  const payload = {
    ...payment,
    orderId: item.entityId,
    direction: 'out',
    kind: 'supplierPayment',
  } as const;
  return getCashMovementChanges({ ...item, entityId: movementId, payload }, documents);
}

/** Whether the author lacks a permission that the receipt's costs or payment need. */
function lacksPermission(
  { authorId, payload: { costs, payment } }: Item<GoodsReceiptPayload>,
  documents: DocumentReader,
): boolean {
  const permissions = documents.getDocument('members', authorId)?.permissions ?? [];
  return (
    (Object.keys(costs).length > 0 && !permissions.includes('viewCost')) ||
    (payment !== null && !permissions.includes('moveCash'))
  );
}

/** A missing product gets its stock too, because its rejected creation can be applied later. */
export const getReceivedStockLines = (
  lines: readonly OrderLine[],
  documents: DocumentReader,
): StockMovementLine[] =>
  lines
    .filter((line) => documents.getDocument('products', line.productId)?.tracksStock !== false)
    .map((line) => ({ productId: line.productId, deltaMilli: calculateBaseQuantity(line) }));

function buildReceipt(item: Item<GoodsReceiptPayload>, receivedAtMs: number): GoodsReceipt {
  const { lines, payment, isOnCredit = false } = item.payload;
  const drawerPayment: SupplierPayment | null = payment && {
    id: payment.movementId,
    memberId: item.authorId,
    paidAtMs: item.createdAtMs,
    amountCents: payment.amountCents,
    source: 'drawer',
    shiftId: payment.shiftId,
  };
  return {
    memberId: item.authorId,
    receivedAtMs,
    lines,
    isOnCredit,
    payments: drawerPayment ? [drawerPayment] : [],
    reversal: null,
  };
}

function getBackorderChanges(item: Item<GoodsReceiptPayload>): DocumentChange[] {
  const { supplierId, backorderLines } = item.payload;
  if (!backorderLines) return [];
  return [
    createDocument('purchaseOrders', getBackorderId(item.entityId), {
      supplierId,
      lines: backorderLines,
      note: '',
      status: 'sent',
      sentAtMs: item.createdAtMs,
      receipt: null,
      isBackorder: true,
    }),
  ];
}

/** `entityId` is the order id. With an id that no order has, the goods are received without one. */
export const goodsReceiptCreate = defineItemType({
  payloadSchema: goodsReceiptSchema,
  access: PURCHASING_ACCESS,
  recordsMoney: ({ payment }) => payment !== null,

  getPhoneRejection(item, documents) {
    if (lacksPermission(item, documents)) return new AppError('permission_denied');
    // The server's rejection says that the payment was kept, but a refusal on the phone saves nothing.
    const order = documents.getDocument('purchaseOrders', item.entityId);
    return item.payload.payment && order?.receipt
      ? new AppError('paid_order_already_received')
      : undefined;
  },

  getRejection(item, documents) {
    const { lines, payment } = item.payload;
    if (documents.getDocument('purchaseOrders', item.entityId)?.receipt)
      return payment ? 'order_already_received_payment_kept' : 'order_already_received';
    if (hasOversizedOrderLine(lines)) return 'order_line_too_large';
    if (payment) return getShiftRejection(item, payment.shiftId, documents);
    return lacksPermission(item, documents) ? 'permission_denied' : undefined;
  },

  getRetainedEffects(item, documents) {
    const { costs, payment } = item.payload;
    const costChanges = getRetainedCostChanges(
      item,
      Object.entries(costs).map(([productId, cost]) => [
        productId,
        { ...cost, versionId: getAttemptVersionId(item, cost) },
      ]),
      documents,
    );
    if (!payment || getShiftRejection(item, payment.shiftId, documents))
      return { changes: costChanges, reviewReasons: [] };
    return {
      changes: [...costChanges, ...getPaymentChanges(item, documents)],
      reviewReasons: ['rejected_with_cash', ...getShiftReviewReasons(payment.shiftId, documents)],
    };
  },

  getReviewReasons(item, documents) {
    const { lines, payment } = item.payload;
    const reasons = getMissingProductReasons(
      lines.map((line) => line.productId),
      documents,
    );
    if (lacksPermission(item, documents)) reasons.push('permission_denied');
    return payment ? [...reasons, ...getShiftReviewReasons(payment.shiftId, documents)] : reasons;
  },

  getChanges(item, documents) {
    const { supplierId, lines, costs, replacesCosts, reversedOrderId } = item.payload;
    const reversedOrder = reversedOrderId
      ? documents.getDocument('purchaseOrders', reversedOrderId)
      : undefined;
    const effectiveAtMs = reversedOrder?.receipt?.receivedAtMs;
    const movement = {
      reason: 'receive' as const,
      lines: getReceivedStockLines(lines, documents),
      ...(effectiveAtMs && { effectiveAtMs }),
    };
    const stockBefore = getStockBeforeMovement(item, movement, documents);
    return [
      upsertDocument('purchaseOrders', item.entityId, (order) => ({
        ...(order ?? { lines: reversedOrder?.lines ?? [], note: '', sentAtMs: null }),
        supplierId,
        status: 'received',
        receipt: buildReceipt(item, effectiveAtMs ?? item.createdAtMs),
      })),
      ...getBackorderChanges(item),
      ...getStockChanges(item, movement, documents),
      ...getReceiptCostChanges(
        item,
        { lines, costs, stockBefore: replacesCosts ? new Map() : stockBefore },
        documents,
      ),
      ...getPurchaseHistoryChanges({ orderId: item.entityId, supplierId, lines, stockBefore }),
      ...getPaymentChanges(item, documents),
    ];
  },
});
