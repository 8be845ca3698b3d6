import {
  formatMoney,
  getDefaultPresentation,
  type Cents,
  type StoreDocument,
} from '@marchante/domain';
import { useState } from 'react';

import { Badge } from '@/components/atoms/Badge';
import { EmptyState } from '@/components/molecules/EmptyState';
import { ListRow } from '@/components/molecules/ListRow';
import { SearchField } from '@/components/molecules/SearchField';
import { SkeletonRows } from '@/components/molecules/SkeletonRows';
import { CardList } from '@/components/organisms/CardList';
import { Screen } from '@/components/templates/Screen';
import {
  useProductCounts,
  useProductList,
  type ProductFilter,
} from '@/hooks/catalog/useProductList';
import { useIsLoadingDocuments } from '@/hooks/useSyncStatus';
import { useTranslation } from '@/i18n/useTranslation';

import { DailyPriceSheet } from './DailyPriceSheet';
import { ProductFilterBar } from './ProductFilterBar';
import { LabelsLink } from '../labels/LabelsLink';
import { ProductPicture } from '../shared/ProductPicture';

type Product = StoreDocument<'products'>;

export function QuickPricesScreen() {
  const { t } = useTranslation();
  const isLoading = useIsLoadingDocuments();
  const counts = useProductCounts();
  const [query, setQuery] = useState('');
  const [filter, setFilter] = useState<ProductFilter>(counts.measured > 0 ? 'measured' : 'all');
  const [selection, setSelection] = useState<{ products: Product[]; firstIndex: number }>();
  /** By product id, the price before this visit's first change. */
  const [previousPrices, setPreviousPrices] = useState<Record<string, Cents>>({});
  const products = useProductList(query, filter).filter((product) => !product.isOpenPrice);
  const changedIds = Object.keys(previousPrices);

  function keepPreviousPrice(product: Product): void {
    const { priceCents } = getDefaultPresentation(product);
    setPreviousPrices((prices) => ({ [product.id]: priceCents, ...prices }));
  }

  return (
    <Screen title={t('catalog.menu.prices')} layout="fill">
      <SearchField placeholder={t('common.searchProduct')} value={query} onChangeText={setQuery} />
      <ProductFilterBar
        leading={[
          ...(counts.measured > 0
            ? [{ value: 'measured' as const, label: t('catalog.prices.measured') }]
            : []),
          { value: 'all', label: t('common.all') },
        ]}
        value={filter}
        onChange={setFilter}
      />
      <CardList
        key={`${filter}/${Boolean(query)}`}
        items={products}
        header={
          changedIds.length > 0 ? (
            <LabelsLink
              title={t('labels.forChangedPrices', { count: changedIds.length })}
              source={{ productIds: changedIds }}
            />
          ) : null
        }
        getKey={(product) => product.id}
        renderRow={(product) => (
          <PriceRow
            product={product}
            previousCents={previousPrices[product.id]}
            onPress={() => setSelection({ products, firstIndex: products.indexOf(product) })}
          />
        )}
        empty={
          isLoading ? (
            <SkeletonRows />
          ) : (
            <EmptyState
              icon="magnify"
              title={t('common.noResults')}
              message={t(counts.all > 0 ? 'catalog.list.noResults' : 'catalog.prices.empty')}
            />
          )
        }
      />
      {selection && (
        <DailyPriceSheet
          {...selection}
          onSaved={keepPreviousPrice}
          onClose={() => setSelection(undefined)}
        />
      )}
    </Screen>
  );
}

interface PriceRowProps {
  product: Product;
  previousCents: Cents | undefined;
  onPress(): void;
}

function PriceRow({ product, previousCents, onPress }: PriceRowProps) {
  const { t } = useTranslation();
  const { label, priceCents } = getDefaultPresentation(product);
  const isChanged = previousCents !== undefined && previousCents !== priceCents;
  return (
    <ListRow
      title={product.name}
      subtitle={label}
      leading={<ProductPicture product={product} />}
      value={formatMoney(priceCents)}
      trailing={
        isChanged && (
          <Badge
            tone="accent"
            icon={priceCents > previousCents ? 'arrow-up' : 'arrow-down'}
            label={t('catalog.prices.previous', { price: formatMoney(previousCents) })}
          />
        )
      }
      onPress={onPress}
    />
  );
}
