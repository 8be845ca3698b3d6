import { sortNewestFirst } from '@marchante/domain';

import { useDocuments } from '../useDocuments';

/** The returns and the void of a sale that the phone holds, newest first. */
export function useSaleReturns(saleId: string) {
  return sortNewestFirst(
    useDocuments('saleReturns').filter((saleReturn) => saleReturn.saleId === saleId),
  );
}

/** The return that the cart with this `saleId` replaces. */
export function useExchangedReturn(saleId: string) {
  return useDocuments('saleReturns').find((saleReturn) => saleReturn.exchangeSaleId === saleId);
}
