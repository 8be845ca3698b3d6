import { formatOrder, getOfferId, getProductKey, type OfferLine } from './orderLink';
import { isOrderableQuantity } from './orderQuote';
import { buildProductLine, type CartEntry } from '../checkout/cartEntry';
import { groupBy } from '../core/arrays';
import { deriveId } from '../core/derivedId';
import type { Cents } from '../core/units';
import type { StoreDocument } from '../documents/types';
import { getPresentations } from '../shapes/product';

type Product = StoreDocument<'products'>;

export interface MissingOfferLine extends OfferLine {
  /** Undefined when the catalog lacks the product itself. */
  productName: string | undefined;
}

export interface OrderEntries {
  /** At shelf prices. The same order always gives the same line ids. */
  entries: CartEntry[];
  missingLines: MissingOfferLine[];
}

/** A link holds only the lines, so two orders of the same goods share one id. */
export const getOrderId = (lines: readonly OfferLine[]) => deriveId(formatOrder(lines));

function buildOrderEntry(id: string, line: OfferLine, product: Product): CartEntry | undefined {
  const { offerId, quantityMilli } = line;
  const presentation = getPresentations(product).find(
    (candidate) => getOfferId(product.id, candidate) === offerId,
  );
  if (product.isArchived || !presentation) return undefined;
  if (!isOrderableQuantity(presentation.kind, quantityMilli)) return undefined;
  return { ...buildProductLine(id, product, presentation), quantityMilli };
}

/** A product that the storefront no longer shows, or shows as sold out, can still be sold. */
export function buildOrderEntries(
  lines: readonly OfferLine[],
  products: readonly Product[],
): OrderEntries {
  const productsByKey = groupBy(products, ({ id }) => getProductKey(id));
  const orderId = getOrderId(lines);
  const result: OrderEntries = { entries: [], missingLines: [] };
  for (const line of lines) {
    const candidates = productsByKey.get(getProductKey(line.offerId)) ?? [];
    const id = deriveId(`${orderId}/${line.offerId}`);
    const [entry] = candidates.flatMap((product) => buildOrderEntry(id, line, product) ?? []);
    if (entry) result.entries.push({ ...entry, storefrontOrderId: orderId });
    else result.missingLines.push({ ...line, productName: candidates[0]?.name });
  }
  return result;
}

/** Whether the cashier must type the entry's price, or the amount of its top-up or bill. */
export const needsTypedAmount = (entry: CartEntry, product: Product | undefined) =>
  entry.isOpenPrice || Boolean(product?.isBillPayment);

export const setTypedAmount = (entry: CartEntry, amountCents: Cents): CartEntry =>
  entry.isOpenPrice
    ? { ...entry, unitPriceCents: amountCents }
    : { ...entry, principalCents: amountCents };
