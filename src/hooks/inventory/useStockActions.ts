import type { ItemPayload, Milli } from '@marchante/domain';

import { useWorkspace } from '../appContext';

export function useStockActions(productId: string) {
  const workspace = useWorkspace();
  const { createId } = workspace.services.device;
  return {
    adjustStock: (adjustment: Omit<ItemPayload<'stockAdjustment.create'>, 'productId'>) =>
      workspace.submit('stockAdjustment.create', createId(), { ...adjustment, productId }),

    /** Applies a count of the product's total in the store. */
    countProduct: (quantityMilli: Milli) =>
      workspace.submit('productCount.create', createId(), {
        countId: createId(),
        zoneId: null,
        lines: [{ productId, quantityMilli, countedAtMs: workspace.clock.getTimeMs() }],
      }),
  };
}
