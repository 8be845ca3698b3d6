import type { Period } from '@marchante/domain';

import { SaleDetailScreen } from '@/screens/sales/SaleDetailScreen';
import { SaleReturnScreen } from '@/screens/sales/SaleReturnScreen';
import { SalesHistoryScreen } from '@/screens/sales/SalesHistoryScreen';
import { SalesReportScreen } from '@/screens/sales/SalesReportScreen';

import type { RouteTable } from '../routeTable';

export interface SalesParams {
  SalesHistory: undefined;
  SaleDetail: { saleId: string };
  SaleReturn: { saleId: string };
  SalesReport: { period: Period };
}

export const salesRoutes: RouteTable<SalesParams> = {
  SalesHistory: { component: SalesHistoryScreen, permission: 'sell' },
  SaleDetail: { component: SaleDetailScreen, permission: 'sell' },
  SaleReturn: { component: SaleReturnScreen, permission: 'processReturns' },
  SalesReport: { component: SalesReportScreen, permission: 'viewProfit' },
};
