import { randomUUID } from 'node:crypto';

import {
  AppError,
  calculateNetTotal,
  findUnpaidSaleIds,
  getEarliestTimeMs,
  isCreditSale,
  MAX_GLOBAL_INVOICE_SALE_COUNT,
  splitIntoChunks,
  takeFittingSales,
  type GlobalInvoiceContent,
  type InvoicePeriod,
  type StoreDocument,
} from '@marchante/domain';

import { patchInvoice, runLeasedTransaction, type InvoiceAttempt } from './invoiceLease';
import {
  getHeldSalesQuery,
  readRatedSales,
  SALES_PER_TRANSACTION,
  setSalesInvoice,
} from './invoiceSales';
import { createLoadedReader, readDocumentsById } from './loadedDocuments';
import { getCollectionReference, getDocumentReference, readQuery } from '../shared/documents';

async function readUnpaidSaleIds(storeId: string, sales: StoreDocument<'sales'>[]) {
  const creditSales = sales.filter(isCreditSale);
  if (creditSales.length === 0) return new Set<string>();
  const customerIds = creditSales.map((sale) => sale.customerId);
  // Balances are read last: a sale made in between then is treated as unpaid.
  const creditMovements = await readQuery<'creditMovements'>(
    getCollectionReference(storeId, 'creditMovements').where(
      'createdAtMs',
      '>',
      getEarliestTimeMs(creditSales),
    ),
  );
  const balances = await readDocumentsById(storeId, 'balances', customerIds);
  return findUnpaidSaleIds(creditSales, createLoadedReader({ balances, creditMovements }));
}

/** Returns the period's paid sales that no invoice holds. Throws `too_many_sales` before reading any. */
export async function findUninvoicedSales(storeId: string, period: InvoicePeriod) {
  const query = getCollectionReference(storeId, 'sales')
    .where('invoiceId', '==', null)
    .where('status', '==', 'completed')
    .where('businessDate', '>=', period.startDate)
    .where('businessDate', '<=', period.endDate);
  if ((await query.count().get()).data().count > MAX_GLOBAL_INVOICE_SALE_COUNT)
    throw new AppError('too_many_sales');

  const sales = (await readQuery<'sales'>(query)).filter((sale) => calculateNetTotal(sale) > 0);
  const unpaidSaleIds = await readUnpaidSaleIds(storeId, sales);
  return {
    sales: sales.filter((sale) => !unpaidSaleIds.has(sale.id)),
    unpaidSaleCount: unpaidSaleIds.size,
  };
}

/** Skips any sale that `fromInvoiceId` no longer holds. Null stands for no invoice. */
async function moveSales(
  attempt: InvoiceAttempt,
  sales: readonly { id: string }[],
  { fromInvoiceId, toInvoiceId }: { fromInvoiceId: string | null; toInvoiceId: string | null },
): Promise<void> {
  const { storeId } = attempt.location;
  for (const batch of splitIntoChunks(sales, SALES_PER_TRANSACTION)) {
    await runLeasedTransaction(attempt, async (transaction) => {
      const snapshots = await transaction.getAll(
        ...batch.map(({ id }) => getDocumentReference({ storeId, collection: 'sales', id })),
        { fieldMask: ['invoiceId'] },
      );
      const movedSales = snapshots.filter((sale) => sale.get('invoiceId') === fromInvoiceId);
      setSalesInvoice(transaction, storeId, movedSales, toInvoiceId);
    });
  }
}

/**
 * Leaves the invoice holding the period's oldest sales that fit in one document, and names a next part when more remain.
 * The rates of the whole period are checked first, so that a later part does not fail for them.
 */
export async function reserveGlobalSales(attempt: InvoiceAttempt, content: GlobalInvoiceContent) {
  const { location, invoice } = attempt;
  const heldSales = await readQuery<'sales'>(getHeldSalesQuery(location));
  const { sales: freeSales } = await findUninvoicedSales(location.storeId, content.period);
  const { sales } = await readRatedSales(location.storeId, [...heldSales, ...freeSales], content);
  const partIds = new Set(takeFittingSales(sales).map((sale) => sale.id));

  const surplusSales = heldSales.filter((sale) => !partIds.has(sale.id));
  const addedSales = freeSales.filter((sale) => partIds.has(sale.id));
  await moveSales(attempt, surplusSales, { fromInvoiceId: invoice.id, toInvoiceId: null });
  await moveSales(attempt, addedSales, { fromInvoiceId: null, toInvoiceId: invoice.id });
  await patchInvoice(attempt, { nextPartId: partIds.size < sales.length ? randomUUID() : null });
}
