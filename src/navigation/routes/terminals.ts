import { TerminalSettingsScreen } from '@/screens/terminals/TerminalSettingsScreen';

import type { RouteTable } from '../routeTable';

export interface TerminalsParams {
  TerminalSettings: undefined;
}

export const terminalsRoutes: RouteTable<TerminalsParams> = {
  TerminalSettings: { component: TerminalSettingsScreen, permission: 'manageStore' },
};
