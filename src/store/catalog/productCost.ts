import type { Cents, StoreDocument } from '@marchante/domain';

import type { Workspace } from '../Workspace';

/** The cost per base unit. Null when the product has none, or the member may not read costs. */
export function getProductCost(
  { documents }: Workspace,
  { costVersionId }: StoreDocument<'products'>,
): Cents | null {
  return costVersionId
    ? (documents.getDocument('costVersions', costVersionId)?.costCents ?? null)
    : null;
}
