import {
  getStockStatus,
  isInventoryProduct,
  sortByName,
  summarizeInventory,
  type DocumentReader,
  type InventorySummary,
  type StockStatus,
  type StoreDocument,
} from '@marchante/domain';

import type { Workspace } from '../Workspace';

type Product = StoreDocument<'products'>;

/** Keeps the inventory's order and each product's status, so that a sale or a scan recomputes only its own. */
export function createInventoryIndex(workspace: Workspace) {
  const { documents } = workspace;
  let sourceProducts: readonly Product[] = [];
  let sortedProducts: Product[] = [];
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

  /** The current products in the previous order, without those that were renamed or left the inventory. */
  function reusePreviousOrder(): Product[] {
    return sortedProducts.flatMap(({ id, name }) => {
      const product = documents.getDocument('products', id);
      return product?.name === name && isInventoryProduct(product) ? [product] : [];
    });
  }

  workspace.addCleanup(documents.subscribe('stock', invalidateStatuses));
  workspace.addCleanup(documents.subscribe('costVersions', clearStatuses));

  return {
    /** Returns the inventory products by name. `allProducts` is the current `products` collection. */
    listProducts(allProducts: readonly Product[]): Product[] {
      if (allProducts === sourceProducts) return sortedProducts;
      const products = allProducts.filter(isInventoryProduct);
      const reusedProducts = reusePreviousOrder();
      sourceProducts = allProducts;
      sortedProducts =
        reusedProducts.length === products.length ? reusedProducts : sortByName(products);
      return sortedProducts;
    },

    summarizeProducts(products: readonly Product[], reader: DocumentReader): InventorySummary {
      return summarizeInventory(products, (product) => {
        const cachedStatus = statuses.get(product);
        if (cachedStatus) return cachedStatus;
        const status = getStockStatus(product, reader);
        statuses.set(product, status);
        return status;
      });
    },
  };
}
