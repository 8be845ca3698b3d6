import { listProductMovements } from '@marchante/domain';
import { useMemo } from 'react';

import { LIST_PAGE_SIZE, useDocumentQuery } from '../useDocumentQuery';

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
