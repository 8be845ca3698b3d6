import { DAY_MS, formatMoney, UNSOLD_DAY_COUNT, type UnsoldProduct } from '@marchante/domain';
import { useNavigation } from '@react-navigation/native';

import { Badge } from '@/components/atoms/Badge';
import { Column } from '@/components/atoms/Stack';
import { Text } from '@/components/atoms/Text';
import { EmptyState } from '@/components/molecules/EmptyState';
import { ListRow } from '@/components/molecules/ListRow';
import { MainFigure } from '@/components/molecules/MainFigure';
import { CardList } from '@/components/organisms/CardList';
import { Screen } from '@/components/templates/Screen';
import { useUnsoldStock } from '@/hooks/reports/useUnsoldStock';
import { useFormat } from '@/hooks/useFormat';
import { useTranslation } from '@/i18n/useTranslation';

import { ProductPicture } from '../shared/ProductPicture';
import { QueryPlaceholder } from '../shared/QueryPlaceholder';

function UnsoldRow({ unsold, nowMs }: { unsold: UnsoldProduct; nowMs: number }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatStock } = useFormat();
  const { product, quantityMilli, valueCents, unsoldSinceMs } = unsold;
  const target = {
    type: 'product',
    productId: product.id,
  } as const;
  return (
    <ListRow
      leading={<ProductPicture product={product} />}
      title={product.name}
      subtitle={
        unsoldSinceMs === null
          ? t('reports.unsold.manyDays', { days: UNSOLD_DAY_COUNT })
          : t('reports.unsold.days', { days: Math.floor((nowMs - unsoldSinceMs) / DAY_MS) })
      }
      value={valueCents === undefined ? undefined : formatMoney(valueCents)}
      detail={formatStock(quantityMilli, product.baseUnit)}
      trailing={
        valueCents === undefined && <Badge tone="warning" label={t('reports.uncosted.missing')} />
      }
      onPress={() => navigation.navigate('PromotionEditor', { target })}
    />
  );
}

export function UnsoldStockScreen() {
  const { t } = useTranslation();
  const { products, valueCents, nowMs, ...progress } = useUnsoldStock();
  const days = UNSOLD_DAY_COUNT;
  return (
    <Screen title={t('reports.unsold.title')} layout="fill">
      <QueryPlaceholder progress={progress}>
        <CardList
          items={products}
          getKey={({ product }) => product.id}
          renderRow={(unsold) => <UnsoldRow unsold={unsold} nowMs={nowMs} />}
          header={
            products.length > 0 ? (
              <Column gap="none">
                <MainFigure
                  label={t('reports.unsold.total')}
                  value={valueCents === null ? t('common.noCosts') : formatMoney(valueCents)}
                />
                <Text variant="caption" color="secondary" align="center">
                  {t('reports.unsold.advice', { days })}
                </Text>
              </Column>
            ) : null
          }
          empty={
            <EmptyState
              icon="check-circle-outline"
              tone="success"
              title={t('reports.unsold.emptyTitle')}
              message={t('reports.unsold.emptyMessage', { days })}
            />
          }
        />
      </QueryPlaceholder>
    </Screen>
  );
}
