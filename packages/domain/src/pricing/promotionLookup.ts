import {
  coversPresentation,
  getProductTargetKeys,
  getTargetKey,
  hasSchedule,
  isScheduledOn,
  type TargetedProduct,
} from './promotionCoverage';
import { groupBy } from '../core/arrays';
import type { Presentation } from '../shapes/product';
import type { LinePromotion, Promotion } from '../shapes/promotion';

/** Returns today's promotions for a presentation of `product`, in order of id. */
export type PromotionLookup = (
  product: TargetedProduct,
  presentation: Pick<Presentation, 'kind' | 'factorMilli'>,
) => LinePromotion[];

/** A lookup costs the same however many `promotions` there are. */
export function createPromotionLookup(
  promotions: readonly (Promotion & { id: string })[],
  getToday: () => string,
): PromotionLookup {
  const promotionsByTarget = groupBy(
    promotions.filter((promotion) => promotion.removedAtMs === null),
    (promotion) => getTargetKey(promotion.target),
  );
  // Finding the store's day is slower than the rest of a lookup, and most promotions do not need it.
  const isScheduled = (promotion: Promotion) =>
    !hasSchedule(promotion) || isScheduledOn(promotion, getToday());
  return (product, presentation) =>
    getProductTargetKeys(product)
      .flatMap((key) => promotionsByTarget.get(key) ?? [])
      .filter((promotion) => coversPresentation(promotion, presentation) && isScheduled(promotion))
      .map(({ id, rule }) => ({ id, rule }))
      .sort((first, second) => (first.id < second.id ? -1 : 1));
}
