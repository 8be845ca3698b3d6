import type { StoreDocument } from '../documents/types';
import type { StockMovementLine } from '../shapes/inventory';

export interface ProductMovement {
  movement: StoreDocument<'stockMovements'>;
  line: StockMovementLine;
}

/** Pairs each movement with its line for the product, in the order of `movements`. */
export function listProductMovements(
  productId: string,
  movements: readonly StoreDocument<'stockMovements'>[],
): ProductMovement[] {
  return movements.flatMap((movement) => {
    const line = movement.lines.find((candidate) => candidate.productId === productId);
    return line ? [{ movement, line }] : [];
  });
}
