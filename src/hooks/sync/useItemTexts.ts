import { formatMoney, type ItemSummary } from '@marchante/domain';

import { getItemTypeLabel } from '@/i18n/itemTypeLabels';
import { useTranslation } from '@/i18n/useTranslation';

import { useStockFormat } from '../inventory/useStockFormat';

/** The texts of an item's row, such as `Venta A-0012`, `Leche y 2 más` and `$85.00`. */
export function useItemTexts(itemType: string, summary: ItemSummary) {
  const { t } = useTranslation();
  const { formatDelta } = useStockFormat();
  const { receiptNumber, name, otherNameCount, amountCents, stockDelta } = summary;
  const quantity = stockDelta && formatDelta(stockDelta.deltaMilli, stockDelta.baseUnit);
  return {
    title: [getItemTypeLabel(t, itemType), receiptNumber].filter(Boolean).join(' '),
    subject:
      name && otherNameCount ? t('team.review.subjects', { name, total: otherNameCount }) : name,
    value: amountCents === undefined ? quantity : formatMoney(amountCents),
  };
}
