import type { StoreDocument } from '../documents/types';
import type { Promotion } from '../shapes/promotion';

export type PublicPromotion = Promotion & { id: string };

/** Returns the promotions that are not removed, by id, after `changes`. The page checks their schedules. */
export function applyPromotionChanges(
  current: ReadonlyMap<string, PublicPromotion>,
  changes: readonly StoreDocument<'promotions'>[],
): Map<string, PublicPromotion> {
  const promotions = new Map(current);
  for (const promotion of changes) {
    const { id, target, rule, unit, startDate, endDate, weekdays, removedAtMs } = promotion;
    if (promotion.isDeleted || removedAtMs !== null) promotions.delete(id);
    else promotions.set(id, { id, target, rule, unit, startDate, endDate, weekdays, removedAtMs });
  }
  return promotions;
}
