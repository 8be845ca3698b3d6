import { z } from 'zod';

import { idSchema } from '../core/fieldSchemas';
import { positiveAmountSchema, type Cents } from '../core/units';

export const MAX_PAYMENT_COUNT = 10;

export const paymentMethodSchema = z.enum([
  'cash',
  'card',
  'transfer',
  'terminal_point',
  'terminal_clip',
  'credit',
  // The customer's negative balance.
  'store_credit',
  // The value of returned goods. Only an exchange refunds it, and its own sale spends it.
  'exchange',
]);
export type PaymentMethod = z.infer<typeof paymentMethodSchema>;

const cardTypeSchema = z.enum(['credit', 'debit']);
export type CardType = z.infer<typeof cardTypeSchema>;

export const salePaymentSchema = z
  .object({
    method: paymentMethodSchema,
    /** The part of the total that this payment covers. */
    amountCents: positiveAmountSchema,
    /** What the customer handed over. Only cash can exceed `amountCents`. */
    tenderedCents: positiveAmountSchema,
    reference: z.string().trim().max(60, 'too_long').nullable(),
    /** The `payments` document of a Point charge. */
    chargeId: idSchema.nullable(),
    /** Only a Point terminal reports it. */
    cardType: cardTypeSchema.optional(),
  })
  .refine(({ method, amountCents, tenderedCents }) =>
    method === 'cash' ? tenderedCents >= amountCents : tenderedCents === amountCents,
  );
export type SalePayment = z.infer<typeof salePaymentSchema>;

export type CentsByMethod = Partial<Record<PaymentMethod, Cents>>;
