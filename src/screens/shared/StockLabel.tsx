import { getStockLevel, type StoreDocument } from '@marchante/domain';
import { useTranslation } from 'react-i18next';

import { Badge } from '@/components/atoms/Badge';
import { Text } from '@/components/atoms/Text';
import { useDocument } from '@/hooks/useDocuments';
import { useFormat } from '@/hooks/useFormat';

/** A product's stock, as a badge when it needs attention. Nothing for an untracked product. */
export function StockLabel({ product }: { product: StoreDocument<'products'> }) {
  const { t } = useTranslation();
  const { formatStock } = useFormat();
  const quantityMilli = useDocument('stock', product.id)?.quantityMilli ?? 0;
  if (!product.tracksStock) return null;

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
    case 'normal':
      return (
        <Text variant="caption" color="secondary">
          {quantity}
        </Text>
      );
  }
}
