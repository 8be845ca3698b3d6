import { getCategories, sortByName, type StoreDocument } from '@marchante/domain';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ChipBar } from '@/components/molecules/ChipBar';
import type { Choice } from '@/components/molecules/choice';
import { EmptyState } from '@/components/molecules/EmptyState';
import { RowGroup } from '@/components/molecules/RowGroup';
import { SearchField } from '@/components/molecules/SearchField';
import { SkeletonRows } from '@/components/molecules/SkeletonRows';
import { SwitchRow } from '@/components/molecules/SwitchRow';
import { CardList } from '@/components/organisms/CardList';
import { Screen } from '@/components/templates/Screen';
import { useProductSearch } from '@/hooks/catalog/useProductSearch';
import { usePublishableProducts, useSetPublished } from '@/hooks/storefront/usePublication';
import { useAction } from '@/hooks/useAction';
import { useFeedback } from '@/hooks/useFeedback';
import { useIsLoadingDocuments } from '@/hooks/useSyncStatus';

import { PublicationRow } from './PublicationRow';

type Products = StoreDocument<'products'>[];

export function StorefrontProductsScreen() {
  const { t } = useTranslation();
  const products = usePublishableProducts();
  const isLoading = useIsLoadingDocuments();
  return (
    <Screen layout="fill" title={t('storefront.settings.products')}>
      {products.length > 0 && <PublicationList products={products} />}
      {products.length === 0 && isLoading && <SkeletonRows />}
      {products.length === 0 && !isLoading && (
        <EmptyState
          icon="tag-outline"
          title={t('storefront.products.emptyTitle')}
          message={t('storefront.products.emptyMessage')}
        />
      )}
    </Screen>
  );
}

function PublicationList({ products }: { products: Products }) {
  const { t } = useTranslation();
  const [query, setQuery] = useState('');
  // Null selects every category, and the empty string selects the uncategorized products.
  const [category, setCategory] = useState<string | null>(null);
  const searchResults = useProductSearch(query);
  const isSearching = query.trim() !== '';

  const categoryProducts = useMemo(
    () =>
      sortByName(products.filter((product) => category === null || product.category === category)),
    [products, category],
  );
  const categoryChoices = useMemo(() => {
    const choices: Choice<string | null>[] = [
      { value: null, label: t('common.all') },
      ...getCategories(products).map((name) => ({ value: name, label: name })),
    ];
    if (products.some((product) => !product.category))
      choices.push({ value: '', label: t('storefront.products.uncategorized') });
    return choices;
  }, [products, t]);

  const groupLabel = t(
    `storefront.products.${category === null ? 'publishAll' : 'publishCategory'}`,
  );
  return (
    <>
      <SearchField placeholder={t('common.searchProduct')} value={query} onChangeText={setQuery} />
      {!isSearching && (
        <ChipBar choices={categoryChoices} value={category} onChange={setCategory} />
      )}
      <CardList
        items={isSearching ? searchResults : categoryProducts}
        getKey={(product) => product.id}
        header={isSearching ? null : <GroupSwitch label={groupLabel} products={categoryProducts} />}
        empty={<EmptyState icon="magnify" title={t('common.noResults')} />}
        renderRow={(product) => <PublicationRow product={product} />}
      />
    </>
  );
}

/** On only while all of `products` are published. Undo restores the ones that it changed. */
function GroupSwitch({ label, products }: { label: string; products: Products }) {
  const { t } = useTranslation();
  const { showToast } = useFeedback();
  const setPublished = useSetPublished();
  const publishedCount = products.filter((product) => product.isPublished).length;

  const undo = useAction(setPublished);
  const toggle = useAction(async (isPublished: boolean) => {
    const productIds = products
      .filter((product) => product.isPublished !== isPublished)
      .map((product) => product.id);
    await setPublished(productIds, isPublished);
    showToast({
      message: t(`storefront.products.${isPublished ? 'published' : 'hidden'}`, {
        count: productIds.length,
      }),
      action: { label: t('common.undo'), onPress: () => undo.run(productIds, !isPublished) },
    });
  });

  return (
    <RowGroup>
      <SwitchRow
        label={label}
        description={t('storefront.settings.productCount', {
          publishedCount,
          totalCount: products.length,
        })}
        value={publishedCount === products.length}
        disabled={toggle.isRunning}
        onChange={toggle.run}
      />
    </RowGroup>
  );
}
