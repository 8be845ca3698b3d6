import type { Milli } from '../core/units';

/** Keyed by product id. A product without this document has no stock. */
export interface Stock {
  quantityMilli: Milli;
  /** The last count already reflects every movement up to this time. */
  countedAtMs: number | null;
}

export type StockMovementReason =
  'initial' | 'sale' | 'void' | 'return' | 'count' | 'receive' | 'adjust';

export interface StockMovementLine {
  productId: string;
  deltaMilli: Milli;
}

/** All of one outbox item's stock deltas, keyed by the item id. */
export interface StockMovement {
  reason: StockMovementReason;
  /** The item's `entityId`. */
  referenceId: string;
  memberId: string;
  note: string | null;
  lines: StockMovementLine[];
  /** The product ids of `lines`, for `array-contains` queries. */
  productIds: string[];
}

export interface FloorPlan {
  template: 'table' | 'shop' | 'shop_storeroom';
  zones: Record<string, { name: string; x: number; y: number; w: number; h: number }>;
}

export interface CountSession {
  zoneId: string;
  memberId: string;
}

export interface InventoryDocuments {
  stock: Stock;
  stockMovements: StockMovement;
  floorPlans: FloorPlan;
  countSessions: CountSession;
}
