import type { StockMovementLine, StockMovementReason } from './documents';
import { groupBy } from '../core/arrays';
import { sumMilli, type Milli } from '../core/units';
import { createDocument, upsertDocument, type DocumentChange } from '../documents/changes';
import type { ItemHeader } from '../outbox/item';

function addStockDelta(
  { productId, deltaMilli }: StockMovementLine,
  movedAtMs: number,
): DocumentChange {
  return upsertDocument('stock', productId, (stock) => {
    if (!stock) return { quantityMilli: deltaMilli, countedAtMs: null };
    if (stock.countedAtMs !== null && movedAtMs <= stock.countedAtMs) return undefined;
    return { ...stock, quantityMilli: sumMilli([stock.quantityMilli, deltaMilli]) };
  });
}

/** Records the item's stock movement and adds its deltas to stock. */
export function getStockChanges(
  item: ItemHeader,
  movement: { reason: StockMovementReason; lines: StockMovementLine[]; note?: string },
): DocumentChange[] {
  const lines = [...groupBy(movement.lines, (line) => line.productId)]
    .map(([productId, group]) => ({
      productId,
      deltaMilli: sumMilli(group.map((line) => line.deltaMilli)),
    }))
    .filter((line) => line.deltaMilli !== 0);
  if (lines.length === 0) return [];
  return [
    createDocument('stockMovements', item.id, {
      reason: movement.reason,
      referenceId: item.entityId,
      memberId: item.authorId,
      note: movement.note ?? null,
      lines,
      productIds: lines.map((line) => line.productId),
    }),
    ...lines.map((line) => addStockDelta(line, item.createdAtMs)),
  ];
}

export type StockLevel = 'negative' | 'out' | 'low' | 'normal';

export function getStockLevel(quantityMilli: number, lowStockMilli: Milli | null): StockLevel {
  if (quantityMilli < 0) return 'negative';
  if (quantityMilli === 0) return 'out';
  return lowStockMilli !== null && quantityMilli <= lowStockMilli ? 'low' : 'normal';
}
