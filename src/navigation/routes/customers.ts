import type { RouteTable } from '../routeTable';

export interface CustomersParams {
  Customers: undefined;
  CustomerDetail: { customerId: string };
  PriceLists: undefined;
}

export const customersRoutes: RouteTable<CustomersParams> = {};
