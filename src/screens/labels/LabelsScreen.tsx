import {
  canHaveLabel,
  formatCount,
  MAX_LABEL_COUNT,
  ONE_UNIT,
  type LabelCounts,
  type StoreDocument,
} from '@marchante/domain';
import { useMemo, useState } from 'react';

import { Badge } from '@/components/atoms/Badge';
import { Button } from '@/components/atoms/Button';
import { Row } from '@/components/atoms/Stack';
import { Text } from '@/components/atoms/Text';
import { EmptyState } from '@/components/molecules/EmptyState';
import { SearchField } from '@/components/molecules/SearchField';
import { SkeletonRows } from '@/components/molecules/SkeletonRows';
import { CardList } from '@/components/organisms/CardList';
import { QuantitySheet } from '@/components/organisms/KeypadSheet';
import { Screen } from '@/components/templates/Screen';
import { useProductList, type ProductFilter } from '@/hooks/catalog/useProductList';
import {
  useLabelGroups,
  useLabelSelection,
  type LabelSelection,
} from '@/hooks/labels/useLabelSelection';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import { useScreenParams } from '@/hooks/useScreenParams';
import { useIsLoadingDocuments } from '@/hooks/useSyncStatus';
import { useTranslation } from '@/i18n/useTranslation';

import { LabelFilterBar, type LabelFilter } from './LabelFilterBar';
import { LabelRow } from './LabelRow';
import { PrintLabelsSheet } from './PrintLabelsSheet';

type Product = StoreDocument<'products'>;

export function LabelsScreen() {
  const { t } = useTranslation();
  const selection = useLabelSelection(useScreenParams<'Labels'>());
  const { counts, labelCount, updateCounts } = selection;
  const groups = { ...useLabelGroups(), selected: selection.products };
  const [query, setQuery] = useState('');
  const [filter, setFilter] = useState<LabelFilter>(labelCount > 0 ? 'selected' : 'all');
  const [countedProduct, setCountedProduct] = useState<Product>();
  const [isPrinting, setIsPrinting] = useState(false);
  /** The selection that can be discarded without a confirmation: the initial one, or the last printed. */
  const [settledCounts, setSettledCounts] = useState<LabelCounts>(counts);
  useDiscardGuard(labelCount > 0 && counts !== settledCounts);

  // A search covers the whole catalog, whatever the chip.
  const isSearching = query.trim() !== '';
  const isCatalogFilter = !isSearching && !(filter in groups);
  const matches = useProductList(query, isCatalogFilter ? (filter as ProductFilter) : 'all');
  const catalogProducts = useMemo(() => matches.filter(canHaveLabel), [matches]);
  const products =
    isSearching || isCatalogFilter ? catalogProducts : groups[filter as keyof typeof groups];

  return (
    <Screen
      title={t('labels.title')}
      layout="fill"
      footer={<PrintButton labelCount={labelCount} onPress={() => setIsPrinting(true)} />}
    >
      <SearchField placeholder={t('common.searchProduct')} value={query} onChangeText={setQuery} />
      {!isSearching && <LabelFilterBar groups={groups} value={filter} onChange={setFilter} />}
      <CardList
        key={`${filter}/${isSearching}`}
        items={products}
        extraData={counts}
        getKey={(product) => product.id}
        header={
          products.length > 1 ? <ListHeader products={products} selection={selection} /> : null
        }
        renderRow={(product) => (
          <LabelRow
            product={product}
            count={counts.get(product.id) ?? 0}
            onStep={(step) => updateCounts([product], (count) => count + step)}
            onPressCount={() => setCountedProduct(product)}
          />
        )}
        empty={<EmptyList filter={isSearching ? 'search' : filter} />}
      />
      {countedProduct && (
        <QuantitySheet
          allowsZero
          unit="piece"
          title={countedProduct.name}
          subtitle={t('labels.howMany')}
          confirmLabel={t('common.done')}
          onConfirm={(quantityMilli) => {
            updateCounts([countedProduct], () => quantityMilli / ONE_UNIT);
            setCountedProduct(undefined);
          }}
          onClose={() => setCountedProduct(undefined)}
        />
      )}
      {isPrinting && (
        <PrintLabelsSheet
          selection={selection}
          onPrinted={() => {
            setSettledCounts(counts);
            setIsPrinting(false);
          }}
          onClose={() => setIsPrinting(false)}
        />
      )}
    </Screen>
  );
}

function ListHeader({ products, selection }: { products: Product[]; selection: LabelSelection }) {
  const { t } = useTranslation();
  const { counts, updateCounts } = selection;
  const areAllSelected = products.every(({ id }) => counts.has(id));
  return (
    <Row>
      <Text variant="overline" color="secondary" fill>
        {t('labels.productCount', { count: products.length, total: formatCount(products.length) })}
      </Text>
      <Badge
        tone="accent"
        icon={areAllSelected ? 'close' : 'check-all'}
        label={t(areAllSelected ? 'labels.removeAll' : 'labels.selectAll')}
        onPress={() => updateCounts(products, (count) => (areAllSelected ? 0 : Math.max(count, 1)))}
      />
    </Row>
  );
}

function EmptyList({ filter }: { filter: LabelFilter | 'search' }) {
  const { t } = useTranslation();
  if (useIsLoadingDocuments()) return <SkeletonRows />;
  if (filter === 'search')
    return (
      <EmptyState
        icon="magnify"
        title={t('common.noResults')}
        message={t('catalog.list.noResults')}
      />
    );
  const state = filter === 'all' ? 'catalog' : 'group';
  return (
    <EmptyState
      icon="barcode"
      title={t(`labels.empty.${state}Title`)}
      message={t(`labels.empty.${state}Message`)}
    />
  );
}

function PrintButton({ labelCount, onPress }: { labelCount: number; onPress(): void }) {
  const { t } = useTranslation();
  if (labelCount === 0) return <Button disabled label={t('labels.choose')} onPress={onPress} />;
  if (labelCount > MAX_LABEL_COUNT) {
    const values = { limit: formatCount(MAX_LABEL_COUNT), total: formatCount(labelCount) };
    return <Button disabled label={t('labels.tooMany', values)} onPress={onPress} />;
  }
  return (
    <Button
      icon="printer-outline"
      label={t('labels.print', { count: labelCount, total: formatCount(labelCount) })}
      onPress={onPress}
    />
  );
}
