import {
  calculateSalesMargin,
  formatMoney,
  type CategoryResult,
  type MarginTotals,
  type ProductResult,
  type StoreDocument,
} from '@marchante/domain';
import type { TFunction } from 'i18next';

import { Badge } from '@/components/atoms/Badge';
import { ListRow } from '@/components/molecules/ListRow';
import { useFormat } from '@/hooks/useFormat';
import { useTranslation } from '@/i18n/useTranslation';

import { ProductPicture } from '../shared/ProductPicture';

function MarginBadge({ totals }: { totals: MarginTotals }) {
  const { t } = useTranslation();
  const margin = calculateSalesMargin(totals);
  if (!margin) return <Badge tone="warning" label={t('reports.uncosted.missing')} />;
  if (margin.profitCents < 0) return <Badge tone="danger" label={t('reports.margins.lossBadge')} />;
  return <Badge tone="success" label={`${margin.percent}%`} />;
}

/** `quantity` and the cost, then the profit, then the sales that the margin omits. */
function buildSubtitle(t: TFunction, quantity: string | undefined, totals: MarginTotals) {
  const margin = calculateSalesMargin(totals);
  if (!margin) return quantity;
  const omittedCents = totals.revenueCents - totals.costedRevenueCents;
  const cost = t('reports.margins.cost', { amount: formatMoney(totals.costCents) });
  return [
    [quantity, cost].filter(Boolean).join(' · '),
    t(margin.profitCents < 0 ? 'reports.margins.loss' : 'reports.margins.profit', {
      amount: formatMoney(Math.abs(margin.profitCents)),
    }),
    ...(omittedCents > 0
      ? [t('reports.margins.partial', { amount: formatMoney(omittedCents) })]
      : []),
  ].join('\n');
}

interface CategoryMarginRowProps {
  result: CategoryResult;
  onPress(): void;
}

export function CategoryMarginRow({ result, onPress }: CategoryMarginRowProps) {
  const { t } = useTranslation();
  const productCount = t('reports.margins.productCount', { count: result.products.length });
  return (
    <ListRow
      hasChevron
      title={result.category ?? t('reports.margins.noCategory')}
      subtitle={buildSubtitle(t, productCount, result)}
      value={formatMoney(result.revenueCents)}
      trailing={<MarginBadge totals={result} />}
      onPress={onPress}
    />
  );
}

interface ProductMarginRowProps {
  result: ProductResult;
  product: StoreDocument<'products'> | undefined;
}

export function ProductMarginRow({ result, product }: ProductMarginRowProps) {
  const { t } = useTranslation();
  const { formatStock } = useFormat();
  const quantity = product && formatStock(result.baseQuantityMilli, product.baseUnit);
  return (
    <ListRow
      leading={<ProductPicture product={product} />}
      title={product?.name ?? t('sales.reports.unknownProduct')}
      subtitle={buildSubtitle(t, quantity, result)}
      value={formatMoney(result.revenueCents)}
      trailing={<MarginBadge totals={result} />}
    />
  );
}
