import {
  AppError,
  buildProductUpdates,
  getAllBarcodes,
  repricePresentations,
  type Cents,
  type ProductDetails,
  type StoreDocument,
} from '@marchante/domain';

import { submitProductChanges } from '@/store/catalog/submitProductChanges';

import { useBarcodeLookup } from './useBarcodeLookup';
import { useScaleCodeLookup } from './useScaleCodeLookup';
import { useWorkspace } from '../appContext';

type Product = StoreDocument<'products'>;

export function useProductActions() {
  const workspace = useWorkspace();
  const findByBarcode = useBarcodeLookup();
  const findByScaleCode = useScaleCodeLookup();

  function assertCodesAreFree(product: Product): void {
    const { id, scaleCode } = product;
    function assertNoOtherOwner(code: string | number, owner: Product | undefined): void {
      if (owner && owner.id !== id)
        throw new AppError('barcode_in_use', { parameters: { barcode: code, name: owner.name } });
    }
    for (const barcode of getAllBarcodes(product))
      assertNoOtherOwner(barcode, findByBarcode(barcode)?.product);
    if (scaleCode !== null) assertNoOtherOwner(scaleCode, findByScaleCode(scaleCode));
  }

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
    async restoreProducts(products: readonly Product[]) {
      products.forEach(assertCodesAreFree);
      await updateProducts(products, { isArchived: false });
    },
    setPrice: (product: Product, priceCents: Cents) =>
      updateProducts([product], { presentations: repricePresentations(product, priceCents) }),
    /** Undoes `setPrice`, given the same `product`. */
    restorePrices: (product: Product) =>
      updateProducts([product], { presentations: product.presentations }),
  };
}
