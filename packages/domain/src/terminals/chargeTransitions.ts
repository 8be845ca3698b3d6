import { MINUTE_MS } from '../core/time';
import { toCents, type Cents } from '../core/units';
import type { CardType } from '../shapes/payments';
import type { DeclineReason, TerminalCharge } from '../shapes/terminals';

export const CHARGE_TIMEOUT_MS = 2 * MINUTE_MS;

/** The provider's status of a charge's order. */
export type OrderResult =
  | { outcome: 'open' | 'needsCheck' }
  | { outcome: 'failed'; reason: DeclineReason }
  | { outcome: 'paid'; refundedCents: Cents; cardType?: CardType };

/** The fields to write. Undefined leaves the charge as it is. */
export type ChargeUpdate = Partial<TerminalCharge> | undefined;

const APPROVED = { status: 'approved', orderState: 'closed', declineReason: null } as const;

/** The states in which the terminal may still be asking for the card. */
export const OPEN_ORDER_STATES: TerminalCharge['orderState'][] = ['sending', 'open'];

export const isOrderOpen = (charge: TerminalCharge) =>
  OPEN_ORDER_STATES.includes(charge.orderState);

export const isChargeOverdue = (charge: TerminalCharge, nowMs: number) =>
  charge.status === 'pending' && isOrderOpen(charge) && nowMs >= charge.deadlineMs;

/** A charge's status transitions are monotonic, so results can arrive twice and in any order. */
export function applyOrderResult(charge: TerminalCharge, result: OrderResult): ChargeUpdate {
  if (result.outcome === 'paid') {
    const isKnown = charge.status === 'approved' && !charge.isApprovedByCashier;
    if (isKnown && result.refundedCents <= charge.refundedCents) return undefined;
    const refundedCents = toCents(Math.max(charge.refundedCents, result.refundedCents));
    const { cardType } = result;
    return {
      ...APPROVED,
      isApprovedByCashier: false,
      refundedCents,
      ...(cardType && { cardType }),
    };
  }
  if (!isOrderOpen(charge)) return undefined;
  switch (result.outcome) {
    case 'open':
      return charge.orderState === 'sending' ? { orderState: 'open' } : undefined;
    case 'needsCheck':
      return { status: 'pending', orderState: 'needsCheck', declineReason: null };
    case 'failed':
      return {
        status: 'declined',
        orderState: 'closed',
        declineReason: charge.declineReason ?? result.reason,
      };
  }
}

/** Records a charge's order. A charge that was closed for lack of one opens again, so that it gets cancelled. */
export function linkOrder(
  charge: TerminalCharge,
  orderId: string,
  result: OrderResult,
): ChargeUpdate {
  const orderState = charge.status === 'declined' ? 'sending' : charge.orderState;
  return { ...applyOrderResult({ ...charge, orderState }, result), orderId };
}

/** Declines a charge that is waiting for the card. Its order stays open until the provider ends it. */
export function abandonCharge(
  charge: TerminalCharge,
  declineReason: 'cancelled' | 'timeout',
): ChargeUpdate {
  if (charge.status !== 'pending' || !isOrderOpen(charge)) return undefined;
  return { status: 'declined', declineReason };
}

/** Records what the cashier read on the terminal. */
export function applyCashierReport(charge: TerminalCharge, isPaid: boolean): ChargeUpdate {
  if (charge.orderState !== 'needsCheck') return undefined;
  return isPaid
    ? { ...APPROVED, isApprovedByCashier: true }
    : { status: 'declined', orderState: 'closed', declineReason: 'rejected' };
}
