import { sumCents, toCents, ZERO_CENTS, type Cents } from '../core/units';
import type { StoreDocument } from '../documents/types';
import type { Sale } from '../sales/documents';

/**
 * Returns how much of an approved charge belongs to the customer, refunded yet or not. `sale` is the sale
 * that it paid. The sale's Point refunds fill its charges in the order of its payments.
 */
export function calculateRefundTotal(
  charge: StoreDocument<'payments'>,
  sale: Sale | undefined,
): Cents {
  if (charge.status !== 'approved') return ZERO_CENTS;
  if (charge.saleId === null) return charge.amountCents;

  const paymentIndex = sale?.payments.findIndex(({ chargeId }) => chargeId === charge.id) ?? -1;
  if (!sale || paymentIndex < 0) return ZERO_CENTS;
  const earlierCents = sumCents(
    sale.payments
      .slice(0, paymentIndex)
      .filter(({ method }) => method === 'terminal_point')
      .map(({ amountCents }) => amountCents),
  );
  const returnedCents = sale.refunds.terminal_point ?? 0;
  return toCents(Math.min(Math.max(returnedCents - earlierCents, 0), charge.amountCents));
}
