import { getStockLevel, type StockLevel } from './stockChanges';
import type { Product } from '../catalog/documents';
import { getPresentations, type IdentifiedPresentation } from '../catalog/product';
import { sortByName } from '../catalog/productLists';
import {
  calculateLineTotal,
  ONE_UNIT,
  toCents,
  toMilli,
  ZERO_MILLI,
  type Cents,
  type Milli,
} from '../core/units';
import type { DocumentReader, StoreDocument } from '../documents/types';

export const isInventoryProduct = (product: Product) => product.tracksStock && !product.isArchived;

const sortedProductsCache = new WeakMap<object, StoreDocument<'products'>[]>();

/** Returns the inventory products by name. Screens that pass the same immutable array share one sort. */
export function listInventoryProducts(products: readonly StoreDocument<'products'>[]) {
  const sorted =
    sortedProductsCache.get(products) ?? sortByName(products.filter(isInventoryProduct));
  sortedProductsCache.set(products, sorted);
  return sorted;
}

export const getStockQuantity = (productId: string, documents: DocumentReader): Milli =>
  documents.getDocument('stock', productId)?.quantityMilli ?? ZERO_MILLI;

/** The cost of one base unit. Undefined when the product has none or the member may not read it. */
export function getBaseUnitCost(product: Product, documents: DocumentReader): Cents | undefined {
  return product.costVersionId
    ? documents.getDocument('costVersions', product.costVersionId)?.costCents
    : undefined;
}

/** The presentations that hold more than one base unit, largest first. */
export const getPackages = (product: Product): IdentifiedPresentation[] =>
  getPresentations(product)
    .filter((presentation) => presentation.factorMilli > ONE_UNIT)
    .sort((first, second) => second.factorMilli - first.factorMilli);

/** Expresses a quantity in the largest package that it fills: 54 pieces are 2 boxes of 24, plus 6. */
export function getPackageEquivalent(product: Product, quantityMilli: number) {
  const presentation = getPackages(product).find(({ factorMilli }) => factorMilli <= quantityMilli);
  return (
    presentation && {
      presentation,
      packageCount: Math.floor(quantityMilli / presentation.factorMilli),
      remainderMilli: toMilli(quantityMilli % presentation.factorMilli),
    }
  );
}

/** Negative stock is worth nothing. */
export const calculateStockValue = (quantityMilli: Milli, costCents: Cents): Cents =>
  calculateLineTotal({
    unitPriceCents: costCents,
    quantityMilli: toMilli(Math.max(quantityMilli, 0)),
  });

export interface InventorySummary {
  /** Each list keeps the order of the input. */
  productsByLevel: Record<StockLevel, StoreDocument<'products'>[]>;
  valueCents: Cents;
  /** Products in stock that `valueCents` omits. */
  missingCostCount: number;
}

export function summarizeInventory(
  products: readonly StoreDocument<'products'>[],
  documents: DocumentReader,
): InventorySummary {
  const productsByLevel: InventorySummary['productsByLevel'] = {
    negative: [],
    out: [],
    low: [],
    normal: [],
  };
  let valueCents = 0;
  let missingCostCount = 0;
  for (const product of products) {
    const quantityMilli = getStockQuantity(product.id, documents);
    const costCents = getBaseUnitCost(product, documents);
    productsByLevel[getStockLevel(quantityMilli, product.lowStockMilli)].push(product);
    if (costCents !== undefined) valueCents += calculateStockValue(quantityMilli, costCents);
    else if (quantityMilli > 0) missingCostCount++;
  }
  return { productsByLevel, valueCents: toCents(valueCents), missingCostCount };
}
