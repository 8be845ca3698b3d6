import { PURCHASING_ACCESS, type OrderLine } from '@marchante/domain';

import { GoodsReceiptScreen } from '@/screens/purchasing/GoodsReceiptScreen';
import type { PaymentSource } from '@/screens/purchasing/PaymentSourceField';
import { PriceReviewScreen } from '@/screens/purchasing/prices/PriceReviewScreen';
import { PurchaseOrderEditorScreen } from '@/screens/purchasing/PurchaseOrderEditorScreen';
import { PurchaseOrderScreen } from '@/screens/purchasing/PurchaseOrderScreen';
import { PurchaseOrdersScreen } from '@/screens/purchasing/PurchaseOrdersScreen';
import { SupplierDebtsScreen } from '@/screens/purchasing/SupplierDebtsScreen';
import { SupplierEditorScreen } from '@/screens/purchasing/SupplierEditorScreen';
import { SupplierScreen } from '@/screens/purchasing/SupplierScreen';
import { SuppliersScreen } from '@/screens/purchasing/SuppliersScreen';

import type { RouteTable } from '../routeTable';

export interface PurchasingParams {
  Suppliers: undefined;
  /** The next visit, with its suggested order and the cash to set aside. */
  Supplier: { supplierId: string };
  SupplierDebts: undefined;
  SupplierEditor: { supplierId: string } | undefined;
  PurchaseOrders: undefined;
  PurchaseOrder: { purchaseOrderId: string };
  /** `supplierId` and `lines` prefill a new order. */
  PurchaseOrderEditor:
    { purchaseOrderId?: string; supplierId?: string; lines?: OrderLine[] } | undefined;
  /** With `reversedOrderId`, that order's receipt is entered again. */
  GoodsReceipt:
    | {
        purchaseOrderId?: string;
        reversedOrderId?: string;
        supplierId?: string;
        paymentSource?: PaymentSource;
      }
    | undefined;
  PriceReview:
    | { type: 'delivery'; purchaseOrderId: string }
    | { type: 'loss' }
    | { type: 'percentage'; supplierId?: string };
}

export const purchasingRoutes: RouteTable<PurchasingParams> = {
  Suppliers: { component: SuppliersScreen, ...PURCHASING_ACCESS },
  Supplier: { component: SupplierScreen, ...PURCHASING_ACCESS },
  SupplierDebts: { component: SupplierDebtsScreen, ...PURCHASING_ACCESS, permission: 'viewCost' },
  SupplierEditor: { component: SupplierEditorScreen, ...PURCHASING_ACCESS },
  PurchaseOrders: { component: PurchaseOrdersScreen, ...PURCHASING_ACCESS },
  PurchaseOrder: { component: PurchaseOrderScreen, ...PURCHASING_ACCESS },
  PurchaseOrderEditor: { component: PurchaseOrderEditorScreen, ...PURCHASING_ACCESS },
  GoodsReceipt: { component: GoodsReceiptScreen, ...PURCHASING_ACCESS },
  PriceReview: { component: PriceReviewScreen, permission: 'editCatalog' },
};
