import { groupBy } from '../core/arrays';
import type { SaleInvoicingError } from '../core/errorCodes';
import { sumCents, type Cents } from '../core/units';
import { getBalance } from '../customers/creditChanges';
import type { DocumentReader, StoreDocument } from '../documents/types';
import { sumPayments } from '../payment/paymentTotals';
import { calculateNetTotal } from '../sales/refunds';
import type { Sale } from '../shapes/sales';

type StoredSale = StoreDocument<'sales'>;
type StoredMovement = StoreDocument<'creditMovements'>;

export const sumNetTotals = (sales: readonly Sale[]) => sumCents(sales.map(calculateNetTotal));

export const isCreditSale = (sale: Sale) =>
  sale.payments.some((payment) => payment.method === 'credit');

export const getEarliestTimeMs = (sales: readonly StoredSale[]) =>
  sales.reduce((earliestMs, sale) => Math.min(earliestMs, sale.createdAtMs), Infinity);

/** A layaway and its sale have one id. */
export const getMovementSaleId = ({ saleId, layawayId }: StoredMovement) => saleId ?? layawayId;

/** The customer's other charges after `sale`, less their voids and returns. */
function sumLaterCharges(sale: StoredSale, customerMovements: StoredMovement[]): Cents {
  const laterSaleIds = new Set(
    customerMovements
      .filter(({ deltaCents, createdAtMs }) => deltaCents > 0 && createdAtMs > sale.createdAtMs)
      .flatMap((movement) => getMovementSaleId(movement) ?? []),
  );
  laterSaleIds.delete(sale.id);
  return sumCents(
    customerMovements
      .filter((movement) => laterSaleIds.has(getMovementSaleId(movement) ?? ''))
      .map((movement) => movement.deltaCents),
  );
}

/**
 * Payments settle the oldest debt first, so a credit sale is paid when later charges account for the whole
 * balance. A phone that lacks some movements can report a paid sale as unpaid, but never the reverse.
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

/** Whether a layaway has instalments left, or a credit sale is unpaid. A named invoice of `sales` is then deferred. */
export const hasUnpaidSales = (sales: readonly StoredSale[], documents: DocumentReader) =>
  sales.some((sale) => sumPayments(sale.payments) < sale.totalCents) ||
  findUnpaidSaleIds(sales, documents).size > 0;

/** `holderInvoiceId` is the invoice that may already hold the sales: the one being corrected or replaced. */
export function getSaleInvoicingError(
  sales: readonly StoredSale[],
  holderInvoiceId: string | null,
): SaleInvoicingError | undefined {
  if (sales.length === 0 || sales.some((sale) => calculateNetTotal(sale) <= 0))
    return 'sale_not_invoiceable';
  const isHeld = ({ invoiceId }: Sale) => invoiceId !== null && invoiceId !== holderInvoiceId;
  return sales.some(isHeld) ? 'sale_already_invoiced' : undefined;
}
