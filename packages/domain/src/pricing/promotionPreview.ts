import { calculatePromotedUnitPrice, getThresholdQuantity } from './featuredPromotion';
import { coversPresentation } from './promotionCoverage';
import { calculatePromotionTotal } from './promotionSavings';
import type { TargetPresentation } from './promotionTargets';
import { isBelowCost } from '../catalog/pricing';
import { calculateLineTotal, toCents } from '../core/units';
import type { DocumentReader } from '../documents/types';
import type { PromotionTerms } from '../shapes/promotion';

const countProducts = (presentations: readonly TargetPresentation[]) =>
  new Set(presentations.map(({ product }) => product.id)).size;

/** What the terms would do to today's prices, for the editor. `presentations` are those of the target. */
export function previewPromotion(
  { rule, unit }: Pick<PromotionTerms, 'rule' | 'unit'>,
  presentations: readonly TargetPresentation[],
  documents: DocumentReader,
) {
  const cheaper = presentations
    // A half kilo follows the kilo, whose price stands for both.
    .filter(({ presentation }) => presentation.kind !== 'halfKilo' || unit === null)
    .filter(({ presentation }) => coversPresentation({ unit }, presentation))
    .map((entry) => ({
      ...entry,
      priceCents: toCents(
        Math.round(calculatePromotedUnitPrice(rule, entry.presentation.priceCents)),
      ),
    }))
    .filter(({ presentation, priceCents }) => priceCents < presentation.priceCents);
  const belowCost = cheaper.filter(({ product, presentation: { factorMilli }, priceCents }) =>
    isBelowCost(product, { priceCents, factorMilli }, documents),
  );

  function buildExample({ product, presentation }: TargetPresentation) {
    const line = {
      name: product.name,
      presentationKind: presentation.kind,
      presentationLabel: presentation.label,
      unitPriceCents: presentation.priceCents,
      quantityMilli: getThresholdQuantity(rule),
    };
    return {
      ...line,
      subtotalCents: calculateLineTotal(line),
      totalCents: calculatePromotionTotal({ ...line, rule }),
    };
  }

  return {
    /** Undefined when no price goes down. */
    example: cheaper[0] && buildExample(cheaper[0]),
    productCount: countProducts(cheaper),
    belowCostCount: countProducts(belowCost),
  };
}
