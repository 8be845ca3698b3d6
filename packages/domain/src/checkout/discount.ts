import { z } from 'zod';

import { positiveAmountSchema, scaleInteger, toCents, ZERO_CENTS, type Cents } from '../core/units';

/** 100%, in hundredths of a percent. */
export const FULL_DISCOUNT_BASIS_POINTS = 10_000;

export const discountSchema = z.discriminatedUnion('type', [
  z.object({
    type: z.literal('percent'),
    basisPoints: z.int().min(1).max(FULL_DISCOUNT_BASIS_POINTS),
  }),
  z.object({ type: z.literal('amount'), amountCents: positiveAmountSchema }),
]);
export type Discount = z.infer<typeof discountSchema>;

/** The result never exceeds `subtotalCents`, which can shrink after the discount was given. */
export function calculateDiscount(discount: Discount | null, subtotalCents: Cents): Cents {
  if (!discount) return ZERO_CENTS;
  return toCents(
    discount.type === 'percent'
      ? scaleInteger(subtotalCents, discount.basisPoints, FULL_DISCOUNT_BASIS_POINTS)
      : Math.min(discount.amountCents, subtotalCents),
  );
}
