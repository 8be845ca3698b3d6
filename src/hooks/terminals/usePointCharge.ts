import {
  isChargeOverdue,
  isOrderOpen,
  type Cents,
  type DeclineReason,
  type StoreDocument,
} from '@marchante/domain';
import { useEffect, useRef, useState } from 'react';

import { useWorkspace } from '../appContext';
import { useAction } from '../useAction';
import { useDocument } from '../useDocuments';
import { useChargePolling, useChargeRequests } from './useChargeRequests';
import { useSaleCharges, useUnresolvedCharges } from './useSaleCharges';

const POLL_INTERVAL_MS = 4000;

export type PointChargeState =
  | { phase: 'idle' | 'sending' | 'needsCheck' | 'approved' }
  | { phase: 'waiting'; remainingMs: number }
  | { phase: 'declined'; reason: DeclineReason };

function getChargeState(charge: StoreDocument<'payments'>, nowMs: number): PointChargeState {
  if (charge.status === 'approved') return { phase: 'approved' };
  if (charge.status === 'declined')
    return { phase: 'declined', reason: charge.declineReason ?? 'rejected' };
  // The timeout shows without waiting for the server, which may be unreachable.
  if (isChargeOverdue(charge, nowMs)) return { phase: 'declined', reason: 'timeout' };
  if (charge.orderState === 'open')
    return { phase: 'waiting', remainingMs: charge.deadlineMs - nowMs };
  return { phase: charge.orderState === 'needsCheck' ? 'needsCheck' : 'sending' };
}

function useTimeMs(isTicking: boolean): number {
  const { clock } = useWorkspace();
  const [timeMs, setTimeMs] = useState(() => clock.getTimeMs());
  useEffect(() => {
    if (!isTicking) return undefined;
    const timer = setInterval(() => setTimeMs(clock.getTimeMs()), 1000);
    return () => clearInterval(timer);
  }, [clock, isTicking]);
  return timeMs;
}

/** Runs the Point charges of one cart. It resumes a charge that is still pending, such as after a restart. */
export function usePointCharge(cartSaleId: string, amountCents: Cents) {
  const { services } = useWorkspace();
  const requests = useChargeRequests();
  const pendingCharge = useUnresolvedCharges().find(
    (candidate) => candidate.cartSaleId === cartSaleId && candidate.status === 'pending',
  );
  const saleCharges = useSaleCharges(cartSaleId);
  // Fixed together with amountCents, so that a retry resumes a later approval instead of charging again.
  const [knownChargeIds] = useState(() => saleCharges.flatMap((payment) => payment.chargeId ?? []));
  const [chargeId, setChargeId] = useState(pendingCharge?.id);
  const charge = useDocument('payments', chargeId);
  const nowMs = useTimeMs(charge?.status !== 'declined');

  const isCancelRequested = useRef(false);
  const send = useAction(async () => {
    // A request without a response may have arrived, so its retry keeps the id.
    const id = chargeId && !charge ? chargeId : services.device.createId();
    setChargeId(id);
    const created = await requests.createCharge({
      chargeId: id,
      cartSaleId,
      amountCents,
      knownChargeIds,
    });
    setChargeId(created.id);
    if (isCancelRequested.current) await requests.cancelCharge(created.id);
  }, 'inline');
  const { isUnreachable } = useChargePolling(
    charge && isOrderOpen(charge) && !send.isRunning ? [charge] : [],
    POLL_INTERVAL_MS,
  );

  const state: PointChargeState = charge
    ? getChargeState(charge, nowMs)
    : { phase: send.isRunning ? 'sending' : 'idle' };

  /** Resolves with undefined when the server has yet to confirm the charge, which is then cancelled on arrival. */
  async function cancelCharge() {
    if (charge) return requests.cancelCharge(charge.id);
    isCancelRequested.current = true;
    return undefined;
  }

  return { charge, state, send, cancelCharge, isUnreachable };
}

export type PointCharge = ReturnType<typeof usePointCharge>;
