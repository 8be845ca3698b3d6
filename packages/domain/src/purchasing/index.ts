import { goodsReceiptCreate } from './goodsReceipt';
import {
  orderDispatchCreate,
  purchaseOrderCreate,
  purchaseOrderDelete,
  purchaseOrderUpdate,
} from './orderItems';
import { supplierCreate, supplierUpdate } from './supplierItems';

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
