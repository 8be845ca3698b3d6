import { z } from 'zod';

import type { CustomerTaxDetails } from './customers';
import { taxRateSchema, type TaxRate } from './product';
import type { CfdiPaymentForm, PaymentForm } from './satCatalogs';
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
  /** Has no effect in a deferred invoice. */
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

/** An amount that includes its taxes. */
export interface GrossAmount {
  grossCents: Cents;
  taxRate: TaxRate;
  /** 0 leaves any IEPS inside the price. */
  iepsBasisPoints: number;
}

export interface CreditNoteContent {
  kind: 'creditNote';
  /** The invoice that it lowers. */
  invoiceId: string;
  receiver: CustomerTaxDetails;
  /** A `saleReturns` id, or that of a cancelled layaway. */
  saleReturnId: string;
  paymentForm: CfdiPaymentForm;
}

/** One payment of a deferred invoice. Only the server creates it. */
export interface ComplementContent {
  kind: 'complement';
  invoiceId: string;
  receiver: CustomerTaxDetails;
  /** A credit movement's id, or `<saleId>_<index>` for a payment made with the sale or an instalment. */
  paymentId: string;
  paidAtMs: number;
  paymentForm: PaymentForm;
  installmentNumber: number;
  previousBalanceCents: Cents;
  /** By sale id. */
  salesPaidCents: Record<string, Cents>;
  /** The payment by rate, before any withholding. */
  taxShares: GrossAmount[];
  isPaymentVoided: boolean;
}

/** Declares sales as income. */
export type SalesContent = NamedInvoiceContent | GlobalInvoiceContent;
/** Refers to a stamped invoice. */
export type RelatedContent = CreditNoteContent | ComplementContent;
export type InvoiceContent = SalesContent | RelatedContent;

export const isRelatedContent = (content: InvoiceContent): content is RelatedContent =>
  content.kind === 'creditNote' || content.kind === 'complement';

/** The state of an invoice that was sealed with something owed (`PPD`). */
export interface InvoiceDeferral {
  /** The sum of its live complements. */
  paidCents: Cents;
  /** What its complements and its sales' returns leave unpaid. */
  balanceCents: Cents;
  /** A valid payment's complement was cancelled or discarded. None is issued meanwhile, so the invoice can be cancelled. */
  isPaused: boolean;
  /** The withheld tax, by sale id. */
  withheldCents: Record<string, Cents>;
}

export interface InvoiceCancellation {
  reason: CancellationReason;
  /** SAT has the request. */
  isSubmitted: boolean;
  /** The server keeps SAT's acknowledgement of the request. */
  hasReceipt: boolean;
}

/**
 * `draft` waits for its stamp, and `cancelling` for SAT's answer. `discarded` is a failed invoice that the user
 * deleted.
 */
export type InvoiceStatus =
  'draft' | 'stamped' | 'failed' | 'cancelling' | 'cancelled' | 'discarded';

/** The certification service's own text, or the code of a failure on our side. */
export type InvoiceError =
  { providerMessage: string } | { code: ErrorCode; parameters?: ErrorParameters };

/** Any CFDI: an invoice, a credit note or a payment complement. */
export interface Invoice {
  memberId: string;
  content: InvoiceContent;
  /** Empty for a global invoice, whose sales are found by their `invoiceId`. A related document does not hold these. */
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
   * The `saleReturns` (returns and voids) and cancelled layaways since it was sealed that no credit note covers. Null
   * in an invoice of format 1, which did not record them.
   */
  uncreditedReturnIds: string[] | null;
  /** Its live credit notes and complements, oldest first. */
  relatedIds: string[];
  deferral: InvoiceDeferral | null;
  /** The customers whose accounts pay a deferred invoice. Its complements carry them too, so one query finds both. */
  debtorIds: string[];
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
  if (isRelatedContent(content)) return ['02', '03'];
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
