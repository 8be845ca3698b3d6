import {
  getAllBarcodes,
  getBarcodeCandidates,
  parseScaleLabel,
  type StoreDocument,
} from '@marchante/domain';

import { createDerivedIndex } from '../derivedIndex';
import type { Workspace } from '../Workspace';

type Product = StoreDocument<'products'>;

/** Its value finds the archived product of a barcode or a scale label. Only an unknown code reads it. */
export function createArchivedProductIndex(workspace: Workspace) {
  return createDerivedIndex(workspace, {
    collections: ['products'],
    computeValue() {
      const products = workspace.documents
        .getDocuments('products')
        .filter((product) => product.isArchived);

      return (text: string): Product | undefined => {
        const barcodes = getBarcodeCandidates(text);
        const label = parseScaleLabel(text, workspace.getProfile().scaleLabelLayout);
        return products.find(
          (product) =>
            product.scaleCode === label?.itemCode ||
            getAllBarcodes(product).some((barcode) => barcodes.includes(barcode)),
        );
      };
    },
  });
}
