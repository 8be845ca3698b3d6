import { z } from 'zod';

import { getStockChanges } from './stockChanges';
import { idSchema, noteSchema, quantityTextSchema } from '../core/fieldSchemas';
import { ONE_UNIT, signedQuantitySchema, toMilli } from '../core/units';
import { defineItemType } from '../definitions/itemType';
import { adjustmentReasonSchema, type AdjustmentReason } from '../shapes/inventory';
import { isMeasuredUnit } from '../shapes/measuredUnits';
import type { BaseUnit } from '../shapes/product';

export const INVENTORY_ACCESS = { permission: 'manageInventory', feature: 'inventory' } as const;

/** Every other reason is a loss. */
export const canIncreaseStock = (reason: AdjustmentReason) => reason === 'correction';

/** A typed quantity above zero: a measured unit to three decimals, or whole pieces. */
export const createQuantityFieldSchema = (unit: BaseUnit) =>
  quantityTextSchema
    .refine((milli) => milli > 0, 'quantity_not_positive')
    .refine((milli) => isMeasuredUnit(unit) || milli % ONE_UNIT === 0, 'quantity_not_whole');

export const createAdjustmentFormSchema = (unit: BaseUnit) =>
  z
    .object({
      reason: z.string().pipe(z.enum(adjustmentReasonSchema.options, 'reason_required')),
      isIncrease: z.boolean(),
      quantity: createQuantityFieldSchema(unit),
      note: noteSchema,
    })
    .transform(({ reason, isIncrease, quantity, note }) => ({
      reason,
      note,
      deltaMilli: toMilli(isIncrease && canIncreaseStock(reason) ? quantity : -quantity),
    }));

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
  access: INVENTORY_ACCESS,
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
