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

/** `costCents` never changes. A sale line copies the id, which fixes its cost at the time of the sale. */
export interface CostVersion {
  productId: string;
  /** Per base unit. */
  costCents: Cents;
  /** What a package was bought at, when `costCents` does not multiply back to it. */
  packageCost?: { factorMilli: Milli; unitCostCents: Cents };
}

export interface CatalogDocuments {
  products: Product;
  costVersions: CostVersion;
}
