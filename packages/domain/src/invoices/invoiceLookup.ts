import { isInvoicePending } from './invoiceIssues';
import { getReceiverRfc } from './receivers';
import { sortNewestFirst } from '../core/sortNewestFirst';
import { matchesQuery } from '../core/text';
import type { StoreDocument } from '../documents/types';
import type { Customer, CustomerTaxDetails } from '../shapes/customers';
import {
  formatInvoiceNumber,
  type Invoice,
  type InvoicePeriod,
  type UnlistedTaxRate,
} from '../shapes/invoices';
import { GENERAL_PUBLIC_NAME, getPersonType } from '../shapes/satCatalogs';

type StoredInvoice = StoreDocument<'invoices'>;

export const INVOICE_FILTERS = {
  all: ({ status }) => status !== 'discarded',
  pending: isInvoicePending,
  stamped: ({ status }) => status === 'stamped',
  cancelled: ({ status }) => status === 'cancelled',
} satisfies Record<string, (invoice: Invoice) => boolean>;
export type InvoiceFilter = keyof typeof INVOICE_FILTERS;

function getSearchText({ content, number, stamp }: Invoice): string {
  return [
    content.kind === 'global' ? `global ${GENERAL_PUBLIC_NAME}` : content.receiver.legalName,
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
  return sortNewestFirst(
    invoices.filter(
      (invoice) =>
        INVOICE_FILTERS[filter](invoice) && (!query || matchesQuery(getSearchText(invoice), query)),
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

/** The rates that the newest global invoice gave to items that are not in the catalog. */
export function findLastGlobalRates(invoices: readonly StoredInvoice[]): UnlistedTaxRate[] {
  const rateLists = sortNewestFirst(invoices).map(({ content }) =>
    content.kind === 'global' ? content.unlistedTaxRates : [],
  );
  return rateLists.find((rates) => rates.length > 0) ?? [];
}

/** Finds an unstamped global invoice that can hold sales of `period`, whatever its own periodicity. */
export function findUnstampedGlobalInvoice(
  invoices: readonly StoredInvoice[],
  period: InvoicePeriod,
) {
  return invoices.find(
    ({ status, content }) =>
      (status === 'draft' || status === 'failed') &&
      content.kind === 'global' &&
      content.period.startDate <= period.endDate &&
      content.period.endDate >= period.startDate,
  );
}
