import { hasFeature } from '../access/plans';
import type { Cents } from '../core/units';
import type { DocumentReader } from '../documents/types';
import { PROFILE_ID } from '../shapes/account';
import type { IdentifiedPresentation } from '../shapes/product';

export const getListPriceId = (priceListId: string, productId: string) =>
  `${priceListId}_${productId}`;

/** The price on the customer's list when the plan has price lists, otherwise the presentation's. */
export function getUnitPrice(
  {
    productId,
    presentation,
    customerId,
  }: { productId: string; presentation: IdentifiedPresentation; customerId: string | null },
  documents: DocumentReader,
): Cents {
  const priceListId = customerId && documents.getDocument('customers', customerId)?.priceListId;
  const plan = documents.getDocument('profile', PROFILE_ID)?.plan ?? 'free';
  if (
    !priceListId ||
    !hasFeature(plan, 'priceLists') ||
    !documents.getDocument('priceLists', priceListId)
  )
    return presentation.priceCents;
  const listPrice = documents.getDocument('listPrices', getListPriceId(priceListId, productId));
  return listPrice?.pricesCents[presentation.id] ?? presentation.priceCents;
}
