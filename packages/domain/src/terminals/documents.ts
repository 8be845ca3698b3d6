import type { Cents } from '../core/units';

/** A charge on a Point terminal. */
export interface TerminalCharge {
  memberId: string;
  amountCents: Cents;
  status: 'pending' | 'approved' | 'declined';
  /** The sale that this charge paid. */
  saleId: string | null;
}

export interface TerminalDocuments {
  payments: TerminalCharge;
}
