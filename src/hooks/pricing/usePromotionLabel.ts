import { findFeaturedPromotion, getPresentations, type StoreDocument } from '@marchante/domain';
import { useTranslation } from 'react-i18next';

import { createPromotionIndex } from '@/store/pricing/promotionIndex';

import { useIndex } from '../useIndex';
import { formatPromotionLabel } from './promotionLabel';

/** The short label of today's best promotion on the product's default presentation, for its tile or row. */
export function usePromotionLabel(product: StoreDocument<'products'>): string | undefined {
  const { t } = useTranslation();
  const findPromotions = useIndex(createPromotionIndex);
  const [presentation] = getPresentations(product);
  const promotions = findPromotions(product, presentation);
  const featured = findFeaturedPromotion(promotions, presentation.priceCents);
  return featured && formatPromotionLabel(t, featured.rule, presentation.kind);
}
