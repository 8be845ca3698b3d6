import { isInventoryProduct, sortFirstByName, type StockLevel } from '@marchante/domain';
import { useMemo, useState } from 'react';

import { createInventoryIndex, FIRST_PAGE_ROW_COUNT } from '@/store/inventory/inventoryIndex';

import { useWorkspace } from '../appContext';
import { useProductSearch } from '../catalog/useProductSearch';
import { useSortedProducts } from '../catalog/useSortedProducts';
import { useDocuments } from '../useDocuments';
import { useDocumentReader } from './useDocumentReader';

export type InventoryFilter = 'all' | Exclude<StockLevel, 'normal'>;

const SUMMARY_COLLECTIONS = ['stock', 'costVersions'] as const;
const SEARCH_RESULT_COUNT = 300;

/** The unarchived products that track stock, by name. */
export function useInventoryProducts() {
  const products = useSortedProducts();
  return useMemo(() => products.filter(isInventoryProduct), [products]);
}

/** Without a query, `products` is the start of the list by name, and `loadMore` doubles it. */
export function useInventoryList(query: string, filter: InventoryFilter) {
  const index = useWorkspace().getSingleton(createInventoryIndex);
  const catalog = useDocuments('products');
  const matches = useProductSearch(query, SEARCH_RESULT_COUNT);
  const documents = useDocumentReader(SUMMARY_COLLECTIONS);
  const [minRowCount, setMinRowCount] = useState(FIRST_PAGE_ROW_COUNT);
  const isSearching = query.trim() !== '';

  const summary = useMemo(
    () => index.summarizeProducts(catalog, documents),
    [index, catalog, documents],
  );

  const source = isSearching ? matches : catalog;
  const candidates = useMemo(() => source.filter(isInventoryProduct), [source]);
  const filteredProducts = useMemo(
    () =>
      filter === 'all'
        ? candidates
        : candidates.filter((product) => index.getStatus(product, documents).level === filter),
    [index, candidates, filter, documents],
  );
  const products = useMemo(
    () => (isSearching ? filteredProducts : sortFirstByName(filteredProducts, minRowCount)),
    [isSearching, filteredProducts, minRowCount],
  );

  function loadMore(): void {
    if (products.length < filteredProducts.length) setMinRowCount(2 * products.length);
  }

  const isEmpty = Object.values(summary.countsByLevel).every((count) => count === 0);
  return { products, summary, isEmpty, loadMore };
}
