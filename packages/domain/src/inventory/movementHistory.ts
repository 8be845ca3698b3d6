import type { StoreDocument } from '../documents/types';
import type { StockMovementLine } from '../shapes/inventory';

export interface ProductMovement {
  movement: StoreDocument<'stockMovements'>;
  line: StockMovementLine;
}

/** Returns one product's movements, newest first. A movement that occurs twice in the input is listed once. */
export function listProductMovements(
  productId: string,
  movements: readonly StoreDocument<'stockMovements'>[],
): ProductMovement[] {
  const entriesById = new Map<string, ProductMovement>();
  for (const movement of movements) {
    const line = movement.lines.find((candidate) => candidate.productId === productId);
    if (line) entriesById.set(movement.id, { movement, line });
  }
  return [...entriesById.values()].sort(
    (first, second) => second.movement.createdAtMs - first.movement.createdAtMs,
  );
}
