import type { ProductDetails } from './product';
import type { Cents, Milli } from '../core/units';

export interface Product extends ProductDetails {
  /** The cost stands in another collection because rules cannot hide a field from cashiers. */
  costVersionId: string | null;
  zoneIds: string[];
  /** The suppliers that have delivered it. Both fields are absent until a receipt of format 2 or later. */
  supplierIds?: string[];
  /** The presentation in which it last arrived. */
  purchasePresentationId?: string;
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
  packageCost?: PurchaseCost['packageCost'];
}

export interface CatalogDocuments {
  products: Product;
  costVersions: CostVersion;
}
