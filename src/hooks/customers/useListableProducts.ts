import { acceptsListPrice, sortByName, type StoreDocument } from '@marchante/domain';
import { useMemo } from 'react';

import { useProductSearch } from '../catalog/useProductSearch';
import { useDocuments } from '../useDocuments';

/** The products that a price list can price, in order of name, and those of them that match `query`. */
export function useListableProducts(
  query: string,
): Record<'products' | 'matches', StoreDocument<'products'>[]> {
  const allProducts = useDocuments('products');
  const searchResults = useProductSearch(query);
  const products = useMemo(() => sortByName(allProducts.filter(acceptsListPrice)), [allProducts]);
  return { products, matches: query.trim() ? searchResults.filter(acceptsListPrice) : products };
}
