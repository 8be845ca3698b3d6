import { z } from 'zod';

import type { GoodsReceipt } from './documents';
import { hasOversizedOrderLine, orderLinesSchema } from './orderLines';
import { PURCHASING_ACCESS } from './supplierItems';
import { getCostChanges, newCostSchema } from '../catalog/productItems';
import { idSchema, nameSchema } from '../core/fieldSchemas';
import { calculateBaseQuantity, positiveAmountSchema } from '../core/units';
import { upsertDocument } from '../documents/changes';
import { getStockChanges } from '../inventory/stockChanges';
import { defineItemType } from '../outbox/itemType';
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
      .object({ shiftId: idSchema, amountCents: positiveAmountSchema, reason: nameSchema })
      .nullable(),
  })
  .refine(({ lines, costs }) =>
    Object.keys(costs).every((productId) => lines.some((line) => line.productId === productId)),
  );

/** `entityId` is the order id. With an id that no order has, the goods are received without one. */
export const goodsReceiptCreate = defineItemType({
  payloadSchema: goodsReceiptSchema,
  access: PURCHASING_ACCESS,

  getRejection(item, documents) {
    const { lines, costs, payment } = item.payload;
    const permissions = documents.getDocument('members', item.authorId)?.permissions ?? [];
    if (documents.getDocument('purchaseOrders', item.entityId)?.status === 'received')
      return payment ? 'paid_order_already_received' : 'order_already_received';
    if (hasOversizedOrderLine(lines)) return 'order_line_too_large';
    if (Object.keys(costs).length > 0 && !permissions.includes('viewCost'))
      return 'permission_denied';
    if (!payment) return undefined;
    if (!permissions.includes('moveCash')) return 'permission_denied';
    return getShiftRejection(item, payment.shiftId, documents);
  },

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
      ...(payment
        ? getCashMovementChanges({ ...item, payload: { ...payment, direction: 'out' } }, documents)
        : []),
    ];
  },
});
