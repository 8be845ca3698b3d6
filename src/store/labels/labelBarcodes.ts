import {
  createBarcodeGenerator,
  getAllBarcodes,
  getDefaultPresentation,
  listLabelBarcodes,
  MAX_BATCH_BARCODE_COUNT,
  splitIntoChunks,
  type StoreDocument,
} from '@marchante/domain';

import { createBarcodeIndex } from '../catalog/barcodeIndex';
import type { Workspace } from '../Workspace';

type Product = StoreDocument<'products'>;

/** The code for the product's label: one whose scan sells this product at the label's price. */
export function findLabelBarcode(workspace: Workspace, product: Product): string | undefined {
  const findByBarcode = workspace.readIndex(createBarcodeIndex);
  return listLabelBarcodes(product).find((barcode) => {
    const match = findByBarcode(barcode);
    return (
      match?.product.id === product.id &&
      match.presentation.id === getDefaultPresentation(product).id
    );
  });
}

/** Saves an in-store barcode for each of `products` that has no code for its label. It works offline. */
export async function addMissingBarcodes(
  workspace: Workspace,
  products: readonly Product[],
): Promise<void> {
  const uncodedProducts = products.filter((product) => !findLabelBarcode(workspace, product));
  if (uncodedProducts.length === 0) return;

  // An archived product keeps its codes, since it can be restored.
  const usedBarcodes = workspace.documents.getDocuments('products').flatMap(getAllBarcodes);
  const generateBarcode = createBarcodeGenerator(workspace.getPhoneLetter(), usedBarcodes);
  for (const batch of splitIntoChunks(uncodedProducts, MAX_BATCH_BARCODE_COUNT))
    await workspace.submit('barcodeBatch.create', workspace.services.device.createId(), {
      additions: batch.map(({ id }) => ({ productId: id, barcode: generateBarcode(id) })),
    });
}
