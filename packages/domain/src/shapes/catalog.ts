import type { ProductDetails } from './product';
import type { Cents } from '../core/units';

export interface Product extends ProductDetails {
  /** The cost stands in another collection because rules cannot hide a field from cashiers. */
  costVersionId: string | null;
  zoneIds: string[];
}

/** Immutable. A sale line copies the id, which fixes its cost at the time of the sale. */
export interface CostVersion {
  productId: string;
  /** Per base unit. */
  costCents: Cents;
}

export interface CatalogDocuments {
  products: Product;
  costVersions: CostVersion;
}
