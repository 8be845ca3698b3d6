import {
  AppError,
  applyTaxRates,
  calculateNetTotal,
  createTaxRateLookup,
  hasUnratedLines,
  isLiveInvoice,
  type InvoiceContent,
  type StoreDocument,
} from '@marchante/domain';
import type { Transaction } from 'firebase-admin/firestore';

import { readRelatedInvoice, type InvoiceLocation } from './invoiceDocument';
import { runLeasedTransaction, type InvoiceAttempt } from './invoiceLease';
import { createLoadedReader, readDocumentsById } from './loadedDocuments';
import { getCollectionReference, patchDocument } from '../shared/documents';

export const SALES_PER_TRANSACTION = 400;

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

/**
 * Returns the sales that have something to invoice, oldest first and with every rate filled in, and a reader of their
 * products. Throws `tax_rate_missing` while a rate is unset.
 */
export async function readRatedSales(
  storeId: string,
  candidates: readonly StoreDocument<'sales'>[],
  { kind, unlistedTaxRates }: InvoiceContent,
) {
  const chargedSales = candidates
    .filter((sale) => calculateNetTotal(sale) > 0)
    .sort((first, second) => first.createdAtMs - second.createdAtMs);
  // Only a named invoice states its products' SAT keys.
  const productIds = chargedSales
    .flatMap((sale) => sale.lines)
    .filter((line) => kind === 'named' || !line.taxRate)
    .map((line) => line.productId);
  const documents = createLoadedReader({
    products: await readDocumentsById(storeId, 'products', productIds),
  });
  const sales = applyTaxRates(chargedSales, createTaxRateLookup(unlistedTaxRates, documents));
  if (hasUnratedLines(sales)) throw new AppError('tax_rate_missing');
  return { sales, documents };
}

/** Returns whether the invoice may hold more sales. */
async function releaseSaleBatch(transaction: Transaction, { location, invoice }: InvoiceAttempt) {
  const replaced = await readRelatedInvoice(transaction, location, invoice.replacedInvoiceId);
  const heldSales = await transaction.get(
    getHeldSalesQuery(location).select().limit(SALES_PER_TRANSACTION),
  );
  const nextHolder = replaced && isLiveInvoice(replaced) ? replaced : undefined;
  setSalesInvoice(transaction, location.storeId, heldSales.docs, nextHolder?.id ?? null);
  if (nextHolder?.replacementInvoiceId === invoice.id) {
    const fields = { replacementInvoiceId: null, error: null };
    patchDocument(transaction, { ...location, id: nextHolder.id }, fields);
  }
  return heldSales.size === SALES_PER_TRANSACTION;
}

/** Frees the sales of a cancelled or discarded invoice, or returns them to the live invoice that it was to replace. */
export async function releaseSales(attempt: InvoiceAttempt): Promise<void> {
  let hasMoreSales = true;
  while (hasMoreSales)
    hasMoreSales = await runLeasedTransaction(attempt, (transaction) =>
      releaseSaleBatch(transaction, attempt),
    );
}
