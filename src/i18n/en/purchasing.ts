import type { purchasing as spanish } from '../es/purchasing';

export const purchasing: typeof spanish = {
  errors: {
    order_already_received: 'Another phone already received this order. Stock rose only once.',
    paid_order_already_received:
      'Another phone already received this order. If you took cash, record it as a cash out.',
    order_not_editable: 'This order is already received and cannot change.',
    order_line_too_large: 'A line cannot exceed 999,999 pieces or kilos.',
    order_link_failed: 'No app can open the order. Use “Share”.',
  },
  itemTypes: {
    'supplier.create': 'New supplier',
    'supplier.update': 'Supplier change',
    'purchaseOrder.create': 'New order',
    'purchaseOrder.update': 'Order change',
    'purchaseOrder.delete': 'Order deletion',
    'orderDispatch.create': 'Order sent',
    'goodsReceipt.create': 'Goods received',
  },
};
