import { z } from 'zod';

import { getCountMovementLines } from './countReview';
import { evaluateCount, type CountedProduct, type CountOutcome } from './countRules';
import { FLOOR_PLAN_ACCESS, getZones } from './floorPlanItems';
import { getMovementRecordChanges, trackUnsoldTime } from './stockChanges';
import { getStockLossChanges, isUnrecordedDelivery } from './stockLosses';
import { idSchema } from '../core/fieldSchemas';
import { DAY_MS } from '../core/time';
import { toMilli } from '../core/units';
import { defineItemType } from '../definitions/itemType';
import { createDocument, upsertDocument } from '../documents/changes';
import type { DocumentReader } from '../documents/types';
import { countedQuantitySchema, type CountedQuantity } from '../shapes/count';
import type { Stock } from '../shapes/inventory';
import type { ItemHeader } from '../shapes/item';

/** A line can write a stock document and a low-stock notification. A longer count is several items. */
export const MAX_COUNT_LINE_COUNT = 200;

/** Bounds the movements that the server reads to apply a count. */
const MAX_COUNT_LINE_AGE_MS = 7 * DAY_MS;

export const isCountExpired = (line: CountedQuantity, nowMs: number) =>
  nowMs - line.countedAtMs > MAX_COUNT_LINE_AGE_MS;

/** A future time would make stock ignore the movements until then. */
function clampLineTimes({ additions, ...line }: CountedQuantity, nowMs: number): CountedQuantity {
  const clampedLine = { ...line, countedAtMs: Math.min(line.countedAtMs, nowMs) };
  if (!additions) return clampedLine;
  return {
    ...clampedLine,
    additions: additions.map((addition) => ({
      ...addition,
      addedAtMs: Math.min(addition.addedAtMs, nowMs),
    })),
  };
}

type AppliedOutcome = Extract<CountOutcome, { status: 'applied' }>;

/** Whether the variance is a loss or a gain of the shop. */
const isVarianceValued = ({ stock, varianceMilli }: AppliedOutcome, documents: DocumentReader) =>
  !isUnrecordedDelivery(
    { stockMilli: stock.quantityMilli - varianceMilli, deltaMilli: varianceMilli },
    documents,
  );

const listShortages = (products: readonly CountedProduct[], documents: DocumentReader) =>
  products.flatMap(({ line: { productId }, outcome }) =>
    outcome.status === 'applied' && isVarianceValued(outcome, documents)
      ? [{ productId, quantityMilli: toMilli(-outcome.varianceMilli) }]
      : [],
  );

/** Adds what later items need to know of the count to the stock that it gives. */
function annotateCountedStock(
  item: ItemHeader,
  { previous, outcome }: { previous: Stock | undefined; outcome: AppliedOutcome },
  documents: DocumentReader,
): Stock {
  const { phoneId, sequence, originalId, createdAtMs } = item;
  const isValued = previous && !previous.isUnknown && isVarianceValued(outcome, documents);
  return {
    ...trackUnsoldTime(previous, outcome.stock, { timeMs: createdAtMs, isSale: false }),
    ...(!originalId && { countedBy: { phoneId, sequence } }),
    ...(isValued && {
      varianceSinceMs:
        previous.varianceSinceMs ?? previous.countedAtMs ?? previous.start?.startedAtMs ?? 0,
    }),
  };
}

export const countCreate = defineItemType({
  payloadSchema: z.object({
    countId: idSchema,
    zoneId: idSchema.nullable(),
    lines: z
      .array(countedQuantitySchema)
      .min(1)
      .max(MAX_COUNT_LINE_COUNT)
      .refine((lines) => new Set(lines.map((line) => line.productId)).size === lines.length),
  }),
  access: FLOOR_PLAN_ACCESS,

  getRejection({ entityId, createdAtMs, payload: { zoneId, lines } }, documents) {
    if (documents.getDocument('countSessions', entityId)) return 'duplicate_id';
    if (zoneId && !(zoneId in getZones(documents))) return 'zone_deleted';
    return lines.some((line) => isCountExpired(line, createdAtMs)) ? 'count_expired' : undefined;
  },

  getChanges(item, documents) {
    const { countId, zoneId } = item.payload;
    const lines = item.payload.lines
      .filter((line) => !isCountExpired(line, item.createdAtMs))
      .map((line) => clampLineTimes(line, item.createdAtMs));
    const products = evaluateCount({ zoneId, lines }, documents);
    // The variances depend on current stock, so a phone's copy is an estimate until the server's arrives.
    const movementLines = getCountMovementLines(products);
    return [
      createDocument('countSessions', item.entityId, {
        countId,
        zoneId,
        lines,
        memberId: item.authorId,
        movementId: item.id,
      }),
      ...getMovementRecordChanges(item, { reason: 'count', lines: movementLines }),
      ...products.map(({ line, getOutcome }) =>
        upsertDocument('stock', line.productId, (previous) => {
          const outcome = getOutcome(previous);
          return outcome.status === 'applied'
            ? annotateCountedStock(item, { previous, outcome }, documents)
            : outcome.stock;
        }),
      ),
      ...getStockLossChanges(
        item,
        { reason: 'count', lines: listShortages(products, documents) },
        documents,
      ),
    ];
  },
});

/** One product's total in the store. Every plan has it, because every plan shows a product's stock. */
export const productCountCreate: typeof countCreate = {
  ...countCreate,
  payloadSchema: z.object({
    countId: idSchema,
    zoneId: z.null(),
    lines: z.array(countedQuantitySchema).length(1),
  }),
  access: { permission: 'manageInventory' },
};
