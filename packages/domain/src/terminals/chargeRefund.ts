import { isCardPaymentOf } from './chargeAttachment';
import { sumCents, toCents, ZERO_CENTS, type Cents } from '../core/units';
import { includesItem, updateDocument, type DocumentChange } from '../documents/changes';
import type { StoreDocument } from '../documents/types';
import { addCentsByMethod } from '../payment/paymentTotals';
import type { ItemHeader } from '../shapes/item';
import type { CentsByMethod, PaymentMethod } from '../shapes/payments';
import type { Sale, SaleReturn } from '../shapes/sales';

type Charge = StoreDocument<'payments'>;

/**
 * Returns the payment that names `charge`, or else the manual card payment that format 1 attached it to. Among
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

/** Records on the charges of `sale` what `item`, which pays `refunds`, leaves owed to their cards. */
export function getRefundMarks(
  item: ItemHeader,
  sale: StoreDocument<'sales'>,
  refunds: CentsByMethod,
): DocumentChange[] {
  const refundedSale = includesItem(sale, item)
    ? sale
    : { ...sale, refunds: addCentsByMethod(sale.refunds, refunds) };
  return sale.payments.flatMap(({ chargeId, method }) =>
    chargeId && refunds[method]
      ? updateDocument('payments', chargeId, (charge) =>
          charge.saleId === sale.id
            ? { refundTotalCents: calculateRefundTotal(charge, refundedSale) }
            : undefined,
        )
      : [],
  );
}

/** What a charge's card has still to receive. It needs no sale, so a phone can show it however old the sale is. */
export const getOwedRefund = ({ refundTotalCents = ZERO_CENTS, refundedCents }: Charge) =>
  toCents(Math.max(refundTotalCents - refundedCents, 0));

/**
 * Whether a card still lacks part of the refund by `method` of `saleReturns[index]`. The returns are newest first, and
 * refunds pay the oldest first.
 */
export function isRefundPending(
  {
    sale,
    charges,
    saleReturns,
  }: { sale: Sale; charges: Charge[]; saleReturns: readonly SaleReturn[] },
  index: number,
  method: PaymentMethod,
): boolean {
  const owedCents = sumCents(
    charges
      .filter((charge) => findChargePayment(charge, sale)?.method === method)
      .map((charge) => Math.max(calculateRefundTotal(charge, sale) - charge.refundedCents, 0)),
  );
  const laterReturns = saleReturns.slice(0, index);
  return owedCents > sumCents(laterReturns.map(({ refunds }) => refunds[method] ?? 0));
}

/** The most charges that a void or return of `sale` can concern. A manual card payment may have none. */
export function countRefundablePayments(sale: Sale): number {
  return sale.payments.filter(
    ({ chargeId, method }) => chargeId || (method === 'card' && sale.refunds.card),
  ).length;
}
