import { isIncomeLine } from './income';
import { updateDocument, type DocumentChange } from '../documents/changes';
import type { DocumentReader } from '../documents/types';
import { isLiveInvoice } from '../shapes/invoices';
import type { ReturnLine, Sale } from '../shapes/sales';

/**
 * Records a return or void on the invoice that holds the sale. The invoice that it replaces is marked too, because that
 * one takes the sale back if the replacement is discarded or cancelled.
 */
export function getInvoiceMarks(
  { invoiceId, lines: saleLines }: Pick<Sale, 'invoiceId' | 'lines'>,
  saleReturnId: string,
  lines: readonly ReturnLine[],
  documents: DocumentReader,
): DocumentChange[] {
  const refundsIncome = lines.some(({ lineIndex, refundCents }) => {
    const saleLine = saleLines[lineIndex];
    return refundCents > 0 && saleLine !== undefined && isIncomeLine(saleLine);
  });
  if (!invoiceId || !refundsIncome) return [];
  const replacedInvoiceId = documents.getDocument('invoices', invoiceId)?.replacedInvoiceId;
  return (replacedInvoiceId ? [invoiceId, replacedInvoiceId] : [invoiceId]).map((id) =>
    updateDocument('invoices', id, (invoice) =>
      isLiveInvoice(invoice)
        ? { uncreditedReturnIds: [...(invoice.uncreditedReturnIds ?? []), saleReturnId] }
        : undefined,
    ),
  );
}
