import { z } from 'zod';

import { idSchema } from '../core/fieldSchemas';
import { amountSchema, positiveAmountSchema, toCents, type Cents } from '../core/units';

export const MAX_PAYMENT_COUNT = 10;

export const paymentMethodSchema = z.enum([
  'cash',
  'card',
  'transfer',
  'terminal_point',
  'terminal_clip',
  // Vales de despensa.
  'voucher',
  'credit',
  // The customer's negative balance.
  'store_credit',
  // The value of returned goods. Only an exchange refunds it, and its own sale spends it.
  'exchange',
  // Only in a shift's sales: a delivered layaway, whose instalments counted in their own shifts.
  'layaway',
]);
export type PaymentMethod = z.infer<typeof paymentMethodSchema>;

const cardTypeSchema = z.enum(['credit', 'debit']);
export type CardType = z.infer<typeof cardTypeSchema>;

/** How the cash part of a payment is rounded. A `stepCents` of 1 turns rounding off. */
export const cashRoundingSchema = z.object({
  stepCents: z.literal([1, 50, 100]),
  direction: z.enum(['down', 'nearest']),
});
export type CashRounding = z.infer<typeof cashRoundingSchema>;

export const DEFAULT_CASH_ROUNDING: CashRounding = { stepCents: 50, direction: 'down' };

/** The cash collected less the amount that it settles. The limits are those of the largest step. */
export const roundingCentsSchema = z.int().min(-99).max(50).transform(toCents);

export const salePaymentSchema = z
  .object({
    method: paymentMethodSchema,
    /** The part of the total that this payment covers. */
    amountCents: positiveAmountSchema,
    /** Only in cash, and absent when it is 0. */
    roundingCents: roundingCentsSchema.optional(),
    /** What the customer handed over. Only cash gives change. */
    tenderedCents: amountSchema,
    /** In a split, the change of a part is handed over when that part is taken. */
    isChangeGiven: z.literal(true).optional(),
    reference: z.string().trim().max(60, 'too_long').nullable(),
    /** The `payments` document of a Point charge. */
    chargeId: idSchema.nullable(),
    /** Only a Point terminal reports it. */
    cardType: cardTypeSchema.optional(),
  })
  .refine(({ method, amountCents, roundingCents = 0, tenderedCents }) => {
    if (method === 'layaway') return false;
    if (method !== 'cash') return roundingCents === 0 && tenderedCents === amountCents;
    const cashCents = amountCents + roundingCents;
    return cashCents >= 0 && tenderedCents >= cashCents;
  });
export type SalePayment = z.infer<typeof salePaymentSchema>;

export type CentsByMethod = Partial<Record<PaymentMethod, Cents>>;
