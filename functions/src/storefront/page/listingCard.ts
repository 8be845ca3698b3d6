import {
  formatMoney,
  getCategoryAppearance,
  getUnitSymbol,
  type Listing,
  type Offer,
} from '@marchante/domain';

import { html, type Markup } from './html';
import { renderIcon } from './icons';
import type { Messages } from './messages';

/** A longer list of offers starts collapsed. */
const MAX_EXPANDED_OFFER_COUNT = 4;

function renderPrice({ priceCents }: Offer, messages: Messages): Markup {
  return priceCents === null
    ? html`<i>${messages.openPrice}</i>`
    : html`<b>${formatMoney(priceCents)}</b>`;
}

/** The order script turns an element with `data-name` into a stepper. */
function renderOfferAction(listing: Listing, offer: Offer, messages: Messages): Markup {
  if (offer.isSoldOut) return html`<span class="badge danger">${messages.soldOut}</span>`;
  return html`<span
    data-id="${offer.id}"
    data-name="${listing.name} (${offer.label})"
    data-price-cents="${offer.priceCents}"
    data-unit="${getUnitSymbol(offer.saleUnit)}"
  ></span>`;
}

function renderOffers(listing: Listing, messages: Messages): Markup {
  const rows = listing.offers.map(
    (offer) =>
      html`<li class="row ${offer.isSoldOut && 'sold-out'}">
        <span class="fill">${offer.label}</span>
        <p class="price">${renderPrice(offer, messages)}</p>
        ${renderOfferAction(listing, offer, messages)}
      </li>`,
  );
  const list = html`<ul class="offers">
    ${rows}
  </ul>`;
  if (rows.length <= MAX_EXPANDED_OFFER_COUNT) return list;
  return html`<details class="offers">
    <summary>${messages.showOffers(rows.length)} ${renderIcon('chevron-down')}</summary>
    ${list}
  </details>`;
}

function renderLowestPrice({ offers }: Listing, messages: Messages): Markup | false {
  const pricesCents = offers.flatMap((offer) => offer.priceCents ?? []);
  if (offers.length <= MAX_EXPANDED_OFFER_COUNT || pricesCents.length === 0) return false;
  return html`<p class="price">
    ${new Set(pricesCents).size > 1 && html`<span>${messages.from}</span>`}
    <b>${formatMoney(Math.min(...pricesCents))}</b>
  </p>`;
}

export function renderListingCard(listing: Listing, messages: Messages): Markup {
  const { icon, tone } = getCategoryAppearance(listing.category);
  const onlyOffer = listing.offers.length === 1 ? listing.offers[0] : undefined;
  const isSoldOut = listing.offers.every((offer) => offer.isSoldOut);
  const price = onlyOffer
    ? html`<p class="price">${renderPrice(onlyOffer, messages)} <span>${onlyOffer.label}</span></p>`
    : renderLowestPrice(listing, messages);
  const isCollapsed = listing.offers.length > MAX_EXPANDED_OFFER_COUNT;
  return html`<article class="${isSoldOut && 'sold-out'}">
    <div class="row">
      <span class="tile ${tone}">${renderIcon(icon)}</span>
      <div class="fill">
        <h3>${listing.name}</h3>
        ${price}
      </div>
      ${onlyOffer && renderOfferAction(listing, onlyOffer, messages)}
      ${isCollapsed && isSoldOut && html`<span class="badge danger">${messages.soldOut}</span>`}
    </div>
    ${!onlyOffer && renderOffers(listing, messages)}
  </article>`;
}
