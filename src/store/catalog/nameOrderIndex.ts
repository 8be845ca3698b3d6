import { sortByName, type StoreDocument } from '@marchante/domain';

import { createDerivedIndex } from '../derivedIndex';
import type { Workspace } from '../Workspace';

type Product = StoreDocument<'products'>;

/**
 * Every product by name, archived ones included. It sorts again only after a
 * product is added or renamed, so that a price change or a receipt does not.
 */
export function createNameOrderIndex(workspace: Workspace) {
  const { documents } = workspace;
  let sortedProducts: Product[] = [];

  /** The current products in the previous order, without those that were renamed or removed. */
  function reusePreviousOrder(): Product[] {
    return sortedProducts.flatMap(({ id, name }) => {
      const product = documents.getDocument('products', id);
      return product?.name === name ? [product] : [];
    });
  }

  return createDerivedIndex(workspace, {
    collections: ['products'],
    computeValue() {
      const products = documents.getDocuments('products');
      const reusedProducts = reusePreviousOrder();
      sortedProducts =
        reusedProducts.length === products.length ? reusedProducts : sortByName(products);
      return sortedProducts;
    },
  });
}
