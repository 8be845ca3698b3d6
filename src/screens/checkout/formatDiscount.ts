import { formatMoney, type Discount } from '@marchante/domain';
import type { TFunction } from 'i18next';

export function formatDiscount(t: TFunction, discount: Discount | null): string {
  if (!discount) return t('checkout.discount.none');
  return discount.type === 'percent'
    ? `${discount.basisPoints / 100}%`
    : formatMoney(discount.amountCents);
}
