import {
  AppError,
  isRelatedContent,
  MAX_CFDI_BYTE_COUNT,
  PROFILE_ID,
  type StoreDocument,
} from '@marchante/domain';
import type { Transaction } from 'firebase-admin/firestore';

import { buildSealedXml } from './cfdi/cfdiXml';
import { assertSealIsUsable, getCertificateNumber } from './cfdi/seal';
import { reserveGlobalSales } from './globalInvoiceSales';
import { assertSameIssuer, readRelatedInvoice, type InvoiceLocation } from './invoiceDocument';
import { readInvoiceFile, writeInvoiceFile, type InvoiceFile } from './invoiceFile';
import { runLeasedTransaction, type InvoiceAttempt } from './invoiceLease';
import { getIssueDateTime } from './issueTime';
import { readRelatedContent } from './relatedContent';
import { readSalesContent } from './salesContent';
import { readSeal } from './storedSeal';
import { getStoreReference, patchDocument, readDocument } from '../shared/documents';

const getFolioReference = (storeId: string, series: string) =>
  getStoreReference(storeId).collection('invoiceFolios').doc(series);

async function readNextNumber(transaction: Transaction, storeId: string, series: string) {
  const counter = await transaction.get(getFolioReference(storeId, series));
  return { series, folio: (counter.get('lastFolio') ?? 0) + 1 };
}

async function createInvoiceFile(
  transaction: Transaction,
  location: InvoiceLocation,
  invoice: StoreDocument<'invoices'>,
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

  const replaced = await readRelatedInvoice(transaction, location, invoice.replacedInvoiceId);
  if (replaced) assertSameIssuer(replaced, profile);
  const number = invoice.number ?? (await readNextNumber(transaction, storeId, issuer.series));
  const header = {
    ...number,
    issuer,
    issuedAt: getIssueDateTime(timezone),
    certificateNumber: getCertificateNumber(seal.certificate),
    replacedUuid: replaced?.stamp?.uuid ?? null,
  };
  const { content, amounts, saleIds } = invoice;
  const { cfdi, fields, filledTaxRates, writeChanges } = isRelatedContent(content)
    ? await readRelatedContent(transaction, location, { content, amounts }, { header, profile })
    : await readSalesContent(transaction, location, { content, saleIds }, header);
  const file = {
    ...buildSealedXml(cfdi, seal),
    cfdi,
    filledTaxRates,
    revision: invoice.revision,
    sealedAtMs: Date.now(),
    stamp: null,
  };
  if (Buffer.byteLength(file.xml) > MAX_CFDI_BYTE_COUNT) throw new AppError('invoice_too_large');

  writeChanges?.();
  writeInvoiceFile(transaction, location, file);
  if (!invoice.number)
    transaction.set(getFolioReference(storeId, number.series), { lastFolio: number.folio });
  patchDocument(transaction, location, { ...fields, number });
  return file;
}

/** Returns the draft's sealed file. A revision is sealed once, so every attempt sends the same bytes. */
export async function sealInvoice(attempt: InvoiceAttempt): Promise<InvoiceFile> {
  const { location, invoice } = attempt;
  const file = await runLeasedTransaction(attempt, (transaction) =>
    readInvoiceFile(transaction, location),
  );
  if (file?.revision === invoice.revision) return file;

  if (invoice.content.kind === 'global') await reserveGlobalSales(attempt, invoice.content);
  return runLeasedTransaction(attempt, (transaction, current) =>
    createInvoiceFile(transaction, location, current),
  );
}
