import type { OrderDetails, OrderLine } from './orderLines';
import type { SupplierDetails } from './supplierItems';
import type { Cents } from '../core/units';

export interface Supplier extends SupplierDetails {
  isArchived: boolean;
}

/** What really arrived. */
export interface GoodsReceipt {
  memberId: string;
  receivedAtMs: number;
  lines: OrderLine[];
  /** What was paid from a drawer. */
  paidCents: Cents | null;
}

export type PurchaseOrderStatus = 'draft' | 'sent' | 'received';

/** Goods that arrive with no order are stored as a received order with no `lines`. */
export interface PurchaseOrder extends OrderDetails {
  status: PurchaseOrderStatus;
  sentAtMs: number | null;
  receipt: GoodsReceipt | null;
}

export interface PurchasingDocuments {
  suppliers: Supplier;
  purchaseOrders: PurchaseOrder;
}
