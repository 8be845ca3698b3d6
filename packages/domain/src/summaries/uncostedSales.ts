import { calculateLineTotal, sumCents, sumMilli, type Cents } from '../core/units';
import type { DocumentReader } from '../documents/types';
import type { SaleLine } from '../shapes/saleLine';
import { NO_PRODUCT_KEY, type UncostedSales } from '../shapes/summaries';

/** Amounts are negative for a void or a return. */
export interface CostedLine extends Pick<
  SaleLine,
  'productId' | 'baseQuantityMilli' | 'totalCents'
> {
  /** Null when it is unknown. */
  costCents: Cents | null;
}

export const sumKnownCosts = (lines: readonly CostedLine[]) =>
  sumCents(lines.map((line) => line.costCents ?? 0));

/** Adds the `lines` that have no cost. Undefined until there is one, so that most documents lack the field. */
export function addUncostedSales(
  totals: UncostedSales | undefined,
  lines: readonly CostedLine[],
): UncostedSales | undefined {
  const uncostedLines = lines.filter((line) => line.costCents === null);
  if (uncostedLines.length === 0) return totals;
  const sums = { ...totals };
  for (const { productId, baseQuantityMilli, totalCents } of uncostedLines) {
    const key = productId ?? NO_PRODUCT_KEY;
    sums[key] = {
      baseQuantityMilli: sumMilli([sums[key]?.baseQuantityMilli ?? 0, baseQuantityMilli]),
      revenueCents: sumCents([sums[key]?.revenueCents ?? 0, totalCents]),
    };
  }
  return sums;
}

/**
 * The cost of a base unit for what was sold or lost while the product had none: the first cost that it got
 * afterwards, so that later deliveries change no past figure. Undefined until it has one.
 */
export function getBackfillCost(productId: string, documents: DocumentReader): Cents | undefined {
  const product = documents.getDocument('products', productId);
  if (!product?.costVersionId) return undefined;
  const versionId = product.backfillCostVersionId ?? product.costVersionId;
  return documents.getDocument('costVersions', versionId)?.costCents;
}

/** Gives each entry its backfill cost, or null when the product still has none. */
export function valueUncostedSales(
  uncostedSales: UncostedSales | undefined,
  documents: DocumentReader,
): CostedLine[] {
  return Object.entries(uncostedSales ?? {}).map(([key, { baseQuantityMilli, revenueCents }]) => {
    const productId = key === NO_PRODUCT_KEY ? null : key;
    const unitPriceCents = productId ? getBackfillCost(productId, documents) : undefined;
    const costCents =
      unitPriceCents === undefined
        ? null
        : calculateLineTotal({ unitPriceCents, quantityMilli: baseQuantityMilli });
    return { productId, baseQuantityMilli, totalCents: revenueCents, costCents };
  });
}

export interface GrossProfit {
  /** The sales whose cost is unknown. They are in neither of the other figures. */
  uncostedCents: number;
  costCents: number;
  profitCents: number;
}

/** `salesCents` includes the uncosted sales. `costRecords` are the summaries or shift costs of those sales. */
export function calculateGrossProfit(
  salesCents: number,
  costRecords: readonly { costCents: Cents; uncostedSales?: UncostedSales }[],
  documents: DocumentReader,
): GrossProfit {
  const lines = costRecords.flatMap((record) =>
    valueUncostedSales(record.uncostedSales, documents),
  );
  const uncostedCents = sumCents(
    lines.filter((line) => line.costCents === null).map((line) => line.totalCents),
  );
  const costCents = sumCents(costRecords.map((record) => record.costCents)) + sumKnownCosts(lines);
  return { uncostedCents, costCents, profitCents: salesCents - uncostedCents - costCents };
}

/** The sum of `costRecords`' sales whose cost is still unknown. */
export function findMissingCosts(
  costRecords: readonly { uncostedSales?: UncostedSales }[],
  documents: DocumentReader,
): UncostedSales {
  const lines = costRecords.flatMap((record) =>
    valueUncostedSales(record.uncostedSales, documents),
  );
  const entries = Object.entries(addUncostedSales({}, lines) ?? {});
  return Object.fromEntries(entries.filter(([, sold]) => sold.revenueCents !== 0));
}

/** False when every sale lacks a cost. The profit is then unknown, not zero. */
export const isProfitKnown = (revenueCents: number, uncostedCents: number) =>
  uncostedCents === 0 || revenueCents > uncostedCents;
