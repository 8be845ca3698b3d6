import {
  calculateStockValue,
  formatMoney,
  getKnownQuantity,
  getZoneNames,
  ZERO_MILLI,
  type StoreDocument,
} from '@marchante/domain';

import { Card } from '@/components/atoms/Card';
import { DashedDivider } from '@/components/atoms/DashedDivider';
import { Column } from '@/components/atoms/Stack';
import { Text } from '@/components/atoms/Text';
import { MainFigure } from '@/components/molecules/MainFigure';
import { Notice } from '@/components/molecules/Notice';
import { ValueRow } from '@/components/molecules/ValueRow';
import { useFloorPlan } from '@/hooks/inventory/useFloorPlan';
import { useStockFormat } from '@/hooks/inventory/useStockFormat';
import { useDocument } from '@/hooks/useDocuments';
import { useFormat } from '@/hooks/useFormat';
import { useTranslation } from '@/i18n/useTranslation';

import { StockLevelBadge } from './StockLevelBadge';
import { ReservedStockNotice } from '../layaways/ReservedStockNotice';

export function ProductStockSummary({ product }: { product: StoreDocument<'products'> }) {
  const { t } = useTranslation();
  const { formatStock, formatDayAndTime } = useFormat();
  const { formatEquivalent } = useStockFormat();
  const { zones } = useFloorPlan();
  const stock = useDocument('stock', product.id);
  const cost = useDocument('costVersions', product.costVersionId);
  const { baseUnit, lowStockMilli } = product;
  const knownMilli = getKnownQuantity(stock);
  const quantityMilli = knownMilli ?? ZERO_MILLI;
  const equivalent = formatEquivalent(product, quantityMilli);

  return (
    <Column>
      <Card>
        <Column gap="xs" align="center">
          <MainFigure
            label={t('inventory.product.stock')}
            value={knownMilli === undefined ? '?' : formatStock(knownMilli, baseUnit)}
            color={quantityMilli < 0 ? 'danger' : 'default'}
          />
          {equivalent ? <Text color="secondary">{equivalent}</Text> : null}
          <StockLevelBadge product={product} quantityMilli={knownMilli} />
        </Column>
        <DashedDivider />
        <ValueRow
          label={t('inventory.product.location')}
          value={getZoneNames(product.zoneIds, zones).join(', ') || t('inventory.plan.noZone')}
        />
        {lowStockMilli !== null && (
          <ValueRow
            label={t('inventory.product.minimum')}
            value={formatStock(lowStockMilli, baseUnit)}
          />
        )}
        <ValueRow
          label={t('inventory.product.lastCount')}
          value={
            stock?.countedAtMs
              ? formatDayAndTime(stock.countedAtMs)
              : t('inventory.product.neverCounted')
          }
        />
        {cost && (
          <>
            <ValueRow
              label={t(`inventory.product.cost.${baseUnit}`)}
              value={formatMoney(cost.costCents)}
            />
            {cost.purchase && cost.purchase.costCents !== cost.costCents && (
              <ValueRow
                label={t('inventory.product.lastPurchase')}
                value={formatMoney(cost.purchase.costCents)}
              />
            )}
            <ValueRow
              label={t('inventory.stockValue')}
              value={
                knownMilli === undefined
                  ? '?'
                  : formatMoney(calculateStockValue(knownMilli, cost.costCents))
              }
            />
          </>
        )}
      </Card>
      <ReservedStockNotice product={product} />
      {knownMilli === undefined && <Notice message={t('inventory.product.unknownHint')} />}
      {quantityMilli < 0 && <Notice tone="warning" message={t('inventory.product.negativeHint')} />}
    </Column>
  );
}
