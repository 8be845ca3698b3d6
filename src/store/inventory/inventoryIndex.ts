import {
  getStockStatus,
  summarizeInventory,
  type DocumentReader,
  type InventorySummary,
  type StockStatus,
  type StoreDocument,
} from '@marchante/domain';

import type { Workspace } from '../Workspace';

type Product = StoreDocument<'products'>;

export const FIRST_PAGE_ROW_COUNT = 200;

/** Caches each product's stock status, so that a sale or a scan recomputes only its own. */
export function createInventoryIndex(workspace: Workspace) {
  const { documents } = workspace;
  // A changed product is a new object, which has no entry.
  let statuses = new WeakMap<Product, StockStatus>();

  function clearStatuses(): void {
    statuses = new WeakMap();
  }

  function invalidateStatuses(productIds: readonly string[] | undefined): void {
    if (!productIds) return clearStatuses();
    for (const productId of productIds) {
      const product = documents.getDocument('products', productId);
      if (product) statuses.delete(product);
    }
  }

  workspace.addCleanup(documents.subscribe('stock', invalidateStatuses));
  workspace.addCleanup(documents.subscribe('costVersions', clearStatuses));

  return {
    getStatus(product: Product, reader: DocumentReader): StockStatus {
      const cachedStatus = statuses.get(product);
      if (cachedStatus) return cachedStatus;
      const status = getStockStatus(product, reader);
      statuses.set(product, status);
      return status;
    },
    /** Pass the collection unsorted: reading documents in their stored order is faster. */
    summarizeProducts(products: readonly Product[], reader: DocumentReader): InventorySummary {
      return summarizeInventory(products, (product) => this.getStatus(product, reader));
    },
  };
}
