import { z } from 'zod';

import { removeExpiredGoods } from './lots';
import { getMissingProductReasons } from './missingProducts';
import { getStockBeforeMovement, getStockChanges } from './stockChanges';
import { getStockLossChanges, isUnrecordedDelivery } from './stockLosses';
import { getKnownQuantity } from './unknownStock';
import { idSchema, noteSchema, quantityTextSchema } from '../core/fieldSchemas';
import {
  ONE_UNIT,
  positiveQuantitySchema,
  signedQuantitySchema,
  toMilli,
  ZERO_MILLI,
} from '../core/units';
import { defineItemType } from '../definitions/itemType';
import { updateDocument, type DocumentChange } from '../documents/changes';
import type { DocumentReader } from '../documents/types';
import {
  adjustmentReasonSchema,
  type AdjustmentReason,
  type StockMovementLine,
} from '../shapes/inventory';
import type { ItemHeader } from '../shapes/item';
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

function getLossChanges(
  item: ItemHeader,
  { reason, lines }: { reason: AdjustmentReason; lines: StockMovementLine[] },
  documents: DocumentReader,
): DocumentChange[] {
  const lossLines = lines.flatMap(({ productId, deltaMilli }) => {
    const stockMilli = getKnownQuantity(documents.getDocument('stock', productId));
    if (isUnrecordedDelivery({ stockMilli, deltaMilli }, documents)) return [];
    return { productId, quantityMilli: toMilli(-deltaMilli) };
  });
  const lossReason = reason === 'correction' ? 'count' : reason;
  return getStockLossChanges(item, { reason: lossReason, lines: lossLines }, documents);
}

function getAdjustmentChanges(
  item: ItemHeader,
  { reason, note, lines }: { reason: AdjustmentReason; note: string; lines: StockMovementLine[] },
  documents: DocumentReader,
): DocumentChange[] {
  const movement = { reason: 'adjust' as const, adjustmentReason: reason, note, lines };
  const stockChanges = [
    ...getStockChanges(item, movement, documents),
    ...getLossChanges(item, { reason, lines }, documents),
  ];
  if (reason !== 'expiry') return stockChanges;

  const stockBefore = getStockBeforeMovement(item, movement, documents);
  const lotChanges = lines.map(({ productId, deltaMilli }) =>
    updateDocument('products', productId, ({ lots }) => {
      const stockMilli = stockBefore.get(productId) ?? ZERO_MILLI;
      return lots?.length
        ? { lots: removeExpiredGoods(lots, { stockMilli, expiredMilli: -deltaMilli }) }
        : undefined;
    }),
  );
  return [...stockChanges, ...lotChanges];
}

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
  getChanges(item, documents) {
    const { productId, deltaMilli, reason, note } = item.payload;
    const lines = [{ productId, deltaMilli }];
    return getAdjustmentChanges(item, { reason, note, lines }, documents);
  },
});

/** A line can write its stock, its product's lots and a low-stock notification. */
export const MAX_WASTE_LINE_COUNT = 140;

export const wasteReasonSchema = adjustmentReasonSchema.exclude(['correction']);
export type WasteReason = z.infer<typeof wasteReasonSchema>;

export const wasteLineSchema = z.object({
  productId: idSchema,
  quantityMilli: positiveQuantitySchema,
});
export type WasteLine = z.infer<typeof wasteLineSchema>;

/** The loss of several products, recorded as one adjustment. */
export const wasteCreate = defineItemType({
  payloadSchema: z.object({
    reason: wasteReasonSchema,
    note: noteSchema,
    lines: z
      .array(wasteLineSchema)
      .min(1)
      .max(MAX_WASTE_LINE_COUNT)
      .refine((lines) => new Set(lines.map((line) => line.productId)).size === lines.length),
  }),
  access: INVENTORY_ACCESS,
  getReviewReasons: (item, documents) =>
    getMissingProductReasons(
      item.payload.lines.map((line) => line.productId),
      documents,
    ),
  getChanges(item, documents) {
    const lines = item.payload.lines.map(({ productId, quantityMilli }) => ({
      productId,
      deltaMilli: toMilli(-quantityMilli),
    }));
    return getAdjustmentChanges(item, { ...item.payload, lines }, documents);
  },
});
