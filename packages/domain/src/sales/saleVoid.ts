import { buildReturnLines, getReturnableQuantity, getVoidRefunds } from './refunds';
import { getReversalChanges } from './saleReversal';
import { defineItemType } from '../definitions/itemType';
import { updateDocument } from '../documents/changes';
import { addCentsByMethod } from '../payment/paymentTotals';
import { getVoidReviewReasons, getVoidShiftRejection, voidInputSchema } from '../shifts/voidShift';

/** Reverses whatever has not been returned. `entityId` is the sale id. */
export const saleVoidCreate = defineItemType({
  payloadSchema: voidInputSchema,
  access: { permission: 'voidSales' },

  getRejection(item, documents) {
    const sale = documents.getDocument('sales', item.entityId);
    if (!sale) return 'not_found';
    if (sale.status === 'voided') return 'sale_already_voided';
    const refundsCash = Boolean(getVoidRefunds(sale).cash);
    return getVoidShiftRejection(item, { target: sale, refundsCash }, documents);
  },

  getReviewReasons: getVoidReviewReasons,

  getChanges(item, documents) {
    const sale = documents.getDocument('sales', item.entityId);
    if (!sale) return [];
    const { shiftId } = item.payload;
    const refunds = getVoidRefunds(sale);
    const lines = buildReturnLines(sale, sale.lines.map(getReturnableQuantity));
    return [
      updateDocument('sales', sale.id, (current) =>
        current.status === 'voided'
          ? undefined
          : {
              status: 'voided' as const,
              voidRefunds: refunds,
              refunds: addCentsByMethod(current.refunds, refunds),
            },
      ),
      ...getReversalChanges(item, sale, { type: 'void', shiftId, lines, refunds }, documents),
    ];
  },
});
