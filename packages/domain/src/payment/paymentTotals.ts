import { sumCents, toCents, type Cents } from '../core/units';
import {
  paymentMethodSchema,
  type CentsByMethod,
  type PaymentMethod,
  type SalePayment,
} from '../shapes/payments';

/** The part of the total that `payments` cover, whatever their rounding. */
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

type PaymentAmount = Pick<SalePayment, 'amountCents' | 'roundingCents'>;

/** The money that the shop keeps of a payment: its amount after cash rounding. */
export const getCollectedAmount = ({ amountCents, roundingCents }: PaymentAmount) =>
  sumCents([amountCents, roundingCents ?? 0]);

export const sumRounding = (payments: readonly PaymentAmount[]) =>
  sumCents(payments.map((payment) => payment.roundingCents ?? 0));

/** The money collected by each method, so cash is after its rounding. */
export function sumPaymentsByMethod(
  payments: readonly (PaymentAmount & Pick<SalePayment, 'method'>)[],
): CentsByMethod {
  return payments.reduce<CentsByMethod>(
    (totals, payment) =>
      addCentsByMethod(totals, { [payment.method]: getCollectedAmount(payment) }),
    {},
  );
}

export function calculateChange(payments: readonly SalePayment[]): Cents {
  return sumCents(payments.map((payment) => payment.tenderedCents - getCollectedAmount(payment)));
}

/** The change that the customer has yet to receive. */
export const calculateChangeDue = (payments: readonly SalePayment[]) =>
  calculateChange(payments.filter((payment) => !payment.isChangeGiven));

/** The money that the shop holds for an unfinished sale, and hands back if `payments` are removed. */
export function getHeldMoney(payments: readonly SalePayment[]): CentsByMethod {
  const { credit, store_credit, exchange, ...money } = sumPaymentsByMethod(payments);
  const changeCents = calculateChangeDue(payments);
  return changeCents > 0 ? addCentsByMethod(money, { cash: changeCents }) : money;
}
