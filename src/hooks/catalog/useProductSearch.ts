import {
  getProductChoices,
  SEARCH_RESULT_LIMIT,
  type ProductChoice,
  type StoreDocument,
} from '@marchante/domain';
import { useMemo } from 'react';

import { createSearchIndex } from '@/store/catalog/searchIndex';

import { useIndex } from '../useIndex';

/** The unarchived products that match `query`, best first. A blank query matches nothing. */
export function useProductSearch(
  query: string,
  limit = SEARCH_RESULT_LIMIT,
): StoreDocument<'products'>[] {
  const hasQuery = query.trim() !== '';
  const index = useIndex(createSearchIndex, { isFollowing: hasQuery });
  const search = hasQuery ? index : undefined;
  return useMemo(() => search?.searchProducts(query, limit) ?? [], [search, query, limit]);
}

/** The results of `query`, best first, with one result for a model. */
export function useSearchResults(query: string): ProductChoice[] {
  const products = useProductSearch(query);
  return useMemo(() => getProductChoices(products), [products]);
}
