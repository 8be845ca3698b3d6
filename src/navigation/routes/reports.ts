import type { Period, UncostedSales } from '@marchante/domain';

import { LossesScreen } from '@/screens/reports/LossesScreen';
import { MarginsScreen } from '@/screens/reports/MarginsScreen';
import { MissingCostsScreen } from '@/screens/reports/MissingCostsScreen';
import { ReportsScreen } from '@/screens/reports/ReportsScreen';
import { UnsoldStockScreen } from '@/screens/reports/UnsoldStockScreen';

import type { RouteTable } from '../routeTable';

export interface ReportsParams {
  Reports: undefined;
  Margins: { period: Period };
  Losses: { period: Period };
  MissingCosts: { uncostedSales: UncostedSales };
  UnsoldStock: undefined;
}

export const reportsRoutes: RouteTable<ReportsParams> = {
  Reports: { component: ReportsScreen, permission: 'viewProfit' },
  Margins: { component: MarginsScreen, permission: 'viewProfit' },
  Losses: { component: LossesScreen, permission: 'viewProfit' },
  MissingCosts: { component: MissingCostsScreen, permission: 'viewProfit' },
  UnsoldStock: { component: UnsoldStockScreen, permission: 'viewProfit' },
};
