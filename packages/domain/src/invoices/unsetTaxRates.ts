import { getChargedLines } from './concepts';
import type { Cents } from '../core/units';
import type { DocumentReader, StoreDocument } from '../documents/types';
import type { SalesContent, UnlistedTaxRate } from '../shapes/invoices';
import type { TaxRate } from '../shapes/product';
import type { Sale } from '../shapes/sales';

/** What was sold while its IVA rate was unset. */
export interface UnratedItem {
  /** Null when the item is not in the catalog. */
  productId: string | null;
  name: string;
  /** Null stands for every price. */
  unitPriceCents: Cents | null;
}

/** Returns the rate that a member has chosen for the item, or null. */
export type TaxRateLookup = (item: UnratedItem) => TaxRate | null;

const getUnlistedKey = (name: string, unitPriceCents: Cents | null) => `${unitPriceCents}/${name}`;

/** A product takes its current rate. Any other item, also one whose product is missing, takes the invoice's. */
export function createTaxRateLookup(
  unlistedTaxRates: readonly UnlistedTaxRate[],
  documents: Pick<DocumentReader, 'getDocument'>,
): TaxRateLookup {
  const ratesByKey = new Map(
    unlistedTaxRates.map((rate) => [getUnlistedKey(rate.name, rate.unitPriceCents), rate.taxRate]),
  );
  return ({ productId, name, unitPriceCents }) => {
    const product = productId ? documents.getDocument('products', productId) : undefined;
    if (product) return product.taxRate;
    return (
      ratesByKey.get(getUnlistedKey(name, unitPriceCents)) ??
      ratesByKey.get(getUnlistedKey(name, null)) ??
      null
    );
  };
}

/** Returns copies whose unset lines have the rate that `findRate` knows. A line that was sold with a rate keeps it. */
export function applyTaxRates<RatedSale extends Sale>(
  sales: readonly RatedSale[],
  findRate: TaxRateLookup,
): RatedSale[] {
  return sales.map((sale) => ({
    ...sale,
    lines: sale.lines.map((line) => (line.taxRate ? line : { ...line, taxRate: findRate(line) })),
  }));
}

/** By sale id, the rate of each line of a sale that was invoiced with an unset one. */
export type FilledTaxRates = Record<string, (TaxRate | null)[]>;

type StoredSale = StoreDocument<'sales'>;

/** Records what `applyTaxRates` made of `storedSales`, because a product's rate can change after the invoice. */
export function listFilledTaxRates(
  storedSales: readonly StoredSale[],
  ratedSales: readonly StoredSale[],
): FilledTaxRates {
  const unratedIds = new Set(
    storedSales.filter((sale) => hasUnratedLines([sale])).map(({ id }) => id),
  );
  return Object.fromEntries(
    ratedSales
      .filter(({ id }) => unratedIds.has(id))
      .map(({ id, lines }) => [id, lines.map((line) => line.taxRate)]),
  );
}

/** Returns copies with the rates that their invoice declared. One of format 1 has no record: it declared unset rates as 0%. */
export function applyFilledTaxRates(
  sales: readonly StoredSale[],
  filledTaxRates: FilledTaxRates | undefined,
): StoredSale[] {
  const getRate = (saleId: string, lineIndex: number) =>
    filledTaxRates ? (filledTaxRates[saleId]?.[lineIndex] ?? null) : 'iva0';
  return sales.map((sale) => ({
    ...sale,
    lines: sale.lines.map((line, index) => ({
      ...line,
      taxRate: line.taxRate ?? getRate(sale.id, index),
    })),
  }));
}

/**
 * Returns each invoiceable item of `sales` that has no rate, once. Bare amounts share one name, so a named invoice
 * tells unlisted items apart by price too. A global invoice has too many prices to ask about.
 */
export function listUnratedItems(
  sales: readonly Sale[],
  kind: SalesContent['kind'],
): UnratedItem[] {
  const itemsByKey = new Map<string, UnratedItem>();
  for (const { productId, name, taxRate, ...line } of sales.flatMap(getChargedLines)) {
    if (taxRate) continue;
    const unitPriceCents = kind === 'named' && !productId ? line.unitPriceCents : null;
    const key = `${productId}/${getUnlistedKey(name, unitPriceCents)}`;
    itemsByKey.set(key, { productId, name, unitPriceCents });
  }
  return [...itemsByKey.values()];
}

export const hasUnratedLines = (sales: readonly Sale[]) =>
  sales.some((sale) => getChargedLines(sale).some((line) => !line.taxRate));
