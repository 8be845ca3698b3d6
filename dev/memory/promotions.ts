import { randomUUID } from 'node:crypto';

import {
  getDefaultPresentation,
  getPromotionUnit,
  toCents,
  toMilli,
  type LinePromotion,
  type PromotionRule,
  type PromotionTerms,
  type StoreDocument,
} from '@marchante/domain';

import type { ItemOptions, MemoryStore } from './MemoryStore';

export const THREE_FOR_25: PromotionRule = {
  type: 'bundle',
  quantityMilli: toMilli(3000),
  priceCents: toCents(2500),
};

export interface PromotionOptions extends Partial<PromotionTerms> {
  /** Gives the default target, and the unit of its default presentation. */
  product: StoreDocument<'products'>;
}

export function buildPromotionTerms({
  product,
  rule = THREE_FOR_25,
  ...terms
}: PromotionOptions): PromotionTerms {
  return {
    target: { type: 'product', productId: product.id },
    rule,
    unit: rule.type === 'percentage' ? null : getPromotionUnit(getDefaultPresentation(product)),
    startDate: null,
    endDate: null,
    weekdays: null,
    ...terms,
  };
}

/** Returns the promotion as a line copies it. */
export function addPromotion(
  store: MemoryStore,
  promotion: PromotionOptions,
  options?: ItemOptions,
): LinePromotion {
  const id = randomUUID();
  const terms = buildPromotionTerms(promotion);
  const payload = { additions: [{ id, terms }], removedIds: [] };
  store.applyItem('promotionBatch.create', randomUUID(), payload, options);
  return { id, rule: terms.rule };
}

export function removePromotion(store: MemoryStore, id: string, options?: ItemOptions): void {
  const payload = { additions: [], removedIds: [id] };
  store.applyItem('promotionBatch.create', randomUUID(), payload, options);
}
