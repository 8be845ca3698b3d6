import { calculateExpectedCash, type Cents, type StoreDocument } from '@marchante/domain';

import { isOwnShift } from '@/store/shifts/openShiftIndex';

import { useWorkspace } from '../appContext';
import { usePermission } from '../useAccess';

/** A member closes their own shift on its phone. Any other close is forced, which only the owner may do. */
export function useShiftClose(shift: StoreDocument<'shifts'>) {
  const workspace = useWorkspace();
  const mayForce = usePermission('manageStore');
  const isForced = !isOwnShift(workspace, shift);
  const itemType = isForced ? 'forcedClose.create' : 'shiftClose.create';
  return {
    isForced,
    canClose: !shift.close && (!isForced || mayForce),
    closeShift: (countedCashCents: Cents) =>
      workspace.submit(itemType, shift.id, {
        countedCashCents,
        displayedCashCents: calculateExpectedCash(shift),
        displayedActivityIds: Object.keys(shift.externalActivity ?? {}),
      }),
  };
}
