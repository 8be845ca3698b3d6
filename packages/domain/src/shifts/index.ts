import { cashMovementCreate, shiftCloseCreate, shiftCreate } from './shiftItems';

export * from './denominations';
export * from './documents';
export * from './shiftActivity';
export * from './shiftItems';
export * from './shiftSummary';
export * from './shiftTotals';

export const shiftItemTypes = {
  'shift.create': shiftCreate,
  'shiftClose.create': shiftCloseCreate,
  'cashMovement.create': cashMovementCreate,
};

export type ShiftErrorCode =
  'shift_of_other_member' | 'shift_already_closed' | 'cash_amount_required';
