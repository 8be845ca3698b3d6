import type { RouteTable } from '../routeTable';

export interface AccountParams {
  Team: undefined;
  ReviewList: undefined;
  Settings: undefined;
}

export const accountRoutes: RouteTable<AccountParams> = {};
