import {
  createCategoryMatcher,
  getCategories,
  getZoneNames,
  type StoreDocument,
} from '@marchante/domain';
import { useState } from 'react';

import { Button } from '@/components/atoms/Button';
import { IconButton } from '@/components/atoms/IconButton';
import { Row } from '@/components/atoms/Stack';
import { EmptyState } from '@/components/molecules/EmptyState';
import { ListRow } from '@/components/molecules/ListRow';
import { Section } from '@/components/molecules/Section';
import { CardList } from '@/components/organisms/CardList';
import { HardwareScannerField } from '@/components/organisms/HardwareScannerField';
import { ChoiceSheet } from '@/components/organisms/SelectField';
import { Screen } from '@/components/templates/Screen';
import { useFloorPlan, useZoneProducts } from '@/hooks/inventory/useFloorPlan';
import { useZoneAssignment } from '@/hooks/inventory/useZoneAssignment';
import { useScreenParams } from '@/hooks/useScreenParams';
import { useTranslation } from '@/i18n/useTranslation';

import { MissingDocumentScreen } from './MissingDocumentScreen';
import { ProductPicture } from '../shared/ProductPicture';
import { ProductSearchSheet } from '../shared/ProductSearchSheet';

export function ZoneProductsScreen() {
  const { t } = useTranslation();
  const { zoneId } = useScreenParams<'ZoneProducts'>();
  const { zones } = useFloorPlan();
  const { products, productsByZone } = useZoneProducts();
  const assignment = useZoneAssignment(zoneId);
  const [openSheet, setOpenSheet] = useState<'search' | 'category'>();
  const zone = zones[zoneId];
  const zoneProducts = productsByZone.get(zoneId) ?? [];
  if (!zone) return <MissingDocumentScreen title={t('navigation.routes.FloorPlan')} />;

  function addCategory(category: string): void {
    setOpenSheet(undefined);
    assignment.addProducts(products.filter(createCategoryMatcher(category)));
  }

  function renderRow(product: StoreDocument<'products'>) {
    const otherZoneIds = product.zoneIds.filter((id) => id !== zoneId);
    const zoneNames = getZoneNames(otherZoneIds, zones).join(', ');
    return (
      <ListRow
        title={product.name}
        subtitle={zoneNames ? t('inventory.alsoIn', { zoneNames }) : product.category}
        leading={<ProductPicture product={product} />}
        trailing={
          <IconButton
            icon="close"
            label={t('inventory.zone.remove', { name: product.name })}
            onPress={() => assignment.removeProduct(product)}
          />
        }
      />
    );
  }

  return (
    <Screen
      title={zone.name}
      layout="fill"
      footer={
        <Row align="stretch">
          <Button
            fill
            size="large"
            variant="secondary"
            label={t('inventory.zone.addCategory')}
            onPress={() => setOpenSheet('category')}
          />
          <Button fill label={t('common.add')} onPress={() => setOpenSheet('search')} />
        </Row>
      }
    >
      <HardwareScannerField onScan={assignment.addBarcode} />
      <CardList
        items={zoneProducts}
        getKey={(product) => product.id}
        renderRow={renderRow}
        header={
          zoneProducts.length > 0 ? (
            <Section title={t('inventory.productCount', { count: zoneProducts.length })} />
          ) : null
        }
        empty={
          <EmptyState
            icon="map-marker-plus-outline"
            title={t('inventory.zone.emptyTitle')}
            message={t('inventory.zone.emptyMessage')}
          />
        }
      />
      {openSheet === 'search' && (
        <ProductSearchSheet
          title={t('inventory.zone.addTo', { name: zone.name })}
          onSelect={({ product }) => assignment.addProduct(product)}
          onClose={() => setOpenSheet(undefined)}
        />
      )}
      {openSheet === 'category' && (
        <ChoiceSheet
          title={t('inventory.zone.addTo', { name: zone.name })}
          choices={getCategories(products).map((value) => ({ value, label: value }))}
          onSelect={addCategory}
          onClose={() => setOpenSheet(undefined)}
        />
      )}
    </Screen>
  );
}
