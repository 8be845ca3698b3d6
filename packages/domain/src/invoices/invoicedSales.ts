// A layaway is invoiced before its sale exists. Both have one id, so invoices treat the layaway as that sale.
import { ZERO_CENTS } from '../core/units';
import type { DocumentReader, StoreDocument } from '../documents/types';
import { buildLayawayReturn } from '../layaways/layawayReturn';
import type { SalePayment } from '../shapes/payments';
import type { SaleReturn } from '../shapes/sales';

type Reader = Pick<DocumentReader, 'getDocument'>;

export interface InvoicedSale extends StoreDocument<'sales'> {
  /** A layaway's are its instalments so far, each with its time. */
  payments: (SalePayment & { paidAtMs?: number })[];
}

export type InvoicedReturn = Pick<
  StoreDocument<'saleReturns'>,
  'id' | 'createdAtMs' | 'saleId' | 'receiptNumber' | 'lines' | 'refunds'
> & { type: SaleReturn['type'] | 'layawayCancellation' };

export function toInvoicedSale(layaway: StoreDocument<'layaways'>): InvoicedSale {
  const { instalments, shiftIds, status, dueDate, close, cancellation, ...commonFields } = layaway;
  return {
    ...commonFields,
    isLayaway: true,
    payments: instalments,
    status: status === 'cancelled' ? 'voided' : 'completed',
    shiftId: shiftIds[0] ?? '',
    hour: null,
    refundedCents: ZERO_CENTS,
    refunds: {},
    voidRefunds: null,
    isLate: false,
  };
}

/** Returns the sale or the undelivered layaway with this id. A delivered one keeps the layaway's start and instalments. */
export function getInvoicedSale(id: string, documents: Reader): InvoicedSale | undefined {
  const sale = documents.getDocument('sales', id);
  const layaway = !sale || sale.isLayaway ? documents.getDocument('layaways', id) : undefined;
  if (!layaway) return sale;
  if (sale) return { ...sale, createdAtMs: layaway.createdAtMs, payments: layaway.instalments };
  return layaway.status === 'delivered' ? undefined : toInvoicedSale(layaway);
}

export const getInvoicedSales = (ids: readonly string[], documents: Reader) =>
  ids.flatMap((id) => getInvoicedSale(id, documents) ?? []);

/** Returns the return, the void or the layaway's cancellation with this id. */
export function getInvoicedReturn(id: string, documents: Reader): InvoicedReturn | undefined {
  const saleReturn = documents.getDocument('saleReturns', id);
  if (saleReturn) return saleReturn;
  const layaway = documents.getDocument('layaways', id);
  if (!layaway?.cancellation || !layaway.close) return undefined;
  return {
    ...buildLayawayReturn(layaway, layaway.cancellation),
    id,
    type: 'layawayCancellation',
    saleId: id,
    receiptNumber: layaway.receiptNumber,
    createdAtMs: layaway.close.closedAtMs,
  };
}
