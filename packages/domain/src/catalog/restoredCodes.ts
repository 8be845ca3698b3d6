import { getAllBarcodes } from './productLists';
import { getBarcodeCandidates } from '../core/barcode';
import { AppError } from '../core/errors';
import type { DocumentReader, StoreDocument } from '../documents/types';
import type { ProductDetails } from '../shapes/product';

type Product = StoreDocument<'products'>;

/** Barcodes are strings and scale codes are numbers, so the two never collide. */
export type ProductCode = string | number;

export const getProductCodes = (product: ProductDetails): ProductCode[] =>
  product.scaleCode === null
    ? getAllBarcodes(product)
    : [...getAllBarcodes(product), product.scaleCode];

/**
 * Refuses to restore an archived product whose barcode or scale code another product has taken since.
 * `editedProducts` are the products as one item leaves them. Only a restore reads the whole catalog.
 */
export function getRestoredCodeRejection(
  editedProducts: readonly Product[],
  documents: DocumentReader,
): AppError | undefined {
  const restoredProducts = editedProducts.filter(
    ({ id, isArchived }) => !isArchived && documents.getDocument('products', id)?.isArchived,
  );
  if (restoredProducts.length === 0) return undefined;

  const editedIds = new Set(editedProducts.map(({ id }) => id));
  const ownersByCode = new Map(
    documents
      .getDocumentsCreatedAfter('products', -Infinity)
      .filter(({ id, isArchived }) => !isArchived && !editedIds.has(id))
      .flatMap((product) => getProductCodes(product).map((code) => [code, product] as const)),
  );
  for (const code of restoredProducts.flatMap(getProductCodes)) {
    const readings = typeof code === 'string' ? getBarcodeCandidates(code) : [code];
    const owner = readings.map((reading) => ownersByCode.get(reading)).find(Boolean);
    if (owner)
      return new AppError('barcode_in_use', { parameters: { barcode: code, name: owner.name } });
  }
  return undefined;
}
