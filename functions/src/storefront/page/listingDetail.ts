import type { Listing } from '@marchante/domain';

import { html, type Markup } from './html';
import { renderIcon } from './icons';
import { getCoverOffer } from './listingCard';
import { renderOfferAction, renderPicture, renderPrice, renderPromotion } from './offerParts';
import type { PageContext } from './pageContext';
import { buildLink } from './pageQuery';

/** One listing with all its variants and presentations. */
export function renderListingDetail(listing: Listing, context: PageContext): Markup {
  const { query, messages } = context;
  const hasSeveralPictures = new Set(listing.offers.map(({ product }) => product.photoId)).size > 1;
  const rows = listing.offers.map(
    (offer) =>
      html`<li class="row ${offer.isSoldOut && 'sold-out'}">
        ${hasSeveralPictures && renderPicture(offer.product)}
        <div class="fill">
          <p>${offer.label}</p>
          <p class="price">${renderPrice(offer, messages)}</p>
          ${renderPromotion(offer, context)}
        </div>
        ${renderOfferAction(offer, context)}
      </li>`,
  );
  return html`<a class="row back" href="${buildLink(query, { page: query.page })}">
      ${renderIcon('chevron-left')} ${messages.back}
    </a>
    <div class="row summary">
      ${renderPicture(getCoverOffer(listing).product)}
      <div class="fill">
        <h2>${listing.name}</h2>
        <p class="hint">${listing.category}</p>
      </div>
    </div>
    <ul class="card">
      ${rows}
    </ul>`;
}
