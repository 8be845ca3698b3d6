import { formatMoney, listCentsByMethod, type CentsByMethod } from '@marchante/domain';
import type { TFunction } from 'i18next';

/** One `Efectivo: $40.00` line per method. */
export function describeRefunds(t: TFunction, refunds: CentsByMethod): string[] {
  return listCentsByMethod(refunds).map(
    ({ method, amountCents }) =>
      `${t(`common.paymentMethods.${method}`)}: ${formatMoney(amountCents)}`,
  );
}
