import { useCallback, useSyncExternalStore } from 'react';

import { useWorkspace } from '../appContext';

/** The stock of several variants together, in thousandths. A variant below zero counts as none. */
export function useTotalStock(products: readonly { id: string }[]): number {
  const { documents } = useWorkspace();
  const subscribe = useCallback(
    (onChange: () => void) => documents.subscribe('stock', onChange),
    [documents],
  );
  return useSyncExternalStore(subscribe, () =>
    products.reduce(
      (sum, { id }) => sum + Math.max(documents.getDocument('stock', id)?.quantityMilli ?? 0, 0),
      0,
    ),
  );
}
