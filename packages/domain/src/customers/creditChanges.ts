import { sumCents, toCents, ZERO_CENTS, type Cents } from '../core/units';
import { createDocument, upsertDocument, type DocumentChange } from '../documents/changes';
import type { DocumentReader } from '../documents/types';
import type { CreditMovement } from '../shapes/customers';
import { getOriginalId, type ItemHeader } from '../shapes/item';
import type { CentsByMethod, PaymentMethod } from '../shapes/payments';

/** Records the item's credit movement and adds it to the customer's balance. A retry keeps the id that a void names. */
export function getCreditChanges(
  item: ItemHeader,
  movement: Omit<CreditMovement, 'memberId'>,
): DocumentChange[] {
  return [
    createDocument('creditMovements', getOriginalId(item), {
      ...movement,
      memberId: item.authorId,
    }),
    upsertDocument('balances', movement.customerId, (balance) => ({
      balanceCents: sumCents([balance?.balanceCents ?? 0, movement.deltaCents]),
    })),
  ];
}

/** Negative when the store owes the customer. */
export function getBalance(customerId: string, documents: DocumentReader): Cents {
  return documents.getDocument('balances', customerId)?.balanceCents ?? ZERO_CENTS;
}

/** The largest amount that the customer can still buy on credit. */
export function getAvailableCredit(customerId: string, documents: DocumentReader): Cents {
  const limitCents = documents.getDocument('customers', customerId)?.creditLimitCents ?? 0;
  return toCents(Math.max(limitCents - getBalance(customerId, documents), 0));
}

/** What the store owes the customer, which they can spend or be paid. */
export function getStoreCredit(customerId: string, documents: DocumentReader): Cents {
  return toCents(Math.max(-getBalance(customerId, documents), 0));
}

/** Whether `method` changes a customer's balance in place of moving money. */
export const isAccountMethod = (method: PaymentMethod) =>
  method === 'credit' || method === 'store_credit';

export const sumAccountMethods = (amounts: CentsByMethod): Cents =>
  sumCents([amounts.credit ?? 0, amounts.store_credit ?? 0]);
