import type { RouteTable } from '../routeTable';

export interface SalesParams {
  SalesHistory: undefined;
  SaleDetail: { saleId: string };
  Reports: undefined;
}

export const salesRoutes: RouteTable<SalesParams> = {};
