import {
  calculateQuantityForAmount,
  ONE_UNIT,
  scaleInteger,
  toMilli,
  type Cents,
  type Milli,
} from '../core/units';
import { FULL_DISCOUNT_BASIS_POINTS } from '../shapes/discount';
import type { LinePromotion, PromotionRule } from '../shapes/promotion';
import type { SaleLineInput } from '../shapes/saleLine';

// A customer who asks for "50 pesos" pays exactly that, so a promotion raises the quantity instead.

type LinePricing = Pick<SaleLineInput, 'unitPriceCents' | 'promotions'>;
type AmountLine = LinePricing & Pick<SaleLineInput, 'quantityMilli' | 'fixedAmountCents'>;

/** The quantity that `amountCents` buys under `rule`, or 0 when it does not reach a tier. */
function calculatePromotedQuantity(rule: PromotionRule, unitPriceCents: Cents, amountCents: Cents) {
  function countBundledUnits(bundleMilli: number, bundleCents: number): number {
    const remainderMilli = scaleInteger(amountCents % bundleCents, ONE_UNIT, unitPriceCents);
    return Math.floor(amountCents / bundleCents) * bundleMilli + remainderMilli;
  }

  switch (rule.type) {
    case 'bundle':
      return countBundledUnits(rule.quantityMilli, rule.priceCents);
    case 'multiBuy':
      return countBundledUnits(rule.takeCount * ONE_UNIT, rule.payCount * unitPriceCents);
    case 'tier': {
      const quantityMilli = scaleInteger(amountCents, ONE_UNIT, rule.unitPriceCents);
      return quantityMilli >= rule.minQuantityMilli ? quantityMilli : 0;
    }
    case 'percentage':
      return scaleInteger(
        amountCents,
        ONE_UNIT * FULL_DISCOUNT_BASIS_POINTS,
        unitPriceCents * (FULL_DISCOUNT_BASIS_POINTS - rule.basisPoints),
      );
  }
}

/** The most that `amountCents` buys, at the regular price or under one promotion. `unitPriceCents` is positive. */
export function calculateBestQuantity(
  { unitPriceCents, promotions = [] }: LinePricing,
  amountCents: Cents,
): Milli {
  return toMilli(
    Math.max(
      calculateQuantityForAmount({ amountCents, unitPriceCents }),
      ...promotions.map(({ rule }) => calculatePromotedQuantity(rule, unitPriceCents, amountCents)),
    ),
  );
}

/** The promotion that raised the quantity of a line sold by amount. */
export function findAmountPromotion(line: AmountLine): LinePromotion | undefined {
  const { fixedAmountCents: amountCents, unitPriceCents, quantityMilli, promotions } = line;
  if (amountCents === null || unitPriceCents === 0) return undefined;
  if (quantityMilli <= calculateQuantityForAmount({ amountCents, unitPriceCents }))
    return undefined;
  return promotions?.find(
    ({ rule }) => calculatePromotedQuantity(rule, unitPriceCents, amountCents) === quantityMilli,
  );
}

/** Whether the line's amount, when it has one, buys its quantity. */
export function matchesFixedAmount(line: AmountLine): boolean {
  const { fixedAmountCents: amountCents, unitPriceCents, quantityMilli } = line;
  if (amountCents === null || findAmountPromotion(line)) return true;
  return (
    unitPriceCents > 0 &&
    calculateQuantityForAmount({ amountCents, unitPriceCents }) === quantityMilli
  );
}
