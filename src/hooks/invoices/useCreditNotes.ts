import {
  acceptsRelatedDocuments,
  getInvoicedReturn,
  type InvoicedReturn,
  type StoreDocument,
} from '@marchante/domain';

import { useWorkspace } from '../appContext';
import { useDocumentQuery } from '../useDocumentQuery';
import { useStoreProfile } from '../useDocuments';

/** The returns that `invoice` still declares, and the request for one's credit note. */
export function useCreditNotes(invoice: StoreDocument<'invoices'>) {
  const workspace = useWorkspace();
  const returnIds = invoice.uncreditedReturnIds ?? [];
  // The request reads the return and its sale from the phone, so older ones are downloaded first.
  const saleReturns = useDocumentQuery({ collection: 'saleReturns', ids: returnIds }).documents;
  useDocumentQuery({ collection: 'sales', ids: saleReturns.map(({ saleId }) => saleId) });
  useDocumentQuery({
    collection: 'layaways',
    ids: returnIds.filter((id) => invoice.saleIds.includes(id)),
  });

  /** Queues the request and returns the credit note's id. */
  async function requestCreditNote({ id: saleReturnId }: InvoicedReturn): Promise<string> {
    const creditNoteId = workspace.services.device.createId();
    await workspace.submit('creditNote.create', creditNoteId, {
      invoiceId: invoice.id,
      saleReturnId,
    });
    return creditNoteId;
  }

  return {
    uncreditedReturns: returnIds.flatMap((id) => getInvoicedReturn(id, workspace.documents) ?? []),
    canCredit: acceptsRelatedDocuments(invoice, useStoreProfile().issuer),
    requestCreditNote,
  };
}
