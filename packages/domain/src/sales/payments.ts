import { z } from 'zod';

import { idSchema } from '../core/fieldSchemas';
import { positiveAmountSchema, sumCents, toCents, type Cents } from '../core/units';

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

export function addCentsByMethod(totals: CentsByMethod, delta: CentsByMethod): CentsByMethod {
  const sums = { ...totals };
  for (const method of Object.keys(delta) as PaymentMethod[])
    sums[method] = sumCents([totals[method] ?? 0, delta[method] ?? 0]);
  return sums;
}

/** The methods with a non-zero amount, in display order. */
export function listCentsByMethod(totals: CentsByMethod) {
  return paymentMethodSchema.options.flatMap((method) => {
    const amountCents = totals[method];
    return amountCents ? [{ method, amountCents }] : [];
  });
}

export const sumAllMethods = (totals: CentsByMethod) => sumCents(Object.values(totals));

export function negateCentsByMethod(totals: CentsByMethod): CentsByMethod {
  return Object.fromEntries(
    listCentsByMethod(totals).map(({ method, amountCents }) => [method, toCents(-amountCents)]),
  );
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
