import { buildLedger, ZERO_CENTS, type StoreDocument } from '@marchante/domain';
import { useMemo } from 'react';

import { LIST_PAGE_SIZE, useDocumentQuery } from '../useDocumentQuery';
import { useDocument } from '../useDocuments';

/** A customer's balance and movements. Older movements load online after `loadMore`. */
export function useLedger(customer: StoreDocument<'customers'>) {
  const balanceCents = useDocument('balances', customer.id)?.balanceCents ?? ZERO_CENTS;
  const { documents: movements, ...progress } = useDocumentQuery(
    {
      collection: 'creditMovements',
      filters: [['customerId', '==', customer.id]],
      oldestMs: customer.createdAtMs,
    },
    { pageSize: LIST_PAGE_SIZE },
  );
  const entries = useMemo(() => buildLedger(movements, balanceCents), [movements, balanceCents]);
  return { ...progress, balanceCents, entries };
}

export type Ledger = ReturnType<typeof useLedger>;
