import type { StoreDocument } from '@marchante/domain';

import { useDocumentQuery } from '../useDocumentQuery';

/** The returns and the void of a sale, newest first. */
export function useSaleReturns(sale: StoreDocument<'sales'>) {
  return useDocumentQuery(
    { collection: 'saleReturns', filters: [['saleId', '==', sale.id]], oldestMs: sale.createdAtMs },
    { enabled: sale.status === 'voided' || sale.lines.some((line) => line.returnedMilli > 0) },
  );
}
