import { ReportsScreen } from '@/screens/sales/ReportsScreen';
import { SaleDetailScreen } from '@/screens/sales/SaleDetailScreen';
import { SaleReturnScreen } from '@/screens/sales/SaleReturnScreen';
import { SalesHistoryScreen } from '@/screens/sales/SalesHistoryScreen';

import type { RouteTable } from '../routeTable';

export interface SalesParams {
  SalesHistory: undefined;
  SaleDetail: { saleId: string };
  SaleReturn: { saleId: string };
  Reports: undefined;
}

export const salesRoutes: RouteTable<SalesParams> = {
  SalesHistory: { component: SalesHistoryScreen, permission: 'sell' },
  SaleDetail: { component: SaleDetailScreen, permission: 'sell' },
  SaleReturn: { component: SaleReturnScreen, permission: 'processReturns' },
  Reports: { component: ReportsScreen, permission: 'viewProfit' },
};
