import { AppError, calculateRefundTotal, type Cents } from '@marchante/domain';

import { readCallerCharge, saveOrder, updateCharge } from './chargeDocuments';
import type { ChargeLocation } from './externalReference';
import { readOrder, refundOrder } from './orderApi';
import { readSellerAccount, terminalSecrets } from './sellerAccount';
import { isRefusal } from '../mercadoPago/client';
import { defineCallable } from '../shared/defineCallable';
import { readDocument } from '../shared/documents';

async function refundAtProvider(location: ChargeLocation, orderId: string, totalCents: Cents) {
  const account = await readSellerAccount(location.storeId);
  try {
    // A request that got no response, or the seller in Mercado Pago's own app, may have refunded it already.
    const order = await readOrder(account, orderId);
    const { refundedCents: previousCents } = await saveOrder(location, order, account);
    if (previousCents < totalCents)
      await refundOrder(account, order, { previousCents, totalCents });
  } catch (cause) {
    if (isRefusal(cause, 401)) throw new AppError('terminal_account_missing', { cause });
    throw isRefusal(cause) ? new AppError('refund_refused', { cause }) : cause;
  }
}

export const refundTerminalCharge = defineCallable(
  'refundTerminalCharge',
  async ({ chargeId, refundedCents }, caller) => {
    const { storeId } = caller;
    const location = { storeId, id: chargeId };
    const charge = await readCallerCharge(chargeId, caller);
    const sale = charge.saleId
      ? await readDocument({ storeId, collection: 'sales', id: charge.saleId })
      : undefined;
    if (refundedCents > calculateRefundTotal(charge, sale)) throw new AppError('refund_not_owed');

    if (charge.orderId && !charge.isApprovedByCashier)
      await refundAtProvider(location, charge.orderId, refundedCents);
    await updateCharge(location, (current) =>
      current.refundedCents < refundedCents ? { refundedCents } : undefined,
    );
    return { chargeId };
  },
  { secrets: terminalSecrets },
);
