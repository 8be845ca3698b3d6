import { buildLedger, ZERO_CENTS, type StoreDocument } from '@marchante/domain';
import { useMemo } from 'react';

import type { StoreQuery } from '@/store/queries/storeQuery';

import { LIST_PAGE_SIZE, useDocumentQuery } from '../useDocumentQuery';
import { useDocument } from '../useDocuments';

export const buildLedgerQuery = (
  customer: StoreDocument<'customers'>,
): StoreQuery<'creditMovements'> => ({
  collection: 'creditMovements',
  filters: [['customerId', '==', customer.id]],
  oldestMs: customer.createdAtMs,
});

/** A customer's balance and movements. Older movements load online after `loadMore`. */
export function useLedger(customer: StoreDocument<'customers'>) {
  const balanceCents = useDocument('balances', customer.id)?.balanceCents ?? ZERO_CENTS;
  const { documents: movements, ...progress } = useDocumentQuery(buildLedgerQuery(customer), {
    pageSize: LIST_PAGE_SIZE,
  });
  const entries = useMemo(() => buildLedger(movements, balanceCents), [movements, balanceCents]);
  return { ...progress, balanceCents, entries };
}

export type Ledger = ReturnType<typeof useLedger>;
