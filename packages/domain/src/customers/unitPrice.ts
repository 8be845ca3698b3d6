import { hasFeature } from '../access/plans';
import type { Cents } from '../core/units';
import type { DocumentReader } from '../documents/types';
import { PROFILE_ID } from '../shapes/account';
import type { IdentifiedPresentation } from '../shapes/product';

export const getListPriceId = (priceListId: string, productId: string) =>
  `${priceListId}_${productId}`;

/** The price on the customer's list, when it has one and the plan has price lists. */
export function getListPrice(
  {
    productId,
    presentationId,
    customerId,
  }: { productId: string; presentationId: string; customerId: string | null },
  documents: DocumentReader,
): Cents | undefined {
  const priceListId = customerId && documents.getDocument('customers', customerId)?.priceListId;
  const plan = documents.getDocument('profile', PROFILE_ID)?.plan ?? 'free';
  if (
    !priceListId ||
    !hasFeature(plan, 'priceLists') ||
    !documents.getDocument('priceLists', priceListId)
  )
    return undefined;
  const listPrice = documents.getDocument('listPrices', getListPriceId(priceListId, productId));
  return listPrice?.pricesCents[presentationId];
}

/** The customer's list price, otherwise the presentation's. */
export function getUnitPrice(
  {
    productId,
    presentation,
    customerId,
  }: { productId: string; presentation: IdentifiedPresentation; customerId: string | null },
  documents: DocumentReader,
): Cents {
  const line = { productId, presentationId: presentation.id, customerId };
  return getListPrice(line, documents) ?? presentation.priceCents;
}
