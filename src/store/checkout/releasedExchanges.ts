import { buildExactPayment, isItemOfType, type Cart } from '@marchante/domain';

import type { Workspace } from '../Workspace';

/** The return that names `saleId` as its replacement. A rejected one is in the outbox only, but its cash counted. */
function findExchangedReturn(workspace: Workspace, saleId: string) {
  const pendingReturns = workspace
    .getPendingItems()
    .flatMap((item) => (isItemOfType(item, 'saleReturn.create') ? item.payload : []));
  return [...workspace.documents.getDocuments('saleReturns'), ...pendingReturns].find(
    (saleReturn) => saleReturn.exchangeSaleId === saleId,
  );
}

/**
 * Upgrades a cart from format 1. Its exchange's cash refund was recorded but stayed in the drawer, so it becomes
 * a cash payment of the cart.
 */
export function addExchangeRefund(workspace: Workspace, cart: Cart): Cart {
  const saleReturn = findExchangedReturn(workspace, cart.saleId);
  const refundCents = saleReturn?.refunds.cash;
  if (!refundCents) return cart;
  const reference = workspace.documents.getDocument('sales', saleReturn.saleId)?.receiptNumber;
  return {
    ...cart,
    payments: [buildExactPayment('cash', refundCents, reference), ...cart.payments],
  };
}
