import { updateDocument, type DocumentChange } from '../documents/changes';
import type { DocumentReader } from '../documents/types';
import { isLiveInvoice } from '../shapes/invoices';
import type { ReturnLine, Sale } from '../shapes/sales';

/**
 * Records a return or void on the invoice that holds the sale. The invoice that it replaces is marked too, because that
 * one takes the sale back if the replacement is discarded or cancelled.
 */
export function getInvoiceMarks(
  { invoiceId }: Sale,
  saleReturnId: string,
  lines: readonly ReturnLine[],
  documents: DocumentReader,
): DocumentChange[] {
  if (!invoiceId || lines.every((line) => line.refundCents === 0)) return [];
  const replacedInvoiceId = documents.getDocument('invoices', invoiceId)?.replacedInvoiceId;
  return (replacedInvoiceId ? [invoiceId, replacedInvoiceId] : [invoiceId]).map((id) =>
    updateDocument('invoices', id, (invoice) =>
      isLiveInvoice(invoice)
        ? { uncreditedReturnIds: [...(invoice.uncreditedReturnIds ?? []), saleReturnId] }
        : undefined,
    ),
  );
}
