import { isMeasuredUnit, matchesQuery, type StoreDocument } from '@marchante/domain';
import { useMemo } from 'react';

import { useProductSearch } from './useProductSearch';
import { useSortedProducts } from './useSortedProducts';
import { useDocuments } from '../useDocuments';

type Product = StoreDocument<'products'>;

/** Large, because the chip's filter applies after the search. */
const SEARCH_LIMIT = 1000;

/** A chip of a product list: a fixed selection, or one category. */
export type ProductFilter = 'all' | 'measured' | 'archived' | `category:${string}`;

function matchesFilter(product: Product, filter: ProductFilter): boolean {
  if (product.isArchived) return filter === 'archived';
  if (filter === 'measured') return isMeasuredUnit(product.baseUnit);
  return filter === 'all' || filter === `category:${product.category}`;
}

/** The products of a filter: by name, or best first while there is a query. */
export function useProductList(query: string, filter: ProductFilter) {
  const searchResults = useProductSearch(query, SEARCH_LIMIT);
  const sortedProducts = useSortedProducts();
  const filteredProducts = useMemo(
    () => sortedProducts.filter((product) => matchesFilter(product, filter)),
    [sortedProducts, filter],
  );

  return useMemo(() => {
    if (!query.trim()) return filteredProducts;
    // The search index leaves out archived products.
    return filter === 'archived'
      ? filteredProducts.filter((product) => matchesQuery(product.name, query))
      : searchResults.filter((product) => matchesFilter(product, filter));
  }, [filteredProducts, searchResults, query, filter]);
}

export function useProductCounts() {
  const products = useDocuments('products');
  return useMemo(() => {
    const countProducts = (filter: ProductFilter) =>
      products.filter((product) => matchesFilter(product, filter)).length;
    return {
      all: countProducts('all'),
      measured: countProducts('measured'),
      archived: countProducts('archived'),
    };
  }, [products]);
}
