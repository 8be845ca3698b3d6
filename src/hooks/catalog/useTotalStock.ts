import { getKnownQuantity, sumMilli } from '@marchante/domain';
import { useCallback, useSyncExternalStore } from 'react';

import { useWorkspace } from '../appContext';

/**
 * The stock of several variants together, in thousandths. A variant below zero counts as none.
 * Undefined while a variant's stock is unknown and no other has any, since the model may not be sold out.
 */
export function useTotalStock(products: readonly { id: string }[]): number | undefined {
  const { documents } = useWorkspace();
  const subscribe = useCallback(
    (onChange: () => void) => documents.subscribe('stock', onChange),
    [documents],
  );
  return useSyncExternalStore(subscribe, () => {
    const quantitiesMilli = products.map(({ id }) =>
      getKnownQuantity(documents.getDocument('stock', id)),
    );
    const totalMilli = sumMilli(quantitiesMilli.map((milli) => Math.max(milli ?? 0, 0)));
    return totalMilli === 0 && quantitiesMilli.includes(undefined) ? undefined : totalMilli;
  });
}
