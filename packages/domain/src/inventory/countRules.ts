import { buildTimeline } from './countAdditions';
import { getProductZoneIds } from './floorPlan';
import { getZones } from './floorPlanItems';
import { addStockDelta, type StockDelta } from './stockChanges';
import { UNKNOWN_STOCK } from './unknownStock';
import { groupBy } from '../core/arrays';
import { DAY_MS } from '../core/time';
import { sumMilli, toMilli, ZERO_MILLI, type Milli } from '../core/units';
import type { DocumentReader } from '../documents/types';
import type { CountedQuantity } from '../shapes/count';
import type { Zones } from '../shapes/floorPlan';
import type { Stock, ZoneCount } from '../shapes/inventory';

/** Zone counts further apart than this are not added up, because goods move between zones unrecorded. */
export const COUNT_ROUND_DURATION_MS = DAY_MS;

/** Takes the place of the zone id in a count of a product's total in the store. */
export const WHOLE_STORE_KEY = 'store';

export type CountOutcome =
  /** `countedMilli` is the total over the product's zones. */
  | { status: 'applied'; stock: Stock; countedMilli: Milli; varianceMilli: Milli }
  | { status: 'pending'; stock: Stock; missingZoneIds: string[] }
  /** A later count has replaced this one. */
  | { status: 'superseded'; stock?: undefined };

interface CountContext {
  line: CountedQuantity;
  zoneKey: string;
  requiredZoneKeys: string[];
  zones: Zones;
  /** The product's movements other than counts, back to the earliest count of the round. */
  movements: StockDelta[];
}

const getCountTimes = (counts: ZoneCount[]) => counts.map((count) => count.countedAtMs);

const getEarliestTime = (counts: ZoneCount[]) =>
  counts.length > 0 ? Math.min(...getCountTimes(counts)) : null;

/** Returns the round with the line in it. A line that follows a complete round starts a new one. */
function addToRound(
  { zoneCounts = {} }: Stock,
  { line, zoneKey, requiredZoneKeys }: Omit<CountContext, 'movements'>,
): Record<string, ZoneCount> {
  const { productId: _productId, ...zoneCount } = line;
  const wasComplete = requiredZoneKeys.every((key) => key in zoneCounts);
  const round = { ...(wasComplete ? {} : zoneCounts), [zoneKey]: zoneCount };
  const expiryMs = Math.max(...getCountTimes(Object.values(round))) - COUNT_ROUND_DURATION_MS;
  return Object.fromEntries(
    Object.entries(round).filter(([, count]) => count.countedAtMs >= expiryMs),
  );
}

/** The stock that a complete round gives before any movement. `counts` includes `storeroomCounts`. */
function buildCountedStock(counts: ZoneCount[], storeroomCounts: ZoneCount[]): Stock {
  const salesFloorCounts = counts.filter((count) => !storeroomCounts.includes(count));
  const stock = {
    quantityMilli: sumMilli(counts.map((count) => count.quantityMilli)),
    countedAtMs: getEarliestTime(salesFloorCounts) ?? getEarliestTime(storeroomCounts),
    storeroomCountedAtMs: getEarliestTime(storeroomCounts),
  };
  const receivingCounts = storeroomCounts.length > 0 ? storeroomCounts : salesFloorCounts;
  const additions = receivingCounts.flatMap((count) => count.additions ?? []);
  return additions.length > 0
    ? { ...stock, timeline: buildTimeline(stock.quantityMilli, additions) }
    : stock;
}

function resolveCount(stock: Stock, context: CountContext): CountOutcome {
  const { line, zoneKey, requiredZoneKeys, zones, movements } = context;
  const previousCount = stock.zoneCounts?.[zoneKey];
  if (previousCount && previousCount.countedAtMs >= line.countedAtMs)
    return { status: 'superseded' };

  const zoneCounts = addToRound(stock, context);
  const missingZoneIds = requiredZoneKeys.filter((key) => !(key in zoneCounts));
  if (missingZoneIds.length > 0)
    return { status: 'pending', stock: { ...stock, zoneCounts }, missingZoneIds };

  const getCounts = (keys: string[]) => keys.flatMap((key) => zoneCounts[key] ?? []);
  const counts = getCounts(requiredZoneKeys);
  if (Math.max(...getCountTimes(counts)) < (stock.countedAtMs ?? 0))
    return { status: 'superseded' };

  const storeroomCounts = getCounts(requiredZoneKeys.filter((key) => zones[key]?.isStoreroom));
  const countedStock = buildCountedStock(counts, storeroomCounts);
  const currentStock = movements.reduce(
    (current, movement) => addStockDelta(current, movement) ?? current,
    countedStock,
  );
  return {
    status: 'applied',
    stock: { ...currentStock, zoneCounts },
    countedMilli: countedStock.quantityMilli,
    // A first count has nothing to differ from.
    varianceMilli: stock.isUnknown
      ? ZERO_MILLI
      : toMilli(currentStock.quantityMilli - stock.quantityMilli),
  };
}

function getMovementsByProduct(documents: DocumentReader, sinceMs: number) {
  const lines = documents
    .getDocumentsCreatedAfter('stockMovements', sinceMs)
    .filter((movement) => movement.reason !== 'count')
    .flatMap(({ reason, createdAtMs, effectiveAtMs = createdAtMs, lines }) =>
      lines.map(({ productId, deltaMilli }) => ({
        productId,
        deltaMilli,
        reason,
        createdAtMs: effectiveAtMs,
      })),
    );
  return groupBy(lines, (line) => line.productId);
}

export interface CountedProduct {
  line: CountedQuantity;
  /** The outcome over the stock that `documents` holds. */
  outcome: CountOutcome;
  /** The outcome over any value of the stock document, for a change's reducer. */
  getOutcome(stock: Stock | undefined): CountOutcome;
}

/**
 * Decides each line of a count. The review screen and the server both use it.
 * A missing product is counted too, because its rejected creation can be applied later.
 */
export function evaluateCount(
  { zoneId, lines }: { zoneId: string | null; lines: readonly CountedQuantity[] },
  documents: DocumentReader,
): CountedProduct[] {
  const zones = getZones(documents);
  const zoneKey = zoneId ?? WHOLE_STORE_KEY;
  const entries = lines.map((line) => {
    const product = documents.getDocument('products', line.productId);
    const stock = documents.getDocument('stock', line.productId) ?? UNKNOWN_STOCK;
    const assignedZoneIds = zoneId && product ? getProductZoneIds(product, zones) : [];
    const requiredZoneKeys = [...new Set([zoneKey, ...assignedZoneIds])];
    return { stock, context: { line, zoneKey, requiredZoneKeys, zones } };
  });
  if (entries.length === 0) return [];

  const sinceMs = entries
    .flatMap(({ stock, context }) => getCountTimes(Object.values(addToRound(stock, context))))
    .reduce((earliestMs, timeMs) => Math.min(earliestMs, timeMs));
  const movementsByProduct = getMovementsByProduct(documents, sinceMs);

  return entries.map(({ stock, context }) => {
    const movements = movementsByProduct.get(context.line.productId) ?? [];
    const getOutcome = (current: Stock | undefined) =>
      resolveCount(current ?? UNKNOWN_STOCK, { ...context, movements });
    return { line: context.line, outcome: getOutcome(stock), getOutcome };
  });
}
