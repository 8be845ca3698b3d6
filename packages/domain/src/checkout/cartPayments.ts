import { calculateCartTotal, type Cart } from './cart';
import { AppError } from '../core/errors';
import { toCents, type Cents } from '../core/units';
import { getAvailableCredit, getStoreCredit, sumAccountMethods } from '../customers/creditChanges';
import type { DocumentReader } from '../documents/types';
import { calculateCashDue } from '../payment/cashRounding';
import { calculateChange, sumPayments, sumPaymentsByMethod } from '../payment/paymentTotals';
import {
  salePaymentSchema,
  type CashRounding,
  type PaymentMethod,
  type SalePayment,
} from '../shapes/payments';

export interface PaymentProgress {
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

/** `charges` are the cart's approved Point charges, and `exchangePayments` what its returned goods pay. */
export function getPaymentProgress(
  cart: Cart,
  charges: readonly SalePayment[],
  exchangePayments: readonly SalePayment[] = [],
): PaymentProgress {
  const totalCents = calculateCartTotal(cart);
  const dueCents = toCents(totalCents - sumPayments(exchangePayments));
  const payments = [...exchangePayments, ...cart.payments, ...selectCharges(charges, dueCents)];
  const remainingCents = toCents(totalCents - sumPayments(payments));
  return { totalCents, payments, remainingCents };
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

/** A payment that leaves some of `remainingCents` unpaid gets its change at once. */
export function addCartPayment(cart: Cart, payment: SalePayment, remainingCents: Cents): Cart {
  const isChangeGiven = payment.amountCents < remainingCents && calculateChange([payment]) > 0;
  const parsed = salePaymentSchema.safeParse({
    ...payment,
    ...(isChangeGiven && { isChangeGiven }),
  });
  if (!parsed.success) throw new AppError('invalid_item', { cause: parsed.error });
  return { ...cart, payments: [...cart.payments, parsed.data] };
}

export function removeCartPayment(cart: Cart, payment: SalePayment): Cart {
  return { ...cart, payments: cart.payments.filter((other) => other !== payment) };
}

/** What the customer can still put on credit, and pay with store credit, after `payments`. */
export function getUnusedCredit(
  customerId: string,
  payments: readonly SalePayment[],
  documents: DocumentReader,
) {
  const paid = sumPaymentsByMethod(payments);
  const availableCents = Math.max(
    getAvailableCredit(customerId, documents) - sumAccountMethods(paid),
    0,
  );
  const storeCreditCents = getStoreCredit(customerId, documents) - (paid.store_credit ?? 0);
  return {
    availableCents: toCents(availableCents),
    storeCreditCents: toCents(Math.max(Math.min(storeCreditCents, availableCents), 0)),
  };
}
