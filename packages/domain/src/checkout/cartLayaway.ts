import { getSaleLineInputs, getStorefrontOrderId, type Cart } from './cart';
import type { PaymentProgress } from './cartPayments';
import type { CartCheckout } from './cartProgress';
import { AppError } from '../core/errors';
import { toCents, type Cents } from '../core/units';
import { sumPayments } from '../payment/paymentTotals';

export interface LayawayTerms {
  downPaymentCents: Cents;
  dueDate: string;
}

/** Only goods can wait for their customer: not an exchange, a top-up or a bill payment. */
export const canLayAway = ({ lines, exchange }: Cart) =>
  lines.length > 0 && !exchange && lines.every((line) => !line.principalCents);

/** The progress of a cart that pays only `downPaymentCents`. Whatever it has already paid joins the down payment. */
export function limitToDownPayment<Progress extends PaymentProgress>(
  progress: Progress,
  downPaymentCents: Cents,
): Progress {
  const paidCents = sumPayments(progress.payments);
  const totalCents = toCents(Math.min(Math.max(downPaymentCents, paidCents), progress.totalCents));
  return { ...progress, totalCents, remainingCents: toCents(totalCents - paidCents) };
}

/** The payload of the cart's `layaway.create`. */
export function buildCartLayaway(
  cart: Cart,
  checkout: Omit<CartCheckout, 'exchangeRefund'> & Pick<LayawayTerms, 'dueDate'>,
) {
  const { customerId, discount } = cart;
  if (!customerId) throw new AppError('customer_required');
  return {
    ...checkout,
    customerId,
    discount,
    lines: getSaleLineInputs(cart),
    storefrontOrderId: getStorefrontOrderId(cart),
  };
}

const DOWN_PAYMENT_SHARES = [0.1, 0.2, 0.3, 0.5];
const DOWN_PAYMENT_STEP_CENTS = 1000;

/** What the cart has already paid, and the usual shares of the total above that, each rounded up to 10.00. */
export function listDownPaymentPresets(totalCents: Cents, paidCents: Cents): Cents[] {
  const sharesCents = DOWN_PAYMENT_SHARES.map((share) => {
    const stepCount = Math.ceil(Math.round(totalCents * share) / DOWN_PAYMENT_STEP_CENTS);
    return toCents(stepCount * DOWN_PAYMENT_STEP_CENTS);
  });
  return [...new Set([paidCents, ...sharesCents])]
    .filter((cents) => cents > 0 && cents >= paidCents && cents < totalCents)
    .slice(0, DOWN_PAYMENT_SHARES.length);
}
