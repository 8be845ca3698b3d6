import type { StoreDocument } from '@marchante/domain';
import { useState } from 'react';

import { Button } from '@/components/atoms/Button';
import { Row } from '@/components/atoms/Stack';
import { EmptyState } from '@/components/molecules/EmptyState';
import { NoResults } from '@/components/molecules/NoResults';
import { SearchField } from '@/components/molecules/SearchField';
import { Section } from '@/components/molecules/Section';
import { SkeletonRows } from '@/components/molecules/SkeletonRows';
import { CardList } from '@/components/organisms/CardList';
import { Screen } from '@/components/templates/Screen';
import {
  useProductCounts,
  useProductList,
  type ProductFilter,
} from '@/hooks/catalog/useProductList';
import { useSetPublished } from '@/hooks/storefront/usePublication';
import { useAction } from '@/hooks/useAction';
import { useFeedback } from '@/hooks/useFeedback';
import { useIsLoadingDocuments } from '@/hooks/useSyncStatus';
import { useTranslation } from '@/i18n/useTranslation';

import { PublicationRow } from './PublicationRow';
import { ProductFilterBar } from '../catalog/ProductFilterBar';

export function StorefrontProductsScreen() {
  const { t } = useTranslation();
  const hasProducts = useProductCounts().all > 0;
  const isLoading = useIsLoadingDocuments();
  return (
    <Screen layout="fill" title={t('storefront.settings.products')}>
      {hasProducts && <PublicationList />}
      {!hasProducts && isLoading && <SkeletonRows />}
      {!hasProducts && !isLoading && (
        <EmptyState
          icon="tag-outline"
          title={t('storefront.products.emptyTitle')}
          message={t('storefront.products.emptyMessage')}
        />
      )}
    </Screen>
  );
}

function PublicationList() {
  const { t } = useTranslation();
  const [query, setQuery] = useState('');
  const [filter, setFilter] = useState<ProductFilter>('all');
  const products = useProductList(query, filter);
  return (
    <>
      <SearchField placeholder={t('common.searchProduct')} value={query} onChangeText={setQuery} />
      <ProductFilterBar
        leading={[{ value: 'all', label: t('common.all') }]}
        value={filter}
        onChange={setFilter}
      />
      <CardList
        items={products}
        getKey={(product) => product.id}
        header={query.trim() ? null : <GroupActions products={products} />}
        empty={<NoResults />}
        renderRow={(product) => <PublicationRow product={product} />}
      />
    </>
  );
}

/** Publishes or hides all of `products`. Undo restores only the ones that changed. */
function GroupActions({ products }: { products: StoreDocument<'products'>[] }) {
  const { t } = useTranslation();
  const { showToast } = useFeedback();
  const setPublished = useSetPublished();
  const publishedCount = products.filter((product) => product.isPublished).length;
  const hiddenCount = products.length - publishedCount;

  const undo = useAction(setPublished);
  const setAllPublished = useAction(async (isPublished: boolean) => {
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
    <Section
      title={t('storefront.products.publishedCount', {
        publishedCount,
        totalCount: products.length,
      })}
    >
      <Row align="stretch">
        <Button
          fill
          variant="secondary"
          label={t('storefront.products.publishAll')}
          disabled={hiddenCount === 0 || setAllPublished.isRunning}
          onPress={() => setAllPublished.run(true)}
        />
        <Button
          fill
          variant="secondary"
          label={t('storefront.products.hideAll')}
          disabled={publishedCount === 0 || setAllPublished.isRunning}
          onPress={() => setAllPublished.run(false)}
        />
      </Row>
    </Section>
  );
}
