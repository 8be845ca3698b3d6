import {
  getBarcodeCandidates,
  getPresentations,
  type IdentifiedPresentation,
  type StoreDocument,
} from '@marchante/domain';

import type { Workspace } from '../Workspace';

export interface BarcodeMatch {
  product: StoreDocument<'products'>;
  /** The presentation that has the barcode, or the default one for a barcode of the product itself. */
  presentation: IdentifiedPresentation;
}

/** Finds unarchived products by barcode in constant time, and follows the catalog's changes. */
export function createBarcodeIndex(workspace: Workspace) {
  const { documents } = workspace;
  // Entries are only added. A lookup checks each candidate against the current product.
  const productIdsByBarcode = new Map<string, string[]>();

  function addBarcode(barcode: string, productId: string): void {
    const productIds = productIdsByBarcode.get(barcode);
    if (!productIds) productIdsByBarcode.set(barcode, [productId]);
    else if (!productIds.includes(productId)) productIds.push(productId);
  }

  function addProduct(product: StoreDocument<'products'> | undefined): void {
    if (!product) return;
    for (const barcode of product.barcodes) addBarcode(barcode, product.id);
    for (const { barcode } of Object.values(product.presentations))
      if (barcode) addBarcode(barcode, product.id);
  }

  function addProducts(productIds: readonly string[] | undefined): void {
    if (productIds) for (const id of productIds) addProduct(documents.getDocument('products', id));
    else documents.getDocuments('products').forEach(addProduct);
  }

  function matchProduct(productId: string, barcode: string): BarcodeMatch[] {
    const product = documents.getDocument('products', productId);
    if (!product || product.isArchived) return [];
    const presentations = getPresentations(product);
    const presentation = presentations.find((candidate) => candidate.barcode === barcode);
    if (presentation) return [{ product, presentation }];
    return product.barcodes.includes(barcode) ? [{ product, presentation: presentations[0] }] : [];
  }

  addProducts(undefined);
  workspace.addCleanup(documents.subscribe('products', addProducts));

  return {
    findByBarcode(text: string): BarcodeMatch | undefined {
      return getBarcodeCandidates(text).flatMap((barcode) =>
        (productIdsByBarcode.get(barcode) ?? []).flatMap((productId) =>
          matchProduct(productId, barcode),
        ),
      )[0];
    },
  };
}
