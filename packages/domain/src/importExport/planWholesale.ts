import type { ImportAnswers } from './assumptions';
import type { ImportedProduct } from './readProduct';
import { getDefaultPresentation } from '../catalog/productLists';
import { groupBy } from '../core/arrays';
import { deriveId } from '../core/derivedId';
import { ONE_UNIT, toMilli } from '../core/units';
import type { StoreDocument } from '../documents/types';
import {
  coversPresentation,
  getPromotionUnit,
  getUnitKey,
  hasSchedule,
} from '../pricing/promotionCoverage';
import type { ProductDetails } from '../shapes/product';
import type { PromotionRule, PromotionTerms } from '../shapes/promotion';

export type TierRule = Extract<PromotionRule, { type: 'tier' }>;

export interface PlannedWholesale {
  id: string;
  terms: PromotionTerms & { rule: TierRule };
  /** The product's wholesale price that this one replaces. */
  replaced: (StoreDocument<'promotions'> & { rule: TierRule }) | undefined;
}

const isWholesalePrice = (
  promotion: StoreDocument<'promotions'>,
): promotion is NonNullable<PlannedWholesale['replaced']> =>
  promotion.rule.type === 'tier' && promotion.removedAtMs === null && !hasSchedule(promotion);

/** Returns a function that gives the promotion for a row's wholesale price, or undefined when none is to be added. */
export function createWholesalePlanner(
  promotions: readonly StoreDocument<'promotions'>[],
  answer: ImportAnswers['wholesale_minimum'],
) {
  const tiersByProductId = groupBy(promotions.filter(isWholesalePrice), ({ target }) =>
    target.type === 'product' ? target.productId : undefined,
  );

  return (
    { wholesale, readers: [reader] }: ImportedProduct,
    { productId, details }: { productId: string; details: ProductDetails },
  ): PlannedWholesale | undefined => {
    const presentation = getDefaultPresentation(details);
    // eleventa repeats the regular price where there is no wholesale one.
    if (!wholesale || wholesale.priceCents === presentation.priceCents) return undefined;
    if (details.isOpenPrice || wholesale.priceCents > presentation.priceCents)
      return reader.addAssumption('omitted_value', 'wholesalePrice');

    const tiers = (tiersByProductId.get(productId) ?? [])
      .filter((tier) => coversPresentation(tier, presentation))
      .sort((first, second) => first.rule.minQuantityMilli - second.rule.minQuantityMilli);
    const [lowestTier] = tiers;
    let minQuantityMilli = wholesale.minQuantityMilli ?? lowestTier?.rule.minQuantityMilli;
    if (minQuantityMilli === undefined) {
      reader.addAssumption('wholesale_minimum', 'wholesalePrice');
      if (answer === 'ignore') return undefined;
      minQuantityMilli = toMilli(Number(answer) * ONE_UNIT);
    }

    const unitPriceCents = wholesale.priceCents;
    const sameMinimumTier = tiers.find(({ rule }) => rule.minQuantityMilli === minQuantityMilli);
    if (sameMinimumTier?.rule.unitPriceCents === unitPriceCents) return undefined;
    const unit = getPromotionUnit(presentation);
    return {
      id: deriveId(`tier:${productId}/${getUnitKey(unit)}/${minQuantityMilli}/${unitPriceCents}`),
      replaced: sameMinimumTier ?? (tiers.length === 1 ? lowestTier : undefined),
      terms: {
        target: { type: 'product', productId },
        rule: { type: 'tier', minQuantityMilli, unitPriceCents },
        unit,
        startDate: null,
        endDate: null,
        weekdays: null,
      },
    };
  };
}
