import { z } from 'zod';

import { positiveAmountSchema, type Cents } from '../core/units';

/** 100%, in hundredths of a percent. */
export const FULL_DISCOUNT_BASIS_POINTS = 10_000;

/** A discount as the cashier gave it, on one line or on the whole sale. */
export const discountSchema = z.discriminatedUnion('type', [
  z.object({
    type: z.literal('percent'),
    basisPoints: z.int().min(1).max(FULL_DISCOUNT_BASIS_POINTS),
  }),
  z.object({ type: z.literal('amount'), amountCents: positiveAmountSchema }),
]);
export type Discount = z.infer<typeof discountSchema>;

/** What one discount took off one line. */
export interface AppliedDiscount {
  /** `sale` is the line's share of the sale's discount. Format 1 stored only their sum, which counts as `line`. */
  source: 'promotion' | 'line' | 'sale';
  amountCents: Cents;
}
