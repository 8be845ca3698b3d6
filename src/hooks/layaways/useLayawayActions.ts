import type { LayawayCancellationInput } from '@marchante/domain';

import { useWorkspace } from '../appContext';

export function useLayawayActions(layawayId: string) {
  const workspace = useWorkspace();
  return {
    setDueDate: (dueDate: string) => workspace.submit('layaway.update', layawayId, { dueDate }),
    deliverLayaway: (shiftId: string) =>
      workspace.submit('layawayDelivery.create', layawayId, { shiftId }),
    cancelLayaway: (cancellation: LayawayCancellationInput) =>
      workspace.submit('layawayCancellation.create', layawayId, cancellation),
  };
}
