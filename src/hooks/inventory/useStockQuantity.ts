import { getKnownQuantity, type Milli } from '@marchante/domain';

import { useDocument } from '../useDocuments';

/** Undefined until someone has entered a quantity for the product. */
export function useStockQuantity(productId: string | null): Milli | undefined {
  return getKnownQuantity(useDocument('stock', productId));
}
