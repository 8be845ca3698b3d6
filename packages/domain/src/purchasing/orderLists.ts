import type { StoreDocument } from '../documents/types';
import type { GoodsReceipt, PurchaseOrder } from '../shapes/purchasing';

/** What arrived, or what is ordered until then. */
export const getCurrentOrderLines = (order: PurchaseOrder) => order.receipt?.lines ?? order.lines;

/** The time of the order's latest step. */
export const getOrderTimeMs = (order: StoreDocument<'purchaseOrders'>) =>
  order.receipt?.receivedAtMs ?? order.sentAtMs ?? order.createdAtMs;

/** Open orders come first, and the newest first within each group. */
export function sortOrders(orders: readonly StoreDocument<'purchaseOrders'>[]) {
  return [...orders].sort(
    (first, second) =>
      Number(first.receipt !== null) - Number(second.receipt !== null) ||
      getOrderTimeMs(second) - getOrderTimeMs(first),
  );
}

/** The orders whose receipt stands, oldest receipt first. */
export function sortReceivedOrders<Order extends PurchaseOrder>(orders: readonly Order[]) {
  return orders
    .filter((order): order is Order & { receipt: GoodsReceipt } => order.status === 'received')
    .sort((first, second) => first.receipt.receivedAtMs - second.receipt.receivedAtMs);
}

/** The supplier has the order, or an earlier text of it, and has not delivered. */
export const isOrderAwaited = ({ sentAtMs, receipt }: PurchaseOrder) =>
  sentAtMs !== null && !receipt;
