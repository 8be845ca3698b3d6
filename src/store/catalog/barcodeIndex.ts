import {
  getAllBarcodes,
  getBarcodeCandidates,
  getPresentations,
  type IdentifiedPresentation,
  type StoreDocument,
} from '@marchante/domain';

import { createProductIndex } from './productIndex';
import type { Workspace } from '../Workspace';

export interface BarcodeMatch {
  product: StoreDocument<'products'>;
  /** The presentation that has the barcode, or the default one for a barcode of the product itself. */
  presentation: IdentifiedPresentation;
}

function buildMatch(product: StoreDocument<'products'>, barcode: string): BarcodeMatch {
  const presentations = getPresentations(product);
  const presentation = presentations.find((candidate) => candidate.barcode === barcode);
  return { product, presentation: presentation ?? presentations[0] };
}

/** Finds unarchived products by barcode in constant time, and follows the catalog's changes. */
export function createBarcodeIndex(workspace: Workspace) {
  const findProducts = createProductIndex(workspace, getAllBarcodes);
  return {
    findByBarcode(text: string): BarcodeMatch | undefined {
      return getBarcodeCandidates(text).flatMap((barcode) =>
        findProducts(barcode).map((product) => buildMatch(product, barcode)),
      )[0];
    },
  };
}
