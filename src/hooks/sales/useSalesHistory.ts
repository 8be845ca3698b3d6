import {
  buildSaleSearchIndex,
  parseReceiptNumber,
  searchSales,
  selectDaySales,
} from '@marchante/domain';
import { useMemo } from 'react';

import { useLastUncachedDate } from './useLastUncachedDate';
import { useOlderDocuments } from './useOlderDocuments';
import { useDocuments } from '../useDocuments';
import { useIsLoadingDocuments } from '../useSyncStatus';

const PAGE_SIZE = 300;

export function useDaySales(businessDate: string) {
  const allSales = useDocuments('sales');
  const isLoadingDocuments = useIsLoadingDocuments();
  const download = useOlderDocuments(
    {
      collection: 'sales',
      filters: [['businessDate', '==', businessDate]],
      orderBy: ['createdAtMs', 'desc'],
      limit: PAGE_SIZE,
    },
    businessDate <= useLastUncachedDate('sales'),
  );
  const daySales = useMemo(() => selectDaySales(allSales, businessDate), [allSales, businessDate]);
  return { ...daySales, ...download, isLoading: isLoadingDocuments || download.isLoading };
}

/** Searches the sales on the phone. A whole receipt number that is not among them is looked up online. */
export function useSaleSearch(query: string) {
  const allSales = useDocuments('sales');
  const customers = useDocuments('customers');
  const isLoadingDocuments = useIsLoadingDocuments();
  const index = useMemo(() => buildSaleSearchIndex(allSales, customers), [allSales, customers]);
  const sales = useMemo(() => searchSales(index, query), [index, query]);

  const receiptNumber = parseReceiptNumber(query) ?? '';
  const download = useOlderDocuments(
    {
      collection: 'sales',
      filters: [['receiptNumber', '==', receiptNumber]],
      orderBy: ['createdAtMs', 'desc'],
    },
    /^[A-Z]/.test(receiptNumber) && sales[0]?.receiptNumber !== receiptNumber,
  );
  return { sales, isLoading: isLoadingDocuments || download.isLoading };
}
