import { z } from 'zod';

import { FULL_DISCOUNT_BASIS_POINTS } from './discount';
import { MAX_CATEGORY_LENGTH, presentationKindSchema } from './product';
import { idSchema } from '../core/fieldSchemas';
import { positiveQuantitySchema, priceSchema } from '../core/units';

export const MAX_MULTI_BUY_COUNT = 99;

const positivePriceSchema = priceSchema.min(1);
const multiBuyCountSchema = z.int().min(1).max(MAX_MULTI_BUY_COUNT);

const promotionRuleSchema = z.discriminatedUnion('type', [
  /** Each full `quantityMilli` costs `priceCents`, and the remainder its regular price. */
  z.object({
    type: z.literal('bundle'),
    quantityMilli: positiveQuantitySchema,
    priceCents: positivePriceSchema,
  }),
  /** From `minQuantityMilli` on, every unit costs `unitPriceCents`. */
  z.object({
    type: z.literal('tier'),
    minQuantityMilli: positiveQuantitySchema,
    unitPriceCents: positivePriceSchema,
  }),
  z
    .object({
      type: z.literal('multiBuy'),
      takeCount: multiBuyCountSchema,
      payCount: multiBuyCountSchema,
    })
    .refine(({ takeCount, payCount }) => payCount < takeCount),
  z.object({
    type: z.literal('percentage'),
    basisPoints: z.int().min(1).lt(FULL_DISCOUNT_BASIS_POINTS),
  }),
]);
export type PromotionRule = z.infer<typeof promotionRuleSchema>;

const promotionTargetSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('product'), productId: idSchema }),
  z.object({ type: z.literal('model'), groupId: idSchema }),
  z.object({ type: z.literal('category'), category: z.string().min(1).max(MAX_CATEGORY_LENGTH) }),
]);
export type PromotionTarget = z.infer<typeof promotionTargetSchema>;

/** What a rule counts: pieces, kilos, or boxes of 24. */
const promotionUnitSchema = z.object({
  kind: presentationKindSchema,
  factorMilli: positiveQuantitySchema,
});
export type PromotionUnit = z.infer<typeof promotionUnitSchema>;

export const promotionTermsSchema = z
  .object({
    target: promotionTargetSchema,
    rule: promotionRuleSchema,
    /** Null covers every presentation, which only a percentage can. */
    unit: promotionUnitSchema.nullable(),
    /** Business dates, both included. */
    startDate: z.iso.date().nullable(),
    endDate: z.iso.date().nullable(),
    /** 0 is Sunday. Null is every day. */
    weekdays: z.array(z.int().min(0).max(6)).min(1).max(7).nullable(),
  })
  .refine(({ rule, unit }) => unit !== null || rule.type === 'percentage')
  .refine(({ startDate, endDate }) => !startDate || !endDate || startDate <= endDate);
export type PromotionTerms = z.infer<typeof promotionTermsSchema>;

/** The terms never change, so that the server can check a late sale. An edit replaces the promotion. */
export interface Promotion extends PromotionTerms {
  removedAtMs: number | null;
}

/** A promotion as a line copies it. Lines with the same `id` are counted together. */
export const linePromotionSchema = z.object({ id: idSchema, rule: promotionRuleSchema });
export type LinePromotion = z.infer<typeof linePromotionSchema>;

export interface PricingDocuments {
  promotions: Promotion;
}
