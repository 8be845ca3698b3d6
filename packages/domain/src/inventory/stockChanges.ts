import type { Stock, StockMovement, StockMovementLine, StockMovementReason } from './documents';
import { groupBy } from '../core/arrays';
import { sumMilli, type Milli } from '../core/units';
import { createDocument, upsertDocument, type DocumentChange } from '../documents/changes';
import type { ItemHeader } from '../outbox/item';

export interface MovementTiming {
  reason: StockMovementReason;
  createdAtMs: number;
}

type MovementInput = Pick<StockMovement, 'reason' | 'lines' | 'adjustmentReason'> & {
  note?: string;
};

/** Whether the last count already includes a movement. Received goods are assumed to enter the storeroom. */
export function isIncludedInCount(
  stock: Pick<Stock, 'countedAtMs' | 'storeroomCountedAtMs'>,
  { reason, createdAtMs }: MovementTiming,
): boolean {
  const cutoffMs =
    reason === 'receive' ? (stock.storeroomCountedAtMs ?? stock.countedAtMs) : stock.countedAtMs;
  return cutoffMs !== null && createdAtMs <= cutoffMs;
}

function addStockDelta(
  { productId, deltaMilli }: StockMovementLine,
  timing: MovementTiming,
): DocumentChange {
  return upsertDocument('stock', productId, (stock) => {
    if (!stock) return { quantityMilli: deltaMilli, countedAtMs: null };
    if (isIncludedInCount(stock, timing)) return undefined;
    return { ...stock, quantityMilli: sumMilli([stock.quantityMilli, deltaMilli]) };
  });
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

/** Records the item's stock movement and adds its deltas to stock. */
export function getStockChanges(item: ItemHeader, movement: MovementInput): DocumentChange[] {
  const lines = [...groupBy(movement.lines, (line) => line.productId)]
    .map(([productId, group]) => ({
      productId,
      deltaMilli: sumMilli(group.map((line) => line.deltaMilli)),
    }))
    .filter((line) => line.deltaMilli !== 0);
  const timing = { reason: movement.reason, createdAtMs: item.createdAtMs };
  return [
    ...getMovementRecordChanges(item, { ...movement, lines }),
    ...lines.map((line) => addStockDelta(line, timing)),
  ];
}

export type StockLevel = 'negative' | 'out' | 'low' | 'normal';

export function getStockLevel(quantityMilli: number, lowStockMilli: Milli | null): StockLevel {
  if (quantityMilli < 0) return 'negative';
  if (quantityMilli === 0) return 'out';
  return lowStockMilli !== null && quantityMilli <= lowStockMilli ? 'low' : 'normal';
}
