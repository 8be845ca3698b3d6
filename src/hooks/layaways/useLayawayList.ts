import {
  filterByWords,
  foldText,
  listClosedLayaways,
  listOpenLayaways,
  listOverdueLayaways,
} from '@marchante/domain';
import { useMemo } from 'react';

import { useWorkspace } from '../appContext';
import { LIST_PAGE_SIZE, useDocumentQuery } from '../useDocumentQuery';
import { useDocuments } from '../useDocuments';
import { useFormat } from '../useFormat';

export type LayawayFilter = 'open' | 'overdue' | 'closed';

/** `query` matches the customer, the receipt number and the goods. The phone holds every open layaway. */
export function useLayawayList(filter: LayawayFilter, query: string) {
  const { documents } = useWorkspace();
  const today = useFormat().getToday();
  const { documents: layaways, ...progress } = useDocumentQuery(
    { collection: 'layaways' },
    { pageSize: LIST_PAGE_SIZE },
  );
  const lists = useMemo(
    () => ({
      open: listOpenLayaways(layaways),
      overdue: listOverdueLayaways(layaways, today),
      closed: listClosedLayaways(layaways),
    }),
    [layaways, today],
  );
  const entries = useMemo(
    () =>
      lists[filter].map((layaway) => {
        const customer = documents.getDocument('customers', layaway.customerId);
        const names = layaway.lines.map((line) => line.name);
        const searchText = foldText([customer?.name, layaway.receiptNumber, ...names].join(' '));
        return { layaway, searchText };
      }),
    [lists, filter, documents],
  );
  const matches = useMemo(
    () => filterByWords(entries, query).map((entry) => entry.layaway),
    [entries, query],
  );
  return { lists, matches, progress, isEmpty: layaways.length === 0 };
}

export function useOpenLayaways() {
  const layaways = useDocuments('layaways');
  return useMemo(() => listOpenLayaways(layaways), [layaways]);
}
