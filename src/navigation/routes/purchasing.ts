import type { RouteTable } from '../routeTable';

export interface PurchasingParams {
  Suppliers: undefined;
  PurchaseOrders: undefined;
  PurchaseOrder: { purchaseOrderId: string };
}

export const purchasingRoutes: RouteTable<PurchasingParams> = {};
