import { toCents, type Cents } from '../core/units';
import { sumAllMethods, sumPayments, sumPaymentsByMethod } from '../payment/paymentTotals';
import type { Layaway } from '../shapes/layaways';

/** What the customer has yet to pay. 0 once the layaway is delivered or cancelled. */
export const calculateLayawayBalance = ({ status, totalCents, instalments }: Layaway): Cents =>
  toCents(status === 'open' ? totalCents - sumPayments(instalments) : 0);

/** What the instalments collected, after cash rounding and without their excess. */
export const sumLayawayPayments = ({ instalments }: Layaway): Cents =>
  sumAllMethods(sumPaymentsByMethod(instalments));

/** Why an action that needs an open layaway is rejected. */
export function getClosedLayawayRejection(layaway: Layaway | undefined) {
  if (!layaway) return 'not_found';
  if (layaway.status === 'delivered') return 'layaway_already_delivered';
  return layaway.status === 'cancelled' ? 'layaway_already_cancelled' : undefined;
}
