import type { Cents, ItemPayload } from '@marchante/domain';

import { useWorkspace } from '../appContext';

export function useShiftActions() {
  const workspace = useWorkspace();
  const { createId } = workspace.services.device;
  return {
    /** Resolves with the shift id. */
    openShift: async (openingCashCents: Cents) =>
      (await workspace.submit('shift.create', createId(), { openingCashCents })).entityId,
    addCashMovement: (movement: ItemPayload<'cashMovement.create'>) =>
      workspace.submit('cashMovement.create', createId(), movement),
    voidCashMovement: (movementId: string) =>
      workspace.submit('cashMovementVoid.create', movementId, {}),
  };
}
