import {
  allocateCents,
  calculateLineTotal,
  ONE_UNIT,
  scaleInteger,
  sumCents,
  sumMilli,
  toCents,
  ZERO_CENTS,
  type Cents,
  type Milli,
} from '../core/units';
import { FULL_DISCOUNT_BASIS_POINTS } from '../shapes/discount';
import type { PromotionRule } from '../shapes/promotion';

/** A line in the unit that its promotion counts. */
export interface CountedLine {
  unitPriceCents: Cents;
  quantityMilli: Milli;
  /** At the regular price. */
  subtotalCents: Cents;
}

type Rule<Type extends PromotionRule['type']> = Extract<PromotionRule, { type: Type }>;

const sumQuantities = (lines: readonly CountedLine[]) =>
  sumMilli(lines.map((line) => line.quantityMilli));

/** The regular price of each line's part of the first `coveredMilli` units of `lines`. */
function priceCoveredParts(lines: readonly CountedLine[], coveredMilli: number): number[] {
  let endMilli = 0;
  return lines.map(({ unitPriceCents, quantityMilli, subtotalCents }) => {
    endMilli += quantityMilli;
    const uncoveredMilli = endMilli - coveredMilli;
    if (uncoveredMilli <= 0) return subtotalCents;
    if (uncoveredMilli >= quantityMilli) return 0;
    return Math.max(subtotalCents - scaleInteger(unitPriceCents, uncoveredMilli, ONE_UNIT), 0);
  });
}

/** Spreads the saving by value, so that a return pays back a line's share of what the group cost. */
function spreadSaving(savingCents: number, coveredCents: number[]): Cents[] {
  return allocateCents(toCents(Math.min(savingCents, sumCents(coveredCents))), coveredCents);
}

function calculateBundleSavings(rule: Rule<'bundle'>, lines: readonly CountedLine[]): Cents[] {
  const priceBundledParts = (count: number) => priceCoveredParts(lines, count * rule.quantityMilli);
  const calculateSaving = (count: number) =>
    sumCents(priceBundledParts(count)) - count * rule.priceCents;

  // Each bundle holds cheaper units than the one before, so a binary search finds the last that saves money.
  let bundleCount = 0;
  let maxCount = Math.floor(sumQuantities(lines) / rule.quantityMilli);
  while (bundleCount < maxCount) {
    const count = Math.ceil((bundleCount + maxCount) / 2);
    if (calculateSaving(count) > calculateSaving(count - 1)) bundleCount = count;
    else maxCount = count - 1;
  }
  return spreadSaving(Math.max(calculateSaving(bundleCount), 0), priceBundledParts(bundleCount));
}

/** The cheapest units of each `takeCount` are free. */
function calculateMultiBuySavings(rule: Rule<'multiBuy'>, lines: readonly CountedLine[]): Cents[] {
  const takeMilli = rule.takeCount * ONE_UNIT;
  const payMilli = rule.payCount * ONE_UNIT;
  const coveredMilli = Math.floor(sumQuantities(lines) / takeMilli) * takeMilli;
  function countFreeUnits(untilMilli: number): number {
    const endMilli = Math.min(untilMilli, coveredMilli);
    const groupCount = Math.floor(endMilli / takeMilli);
    return groupCount * (takeMilli - payMilli) + Math.max((endMilli % takeMilli) - payMilli, 0);
  }

  let startMilli = 0;
  const freeCents = lines.map(({ unitPriceCents, quantityMilli }) => {
    const freeMilli = countFreeUnits(startMilli + quantityMilli) - countFreeUnits(startMilli);
    startMilli += quantityMilli;
    return scaleInteger(unitPriceCents, freeMilli, ONE_UNIT);
  });
  return spreadSaving(sumCents(freeCents), priceCoveredParts(lines, coveredMilli));
}

function calculateTierSavings(rule: Rule<'tier'>, lines: readonly CountedLine[]): Cents[] {
  if (sumQuantities(lines) < rule.minQuantityMilli) return lines.map(() => ZERO_CENTS);
  return lines.map(({ quantityMilli, subtotalCents }) => {
    const tierCents = calculateLineTotal({ unitPriceCents: rule.unitPriceCents, quantityMilli });
    return toCents(Math.max(subtotalCents - tierCents, 0));
  });
}

/**
 * What `rule` takes off each of `lines`, which it counts together: never less than 0 or more than the line.
 * `lines` are in descending order of unit price.
 */
export function calculatePromotionSavings(
  rule: PromotionRule,
  lines: readonly CountedLine[],
): Cents[] {
  switch (rule.type) {
    case 'bundle':
      return calculateBundleSavings(rule, lines);
    case 'multiBuy':
      return calculateMultiBuySavings(rule, lines);
    case 'tier':
      return calculateTierSavings(rule, lines);
    case 'percentage':
      return lines.map((line) =>
        toCents(scaleInteger(line.subtotalCents, rule.basisPoints, FULL_DISCOUNT_BASIS_POINTS)),
      );
  }
}

/** What `quantityMilli` of one product costs under `rule`. It never exceeds the regular price. */
export function calculatePromotionTotal({
  unitPriceCents,
  quantityMilli,
  rule,
}: {
  unitPriceCents: Cents;
  quantityMilli: Milli;
  rule: PromotionRule;
}): Cents {
  const subtotalCents = calculateLineTotal({ unitPriceCents, quantityMilli });
  const line = { unitPriceCents, quantityMilli, subtotalCents };
  return toCents(subtotalCents - sumCents(calculatePromotionSavings(rule, [line])));
}
