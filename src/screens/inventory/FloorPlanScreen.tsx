import { getZoneNames, listZones, type StoreDocument } from '@marchante/domain';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { Keyboard } from 'react-native';

import { IconButton } from '@/components/atoms/IconButton';
import { ListRow } from '@/components/molecules/ListRow';
import { NoResults } from '@/components/molecules/NoResults';
import { Notice } from '@/components/molecules/Notice';
import { RowGroup } from '@/components/molecules/RowGroup';
import { Section } from '@/components/molecules/Section';
import { Screen } from '@/components/templates/Screen';
import { useProductSearch } from '@/hooks/catalog/useProductSearch';
import { useFloorPlan, useZoneProducts } from '@/hooks/inventory/useFloorPlan';
import { useDocument } from '@/hooks/useDocuments';
import { useTranslation } from '@/i18n/useTranslation';

import type { ZoneAppearance } from './FloorGrid';
import { FloorMap } from './FloorMap';
import { ProductScanSearchField } from './ProductScanSearchField';
import { TemplatePicker } from './TemplatePicker';
import { ProductPicture } from '../shared/ProductPicture';

type Product = StoreDocument<'products'>;

export function FloorPlanScreen() {
  return useFloorPlan().hasPlan ? <FloorPlanOverview /> : <TemplatePicker />;
}

function FloorPlanOverview() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { zones } = useFloorPlan();
  const { productsByZone, unassignedCount } = useZoneProducts();
  const [query, setQuery] = useState('');
  const [locatedProductId, setLocatedProductId] = useState<string>();
  const locatedProduct = useDocument('products', locatedProductId);
  const matches = useProductSearch(query);

  const getProductCount = (zoneId: string) => productsByZone.get(zoneId)?.length ?? 0;
  const openZone = (zoneId: string) => navigation.navigate('ZoneProducts', { zoneId });
  const formatLocation = (product: Product) =>
    getZoneNames(product.zoneIds, zones).join(', ') || t('inventory.plan.noZone');

  function locateProduct(product: Product): void {
    Keyboard.dismiss();
    setQuery('');
    setLocatedProductId(product.id);
  }

  function getAppearance(zoneId: string): ZoneAppearance {
    if (locatedProduct?.zoneIds.includes(zoneId))
      return { tone: 'accent', isSelected: true, caption: t('inventory.plan.here') };
    return {
      tone: locatedProduct ? 'neutral' : 'info',
      caption: t('inventory.plan.productCountShort', { total: getProductCount(zoneId) }),
    };
  }

  const searchResults =
    matches.length === 0 ? (
      <NoResults />
    ) : (
      <RowGroup>
        {matches.map((product) => (
          <ListRow
            key={product.id}
            title={product.name}
            subtitle={formatLocation(product)}
            leading={<ProductPicture product={product} />}
            onPress={() => locateProduct(product)}
          />
        ))}
      </RowGroup>
    );

  const overview = (
    <>
      {locatedProduct && (
        <Notice
          tone="accent"
          icon="map-marker-outline"
          title={locatedProduct.name}
          message={formatLocation(locatedProduct)}
          action={{ label: t('common.close'), onPress: () => setLocatedProductId(undefined) }}
        />
      )}
      <FloorMap zones={zones} getAppearance={getAppearance} onPressZone={openZone} />
      <Section title={t('inventory.plan.zones')}>
        <RowGroup>
          {listZones(zones).map((zone) => (
            <ListRow
              key={zone.id}
              hasChevron
              title={zone.name}
              detail={t('inventory.productCount', { count: getProductCount(zone.id) })}
              onPress={() => openZone(zone.id)}
            />
          ))}
        </RowGroup>
      </Section>
      {unassignedCount > 0 && (
        <Notice message={t('inventory.plan.unassigned', { count: unassignedCount })} />
      )}
    </>
  );

  return (
    <Screen
      title={t('navigation.routes.FloorPlan')}
      headerRight={
        <IconButton
          icon="pencil-outline"
          label={t('inventory.editor.title')}
          onPress={() => navigation.navigate('FloorPlanEditor')}
        />
      }
    >
      <ProductScanSearchField
        placeholder={t('inventory.plan.search')}
        query={query}
        onChangeQuery={setQuery}
        onScanProduct={locateProduct}
      />
      {query.trim() ? searchResults : overview}
    </Screen>
  );
}
