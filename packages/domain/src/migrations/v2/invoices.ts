import type { Migration } from '../migration';

interface InvoiceV1 {
  content: { kind: 'named' | 'global' };
  cancellation: object | null;
}

/** Format 1 asked for no rates, so a request whose sales lack them fails visibly until they are chosen. */
const addUnlistedRates = (request: object) => ({ unlistedTaxRates: [], ...request });

export const invoicesMigration: Migration = {
  items: {
    'invoice.create': (request: { details: object }) => ({
      ...request,
      details: addUnlistedRates(request.details),
    }),
    'invoice.update': addUnlistedRates,
  },
  documents: {
    // The defaults come first, because the server patches these fields into a format 1 document.
    invoices: ({ content, cancellation, ...invoice }: InvoiceV1) => ({
      uncreditedReturnIds: null,
      relatedIds: [],
      deferral: null,
      debtorIds: [],
      nextPartId: null,
      ...invoice,
      content: addUnlistedRates(
        content.kind === 'global' ? { partNumber: 1, ...content } : content,
      ),
      cancellation: cancellation && { hasReceipt: false, ...cancellation },
    }),
  },
};
