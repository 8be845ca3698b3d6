import {
  buildLedger,
  DAY_MS,
  getCarriedBalance,
  HISTORY_DAY_COUNT,
  ZERO_CENTS,
  type StoreDocument,
} from '@marchante/domain';
import { useMemo, useState } from 'react';

import { useWorkspace } from '../appContext';
import { useDocument, useDocuments } from '../useDocuments';
import { useOnlineDocuments } from '../useOnlineDocuments';

const PAGE_SIZE = 50;
/** One day less than the phone keeps, so that the cached and the online movements overlap. */
const CACHED_DURATION_MS = (HISTORY_DAY_COUNT - 1) * DAY_MS;

/** A customer's balance and movements. Older movements load online after `older.load`. */
export function useLedger(customer: StoreDocument<'customers'>) {
  const { clock } = useWorkspace();
  const [cachedSinceMs] = useState(() => clock.getTimeMs() - CACHED_DURATION_MS);
  const [isOlderRequested, setIsOlderRequested] = useState(false);
  const balanceCents = useDocument('balances', customer.id)?.balanceCents ?? ZERO_CENTS;
  const cachedMovements = useDocuments('creditMovements');
  const online = useOnlineDocuments(
    {
      collection: 'creditMovements',
      filters: [
        ['customerId', '==', customer.id],
        ['createdAtMs', '<', cachedSinceMs],
      ],
      orderBy: ['createdAtMs', 'desc'],
      limit: PAGE_SIZE,
    },
    { enabled: isOlderRequested },
  );

  const entries = useMemo(() => {
    const movements = [
      ...cachedMovements.filter((movement) => movement.customerId === customer.id),
      ...online.documents,
    ];
    const uniqueMovements = new Map(movements.map((movement) => [movement.id, movement]));
    return buildLedger([...uniqueMovements.values()], balanceCents);
  }, [cachedMovements, online.documents, customer.id, balanceCents]);

  const mayHaveOlder =
    customer.createdAtMs < cachedSinceMs || getCarriedBalance(entries, balanceCents) !== 0;

  return {
    balanceCents,
    entries,
    older: {
      isAvailable: isOlderRequested ? online.hasNextPage : mayHaveOlder,
      isLoading: online.isLoading,
      error: online.error,
      load: () => (isOlderRequested ? online.loadNextPage() : setIsOlderRequested(true)),
      retry: online.refetch,
    },
  };
}

export type Ledger = ReturnType<typeof useLedger>;
