import { z } from 'zod';

import { idSchema, timestampSchema } from '../core/fieldSchemas';
import {
  nonNegativeQuantitySchema,
  positiveQuantitySchema,
  sumMilli,
  type Milli,
} from '../core/units';

/** Bounds the size of a count item and of the stored draft. */
export const MAX_COUNT_ADDITION_COUNT = 3;

/** Units added to a count line after its first entry. */
const countAdditionSchema = z.object({
  quantityMilli: positiveQuantitySchema,
  addedAtMs: timestampSchema,
});
export type CountAddition = z.infer<typeof countAdditionSchema>;

/** An addition, with the totals of the movements since the previous entry. */
export interface CountInterval extends CountAddition {
  inflowMilli: Milli;
  outflowMilli: Milli;
}

/** A count made of several entries, in time order. */
export interface CountTimeline {
  initialMilli: Milli;
  intervals: CountInterval[];
}

export const sumAdditions = (additions: readonly CountAddition[]): Milli =>
  sumMilli(additions.map((addition) => addition.quantityMilli));

export const countedQuantitySchema = z
  .object({
    productId: idSchema,
    /** The total, with the `additions`. */
    quantityMilli: nonNegativeQuantitySchema,
    /** The time of the first entry. */
    countedAtMs: timestampSchema,
    additions: z.array(countAdditionSchema).max(MAX_COUNT_ADDITION_COUNT).optional(),
  })
  .refine(({ quantityMilli, additions = [] }) => sumAdditions(additions) <= quantityMilli);
export type CountedQuantity = z.infer<typeof countedQuantitySchema>;
