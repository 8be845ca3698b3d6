import { listProductMovements } from '@marchante/domain';
import { useMemo, useState } from 'react';

import { useDocuments } from '../useDocuments';
import { useOnlineDocuments } from '../useOnlineDocuments';

/** The product's movements on this phone, and after `loadOlder` those that only the server keeps. */
export function useProductMovements(productId: string) {
  const cachedMovements = useDocuments('stockMovements');
  const [olderThanMs, setOlderThanMs] = useState<number>();
  const older = useOnlineDocuments(
    {
      collection: 'stockMovements',
      filters: [
        ['productIds', 'array-contains', productId],
        ['createdAtMs', '<=', olderThanMs],
      ],
      orderBy: ['createdAtMs', 'desc'],
    },
    { enabled: olderThanMs !== undefined },
  );
  const movements = useMemo(
    () => listProductMovements(productId, older.documents.concat(cachedMovements)),
    [productId, cachedMovements, older.documents],
  );
  const oldestMovement = movements.at(-1)?.movement;

  function loadOlder(): void {
    if (olderThanMs === undefined)
      setOlderThanMs(oldestMovement?.createdAtMs ?? Number.MAX_SAFE_INTEGER);
    else if (older.error) older.refetch();
    else older.loadNextPage();
  }

  const isServerExhausted =
    olderThanMs !== undefined && !older.isLoading && !older.error && !older.hasNextPage;
  return {
    movements,
    loadOlder,
    hasOlder: oldestMovement?.reason !== 'initial' && !isServerExhausted,
    isLoadingOlder: older.isLoading,
    olderError: older.error,
  };
}
