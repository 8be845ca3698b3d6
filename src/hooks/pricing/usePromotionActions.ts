import { hasChangedFields, type PromotionTerms, type StoreDocument } from '@marchante/domain';

import { useWorkspace } from '../appContext';

export function usePromotionActions() {
  const workspace = useWorkspace();
  const { createId } = workspace.services.device;
  const submitBatch = (additions: { id: string; terms: PromotionTerms }[], removedIds: string[]) =>
    workspace.submit('promotionBatch.create', createId(), { additions, removedIds });

  return {
    async savePromotion(terms: PromotionTerms, replaced?: StoreDocument<'promotions'>) {
      if (replaced && !hasChangedFields<PromotionTerms>(replaced, terms)) return;
      await submitBatch([{ id: createId(), terms }], replaced ? [replaced.id] : []);
    },
    removePromotion: ({ id }: StoreDocument<'promotions'>) => submitBatch([], [id]),
    restorePromotion: (promotion: StoreDocument<'promotions'>) =>
      submitBatch([{ id: promotion.id, terms: promotion }], []),
  };
}
