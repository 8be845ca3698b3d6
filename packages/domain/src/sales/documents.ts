import type { CentsByMethod, SalePayment } from './payments';
import type { SaleLine } from './saleLines';
import type { Cents, Milli } from '../core/units';

export interface Sale {
  receiptNumber: string;
  businessDate: string;
  shiftId: string;
  memberId: string;
  customerId: string | null;
  lines: SaleLine[];
  payments: SalePayment[];
  /** Before discounts. */
  subtotalCents: Cents;
  totalCents: Cents;
  /** What returns have paid back so far. */
  refundedCents: Cents;
  status: 'completed' | 'voided';
  /** The live invoice that includes this sale. */
  invoiceId: string | null;
  /** Arrived after the shift closed, so the shift's totals exclude it. */
  isLate: boolean;
}

/** Keyed by sale id. */
export interface SaleCost {
  /** By line index. 0 for a line without a cost. */
  lineCostsCents: Cents[];
}

export interface SaleReturn {
  saleId: string;
  memberId: string;
}

export interface ProductSalesTotals {
  baseQuantityMilli: Milli;
  revenueCents: Cents;
}

/** One member's sales on one business day, keyed `<businessDate>_<memberId>`. Reports read only these. */
export interface SalesSummary {
  businessDate: string;
  memberId: string;
  saleCount: number;
  costCents: Cents;
  revenue: CentsByMethod;
  products: Record<string, ProductSalesTotals>;
}

export interface SaleDocuments {
  sales: Sale;
  saleCosts: SaleCost;
  saleReturns: SaleReturn;
  salesSummaries: SalesSummary;
}
