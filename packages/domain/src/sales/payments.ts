import { z } from 'zod';

import { idSchema } from '../core/fieldSchemas';
import { positiveAmountSchema, sumCents, type Cents } from '../core/units';

export const MAX_PAYMENT_COUNT = 10;

export const paymentMethodSchema = z.enum([
  'cash',
  'card',
  'transfer',
  'terminal_point',
  'terminal_clip',
  'credit',
]);
export type PaymentMethod = z.infer<typeof paymentMethodSchema>;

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
  })
  .refine(({ method, amountCents, tenderedCents }) =>
    method === 'cash' ? tenderedCents >= amountCents : tenderedCents === amountCents,
  );
export type SalePayment = z.infer<typeof salePaymentSchema>;

export type CentsByMethod = Partial<Record<PaymentMethod, Cents>>;

export function addCentsByMethod(totals: CentsByMethod, delta: CentsByMethod): CentsByMethod {
  const sums = { ...totals };
  for (const method of Object.keys(delta) as PaymentMethod[])
    sums[method] = sumCents([totals[method] ?? 0, delta[method] ?? 0]);
  return sums;
}

export function sumPaymentsByMethod(
  payments: readonly Pick<SalePayment, 'method' | 'amountCents'>[],
): CentsByMethod {
  return payments.reduce<CentsByMethod>(
    (totals, { method, amountCents }) => addCentsByMethod(totals, { [method]: amountCents }),
    {},
  );
}

export function calculateChange(payments: readonly SalePayment[]): Cents {
  return sumCents(payments.map((payment) => payment.tenderedCents - payment.amountCents));
}
