import type { CashMovement } from '@marchante/domain';

import { CashMovementScreen } from '@/screens/shifts/CashMovementScreen';
import { CloseShiftScreen } from '@/screens/shifts/CloseShiftScreen';
import { DaySummaryScreen } from '@/screens/shifts/DaySummaryScreen';
import { RegisterScreen } from '@/screens/shifts/RegisterScreen';
import { ShiftDetailScreen } from '@/screens/shifts/ShiftDetailScreen';
import { ShiftHistoryScreen } from '@/screens/shifts/ShiftHistoryScreen';

import type { RouteTable } from '../routeTable';

export interface ShiftsParams {
  Register: undefined;
  CashMovement: Pick<CashMovement, 'shiftId' | 'direction'>;
  CloseShift: { shiftId: string };
  ShiftDetail: { shiftId: string };
  ShiftHistory: undefined;
  DaySummary: undefined;
}

export const shiftsRoutes: RouteTable<ShiftsParams> = {
  Register: { component: RegisterScreen, permission: 'sell' },
  CashMovement: { component: CashMovementScreen, permission: 'moveCash' },
  CloseShift: { component: CloseShiftScreen, permission: 'sell' },
  ShiftDetail: { component: ShiftDetailScreen, permission: 'sell' },
  ShiftHistory: { component: ShiftHistoryScreen, permission: 'sell' },
  DaySummary: { component: DaySummaryScreen, permission: 'viewAllShifts' },
};
