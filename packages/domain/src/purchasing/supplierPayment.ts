import { z } from 'zod';

import { calculateOrderDebt } from './supplierDebts';
import { PURCHASING_ACCESS } from './supplierItems';
import { AppError } from '../core/errors';
import { idSchema, nameSchema } from '../core/fieldSchemas';
import { formatMoney } from '../core/numberText';
import { positiveAmountSchema, ZERO_CENTS } from '../core/units';
import { defineItemType } from '../definitions/itemType';
import { updateDocument } from '../documents/changes';
import type { DocumentReader } from '../documents/types';
import type { ReviewReason } from '../shapes/account';
import type { Item } from '../shapes/item';
import type { SupplierPayment } from '../shapes/purchasing';
import { getRetainedCash } from '../shifts/retainedCash';
import { getCashMovementChanges } from '../shifts/shiftItems';
import { getShiftRejection, getShiftReviewReasons } from '../shifts/shiftTotals';

const supplierPaymentSchema = z.object({
  orderId: idSchema,
  amountCents: positiveAmountSchema,
  /** The author's shift, or null when the money came from elsewhere. */
  shiftId: idSchema.nullable(),
  /** The cash movement's text. */
  reason: nameSchema,
});
type SupplierPaymentItem = Item<z.infer<typeof supplierPaymentSchema>>;

function lacksPermission({ authorId, payload }: SupplierPaymentItem, documents: DocumentReader) {
  const permissions = documents.getDocument('members', authorId)?.permissions ?? [];
  return (
    !permissions.includes('viewCost') ||
    (payload.shiftId !== null && !permissions.includes('moveCash'))
  );
}

function getDebt({ payload }: SupplierPaymentItem, documents: DocumentReader) {
  const order = documents.getDocument('purchaseOrders', payload.orderId);
  return order ? calculateOrderDebt(order) : ZERO_CENTS;
}

/** The rejections under which no cash left the named drawer for this item. */
function getCashRejection(item: SupplierPaymentItem, documents: DocumentReader) {
  const { orderId, shiftId } = item.payload;
  const payments = documents.getDocument('purchaseOrders', orderId)?.receipt?.payments;
  if (payments?.some((payment) => payment.id === item.entityId)) return 'duplicate_id';
  return shiftId ? getShiftRejection(item, shiftId, documents) : undefined;
}

/** Pays part or all of a delivery's debt. `entityId` is the id of the payment and of its cash movement. */
export const supplierPaymentCreate = defineItemType({
  payloadSchema: supplierPaymentSchema,
  access: PURCHASING_ACCESS,
  recordsMoney: () => true,

  getPhoneRejection(item, documents) {
    if (lacksPermission(item, documents)) return new AppError('permission_denied');
    const debtCents = getDebt(item, documents);
    return item.payload.amountCents > debtCents
      ? new AppError('payment_exceeds_debt', { parameters: { debt: formatMoney(debtCents) } })
      : undefined;
  },

  getRejection: (item, documents) =>
    getCashRejection(item, documents) ??
    (documents.getDocument('purchaseOrders', item.payload.orderId)?.receipt
      ? undefined
      : 'not_found'),

  getRetainedEffects(item, documents) {
    if (getCashRejection(item, documents)) return undefined;
    const { shiftId, amountCents } = item.payload;
    return getRetainedCash(item, { shiftId, cashCents: -amountCents }, documents);
  },

  getReviewReasons(item, documents) {
    const { shiftId, amountCents } = item.payload;
    const reasons: ReviewReason[] = shiftId ? getShiftReviewReasons(shiftId, documents) : [];
    if (lacksPermission(item, documents)) reasons.push('permission_denied');
    if (amountCents > getDebt(item, documents)) reasons.push('payment_over_balance');
    return reasons;
  },

  getChanges(item, documents) {
    const { orderId, amountCents, shiftId } = item.payload;
    const payment: SupplierPayment = {
      id: item.entityId,
      memberId: item.authorId,
      paidAtMs: item.createdAtMs,
      amountCents,
      source: shiftId ? 'drawer' : 'other',
      shiftId,
    };
    const orderChange = updateDocument('purchaseOrders', orderId, ({ receipt }) =>
      receipt ? { receipt: { ...receipt, payments: [...receipt.payments, payment] } } : undefined,
    );
    if (!shiftId) return [orderChange];
    const payload = {
      ...item.payload,
      shiftId,
      direction: 'out',
      kind: 'supplierPayment',
    } as const;
    return [orderChange, ...getCashMovementChanges({ ...item, payload }, documents)];
  },
});
