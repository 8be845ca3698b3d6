import { getStockLevel, type StoreDocument } from '@marchante/domain';

import { Badge } from '@/components/atoms/Badge';
import { Text } from '@/components/atoms/Text';
import { useStockQuantity } from '@/hooks/inventory/useStockQuantity';
import { useFormat } from '@/hooks/useFormat';
import { useTranslation } from '@/i18n/useTranslation';

/** A product's stock, as a badge when it needs attention. Nothing while it is untracked or unknown. */
export function StockLabel({ product }: { product: StoreDocument<'products'> }) {
  const { t } = useTranslation();
  const { formatStock } = useFormat();
  const quantityMilli = useStockQuantity(product.id);
  if (!product.tracksStock || quantityMilli === undefined) return null;

  const quantity = formatStock(quantityMilli, product.baseUnit);
  switch (getStockLevel(quantityMilli, product.lowStockMilli)) {
    case 'negative':
      return <Badge tone="danger" label={quantity} />;
    case 'out':
      return <Badge tone="danger" label={t('catalog.stock.out')} />;
    case 'low':
      return (
        <Badge
          tone="warning"
          label={t('catalog.stock.low', { quantity, count: quantityMilli / 1000 })}
        />
      );
    default:
      return (
        <Text variant="caption" color="secondary">
          {quantity}
        </Text>
      );
  }
}
