import { DAY_MS } from '../core/time';
import { sumCents, type Cents, type Milli } from '../core/units';
import type { DocumentReader, StoreDocument } from '../documents/types';
import {
  calculateStockValue,
  getBaseUnitCost,
  isInventoryProduct,
} from '../inventory/stockFigures';
import { getKnownQuantity } from '../inventory/unknownStock';
import type { SalesSummary } from '../shapes/summaries';

export const UNSOLD_DAY_COUNT = 60;

export interface UnsoldProduct {
  product: StoreDocument<'products'>;
  quantityMilli: Milli;
  /** Undefined when the product has no cost. */
  valueCents: Cents | undefined;
  /** Null when its last sale was in format 1, which did not record the time. */
  unsoldSinceMs: number | null;
}

export interface UnsoldStock {
  /** Most valuable first. */
  products: UnsoldProduct[];
  /** Null when none of `products` has a cost. */
  valueCents: Cents | null;
  /** Whether stock from format 1 is left out, because only `recentSummaries` can tell whether it sold. */
  needsSummaries: boolean;
}

interface UnsoldStockInput {
  products: readonly StoreDocument<'products'>[];
  nowMs: number;
  /** Every summary of the last `UNSOLD_DAY_COUNT` days. */
  recentSummaries?: readonly SalesSummary[];
}

/** The goods in stock that have not sold, nor arrived at an empty shelf, in `UNSOLD_DAY_COUNT` days. */
export function findUnsoldStock(
  { products, nowMs, recentSummaries }: UnsoldStockInput,
  documents: DocumentReader,
): UnsoldStock {
  const cutoffMs = nowMs - UNSOLD_DAY_COUNT * DAY_MS;
  const candidates: UnsoldProduct[] = [];
  // Any time that is recorded before the cutoff shows that every sale since has been recorded too.
  let isPeriodRecorded = false;
  for (const product of products) {
    const stock = documents.getDocument('stock', product.id);
    if (!stock) continue;
    const { unsoldSinceMs = stock.createdAtMs } = stock;
    if ((unsoldSinceMs ?? stock.createdAtMs) > cutoffMs) continue;
    isPeriodRecorded ||= unsoldSinceMs !== null;
    const quantityMilli = getKnownQuantity(stock);
    if (quantityMilli === undefined || quantityMilli <= 0 || !isInventoryProduct(product)) continue;
    const costCents = getBaseUnitCost(product, documents);
    const valueCents = costCents && calculateStockValue(quantityMilli, costCents);
    candidates.push({ product, quantityMilli, valueCents, unsoldSinceMs });
  }

  const isUnsold = ({ product, unsoldSinceMs }: UnsoldProduct) =>
    unsoldSinceMs !== null ||
    isPeriodRecorded ||
    recentSummaries?.every((summary) => !summary.products[product.id]?.baseQuantityMilli);
  const unsoldProducts = candidates
    .filter(isUnsold)
    .sort((first, second) => (second.valueCents ?? 0) - (first.valueCents ?? 0));
  const valuesCents = unsoldProducts.flatMap(({ valueCents }) => valueCents ?? []);
  return {
    products: unsoldProducts,
    valueCents: valuesCents.length > 0 ? sumCents(valuesCents) : null,
    needsSummaries: !isPeriodRecorded && candidates.length > 0,
  };
}
