import {
  createCategoryMatcher,
  isMeasuredUnit,
  ProductSearchIndex,
  type StoreDocument,
} from '@marchante/domain';
import { useMemo } from 'react';

import { useProductSearch } from './useProductSearch';
import { useSortedProducts } from './useSortedProducts';
import { useDocuments } from '../useDocuments';

type Product = StoreDocument<'products'>;

/** Large, because the chip's filter applies after the search. */
const SEARCH_LIMIT = 1000;

/** A chip of a product list: a fixed selection, or one category. */
export type ProductFilter = 'all' | 'measured' | 'archived' | `category:${string}`;

const CATEGORY_PREFIX = 'category:';

function createProductMatcher(filter: ProductFilter): (product: Product) => boolean {
  if (filter === 'all') return ({ isArchived }) => !isArchived;
  if (filter === 'archived') return ({ isArchived }) => isArchived;
  if (filter === 'measured')
    return ({ isArchived, baseUnit }) => !isArchived && isMeasuredUnit(baseUnit);
  const isInCategory = createCategoryMatcher(filter.slice(CATEGORY_PREFIX.length));
  return (product) => !product.isArchived && isInCategory(product);
}

/** The products of a filter: by name, or best first while there is a query. */
export function useProductList(query: string, filter: ProductFilter) {
  const searchResults = useProductSearch(query, SEARCH_LIMIT);
  const sortedProducts = useSortedProducts();
  const filteredProducts = useMemo(
    () => sortedProducts.filter(createProductMatcher(filter)),
    [sortedProducts, filter],
  );
  // The shared index leaves out archived products.
  const isSearchingArchive = filter === 'archived' && query.trim() !== '';
  const archiveIndex = useMemo(
    () => (isSearchingArchive ? new ProductSearchIndex(filteredProducts) : undefined),
    [isSearchingArchive, filteredProducts],
  );

  return useMemo(() => {
    if (!query.trim()) return filteredProducts;
    return (
      archiveIndex?.searchProducts(query, SEARCH_LIMIT) ??
      searchResults.filter(createProductMatcher(filter))
    );
  }, [filteredProducts, archiveIndex, searchResults, query, filter]);
}

export function useProductCounts() {
  const products = useDocuments('products');
  return useMemo(() => {
    const countProducts = (filter: ProductFilter) =>
      products.filter(createProductMatcher(filter)).length;
    return {
      all: countProducts('all'),
      measured: countProducts('measured'),
      archived: countProducts('archived'),
    };
  }, [products]);
}
