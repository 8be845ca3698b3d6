import {
  AppError,
  applyFilledTaxRates,
  applyTaxRates,
  calculateNetTotal,
  createTaxRateLookup,
  getInvoicedReturn,
  getInvoicedSales,
  hasUnratedLines,
  isLiveInvoice,
  type Invoice,
  type InvoicedSale,
  type SalesContent,
  type StoreDocument,
} from '@marchante/domain';
import type { Transaction } from 'firebase-admin/firestore';

import { readRelatedInvoice, type InvoiceLocation } from './invoiceDocument';
import type { InvoiceFile } from './invoiceFile';
import { runLeasedTransaction, type InvoiceAttempt } from './invoiceLease';
import { createLoadedReader, readDocumentsById } from './loadedDocuments';
import { getCollectionReference, patchDocument, readQuery } from '../shared/documents';

export const SALES_PER_TRANSACTION = 400;

export const getHeldSalesQuery = ({ storeId, id }: InvoiceLocation) =>
  getCollectionReference(storeId, 'sales').where('invoiceId', '==', id);

const getHeldLayawaysQuery = ({ storeId, id }: InvoiceLocation) =>
  getCollectionReference(storeId, 'layaways').where('invoiceId', '==', id);

/** Reads the sales with these ids, and the layaways among them. */
async function readSalesAndLayaways(
  transaction: Transaction,
  storeId: string,
  ids: readonly string[],
) {
  const sales = await readDocumentsById(storeId, 'sales', ids, transaction);
  const plainSaleIds = new Set(sales.filter((sale) => !sale.isLayaway).map((sale) => sale.id));
  const layawayIds = ids.filter((id) => !plainSaleIds.has(id));
  const layaways = await readDocumentsById(storeId, 'layaways', layawayIds, transaction);
  return createLoadedReader({ sales, layaways });
}

/** Returns the sales that the invoice holds. A named invoice can also hold layaways. */
export async function readHeldSales(
  transaction: Transaction,
  location: InvoiceLocation,
  { content, saleIds }: Pick<Invoice, 'content' | 'saleIds'>,
): Promise<InvoicedSale[]> {
  if (content.kind === 'global')
    return readQuery<'sales'>(getHeldSalesQuery(location), transaction);
  const documents = await readSalesAndLayaways(transaction, location.storeId, saleIds);
  return getInvoicedSales(saleIds, documents).filter((sale) => sale.invoiceId === location.id);
}

/** Returns the sales as they are now, with the rates at which the invoice of `file` declared them. */
export async function readDeclaredSales(
  transaction: Transaction,
  storeId: string,
  saleIds: readonly string[],
  file: InvoiceFile,
) {
  const documents = await readSalesAndLayaways(transaction, storeId, saleIds);
  return applyFilledTaxRates(getInvoicedSales(saleIds, documents), file.filledTaxRates);
}

export async function readSaleReturn(transaction: Transaction, storeId: string, id: string) {
  const documents = createLoadedReader({
    saleReturns: await readDocumentsById(storeId, 'saleReturns', [id], transaction),
    layaways: await readDocumentsById(storeId, 'layaways', [id], transaction),
  });
  const saleReturn = getInvoicedReturn(id, documents);
  if (!saleReturn) throw new Error(`Store ${storeId} has no return or cancelled layaway ${id}`);
  return saleReturn;
}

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
 * Returns the sales that have something to invoice, oldest first and with every rate filled in, and their
 * products. Throws `tax_rate_missing` while a rate is unset.
 */
export async function readRatedSales(
  storeId: string,
  candidates: readonly StoreDocument<'sales'>[],
  { kind, unlistedTaxRates }: SalesContent,
) {
  const chargedSales = candidates
    .filter((sale) => calculateNetTotal(sale) > 0)
    .sort((first, second) => first.createdAtMs - second.createdAtMs);
  // Only a named invoice states its products' SAT keys.
  const productIds = chargedSales
    .flatMap((sale) => sale.lines)
    .filter((line) => kind === 'named' || !line.taxRate)
    .map((line) => line.productId);
  const products = await readDocumentsById(storeId, 'products', productIds);
  const documents = createLoadedReader({ products });
  const sales = applyTaxRates(chargedSales, createTaxRateLookup(unlistedTaxRates, documents));
  if (hasUnratedLines(sales)) throw new AppError('tax_rate_missing');
  return { sales, products };
}

/** Returns whether the invoice may hold more sales. */
async function releaseSaleBatch(transaction: Transaction, { location, invoice }: InvoiceAttempt) {
  const replaced = await readRelatedInvoice(transaction, location, invoice.replacedInvoiceId);
  const heldSales = await transaction.get(
    getHeldSalesQuery(location).select().limit(SALES_PER_TRANSACTION),
  );
  const heldLayaways = await transaction.get(getHeldLayawaysQuery(location).select());
  const nextHolder = replaced && isLiveInvoice(replaced) ? replaced : undefined;
  setSalesInvoice(transaction, location.storeId, heldSales.docs, nextHolder?.id ?? null);
  for (const { id } of heldLayaways.docs)
    patchDocument(
      transaction,
      { ...location, collection: 'layaways', id },
      { invoiceId: nextHolder?.id ?? null },
    );
  if (nextHolder?.replacementInvoiceId === invoice.id) {
    const fields = { replacementInvoiceId: null, error: null };
    patchDocument(transaction, { ...location, id: nextHolder.id }, fields);
  }
  return heldSales.size === SALES_PER_TRANSACTION;
}

/**
 * Releases the sales of a cancelled or discarded invoice, or returns them to the live invoice that it was to replace.
 */
export async function releaseSales(attempt: InvoiceAttempt): Promise<void> {
  let hasMoreSales = true;
  while (hasMoreSales)
    hasMoreSales = await runLeasedTransaction(attempt, (transaction) =>
      releaseSaleBatch(transaction, attempt),
    );
}
