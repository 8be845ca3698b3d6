import { randomUUID } from 'node:crypto';

import { CHARGE_TIMEOUT_MS, toCents, ZERO_CENTS, type TerminalCharge } from '@marchante/domain';

import type { MemoryStore } from './MemoryStore';
import { buildPayment } from './payloads';
import { TERMINAL_IDS } from '../providers/mercadoPago/settings';

export const APPROVED_CHARGE = { status: 'approved', orderState: 'closed' } as const;

/** A charge of $100 that is waiting for the card. */
export function buildCharge(fields: Partial<TerminalCharge> = {}): TerminalCharge {
  return {
    memberId: randomUUID(),
    amountCents: toCents(10_000),
    status: 'pending',
    declineReason: null,
    saleId: null,
    cartSaleId: randomUUID(),
    terminalId: TERMINAL_IDS[0],
    deadlineMs: Date.now() + CHARGE_TIMEOUT_MS,
    orderId: 'ORDTST01',
    orderState: 'open',
    isApprovedByCashier: false,
    refundedCents: ZERO_CENTS,
    ...fields,
  };
}

/** Adds an approved charge of the owner's. Returns the sale payment that uses it. */
export function addApprovedCharge(store: MemoryStore, fields: Partial<TerminalCharge> = {}) {
  const chargeId = randomUUID();
  const charge = buildCharge({ ...APPROVED_CHARGE, memberId: store.ownerId, ...fields });
  store.setDocument('payments', chargeId, charge);
  return { ...buildPayment('terminal_point', charge.amountCents), chargeId };
}
