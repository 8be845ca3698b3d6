import type { CardType } from './payments';
import type { Cents } from '../core/units';

export type DeclineReason =
  | 'rejected'
  | 'insufficient_funds'
  | 'wrong_card_data'
  | 'card_disabled'
  | 'call_issuer'
  | 'processing_error'
  | 'cancelled'
  | 'timeout'
  | 'terminal_busy'
  | 'terminal_not_linked'
  | 'order_refused';

/** A charge on a Point terminal. */
export interface TerminalCharge {
  memberId: string;
  amountCents: Cents;
  /** A declined charge can still become approved, until `orderState` is `closed`. */
  status: 'pending' | 'approved' | 'declined';
  declineReason: DeclineReason | null;
  /** The sale that this charge paid. */
  saleId: string | null;
  /** The sale id of the cart that it is meant to pay. */
  cartSaleId: string;
  terminalId: string;
  /** When a pending charge times out. */
  deadlineMs: number;
  orderId: string | null;
  /** `needsCheck`: only the terminal's screen says whether the card was charged. */
  orderState: 'sending' | 'open' | 'needsCheck' | 'closed';
  /** The cashier read the approval on the terminal, so the provider's API cannot refund it. */
  isApprovedByCashier: boolean;
  refundedCents: Cents;
  /** What its sale's returns and void give back to the card, refunded yet or not. Absent until there is one. */
  refundTotalCents?: Cents;
  cardType?: CardType;
}

export interface TerminalDocuments {
  payments: TerminalCharge;
}
