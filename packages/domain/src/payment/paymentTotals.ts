import { sumCents, toCents, type Cents } from '../core/units';
import {
  paymentMethodSchema,
  type CentsByMethod,
  type PaymentMethod,
  type SalePayment,
} from '../shapes/payments';

export const sumPayments = (payments: readonly SalePayment[]) =>
  sumCents(payments.map((payment) => payment.amountCents));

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
