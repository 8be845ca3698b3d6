import { updateDocument, type DocumentChange } from '../documents/changes';
import type { DocumentReader } from '../documents/types';
import type { SalePayment } from '../sales/payments';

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
    return (
      charge?.status !== 'approved' || charge.saleId !== null || charge.amountCents !== amountCents
    );
  });
}
