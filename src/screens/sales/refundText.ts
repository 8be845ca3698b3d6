import {
  formatMoney,
  listCentsByMethod,
  type CentsByMethod,
  type PaymentMethod,
} from '@marchante/domain';
import type { TFunction } from 'i18next';

/** A refund by credit hands nothing over, so it is not named like a payment. */
export const getRefundLabel = (t: TFunction, method: PaymentMethod) =>
  t(method === 'credit' ? 'sales.return.debtCancelled' : `common.paymentMethods.${method}`);

/** One `Efectivo: $40.00` line per method. */
export function describeRefunds(t: TFunction, refunds: CentsByMethod): string[] {
  return listCentsByMethod(refunds).map(
    ({ method, amountCents }) => `${getRefundLabel(t, method)}: ${formatMoney(amountCents)}`,
  );
}
