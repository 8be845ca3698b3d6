import { sortByName, type StoreDocument } from '@marchante/domain';

import type { Workspace } from '../Workspace';

type Product = StoreDocument<'products'>;

/**
 * Returns a function that orders the current `products` collection by name. It sorts again only after a
 * product is added or renamed, so that a price change or a receipt does not.
 */
export function createProductSorter({ documents }: Workspace) {
  let sourceProducts: readonly Product[] = [];
  let sortedProducts: Product[] = [];

  /** The current products in the previous order, without those that were renamed or removed. */
  function reusePreviousOrder(): Product[] {
    return sortedProducts.flatMap(({ id, name }) => {
      const product = documents.getDocument('products', id);
      return product?.name === name ? [product] : [];
    });
  }

  return (products: readonly Product[]): Product[] => {
    if (products === sourceProducts) return sortedProducts;
    const reusedProducts = reusePreviousOrder();
    sourceProducts = products;
    sortedProducts =
      reusedProducts.length === products.length ? reusedProducts : sortByName(products);
    return sortedProducts;
  };
}
