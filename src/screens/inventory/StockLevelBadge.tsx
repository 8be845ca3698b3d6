import { getStockLevel, type Product } from '@marchante/domain';

import { Badge } from '@/components/atoms/Badge';
import { useTranslation } from '@/i18n/useTranslation';

const LEVEL_TONES = {
  unknown: 'neutral',
  low: 'warning',
  out: 'danger',
  negative: 'danger',
} as const;

/** Nothing while the level is normal. */
export function StockLevelBadge({
  product,
  quantityMilli,
}: {
  product: Product;
  quantityMilli: number | undefined;
}) {
  const { t } = useTranslation();
  const level = getStockLevel(quantityMilli, product.lowStockMilli);
  if (level === 'normal') return null;
  return <Badge tone={LEVEL_TONES[level]} label={t(`inventory.levels.${level}`)} />;
}
