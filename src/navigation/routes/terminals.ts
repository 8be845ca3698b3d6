import type { RouteTable } from '../routeTable';

export interface TerminalsParams {
  TerminalSettings: undefined;
}

export const terminalsRoutes: RouteTable<TerminalsParams> = {};
