import { sumNetTotals } from './invoiceableSales';
import type { Invoice } from '../shapes/invoices';
import type { Sale } from '../shapes/sales';

/**
 * Why a stamped invoice needs the owner. `duplicated`: it could not be cancelled, so it and its replacement are both
 * valid. `salesChanged`: it still declares goods that were voided or returned. `paymentVoided`: it is the
 * complement of a payment that was voided. `complementMissing`: one of its payments has no complement.
 */
export type InvoiceIssue =
  'duplicated' | 'notCancelled' | 'salesChanged' | 'paymentVoided' | 'complementMissing';

export function getInvoiceIssue(invoice: Invoice): InvoiceIssue | undefined {
  if (invoice.status !== 'stamped') return undefined;
  // Only a failed cancellation leaves an error on a stamped invoice.
  if (invoice.error) return invoice.replacementInvoiceId ? 'duplicated' : 'notCancelled';
  if (invoice.content.kind === 'complement' && invoice.content.isPaymentVoided)
    return 'paymentVoided';
  if (invoice.uncreditedReturnIds?.length) return 'salesChanged';
  return invoice.deferral?.isPaused ? 'complementMissing' : undefined;
}

/** Whether the invoice waits for a member, rather than for the server. */
export const needsAttention = (invoice: Invoice) =>
  invoice.status === 'failed' || getInvoiceIssue(invoice) !== undefined;

export const isInvoicePending = (invoice: Invoice) =>
  invoice.status === 'draft' || invoice.status === 'cancelling' || needsAttention(invoice);

/** Whether it is a valid deferred invoice with something left to pay. */
export const hasBalance = ({ status, deferral }: Invoice) =>
  status === 'stamped' && deferral !== null && deferral.balanceCents > 0;

/** Whether a sale was voided or returned after sealing. `heldSales` can be a subset, as on a phone. */
export function haveSalesChanged(invoice: Invoice, heldSales: readonly Sale[]): boolean {
  const { uncreditedReturnIds, amounts } = invoice;
  if (uncreditedReturnIds) return uncreditedReturnIds.length > 0;
  return (
    heldSales.some((sale) => sale.status === 'voided') ||
    (heldSales.length === amounts?.saleCount && sumNetTotals(heldSales) !== amounts.salesTotalCents)
  );
}

/** Returns the invoice's RFC when the store now has another. Only that RFC's seal can cancel the invoice. */
export function getFormerIssuerRfc({ stamp }: Invoice, issuer: { rfc: string } | null) {
  return stamp && issuer && stamp.issuerRfc !== issuer.rfc ? stamp.issuerRfc : undefined;
}

export const isWaitingForTaxRates = ({ error }: Invoice) =>
  error !== null && 'code' in error && error.code === 'tax_rate_missing';
