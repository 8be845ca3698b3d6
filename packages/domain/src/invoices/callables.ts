import { z } from 'zod';

import type { StampedCfdi } from './cfdi';
import { OWNER_INVOICE_ACCESS } from './invoiceItems';
import { periodRequestSchema } from './periods';
import type { UnratedItem } from './unsetTaxRates';
import { idSchema } from '../core/fieldSchemas';
import { amountSchema } from '../core/units';
import type { CallableTable } from '../definitions/callable';
import { cancellationReasonSchema, type InvoiceContent } from '../shapes/invoices';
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
    input: periodRequestSchema.extend({
      /** The sales that this invoice holds count too, because its retry keeps them. */
      failedInvoiceId: idSchema.nullable().default(null),
    }),
    output: z.object({
      saleCount: z.int(),
      totalCents: amountSchema,
      unpaidSaleCount: z.int(),
      /** Sold without a rate. Their products can have one by now. */
      unratedItems: z.array(z.custom<UnratedItem>()),
    }),
  },
  /** Retries a pending stamp or cancellation at once. For a stamped invoice, it reads SAT's status. */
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
  /** Discards a failed cancellation request, so that the invoice is no longer pending. */
  keepInvoice: {
    access: { permission: 'manageStore' },
    input: invoiceReferenceSchema,
    output: z.object({}),
  },
  /** All that a cashier may read of another member's invoice. Null when it does not exist. */
  getInvoiceKind: {
    access: { permission: 'issueInvoices' },
    input: invoiceReferenceSchema,
    output: z.object({ kind: z.custom<InvoiceContent['kind']>().nullable() }),
  },
  getCancellationReceipt: {
    access: { permission: 'issueInvoices' },
    input: invoiceReferenceSchema,
    output: z.object({ xml: z.string() }),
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
