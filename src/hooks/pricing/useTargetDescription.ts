import type { PromotionTarget, StoreDocument } from '@marchante/domain';
import { useCallback } from 'react';

import { useTranslation } from '@/i18n/useTranslation';

import { useWorkspace } from '../appContext';
import { useVariantLookup } from '../catalog/useVariantLookup';

export interface TargetDescription {
  name: string;
  /** The product, or a model's first variant. */
  product?: StoreDocument<'products'>;
}

/** Returns a function that names a promotion's product, model or category. */
export function useTargetDescription() {
  const { t } = useTranslation();
  const { documents } = useWorkspace();
  const findVariants = useVariantLookup();
  return useCallback(
    (target: PromotionTarget): TargetDescription => {
      if (target.type === 'category') return { name: target.category };
      const product =
        target.type === 'product'
          ? documents.getDocument('products', target.productId)
          : findVariants(target.groupId)[0];
      const name = target.type === 'product' ? product?.name : product?.variant?.groupName;
      return { name: name ?? t('pricing.target.missing'), product };
    },
    [t, documents, findVariants],
  );
}
