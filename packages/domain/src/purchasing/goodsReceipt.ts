import { z } from 'zod';

import { hasOversizedOrderLine } from './orderLines';
import { getPurchaseHistoryChanges } from './purchaseHistory';
import { PURCHASING_ACCESS } from './supplierItems';
import { getCostChanges, getRetainedCostChanges, newCostSchema } from '../catalog/productItems';
import { AppError } from '../core/errors';
import { idSchema, nameSchema } from '../core/fieldSchemas';
import { calculateBaseQuantity, positiveAmountSchema } from '../core/units';
import { defineItemType } from '../definitions/itemType';
import { includesItem, upsertDocument, type DocumentChange } from '../documents/changes';
import type { DocumentReader } from '../documents/types';
import { getMissingProductReasons } from '../inventory/missingProducts';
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

function getPaymentChanges(
  item: Item<GoodsReceiptPayload>,
  documents: DocumentReader,
): DocumentChange[] {
  if (!item.payload.payment) return [];
  const { movementId, ...payment } = item.payload.payment;
  // The retry of a rejected receipt finds its payment already recorded.
  const movement = documents.getDocument('cashMovements', movementId);
  if (movement && !includesItem(movement, item)) return [];
  const payload = { ...payment, direction: 'out', kind: 'supplierPayment' } as const;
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

/** `entityId` is the order id. With an id that no order has, the goods are received without one. */
export const goodsReceiptCreate = defineItemType({
  payloadSchema: goodsReceiptSchema,
  access: PURCHASING_ACCESS,
  recordsMoney: ({ payment }) => payment !== null,

  getPhoneRejection(item, documents) {
    if (lacksPermission(item, documents)) return new AppError('permission_denied');
    // The server's rejection says that the payment was kept, but a refusal on the phone saves nothing.
    const order = documents.getDocument('purchaseOrders', item.entityId);
    return item.payload.payment && order?.status === 'received'
      ? new AppError('paid_order_already_received')
      : undefined;
  },

  getRejection(item, documents) {
    const { lines, payment } = item.payload;
    if (documents.getDocument('purchaseOrders', item.entityId)?.status === 'received')
      return payment ? 'order_already_received_payment_kept' : 'order_already_received';
    if (hasOversizedOrderLine(lines)) return 'order_line_too_large';
    if (payment) return getShiftRejection(item, payment.shiftId, documents);
    return lacksPermission(item, documents) ? 'permission_denied' : undefined;
  },

  getRetainedEffects(item, documents) {
    const { costs, payment } = item.payload;
    const costChanges = getRetainedCostChanges(item, Object.entries(costs), documents);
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
    const { supplierId, lines, costs, payment } = item.payload;
    const receipt: GoodsReceipt = {
      memberId: item.authorId,
      receivedAtMs: item.createdAtMs,
      lines,
      paidCents: payment?.amountCents ?? null,
    };
    // A missing product gets its stock too, because its rejected creation can be applied later.
    const stockLines = lines
      .filter((line) => documents.getDocument('products', line.productId)?.tracksStock !== false)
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
      ...getPurchaseHistoryChanges(item.payload, documents),
      ...getPaymentChanges(item, documents),
    ];
  },
});
