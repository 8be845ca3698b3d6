import { findFeaturedPromotion, getPresentations, type StoreDocument } from '@marchante/domain';

import { useTranslation } from '@/i18n/useTranslation';
import { createPromotionIndex } from '@/store/pricing/promotionIndex';

import { useIndex } from '../useIndex';
import { formatPromotionLabel } from './promotionLabel';

type Product = StoreDocument<'products'>;

/** Today's best promotion on the product's default presentation. */
export function useFeaturedPromotion(product: Product): { id: string; label: string } | undefined {
  const { t } = useTranslation();
  const findPromotions = useIndex(createPromotionIndex);
  const [presentation] = getPresentations(product);
  const promotions = findPromotions(product, presentation);
  const featured = findFeaturedPromotion(promotions, presentation.priceCents);
  return (
    featured && {
      id: featured.id,
      label: formatPromotionLabel(t, featured.rule, presentation.kind),
    }
  );
}

/** The short label of that promotion, for the product's tile or row. */
export const usePromotionLabel = (product: Product) => useFeaturedPromotion(product)?.label;
