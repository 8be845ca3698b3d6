import {
  AppError,
  calculateNetTotal,
  findUnpaidSaleIds,
  formatMoneyInput,
  matchesQuery,
  sortNewestFirst,
  type StoreDocument,
} from '@marchante/domain';
import { useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';

import { useWorkspace } from '../appContext';
import { useDocuments } from '../useDocuments';
import { useSyncStatus } from '../useSyncStatus';

/** The given sales, newest first. Those older than the phone's history are downloaded. */
export function useSalesById(saleIds: readonly string[]) {
  const workspace = useWorkspace();
  const isConnected = useSyncStatus((status) => status.isConnected);
  const isCacheLoaded = useSyncStatus((status) => status.isCacheLoaded);
  const cachedSales = useDocuments('sales');
  const sales = useMemo(() => {
    const idSet = new Set(saleIds);
    return sortNewestFirst(cachedSales.filter((sale) => idSet.has(sale.id)));
  }, [cachedSales, saleIds]);
  const missingIds = saleIds.filter((saleId) => !sales.some((sale) => sale.id === saleId));

  const download = useQuery({
    enabled: isCacheLoaded && missingIds.length > 0,
    queryKey: ['invoiceSales', missingIds, isConnected],
    async queryFn() {
      const results = await Promise.all(
        missingIds.map((id) => workspace.fetchDocument('sales', id)),
      );
      const downloadedSales = results.filter((sale) => sale !== undefined);
      if (downloadedSales.length < missingIds.length) throw new AppError('not_found');
      return downloadedSales.length;
    },
  });

  return {
    sales,
    isComplete: missingIds.length === 0,
    error: download.error,
    refetch: () => void download.refetch(),
  };
}

/** The cached sales that an invoice holds. */
export function useHeldSales(invoiceId: string) {
  const sales = useDocuments('sales');
  return useMemo(
    () => sortNewestFirst(sales.filter((sale) => sale.invoiceId === invoiceId)),
    [sales, invoiceId],
  );
}

/** The cached sales without an invoice that match `query`, newest first. */
export function useUninvoicedSales(query: string) {
  const { documents } = useWorkspace();
  const allSales = useDocuments('sales');
  const customers = useDocuments('customers');
  const uninvoicedSales = useMemo(
    () =>
      sortNewestFirst(
        allSales.filter((sale) => sale.invoiceId === null && calculateNetTotal(sale) > 0),
      ),
    [allSales],
  );
  const unpaidSaleIds = useMemo(
    () => findUnpaidSaleIds(uninvoicedSales, documents),
    [uninvoicedSales, documents],
  );
  const customerNames = useMemo(
    () => new Map<string | null, string>(customers.map(({ id, name }) => [id, name])),
    [customers],
  );
  const sales = useMemo(() => {
    const getSearchText = (sale: StoreDocument<'sales'>) =>
      `${sale.receiptNumber} ${formatMoneyInput(calculateNetTotal(sale))} ${customerNames.get(sale.customerId) ?? ''}`;
    const plainQuery = query.replace(/[$,]/g, '').trim();
    return plainQuery
      ? uninvoicedSales.filter((sale) => matchesQuery(getSearchText(sale), plainQuery))
      : uninvoicedSales;
  }, [uninvoicedSales, customerNames, query]);

  return { sales, unpaidSaleIds, customerNames };
}
