import { getKnownQuantity, type WasteLine } from '@marchante/domain';

import { useTranslation } from '@/i18n/useTranslation';

import { useWorkspace } from '../appContext';
import { useFeedback } from '../useFeedback';
import { useFormat } from '../useFormat';

const MAX_LISTED_PRODUCT_COUNT = 4;

/**
 * Returns the check that precedes taking goods out of stock. It resolves with true when each known stock covers
 * its line, or when the member confirms taking more.
 */
export function useLossCheck(): (lines: readonly WasteLine[]) => Promise<boolean> {
  const { t } = useTranslation();
  const { documents } = useWorkspace();
  const { askConfirmation } = useFeedback();
  const { formatStock } = useFormat();
  return async (lines) => {
    const excesses = lines.flatMap(({ productId, quantityMilli }) => {
      const product = documents.getDocument('products', productId);
      const stockMilli = getKnownQuantity(documents.getDocument('stock', productId));
      if (!product || stockMilli === undefined || quantityMilli <= stockMilli) return [];
      return t('inventory.lossCheck.line', {
        name: product.name,
        quantity: formatStock(quantityMilli, product.baseUnit),
        stock: formatStock(stockMilli, product.baseUnit),
      });
    });
    if (excesses.length === 0) return true;
    const hiddenCount = excesses.length - MAX_LISTED_PRODUCT_COUNT;
    return askConfirmation({
      title: t('inventory.lossCheck.title'),
      message: [
        ...excesses.slice(0, MAX_LISTED_PRODUCT_COUNT),
        ...(hiddenCount > 0 ? [t('inventory.lossCheck.more', { count: hiddenCount })] : []),
      ].join('\n'),
      confirmLabel: t('inventory.lossCheck.confirm'),
      cancelLabel: t('inventory.lossCheck.cancel'),
      isDestructive: true,
    });
  };
}
