import { goodsReceiptCreate } from './goodsReceipt';
import {
  orderDispatchCreate,
  purchaseOrderCreate,
  purchaseOrderDelete,
  purchaseOrderUpdate,
} from './orderItems';
import { supplierCreate, supplierUpdate } from './supplierItems';

export * from './documents';
export * from './mailUrl';
export * from './orderLines';
export * from './orderLists';
export * from './orderSuggestion';
export * from './supplierItems';

export const purchasingItemTypes = {
  'supplier.create': supplierCreate,
  'supplier.update': supplierUpdate,
  'purchaseOrder.create': purchaseOrderCreate,
  'purchaseOrder.update': purchaseOrderUpdate,
  'purchaseOrder.delete': purchaseOrderDelete,
  'orderDispatch.create': orderDispatchCreate,
  'goodsReceipt.create': goodsReceiptCreate,
};

export type PurchasingErrorCode =
  | 'order_already_received'
  | 'order_already_received_payment_kept'
  | 'paid_order_already_received'
  | 'order_not_editable'
  | 'order_line_too_large'
  | 'order_link_failed';
