import { cashMovementCreate, shiftCloseCreate, shiftCreate } from './shiftItems';

export * from './documents';
export * from './shiftItems';
export * from './shiftTotals';

export const shiftItemTypes = {
  'shift.create': shiftCreate,
  'shiftClose.create': shiftCloseCreate,
  'cashMovement.create': cashMovementCreate,
};

export type ShiftErrorCode = 'shift_of_other_member' | 'shift_already_closed';
