import {
  getAllBarcodes,
  getBarcodeCandidates,
  getPresentations,
  type IdentifiedPresentation,
  type StoreDocument,
} from '@marchante/domain';

import { createProductLookup } from './productIndex';
import { createDerivedIndex } from '../derivedIndex';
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

/** Its value finds an unarchived product by barcode in constant time, always in the current catalog. */
export function createBarcodeIndex(workspace: Workspace) {
  const findProducts = createProductLookup(workspace, getAllBarcodes);
  const findByBarcode = (text: string): BarcodeMatch | undefined =>
    getBarcodeCandidates(text).flatMap((barcode) =>
      findProducts(barcode).map((product) => buildMatch(product, barcode)),
    )[0];
  return createDerivedIndex(workspace, { computeValue: () => findByBarcode });
}
