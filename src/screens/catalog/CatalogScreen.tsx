import {
  formatCount,
  isRetailBarcode,
  normalizeBarcode,
  type StoreDocument,
} from '@marchante/domain';
import { useNavigation } from '@react-navigation/native';
import { useCallback, useState } from 'react';

import { Button } from '@/components/atoms/Button';
import { IconButton } from '@/components/atoms/IconButton';
import { EmptyState } from '@/components/molecules/EmptyState';
import { FloatingButton } from '@/components/molecules/FloatingButton';
import { SearchField } from '@/components/molecules/SearchField';
import { SkeletonRows } from '@/components/molecules/SkeletonRows';
import { CardList } from '@/components/organisms/CardList';
import { Screen } from '@/components/templates/Screen';
import { useBarcodeLookup } from '@/hooks/catalog/useBarcodeLookup';
import { useCatalogRows } from '@/hooks/catalog/useCatalogRows';
import { useProductCounts, type ProductFilter } from '@/hooks/catalog/useProductList';
import { useIsLoadingDocuments } from '@/hooks/useSyncStatus';
import { useTranslation } from '@/i18n/useTranslation';

import { CatalogMenu } from './CatalogMenu';
import { ProductFilterBar } from './ProductFilterBar';
import { ProductRow } from './ProductRow';
import { UnfinishedPricesNotice } from '../purchasing/prices/UnfinishedPrices';
import { ScanSheet } from '../shared/CameraScanner';
import { IncompleteCopyNotice } from '../shared/IncompleteCopyNotice';
import { ModelRow } from '../shared/ModelRow';
import { SyncBadge } from '../shared/SyncBadge';

const BARCODE_PATTERN = /^\d{8,}$/;

export function CatalogScreen() {
  const { t } = useTranslation();
  const counts = useProductCounts();
  const isLoading = useIsLoadingDocuments();
  const emptyContent = isLoading ? <SkeletonRows rowCount={7} /> : <EmptyCatalog />;
  return (
    <Screen
      title={t('navigation.routes.Catalog')}
      layout="fill"
      headerRight={
        <>
          <SyncBadge />
          <CatalogMenu />
        </>
      }
    >
      {!isLoading && <IncompleteCopyNotice />}
      <UnfinishedPricesNotice />
      {counts.all + counts.archived > 0 ? <ProductBrowser /> : emptyContent}
    </Screen>
  );
}

function EmptyCatalog() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <EmptyState
      icon="tag-outline"
      title={t('catalog.list.emptyTitle')}
      message={t('catalog.list.emptyMessage')}
    >
      <Button
        icon="plus"
        label={t('catalog.list.addFirst')}
        onPress={() => navigation.navigate('ProductEditor')}
      />
      <Button
        variant="secondary"
        icon="basket-outline"
        label={t('starter.open')}
        onPress={() => navigation.navigate('Trade')}
      />
      <Button
        variant="secondary"
        icon="file-import-outline"
        label={t('catalog.menu.import')}
        onPress={() => navigation.navigate('CatalogImport')}
      />
    </EmptyState>
  );
}

function ProductBrowser() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const findByBarcode = useBarcodeLookup();
  const [query, setQuery] = useState('');
  const [filter, setFilter] = useState<ProductFilter>('all');
  const [isScanning, setIsScanning] = useState(false);
  const rows = useCatalogRows(query, filter);
  const counts = useProductCounts();
  // Restoring the last archived product removes that chip.
  if (filter === 'archived' && counts.archived === 0) setFilter('all');

  const openProduct = useCallback(
    ({ id }: StoreDocument<'products'>) =>
      navigation.navigate('ProductEditor', { productId: id, showsVariant: true }),
    [navigation],
  );

  function openBarcode(barcode: string): void {
    const match = findByBarcode(barcode);
    setIsScanning(false);
    setQuery('');
    if (match) openProduct(match.product);
    else navigation.navigate('ProductEditor', { barcode: normalizeBarcode(barcode) });
  }

  /** Digits that match the end of a barcode are a search, and any other long number is a new product's code. */
  function submitSearch(text: string): void {
    const isNewCode = rows.length === 0 && BARCODE_PATTERN.test(text.trim());
    if (isNewCode || isRetailBarcode(text) || findByBarcode(text)) openBarcode(text);
  }

  return (
    <>
      <SearchField
        placeholder={t('catalog.list.search', {
          count: counts.all,
          total: formatCount(counts.all),
        })}
        value={query}
        onChangeText={setQuery}
        onSubmitEditing={(event) => submitSearch(event.nativeEvent.text)}
        trailing={
          <IconButton
            icon="barcode-scan"
            label={t('common.scan')}
            onPress={() => setIsScanning(true)}
          />
        }
      />
      <ProductFilterBar
        leading={[{ value: 'all', label: t('common.all') }]}
        trailing={
          counts.archived > 0 ? [{ value: 'archived', label: t('catalog.list.archived') }] : []
        }
        value={filter}
        onChange={setFilter}
      />
      <CardList
        // A new list starts at the top.
        key={`${filter}/${Boolean(query)}`}
        items={rows}
        getKey={({ product }) => product.id}
        renderRow={(row) =>
          row.variantGroupId ? (
            <ModelRow
              choice={row}
              onPress={() => navigation.navigate('ProductEditor', { productId: row.product.id })}
            />
          ) : (
            <ProductRow product={row.product} onPress={openProduct} />
          )
        }
        hasFloatingButton
        empty={
          <EmptyState
            icon="magnify"
            title={t('common.noResults')}
            message={t('catalog.list.noResults')}
          >
            {filter !== 'all' && (
              <Button
                variant="secondary"
                label={t('catalog.list.showAll')}
                onPress={() => setFilter('all')}
              />
            )}
          </EmptyState>
        }
      />
      <FloatingButton
        label={t('catalog.list.add')}
        onPress={() => navigation.navigate('ProductEditor')}
      />
      {isScanning && <ScanSheet onScan={openBarcode} onClose={() => setIsScanning(false)} />}
    </>
  );
}
