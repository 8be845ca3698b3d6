import type { RouteTable } from '../routeTable';

export interface InventoryParams {
  Inventory: undefined;
  ProductStock: { productId: string };
  FloorPlan: undefined;
  ZoneCounts: undefined;
}

export const inventoryRoutes: RouteTable<InventoryParams> = {};
