import { z } from 'zod';

import type { CustomerTaxDetails } from './customers';
import { taxRateSchema } from './product';
import type { PaymentForm } from './satCatalogs';
import type { ErrorCode } from '../core/errorCodes';
import type { ErrorParameters } from '../core/errors';
import { nameSchema } from '../core/fieldSchemas';
import { priceSchema, type Cents } from '../core/units';

export const periodicitySchema = z.enum(['daily', 'weekly', 'fortnightly', 'monthly', 'bimonthly']);
export type Periodicity = z.infer<typeof periodicitySchema>;

/** Both dates are inclusive business dates. */
export interface InvoicePeriod {
  periodicity: Periodicity;
  startDate: string;
  endDate: string;
}

/** Keeps the request's transaction within Firestore's 10 MB, with the largest sales. */
export const MAX_NAMED_INVOICE_SALE_COUNT = 50;
/** For one request. The server splits them into as many invoices as the provider's size limit needs. */
export const MAX_GLOBAL_INVOICE_SALE_COUNT = 10_000;
export const MAX_UNLISTED_TAX_RATE_COUNT = 1000;

/** The IVA rates that a member chose, for one invoice, for its items that are not in the catalog. */
export const unlistedTaxRatesSchema = z
  .array(
    z.object({
      name: nameSchema,
      /** Null stands for every price. */
      unitPriceCents: priceSchema.nullable(),
      taxRate: taxRateSchema,
    }),
  )
  .max(MAX_UNLISTED_TAX_RATE_COUNT);
export type UnlistedTaxRate = z.infer<typeof unlistedTaxRatesSchema>[number];

export const cancellationReasonSchema = z.enum(['01', '02', '03', '04']);
export type CancellationReason = z.infer<typeof cancellationReasonSchema>;

export interface NamedInvoiceOptions {
  receiver: CustomerTaxDetails;
  paymentForm: PaymentForm;
  itemizesIeps: boolean;
  /** Has an effect only where `isWithholdingApplicable`. */
  withholdsIsr: boolean;
}

export interface NamedInvoiceContent extends NamedInvoiceOptions {
  kind: 'named';
  customerId: string | null;
  unlistedTaxRates: UnlistedTaxRate[];
}

export interface GlobalInvoiceContent {
  kind: 'global';
  period: InvoicePeriod;
  /** Counts from 1, among the invoices into which one request was split. */
  partNumber: number;
  unlistedTaxRates: UnlistedTaxRate[];
}

export type InvoiceContent = NamedInvoiceContent | GlobalInvoiceContent;

export interface InvoiceCancellation {
  reason: CancellationReason;
  /** SAT has the request. */
  isSubmitted: boolean;
  /** The server keeps SAT's acknowledgement of the request. */
  hasReceipt: boolean;
}

/**
 * `draft` waits for its stamp, and `cancelling` for SAT's answer. `discarded` is a failed invoice that the
 * user gave up.
 */
export type InvoiceStatus =
  'draft' | 'stamped' | 'failed' | 'cancelling' | 'cancelled' | 'discarded';

/** The certification service's own text, or the code of a failure on our side. */
export type InvoiceError =
  { providerMessage: string } | { code: ErrorCode; parameters?: ErrorParameters };

export interface Invoice {
  memberId: string;
  content: InvoiceContent;
  /** Empty for a global invoice, whose sales are found by their `invoiceId`. */
  saleIds: string[];
  status: InvoiceStatus;
  /** Rises with each correction and cancellation request, so that a late attempt at an earlier one changes nothing. */
  revision: number;
  /** Final once sealed. Null until then for a global invoice, and while a rate is unset. */
  amounts: { saleCount: number; salesTotalCents: Cents; totalCents: Cents } | null;
  /** Assigned at the first sealing, and kept through corrections. */
  number: { series: string; folio: number } | null;
  stamp: { uuid: string; stampedAtMs: number; issuerRfc: string } | null;
  error: InvoiceError | null;
  cancellation: InvoiceCancellation | null;
  /**
   * The `saleReturns` (returns and voids) of its sales since it was sealed, which it therefore still declares. Null in
   * an invoice of format 1, which did not record them.
   */
  uncreditedReturnIds: string[] | null;
  /** The global invoice that takes the rest of the period. The server creates it when this one is stamped. */
  nextPartId: string | null;
  /** The two ends of a replacement, which is cancellation reason 01. */
  replacedInvoiceId: string | null;
  replacementInvoiceId: string | null;
}

export interface InvoiceDocuments {
  invoices: Invoice;
}

/** A live invoice holds its sales. */
export const isLiveInvoice = ({ status }: Pick<Invoice, 'status'>) =>
  status !== 'cancelled' && status !== 'discarded';

export const formatInvoiceNumber = ({ series, folio }: NonNullable<Invoice['number']>) =>
  `${series}-${folio}`;

export function getCancellationReasons({
  content,
}: Pick<Invoice, 'content'>): CancellationReason[] {
  return content.kind === 'global' ? ['02', '03', '04'] : ['01', '02', '03'];
}

/** The fields that start a cancellation. The server then submits it. */
export function getCancellationFields(
  invoice: Invoice,
  reason: CancellationReason,
): Partial<Invoice> {
  return {
    status: 'cancelling',
    revision: invoice.revision + 1,
    error: null,
    cancellation: { reason, isSubmitted: false, hasReceipt: false },
  };
}
