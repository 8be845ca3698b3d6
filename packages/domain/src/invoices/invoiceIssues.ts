import { sumNetTotals } from './invoiceableSales';
import type { Invoice } from '../shapes/invoices';
import type { Sale } from '../shapes/sales';

/**
 * Why a stamped invoice needs the owner. `duplicated`: it could not be cancelled, so it and its replacement are both
 * valid. `salesChanged`: it still declares goods that were voided or returned.
 */
export type InvoiceIssue = 'duplicated' | 'notCancelled' | 'salesChanged';

export function getInvoiceIssue(invoice: Invoice): InvoiceIssue | undefined {
  if (invoice.status !== 'stamped') return undefined;
  // Only a failed cancellation leaves an error on a stamped invoice.
  if (invoice.error) return invoice.replacementInvoiceId ? 'duplicated' : 'notCancelled';
  return invoice.uncreditedReturnIds?.length ? 'salesChanged' : undefined;
}

/** Whether the invoice waits for a member, rather than for the server. */
export const needsAttention = (invoice: Invoice) =>
  invoice.status === 'failed' || getInvoiceIssue(invoice) !== undefined;

export const isInvoicePending = (invoice: Invoice) =>
  invoice.status === 'draft' || invoice.status === 'cancelling' || needsAttention(invoice);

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
