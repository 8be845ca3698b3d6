import {
  AppError,
  applyOrderResult,
  linkOrder,
  mayManageCharge,
  type ChargeUpdate,
  type StoreDocument,
} from '@marchante/domain';

import { formatExternalReference, type ChargeLocation } from './externalReference';
import { getOrderResult, type Order } from './orderApi';
import type { SellerAccount } from './sellerAccount';
import type { MemberCaller } from '../shared/defineCallable';
import { patchDocument, readDocument } from '../shared/documents';
import { firestore } from '../shared/firebase';

export type Charge = StoreDocument<'payments'>;

export const findCharge = (location: ChargeLocation) =>
  readDocument({ ...location, collection: 'payments' });

export async function readCallerCharge(
  chargeId: string,
  { storeId, member }: MemberCaller,
): Promise<Charge> {
  const charge = await findCharge({ storeId, id: chargeId });
  if (!charge) throw new AppError('not_found');
  if (!mayManageCharge(charge, member)) throw new AppError('permission_denied');
  return charge;
}

/** Applies `getUpdate` to the current charge in a transaction, and resolves with the result. */
export function updateCharge(
  chargeLocation: ChargeLocation,
  getUpdate: (charge: Charge) => ChargeUpdate,
): Promise<Charge> {
  const location = { ...chargeLocation, collection: 'payments' } as const;
  return firestore.runTransaction(async (transaction) => {
    const charge = await readDocument(location, transaction);
    if (!charge) throw new AppError('not_found');
    const update = getUpdate(charge);
    if (update) patchDocument(transaction, location, update);
    return { ...charge, ...update };
  });
}

/** Writes an order's status on its charge. An order with another reference, amount or seller changes nothing. */
export function saveOrder(
  location: ChargeLocation,
  order: Order,
  { sellerId }: SellerAccount,
): Promise<Charge> {
  return updateCharge(location, (charge) => {
    const isMatch =
      order.external_reference === formatExternalReference(location) &&
      order.transactions.payments[0].amount === charge.amountCents &&
      order.user_id === sellerId &&
      (charge.orderId === null || charge.orderId === order.id);
    if (!isMatch) return undefined;
    const result = getOrderResult(order);
    return charge.orderId ? applyOrderResult(charge, result) : linkOrder(charge, order.id, result);
  });
}
