import { getStockLevel, type Product } from '@marchante/domain';
import { useTranslation } from 'react-i18next';

import { Badge } from '@/components/atoms/Badge';

/** Nothing while the level is normal. */
export function StockLevelBadge({
  product,
  quantityMilli,
}: {
  product: Product;
  quantityMilli: number;
}) {
  const { t } = useTranslation();
  const level = getStockLevel(quantityMilli, product.lowStockMilli);
  if (level === 'normal') return null;
  return (
    <Badge tone={level === 'low' ? 'warning' : 'danger'} label={t(`inventory.levels.${level}`)} />
  );
}
