import { z } from 'zod';

import type { NonIncome } from './nonIncome';
import type { CentsByMethod } from './payments';
import type { UncostedSales } from './summaries';
import type { Cents } from '../core/units';

export interface ShiftTotals {
  saleCount: number;
  /** The money collected for sales, so cash is after its rounding and excludes the change given. */
  sales: CentsByMethod;
  customerPayments: CentsByMethod;
  refunds: CentsByMethod;
  /** The part of `sales` less `refunds` that is not income. */
  nonIncome?: NonIncome;
  /** The cash of `customerPayments` less the debt that it settled. */
  debtRoundingCents?: Cents;
  /** Deposits paid back for containers, with no sale. `cashOutCents` excludes them. */
  depositRefundCents?: Cents;
  /** Store credit paid out to customers. Absent until there is some. */
  payouts?: CentsByMethod;
  /** Down payments and instalments. They are not sales until their layaway is delivered. */
  layawayPayments?: CentsByMethod;
  /** What cancelled layaways paid back. */
  layawayRefunds?: CentsByMethod;
  cashInCents: Cents;
  cashOutCents: Cents;
  /**
   * By `getOriginalId`: the cash that an item moved and that the other totals lack, because the server rejected
   * the item or applied it with another amount. Negative when it left the drawer.
   */
  unmatchedCash?: Record<string, Cents>;
}

/** One money movement of a shift. Amounts are negative when the money left the shop. */
export interface ShiftActivity {
  /** With `type`, it is unique. */
  id: string;
  type:
    | 'sale'
    | 'void'
    | 'return'
    | 'customerPayment'
    | 'customerPaymentVoid'
    | 'payout'
    | 'layawayPayment'
    | 'layawayRefund'
    | 'cashIn'
    | 'cashOut'
    | 'depositRefund'
    | 'cashMovementVoid'
    | 'rejectedItem';
  memberId: string;
  createdAtMs: number;
  amountCents: number;
  /** Its effect on the drawer. */
  cashCents: number;
  isLate: boolean;
  /** A receipt number or a cash movement's reason. */
  description?: string;
  saleId?: string;
  layawayId?: string;
  /** Set on a customer payment, on its void and on a payout. */
  customerId?: string;
}

export interface ShiftClose {
  closedAtMs: number;
  countedCashCents: Cents;
  expectedCashCents: Cents;
  differenceCents: Cents;
  /** The expected cash that the closing phone showed. Null in a close from format 1. */
  displayedCashCents: Cents | null;
  /** The keys of the shift's `externalActivity` that `displayedCashCents` included. */
  displayedActivityIds?: string[];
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
  /**
   * By `getOriginalId`: what another member or phone did to this drawer. It is stored here because a cashier
   * cannot read another member's documents.
   */
  externalActivity?: Record<string, ShiftActivity>;
  close: ShiftClose | null;
  /** The count from the shift's own phone, when it arrived after a forced close. */
  lateClose?: Pick<
    ShiftClose,
    'closedAtMs' | 'countedCashCents' | 'displayedCashCents' | 'displayedActivityIds'
  >;
}

/** Keyed by shift id: the cost of the goods sold, net of voids and returns. */
export interface ShiftCost {
  costCents: Cents;
  uncostedSales?: UncostedSales;
}

export const cashMovementKindSchema = z.enum([
  'expense',
  'supplierPayment',
  'withdrawal',
  'depositRefund',
]);
export type CashMovementKind = z.infer<typeof cashMovementKindSchema>;

export interface CashMovement {
  shiftId: string;
  memberId: string;
  direction: 'in' | 'out';
  amountCents: Cents;
  reason: string;
  /** Null when it is unknown. Cash that comes in as a `supplierPayment` undoes one. */
  kind: CashMovementKind | null;
  /** The purchase order that it pays. */
  orderId?: string;
  /** Arrived after the shift closed, so the shift's totals exclude it. */
  isLate: boolean;
  /** Set once the movement is voided. With `isLate`, its shift had closed, and its totals still include it. */
  voided?: { memberId: string; voidedAtMs: number; isLate: boolean };
}

export interface ShiftDocuments {
  shifts: Shift;
  shiftCosts: ShiftCost;
  cashMovements: CashMovement;
}
