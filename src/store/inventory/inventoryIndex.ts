import {
  getStockStatus,
  summarizeInventory,
  type CollectionName,
  type StockStatus,
  type StoreDocument,
} from '@marchante/domain';

import { createDerivedIndex } from '../derivedIndex';
import type { Workspace } from '../Workspace';

type Product = StoreDocument<'products'>;

export const FIRST_PAGE_ROW_COUNT = 200;

/** Caches each product's stock status, so that a sale or a scan recomputes only its own. */
export function createInventoryIndex(workspace: Workspace) {
  const { documents } = workspace;
  // A changed product is a new object, which has no entry.
  let statuses = new WeakMap<Product, StockStatus>();

  function getStatus(product: Product): StockStatus {
    const cachedStatus = statuses.get(product);
    if (cachedStatus) return cachedStatus;
    const status = getStockStatus(product, documents);
    statuses.set(product, status);
    return status;
  }

  function invalidateStatuses(
    collection: CollectionName,
    changedIds: readonly string[] | undefined,
  ): void {
    if (collection === 'costVersions' || !changedIds) statuses = new WeakMap();
    else
      for (const productId of changedIds) {
        const product = documents.getDocument('products', productId);
        if (product) statuses.delete(product);
      }
  }

  return createDerivedIndex(workspace, {
    collections: ['products', 'stock', 'costVersions'],
    onChange: invalidateStatuses,
    computeValue: () => ({
      getStatus,
      summary: summarizeInventory(documents.getDocuments('products'), getStatus),
    }),
  });
}
