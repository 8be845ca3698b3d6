import { addToTimeline, calculateTimelineStock } from './countAdditions';
import { getStockLossChanges } from './stockLosses';
import { applyStockStart, UNKNOWN_STOCK } from './unknownStock';
import { groupBy } from '../core/arrays';
import { sumMilli, toMilli, ZERO_MILLI, type Milli } from '../core/units';
import {
  createDocument,
  includesItem,
  upsertDocument,
  type DocumentChange,
} from '../documents/changes';
import type { DocumentReader } from '../documents/types';
import type { CountTimeline } from '../shapes/count';
import type {
  Stock,
  StockMovement,
  StockMovementLine,
  StockMovementReason,
} from '../shapes/inventory';
import type { ItemHeader } from '../shapes/item';

export interface StockDelta {
  reason: StockMovementReason;
  deltaMilli: Milli;
  createdAtMs: number;
}

export type MovementInput = Pick<
  StockMovement,
  'reason' | 'lines' | 'adjustmentReason' | 'effectiveAtMs'
> & {
  note?: string;
};

/** Whether the last count already includes a movement. Received goods are assumed to enter the storeroom. */
export function isIncludedInCount(
  stock: Stock,
  { reason, createdAtMs }: Omit<StockDelta, 'deltaMilli'>,
): boolean {
  const cutoffMs =
    reason === 'receive' ? (stock.storeroomCountedAtMs ?? stock.countedAtMs) : stock.countedAtMs;
  return cutoffMs !== null && createdAtMs <= cutoffMs;
}

/** The last count's timeline with the movement in it, when that falls between two of the count's entries. */
function getChangedTimeline(
  { timeline, storeroomCountedAtMs }: Stock,
  { reason, deltaMilli, createdAtMs }: StockDelta,
): CountTimeline | undefined {
  // With a storeroom, the timeline is the storeroom's, which only deliveries affect.
  if (!timeline || (storeroomCountedAtMs && reason !== 'receive')) return undefined;
  // A void cancels its sale's outflow, and a receipt's reversal cancels its inflow.
  return reason === 'receive' || (deltaMilli > 0 && reason !== 'void')
    ? addToTimeline(timeline, createdAtMs, 'inflowMilli', deltaMilli)
    : addToTimeline(timeline, createdAtMs, 'outflowMilli', -deltaMilli);
}

/** Returns undefined when the last count already includes the movement. */
export function addStockDelta(current: Stock | undefined, delta: StockDelta): Stock | undefined {
  const stock = current ?? UNKNOWN_STOCK;
  const startedStock = applyStockStart(stock, delta);
  if (startedStock) return startedStock;
  if (isIncludedInCount(stock, delta)) return undefined;

  const timeline = getChangedTimeline(stock, delta);
  if (!timeline || !stock.timeline)
    return { ...stock, quantityMilli: sumMilli([stock.quantityMilli, delta.deltaMilli]) };
  const changeMilli = calculateTimelineStock(timeline) - calculateTimelineStock(stock.timeline);
  return { ...stock, timeline, quantityMilli: sumMilli([stock.quantityMilli, changeMilli]) };
}

/** Records a movement without changing stock. A movement with no lines is not recorded. */
export function getMovementRecordChanges(
  item: ItemHeader,
  { note, ...movement }: MovementInput,
): DocumentChange[] {
  if (movement.lines.length === 0) return [];
  return [
    createDocument('stockMovements', item.id, {
      ...movement,
      referenceId: item.entityId,
      memberId: item.authorId,
      note: note || null,
      productIds: movement.lines.map((line) => line.productId),
    }),
  ];
}

/** A retry has a new sequence, but happened at its own time. */
function followsLastCount(item: ItemHeader, stock: Stock | undefined): boolean {
  const count = stock?.countedBy;
  return count?.phoneId === item.phoneId && count.sequence < item.sequence && !item.originalId;
}

const sumByProduct = (lines: readonly StockMovementLine[]): StockMovementLine[] =>
  [...groupBy(lines, (line) => line.productId)].map(([productId, group]) => {
    const wastedMilli = sumMilli(group.map((line) => line.wastedMilli ?? 0));
    return {
      productId,
      deltaMilli: sumMilli(group.map((line) => line.deltaMilli)),
      ...(wastedMilli > 0 && { wastedMilli }),
    };
  });

