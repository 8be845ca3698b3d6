import type { ItemPayload } from '@marchante/domain';

import { createShiftOpener } from '@/store/shifts/shiftOpener';

import { useWorkspace } from '../appContext';

export function useShiftActions() {
  const workspace = useWorkspace();
  const { createId } = workspace.services.device;
  return {
    openShift: workspace.getSingleton(createShiftOpener),
    addCashMovement: (movement: ItemPayload<'cashMovement.create'>) =>
      workspace.submit('cashMovement.create', createId(), movement),
    voidCashMovement: (movementId: string) =>
      workspace.submit('cashMovementVoid.create', movementId, {}),
  };
}
