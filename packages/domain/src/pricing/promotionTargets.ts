import {
  getProductTargetKeys,
  getPromotionUnit,
  getTargetKey,
  getUnitKey,
} from './promotionCoverage';
import { groupBy } from '../core/arrays';
import type { StoreDocument } from '../documents/types';
import { getPresentations, type IdentifiedPresentation } from '../shapes/product';
import type { PromotionTarget, PromotionTerms, PromotionUnit } from '../shapes/promotion';

type Product = StoreDocument<'products'>;

/** One way in which a target's product is sold. */
export interface TargetPresentation {
  product: Product;
  presentation: IdentifiedPresentation;
}

/** Every presentation of the unarchived products that `target` includes. */
export function listTargetPresentations(
  target: PromotionTarget,
  products: readonly Product[],
): TargetPresentation[] {
  const targetKey = getTargetKey(target);
  return products
    .filter((product) => !product.isArchived && getProductTargetKeys(product).includes(targetKey))
    .flatMap((product) =>
      getPresentations(product).map((presentation) => ({ product, presentation })),
    );
}

/** The units that a rule can count, the most common first. Each has the label of its first presentation. */
export function listPromotionUnits(
  presentations: readonly TargetPresentation[],
): { unit: PromotionUnit; label: string }[] {
  const groups = groupBy(presentations, ({ presentation }) =>
    getUnitKey(getPromotionUnit(presentation)),
  );
  return [...groups.values()]
    .sort((first, second) => second.length - first.length)
    .map((group) => {
      const { presentation } = group[0] as TargetPresentation;
      return { unit: getPromotionUnit(presentation), label: presentation.label };
    });
}

export type PromotionStatus = 'running' | 'upcoming' | 'ended';

/** By its dates alone: a running promotion can still exclude today's weekday. */
export function getPromotionStatus(
  { startDate, endDate }: PromotionTerms,
  businessDate: string,
): PromotionStatus {
  if (endDate !== null && endDate < businessDate) return 'ended';
  return startDate !== null && startDate > businessDate ? 'upcoming' : 'running';
}
