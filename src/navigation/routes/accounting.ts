import { AccountantExportScreen } from '@/screens/accounting/AccountantExportScreen';

import type { RouteTable } from '../routeTable';

export interface AccountingParams {
  /** `month` is `YYYY-MM`. */
  AccountantExport: { month: string } | undefined;
}

export const accountingRoutes: RouteTable<AccountingParams> = {
  AccountantExport: { component: AccountantExportScreen, permission: 'viewProfit' },
};
