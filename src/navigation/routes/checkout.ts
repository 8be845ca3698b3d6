import type { RouteTable } from '../routeTable';

export interface CheckoutParams {
  Checkout: undefined;
  Payment: undefined;
  Receipt: { saleId: string };
}

export const checkoutRoutes: RouteTable<CheckoutParams> = {};
