import { groupBy } from '../core/arrays';
import { allocateCents, sumCents } from '../core/units';
import type { DocumentReader } from '../documents/types';
import { getChargedLines } from '../invoices/concepts';
import { extractTaxes, sumTaxAmounts } from '../invoices/taxes';
import { createTaxRateLookup } from '../invoices/unsetTaxRates';
import { getUnrefundedLineTotal } from '../sales/refunds';
import type { Invoice } from '../shapes/invoices';
import type { PaymentMethod } from '../shapes/payments';
import type { TaxRate } from '../shapes/product';
import type { SaleLine } from '../shapes/saleLine';
import type { Sale } from '../shapes/sales';

/** `unstamped` is held by an invoice that SAT does not have yet. */
export const INVOICING_STATES = ['named', 'global', 'unstamped', 'none'] as const;
export type InvoicingState = (typeof INVOICING_STATES)[number];

/** `totalCents` is the sum of the other four. */
export interface IncomeAmounts {
  /** Before IEPS and IVA. */
  netCents: number;
  iepsCents: number;
  ivaCents: number;
  /** The income whose rate is unset, so that its taxes are unknown. */
  unratedCents: number;
  totalCents: number;
}

/** The part of one sale's income that has one tax rate and one payment method. */
export interface IncomeEntry extends IncomeAmounts {
  taxRate: TaxRate | null;
  method: PaymentMethod;
  invoicing: InvoicingState;
}

export function sumIncomeAmounts(entries: readonly IncomeAmounts[]): IncomeAmounts {
  const sumField = (field: keyof IncomeAmounts) => sumCents(entries.map((entry) => entry[field]));
  return {
    netCents: sumField('netCents'),
    iepsCents: sumField('iepsCents'),
    ivaCents: sumField('ivaCents'),
    unratedCents: sumField('unratedCents'),
    totalCents: sumField('totalCents'),
  };
}

export function getInvoicingState(invoice: Invoice | undefined): InvoicingState {
  if (!invoice) return 'none';
  if (invoice.status !== 'stamped' && invoice.status !== 'cancelling') return 'unstamped';
  return invoice.content.kind === 'global' ? 'global' : 'named';
}

/** As a global invoice does: per sale and rate, with IEPS itemized. */
function calculateTaxes(lines: readonly SaleLine[], taxRate: TaxRate | null) {
  const amounts = taxRate
    ? lines.map((line) => ({ ...line, taxRate, grossCents: getUnrefundedLineTotal(line) }))
    : [];
  const { transfers } = extractTaxes(amounts);
  return {
    iepsCents: sumTaxAmounts(transfers.filter(({ tax }) => tax === 'ieps')),
    ivaCents: sumTaxAmounts(transfers.filter(({ tax }) => tax === 'iva')),
  };
}

/**
 * The income that `sale` has after its returns, shared among its payments in proportion to their amounts. `invoice` is
 * the one that holds it. A line sold without a rate takes the one chosen since, for its product or in that invoice.
 */
export function listIncomeEntries(
  sale: Sale,
  invoice: Invoice | undefined,
  documents: DocumentReader,
): IncomeEntry[] {
  if (sale.status === 'voided') return [];
  const content = invoice?.content;
  const unlistedRates = content && 'unlistedTaxRates' in content ? content.unlistedTaxRates : [];
  const findRate = createTaxRateLookup(unlistedRates, documents);
  const linesByRate = groupBy(getChargedLines(sale), (line) => line.taxRate ?? findRate(line));
  const weights = sale.payments.map((payment) => payment.amountCents);
  const invoicing = getInvoicingState(invoice);

  return [...linesByRate].flatMap(([taxRate, lines]) => {
    const taxes = calculateTaxes(lines, taxRate);
    const totalShares = allocateCents(sumCents(lines.map(getUnrefundedLineTotal)), weights);
    const iepsShares = allocateCents(taxes.iepsCents, weights);
    const ivaShares = allocateCents(taxes.ivaCents, weights);
    return sale.payments.map(({ method }, index) => {
      const totalCents = totalShares[index] ?? 0;
      const iepsCents = iepsShares[index] ?? 0;
      const ivaCents = ivaShares[index] ?? 0;
      const unratedCents = taxRate ? 0 : totalCents;
      const netCents = totalCents - iepsCents - ivaCents - unratedCents;
      return {
        taxRate,
        method,
        invoicing,
        netCents,
        iepsCents,
        ivaCents,
        unratedCents,
        totalCents,
      };
    });
  });
}

/** What the shop keeps of a cancelled layaway pays for no goods, so it has no rate. */
export const buildKeptLayawayEntry = (keptCents: number): IncomeEntry => ({
  taxRate: null,
  method: 'layaway',
  invoicing: 'none',
  netCents: 0,
  iepsCents: 0,
  ivaCents: 0,
  unratedCents: keptCents,
  totalCents: keptCents,
});
