import { sortNewestFirst } from '@marchante/domain';
import { useMemo } from 'react';

import { createOpenShiftIndex, isOwnShift } from '@/store/shifts/openShiftIndex';

import { useWorkspace } from '../appContext';
import { LIST_PAGE_SIZE, useDocumentQuery } from '../useDocumentQuery';
import { useDocuments, useStoreProfile } from '../useDocuments';

/** The closed shifts that the member may read, newest first. Older ones load online after `loadMore`. */
export function useClosedShifts() {
  const { documents, ...progress } = useDocumentQuery(
    { collection: 'shifts', oldestMs: useStoreProfile().createdAtMs },
    { pageSize: LIST_PAGE_SIZE },
  );
  const shifts = useMemo(() => documents.filter((shift) => shift.close), [documents]);
  return { ...progress, shifts };
}

/** The open shifts of other members and other phones that the member may read, newest first. */
export function useOtherOpenShifts() {
  const workspace = useWorkspace();
  const shifts = useDocuments('shifts');
  return useMemo(
    () => sortNewestFirst(shifts.filter((shift) => !shift.close && !isOwnShift(workspace, shift))),
    [shifts, workspace],
  );
}

/** Returns a lookup of the shifts that the member can pay from: their own and, for the owner, every other open one. */
export function usePayingShiftLookup() {
  const workspace = useWorkspace();
  return () => {
    const ownShift = workspace.readIndex(createOpenShiftIndex);
    const mayUseOthers = workspace.member.permissions.includes('viewAllShifts');
    const shifts = mayUseOthers ? workspace.documents.getDocuments('shifts') : [];
    const otherShifts = shifts.filter((shift) => !shift.close && !isOwnShift(workspace, shift));
    return { ownShift, otherShifts: sortNewestFirst(otherShifts) };
  };
}
