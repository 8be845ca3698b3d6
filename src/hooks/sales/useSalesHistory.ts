import {
  buildSaleSearchIndex,
  getBusinessDayStartMs,
  parseReceiptNumber,
  searchSales,
  selectDaySales,
} from '@marchante/domain';
import { useMemo } from 'react';

import { useWorkspace } from '../appContext';
import { useDocumentQuery } from '../useDocumentQuery';
import { useDocuments } from '../useDocuments';
import { useIsLoadingDocuments } from '../useSyncStatus';

export function useDaySales(businessDate: string) {
  const { documents, ...progress } = useDocumentQuery({
    collection: 'sales',
    filters: [['businessDate', '==', businessDate]],
    oldestMs: getBusinessDayStartMs(businessDate, useWorkspace().documents),
  });
  const daySales = useMemo(
    () => selectDaySales(documents, businessDate),
    [documents, businessDate],
  );
  return { ...daySales, ...progress };
}

/** Searches the sales on the phone. A whole receipt number that is not among them is looked up online. */
export function useSaleSearch(query: string) {
  const allSales = useDocuments('sales');
  const customers = useDocuments('customers');
  const isLoadingDocuments = useIsLoadingDocuments();
  const index = useMemo(() => buildSaleSearchIndex(allSales, customers), [allSales, customers]);
  const sales = useMemo(() => searchSales(index, query), [index, query]);

  const receiptNumber = parseReceiptNumber(query) ?? '';
  const download = useDocumentQuery(
    { collection: 'sales', filters: [['receiptNumber', '==', receiptNumber]] },
    { enabled: /^[A-Z]/.test(receiptNumber) && sales[0]?.receiptNumber !== receiptNumber },
  );
  return { sales, isLoading: isLoadingDocuments || download.isLoading };
}
