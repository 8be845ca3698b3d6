import { getStockStatus, isInventoryProduct, type StockLevel } from '@marchante/domain';
import { useMemo } from 'react';

import { createInventoryIndex } from '@/store/inventory/inventoryIndex';

import { useWorkspace } from '../appContext';
import { useProductSearch } from '../catalog/useProductSearch';
import { useDocuments } from '../useDocuments';
import { useDocumentReader } from './useDocumentReader';

export type InventoryFilter = 'all' | Exclude<StockLevel, 'normal'>;

const SUMMARY_COLLECTIONS = ['stock', 'costVersions'] as const;
const SEARCH_RESULT_COUNT = 300;

/** The unarchived products that track stock, by name. */
export function useInventoryProducts() {
  return useWorkspace().getSingleton(createInventoryIndex).listProducts(useDocuments('products'));
}

export function useInventoryList(query: string, filter: InventoryFilter) {
  const index = useWorkspace().getSingleton(createInventoryIndex);
  const allProducts = useInventoryProducts();
  const matches = useProductSearch(query, SEARCH_RESULT_COUNT);
  const documents = useDocumentReader(SUMMARY_COLLECTIONS);
  const summary = useMemo(
    () => index.summarizeProducts(allProducts, documents),
    [index, allProducts, documents],
  );

  function getVisibleProducts() {
    if (!query.trim()) return filter === 'all' ? allProducts : summary.productsByLevel[filter];
    return matches.filter(
      (product) =>
        isInventoryProduct(product) &&
        (filter === 'all' || filter === getStockStatus(product, documents).level),
    );
  }

  return { products: getVisibleProducts(), productCount: allProducts.length, summary };
}
