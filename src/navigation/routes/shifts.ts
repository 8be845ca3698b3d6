import type { RouteTable } from '../routeTable';

export interface ShiftsParams {
  Register: undefined;
}

export const shiftsRoutes: RouteTable<ShiftsParams> = {};
