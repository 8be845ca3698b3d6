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
}

export interface ShiftClose {
  closedAtMs: number;
  countedCashCents: Cents;
  expectedCashCents: Cents;
  differenceCents: Cents;
  /** The owner, when they closed the shift in place of its own member and phone. */
  forcedByMemberId?: string;
}

/** One member's register on one phone. Its totals and `close` never change after `close` is set. */
export interface Shift {
  memberId: string;
  phoneId: string;
  openingCashCents: Cents;
  totals: ShiftTotals;
  close: ShiftClose | null;
  /** The count from the shift's own phone, when it arrived after a forced close. */
  lateClose?: Pick<ShiftClose, 'closedAtMs' | 'countedCashCents'>;
}

/** Keyed by shift id: the cost of the goods sold, net of voids and returns. */
export interface ShiftCost {
  costCents: Cents;
}

export interface CashMovement {
  shiftId: string;
  memberId: string;
  direction: 'in' | 'out';
  amountCents: Cents;
  reason: string;
  /** Arrived after the shift closed, so the shift's totals exclude it. */
  isLate: boolean;
}

export interface ShiftDocuments {
  shifts: Shift;
  shiftCosts: ShiftCost;
  cashMovements: CashMovement;
}
