import {
  calculateSalesMargin,
  formatMoney,
  type CategoryResult,
  type MarginTotals,
  type ProductResult,
  type StoreDocument,
} from '@marchante/domain';
import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';

import { Text } from '@/components/atoms/Text';
import { ListRow } from '@/components/molecules/ListRow';
import { useFormat } from '@/hooks/useFormat';

import { ProductPicture } from '../shared/ProductPicture';

function MarginText({ totals }: { totals: MarginTotals }) {
  const { t } = useTranslation();
  const margin = calculateSalesMargin(totals);
  if (!margin)
    return (
      <Text variant="captionStrong" color="warning">
        {t('reports.margins.unknown')}
      </Text>
    );
  const isLoss = margin.profitCents < 0;
  return (
    <Text variant="captionStrong" color={isLoss ? 'danger' : 'success'} align="right">
      {t(isLoss ? 'reports.margins.loss' : 'reports.margins.profit', {
        amount: formatMoney(Math.abs(margin.profitCents)),
        percent: margin.percent,
      })}
    </Text>
  );
}

/** `firstLine`, then the cost, then the sales that the margin omits. */
function buildSubtitle(t: TFunction, firstLine: string | undefined, totals: MarginTotals): string {
  const hasMargin = calculateSalesMargin(totals) !== undefined;
  const omittedCents = totals.revenueCents - totals.costedRevenueCents;
  return [
    firstLine,
    hasMargin && t('reports.margins.cost', { amount: formatMoney(totals.costCents) }),
    hasMargin &&
      omittedCents > 0 &&
      t('reports.margins.partial', { amount: formatMoney(omittedCents) }),
  ]
    .filter(Boolean)
    .join('\n');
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
      trailing={<MarginText totals={result} />}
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
      trailing={<MarginText totals={result} />}
    />
  );
}
