import type { Cart } from './cart';
import type { CartEntry } from './cartEntry';
import { hasChangedFields } from '../core/changedFields';
import { ONE_UNIT, sumMilli, toCents, toMilli, type Cents } from '../core/units';
import { getListPrice } from '../customers/unitPrice';
import type { DocumentReader } from '../documents/types';
import { getThresholdQuantity } from '../pricing/featuredPromotion';
import { priceCart, sumDiscounts } from '../pricing/priceCart';
import { getPromotionUnit } from '../pricing/promotionCoverage';
import type { PromotionLookup } from '../pricing/promotionLookup';
import { matchesFixedAmount } from '../pricing/saleByAmount';
import { isMeasuredKind } from '../shapes/measuredUnits';
import type { LinePromotion } from '../shapes/promotion';

/** A cashier suggests a few more units, not a box. */
const MAX_OFFERED_COUNT = 3;

export interface PromotionSources {
  customerId: string | null;
  documents: DocumentReader;
  findPromotions: PromotionLookup;
}

/** A typed price and a customer's list price are used in place of promotions. */
function findLinePromotions(line: CartEntry, sources: PromotionSources): LinePromotion[] {
  const { customerId, documents, findPromotions } = sources;
  const { productId, presentationId, presentationKind: kind, factorMilli } = line;
  if (!productId || !presentationId || line.isOpenPrice) return [];
  const product = documents.getDocument('products', productId);
  const listPriceCents = getListPrice({ productId, presentationId, customerId }, documents);
  return product && listPriceCents === undefined
    ? findPromotions(product, { kind, factorMilli })
    : [];
}

/** Copies today's promotions into the line. Returns `line` itself when it has them. */
export function attachPromotions(line: CartEntry, sources: PromotionSources): CartEntry {
  const promotions = findLinePromotions(line, sources);
  if (!hasChangedFields({ promotions: line.promotions ?? [] }, { promotions })) return line;
  const promotedLine = { ...line, promotions: promotions.length > 0 ? promotions : undefined };
  // A line sold by amount keeps its quantity, as it does at a new price.
  return matchesFixedAmount(promotedLine)
    ? promotedLine
    : { ...promotedLine, fixedAmountCents: null };
}

export interface NextOffer {
  name: string;
  count: number;
  /** What `count` more units add to the total, before any discount on the whole sale. */
  extraCents: Cents;
}

/** The units that the group of `promotion` lacks for its next saving. */
function countMissingUnits({ id, rule }: LinePromotion, lines: readonly CartEntry[]): number {
  if (rule.type === 'percentage') return 0;
  const groupMilli = sumMilli(
    lines
      .filter((line) => line.promotions?.some((promotion) => promotion.id === id))
      .map((line) => line.quantityMilli),
  );
  const thresholdMilli = getThresholdQuantity(rule);
  const reachedMilli = rule.type === 'tier' ? groupMilli : groupMilli % thresholdMilli;
  return reachedMilli === 0 ? 0 : Math.ceil((thresholdMilli - reachedMilli) / ONE_UNIT);
}

const isCountedPromotionLine = ({ promotions, presentationKind: kind, factorMilli }: CartEntry) =>
  promotions !== undefined && !isMeasuredKind(getPromotionUnit({ kind, factorMilli }).kind);

const sharesPromotion = (first: CartEntry, second: CartEntry) =>
  first.promotions?.some(({ id }) => second.promotions?.some((other) => other.id === id));

/** How many more units of the newest promoted line would complete a promotion, and what they would cost. */
export function findNextOffer(cart: Cart): NextOffer | undefined {
  const line = cart.lines.filter(isCountedPromotionLine).at(-1);
  const [count] = (line?.promotions ?? [])
    .map((promotion) => countMissingUnits(promotion, cart.lines))
    .filter((missingCount) => missingCount > 0 && missingCount <= MAX_OFFERED_COUNT)
    .sort((first, second) => first - second);
  if (!line || !count) return undefined;

  const largerLine = { ...line, quantityMilli: toMilli(line.quantityMilli + count * ONE_UNIT) };
  const groupLines = cart.lines.filter((other) => other !== line && sharesPromotion(other, line));
  const priced = priceCart({ lines: [...groupLines, line], discount: null });
  const larger = priceCart({ lines: [...groupLines, largerLine], discount: null });
  const sumSavings = ({ lines: pricedLines }: typeof priced) =>
    sumDiscounts(pricedLines, 'promotion');
  if (sumSavings(larger) <= sumSavings(priced)) return undefined;
  const extraCents = toCents(Math.max(larger.totalCents - priced.totalCents, 0));
  return { name: line.name, count, extraCents };
}
