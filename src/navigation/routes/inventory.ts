import {
  FLOOR_PLAN_ACCESS,
  INVENTORY_ACCESS,
  type WasteLine,
  type WasteReason,
} from '@marchante/domain';

import { CountDetailScreen, CountHistoryScreen } from '@/screens/inventory/CountHistoryScreen';
import { CountReviewScreen } from '@/screens/inventory/CountReviewScreen';
import { ExpiringGoodsScreen } from '@/screens/inventory/ExpiringGoodsScreen';
import { FloorPlanEditorScreen } from '@/screens/inventory/FloorPlanEditorScreen';
import { FloorPlanScreen } from '@/screens/inventory/FloorPlanScreen';
import { InventoryScreen } from '@/screens/inventory/InventoryScreen';
import { ProductStockScreen } from '@/screens/inventory/ProductStockScreen';
import { StockAdjustmentScreen } from '@/screens/inventory/StockAdjustmentScreen';
import { WasteScreen } from '@/screens/inventory/WasteScreen';
import { ZoneCountsScreen } from '@/screens/inventory/ZoneCountsScreen';
import { ZoneProductsScreen } from '@/screens/inventory/ZoneProductsScreen';

import type { RouteTable } from '../routeTable';

export interface InventoryParams {
  Inventory: undefined;
  ProductStock: { productId: string };
  StockAdjustment: { productId: string };
  /** `lines` and `reason` prefill it. */
  Waste: { lines?: WasteLine[]; reason?: WasteReason } | undefined;
  ExpiringGoods: undefined;
  FloorPlan: undefined;
  FloorPlanEditor: undefined;
  ZoneProducts: { zoneId: string };
  ZoneCounts: undefined;
  CountReview: { zoneKey: string };
  CountHistory: undefined;
  CountDetail: { countId: string };
}

export const inventoryRoutes: RouteTable<InventoryParams> = {
  Inventory: { component: InventoryScreen, ...INVENTORY_ACCESS },
  ProductStock: { component: ProductStockScreen, ...INVENTORY_ACCESS },
  StockAdjustment: { component: StockAdjustmentScreen, ...INVENTORY_ACCESS },
  Waste: { component: WasteScreen, ...INVENTORY_ACCESS },
  ExpiringGoods: { component: ExpiringGoodsScreen, ...INVENTORY_ACCESS },
  FloorPlan: { component: FloorPlanScreen, ...FLOOR_PLAN_ACCESS },
  FloorPlanEditor: { component: FloorPlanEditorScreen, ...FLOOR_PLAN_ACCESS },
  ZoneProducts: { component: ZoneProductsScreen, ...FLOOR_PLAN_ACCESS },
  ZoneCounts: { component: ZoneCountsScreen, ...FLOOR_PLAN_ACCESS },
  CountReview: { component: CountReviewScreen, ...FLOOR_PLAN_ACCESS },
  CountHistory: { component: CountHistoryScreen, ...FLOOR_PLAN_ACCESS },
  CountDetail: { component: CountDetailScreen, ...FLOOR_PLAN_ACCESS },
};
