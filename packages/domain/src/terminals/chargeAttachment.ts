import { z } from 'zod';

import { idSchema } from '../core/fieldSchemas';
import { defineItemType } from '../definitions/itemType';
import { updateDocument, type DocumentChange } from '../documents/changes';
import type { DocumentReader, StoreDocument } from '../documents/types';
import type { SalePayment } from '../shapes/payments';
import type { Sale } from '../shapes/sales';
import type { TerminalCharge } from '../shapes/terminals';

/** Whether the card was charged and no sale has used the money. */
export const isChargeUnattached = (charge: TerminalCharge) =>
  charge.status === 'approved' &&
  charge.saleId === null &&
  charge.refundedCents < charge.amountCents;

/** A partly refunded charge can no longer pay a sale. */
export const isChargeUsable = (charge: TerminalCharge) =>
  isChargeUnattached(charge) && charge.refundedCents === 0;

export function buildChargePayment({
  id,
  amountCents,
  orderId,
  cardType,
}: StoreDocument<'payments'>) {
  return {
    method: 'terminal_point',
    amountCents,
    tenderedCents: amountCents,
    reference: orderId,
    chargeId: id,
    ...(cardType && { cardType }),
  } satisfies SalePayment;
}

export const isCardPaymentOf = (charge: TerminalCharge, { method, amountCents }: SalePayment) =>
  method === 'card' && amountCents === charge.amountCents;

/** Whether the cashier recorded `charge` as a manual card payment while its result was unknown. */
export function isRecordedAsCard(charge: TerminalCharge, sale: Sale): boolean {
  return (
    sale.status === 'completed' && sale.payments.some((payment) => isCardPaymentOf(charge, payment))
  );
}

/** Marks the charges of `payments` as used by the sale. */
export function getChargeAttachments(
  saleId: string,
  payments: readonly SalePayment[],
): DocumentChange[] {
  return payments.flatMap(({ chargeId }) =>
    chargeId
      ? [updateDocument('payments', chargeId, (charge) => (charge.saleId ? undefined : { saleId }))]
      : [],
  );
}

/** Whether a Point payment lacks its own unused, approved charge of the same amount. */
export function hasUnmatchedCharge(
  payments: readonly SalePayment[],
  documents: DocumentReader,
): boolean {
  const pointPayments = payments.filter((payment) => payment.method === 'terminal_point');
  if (new Set(pointPayments.map((payment) => payment.chargeId)).size < pointPayments.length)
    return true;
  return pointPayments.some(({ chargeId, amountCents }) => {
    const charge = chargeId ? documents.getDocument('payments', chargeId) : undefined;
    return !charge || !isChargeUsable(charge) || charge.amountCents !== amountCents;
  });
}

export function mayManageCharge(
  charge: TerminalCharge,
  member: Pick<StoreDocument<'members'>, 'id' | 'permissions'>,
): boolean {
  return charge.memberId === member.id || member.permissions.includes('viewAllShifts');
}

/** Names the charge on the sale's last card payment of its amount, so that a void or return finds it. */
function linkCardPayment(saleId: string, charge: StoreDocument<'payments'>): DocumentChange {
  return updateDocument('sales', saleId, ({ payments }) => {
    const linked = payments
      .filter((payment) => !payment.chargeId && isCardPaymentOf(charge, payment))
      .at(-1);
    return {
      payments: payments.map((payment) =>
        payment === linked ? { ...payment, chargeId: charge.id } : payment,
      ),
    };
  });
}

/** Moves an unattached charge to another cart, or attaches it to the sale that recorded it as a card payment. */
export const chargeUpdate = defineItemType({
  payloadSchema: z.union([
    z.strictObject({ cartSaleId: idSchema }),
    z.strictObject({ saleId: idSchema }),
  ]),
  access: { permission: 'sell' },

  getRejection({ entityId, authorId, payload }, documents) {
    const charge = documents.getDocument('payments', entityId);
    const author = documents.getDocument('members', authorId);
    if (!charge) return 'not_found';
    if (!author || !mayManageCharge(charge, author)) return 'permission_denied';
    if (!isChargeUsable(charge)) return 'charge_not_usable';
    if (!('saleId' in payload)) return undefined;
    const sale = documents.getDocument('sales', payload.saleId);
    const isSameSale = payload.saleId === charge.cartSaleId;
    return sale && isSameSale && isRecordedAsCard(charge, sale) ? undefined : 'charge_not_usable';
  },

  getChanges({ entityId, payload }, documents) {
    const charge = documents.getDocument('payments', entityId);
    return [
      updateDocument('payments', entityId, () => payload),
      ...(charge && 'saleId' in payload ? [linkCardPayment(payload.saleId, charge)] : []),
    ];
  },
});
