import { z } from 'zod';

import type { CentsByMethod } from './payments';
import type { Cents } from '../core/units';

export interface ShiftTotals {
  saleCount: number;
  /** Amounts applied to sales, so cash excludes the change given. */
  sales: CentsByMethod;
  customerPayments: CentsByMethod;
  refunds: CentsByMethod;
  cashInCents: Cents;
  cashOutCents: Cents;
  /**
   * By `getOriginalId`: the cash that an item moved and that the other totals lack, because the server rejected
   * the item or applied it with another amount. Negative when it left the drawer.
   */
  unmatchedCash?: Record<string, Cents>;
}

export interface ShiftClose {
  closedAtMs: number;
  countedCashCents: Cents;
  expectedCashCents: Cents;
  differenceCents: Cents;
  /** The expected cash that the closing phone showed. Null in a close from format 1. */
  displayedCashCents: Cents | null;
  /** The owner, when they closed the shift in place of its own member and phone. */
  forcedByMemberId?: string;
}

/** One member's register on one phone. Once `close` is set, only a missing opening can change its figures. */
export interface Shift {
  memberId: string;
  phoneId: string;
  openingCashCents: Cents;
  /** The shift's money arrived without its opening, so `openingCashCents` is 0 until that is applied. */
  isOpeningMissing?: true;
  totals: ShiftTotals;
  close: ShiftClose | null;
  /** The count from the shift's own phone, when it arrived after a forced close. */
  lateClose?: Pick<ShiftClose, 'closedAtMs' | 'countedCashCents' | 'displayedCashCents'>;
}

/** Keyed by shift id: the cost of the goods sold, net of voids and returns. */
export interface ShiftCost {
  costCents: Cents;
}

export const cashMovementKindSchema = z.enum(['expense', 'supplierPayment', 'withdrawal']);
export type CashMovementKind = z.infer<typeof cashMovementKindSchema>;

export interface CashMovement {
  shiftId: string;
  memberId: string;
  direction: 'in' | 'out';
  amountCents: Cents;
  reason: string;
  /** Null when it is unknown. Cash that comes in as a `supplierPayment` undoes one. */
  kind: CashMovementKind | null;
  /** Arrived after the shift closed, so the shift's totals exclude it. */
  isLate: boolean;
}

export interface ShiftDocuments {
  shifts: Shift;
  shiftCosts: ShiftCost;
  cashMovements: CashMovement;
}
