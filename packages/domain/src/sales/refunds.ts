import { sumCents, toCents, toMilli, type Cents, type Milli } from '../core/units';
import { sumPaymentsByMethod } from '../payment/paymentTotals';
import type { CentsByMethod, PaymentMethod } from '../shapes/payments';
import type { SaleLine } from '../shapes/saleLine';
import type { ReturnLine, Sale } from '../shapes/sales';

/** A debt is reduced first, and cash leaves the drawer last. */
const REFUND_METHOD_ORDER: PaymentMethod[] = [
  'credit',
  'terminal_point',
  'terminal_clip',
  'card',
  'transfer',
  'cash',
];

export const getReturnableQuantity = (line: SaleLine): Milli =>
  toMilli(line.quantityMilli - line.returnedMilli);

export function hasReturnableLines(sale: Sale): boolean {
  return sale.status === 'completed' && sale.lines.some((line) => getReturnableQuantity(line) > 0);
}

/** What the shop keeps of the sale after its returns and void. */
export function calculateNetTotal(sale: Sale): Cents {
  return toCents(sale.status === 'voided' ? 0 : sale.totalCents - sale.refundedCents);
}

/**
 * Returns `quantityMilli`'s share of the line's unrefunded amount, so the last return refunds the exact
 * remainder. It rounds down, so that returns made on two offline phones cannot add up to more than was paid.
 * `quantityMilli` is positive and at most the returnable quantity.
 */
export function calculateLineRefund(line: SaleLine, quantityMilli: Milli): Cents {
  const unrefundedCents = BigInt(line.totalCents - line.refundedCents);
  return toCents(
    Number((unrefundedCents * BigInt(quantityMilli)) / BigInt(getReturnableQuantity(line))),
  );
}

/** `quantitiesMilli` is by line index. Each quantity is limited to what is still returnable. */
export function buildReturnLines(
  sale: Sale,
  quantitiesMilli: Readonly<Record<number, number>>,
): ReturnLine[] {
  return sale.lines.flatMap((line, lineIndex) => {
    const quantityMilli = toMilli(
      Math.min(quantitiesMilli[lineIndex] ?? 0, getReturnableQuantity(line)),
    );
    return quantityMilli > 0
      ? [{ lineIndex, quantityMilli, refundCents: calculateLineRefund(line, quantityMilli) }]
      : [];
  });
}

export const sumReturnLines = (lines: readonly ReturnLine[]): Cents =>
  sumCents(lines.map((line) => line.refundCents));

/** Any part of a sale can be refunded in cash. Another method takes back at most what it paid. */
export function getRefundLimit(sale: Sale, method: PaymentMethod): Cents {
  if (method === 'cash') return calculateNetTotal(sale);
  return toCents((sumPaymentsByMethod(sale.payments)[method] ?? 0) - (sale.refunds[method] ?? 0));
}

/** The methods that can take a refund, in the order in which `allocateRefund` uses them. */
export function getRefundMethods(sale: Sale): PaymentMethod[] {
  return REFUND_METHOD_ORDER.filter((method) => getRefundLimit(sale, method) > 0);
}

/** Splits `amountCents` over the refund methods, each up to its limit, starting with `firstMethod`. */
export function allocateRefund(
  sale: Sale,
  amountCents: Cents,
  firstMethod: PaymentMethod = 'credit',
): CentsByMethod {
  const refunds: CentsByMethod = {};
  let remainingCents: number = amountCents;
  for (const method of new Set([firstMethod, ...REFUND_METHOD_ORDER])) {
    const refundCents = Math.min(remainingCents, getRefundLimit(sale, method));
    if (refundCents > 0) refunds[method] = toCents(refundCents);
    remainingCents -= refundCents;
  }
  return refunds;
}

/** What a void of `sale` pays back, or has paid back. */
export function getVoidRefunds(sale: Sale): CentsByMethod {
  return sale.voidRefunds ?? allocateRefund(sale, calculateNetTotal(sale));
}

/** Credit while the customer owes something. Once the debt is paid, the money goes back as it came in. */
export function getDefaultRefundMethod(sale: Sale, balanceCents: number): PaymentMethod {
  return getRefundMethods(sale).find((method) => method !== 'credit' || balanceCents > 0) ?? 'cash';
}

/** An exchange turns the refund into cash for the new sale, unless it reduces a debt. */
export function getDefaultExchangeMethod(sale: Sale, balanceCents: number): PaymentMethod {
  return getDefaultRefundMethod(sale, balanceCents) === 'credit' ? 'credit' : 'cash';
}
