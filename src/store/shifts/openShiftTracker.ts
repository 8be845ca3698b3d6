import type { StoreDocument } from '@marchante/domain';

import type { Workspace } from '../Workspace';

/** Finds the member's open shift on this phone. It searches the collection only while none is open. */
export function createOpenShiftTracker({ documents, member, outbox }: Workspace) {
  let lastShiftId: string | undefined;

  const isOpenHere = (shift: StoreDocument<'shifts'>) =>
    !shift.close && shift.memberId === member.id && shift.phoneId === outbox.getPhoneId();

  return {
    subscribe: (onChange: () => void) => documents.subscribe('shifts', onChange),
    getOpenShift(): StoreDocument<'shifts'> | undefined {
      const lastShift = lastShiftId ? documents.getDocument('shifts', lastShiftId) : undefined;
      const shift =
        lastShift && isOpenHere(lastShift)
          ? lastShift
          : documents.getDocuments('shifts').find(isOpenHere);
      lastShiftId = shift?.id;
      return shift;
    },
  };
}
