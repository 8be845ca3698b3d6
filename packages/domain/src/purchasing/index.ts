import { goodsReceiptCreate } from './goodsReceipt';
import {
  orderDispatchCreate,
  purchaseOrderCreate,
  purchaseOrderDelete,
  purchaseOrderUpdate,
} from './orderItems';
import { receiptReversalCreate } from './receiptReversal';
import { supplierCreate, supplierUpdate } from './supplierItems';
import { supplierPaymentCreate } from './supplierPayment';

export * from './mailUrl';
export * from './orderLines';
export * from './orderLists';
export * from './orderSuggestion';
export * from './priceProposals';
export * from './purchaseHistory';
export * from './receiptCosts';
export * from './receiptReversal';
export * from './shortfall';
export * from './supplierDebts';
export * from './supplierItems';
export * from './supplierVisits';

export const purchasingItemTypes = {
  'supplier.create': supplierCreate,
  'supplier.update': supplierUpdate,
  'purchaseOrder.create': purchaseOrderCreate,
  'purchaseOrder.update': purchaseOrderUpdate,
  'purchaseOrder.delete': purchaseOrderDelete,
  'orderDispatch.create': orderDispatchCreate,
  'goodsReceipt.create': goodsReceiptCreate,
  'receiptReversal.create': receiptReversalCreate,
  'supplierPayment.create': supplierPaymentCreate,
};
