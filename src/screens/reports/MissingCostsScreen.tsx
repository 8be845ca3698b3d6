import {
  formatMoney,
  getBaseUnitCost,
  NO_PRODUCT_KEY,
  type StoreDocument,
} from '@marchante/domain';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { Badge } from '@/components/atoms/Badge';
import { Button } from '@/components/atoms/Button';
import { Column } from '@/components/atoms/Stack';
import { Text } from '@/components/atoms/Text';
import { ListRow } from '@/components/molecules/ListRow';
import { Notice } from '@/components/molecules/Notice';
import { CardList } from '@/components/organisms/CardList';
import { Screen } from '@/components/templates/Screen';
import { useCostReader } from '@/hooks/reports/useCostReader';
import { useFormat } from '@/hooks/useFormat';
import { useScreenParams } from '@/hooks/useScreenParams';
import { useTranslation } from '@/i18n/useTranslation';

import { MissingCostSheet } from './MissingCostSheet';
import { ProductPicture } from '../shared/ProductPicture';

export function MissingCostsScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatStock } = useFormat();
  const reader = useCostReader();
  const { uncostedSales } = useScreenParams<'MissingCosts'>();
  const [queuedProducts, setQueuedProducts] = useState<StoreDocument<'products'>[]>();

  const rows = Object.entries(uncostedSales)
    .flatMap(([productId, sold]) => {
      const product = reader.getDocument('products', productId);
      return product ? { ...sold, product, costCents: getBaseUnitCost(product, reader) } : [];
    })
    .sort((first, second) => second.revenueCents - first.revenueCents);
  const missingProducts = rows.flatMap((row) => (row.costCents === undefined ? row.product : []));
  const noProductCents = uncostedSales[NO_PRODUCT_KEY]?.revenueCents;

  return (
    <Screen
      title={t('reports.uncosted.title')}
      layout="fill"
      footer={
        missingProducts.length > 0 ? (
          <Button
            label={t('reports.uncosted.start', { count: missingProducts.length })}
            onPress={() => setQueuedProducts(missingProducts)}
          />
        ) : (
          <Button label={t('common.done')} onPress={() => navigation.goBack()} />
        )
      }
    >
      <CardList
        items={rows}
        getKey={({ product }) => product.id}
        header={
          <Column>
            {noProductCents ? (
              <Notice
                message={t('reports.uncosted.noProduct', { amount: formatMoney(noProductCents) })}
              />
            ) : null}
            {rows.length > 0 && <Text color="secondary">{t('reports.uncosted.intro')}</Text>}
          </Column>
        }
        renderRow={({ product, costCents, baseQuantityMilli, revenueCents }) => (
          <ListRow
            leading={<ProductPicture product={product} />}
            title={product.name}
            subtitle={t('reports.uncosted.sold', {
              quantity: formatStock(baseQuantityMilli, product.baseUnit),
              amount: formatMoney(revenueCents),
            })}
            trailing={
              costCents === undefined ? (
                <Badge tone="warning" label={t('reports.uncosted.missing')} />
              ) : (
                <Badge tone="success" icon="check" label={formatMoney(costCents)} />
              )
            }
            onPress={() => setQueuedProducts([product])}
          />
        )}
      />
      {queuedProducts && (
        <MissingCostSheet products={queuedProducts} onClose={() => setQueuedProducts(undefined)} />
      )}
    </Screen>
  );
}
