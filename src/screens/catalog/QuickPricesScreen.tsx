import {
  formatMoney,
  getDefaultPresentation,
  type Cents,
  type StoreDocument,
} from '@marchante/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge } from '@/components/atoms/Badge';
import { EmptyState } from '@/components/molecules/EmptyState';
import { ListRow } from '@/components/molecules/ListRow';
import { SearchField } from '@/components/molecules/SearchField';
import { SkeletonRows } from '@/components/molecules/SkeletonRows';
import { CardList } from '@/components/organisms/CardList';
import { AmountSheet } from '@/components/organisms/KeypadSheet';
import { Screen } from '@/components/templates/Screen';
import { useProductActions } from '@/hooks/catalog/useProductActions';
import {
  useProductCounts,
  useProductList,
  type ProductFilter,
} from '@/hooks/catalog/useProductList';
import { useAction } from '@/hooks/useAction';
import { useFeedback } from '@/hooks/useFeedback';
import { useIsLoadingDocuments } from '@/hooks/useSyncStatus';

import { ProductFilterBar } from './ProductFilterBar';
import { ProductPicture } from '../shared/ProductPicture';

type Product = StoreDocument<'products'>;

export function QuickPricesScreen() {
  const { t } = useTranslation();
  const { showToast } = useFeedback();
  const { setPrice, restorePrices } = useProductActions();
  const isLoading = useIsLoadingDocuments();
  const counts = useProductCounts();
  const [query, setQuery] = useState('');
  const [filter, setFilter] = useState<ProductFilter>(counts.measured > 0 ? 'measured' : 'all');
  const [selectedProduct, setSelectedProduct] = useState<Product>();
  /** By product id, the price before this visit's first change. */
  const [previousPrices, setPreviousPrices] = useState<Record<string, Cents>>({});
  const products = useProductList(query, filter);

  const undo = useAction(restorePrices);
  const save = useAction(async (product: Product, priceCents: Cents) => {
    await setPrice(product, priceCents);
    setPreviousPrices({
      [product.id]: getDefaultPresentation(product).priceCents,
      ...previousPrices,
    });
    setSelectedProduct(undefined);
    showToast({
      message: t('catalog.prices.saved', { name: product.name, price: formatMoney(priceCents) }),
      action: { label: t('common.undo'), onPress: () => void undo.run(product) },
    });
  });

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
        items={products.filter((product) => !product.isOpenPrice)}
        getKey={(product) => product.id}
        renderRow={(product) => (
          <PriceRow
            product={product}
            previousCents={previousPrices[product.id]}
            onPress={() => setSelectedProduct(product)}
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
      {selectedProduct && (
        <AmountSheet
          title={selectedProduct.name}
          subtitle={t('catalog.prices.current', {
            price: formatMoney(getDefaultPresentation(selectedProduct).priceCents),
            label: getDefaultPresentation(selectedProduct).label,
          })}
          confirmLabel={t('catalog.prices.save')}
          isLoading={save.isRunning}
          onConfirm={(priceCents) => void save.run(selectedProduct, priceCents)}
          onClose={() => setSelectedProduct(undefined)}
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
