import type { StoreDocument } from '@marchante/domain';

import { createDerivedIndex } from '../derivedIndex';
import type { Workspace } from '../Workspace';

/** Whether `shift` is the active member's on this phone. */
export function isOwnShift(workspace: Workspace, shift: StoreDocument<'shifts'>): boolean {
  return shift.memberId === workspace.member.id && shift.phoneId === workspace.getPhoneId();
}

/** The member's open shift on this phone. It searches the collection only while none is open. */
export function createOpenShiftIndex(workspace: Workspace) {
  const { documents } = workspace;
  let lastShiftId: string | undefined;

  // The retry of an old item starts its shift anew on a phone that has dropped it, although it is closed.
  const isDropped = ({ version, isOpeningMissing, createdAtMs }: StoreDocument<'shifts'>) =>
    version === 0 && isOpeningMissing && createdAtMs < workspace.getHistoryStartMs('shifts');
  const isOpenHere = (shift: StoreDocument<'shifts'>) =>
    !shift.close && isOwnShift(workspace, shift) && !isDropped(shift);

  return createDerivedIndex(workspace, {
    collections: ['shifts'],
    computeValue(): StoreDocument<'shifts'> | undefined {
      const lastShift = lastShiftId ? documents.getDocument('shifts', lastShiftId) : undefined;
      const shift =
        lastShift && isOpenHere(lastShift)
          ? lastShift
          : documents.getDocuments('shifts').find(isOpenHere);
      lastShiftId = shift?.id;
      return shift;
    },
  });
}
