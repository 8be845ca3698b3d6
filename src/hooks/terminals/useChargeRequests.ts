import {
  AppError,
  isChargeOverdue,
  type CallableInput,
  type Cents,
  type StoreDocument,
} from '@marchante/domain';
import { useQuery } from '@tanstack/react-query';

import { useWorkspace } from '../appContext';
import { useSyncStatus } from '../useSyncStatus';

type Charge = StoreDocument<'payments'>;
type ChargeCallable =
  `${'create' | 'refresh' | 'cancel' | 'refund'}TerminalCharge` | 'reportTerminalResult';

/** Each request resolves with the charge once its new state is in the cache. */
export function useChargeRequests() {
  const workspace = useWorkspace();

  async function sendRequest<Name extends ChargeCallable>(name: Name, input: CallableInput<Name>) {
    const { chargeId } = (await workspace.callFunction(name, input)) as { chargeId: string };
    const charge = await workspace.fetchDocument('payments', chargeId);
    if (!charge) throw new AppError('not_found');
    return charge;
  }

  return {
    createCharge: (input: CallableInput<'createTerminalCharge'>) =>
      sendRequest('createTerminalCharge', input),
    refreshCharge: (charge: Charge) =>
      isChargeOverdue(charge, workspace.clock.getTimeMs())
        ? sendRequest('cancelTerminalCharge', { chargeId: charge.id, reason: 'timeout' })
        : sendRequest('refreshTerminalCharge', { chargeId: charge.id }),
    cancelCharge: (chargeId: string) =>
      sendRequest('cancelTerminalCharge', { chargeId, reason: 'cancelled' }),
    reportResult: (chargeId: string, isPaid: boolean) =>
      sendRequest('reportTerminalResult', { chargeId, isPaid }),
    async refundCharge(chargeId: string, refundedCents: Cents) {
      // The server pays only what its own copy of the sale owes, so a queued void or return uploads first.
      await workspace.syncNow();
      return sendRequest('refundTerminalCharge', { chargeId, refundedCents });
    },
  };
}

/** Has the server read each charge's order repeatedly, because a webhook can be late or lost. */
export function useChargePolling(charges: readonly Charge[], intervalMs: number) {
  const { refreshCharge } = useChargeRequests();
  const isConnected = useSyncStatus((status) => status.isConnected);
  const { error } = useQuery({
    queryKey: ['chargePolling', ...charges.map(({ id }) => id)],
    enabled: isConnected && charges.length > 0,
    queryFn: () => Promise.all(charges.map(refreshCharge)),
    refetchInterval: intervalMs,
    gcTime: 0,
  });
  return { isUnreachable: !isConnected || error !== null };
}
