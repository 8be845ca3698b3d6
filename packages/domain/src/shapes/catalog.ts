import type { ProductDetails } from './product';
import type { Cents, Milli } from '../core/units';

/** What is left of one delivery. */
export interface StockLot {
  orderId: string;
  quantityMilli: Milli;
  /** `YYYY-MM-DD`. A lot without one only pushes the earlier lots out of the stock. */
  expiryDate: string | null;
}

export interface Product extends ProductDetails {
  /** The cost is stored in another collection because rules cannot hide a field from cashiers. */
  costVersionId: string | null;
  /** The version that the last receipt or reversal replaced, for a phone that still has that item queued. */
  replacedCostVersionId?: string | null;
  /** The first version after a time without a cost. It values what was sold or lost in that time. */
  backfillCostVersionId?: string;
  zoneIds: string[];
  /** When an edit last changed the default presentation's price. Absent until one does. */
  priceChangedAtMs?: number;
  /** The suppliers that have delivered it. Both fields are absent until a receipt of format 2 or later. */
  supplierIds?: string[];
  /** The presentation in which it last arrived. */
  purchasePresentationId?: string;
  /** Oldest first, from the oldest one that has an expiry date. */
  lots?: StockLot[];
}

/** What a supplier last charged. Free goods do not count. */
export interface PurchaseCost {
  /** Per base unit. */
  costCents: Cents;
  /** What a package was bought at, when `costCents` does not multiply back to it. */
  packageCost?: { factorMilli: Milli; unitCostCents: Cents };
}

export interface ProductCost {
  /** The weighted average per base unit, or what a member typed. */
  costCents: Cents;
  /** Absent in a typed cost, which then stands for both. */
  purchase?: PurchaseCost;
}

/** One receipt's part in a product's cost. */
export interface CostDelivery {
  orderId: string;
  /** The stock before the delivery. */
  stockMilli: Milli;
  receivedMilli: Milli;
  /** Per base unit, free goods included. */
  receivedCostCents: Cents;
  /** Null when every line was free. */
  purchase: PurchaseCost | null;
  /** The default presentation's price at the time. */
  priceCents: Cents;
}

/** The latest deliveries, oldest first, and the cost before them. Together they give the current cost. */
export interface CostHistory {
  initialCost: ProductCost | null;
  deliveries: CostDelivery[];
}

/** It never changes. A sale line copies the id, which fixes its cost at the time of the sale. */
export interface CostVersion extends ProductCost {
  productId: string;
  /** Absent in a typed cost. */
  history?: CostHistory;
}

export interface CatalogDocuments {
  products: Product;
  costVersions: CostVersion;
}