function addItemDelta(
  item: ItemHeader,
  { reason, effectiveAtMs }: MovementInput,
  deltaMilli: Milli,
  stock: Stock | undefined,
): Stock | undefined {
  const createdAtMs =
    effectiveAtMs ?? (followsLastCount(item, stock) ? Infinity : item.createdAtMs);
  return addStockDelta(stock, { reason, deltaMilli, createdAtMs });
}

/** Restarts `unsoldSinceMs` at `timeMs` after a sale, and when goods arrive at an empty shelf. */
export function trackUnsoldTime(
  previous: Stock | undefined,
  stock: Stock,
  { timeMs, isSale }: { timeMs: number; isSale: boolean },
): Stock {
  const previousMs = previous?.unsoldSinceMs;
  const isRestocked = previous && previous.quantityMilli <= 0 && stock.quantityMilli > 0;
  if (isSale || isRestocked) return { ...stock, unsoldSinceMs: Math.max(previousMs ?? 0, timeMs) };
  return previousMs === undefined ? stock : { ...stock, unsoldSinceMs: previousMs };
}

/**
 * The part of a late movement that a count has already recorded as a variance. An offline phone's sale, for
 * example, showed as a shortage.
 */
function getMiscountedQuantity(
  item: ItemHeader,
  movement: MovementInput,
  { productId, deltaMilli }: StockMovementLine,
  documents: DocumentReader,
): Milli {
  const stock = documents.getDocument('stock', productId);
  const timeMs = movement.effectiveAtMs ?? item.createdAtMs;
  if (!stock || timeMs <= (stock.varianceSinceMs ?? Infinity) || includesItem(stock, item))
    return ZERO_MILLI;
  const changed = addItemDelta(item, movement, deltaMilli, stock) ?? stock;
  return toMilli(deltaMilli - (changed.quantityMilli - stock.quantityMilli));
}

/** Records the item's stock movement and adds its deltas to stock. */
export function getStockChanges(
  item: ItemHeader,
  movement: MovementInput,
  documents: DocumentReader,
): DocumentChange[] {
  const lines = sumByProduct(movement.lines).filter(
    (line) => line.deltaMilli !== 0 || line.wastedMilli,
  );
  const deltaLines = lines.filter((line) => line.deltaMilli !== 0);
  const countCorrections = deltaLines.map((line) => ({
    productId: line.productId,
    quantityMilli: getMiscountedQuantity(item, movement, line, documents),
  }));
  const isSale = movement.reason === 'sale' || movement.reason === 'layaway';
  return [
    ...getMovementRecordChanges(item, { ...movement, lines }),
    ...deltaLines.map(({ productId, deltaMilli }) =>
      upsertDocument('stock', productId, (stock) => {
        const changed = addItemDelta(item, movement, deltaMilli, stock);
        return changed && trackUnsoldTime(stock, changed, { timeMs: item.createdAtMs, isSale });
      }),
    ),
    ...getStockLossChanges(item, { reason: 'count', lines: countCorrections }, documents),
  ];
}

/** By product id, the stock without the item's movement, also when the stock or its last count includes it. */
export function getStockBeforeMovement(
  item: ItemHeader,
  movement: MovementInput,
  documents: DocumentReader,
): Map<string, Milli> {
  return new Map(
    sumByProduct(movement.lines).map(({ productId, deltaMilli }) => {
      const stock = documents.getDocument('stock', productId);
      const changed = includesItem(stock, item)
        ? stock
        : (addItemDelta(item, movement, deltaMilli, stock) ?? stock);
      return [productId, toMilli((changed?.quantityMilli ?? 0) - deltaMilli)];
    }),
  );
}

export type StockLevel = 'unknown' | 'negative' | 'out' | 'low' | 'normal';

export function getStockLevel(
  quantityMilli: number | undefined,
  lowStockMilli: Milli | null,
): StockLevel {
  if (quantityMilli === undefined) return 'unknown';
  if (quantityMilli < 0) return 'negative';
  if (quantityMilli === 0) return 'out';
  return lowStockMilli !== null && quantityMilli <= lowStockMilli ? 'low' : 'normal';
}
