import { calculateCartTotal, type Cart } from './cart';
import { AppError } from '../core/errors';
import { toCents, type Cents } from '../core/units';
import { getAvailableCredit } from '../customers/creditChanges';
import type { DocumentReader } from '../documents/types';
import { calculateCashDue } from '../payment/cashRounding';
import { sumPayments, sumPaymentsByMethod } from '../payment/paymentTotals';
import {
  salePaymentSchema,
  type CashRounding,
  type PaymentMethod,
  type SalePayment,
} from '../shapes/payments';
import type { SaleReturn } from '../shapes/sales';

export interface PaymentProgress {
  saleId: string;
  totalCents: Cents;
  payments: SalePayment[];
  /** Negative when the cart shrank below what was already paid. */
  remainingCents: Cents;
}

/** A repeated charge counts once. A charge that no longer fits in the total is left out, to be refunded. */
function selectCharges(charges: readonly SalePayment[], totalCents: Cents): SalePayment[] {
  const selected: SalePayment[] = [];
  for (const charge of charges) {
    const isRepeat = selected.some(({ chargeId }) => chargeId === charge.chargeId);
    if (!isRepeat && sumPayments([...selected, charge]) <= totalCents) selected.push(charge);
  }
  return selected;
}

type ExchangedReturn = Pick<SaleReturn, 'receiptNumber' | 'refunds'>;

/** An exchange's cash refund stays in the drawer, so it counts as tendered. Any excess becomes change. */
function getExchangePayments(
  saleReturn: ExchangedReturn | undefined,
  dueCents: Cents,
): SalePayment[] {
  const refundCents = saleReturn?.refunds.cash;
  if (!refundCents || dueCents <= 0) return [];
  return [{ ...buildCashPayment(dueCents, refundCents), reference: saleReturn.receiptNumber }];
}

/** `charges` are the cart's approved Point charges, and `exchangedReturn` is the return that it replaces. */
export function getPaymentProgress(
  cart: Cart,
  charges: readonly SalePayment[],
  exchangedReturn?: ExchangedReturn,
): PaymentProgress {
  const totalCents = calculateCartTotal(cart);
  const takenPayments = [...cart.payments, ...selectCharges(charges, totalCents)];
  const dueCents = toCents(totalCents - sumPayments(takenPayments));
  const payments = [...getExchangePayments(exchangedReturn, dueCents), ...takenPayments];
  const remainingCents = toCents(totalCents - sumPayments(payments));
  return { saleId: cart.saleId, totalCents, payments, remainingCents };
}

/**
 * Covers `dueCents` when `tenderedCents` reaches it after the store's `rounding`, and otherwise as much of it as
 * was tendered. Without `rounding` the payment is exact.
 */
export function buildCashPayment(
  dueCents: Cents,
  tenderedCents: Cents,
  rounding?: CashRounding,
): SalePayment {
  const amountCents = toCents(Math.min(dueCents, tenderedCents));
  const payment = {
    method: 'cash',
    amountCents,
    tenderedCents,
    reference: null,
    chargeId: null,
  } as const;
  const cashCents = rounding ? calculateCashDue(dueCents, rounding) : dueCents;
  if (cashCents === dueCents || tenderedCents < cashCents) return payment;
  return { ...payment, amountCents: dueCents, roundingCents: toCents(cashCents - dueCents) };
}

export function buildExactPayment(
  method: PaymentMethod,
  amountCents: Cents,
  reference = '',
): SalePayment {
  return {
    method,
    amountCents,
    tenderedCents: amountCents,
    reference: reference.trim() || null,
    chargeId: null,
  };
}

export function addCartPayment(cart: Cart, payment: SalePayment): Cart {
  const parsed = salePaymentSchema.safeParse(payment);
  if (!parsed.success) throw new AppError('invalid_item', { cause: parsed.error });
  return { ...cart, payments: [...cart.payments, parsed.data] };
}

export function removeCartPayment(cart: Cart, payment: SalePayment): Cart {
  return { ...cart, payments: cart.payments.filter((other) => other !== payment) };
}

/** The customer's available credit less this cart's credit payments. Negative when they exceed it. */
export function getUnusedCredit(cart: Cart, documents: DocumentReader): Cents {
  const availableCents = cart.customerId ? getAvailableCredit(cart.customerId, documents) : 0;
  return toCents(availableCents - (sumPaymentsByMethod(cart.payments).credit ?? 0));
}
