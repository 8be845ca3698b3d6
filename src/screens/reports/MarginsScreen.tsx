import {
  filterByWords,
  foldText,
  getPeriod,
  groupResultsByCategory,
  listProductResults,
  type CategoryResult,
  type DocumentReader,
  type ProductResult,
} from '@marchante/domain';
import { useMemo, useState } from 'react';

import { Text } from '@/components/atoms/Text';
import { ChipBar } from '@/components/molecules/ChipBar';
import { EmptyState } from '@/components/molecules/EmptyState';
import { NoResults } from '@/components/molecules/NoResults';
import { SearchField } from '@/components/molecules/SearchField';
import { SegmentedControl } from '@/components/molecules/SegmentedControl';
import { CardList } from '@/components/organisms/CardList';
import { Screen } from '@/components/templates/Screen';
import { useCostReader } from '@/hooks/reports/useCostReader';
import { useDatedDocuments } from '@/hooks/reports/usePeriodDocuments';
import { useScreenParams } from '@/hooks/useScreenParams';
import { useTranslation } from '@/i18n/useTranslation';

import { CategoryMarginRow, ProductMarginRow } from './MarginRows';
import { PeriodPicker } from '../shared/PeriodPicker';
import { QueryPlaceholder } from '../shared/QueryPlaceholder';

const VIEWS = ['categories', 'products'] as const;

interface ProductMarginsProps {
  products: ProductResult[];
  categories: CategoryResult[];
  /** Undefined shows every product. */
  firstCategory: CategoryResult['category'] | undefined;
  reader: DocumentReader;
}

function ProductMargins({ products, categories, firstCategory, reader }: ProductMarginsProps) {
  const { t } = useTranslation();
  const [query, setQuery] = useState('');
  const [category, setCategory] = useState(firstCategory);
  const shownProducts = categories.find((each) => each.category === category)?.products ?? products;
  const entries = useMemo(
    () =>
      shownProducts.map((result) => {
        const product = reader.getDocument('products', result.productId);
        return { result, product, searchText: foldText(product?.name ?? '') };
      }),
    [shownProducts, reader],
  );
  return (
    <>
      <SearchField placeholder={t('common.searchProduct')} value={query} onChangeText={setQuery} />
      <ChipBar
        choices={[
          { value: undefined, label: t('common.all') },
          ...categories.map(({ category: value }) => ({
            value,
            label: value ?? t('reports.margins.noCategory'),
          })),
        ]}
        value={category}
        onChange={setCategory}
      />
      <CardList
        key={`${category}/${Boolean(query)}`}
        items={filterByWords(entries, query)}
        getKey={({ result }) => result.productId}
        renderRow={({ result, product }) => <ProductMarginRow result={result} product={product} />}
        empty={<NoResults />}
      />
    </>
  );
}

export function MarginsScreen() {
  const { t } = useTranslation();
  const reader = useCostReader();
  const [period, setPeriod] = useState(useScreenParams<'Margins'>().period);
  const [view, setView] = useState<{
    name: (typeof VIEWS)[number];
    category?: CategoryResult['category'];
  }>({ name: 'categories' });
  const { documents: summaries, ...progress } = useDatedDocuments('salesSummaries', period);
  const products = useMemo(() => listProductResults(summaries, reader), [summaries, reader]);
  const categories = useMemo(() => groupResultsByCategory(products, reader), [products, reader]);

  function renderList() {
    if (products.length === 0)
      return (
        <EmptyState
          icon="chart-donut"
          title={t('sales.reports.emptyTitle')}
          message={t('sales.reports.emptyMessage')}
        />
      );
    if (view.name === 'products')
      return (
        <ProductMargins
          products={products}
          categories={categories}
          firstCategory={view.category}
          reader={reader}
        />
      );
    return (
      <CardList
        items={categories}
        getKey={({ category }) => category ?? ''}
        renderRow={(result) => (
          <CategoryMarginRow
            result={result}
            onPress={() => setView({ name: 'products', category: result.category })}
          />
        )}
        footer={
          summaries.some((summary) => summary.lacksProductCosts) ? (
            <Text variant="caption" color="secondary" align="center">
              {t('reports.margins.olderSales')}
            </Text>
          ) : null
        }
      />
    );
  }

  return (
    <Screen title={t('reports.margins.title')} layout="fill">
      <SegmentedControl
        choices={VIEWS.map((value) => ({ value, label: t(`reports.margins.${value}`) }))}
        value={view.name}
        onChange={(name) => setView({ name })}
      />
      <PeriodPicker period={period} onChange={(date) => setPeriod(getPeriod(period.unit, date))} />
      <QueryPlaceholder progress={progress}>{renderList()}</QueryPlaceholder>
    </Screen>
  );
}
