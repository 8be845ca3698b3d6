// The requests for credit notes and payment complements.
import { z } from 'zod';

import { getInvoicedReturn, getInvoicedSale, type InvoicedReturn } from './invoicedSales';
import { getFormerIssuerRfc } from './invoiceIssues';
import {
  buildDraftInvoice,
  canAuthorRead,
  getFailedInvoiceRejection,
  getIssuer,
  getNewInvoiceRejection,
  getRedraftFields,
  NAMED_INVOICE_ACCESS,
} from './invoiceItems';
import { getGeneralPublic, getRelatedReceiver } from './receivers';
import { buildReturnedSale } from './relatedCfdi';
import { findLargestForm, getPaymentForm } from './salePayments';
import { idSchema } from '../core/fieldSchemas';
import type { Cents } from '../core/units';
import { defineItemType } from '../definitions/itemType';
import { createDocument, updateDocument } from '../documents/changes';
import type { DocumentReader } from '../documents/types';
import { calculateNetTotal } from '../sales/refunds';
import type { CreditNoteContent, Invoice } from '../shapes/invoices';
import type { PaymentMethod } from '../shapes/payments';
import type { Sale } from '../shapes/sales';
import { FORGIVEN_DEBT_FORM, type CfdiPaymentForm } from '../shapes/satCatalogs';

const creditNoteRequestSchema = z.object({ invoiceId: idSchema, saleReturnId: idSchema });
type CreditNoteRequest = z.infer<typeof creditNoteRequestSchema>;

/** Whether a credit note or a complement can refer to the invoice now. */
export const acceptsRelatedDocuments = (invoice: Invoice, issuer: { rfc: string } | null) =>
  invoice.status === 'stamped' &&
  !invoice.replacementInvoiceId &&
  !getFormerIssuerRfc(invoice, issuer);

/** The form that paid back the most. Lowering the debt of an unpaid invoice pays nothing back. */
function getRefundForm({ refunds }: InvoicedReturn, sale: Sale, invoice: Invoice): CfdiPaymentForm {
  const isUnpaid =
    invoice.deferral !== null && invoice.deferral.paidCents < (invoice.amounts?.totalCents ?? 0);
  const amounts = (Object.entries(refunds) as [PaymentMethod, Cents][]).map(
    ([method, amountCents]) => {
      const payment = sale.payments.find((entry) => entry.method === method) ?? { method };
      const lowersDebt = method === 'credit' && isUnpaid;
      const paymentForm: CfdiPaymentForm = lowersDebt
        ? FORGIVEN_DEBT_FORM
        : getPaymentForm(payment);
      return { amountCents, paymentForm };
    },
  );
  return findLargestForm(amounts);
}

function getCreditSources(
  { invoiceId, saleReturnId }: CreditNoteRequest,
  documents: DocumentReader,
) {
  const issuer = getIssuer(documents);
  const invoice = documents.getDocument('invoices', invoiceId);
  const saleReturn = getInvoicedReturn(saleReturnId, documents);
  const sale = saleReturn && getInvoicedSale(saleReturn.saleId, documents);
  return issuer && invoice && saleReturn && sale && { issuer, invoice, saleReturn, sale };
}

/** Writes the draft of one return's or void's credit note, and takes that off the invoice's uncredited ones. */
export const creditNoteCreate = defineItemType({
  payloadSchema: creditNoteRequestSchema,
  access: NAMED_INVOICE_ACCESS,

  getRejection(item, documents) {
    const sources = getCreditSources(item.payload, documents);
    const newInvoiceRejection = getNewInvoiceRejection(item, documents);
    if (newInvoiceRejection || !sources) return newInvoiceRejection ?? 'not_found';
    const { invoice, saleReturn, issuer } = sources;
    if (!canAuthorRead(item, invoice, documents)) return 'permission_denied';
    if (!acceptsRelatedDocuments(invoice, issuer)) return 'invoice_status_changed';
    return invoice.uncreditedReturnIds?.includes(saleReturn.id)
      ? undefined
      : 'return_already_credited';
  },

  getChanges({ entityId, authorId, payload }, documents) {
    const sources = getCreditSources(payload, documents);
    if (!sources) return [];
    const { issuer, invoice, saleReturn, sale } = sources;
    const receiver =
      invoice.content.kind === 'global' ? getGeneralPublic(issuer) : invoice.content.receiver;
    const content: CreditNoteContent = {
      kind: 'creditNote',
      ...payload,
      receiver: getRelatedReceiver(receiver, 'creditNote'),
      paymentForm: getRefundForm(saleReturn, sale, invoice),
    };
    const returnedCents = calculateNetTotal(buildReturnedSale(sale, saleReturn));
    return [
      createDocument('invoices', entityId, {
        ...buildDraftInvoice(authorId, content),
        saleIds: [sale.id],
        amounts: { saleCount: 1, salesTotalCents: returnedCents, totalCents: returnedCents },
      }),
      updateDocument('invoices', invoice.id, ({ uncreditedReturnIds, relatedIds }) => ({
        uncreditedReturnIds: (uncreditedReturnIds ?? []).filter((id) => id !== saleReturn.id),
        relatedIds: [...new Set([...relatedIds, entityId])],
      })),
    ];
  },
});

// SAT requires the complements of an invoice that exists, so these two need no plan.

/** Tries a failed credit note or complement again. */
export const relatedInvoiceUpdate = defineItemType({
  payloadSchema: z.object({}),
  access: { permission: 'issueInvoices' },
  getRejection: (item, documents) =>
    getFailedInvoiceRejection(item, documents, ['creditNote', 'complement']),
  getChanges: ({ entityId }) => [updateDocument('invoices', entityId, getRedraftFields)],
});

/** Resumes the complements of the deferred invoice `entityId`. */
export const invoiceDeferralUpdate = defineItemType({
  payloadSchema: z.object({}),
  access: { permission: 'issueInvoices' },
  getRejection(item, documents) {
    const invoice = documents.getDocument('invoices', item.entityId);
    if (!invoice?.deferral) return 'not_found';
    return canAuthorRead(item, invoice, documents) ? undefined : 'permission_denied';
  },
  getChanges: ({ entityId }) => [
    updateDocument('invoices', entityId, ({ deferral }) => ({
      deferral: deferral && { ...deferral, isPaused: false },
    })),
  ],
});
