import { PURCHASING_ACCESS, type OrderLine } from '@marchante/domain';

import { GoodsReceiptScreen } from '@/screens/purchasing/GoodsReceiptScreen';
import { PurchaseOrderEditorScreen } from '@/screens/purchasing/PurchaseOrderEditorScreen';
import { PurchaseOrderScreen } from '@/screens/purchasing/PurchaseOrderScreen';
import { PurchaseOrdersScreen } from '@/screens/purchasing/PurchaseOrdersScreen';
import { SupplierEditorScreen } from '@/screens/purchasing/SupplierEditorScreen';
import { SuppliersScreen } from '@/screens/purchasing/SuppliersScreen';

import type { RouteTable } from '../routeTable';

export interface PurchasingParams {
  Suppliers: undefined;
  SupplierEditor: { supplierId: string } | undefined;
  PurchaseOrders: undefined;
  PurchaseOrder: { purchaseOrderId: string };
  /** `supplierId` and `lines` prefill a new order. */
  PurchaseOrderEditor:
    { purchaseOrderId?: string; supplierId?: string; lines?: OrderLine[] } | undefined;
  GoodsReceipt: { purchaseOrderId: string } | undefined;
}

export const purchasingRoutes: RouteTable<PurchasingParams> = {
  Suppliers: { component: SuppliersScreen, ...PURCHASING_ACCESS },
  SupplierEditor: { component: SupplierEditorScreen, ...PURCHASING_ACCESS },
  PurchaseOrders: { component: PurchaseOrdersScreen, ...PURCHASING_ACCESS },
  PurchaseOrder: { component: PurchaseOrderScreen, ...PURCHASING_ACCESS },
  PurchaseOrderEditor: { component: PurchaseOrderEditorScreen, ...PURCHASING_ACCESS },
  GoodsReceipt: { component: GoodsReceiptScreen, ...PURCHASING_ACCESS },
};
