import { cashMovementVoidCreate } from './cashMovementVoid';
import { forcedCloseCreate, shiftCloseCreate } from './shiftClose';
import { cashMovementCreate, shiftCreate } from './shiftItems';

export * from './cashMovementForm';
export * from './denominations';
export * from './shiftActivity';
export * from './shiftClose';
export * from './shiftItems';
export * from './shiftSummary';
export * from './shiftTotals';
export * from './voidShift';

export const shiftItemTypes = {
  'shift.create': shiftCreate,
  'shiftClose.create': shiftCloseCreate,
  'forcedClose.create': forcedCloseCreate,
  'cashMovement.create': cashMovementCreate,
  'cashMovementVoid.create': cashMovementVoidCreate,
};
