import { calculatePromotionTotal } from './promotionSavings';
import { formatQuantityInput, formatShortMoney } from '../core/numberText';
import { ONE_UNIT, toMilli, type Cents, type Milli } from '../core/units';
import { getSaleUnit, getUnitSymbol } from '../shapes/measuredUnits';
import type { PresentationKind } from '../shapes/product';
import type { LinePromotion, PromotionRule } from '../shapes/promotion';

/** The smallest quantity at which `rule` takes effect. */
export function getThresholdQuantity(rule: PromotionRule): Milli {
  switch (rule.type) {
    case 'bundle':
      return rule.quantityMilli;
    case 'tier':
      return rule.minQuantityMilli;
    case 'multiBuy':
      return toMilli(rule.takeCount * ONE_UNIT);
    case 'percentage':
      return ONE_UNIT;
  }
}

/** What one unit costs at the rule's threshold, in fractional centavos. */
export function calculatePromotedUnitPrice(rule: PromotionRule, unitPriceCents: Cents): number {
  const quantityMilli = getThresholdQuantity(rule);
  const totalCents = calculatePromotionTotal({ unitPriceCents, quantityMilli, rule });
  return (totalCents * ONE_UNIT) / quantityMilli;
}

/** The promotion to advertise: the one with the lowest unit price, when that is below `unitPriceCents`. */
export function findFeaturedPromotion(
  promotions: readonly LinePromotion[],
  unitPriceCents: Cents,
): LinePromotion | undefined {
  const getPrice = ({ rule }: LinePromotion) => calculatePromotedUnitPrice(rule, unitPriceCents);
  return promotions
    .filter((promotion) => Math.round(getPrice(promotion)) < unitPriceCents)
    .sort((first, second) => getPrice(first) - getPrice(second))[0];
}

/** The two figures of a label such as `2 kg por $50`, for any language. `kind` is what the rule counts. */
export function getPromotionLabelValues(rule: PromotionRule, kind: PresentationKind) {
  const symbol = getUnitSymbol(getSaleUnit(kind === 'halfKilo' ? 'kilo' : kind));
  const addSymbol = (number: string | number) => [number, symbol].filter(Boolean).join('\u00A0');
  const quantity = addSymbol(formatQuantityInput(getThresholdQuantity(rule)));
  switch (rule.type) {
    case 'bundle':
      return { quantity, offer: formatShortMoney(rule.priceCents) };
    case 'tier':
      return { quantity, offer: formatShortMoney(rule.unitPriceCents) };
    case 'multiBuy':
      return { quantity: String(rule.takeCount), offer: addSymbol(rule.payCount) };
    case 'percentage':
      return { quantity, offer: `${rule.basisPoints / 100}%` };
  }
}
