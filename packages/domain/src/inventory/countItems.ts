import { z } from 'zod';

import { getCountMovementLines } from './countReview';
import { evaluateCount } from './countRules';
import { FLOOR_PLAN_ACCESS, getZones } from './floorPlanItems';
import { getMovementRecordChanges } from './stockChanges';
import { idSchema } from '../core/fieldSchemas';
import { DAY_MS } from '../core/time';
import { defineItemType } from '../definitions/itemType';
import { createDocument, upsertDocument } from '../documents/changes';
import { countedQuantitySchema, type CountedQuantity } from '../shapes/count';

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
    const countedBy = !item.originalId && { phoneId: item.phoneId, sequence: item.sequence };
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
        upsertDocument('stock', line.productId, (stock) => {
          const outcome = getOutcome(stock);
          return outcome.status === 'applied' && countedBy
            ? { ...outcome.stock, countedBy }
            : outcome.stock;
        }),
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
