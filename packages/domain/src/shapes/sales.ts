import type { CentsByMethod, SalePayment } from './payments';
import type { SaleLine } from './saleLine';
import type { SalesSummary } from './summaries';
import type { Cents, Milli } from '../core/units';

export interface Sale {
  receiptNumber: string;
  businessDate: string;
  /** The hour of the sale's summary. Null in a sale from format 1. */
  hour: string | null;
  shiftId: string;
  memberId: string;
  customerId: string | null;
  lines: SaleLine[];
  payments: SalePayment[];
  /** Before discounts. */
  subtotalCents: Cents;
  /** The sum of the lines, before cash rounding. `calculateNetTotal` gives the part that the shop earned. */
  totalCents: Cents;
  /** The value of the lines returned so far. A void does not change it. */
  refundedCents: Cents;
  /** What returns and the void have paid back, by the method of the refund. */
  refunds: CentsByMethod;
  status: 'completed' | 'voided';
  /** The customer's balance after a sale that changed it, as the selling phone knew it. */
  balanceAfterCents?: Cents;
  /** The storefront order that it came from. Orders with the same lines share one id. */
  storefrontOrderId?: string;
  /** In an exchange, the id of the return that this sale replaces. */
  exchangeReturnId?: string;
  /** The delivery of the layaway with this id. `payments` are its instalments, which counted in their own shifts. */
  isLayaway?: true;
  /** The void's part of `refunds`. Null until the sale is voided. */
  voidRefunds: CentsByMethod | null;
  /** The live invoice that includes this sale. */
  invoiceId: string | null;
  /** Arrived after the shift closed, so the shift's totals exclude it. */
  isLate: boolean;
}

/** Keyed by sale id. */
export interface SaleCost {
  /** By line index. Null when the cost was unknown, which format 1 stored as 0. */
  lineCostsCents: (Cents | null)[];
}

export interface ReturnLine {
  /** The index in the sale's `lines`. */
  lineIndex: number;
  quantityMilli: Milli;
  refundCents: Cents;
  /** The goods cannot be sold again, so they do not return to stock. */
  isWaste?: true;
}

/** A partial return, or the void of whatever was not yet returned. A void is keyed by the sale id. */
export interface SaleReturn {
  type: 'return' | 'void';
  saleId: string;
  receiptNumber: string;
  memberId: string;
  /** The shift that paid the refund. Null when no cash was refunded and the author had no open shift. */
  shiftId: string | null;
  lines: ReturnLine[];
  /** They differ from the sum of `lines` by the cash rounding that is undone. */
  refunds: CentsByMethod;
  /** Who received the store credit of a sale that has no customer. */
  customerId?: string;
  /** The storefront order that it came from. Orders with the same lines share one id. */
  storefrontOrderId?: string;
  /** In an exchange, the id of the replacement sale. In format 1, that sale can be unpaid. */
  exchangeSaleId?: string;
  /** Arrived after the shift closed, so the shift's totals exclude it. */
  isLate: boolean;
}

export interface SaleDocuments {
  sales: Sale;
  saleCosts: SaleCost;
  saleReturns: SaleReturn;
  salesSummaries: SalesSummary;
}
