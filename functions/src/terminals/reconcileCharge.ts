import {
  abandonCharge,
  applyOrderResult,
  HOUR_MS,
  isChargeOverdue,
  isOrderOpen,
  MINUTE_MS,
  type DeclineReason,
} from '@marchante/domain';

import { saveOrder, updateCharge, type Charge } from './chargeDocuments';
import { formatExternalReference, type ChargeLocation } from './externalReference';
import { createOrder, findOrder, readOrder, requestOrderCancellation } from './orderApi';
import { readSellerAccount, type SellerAccount } from './sellerAccount';
import { isRefusal, type MercadoPagoRefusal } from '../mercadoPago/client';

/** An order that the search still lacks this long after the deadline was never created. */
const SEARCH_DURATION_MS = 10 * MINUTE_MS;
/** An order whose result is still unknown this long after the deadline is left to the cashier. */
const RESULT_DURATION_MS = HOUR_MS;

function getRefusalReason({ httpStatus, code }: MercadoPagoRefusal): DeclineReason {
  if (code === 'already_queued_order_for_terminal') return 'terminal_busy';
  return httpStatus === 401 || httpStatus === 403 ? 'terminal_not_linked' : 'order_refused';
}

function closeUnsentCharge(location: ChargeLocation, reason: DeclineReason): Promise<Charge> {
  return updateCharge(location, (charge) =>
    charge.orderId ? undefined : applyOrderResult(charge, { outcome: 'failed', reason }),
  );
}

/** A retry can conflict with the order that its own first request created, so a 409 is checked by a search. */
async function sendOrder(location: ChargeLocation, charge: Charge, account: SellerAccount) {
  const reference = formatExternalReference(location);
  try {
    return await saveOrder(location, await createOrder(account, reference, charge), account);
  } catch (error) {
    if (!isRefusal(error)) throw error;
    const order = isRefusal(error, 409)
      ? await findOrder(account, reference, charge.createdAtMs)
      : undefined;
    return order
      ? saveOrder(location, order, account)
      : closeUnsentCharge(location, getRefusalReason(error));
  }
}

/** Reads the charge's order. It sends the order instead while the cashier still waits for one. */
async function synchronizeOrder(
  location: ChargeLocation,
  charge: Charge,
  account: SellerAccount,
): Promise<Charge> {
  if (charge.orderId) return saveOrder(location, await readOrder(account, charge.orderId), account);

  if (charge.status === 'pending' && !isChargeOverdue(charge, Date.now()))
    return sendOrder(location, charge, account);

  const order = await findOrder(account, formatExternalReference(location), charge.createdAtMs);
  if (order) return saveOrder(location, order, account);
  return Date.now() > charge.deadlineMs + SEARCH_DURATION_MS
    ? closeUnsentCharge(location, 'timeout')
    : charge;
}

/** These rules need no response from Mercado Pago. */
function applyDeadlines(location: ChargeLocation): Promise<Charge> {
  return updateCharge(location, (charge) => {
    if (Date.now() > charge.deadlineMs + RESULT_DURATION_MS)
      return applyOrderResult(charge, { outcome: 'needsCheck' });
    return isChargeOverdue(charge, Date.now()) ? abandonCharge(charge, 'timeout') : undefined;
  });
}

/**
 * Moves a charge toward its final state: sends or reads its order, applies the timeout, and cancels the
 * order of a declined charge. Every step is safe to repeat and to run concurrently.
 */
export async function reconcileCharge(storeId: string, storedCharge: Charge): Promise<Charge> {
  if (!isOrderOpen(storedCharge)) return storedCharge;
  const location = { storeId, id: storedCharge.id };

  let account: SellerAccount;
  let charge = storedCharge;
  try {
    account = await readSellerAccount(storeId);
    charge = await synchronizeOrder(location, charge, account);
  } finally {
    if (Date.now() >= charge.deadlineMs) charge = await applyDeadlines(location);
  }

  if (charge.status !== 'declined' || !isOrderOpen(charge) || !charge.orderId) return charge;
  await requestOrderCancellation(account, charge.orderId);
  return synchronizeOrder(location, charge, account);
}
