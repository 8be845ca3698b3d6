import type { StoreDocument } from '@marchante/domain';

import { useDocumentQuery } from '../useDocumentQuery';
import { useDocuments } from '../useDocuments';

/** The returns and the void of a sale, newest first. */
export function useSaleReturns(sale: StoreDocument<'sales'>) {
  return useDocumentQuery(
    { collection: 'saleReturns', filters: [['saleId', '==', sale.id]], oldestMs: sale.createdAtMs },
    { enabled: sale.status === 'voided' || sale.lines.some((line) => line.returnedMilli > 0) },
  );
}

/** The return that the cart with this `saleId` replaces. */
export function useExchangedReturn(saleId: string) {
  return useDocuments('saleReturns').find((saleReturn) => saleReturn.exchangeSaleId === saleId);
}
