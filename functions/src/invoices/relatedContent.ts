// The steps of stamping and releasing a credit note or a payment complement.
import {
  AppError,
  buildComplementCfdi,
  buildCreditNoteCfdi,
  buildReturnedSale,
  getComplementAmount,
  getRelatedReceiver,
  isLiveInvoice,
  isRelatedContent,
  sumCents,
  toCents,
  type CfdiHeader,
  type CreditNoteContent,
  type Invoice,
  type OriginalInvoice,
  type RelatedContent,
  type StoreProfile,
} from '@marchante/domain';
import type { Transaction } from 'firebase-admin/firestore';

import { assertSameIssuer, readRelatedInvoice, type InvoiceLocation } from './invoiceDocument';
import { readInvoiceFile, type InvoiceFile, type SealableContent } from './invoiceFile';
import { runLeasedTransaction, type InvoiceAttempt } from './invoiceLease';
import { readDeclaredSales, readSaleReturn } from './invoiceSales';
import { createLoadedReader, readDocumentsById } from './loadedDocuments';
import { patchDocument, readDocument } from '../shared/documents';

interface SealingContext {
  header: CfdiHeader;
  profile: StoreProfile;
}

async function readOriginal(
  transaction: Transaction,
  location: InvoiceLocation,
  { invoiceId }: RelatedContent,
  profile: StoreProfile,
) {
  const invoice = await readRelatedInvoice(transaction, location, invoiceId);
  const file = await readInvoiceFile(transaction, { ...location, id: invoiceId });
  if (invoice?.status !== 'stamped' || isRelatedContent(invoice.content) || !file?.stamp)
    throw new AppError('original_invoice_cancelled');
  assertSameIssuer(invoice, profile);
  return { file, original: { content: invoice.content, cfdi: file.cfdi, uuid: file.stamp.uuid } };
}

/** SAT checks a receiver against today's registry, so the customer's saved details replace the invoice's. */
async function readCurrentReceiver(
  transaction: Transaction,
  { storeId }: InvoiceLocation,
  { receiver, kind }: RelatedContent,
  { content }: OriginalInvoice,
) {
  const id = content.kind === 'named' ? content.customerId : null;
  const customer =
    id && (await readDocument({ storeId, collection: 'customers', id }, transaction));
  const taxDetails = customer ? customer.taxDetails : null;
  return taxDetails?.rfc === receiver.rfc ? getRelatedReceiver(taxDetails, kind) : receiver;
}

async function readReturnedSale(
  transaction: Transaction,
  storeId: string,
  { saleReturnId }: CreditNoteContent,
  originalFile: InvoiceFile,
) {
  const saleReturn = await readSaleReturn(transaction, storeId, saleReturnId);
  const [sale] = await readDeclaredSales(transaction, storeId, [saleReturn.saleId], originalFile);
  if (!sale) throw new Error(`Return ${saleReturnId} has no sale ${saleReturn.saleId}`);
  return buildReturnedSale(sale, saleReturn);
}

export async function readRelatedContent(
  transaction: Transaction,
  location: InvoiceLocation,
  { amounts, content: requested }: Pick<Invoice, 'amounts'> & { content: RelatedContent },
  { header, profile }: SealingContext,
): Promise<SealableContent> {
  const { storeId } = location;
  const { file, original } = await readOriginal(transaction, location, requested, profile);
  const receiver = await readCurrentReceiver(transaction, location, requested, original);
  const content = { ...requested, receiver };
  if (content.kind === 'complement') {
    const cfdi = buildComplementCfdi(header, content, { original, timezone: profile.timezone });
    return { cfdi, fields: { content } };
  }

  const returnedSale = await readReturnedSale(transaction, storeId, content, file);
  const productIds = returnedSale.lines.map((line) => line.productId);
  const products = await readDocumentsById(storeId, 'products', productIds);
  const documents = createLoadedReader({ products });
  const cfdi = buildCreditNoteCfdi(header, content, { original, returnedSale }, documents);
  const { totalCents } = cfdi.totals;
  return { cfdi, fields: { content, amounts: amounts && { ...amounts, totalCents } } };
}

function getReleasedFields(original: Invoice, content: RelatedContent): Partial<Invoice> {
  const { uncreditedReturnIds, deferral } = original;
  if (!isLiveInvoice(original)) return {};
  if (content.kind === 'creditNote')
    return { uncreditedReturnIds: [...(uncreditedReturnIds ?? []), content.saleReturnId] };
  const amountCents = getComplementAmount(content);
  return {
    deferral: deferral && {
      ...deferral,
      paidCents: toCents(deferral.paidCents - amountCents),
      balanceCents: sumCents([deferral.balanceCents, amountCents]),
      isPaused: deferral.isPaused || !content.isPaymentVoided,
    },
  };
}

/** Marks the return or payment of a cancelled or discarded document as undeclared on its invoice. */
export function releaseRelatedContent(attempt: InvoiceAttempt, content: RelatedContent) {
  const { location } = attempt;
  return runLeasedTransaction(attempt, async (transaction) => {
    const original = await readRelatedInvoice(transaction, location, content.invoiceId);
    if (!original?.relatedIds.includes(location.id)) return;
    patchDocument(
      transaction,
      { ...location, id: original.id },
      {
        ...getReleasedFields(original, content),
        relatedIds: original.relatedIds.filter((id) => id !== location.id),
      },
    );
  });
}
