import { getCostVersion } from './averageCost';
import { getStockLevel, type StockLevel } from './stockChanges';
import { getKnownQuantity } from './unknownStock';
import {
  calculateLineTotal,
  ONE_UNIT,
  toCents,
  toMilli,
  ZERO_CENTS,
  ZERO_MILLI,
  type Cents,
  type Milli,
} from '../core/units';
import type { DocumentReader, StoreDocument } from '../documents/types';
import type { Product } from '../shapes/catalog';
import { getPresentations, type IdentifiedPresentation } from '../shapes/product';

export const isInventoryProduct = (product: Product) => product.tracksStock && !product.isArchived;

/** Unknown stock has nothing to value, to average a cost with or to expire, so it gives 0. */
export const getStockQuantity = (productId: string, documents: DocumentReader): Milli =>
  getKnownQuantity(documents.getDocument('stock', productId)) ?? ZERO_MILLI;

/** The average cost of one base unit. Undefined when the product has none or the member may not read it. */
export const getBaseUnitCost = (product: Product, documents: DocumentReader): Cents | undefined =>
  getCostVersion(product, documents)?.costCents;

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
export function calculateStockValue(quantityMilli: Milli, costCents: Cents): Cents {
  if (quantityMilli <= 0) return ZERO_CENTS;
  return calculateLineTotal({ unitPriceCents: costCents, quantityMilli });
}

export interface StockStatus {
  level: StockLevel;
  /** Undefined for a product in stock that has no cost. */
  valueCents: Cents | undefined;
}

export function getStockStatus(
  product: StoreDocument<'products'>,
  documents: DocumentReader,
): StockStatus {
  const quantityMilli = getKnownQuantity(documents.getDocument('stock', product.id));
  const level = getStockLevel(quantityMilli, product.lowStockMilli);
  if (quantityMilli === undefined || quantityMilli <= 0) return { level, valueCents: ZERO_CENTS };
  const costCents = getBaseUnitCost(product, documents);
  return { level, valueCents: costCents && calculateStockValue(quantityMilli, costCents) };
}

export interface InventorySummary {
  countsByLevel: Record<StockLevel, number>;
  /** Null when no stock has a value and some product lacks a cost or a stock figure. */
  valueCents: Cents | null;
  /** Products in stock that `valueCents` omits. */
  missingCostCount: number;
}

/** Omits the `products` that are archived or do not track stock. */
export function summarizeInventory(
  products: readonly StoreDocument<'products'>[],
  getStatus: (product: StoreDocument<'products'>) => StockStatus,
): InventorySummary {
  const countsByLevel = { unknown: 0, negative: 0, out: 0, low: 0, normal: 0 };
  let valueCents = 0;
  let missingCostCount = 0;
  for (const product of products) {
    if (!isInventoryProduct(product)) continue;
    const status = getStatus(product);
    countsByLevel[status.level]++;
    if (status.valueCents === undefined) missingCostCount++;
    else valueCents += status.valueCents;
  }
  const isValueKnown = valueCents > 0 || missingCostCount + countsByLevel.unknown === 0;
  return { countsByLevel, valueCents: isValueKnown ? toCents(valueCents) : null, missingCostCount };
}
