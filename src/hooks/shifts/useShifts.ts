import { DAY_MS, sortNewestFirst } from '@marchante/domain';
import { useMemo } from 'react';

import { isOwnShift } from '@/store/shifts/openShiftTracker';

import { useWorkspace } from '../appContext';
import { useDocuments } from '../useDocuments';
import { useFormat } from '../useFormat';

/** The closed shifts that the member may read, newest first. */
export function useClosedShifts() {
  const shifts = useDocuments('shifts');
  return useMemo(() => sortNewestFirst(shifts.filter((shift) => shift.close)), [shifts]);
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

/** The shifts that were opened on `businessDate`, newest first. */
export function useDayShifts(businessDate: string) {
  const shifts = useDocuments('shifts');
  const { getDate } = useFormat();
  return useMemo(() => {
    // Timezone conversion is slow, so it runs only for shifts near that UTC day.
    const utcStartMs = Date.parse(businessDate);
    const dayShifts = shifts
      .filter((shift) => Math.abs(shift.createdAtMs - utcStartMs) < 2 * DAY_MS)
      .filter((shift) => getDate(shift.createdAtMs) === businessDate);
    return sortNewestFirst(dayShifts);
  }, [shifts, businessDate, getDate]);
}
