import type { StoreDocument } from '../documents/types';
import type { PurchaseOrder } from '../shapes/purchasing';

/** What arrived, or what is ordered until then. */
export const getCurrentOrderLines = (order: PurchaseOrder) => order.receipt?.lines ?? order.lines;

/** The time of the order's latest step. */
export const getOrderTimeMs = (order: StoreDocument<'purchaseOrders'>) =>
  order.receipt?.receivedAtMs ?? order.sentAtMs ?? order.createdAtMs;

/** Open orders come first, and the newest first within each group. */
export function sortOrders(orders: readonly StoreDocument<'purchaseOrders'>[]) {
  return [...orders].sort(
    (first, second) =>
      Number(first.status === 'received') - Number(second.status === 'received') ||
      getOrderTimeMs(second) - getOrderTimeMs(first),
  );
}

/** The ordered lines of products that the receipt lacks. */
export const getUndeliveredLines = ({ lines, receipt }: PurchaseOrder) =>
  receipt
    ? lines.filter((line) => !receipt.lines.some((other) => other.productId === line.productId))
    : [];
