import { getItemBusinessDate } from '../account/storeTime';
import { toCents } from '../core/units';
import { getCreditChanges, sumAccountMethods } from '../customers/creditChanges';
import type { DocumentChange } from '../documents/changes';
import type { DocumentReader } from '../documents/types';
import { sumPaymentsByMethod } from '../payment/paymentTotals';
import { getOriginalId, type Item, type ItemHeader } from '../shapes/item';
import type { Layaway, LayawayClose, LayawayInstalment } from '../shapes/layaways';
import { salePaymentSchema, type SalePayment } from '../shapes/payments';
import { getRetainedCash } from '../shifts/retainedCash';
import { getShiftChanges, getShiftRejection, isLateForShift } from '../shifts/shiftTotals';
import { getChargeAttachments } from '../terminals/chargeAttachment';

// What the layaway item types share. In all of them, `entityId` is the layaway id.

export const instalmentPaymentSchema = salePaymentSchema.refine(
  ({ method }) => method !== 'exchange',
);

type Account = Pick<Layaway, 'customerId' | 'receiptNumber'>;

export function buildInstalment(
  item: Item<{ shiftId: string }>,
  payment: SalePayment,
  documents: DocumentReader,
): LayawayInstalment {
  const { shiftId } = item.payload;
  return {
    ...payment,
    itemId: getOriginalId(item),
    memberId: item.authorId,
    shiftId,
    paidAtMs: item.createdAtMs,
    isLate: isLateForShift(item, shiftId, documents),
  };
}

export const buildLayawayClose = (item: ItemHeader, documents: DocumentReader): LayawayClose => ({
  itemId: getOriginalId(item),
  memberId: item.authorId,
  closedAtMs: item.createdAtMs,
  businessDate: getItemBusinessDate(item, documents),
});

/** False when another item has closed `layaway`, so that `item` will be rejected. */
export const isClosableBy = (item: ItemHeader, { close }: Layaway) =>
  close === null || close.itemId === getOriginalId(item);

/** `deltaCents` is positive when the customer owes more. */
export function getAccountChanges(
  item: ItemHeader,
  { customerId, receiptNumber }: Account,
  deltaCents: number,
): DocumentChange[] {
  if (deltaCents === 0) return [];
  return getCreditChanges(item, {
    type: 'layaway',
    customerId,
    deltaCents: toCents(deltaCents),
    layawayId: item.entityId,
    receiptNumber,
  });
}

/** The effects of `payments` outside the layaway: on their shift, their Point charges and the customer's balance. */
export function getPaymentChanges(
  item: Item<{ shiftId: string }>,
  {
    payments,
    excessCents = 0,
    ...account
  }: Account & { payments: SalePayment[]; excessCents?: number },
  documents: DocumentReader,
): DocumentChange[] {
  const layawayPayments = sumPaymentsByMethod(payments);
  return [
    ...getShiftChanges(item, item.payload.shiftId, { layawayPayments }, documents),
    ...getChargeAttachments(item.entityId, payments),
    ...getAccountChanges(item, account, sumAccountMethods(layawayPayments) - excessCents),
  ];
}

export function getRetainedPayments(
  item: Item<{ shiftId: string }>,
  payments: readonly SalePayment[],
  documents: DocumentReader,
) {
  const { shiftId } = item.payload;
  if (getShiftRejection(item, shiftId, documents)) return undefined;
  const cashCents = sumPaymentsByMethod(payments).cash ?? 0;
  return getRetainedCash(item, { shiftId, cashCents }, documents);
}
