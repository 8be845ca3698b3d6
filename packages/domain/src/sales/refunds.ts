import { isIncomeLine } from './income';
import { sumCents, toCents, toMilli, type Cents, type Milli } from '../core/units';
import { sumAllMethods, sumPaymentsByMethod, sumRounding } from '../payment/paymentTotals';
import type { CentsByMethod, PaymentMethod } from '../shapes/payments';
import type { SaleLine } from '../shapes/saleLine';
import type { ReturnLine, Sale } from '../shapes/sales';

/** A debt is reduced first, and cash leaves the drawer last. */
const REFUND_METHOD_ORDER: PaymentMethod[] = [
  'credit',
  'store_credit',
  'terminal_point',
  'terminal_clip',
  'card',
  'transfer',
  'voucher',
  'cash',
];

export const getReturnableQuantity = (line: SaleLine): Milli =>
  toMilli(line.quantityMilli - line.returnedMilli);

export const getUnrefundedLineTotal = (line: SaleLine): Cents =>
  toCents(line.totalCents - line.refundedCents);

export function hasReturnableLines(sale: Sale): boolean {
  return sale.status === 'completed' && sale.lines.some((line) => getReturnableQuantity(line) > 0);
}

/** The sale's income after its returns and void: without deposits, principals and cash rounding. */
export function calculateNetTotal(sale: Sale): Cents {
  const lines = sale.status === 'voided' ? [] : sale.lines.filter(isIncomeLine);
  return sumCents(lines.map(getUnrefundedLineTotal));
}

/** The value of the lines that can still be returned, income or not. */
export const calculateUnreturnedValue = (sale: Sale) =>
  toCents(sale.status === 'voided' ? 0 : sale.totalCents - sale.refundedCents);

/**
 * Returns `quantityMilli`'s share of the line's unrefunded amount, so the last return refunds the exact
 * remainder. It rounds down, so that returns made on two offline phones cannot add up to more than was paid.
 * `quantityMilli` is positive and at most the returnable quantity.
 */
export function calculateLineRefund(line: SaleLine, quantityMilli: Milli): Cents {
  const unrefundedCents = BigInt(getUnrefundedLineTotal(line));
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

/** The money that the sale's returns have paid back, without its void. */
export const sumReturnRefunds = (sale: Sale) =>
  toCents(sumAllMethods(sale.refunds) - sumAllMethods(sale.voidRefunds ?? {}));

/** The cash rounding of a completed sale that its returns have not undone. */
const getUnrefundedRounding = (sale: Sale) =>
  sumRounding(sale.payments) - (sumReturnRefunds(sale) - sale.refundedCents);

/** What the customer paid for a completed sale and has not got back. */
const getUnrefundedTotal = (sale: Sale) =>
  toCents(Math.max(calculateUnreturnedValue(sale) + getUnrefundedRounding(sale), 0));

/**
 * What a return of `lines` pays back: their value, but never more than is left of what was paid. The return that
 * completes the sale also undoes its cash rounding.
 */
export function calculateReturnTotal(sale: Sale, lines: readonly ReturnLine[]): Cents {
  const valueCents = sumReturnLines(lines);
  const quantitiesMilli = new Map(lines.map((line) => [line.lineIndex, line.quantityMilli]));
  const completesSale = sale.lines.every(
    (line, index) => (quantitiesMilli.get(index) ?? 0) === getReturnableQuantity(line),
  );
  return toCents(
    completesSale
      ? Math.max(valueCents + getUnrefundedRounding(sale), 0)
      : Math.min(valueCents, getUnrefundedTotal(sale)),
  );
}

/** What `method` paid of the sale, less what has gone back by it. */
const getUnrefundedPayment = (sale: Sale, method: PaymentMethod): Cents =>
  toCents((sumPaymentsByMethod(sale.payments)[method] ?? 0) - (sale.refunds[method] ?? 0));

/** These can refund any part of a sale. Another method takes back at most what it paid. */
const UNIVERSAL_REFUND_METHODS: PaymentMethod[] = ['cash', 'store_credit', 'exchange'];

export function getRefundLimit(sale: Sale, method: PaymentMethod): Cents {
  if (!UNIVERSAL_REFUND_METHODS.includes(method)) return getUnrefundedPayment(sale, method);
  const roundedUpCents = Math.max(sumRounding(sale.payments), 0);
  const limitCents = calculateUnreturnedValue(sale) + roundedUpCents;
  if (method !== 'cash') return toCents(limitCents);
  // Vouchers never turn into cash.
  const voucherCents = sumPaymentsByMethod(sale.payments).voucher ?? 0;
  const cashableCents = sale.totalCents + roundedUpCents - voucherCents - (sale.refunds.cash ?? 0);
  return toCents(Math.min(limitCents, cashableCents));
}

/**
 * Splits `amountCents` over the sale's own methods, after `method` has taken as much as it can. The sale's
 * credit comes before both, up to `maxCreditCents`.
 */
function splitRefund(
  sale: Sale,
  amountCents: Cents,
  { method: chosenMethod, maxCreditCents }: { method: PaymentMethod; maxCreditCents: number },
): CentsByMethod {
  function getLimit(method: PaymentMethod): number {
    if (method === 'credit') return maxCreditCents;
    const isChosen = method === chosenMethod || method === 'cash';
    return isChosen ? getRefundLimit(sale, method) : getUnrefundedPayment(sale, method);
  }

  const refunds: CentsByMethod = {};
  let remainingCents: number = amountCents;
  for (const method of new Set(['credit' as const, chosenMethod, ...REFUND_METHOD_ORDER])) {
    const refundCents = Math.max(Math.min(remainingCents, getLimit(method)), 0);
    if (refundCents > 0) refunds[method] = toCents(refundCents);
    remainingCents -= refundCents;
  }
  return refunds;
}

/** Pays `amountCents` back as it came in. */
export function allocateRefund(sale: Sale, amountCents: Cents): CentsByMethod {
  const maxCreditCents = getRefundLimit(sale, 'credit');
  return splitRefund(sale, amountCents, { method: 'credit', maxCreditCents });
}

/** The part of the sale's credit that a customer with `balanceCents` can still owe. */
export const getUnpaidCredit = (sale: Sale, balanceCents: number): Cents =>
  toCents(Math.max(Math.min(getRefundLimit(sale, 'credit'), balanceCents), 0));

/** A return cancels the sale's unpaid credit first. `method` takes the rest, as far as it can. */
export function allocateReturnRefund(
  sale: Sale,
  amountCents: Cents,
  { method, balanceCents }: { method: PaymentMethod; balanceCents: number },
): CentsByMethod {
  const maxCreditCents = getUnpaidCredit(sale, balanceCents);
  return splitRefund(sale, amountCents, { method, maxCreditCents });
}

/** What a void of `sale` pays back, or has paid back. */
export function getVoidRefunds(sale: Sale): CentsByMethod {
  return sale.voidRefunds ?? allocateRefund(sale, getUnrefundedTotal(sale));
}

/** The methods that a member can choose for a return: the sale's own, cash and store credit. The first is the default. */
export function getRefundMethods(sale: Sale): PaymentMethod[] {
  const ownMethods = REFUND_METHOD_ORDER.filter(
    (method) => method !== 'credit' && getUnrefundedPayment(sale, method) > 0,
  );
  const isPaidByVoucher = sumPaymentsByMethod(sale.payments).voucher === sale.totalCents;
  const cashMethods: PaymentMethod[] = isPaidByVoucher ? [] : ['cash'];
  return [...new Set<PaymentMethod>([...ownMethods, ...cashMethods, 'store_credit'])];
}
