import {
  AppError,
  calculateNetTotal,
  findUnpaidSaleIds,
  formatMoneyInput,
  isLiveInvoice,
  matchesQuery,
  sortNewestFirst,
  type StoreDocument,
} from '@marchante/domain';
import { useMemo } from 'react';

import { useWorkspace } from '../appContext';
import { useDocumentQuery } from '../useDocumentQuery';
import { useDocuments } from '../useDocuments';

/** The given sales, newest first. An id that the server lacks too is a `not_found` error. */
export function useSalesById(saleIds: readonly string[]) {
  const {
    documents: sales,
    isComplete,
    error,
    retry,
  } = useDocumentQuery({ collection: 'sales', ids: saleIds });
  const hasAllSales = sales.length === saleIds.length;
  return {
    sales,
    isComplete: hasAllSales,
    error: isComplete && !hasAllSales ? new AppError('not_found') : error,
    retry,
  };
}

/** The sales that an invoice holds. Those of a global invoice are too many to download, so only the phone's count. */
export function useHeldSales(invoice: StoreDocument<'invoices'>) {
  const progress = useDocumentQuery(
    { collection: 'sales', ids: invoice.saleIds },
    { enabled: isLiveInvoice(invoice) },
  );
  const phoneSales = useDocuments('sales');
  const sales = useMemo(
    () => sortNewestFirst(phoneSales.filter((sale) => sale.invoiceId === invoice.id)),
    [phoneSales, invoice.id],
  );
  return { sales, progress };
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
