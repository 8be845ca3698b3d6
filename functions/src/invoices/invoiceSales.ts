import {
  AppError,
  findUnpaidSaleIds,
  getEarliestTimeMs,
  calculateNetTotal,
  isCreditSale,
  isLiveInvoice,
  MAX_GLOBAL_INVOICE_SALE_COUNT,
  splitIntoChunks,
  type InvoicePeriod,
  type StoreDocument,
} from '@marchante/domain';
import type { Transaction } from 'firebase-admin/firestore';

import {
  readRelatedInvoice,
  runIfCurrent,
  type InvoiceAttempt,
  type InvoiceLocation,
} from './invoiceDocument';
import { readInvoiceFile } from './invoiceFile';
import { createLoadedReader, readDocumentsById } from './loadedDocuments';
import {
  getCollectionReference,
  getDocumentReference,
  patchDocument,
  readQuery,
} from '../shared/documents';

const SALES_PER_TRANSACTION = 400;

export const getHeldSalesQuery = ({ storeId, id }: InvoiceLocation) =>
  getCollectionReference(storeId, 'sales').where('invoiceId', '==', id);

export function setSalesInvoice(
  transaction: Transaction,
  storeId: string,
  sales: readonly { id: string }[],
  invoiceId: string | null,
): void {
  for (const { id } of sales)
    patchDocument(transaction, { storeId, collection: 'sales', id }, { invoiceId });
}

async function readUnpaidSaleIds(storeId: string, sales: StoreDocument<'sales'>[]) {
  const creditSales = sales.filter(isCreditSale);
  if (creditSales.length === 0) return new Set<string>();
  const customerIds = creditSales.map((sale) => sale.customerId);
  // Balances are read last: a sale made in between then errs towards unpaid.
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

/** Reserves the period's sales for a global invoice, skipping any that another invoice takes first. */
export async function reservePeriodSales(attempt: InvoiceAttempt, period: InvoicePeriod) {
  const { location, invoice } = attempt;
  const { storeId } = location;
  const { sales } = await findUninvoicedSales(storeId, period);
  for (const batch of splitIntoChunks(sales, SALES_PER_TRANSACTION)) {
    await runIfCurrent(attempt, async (transaction) => {
      // Once a concurrent attempt has sealed the invoice, a sale reserved here would be missing from its XML.
      if ((await readInvoiceFile(transaction, location))?.revision === invoice.revision) return;
      const snapshots = await transaction.getAll(
        ...batch.map(({ id }) => getDocumentReference({ storeId, collection: 'sales', id })),
        { fieldMask: ['invoiceId'] },
      );
      const freeSales = snapshots.filter((snapshot) => snapshot.get('invoiceId') === null);
      setSalesInvoice(transaction, storeId, freeSales, invoice.id);
    });
  }
}

/** Returns whether the invoice may hold more sales. */
async function releaseSaleBatch(transaction: Transaction, { location, invoice }: InvoiceAttempt) {
  const replaced = await readRelatedInvoice(transaction, location, invoice.replacedInvoiceId);
  const heldSales = await transaction.get(
    getHeldSalesQuery(location).select().limit(SALES_PER_TRANSACTION),
  );
  const nextHolder = replaced && isLiveInvoice(replaced) ? replaced : undefined;
  setSalesInvoice(transaction, location.storeId, heldSales.docs, nextHolder?.id ?? null);
  if (nextHolder?.replacementInvoiceId === invoice.id)
    patchDocument(transaction, { ...location, id: nextHolder.id }, { replacementInvoiceId: null });
  return heldSales.size === SALES_PER_TRANSACTION;
}

/** Frees the sales of a cancelled or discarded invoice, or returns them to the live invoice that it was to replace. */
export async function releaseSales(attempt: InvoiceAttempt): Promise<void> {
  let hasMoreSales: boolean | undefined = true;
  while (hasMoreSales)
    hasMoreSales = await runIfCurrent(attempt, (transaction) =>
      releaseSaleBatch(transaction, attempt),
    );
}
