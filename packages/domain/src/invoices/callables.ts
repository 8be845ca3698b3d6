import { z } from 'zod';

import type { StampedCfdi } from './cfdi';
import { OWNER_INVOICE_ACCESS } from './invoiceItems';
import { periodRequestSchema } from './periods';
import { idSchema } from '../core/fieldSchemas';
import { amountSchema } from '../core/units';
import type { CallableTable } from '../definitions/callable';
import { cancellationReasonSchema } from '../shapes/invoices';
import { issuerDetailsSchema } from '../shapes/taxDetails';

/** SAT's .cer and .key files are under 2 KB. */
export const MAX_SEAL_FILE_BYTE_COUNT = 12_000;

const sealFileSchema = z.base64().max((MAX_SEAL_FILE_BYTE_COUNT / 3) * 4);
const invoiceReferenceSchema = z.object({ invoiceId: idSchema });

export const sealPasswordSchema = z.string().min(1, 'required').max(256, 'too_long');

// An invoice that exists can be shared and cancelled after a downgrade, so those need no feature.
export const invoiceCallables = {
  saveIssuer: {
    access: OWNER_INVOICE_ACCESS,
    input: z.object({
      details: issuerDetailsSchema,
      /** Null keeps the stored seal certificate. */
      seal: z
        .object({
          certificateBase64: sealFileSchema,
          keyBase64: sealFileSchema,
          password: sealPasswordSchema,
        })
        .nullable(),
    }),
    output: z.object({}),
  },
  previewGlobalInvoice: {
    access: OWNER_INVOICE_ACCESS,
    input: periodRequestSchema,
    output: z.object({ saleCount: z.int(), totalCents: amountSchema, unpaidSaleCount: z.int() }),
  },
  /** Retries a pending stamp or cancellation at once. */
  refreshInvoice: {
    access: { permission: 'issueInvoices' },
    input: invoiceReferenceSchema,
    output: z.object({}),
  },
  cancelInvoice: {
    access: { permission: 'manageStore' },
    input: invoiceReferenceSchema.extend({ reason: cancellationReasonSchema }),
    output: z.object({}),
  },
  getInvoiceXml: {
    access: { permission: 'issueInvoices' },
    input: invoiceReferenceSchema,
    output: z.object({ xml: z.string() }),
  },
  getStampedCfdi: {
    access: { permission: 'issueInvoices' },
    input: invoiceReferenceSchema,
    output: z.custom<StampedCfdi>(),
  },
} satisfies CallableTable;
