import { createCategoryResolver } from '../catalog/categories';
import { groupBy } from '../core/arrays';
import { scaleInteger, sumCents } from '../core/units';
import type { DocumentReader } from '../documents/types';
import { compareByRevenue } from '../sales/salesReport';
import type { ProductSalesTotals, SalesSummary } from '../shapes/summaries';
import { valueUncostedSales } from '../summaries/uncostedSales';

export interface MarginTotals {
  revenueCents: number;
  /** The part of `revenueCents` whose cost is known. */
  costedRevenueCents: number;
  costCents: number;
}

export interface ProductResult extends MarginTotals {
  productId: string;
  baseQuantityMilli: number;
}

export interface CategoryResult extends MarginTotals {
  /** Null for the products without one. */
  category: string | null;
  products: ProductResult[];
}

/** Undefined when none of the revenue has a known cost. */
export function calculateSalesMargin({ costedRevenueCents, costCents }: MarginTotals) {
  if (costedRevenueCents === 0 && costCents === 0) return undefined;
  const profitCents = costedRevenueCents - costCents;
  const percent =
    costedRevenueCents > 0 ? scaleInteger(profitCents, 100, costedRevenueCents) : null;
  return { profitCents, percent };
}

/** Every product that was sold, in descending order of revenue. */
export function listProductResults(
  summaries: readonly SalesSummary[],
  documents: DocumentReader,
): ProductResult[] {
  const results = new Map<string, ProductResult>();

  function addResult(productId: string): ProductResult {
    const result = {
      productId,
      baseQuantityMilli: 0,
      revenueCents: 0,
      costedRevenueCents: 0,
      costCents: 0,
    };
    results.set(productId, result);
    return result;
  }

  for (const { products, uncostedSales, lacksProductCosts } of summaries) {
    // A busy month has about 200,000 entries, and `Object.entries` would allocate an array for each.
    for (const productId in products) {
      const totals = products[productId] as ProductSalesTotals;
      const result = results.get(productId) ?? addResult(productId);
      result.baseQuantityMilli += totals.baseQuantityMilli;
      result.revenueCents += totals.revenueCents;
      if (lacksProductCosts) continue;
      result.costedRevenueCents += totals.revenueCents;
      result.costCents += totals.costCents ?? 0;
    }
    if (lacksProductCosts) continue;
    for (const line of valueUncostedSales(uncostedSales, documents)) {
      const result = line.productId ? results.get(line.productId) : undefined;
      if (!result) continue;
      if (line.costCents === null) result.costedRevenueCents -= line.totalCents;
      else result.costCents += line.costCents;
    }
  }
  return [...results.values()]
    .filter((result) => result.baseQuantityMilli > 0 || result.revenueCents !== 0)
    .sort(compareByRevenue);
}

/** By each product's current category, in descending order of revenue. */
export function groupResultsByCategory(
  results: readonly ProductResult[],
  documents: DocumentReader,
): CategoryResult[] {
  const getProduct = ({ productId }: ProductResult) => documents.getDocument('products', productId);
  const resolveCategory = createCategoryResolver(
    results.flatMap((result) => getProduct(result) ?? []),
  );
  const getCategory = (result: ProductResult) =>
    resolveCategory(getProduct(result)?.category ?? '') || null;
  return [...groupBy(results, getCategory)]
    .map(([category, products]) => ({
      category,
      products,
      revenueCents: sumCents(products.map((product) => product.revenueCents)),
      costedRevenueCents: sumCents(products.map((product) => product.costedRevenueCents)),
      costCents: sumCents(products.map((product) => product.costCents)),
    }))
    .sort(compareByRevenue);
}
