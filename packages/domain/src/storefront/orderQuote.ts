import type { ListingCatalog, Offer } from './listings';
import type { OfferLine } from './orderLink';
import { buildUnlistedLine } from '../checkout/cartEntry';
import { ONE_UNIT, type Cents } from '../core/units';
import { findFeaturedPromotion } from '../pricing/featuredPromotion';
import { priceCart, sumDiscounts } from '../pricing/priceCart';
import type { PromotionLookup } from '../pricing/promotionLookup';
import { isMeasuredKind } from '../shapes/measuredUnits';
import type { PresentationKind } from '../shapes/product';

export interface QuotedLine extends OfferLine {
  offer: Offer;
  /** After promotions. Undefined for an open price. */
  totalCents: Cents | undefined;
}

export interface OrderQuote {
  /** The lines that can still be ordered. */
  lines: QuotedLine[];
  /** The lines that are hidden, deleted or sold out. */
  unavailableLines: OfferLine[];
  /** Without open prices and deposits. Undefined when no line has a price. */
  totalCents: Cents | undefined;
  savingCents: Cents;
}

/** A counted presentation takes no fraction. */
export const isOrderableQuantity = (kind: PresentationKind, quantityMilli: number) =>
  isMeasuredKind(kind) || quantityMilli % ONE_UNIT === 0;

/** The promotion to advertise beside the offer's price. */
export const findOfferPromotion = (offer: Offer, findPromotions: PromotionLookup) =>
  offer.priceCents === null
    ? undefined
    : findFeaturedPromotion(findPromotions(offer.product, offer), offer.priceCents);

function buildPricingLines(line: OfferLine & { offer: Offer }, findPromotions: PromotionLookup) {
  const { offerId, quantityMilli, offer } = line;
  if (offer.priceCents === null) return [];
  return {
    ...buildUnlistedLine({
      id: offerId,
      name: offer.fullName,
      presentationLabel: offer.label,
      unitPriceCents: offer.priceCents,
    }),
    presentationKind: offer.kind,
    factorMilli: offer.factorMilli,
    quantityMilli,
    promotions: findPromotions(offer.product, offer),
  };
}

/** Prices an order with the counter's own rules. */
export function quoteOrder(
  orderLines: readonly OfferLine[],
  catalog: ListingCatalog,
  findPromotions: PromotionLookup,
): OrderQuote {
  const availableLines: (OfferLine & { offer: Offer })[] = [];
  const unavailableLines: OfferLine[] = [];
  for (const line of orderLines) {
    const offer = catalog.findOffer(line.offerId);
    if (offer && !offer.isSoldOut && isOrderableQuantity(offer.kind, line.quantityMilli))
      availableLines.push({ ...line, offer });
    else unavailableLines.push(line);
  }
  const priced = priceCart({
    lines: availableLines.flatMap((line) => buildPricingLines(line, findPromotions)),
    discount: null,
  });
  return {
    lines: availableLines.map((line) => ({
      ...line,
      totalCents: priced.lines.find(({ id }) => id === line.offerId)?.totalCents,
    })),
    unavailableLines,
    totalCents: priced.lines.length > 0 ? priced.totalCents : undefined,
    savingCents: sumDiscounts(priced.lines, 'promotion'),
  };
}
