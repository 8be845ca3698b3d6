import {
  AppError,
  calculateNetTotal,
  findUnpaidSaleIds,
  formatMoneyInput,
  isLiveInvoice,
  matchesQuery,
  sortNewestFirst,
  toInvoicedSale,
  type StoreDocument,
} from '@marchante/domain';
import { useMemo } from 'react';

import { useWorkspace } from '../appContext';
import { useDocumentQuery } from '../useDocumentQuery';
import { useDocuments } from '../useDocuments';

/** The undelivered layaways among `ids`, as sales. */
function useLayawaySales(ids: readonly string[]) {
  const layaways = useDocuments('layaways');
  return useMemo(
    () =>
      layaways
        .filter(({ id, status }) => status !== 'delivered' && ids.includes(id))
        .map(toInvoicedSale),
    [layaways, ids],
  );
}

const omitIds = (ids: readonly string[], omitted: readonly { id: string }[]) =>
  ids.filter((id) => !omitted.some((document) => document.id === id));

/** The given sales and layaways, newest first. An id that the server lacks too is a `not_found` error. */
export function useSalesById(saleIds: readonly string[]) {
  const layawaySales = useLayawaySales(saleIds);
  const { documents, isComplete, error, retry } = useDocumentQuery({
    collection: 'sales',
    ids: omitIds(saleIds, layawaySales),
  });
  const sales = useMemo(() => [...layawaySales, ...documents], [layawaySales, documents]);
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
  const layawaySales = useLayawaySales(invoice.saleIds);
  const progress = useDocumentQuery(
    { collection: 'sales', ids: omitIds(invoice.saleIds, layawaySales) },
    { enabled: isLiveInvoice(invoice) && invoice.content.kind === 'named' },
  );
  const phoneSales = useDocuments('sales');
  const sales = useMemo(
    () =>
      sortNewestFirst(
        [...layawaySales, ...phoneSales].filter((sale) => sale.invoiceId === invoice.id),
      ),
    [layawaySales, phoneSales, invoice.id],
  );
  return { sales, layawayIds: layawaySales.map(({ id }) => id), progress };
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
