import { idSchema, namedInvoiceDetailsSchema } from '@marchante/domain';
import { z } from 'zod';

import type { FormDraftType } from '../useFormDraft';

const invoiceFormDraftSchema = z.object({
  /** The id that the invoice is saved under. */
  invoiceId: idSchema,
  values: namedInvoiceDetailsSchema.omit({ unlistedTaxRates: true }).extend({
    /** As typed, so possibly invalid. */
    receiver: z.object({
      rfc: z.string(),
      legalName: z.string(),
      taxRegime: z.string(),
      zip: z.string(),
      cfdiUse: z.string(),
    }),
  }),
});
export type InvoiceFormDraft = z.infer<typeof invoiceFormDraftSchema>;

export const INVOICE_FORM_DRAFT_TYPE: FormDraftType<InvoiceFormDraft> = {
  schema: invoiceFormDraftSchema,
  isRecorded({ invoiceId }, documents) {
    const invoice = documents.getDocument('invoices', invoiceId);
    // A failed invoice still awaits its correction.
    return invoice !== undefined && invoice.status !== 'failed';
  },
};
