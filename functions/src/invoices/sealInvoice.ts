import {
  AppError,
  buildCfdi,
  calculateNetTotal,
  MAX_GLOBAL_INVOICE_SALE_COUNT,
  PROFILE_ID,
  sumNetTotals,
  type StoreDocument,
} from '@marchante/domain';
import type { Transaction } from 'firebase-admin/firestore';

import { buildSealedXml } from './cfdi/cfdiXml';
import { assertSealIsUsable, getCertificateNumber } from './cfdi/seal';
import {
  readRelatedInvoice,
  runIfCurrent,
  type InvoiceAttempt,
  type InvoiceLocation,
} from './invoiceDocument';
import { readInvoiceFile, writeInvoiceFile, type InvoiceFile } from './invoiceFile';
import { getHeldSalesQuery, reservePeriodSales, setSalesInvoice } from './invoiceSales';
import { getIssueDateTime } from './issueTime';
import { createLoadedReader, readDocumentsById } from './loadedDocuments';
import { readSeal } from './storedSeal';
import { getStoreReference, patchDocument, readDocument, readQuery } from '../shared/documents';

type StoredInvoice = StoreDocument<'invoices'>;

const getFolioReference = (storeId: string, series: string) =>
  getStoreReference(storeId).collection('invoiceFolios').doc(series);

async function readNextNumber(transaction: Transaction, storeId: string, series: string) {
  const counter = await transaction.get(getFolioReference(storeId, series));
  return { series, folio: (counter.get('lastFolio') ?? 0) + 1 };
}

/** A held sale can have been voided or returned since the request. */
async function readHeldSales(transaction: Transaction, location: InvoiceLocation) {
  const heldSales = await readQuery<'sales'>(getHeldSalesQuery(location), transaction);
  const sales = heldSales
    .filter((sale) => calculateNetTotal(sale) > 0)
    .sort((first, second) => first.createdAtMs - second.createdAtMs);
  if (sales.length === 0) throw new AppError('nothing_to_invoice');
  if (sales.length > MAX_GLOBAL_INVOICE_SALE_COUNT) throw new AppError('too_many_sales');
  return { sales, droppedSales: heldSales.filter((sale) => calculateNetTotal(sale) <= 0) };
}

async function createInvoiceFile(
  transaction: Transaction,
  location: InvoiceLocation,
  invoice: StoredInvoice,
): Promise<InvoiceFile> {
  const { storeId } = location;
  const profile = await readDocument(
    { storeId, collection: 'profile', id: PROFILE_ID },
    transaction,
  );
  if (!profile?.issuer) throw new AppError('issuer_missing');
  const { issuer, timezone } = profile;
  const seal = await readSeal(transaction, storeId);
  assertSealIsUsable(seal, issuer.rfc, Date.now());

  const { sales, droppedSales } = await readHeldSales(transaction, location);
  const namedSales = invoice.content.kind === 'named' ? sales : [];
  const productIds = namedSales.flatMap((sale) => sale.lines.map((line) => line.productId));
  const products = await readDocumentsById(storeId, 'products', productIds);
  const replaced = await readRelatedInvoice(transaction, location, invoice.replacedInvoiceId);
  const number = invoice.number ?? (await readNextNumber(transaction, storeId, issuer.series));

  const header = {
    ...number,
    issuer,
    issuedAt: getIssueDateTime(timezone),
    certificateNumber: getCertificateNumber(seal.certificate),
    replacedUuid: replaced?.stamp?.uuid ?? null,
  };
  const cfdi = buildCfdi(header, invoice.content, sales, createLoadedReader({ products }));
  const file = { ...buildSealedXml(cfdi, seal), cfdi, revision: invoice.revision, stamp: null };

  writeInvoiceFile(transaction, location, file);
  setSalesInvoice(transaction, storeId, droppedSales, null);
  if (!invoice.number)
    transaction.set(getFolioReference(storeId, number.series), { lastFolio: number.folio });
  patchDocument(transaction, location, {
    number,
    saleIds: namedSales.map((sale) => sale.id),
    amounts: {
      saleCount: sales.length,
      salesTotalCents: sumNetTotals(sales),
      totalCents: cfdi.totals.totalCents,
    },
  });
  return file;
}

/**
 * Returns the draft's sealed file. A revision is sealed once, so every attempt sends the same bytes.
 * Returns undefined when the invoice has moved on.
 */
export async function sealInvoice(attempt: InvoiceAttempt): Promise<InvoiceFile | undefined> {
  const { location, invoice } = attempt;
  async function readSealedFile(transaction: Transaction) {
    const file = await readInvoiceFile(transaction, location);
    return file?.revision === invoice.revision ? file : undefined;
  }

  if (invoice.content.kind === 'global' && !(await runIfCurrent(attempt, readSealedFile)))
    await reservePeriodSales(attempt, invoice.content.period);
  return runIfCurrent(
    attempt,
    async (transaction, current) =>
      (await readSealedFile(transaction)) ?? createInvoiceFile(transaction, location, current),
  );
}
