import type { Migration } from '../migration';

/** Format 1 did not record the expected cash that a phone showed. */
const upgradeCount = (count: object) => ({ displayedCashCents: null, ...count });

export const shiftsMigration: Migration = {
  items: { 'shiftClose.create': upgradeCount, 'forcedClose.create': upgradeCount },
  documents: {
    shifts: (shift: { close: object | null; lateClose?: object }) => ({
      ...shift,
      close: shift.close && upgradeCount(shift.close),
      ...(shift.lateClose && { lateClose: upgradeCount(shift.lateClose) }),
    }),
  },
};
