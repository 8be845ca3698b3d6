import type { NonIncome } from './nonIncome';
import type { CentsByMethod } from './payments';
import type { Cents, Milli } from '../core/units';

export interface SoldQuantity {
  baseQuantityMilli: Milli;
  revenueCents: Cents;
}

export interface ProductSalesTotals extends SoldQuantity {
  /** The cost of the part that had one. Absent when it is 0. */
  costCents?: Cents;
}

/** The key in `UncostedSales` of the lines that name no product. */
export const NO_PRODUCT_KEY = 'none';

/** By product id, the goods that had no cost when they were sold. Read it with `valueUncostedSales`. */
export type UncostedSales = Record<string, SoldQuantity>;

/** `return` is a customer's return that cannot be sold again. `count` includes manual corrections. */
export type LossReason = 'waste' | 'expiry' | 'theft' | 'ownUse' | 'return' | 'count';

/** Every field is negative for a surplus. */
export interface StockLoss {
  quantityMilli: Milli;
  /** The cost at the time, of the part that had one. */
  costCents: Cents;
  /** The part of `quantityMilli` that had no cost. */
  uncostedMilli: Milli;
}

/**
 * One member's sales in one hour, net of their voids and returns, and the stock that they wrote off. It is keyed
 * `<businessDate>_<memberId>_<hour>`. Reports read these, and never a sale.
 */
export interface SalesSummary {
  businessDate: string;
  /** The store's local hour, `00` to `23`. */
  hour: string;
  memberId: string;
  saleCount: number;
  /** The cost of the goods that had one. */
  costCents: Cents;
  /** The money collected. Less `nonIncome`, it is the shop's sales. */
  revenue: CentsByMethod;
  nonIncome?: NonIncome;
  /** What the shop kept of the layaways that it cancelled. It is income, and is not in `revenue`. */
  keptLayawayCents?: Cents;
  products: Record<string, ProductSalesTotals>;
  uncostedSales?: UncostedSales;
  /** By reason and product id. */
  stockLosses?: Partial<Record<LossReason, Record<string, StockLoss>>>;
  /** The part of this hour's sales that was voided or returned on a later day. The totals already exclude it. */
  laterReversalCents?: Cents;
  /** Sales of earlier days that were voided or returned in this hour. Their own summaries exclude them. */
  earlierSaleReversalCents?: Cents;
  /** Cash that moved before a close and arrived after it, so that the close took it for a difference. */
  lateCashCents?: Cents;
  /** From format 1, which recorded no cost in `products` and took a missing cost as 0. */
  lacksProductCosts?: true;
}
