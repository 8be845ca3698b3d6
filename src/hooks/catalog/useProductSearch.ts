import {
  formatSharedName,
  getProductChoices,
  SEARCH_RESULT_LIMIT,
  type ProductChoice,
  type StoreDocument,
} from '@marchante/domain';
import { useMemo } from 'react';

import { createSearchIndex } from '@/store/catalog/searchIndex';

import { useVariantLookup } from './useVariantLookup';
import { useIndex } from '../useIndex';

/**
 * The unarchived products that match `query`, best first, for a list in which each variant has its own figure.
 * A blank query matches nothing.
 */
export function useProductSearch(
  query: string,
  limit = SEARCH_RESULT_LIMIT,
): StoreDocument<'products'>[] {
  const hasQuery = query.trim() !== '';
  const index = useIndex(createSearchIndex, { isFollowing: hasQuery });
  const search = hasQuery ? index : undefined;
  return useMemo(() => search?.searchProducts(query, limit) ?? [], [search, query, limit]);
}

/** One choice for each model among `matches`, named after the size or colour to which the query narrowed it. */
export function useMatchChoices(matches: readonly StoreDocument<'products'>[]): ProductChoice[] {
  const findVariants = useVariantLookup();
  return useMemo(
    () =>
      getProductChoices(matches).map((choice) => {
        const { name, products, variantGroupId } = choice;
        const isNarrowed = variantGroupId && products.length < findVariants(variantGroupId).length;
        return isNarrowed ? { ...choice, name: formatSharedName(name, products) } : choice;
      }),
    [matches, findVariants],
  );
}

/** The results of `query`, best first, with one result for a model. */
export const useSearchResults = (query: string) => useMatchChoices(useProductSearch(query));
