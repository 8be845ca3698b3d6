import { getReceiverRfc } from './cfdi';
import { sumNetTotals } from './invoiceableSales';
import { sortNewestFirst } from '../core/sortNewestFirst';
import { matchesQuery } from '../core/text';
import type { StoreDocument } from '../documents/types';
import type { Customer, CustomerTaxDetails } from '../shapes/customers';
import { formatInvoiceNumber, type Invoice, type InvoiceStatus } from '../shapes/invoices';
import type { Sale } from '../shapes/sales';
import { GENERAL_PUBLIC_NAME, getPersonType } from '../shapes/satCatalogs';

type StoredInvoice = StoreDocument<'invoices'>;

export const INVOICE_FILTERS = {
  all: ['draft', 'failed', 'stamped', 'cancelling', 'cancelled'],
  pending: ['draft', 'failed', 'cancelling'],
  stamped: ['stamped'],
  cancelled: ['cancelled'],
} satisfies Record<string, InvoiceStatus[]>;
export type InvoiceFilter = keyof typeof INVOICE_FILTERS;

function getSearchText({ content, number, stamp }: Invoice): string {
  return [
    content.kind === 'named' ? content.receiver.legalName : `global ${GENERAL_PUBLIC_NAME}`,
    getReceiverRfc(content),
    number && formatInvoiceNumber(number),
    stamp?.uuid,
  ].join(' ');
}

export function searchInvoices(
  invoices: readonly StoredInvoice[],
  filter: InvoiceFilter,
  query: string,
): StoredInvoice[] {
  const statuses: InvoiceStatus[] = INVOICE_FILTERS[filter];
  return sortNewestFirst(
    invoices.filter(
      (invoice) =>
        statuses.includes(invoice.status) &&
        (!query || matchesQuery(getSearchText(invoice), query)),
    ),
  );
}

/** The options of the named invoices that SAT accepted, newest first. */
const getStampedContents = (invoices: readonly StoredInvoice[]) =>
  sortNewestFirst(invoices.filter((invoice) => invoice.stamp)).flatMap(({ content }) =>
    content.kind === 'named' ? [content] : [],
  );

/** Finds the details of `rfc` on a customer or, for a walk-in buyer, on an earlier invoice. */
export function findKnownReceiver(
  rfc: string,
  customers: readonly Customer[],
  invoices: readonly StoredInvoice[],
): CustomerTaxDetails | undefined {
  return (
    customers.find((customer) => customer.taxDetails?.rfc === rfc)?.taxDetails ??
    getStampedContents(invoices).find(({ receiver }) => receiver.rfc === rfc)?.receiver
  );
}

/** SAT requires or forbids the withholding per issuer, so the last accepted invoice to a company predicts it. */
export function findLastIsrWithholding(invoices: readonly StoredInvoice[]): boolean | undefined {
  const lastToCompany = getStampedContents(invoices).find(
    ({ receiver }) => getPersonType(receiver.rfc) === 'company',
  );
  return lastToCompany?.withholdsIsr;
}

/** Whether a sale was voided or returned after sealing. `heldSales` can be a subset, as on a phone. */
export function haveSalesChanged({ amounts }: Invoice, heldSales: readonly Sale[]): boolean {
  return (
    heldSales.some((sale) => sale.status === 'voided') ||
    (heldSales.length === amounts?.saleCount && sumNetTotals(heldSales) !== amounts.salesTotalCents)
  );
}
