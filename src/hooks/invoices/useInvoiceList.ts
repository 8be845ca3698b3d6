import { searchInvoices, type InvoiceFilter } from '@marchante/domain';
import { useMemo, useState } from 'react';

import { LIST_PAGE_SIZE, useDocumentQuery } from '../useDocumentQuery';
import { useStoreProfile } from '../useDocuments';

/** The invoices of a filter and a search. During a search, `loadMore` loads every older invoice. */
export function useInvoiceList(filter: InvoiceFilter, searchText: string) {
  const [loadsAll, setLoadsAll] = useState(false);
  const { documents, ...progress } = useDocumentQuery(
    { collection: 'invoices', oldestMs: useStoreProfile().createdAtMs },
    // The phone keeps every pending invoice.
    { enabled: filter !== 'pending', pageSize: loadsAll ? undefined : LIST_PAGE_SIZE },
  );
  const invoices = useMemo(
    () => searchInvoices(documents, filter, searchText),
    [documents, filter, searchText],
  );
  return {
    ...progress,
    invoices,
    loadMore: searchText ? () => setLoadsAll(true) : progress.loadMore,
  };
}
