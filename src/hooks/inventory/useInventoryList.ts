import { isInventoryProduct, sortFirstByName, type StockLevel } from '@marchante/domain';
import { useIsFocused } from '@react-navigation/native';
import { useMemo, useState } from 'react';

import { createInventoryIndex, FIRST_PAGE_ROW_COUNT } from '@/store/inventory/inventoryIndex';

import { useProductSearch } from '../catalog/useProductSearch';
import { useSortedProducts } from '../catalog/useSortedProducts';
import { useDocuments } from '../useDocuments';
import { useIndex } from '../useIndex';

export type InventoryFilter = 'all' | Exclude<StockLevel, 'normal'>;

const SEARCH_RESULT_COUNT = 300;

/** The unarchived products that track stock, by name. */
export function useInventoryProducts() {
  const products = useSortedProducts();
  return useMemo(() => products.filter(isInventoryProduct), [products]);
}

/** Without a query, `products` is the start of the list by name, and `loadMore` doubles it. */
export function useInventoryList(query: string, filter: InventoryFilter) {
  const index = useIndex(createInventoryIndex, { isFollowing: useIsFocused() });
  const { summary } = index;
  const catalog = useDocuments('products');
  const matches = useProductSearch(query, SEARCH_RESULT_COUNT);
  const [minRowCount, setMinRowCount] = useState(FIRST_PAGE_ROW_COUNT);
  const isSearching = query.trim() !== '';

  const source = isSearching ? matches : catalog;
  const candidates = useMemo(() => source.filter(isInventoryProduct), [source]);
  const filteredProducts = useMemo(
    () =>
      filter === 'all'
        ? candidates
        : candidates.filter((product) => index.getStatus(product).level === filter),
    [index, candidates, filter],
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
