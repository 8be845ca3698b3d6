import type { DocumentReader } from '../documents/types';
import type { ReviewReason } from '../shapes/account';

/** A product is missing when the server rejected its creation. */
export function getMissingProductReasons(
  productIds: readonly string[],
  documents: DocumentReader,
): ReviewReason[] {
  const missingIds = productIds.filter((id) => !documents.getDocument('products', id));
  return missingIds.length > 0 ? ['missing_product'] : [];
}
