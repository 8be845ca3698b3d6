import { getPricingCost, type Cents } from '@marchante/domain';

import { useDocument } from '../useDocuments';

/** What a base unit's price must cover. Undefined when the cost is unknown or hidden from the member. */
export function usePricingCost(productId: string | undefined): Cents | undefined {
  const cost = useDocument('costVersions', useDocument('products', productId)?.costVersionId);
  return cost && getPricingCost(cost);
}
