import { z } from 'zod';

import { getStockChanges } from './stockChanges';
import { idSchema, noteSchema } from '../core/fieldSchemas';
import { signedQuantitySchema } from '../core/units';
import { defineItemType } from '../outbox/itemType';

export const adjustmentReasonSchema = z.enum(['waste', 'expiry', 'theft', 'ownUse', 'correction']);
export type AdjustmentReason = z.infer<typeof adjustmentReasonSchema>;

/** Every other reason is a loss. */
export const canIncreaseStock = (reason: AdjustmentReason) => reason === 'correction';

export const stockAdjustmentCreate = defineItemType({
  payloadSchema: z
    .object({
      productId: idSchema,
      deltaMilli: signedQuantitySchema,
      reason: adjustmentReasonSchema,
      note: noteSchema,
    })
    .refine(
      ({ deltaMilli, reason }) => deltaMilli < 0 || (deltaMilli > 0 && canIncreaseStock(reason)),
    ),
  access: { permission: 'manageInventory', feature: 'inventory' },
  getRejection: (item, documents) =>
    documents.getDocument('products', item.payload.productId) ? undefined : 'not_found',
  getChanges(item) {
    const { productId, deltaMilli, reason, note } = item.payload;
    return getStockChanges(item, {
      reason: 'adjust',
      adjustmentReason: reason,
      note,
      lines: [{ productId, deltaMilli }],
    });
  },
});
