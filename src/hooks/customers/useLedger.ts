import { buildLedger, getCarriedBalance, ZERO_CENTS, type StoreDocument } from '@marchante/domain';
import { useMemo, useState } from 'react';

import { useWorkspace } from '../appContext';
import { useDocument, useDocuments } from '../useDocuments';
import { useOnlineDocuments } from '../useOnlineDocuments';

const PAGE_SIZE = 50;

/** A customer's balance and movements. Older movements load online after `older.load`. */
export function useLedger(customer: StoreDocument<'customers'>) {
  const workspace = useWorkspace();
  const [cachedSinceMs] = useState(() => workspace.getHistoryStartMs('creditMovements'));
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
    const movements = cachedMovements.filter(({ customerId }) => customerId === customer.id);
    const recentMovements = movements.filter(({ createdAtMs }) => createdAtMs >= cachedSinceMs);
    // The phone's copy of an older payment also shows its queued void.
    const olderMovements = online.documents.map(
      (older) => movements.find(({ id }) => id === older.id) ?? older,
    );
    return buildLedger([...recentMovements, ...olderMovements], balanceCents);
  }, [cachedMovements, cachedSinceMs, online.documents, customer.id, balanceCents]);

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
