import { formatOrder, quoteOrder, type ListingCatalog, type OfferLine } from '@marchante/domain';

import { formatOfferTerms } from './offerParts';
import { createPageContext, type Shop } from './pageContext';
import type { PageQuery } from './pageQuery';
import { formatQuotedLine, formatQuoteTotal, listTotalNotes } from './quoteText';

/** The current order, with the texts that the order script shows and sends. */
export function buildQuoteResponse(
  lines: OfferLine[],
  { shop, catalog, query }: { shop: Shop; catalog: ListingCatalog; query: PageQuery },
) {
  const context = createPageContext(shop, catalog, query);
  const { messages } = context;
  const quote = quoteOrder(lines, catalog, context.findPromotions);
  const total = formatQuoteTotal(quote, messages);
  const notes = listTotalNotes(quote, messages);
  return {
    offers: quote.lines.map(({ offer }) => ({
      id: offer.offerId,
      name: offer.fullName,
      terms: formatOfferTerms(offer, context),
    })),
    unavailableOffers: quote.unavailableLines.map(({ offerId }) => ({
      id: offerId,
      reason: catalog.findOffer(offerId)?.isSoldOut ? messages.soldOut : messages.unavailableOffer,
    })),
    total,
    notes,
    /** Follows the greeting. The script appends the link, since only the browser knows the page's address. */
    messageLines: [
      ...quote.lines.map(formatQuotedLine),
      `${messages.estimatedTotal}: ${total}`,
      ...notes,
      '',
      messages.orderLinkLabel,
    ],
    orderText: formatOrder(quote.lines),
  };
}
