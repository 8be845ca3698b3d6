import { formatMoney, type Listing, type Offer } from '@marchante/domain';

import { html, type Markup } from './html';
import { renderIcon } from './icons';
import {
  renderOfferAction,
  renderPicture,
  renderPrice,
  renderPromotion,
  renderSoldOutBadge,
} from './offerParts';
import type { PageContext } from './pageContext';
import { buildLink } from './pageQuery';

/** The offer that represents the listing: the first one with a photo, or else the first. */
export const getCoverOffer = ({ offers }: Listing) =>
  offers.find((offer) => offer.product.photoId) ?? (offers[0] as Offer);

function renderLowestPrice({ offers }: Listing, { messages }: PageContext): Markup {
  const pricesCents = offers.flatMap((offer) => offer.priceCents ?? []);
  if (pricesCents.length === 0) return html`<i>${messages.openPrice}</i>`;
  return html`${new Set(pricesCents).size > 1 && html`<span>${messages.from}</span>`}
    <b>${formatMoney(Math.min(...pricesCents))}</b>`;
}

function renderOptionsLink({ id, offers }: Listing, { query, messages }: PageContext): Markup {
  return html`<a class="options" href="${buildLink(query, { product: id, page: query.page })}">
    ${messages.showOffers(offers.length)} ${renderIcon('chevron-right')}
  </a>`;
}

/** A card orders a product's default presentation and links to any other offers, so that its size is bounded. */
export function renderListingCard(listing: Listing, context: PageContext): Markup {
  const { messages } = context;
  const offer = getCoverOffer(listing);
  const hasVariants = listing.offers.some(({ product }) => product !== offer.product);
  const isSoldOut = listing.offers.every((candidate) => candidate.isSoldOut);
  const isPlainPiece = offer.kind === 'piece' && !offer.product.variant;
  const price = hasVariants
    ? renderLowestPrice(listing, context)
    : html`${renderPrice(offer, messages)} <span>${!isPlainPiece && offer.label}</span>`;
  const actions = isSoldOut
    ? renderSoldOutBadge(messages)
    : [
        !hasVariants && renderOfferAction(offer, context),
        listing.offers.length > 1 && renderOptionsLink(listing, context),
      ];
  return html`<article class="${isSoldOut && 'sold-out'}">
    ${renderPicture(offer.product)}
    <h3>${listing.name}</h3>
    <p class="price">${price}</p>
    ${renderPromotion(offer, context)}
    <div class="actions">${actions}</div>
  </article>`;
}
