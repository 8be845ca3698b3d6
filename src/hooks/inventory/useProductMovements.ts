import { getReadScope, listProductMovements } from '@marchante/domain';
import { useMemo } from 'react';

import { useWorkspace } from '../appContext';
import { LIST_PAGE_SIZE, useDocumentQuery } from '../useDocumentQuery';

/** False for a member who reads only their own, such as a cashier. */
export function useReadsAllMovements(): boolean {
  return getReadScope('stockMovements', useWorkspace().member.permissions) === 'all';
}

/** The product's movements, newest first. Older ones load online after `loadMore`. */
export function useProductMovements(productId: string) {
  const { documents, ...progress } = useDocumentQuery(
    { collection: 'stockMovements', filters: [['productIds', 'array-contains', productId]] },
    { pageSize: LIST_PAGE_SIZE },
  );
  const movements = useMemo(
    () => listProductMovements(productId, documents),
    [productId, documents],
  );
  const isComplete = progress.isComplete || documents.at(-1)?.reason === 'initial';
  return { ...progress, isComplete, movements };
}
