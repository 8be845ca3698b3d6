import type { StoreDocument } from '@marchante/domain';
import { useEffect } from 'react';

import { LIST_PAGE_SIZE, useDocumentQuery, type QueryFilter } from '../useDocumentQuery';
import { useStoreProfile } from '../useDocuments';

/**
 * Returns what `findValue` finds among the invoices that match `filter`. While `enabled` and it finds
 * nothing, older pages load. Offline, only the phone's invoices count.
 */
export function useEarlierInvoices<Value>(
  filter: QueryFilter,
  findValue: (invoices: readonly StoreDocument<'invoices'>[]) => Value | undefined,
  enabled: boolean,
): Value | undefined {
  const { documents, isComplete, isLoading, error, loadMore } = useDocumentQuery(
    { collection: 'invoices', filters: [filter], oldestMs: useStoreProfile().createdAtMs },
    { enabled, pageSize: LIST_PAGE_SIZE },
  );
  const value = findValue(documents);
  const needsOlder = value === undefined && !isComplete && !isLoading && !error;
  useEffect(() => {
    if (needsOlder) loadMore();
  }, [needsOlder, loadMore]);
  return value;
}
