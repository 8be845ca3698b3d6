// Decides the payment complements of a deferred (`PPD`) invoice. Every `sales` here has its rates filled in.
import { buildNamedConcepts, calculateInvoiceTotals } from './concepts';
import type { Settlement } from './debtSettlement';
import { isCreditSale } from './invoiceableSales';
import { proratePayment, sumGrossAmounts, sumIncomeByRate } from './paymentTaxes';
import { getRelatedReceiver } from './receivers';
import type { ReceivedPayment } from './salePayments';
import { groupBy } from '../core/arrays';
import { scaleInteger, sumCents, toCents, ZERO_CENTS, type Cents } from '../core/units';
import type { StoreDocument } from '../documents/types';
import { calculateNetTotal } from '../sales/refunds';
import type {
  ComplementContent,
  Invoice,
  NamedInvoiceContent,
  NamedInvoiceOptions,
} from '../shapes/invoices';

type StoredSale = StoreDocument<'sales'>;

/** Totals need no SAT keys. */
const NO_PRODUCTS = { getDocument: () => undefined };

/** The sale's income after its returns, less any withholding. */
const calculatePayable = (sale: StoredSale, options: NamedInvoiceOptions) =>
  calculateNetTotal(sale) > 0
    ? calculateInvoiceTotals(buildNamedConcepts([sale], options, NO_PRODUCTS)).totalCents
    : ZERO_CENTS;

/** The fields of an invoice that is sealed while part of `sales` is owed. */
export function getDeferralFields(
  sales: readonly StoredSale[],
  options: NamedInvoiceOptions,
): Pick<Invoice, 'deferral' | 'debtorIds'> {
  const debtorSales = sales.filter((sale) => isCreditSale(sale) || sale.isLayaway);
  const withholdingSales = options.withholdsIsr ? sales : [];
  return {
    debtorIds: [...new Set(debtorSales.flatMap((sale) => sale.customerId ?? []))],
    deferral: {
      paidCents: ZERO_CENTS,
      balanceCents: sumCents(sales.map((sale) => calculatePayable(sale, options))),
      isPaused: false,
      withheldCents: Object.fromEntries(
        withholdingSales.map((sale) => [
          sale.id,
          toCents(calculateNetTotal(sale) - calculatePayable(sale, options)),
        ]),
      ),
    },
  };
}

export const listDeclaredSettlements = (complements: readonly ComplementContent[]): Settlement[] =>
  complements.flatMap(({ paymentId, salesPaidCents }) =>
    Object.entries(salesPaidCents).map(([saleId, amountCents]) => ({
      paymentId,
      saleId,
      amountCents,
    })),
  );

export const getComplementAmount = ({ salesPaidCents }: ComplementContent) =>
  sumCents(Object.values(salesPaidCents));

export interface DeferredInvoice {
  id: string;
  content: NamedInvoiceContent;
  sales: readonly StoredSale[];
  /** Its live complements. */
  complements: readonly ComplementContent[];
}

function getUnpaidBySale({ content, sales, complements }: DeferredInvoice): Map<string, number> {
  const settlementsBySale = groupBy(listDeclaredSettlements(complements), ({ saleId }) => saleId);
  return new Map(
    sales.map((sale) => {
      const settlements = settlementsBySale.get(sale.id) ?? [];
      const paidCents = sumCents(settlements.map((settlement) => settlement.amountCents));
      return [sale.id, Math.max(calculatePayable(sale, content) - paidCents, 0)];
    }),
  );
}

/** What is left to pay after the invoice's complements and its sales' returns. */
export const calculateInvoiceBalance = (invoice: DeferredInvoice) =>
  sumCents([...getUnpaidBySale(invoice).values()]);

/** Anything past a sale's unpaid income pays its deposits or top-ups, which no invoice declares. */
function limitToUnpaid(parts: readonly ReceivedPayment[], unpaidBySale: Map<string, number>) {
  const salesPaidCents: Record<string, Cents> = {};
  for (const [saleId, saleParts] of groupBy(parts, (part) => part.saleId)) {
    const receivedCents = sumCents(saleParts.map((part) => part.amountCents));
    const paidCents = Math.min(receivedCents, unpaidBySale.get(saleId) ?? 0);
    if (paidCents > 0) salesPaidCents[saleId] = toCents(paidCents);
  }
  return salesPaidCents;
}

function prorateTaxes({ content, sales, complements }: DeferredInvoice, amountCents: Cents) {
  const chargedSales = sales.filter((sale) => calculateNetTotal(sale) > 0);
  const income = sumIncomeByRate(chargedSales, content.itemizesIeps);
  const payableCents = sumCents(chargedSales.map((sale) => calculatePayable(sale, content)));
  // A payment also settles its part of the withheld tax.
  const grossCents = toCents(scaleInteger(amountCents, sumGrossAmounts(income), payableCents));
  const paidShares = complements.flatMap((complement) => complement.taxShares);
  return proratePayment(grossCents, income, paidShares);
}

/** Returns the complement of the earliest of `undeclaredPayments` that pays part of the invoice. */
export function planNextComplement(
  invoice: DeferredInvoice,
  undeclaredPayments: readonly ReceivedPayment[],
): ComplementContent | undefined {
  const unpaidBySale = getUnpaidBySale(invoice);
  const payments = [...undeclaredPayments].sort(
    (first, second) => first.paidAtMs - second.paidAtMs,
  );
  for (const [paymentId, parts] of groupBy(payments, (payment) => payment.paymentId)) {
    const salesPaidCents = limitToUnpaid(parts, unpaidBySale);
    const amountCents = sumCents(Object.values(salesPaidCents));
    if (amountCents === 0) continue;
    const { paidAtMs, paymentForm } = parts[0] as ReceivedPayment;
    const installmentNumbers = invoice.complements.map((content) => content.installmentNumber);
    return {
      kind: 'complement',
      invoiceId: invoice.id,
      receiver: getRelatedReceiver(invoice.content.receiver, 'complement'),
      paymentId,
      paidAtMs,
      paymentForm,
      installmentNumber: Math.max(0, ...installmentNumbers) + 1,
      previousBalanceCents: calculateInvoiceBalance(invoice),
      salesPaidCents,
      taxShares: prorateTaxes(invoice, amountCents),
      isPaymentVoided: false,
    };
  }
  return undefined;
}
