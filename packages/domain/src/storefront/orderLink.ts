import { isSlug } from './slug';
import { deriveId } from '../core/derivedId';
import { formatQuantityInput, parseQuantity } from '../core/numberText';
import type { Milli } from '../core/units';
import type { IdentifiedPresentation } from '../shapes/product';

export const MAX_OFFER_LINE_COUNT = 100;
/** In the offer's sale unit. */
export const MAX_ORDER_QUANTITY = 9999;

const PRODUCT_KEY_LENGTH = 8;
const OFFER_HASH_LENGTH = 6;
/** The quantity comes first, so that a link that is cut inside a line is invalid instead of smaller. */
const ORDER_LINE = /^(\d{1,4}(?:\.\d{1,3})?)x([\da-f]{14})$/;
const ORDER_URL = /\/([^/?]+)\?(?:[^#]*&)?order=([^&#]*)/;

export interface OfferLine {
  offerId: string;
  quantityMilli: Milli;
}

export interface OrderLink {
  slug: string;
  /** The order as `formatOrder` writes it. It may be invalid. */
  orderText: string;
}

/** The start of a product's id, which its offer ids share. Several products can have one key. */
export const getProductKey = (productOrOfferId: string) =>
  productOrOfferId.slice(0, PRODUCT_KEY_LENGTH).toLowerCase();

/** Short enough for a link. It changes with the presentation's size, so that an ordered six-pack never becomes a case. */
export function getOfferId(productId: string, presentation: IdentifiedPresentation): string {
  const { id, kind, factorMilli } = presentation;
  const hash = deriveId([productId, id, kind, factorMilli].join('/'));
  return getProductKey(productId) + hash.slice(0, OFFER_HASH_LENGTH);
}

/** `2x<offer id>-0.5x<offer id>`, which needs no escaping in a URL. */
export const formatOrder = (lines: readonly OfferLine[]) =>
  lines.map((line) => `${formatQuantityInput(line.quantityMilli)}x${line.offerId}`).join('-');

function parseOrderLine(text: string): OfferLine | undefined {
  const [, quantityText = '', offerId] = ORDER_LINE.exec(text) ?? [];
  const quantityMilli = parseQuantity(quantityText);
  return offerId && quantityMilli ? { offerId, quantityMilli } : undefined;
}

/** Returns undefined when any line is invalid or repeated, or there are over MAX_OFFER_LINE_COUNT. */
export function parseOrder(text: string): OfferLine[] | undefined {
  const lineTexts = text.split('-');
  if (lineTexts.length > MAX_OFFER_LINE_COUNT) return undefined;
  const lines = lineTexts.flatMap((lineText) => parseOrderLine(lineText) ?? []);
  return new Set(lines.map((line) => line.offerId)).size === lineTexts.length ? lines : undefined;
}

export const buildAppOrderUrl = ({ slug, orderText }: OrderLink) =>
  `marchante://storefront/${slug}?order=${encodeURIComponent(orderText)}`;

/** Reads any URL that ends in `/<slug>?order=…`: the app's own, or the storefront's. */
export function parseOrderUrl(url: string): OrderLink | undefined {
  const [, slug = '', orderText = ''] = ORDER_URL.exec(url) ?? [];
  return isSlug(slug) ? { slug, orderText } : undefined;
}
