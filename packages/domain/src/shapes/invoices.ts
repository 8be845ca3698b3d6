import { z } from 'zod';

import type { CustomerTaxDetails } from './customers';
import type { PaymentForm } from './satCatalogs';
import type { ErrorCode } from '../core/errorCodes';
import type { ErrorParameters } from '../core/errors';
import type { Cents } from '../core/units';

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
export const MAX_GLOBAL_INVOICE_SALE_COUNT = 10_000;

export const cancellationReasonSchema = z.enum(['01', '02', '03', '04']);
export type CancellationReason = z.infer<typeof cancellationReasonSchema>;

export interface NamedInvoiceOptions {
  receiver: CustomerTaxDetails;
  paymentForm: PaymentForm;
  itemizesIeps: boolean;
  /** Has an effect only where `isWithholdingApplicable`. */
  withholdsIsr: boolean;
}

export type InvoiceContent =
  | ({ kind: 'named'; customerId: string | null } & NamedInvoiceOptions)
  | { kind: 'global'; period: InvoicePeriod };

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
  /** Final once sealed. Null until then for a global invoice. */
  amounts: { saleCount: number; salesTotalCents: Cents; totalCents: Cents } | null;
  /** Assigned at the first sealing, and kept through corrections. */
  number: { series: string; folio: number } | null;
  stamp: { uuid: string; stampedAtMs: number; issuerRfc: string } | null;
  error: InvoiceError | null;
  cancellation: { reason: CancellationReason; isSubmitted: boolean } | null;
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
    cancellation: { reason, isSubmitted: false },
  };
}
