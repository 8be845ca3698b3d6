import {
  getProductTargetKeys,
  getTargetKey,
  matchesQuery,
  type PromotionTarget,
  type StoreDocument,
} from '@marchante/domain';
import { useState } from 'react';

import { EmptyState } from '@/components/molecules/EmptyState';
import { ListRow } from '@/components/molecules/ListRow';
import { NoResults } from '@/components/molecules/NoResults';
import { RowGroup } from '@/components/molecules/RowGroup';
import { SearchField } from '@/components/molecules/SearchField';
import { Sheet } from '@/components/organisms/Sheet';
import { useCategories } from '@/hooks/catalog/useCategories';
import { useProductSearch } from '@/hooks/catalog/useProductSearch';
import { useTargetDescription } from '@/hooks/pricing/useTargetDescription';
import { useTranslation } from '@/i18n/useTranslation';

import { TargetPicture } from './TargetPicture';
import { formatProductPrice } from '../checkout/formatUnitPrice';

const MAX_CATEGORY_COUNT = 40;

interface TargetSheetProps {
  onSelect(target: PromotionTarget): void;
  onClose(): void;
}

/** Each product that can take a promotion, with its model before its first variant. */
function listProductTargets(products: readonly StoreDocument<'products'>[]): PromotionTarget[] {
  const targets = products
    .filter((product) => getProductTargetKeys(product).length > 0)
    .flatMap(({ id, variant }): PromotionTarget[] => [
      ...(variant ? [{ type: 'model', groupId: variant.groupId } as const] : []),
      { type: 'product', productId: id },
    ]);
  return [...new Map(targets.map((target) => [getTargetKey(target), target])).values()];
}

/** Picks a product, a model or a category. */
export function TargetSheet({ onSelect, onClose }: TargetSheetProps) {
  const { t } = useTranslation();
  const [query, setQuery] = useState('');
  const categories = useCategories().filter((category) => matchesQuery(category, query));
  const products = useProductSearch(query);
  const describeTarget = useTargetDescription();
  const targets: PromotionTarget[] = [
    ...categories
      .slice(0, MAX_CATEGORY_COUNT)
      .map((category) => ({ type: 'category', category }) as const),
    ...listProductTargets(products),
  ];

  return (
    <Sheet title={t('pricing.target.title')} onClose={onClose} isTall>
      <SearchField
        autoFocus
        placeholder={t('pricing.target.search')}
        value={query}
        onChangeText={setQuery}
      />
      {targets.length === 0 &&
        (query.trim() ? (
          <NoResults />
        ) : (
          <EmptyState icon="magnify" title={t('common.searchProductHint')} />
        ))}
      <RowGroup>
        {targets.map((target) => {
          const { name, product } = describeTarget(target);
          return (
            <ListRow
              key={getTargetKey(target)}
              title={name}
              subtitle={
                target.type === 'product'
                  ? product && formatProductPrice(t, product)
                  : t(`pricing.target.types.${target.type}`)
              }
              leading={<TargetPicture target={target} product={product} />}
              onPress={() => onSelect(target)}
            />
          );
        })}
      </RowGroup>
    </Sheet>
  );
}
