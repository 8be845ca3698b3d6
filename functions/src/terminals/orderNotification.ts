import { findCharge, saveOrder } from './chargeDocuments';
import { parseExternalReference } from './externalReference';
import { readOrder } from './orderApi';
import { findSellerAccount } from './sellerAccount';

/** `reference` is unsigned. It only chooses the token that reads the order, whose own reference must then match. */
export async function handleOrderNotification(orderId: string, reference: string): Promise<void> {
  const location = parseExternalReference(reference);
  if (!location || !(await findCharge(location))) return;
  const account = await findSellerAccount(location.storeId);
  if (account) await saveOrder(location, await readOrder(account, orderId), account);
}
