import { formatMoney, type ItemSummary } from '@marchante/domain';
import type { TFunction } from 'i18next';

import { getItemTypeLabel } from '@/i18n/itemTypeLabels';

/** The texts of an item's row, such as `Venta A-0012`, `Leche y 2 más` and `$85.00`. */
export function describeItem(t: TFunction, itemType: string, summary: ItemSummary) {
  const { receiptNumber, name, otherNameCount, amountCents } = summary;
  return {
    title: [getItemTypeLabel(t, itemType), receiptNumber].filter(Boolean).join(' '),
    subject:
      name && otherNameCount ? t('team.review.subjects', { name, total: otherNameCount }) : name,
    amount: amountCents === undefined ? undefined : formatMoney(amountCents),
  };
}
