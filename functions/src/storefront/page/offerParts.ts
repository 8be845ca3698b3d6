import {
  findOfferPromotion,
  formatMoney,
  getCategoryAppearance,
  getProductLetters,
  getProductPictogram,
  getPromotionLabelValues,
  getSaleUnit,
  getUnitSymbol,
  type Offer,
  type PublicProduct,
} from '@marchante/domain';

import { html, type Markup } from './html';
import type { Messages } from './messages';
import type { PageContext } from './pageContext';

export const getOfferUnit = (offer: Offer) => getUnitSymbol(getSaleUnit(offer.kind));

/** `3 por $25`. Undefined when the offer has no promotion today. */
function formatOfferPromotion(offer: Offer, { findPromotions, messages }: PageContext) {
  const rule = findOfferPromotion(offer, findPromotions)?.rule;
  return rule && messages.promotions[rule.type](getPromotionLabelValues(rule, offer.kind));
}

/** `$10.00 · 3 por $25`. The order script compares it to tell the shopper of a change. */
export function formatOfferTerms(offer: Offer, context: PageContext): string {
  if (offer.priceCents === null) return context.messages.openPrice;
  const price = [formatMoney(offer.priceCents), getOfferUnit(offer)].filter(Boolean).join(' / ');
  return [price, formatOfferPromotion(offer, context)].filter(Boolean).join(' · ');
}

export function renderPrice({ priceCents }: Offer, messages: Messages): Markup {
  return priceCents === null
    ? html`<i>${messages.openPrice}</i>`
    : html`<b>${formatMoney(priceCents)}</b>`;
}

export function renderPromotion(offer: Offer, context: PageContext): Markup | null {
  const label = formatOfferPromotion(offer, context);
  return label ? html`<p class="promotion">${label}</p>` : null;
}

export const renderSoldOutBadge = (messages: Messages) =>
  html`<span class="badge danger">${messages.soldOut}</span>`;

/** The order script turns an element with `data-name` into a stepper. */
export function renderOfferAction(offer: Offer, context: PageContext): Markup {
  if (offer.isSoldOut) return renderSoldOutBadge(context.messages);
  return html`<span
    data-id="${offer.offerId}"
    data-name="${offer.fullName}"
    data-terms="${formatOfferTerms(offer, context)}"
    data-unit="${getOfferUnit(offer)}"
  ></span>`;
}

/** The photo, else the pictogram, else the first letters. The letters also show until a photo has loaded. */
export function renderPicture(product: PublicProduct): Markup {
  const { name, category, photoId } = product;
  const pictogram = !photoId && getProductPictogram(product);
  if (pictogram)
    return html`<span class="picture neutral">
      <img class="pictogram" loading="lazy" src="?pictogram=${pictogram}" alt="" />
    </span>`;
  return html`<span class="picture ${getCategoryAppearance(category).tone}" aria-hidden="true">
    ${getProductLetters(name)}
    ${photoId && html`<img loading="lazy" src="?photo=${photoId}" alt="" />`}
  </span>`;
}
