import { evaluateCount, type CountedProduct } from './countRules';
import { getBaseUnitCost } from './stockFigures';
import { groupBy } from '../core/arrays';
import { calculateLineTotal, sumCents, type Cents } from '../core/units';
import type { DocumentReader, StoreDocument } from '../documents/types';
import type { CountedQuantity } from '../shapes/count';
import type { StockMovementLine } from '../shapes/inventory';

export const hasVariance = ({ outcome }: CountedProduct) =>
  outcome.status === 'applied' && outcome.varianceMilli !== 0;

/** The lines that a count writes to its stock movement: one for each product whose stock it sets. */
export function getCountMovementLines(products: readonly CountedProduct[]): StockMovementLine[] {
  return products.flatMap(({ line: { productId }, outcome }) =>
    outcome.status === 'applied'
      ? [{ productId, deltaMilli: outcome.varianceMilli, countedMilli: outcome.countedMilli }]
      : [],
  );
}

/** What is missing and what is extra, at current cost. Products without a cost add nothing. */
export function calculateVarianceValues(
  lines: readonly StockMovementLine[],
  documents: DocumentReader,
): { shortageCents: Cents; surplusCents: Cents } {
  const valuesCents = lines.map(({ productId, deltaMilli }) => {
    const product = documents.getDocument('products', productId);
    const unitPriceCents = product && getBaseUnitCost(product, documents);
    return unitPriceCents ? calculateLineTotal({ unitPriceCents, quantityMilli: deltaMilli }) : 0;
  });
  return {
    shortageCents: sumCents(valuesCents.map((cents) => Math.max(-cents, 0))),
    surplusCents: sumCents(valuesCents.map((cents) => Math.max(cents, 0))),
  };
}

export interface AppliedCount {
  countId: string;
  zoneId: string | null;
  memberId: string;
  createdAtMs: number;
  productCount: number;
  differences: StockMovementLine[];
}

/** Joins the parts of each count. The newest count is first. */
export function listAppliedCounts(
  sessions: readonly StoreDocument<'countSessions'>[],
  documents: DocumentReader,
): AppliedCount[] {
  return [...groupBy(sessions, (session) => session.countId).values()]
    .flatMap((parts) =>
      parts.slice(0, 1).map(({ countId, zoneId, memberId, createdAtMs }) => ({
        countId,
        zoneId,
        memberId,
        createdAtMs,
        productCount: parts.reduce((count, part) => count + part.lines.length, 0),
        differences: parts
          .flatMap((part) => documents.getDocument('stockMovements', part.movementId)?.lines ?? [])
          .filter((line) => line.deltaMilli !== 0),
      })),
    )
    .sort((first, second) => second.createdAtMs - first.createdAtMs);
}

/** Like `evaluateCount`, but decides each line object once. It is valid until `documents` changes. */
export function createCountEvaluator(zoneId: string | null, documents: DocumentReader) {
  const results = new WeakMap<CountedQuantity, CountedProduct>();
  return (lines: readonly CountedQuantity[]): CountedProduct[] => {
    const newLines = lines.filter((line) => !results.has(line));
    for (const counted of evaluateCount({ zoneId, lines: newLines }, documents))
      results.set(counted.line, counted);
    return lines.flatMap((line) => results.get(line) ?? []);
  };
}
