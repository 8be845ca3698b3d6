import {
  buildNewCost,
  buildProductUpdates,
  repricePresentations,
  type Cents,
  type ProductDetails,
  type StoreDocument,
} from '@marchante/domain';

import { submitProductChanges } from '@/store/catalog/submitProductChanges';

import { useWorkspace } from '../appContext';

type Product = StoreDocument<'products'>;

export function useProductActions() {
  const workspace = useWorkspace();

  /** Compares `fields` with the current products, since an Undo holds older copies. */
  function updateProducts(products: readonly Product[], fields: Partial<ProductDetails>) {
    const changes = products.flatMap((product) =>
      buildProductUpdates(
        workspace.documents.getDocument('products', product.id) ?? product,
        fields,
      ),
    );
    return submitProductChanges(workspace, changes);
  }

  return {
    archiveProducts: (products: readonly Product[]) =>
      updateProducts(products, { isArchived: true }),
    restoreProducts: (products: readonly Product[]) =>
      updateProducts(products, { isArchived: false }),
    setPrice: (product: Product, priceCents: Cents) =>
      updateProducts([product], { presentations: repricePresentations(product, priceCents) }),
    /** `costCents` is per base unit. */
    setCost: (product: Product, costCents: Cents) =>
      submitProductChanges(
        workspace,
        buildProductUpdates(
          product,
          {},
          buildNewCost(costCents, workspace.services.device.createId),
        ),
      ),
    /** Undoes `setPrice`, given the same `product`. */
    restorePrices: (product: Product) =>
      updateProducts([product], { presentations: product.presentations }),
  };
}
