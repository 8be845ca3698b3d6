import { z } from 'zod';

import type { CountAddition, CountedQuantity, CountTimeline } from './count';
import type { FloorPlanTemplate, Zones } from './floorPlan';
import type { Milli } from '../core/units';

export const adjustmentReasonSchema = z.enum(['waste', 'expiry', 'theft', 'ownUse', 'correction']);
export type AdjustmentReason = z.infer<typeof adjustmentReasonSchema>;

export interface ZoneCount {
  quantityMilli: Milli;
  countedAtMs: number;
  additions?: CountAddition[];
}

/** Keyed by product id. Without this document, a product's stock is unknown. */
export interface Stock {
  quantityMilli: Milli;
  /** The last count already reflects every movement up to this time. */
  countedAtMs: number | null;
  /** Replaces `countedAtMs` for received goods when the last count included a storeroom. */
  storeroomCountedAtMs?: number | null;
  /** The item of the last count. Its phone's later items follow the count, whatever their times say. */
  countedBy?: { phoneId: string; sequence: number };
  /** The counts of the current round, by zone id. A round ends when every zone of the product is in it. */
  zoneCounts?: Record<string, ZoneCount>;
  /** Present when the last count had additions, to place the movements that arrive after it. */
  timeline?: CountTimeline;
  /** Nobody has entered a quantity, so `quantityMilli` is only the sum of the movements. Read it with `getKnownQuantity`. */
  isUnknown?: true;
  /** Present when a delivery or an adjustment gave the first quantity. `omittedMilli` sums the movements before it. */
  start?: { startedAtMs: number; omittedMilli: Milli };
  /** Counts have valued as variances the movements that they had missed since this time. */
  varianceSinceMs?: number;
  /** The last sale, or a later arrival at an empty shelf. Absent before either, and null when it is unknown. */
  unsoldSinceMs?: number | null;
  /** An import has added the starting stock. */
  isImported?: true;
}

export type StockMovementReason =
  | 'initial'
  | 'sale'
  | 'void'
  | 'return'
  | 'layaway'
  | 'layawayCancellation'
  | 'count'
  | 'receive'
  | 'adjust';

export interface StockMovementLine {
  productId: string;
  deltaMilli: Milli;
  /** Only in a count: the total over the product's zones. */
  countedMilli?: Milli;
  /** Only in a return: what came back as waste, which `deltaMilli` excludes. */
  wastedMilli?: Milli;
}

/** All of one outbox item's stock deltas, keyed by the item id. */
export interface StockMovement {
  reason: StockMovementReason;
  /** The item's `entityId`. */
  referenceId: string;
  memberId: string;
  note: string | null;
  adjustmentReason?: AdjustmentReason;
  /** In a receipt's reversal or correction, the time of that receipt. Counts place the movement there. */
  effectiveAtMs?: number;
  lines: StockMovementLine[];
  /** The product ids of `lines`, for `array-contains` queries. */
  productIds: string[];
}

export interface FloorPlan {
  template: FloorPlanTemplate;
  zones: Zones;
}

/** One outbox item's part of an applied count. A count in progress exists only on its phone. */
export interface CountSession {
  /** Shared by the parts of one count. */
  countId: string;
  /** Null when each line is the product's total in the store. */
  zoneId: string | null;
  memberId: string;
  lines: CountedQuantity[];
  /** The stock movement that holds the variances. It is absent when every line awaits another zone. */
  movementId: string;
}

export interface InventoryDocuments {
  stock: Stock;
  stockMovements: StockMovement;
  floorPlans: FloorPlan;
  countSessions: CountSession;
}
