import { isCardPaymentOf } from './chargeAttachment';
import { sumCents, toCents, ZERO_CENTS, type Cents } from '../core/units';
import type { StoreDocument } from '../documents/types';
import type { Sale } from '../shapes/sales';

type Charge = StoreDocument<'payments'>;

/**
 * Returns the payment that names `charge`, or else the manual card payment that it was attached to. Among
 * equal card payments that is the last, so the charge is never refunded in place of another card.
 */
function findChargePayment(charge: Charge, { payments }: Sale) {
  return (
    payments.find(({ chargeId }) => chargeId === charge.id) ??
    payments.filter((payment) => isCardPaymentOf(charge, payment)).at(-1)
  );
}

/**
 * Returns how much of an approved charge belongs to the customer, refunded yet or not. `sale` is the sale
 * that it paid. The sale's refunds to one method fill that method's payments in order.
 */
export function calculateRefundTotal(charge: Charge, sale: Sale | undefined): Cents {
  if (charge.status !== 'approved') return ZERO_CENTS;
  if (charge.saleId === null) return charge.amountCents;

  const payment = sale && findChargePayment(charge, sale);
  if (!payment) return ZERO_CENTS;
  const earlierCents = sumCents(
    sale.payments
      .slice(0, sale.payments.indexOf(payment))
      .filter(({ method }) => method === payment.method)
      .map(({ amountCents }) => amountCents),
  );
  const returnedCents = sale.refunds[payment.method] ?? 0;
  return toCents(Math.min(Math.max(returnedCents - earlierCents, 0), charge.amountCents));
}

/** The most charges that a void or return of `sale` can concern. A manual card payment may have none. */
export function countRefundablePayments(sale: Sale): number {
  return sale.payments.filter(
    ({ chargeId, method }) => chargeId || (method === 'card' && sale.refunds.card),
  ).length;
}
