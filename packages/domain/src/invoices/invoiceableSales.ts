import { groupBy } from '../core/arrays';
import type { SaleInvoicingError } from '../core/errorCodes';
import { sumCents, type Cents } from '../core/units';
import { getBalance } from '../customers/creditChanges';
import type { DocumentReader, StoreDocument } from '../documents/types';
import { sumPayments } from '../payment/paymentTotals';
import { calculateNetTotal } from '../sales/refunds';
import type { PaymentMethod, SalePayment } from '../shapes/payments';
import type { Sale } from '../shapes/sales';
import type { PaymentForm } from '../shapes/satCatalogs';

type StoredSale = StoreDocument<'sales'>;
type StoredMovement = StoreDocument<'creditMovements'>;

const CREDIT_CARD_FORM: PaymentForm = '04';

/** A card of unknown type counts as debit, the more common one. */
const PAYMENT_FORMS: Record<PaymentMethod, PaymentForm> = {
  cash: '01',
  transfer: '03',
  card: '28',
  terminal_point: '28',
  terminal_clip: '28',
  voucher: '08',
  credit: '01',
  store_credit: '17',
  exchange: '17',
  // No sale has this payment: a layaway's sale lists its instalments.
  layaway: '01',
};

export const sumNetTotals = (sales: readonly Sale[]) => sumCents(sales.map(calculateNetTotal));

export const isCreditSale = (sale: Sale) =>
  sale.payments.some((payment) => payment.method === 'credit');

export const getEarliestTimeMs = (sales: readonly StoredSale[]) =>
  sales.reduce((earliestMs, sale) => Math.min(earliestMs, sale.createdAtMs), Infinity);

/** The customer's charges after `sale`, less their voids and returns. */
function sumLaterCharges(sale: StoredSale, customerMovements: StoredMovement[]): Cents {
  const laterSaleIds = new Set(
    customerMovements
      .filter(({ type, createdAtMs }) => type === 'charge' && createdAtMs > sale.createdAtMs)
      .map((movement) => movement.saleId),
  );
  return sumCents(
    customerMovements
      .filter(({ saleId }) => saleId !== undefined && laterSaleIds.has(saleId))
      .map((movement) => movement.deltaCents),
  );
}

/**
 * Payments settle the oldest debt first, so a credit sale is paid when later charges account for the whole
 * balance. A phone that lacks some movements can only err towards unpaid.
 */
export function findUnpaidSaleIds(
  sales: readonly StoredSale[],
  documents: DocumentReader,
): Set<string> {
  const getDebt = ({ customerId }: Sale) => (customerId ? getBalance(customerId, documents) : 0);
  const debtorSales = sales.filter((sale) => isCreditSale(sale) && getDebt(sale) > 0);
  if (debtorSales.length === 0) return new Set();

  const movementsByCustomer = groupBy<StoredMovement, string | null>(
    documents.getDocumentsCreatedAfter('creditMovements', getEarliestTimeMs(debtorSales)),
    (movement) => movement.customerId,
  );
  const isUnpaid = (sale: StoredSale) =>
    getDebt(sale) > sumLaterCharges(sale, movementsByCustomer.get(sale.customerId) ?? []);
  return new Set(debtorSales.filter(isUnpaid).map((sale) => sale.id));
}

const getPaymentForm = ({ method, cardType }: SalePayment) =>
  cardType === 'credit' ? CREDIT_CARD_FORM : PAYMENT_FORMS[method];

/** The form that paid the most. */
export function getMainPaymentForm(sales: readonly Sale[]): PaymentForm {
  const paymentsByForm = groupBy(
    sales.flatMap((sale) => sale.payments),
    getPaymentForm,
  );
  const [main] = [...paymentsByForm].sort(
    ([, first], [, second]) => sumPayments(second) - sumPayments(first),
  );
  return main?.[0] ?? PAYMENT_FORMS.cash;
}

/** `holderInvoiceId` is the invoice that may already hold the sales: the one being corrected or replaced. */
export function getSaleInvoicingError(
  sales: readonly StoredSale[],
  holderInvoiceId: string | null,
  documents: DocumentReader,
): SaleInvoicingError | undefined {
  if (sales.length === 0 || sales.some((sale) => calculateNetTotal(sale) <= 0))
    return 'sale_not_invoiceable';
  if (sales.some(({ invoiceId }) => invoiceId !== null && invoiceId !== holderInvoiceId))
    return 'sale_already_invoiced';
  return findUnpaidSaleIds(sales, documents).size > 0 ? 'credit_sale_unpaid' : undefined;
}
