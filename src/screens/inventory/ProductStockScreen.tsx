import type { StoreDocument } from '@marchante/domain';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { Button } from '@/components/atoms/Button';
import { Column, Row } from '@/components/atoms/Stack';
import { EmptyState } from '@/components/molecules/EmptyState';
import { Section } from '@/components/molecules/Section';
import { CardList } from '@/components/organisms/CardList';
import { Screen } from '@/components/templates/Screen';
import { useProductMovements, useReadsAllMovements } from '@/hooks/inventory/useProductMovements';
import { useDocument } from '@/hooks/useDocuments';
import { useScreenParams } from '@/hooks/useScreenParams';
import { useTranslation } from '@/i18n/useTranslation';

import { ListPlaceholder } from './ListPlaceholder';
import { MissingDocumentScreen } from './MissingDocumentScreen';
import { MovementRow } from './MovementRow';
import { ProductStockSummary } from './ProductStockSummary';
import { OlderDocumentsFooter } from '../shared/OlderDocumentsFooter';
import { ProductCountSheet } from '../shared/ProductCountSheet';

export function ProductStockScreen() {
  const { t } = useTranslation();
  const product = useDocument('products', useScreenParams<'ProductStock'>().productId);
  if (!product) return <MissingDocumentScreen title={t('inventory.product.stock')} />;
  if (product.tracksStock) return <ProductStock product={product} />;
  return (
    <Screen title={product.name}>
      <EmptyState icon="infinity" title={t('inventory.untracked', { name: product.name })} />
    </Screen>
  );
}

function ProductStock({ product }: { product: StoreDocument<'products'> }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const history = useProductMovements(product.id);
  const readsAllMovements = useReadsAllMovements();
  const [isCounting, setIsCounting] = useState(false);

  return (
    <Screen
      title={product.name}
      layout="fill"
      footer={
        <Row align="stretch">
          <Button
            fill
            size="large"
            variant="secondary"
            label={t('inventory.product.count')}
            onPress={() => setIsCounting(true)}
          />
          <Button
            fill
            label={t('inventory.product.adjust')}
            onPress={() => navigation.navigate('StockAdjustment', { productId: product.id })}
          />
        </Row>
      }
    >
      <CardList
        items={history.movements}
        getKey={({ movement }) => movement.id}
        renderRow={(entry) => <MovementRow {...entry} unit={product.baseUnit} />}
        header={
          <Column gap="lg">
            <ProductStockSummary product={product} />
            <Section
              title={t(
                readsAllMovements
                  ? 'inventory.product.movements'
                  : 'inventory.product.ownMovements',
              )}
            />
          </Column>
        }
        empty={
          <ListPlaceholder>
            <EmptyState icon="history" title={t('inventory.product.noMovements')} />
          </ListPlaceholder>
        }
        footer={<OlderDocumentsFooter list={history} />}
      />
      {isCounting && <ProductCountSheet product={product} onClose={() => setIsCounting(false)} />}
    </Screen>
  );
}
