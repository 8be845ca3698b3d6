import { SEARCH_RESULT_LIMIT, type StoreDocument } from '@marchante/domain';
import { useMemo } from 'react';
import { useStore } from 'zustand';

import { createProductSearch } from '@/store/catalog/productSearch';

import { useWorkspace } from '../appContext';

/** The unarchived products that match `query`, best first. A blank query matches nothing. */
export function useProductSearch(
  query: string,
  limit = SEARCH_RESULT_LIMIT,
): StoreDocument<'products'>[] {
  const searchProducts = useStore(useWorkspace().getSingleton(createProductSearch), (state) =>
    query.trim() ? state.searchProducts : undefined,
  );
  return useMemo(() => searchProducts?.(query, limit) ?? [], [searchProducts, query, limit]);
}
