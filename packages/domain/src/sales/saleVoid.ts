import { z } from 'zod';

import type { Sale } from './documents';
import { addCentsByMethod } from './payments';
import { buildReturnLines, getReturnableQuantity, getVoidRefunds } from './refunds';
import { getReversalChanges } from './saleReversal';
import { idSchema } from '../core/fieldSchemas';
import { updateDocument } from '../documents/changes';
import type { DocumentReader } from '../documents/types';
import { defineItemType } from '../outbox/itemType';
import { getShiftRejection, getShiftReviewReasons } from '../shifts/shiftTotals';

/** The shift that pays a void: the sale's own while it is open, otherwise the author's open shift. */
export function getVoidShiftId(
  sale: Sale,
  authorShiftId: string | null,
  documents: DocumentReader,
): string | null {
  const saleShift = documents.getDocument('shifts', sale.shiftId);
  return saleShift && !saleShift.close ? saleShift.id : authorShiftId;
}

/** Reverses whatever has not been returned. `entityId` is the sale id. */
export const saleVoidCreate = defineItemType({
  /** `shiftId` comes from `getVoidShiftId` on the phone, where the cash was handed over. */
  payloadSchema: z.object({ shiftId: idSchema.nullable() }),
  access: { permission: 'voidSales' },

  getRejection(item, documents) {
    const { shiftId } = item.payload;
    const sale = documents.getDocument('sales', item.entityId);
    if (!sale) return 'not_found';
    if (sale.status === 'voided') return 'sale_already_voided';
    if (!shiftId) return getVoidRefunds(sale).cash ? 'shift_required' : undefined;
    return shiftId === sale.shiftId ? undefined : getShiftRejection(item, shiftId, documents);
  },

  getReviewReasons: ({ payload: { shiftId } }, documents) =>
    shiftId ? getShiftReviewReasons(shiftId, documents) : [],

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
