import { sortOrders, type PurchaseOrderStatus } from '@marchante/domain';

import { LIST_PAGE_SIZE, useDocumentQuery } from '../useDocumentQuery';
import { useStoreProfile } from '../useDocuments';

export type OrderFilter = Exclude<PurchaseOrderStatus, 'reversed'> | 'all';

export function useOrderList(filter: OrderFilter) {
  const { documents, ...progress } = useDocumentQuery(
    { collection: 'purchaseOrders', oldestMs: useStoreProfile().createdAtMs },
    // The phone keeps every order until it is received.
    { enabled: filter === 'all' || filter === 'received', pageSize: LIST_PAGE_SIZE },
  );
  return {
    ...progress,
    hasOrders: documents.length > 0,
    orders: sortOrders(documents).filter((order) => filter === 'all' || order.status === filter),
  };
}
