import { COUNT_ROUND_DURATION_MS, evaluateCount, type CountedProduct } from './countRules';
import { getProductZoneIds } from './floorPlan';
import { getZones } from './floorPlanItems';
import { includeHiddenMovements, type CountDraftLine } from './hiddenMovements';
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

/** What is missing and what is extra, at current cost. `missingCostCount` is the lines that both omit. */
export function calculateVarianceValues(
  lines: readonly StockMovementLine[],
  documents: DocumentReader,
): { shortageCents: Cents; surplusCents: Cents; missingCostCount: number } {
  const valuesCents = lines.flatMap(({ productId, deltaMilli }) => {
    const product = documents.getDocument('products', productId);
    const unitPriceCents = product && getBaseUnitCost(product, documents);
    if (unitPriceCents === undefined) return [];
    return [calculateLineTotal({ unitPriceCents, quantityMilli: deltaMilli })];
  });
  return {
    shortageCents: sumCents(valuesCents.map((cents) => Math.max(-cents, 0))),
    surplusCents: sumCents(valuesCents.map((cents) => Math.max(cents, 0))),
    missingCostCount: lines.length - valuesCents.length,
  };
}

/** A product's count that waits for its other zones. */
export interface OpenCountRound {
  /** By zone id, when it was counted. */
  countTimes: Map<string, number>;
  missingZoneIds: string[];
  /** From then on, the missing zones can no longer complete it. */
  expiresAtMs: number;
}

function findOpenCountRound(
  product: StoreDocument<'products'>,
  documents: DocumentReader,
): OpenCountRound | undefined {
  if (product.zoneIds.length < 2) return undefined;
  const stock = documents.getDocument('stock', product.id);
  const zoneIds = getProductZoneIds(product, getZones(documents));
  const countTimes = new Map(
    Object.entries(stock?.zoneCounts ?? {})
      .filter(
        ([zoneId, count]) =>
          zoneIds.includes(zoneId) && count.countedAtMs > (stock?.countedAtMs ?? 0),
      )
      .map(([zoneId, count]) => [zoneId, count.countedAtMs]),
  );
  const missingZoneIds = zoneIds.filter((zoneId) => !stock?.zoneCounts?.[zoneId]);
  if (countTimes.size === 0 || missingZoneIds.length === 0) return undefined;
  const expiresAtMs = Math.min(...countTimes.values()) + COUNT_ROUND_DURATION_MS;
  return { countTimes, missingZoneIds, expiresAtMs };
}

/** The zones whose count waits for another zone, and the zones that they wait for. */
export function findPendingZones(
  { products, nowMs }: { products: readonly StoreDocument<'products'>[]; nowMs: number },
  documents: DocumentReader,
): { waitingZoneIds: Set<string>; missingZoneIds: Set<string> } {
  const rounds = products
    .flatMap((product) => findOpenCountRound(product, documents) ?? [])
    .filter((round) => round.expiresAtMs >= nowMs);
  return {
    waitingZoneIds: new Set(rounds.flatMap((round) => [...round.countTimes.keys()])),
    missingZoneIds: new Set(rounds.flatMap((round) => round.missingZoneIds)),
  };
}

export interface AppliedCount {
  countId: string;
  zoneId: string | null;
  memberId: string;
  createdAtMs: number;
  productCount: number;
  differences: StockMovementLine[];
  /** The lines that did not set their product's stock when the count was applied. */
  deferredCount: number;
  /** The rounds of the deferred lines that no later count has completed or replaced. */
  openRounds: OpenCountRound[];
}

function summarizeSession(
  { zoneId, lines, movementId }: StoreDocument<'countSessions'>,
  documents: DocumentReader,
) {
  const movementLines = documents.getDocument('stockMovements', movementId)?.lines ?? [];
  const appliedIds = new Set(movementLines.map((line) => line.productId));
  const deferredLines = lines.filter((line) => !appliedIds.has(line.productId));
  return {
    differences: movementLines.filter((line) => line.deltaMilli !== 0),
    deferredCount: deferredLines.length,
    openRounds: deferredLines.flatMap(({ productId, countedAtMs }) => {
      const product = documents.getDocument('products', productId);
      const round = product && findOpenCountRound(product, documents);
      return zoneId && round?.countTimes.get(zoneId) === countedAtMs ? [round] : [];
    }),
  };
}

/** Joins the parts of each count. The newest count is first. */
export function listAppliedCounts(
  sessions: readonly StoreDocument<'countSessions'>[],
  documents: DocumentReader,
): AppliedCount[] {
  return [...groupBy(sessions, (session) => session.countId).values()]
    .flatMap((parts) => {
      const summaries = parts.map((part) => summarizeSession(part, documents));
      return parts.slice(0, 1).map(({ countId, zoneId, memberId, createdAtMs }) => ({
        countId,
        zoneId,
        memberId,
        createdAtMs,
        productCount: parts.reduce((count, part) => count + part.lines.length, 0),
        differences: summaries.flatMap((summary) => summary.differences),
        deferredCount: summaries.reduce((count, summary) => count + summary.deferredCount, 0),
        openRounds: summaries.flatMap((summary) => summary.openRounds),
      }));
    })
    .sort((first, second) => second.createdAtMs - first.createdAtMs);
}

/** Like `evaluateCount`, but decides each line object once. It is valid until `documents` changes. */
export function createCountEvaluator(zoneId: string | null, documents: DocumentReader) {
  const results = new WeakMap<CountedQuantity, CountedProduct>();
  return (lines: readonly CountDraftLine[]): CountedProduct[] => {
    const newLines = lines.filter((line) => !results.has(line));
    const reader = includeHiddenMovements(newLines, documents);
    for (const counted of evaluateCount({ zoneId, lines: newLines }, reader))
      results.set(counted.line, counted);
    return lines.flatMap((line) => results.get(line) ?? []);
  };
}
