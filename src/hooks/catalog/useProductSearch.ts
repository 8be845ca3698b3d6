import { matchesQuery, type StoreDocument } from '@marchante/domain';
import { useMemo } from 'react';

import { useDocuments } from '../useDocuments';

const MAX_RESULT_COUNT = 50;

/** The unarchived products that match `query`, best first. Empty for a blank query. */
export function useProductSearch(query: string): StoreDocument<'products'>[] {
  const products = useDocuments('products');
  return useMemo(
    () =>
      query.trim()
        ? products
            .filter((product) => !product.isArchived && matchesQuery(product.name, query))
            .slice(0, MAX_RESULT_COUNT)
        : [],
    [products, query],
  );
}
