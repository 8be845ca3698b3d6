import { z } from 'zod';

import { hasOversizedOrderLine } from './orderLines';
import { PURCHASING_ACCESS } from './supplierItems';
import { getCostChanges, newCostSchema } from '../catalog/productItems';
import { AppError } from '../core/errors';
import { idSchema, nameSchema } from '../core/fieldSchemas';
import { calculateBaseQuantity, positiveAmountSchema } from '../core/units';
import { defineItemType } from '../definitions/itemType';
import { includesItem, upsertDocument, type DocumentChange } from '../documents/changes';
import type { DocumentReader } from '../documents/types';
import { getStockChanges } from '../inventory/stockChanges';
import type { Item } from '../shapes/item';
import { orderLinesSchema, type GoodsReceipt } from '../shapes/purchasing';
import { getCashMovementChanges } from '../shifts/shiftItems';
import { getShiftRejection, getShiftReviewReasons } from '../shifts/shiftTotals';

const goodsReceiptSchema = z
  .object({
    supplierId: idSchema.nullable(),
    lines: orderLinesSchema,
    /** By product id. */
    costs: z.record(idSchema, newCostSchema),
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
  })
  .refine(({ lines, costs }) =>
    Object.keys(costs).every((productId) => lines.some((line) => line.productId === productId)),
  );

type GoodsReceiptPayload = z.infer<typeof goodsReceiptSchema>;

/** The receipt's payment as a `cashMovement.create` item. */
function buildPaymentItem(item: Item<GoodsReceiptPayload>) {
  if (!item.payload.payment) return undefined;
  const { movementId, ...payment } = item.payload.payment;
  const payload = { ...payment, direction: 'out' as const };
  return { ...item, entity: 'cashMovement', entityId: movementId, payload };
}

function getPaymentChanges(
  item: Item<GoodsReceiptPayload>,
  documents: DocumentReader,
): DocumentChange[] {
  const paymentItem = buildPaymentItem(item);
  if (!paymentItem) return [];
  // The retry of a rejected receipt finds its payment already recorded.
  const movement = documents.getDocument('cashMovements', paymentItem.entityId);
  return movement && !includesItem(movement, item)
    ? []
    : getCashMovementChanges(paymentItem, documents);
}

/** `entityId` is the order id. With an id that no order has, the goods are received without one. */
export const goodsReceiptCreate = defineItemType({
  payloadSchema: goodsReceiptSchema,
  access: PURCHASING_ACCESS,

  // The server's rejection says that the payment was kept, but a refusal on the phone saves nothing.
  getPhoneRejection: ({ entityId, payload }, documents) =>
    payload.payment && documents.getDocument('purchaseOrders', entityId)?.status === 'received'
      ? new AppError('paid_order_already_received')
      : undefined,

  getRejection(item, documents) {
    const { lines, costs, payment } = item.payload;
    const permissions = documents.getDocument('members', item.authorId)?.permissions ?? [];
    if (documents.getDocument('purchaseOrders', item.entityId)?.status === 'received')
      return payment ? 'order_already_received_payment_kept' : 'order_already_received';
    if (hasOversizedOrderLine(lines)) return 'order_line_too_large';
    if (Object.keys(costs).length > 0 && !permissions.includes('viewCost'))
      return 'permission_denied';
    if (!payment) return undefined;
    if (!permissions.includes('moveCash')) return 'permission_denied';
    return getShiftRejection(item, payment.shiftId, documents);
  },

  getMoneyItem: buildPaymentItem,

  getReviewReasons: ({ payload: { payment } }, documents) =>
    payment ? getShiftReviewReasons(payment.shiftId, documents) : [],

  getChanges(item, documents) {
    const { supplierId, lines, costs, payment } = item.payload;
    const receipt: GoodsReceipt = {
      memberId: item.authorId,
      receivedAtMs: item.createdAtMs,
      lines,
      paidCents: payment?.amountCents ?? null,
    };
    const stockLines = lines
      .filter((line) => documents.getDocument('products', line.productId)?.tracksStock)
      .map((line) => ({ productId: line.productId, deltaMilli: calculateBaseQuantity(line) }));
    return [
      upsertDocument('purchaseOrders', item.entityId, (order) => ({
        ...(order ?? { lines: [], note: '', sentAtMs: null }),
        supplierId,
        status: 'received',
        receipt,
      })),
      ...getStockChanges(item, { reason: 'receive', lines: stockLines }),
      ...Object.entries(costs).flatMap(([productId, cost]) => getCostChanges(productId, cost)),
      ...getPaymentChanges(item, documents),
    ];
  },
});
