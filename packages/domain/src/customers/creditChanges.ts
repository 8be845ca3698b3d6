import type { CreditMovement } from './documents';
import { sumCents, toCents, type Cents } from '../core/units';
import { createDocument, upsertDocument, type DocumentChange } from '../documents/changes';
import type { DocumentReader } from '../documents/types';
import type { ItemHeader } from '../outbox/item';

/** Records the item's credit movement and adds it to the customer's balance. */
export function getCreditChanges(
  item: ItemHeader,
  movement: Omit<CreditMovement, 'memberId'>,
): DocumentChange[] {
  return [
    createDocument('creditMovements', item.id, { ...movement, memberId: item.authorId }),
    upsertDocument('balances', movement.customerId, (balance) => ({
      balanceCents: sumCents([balance?.balanceCents ?? 0, movement.deltaCents]),
    })),
  ];
}

/** The largest amount that the customer can still buy on credit. */
export function getAvailableCredit(customerId: string, documents: DocumentReader): Cents {
  const limitCents = documents.getDocument('customers', customerId)?.creditLimitCents ?? 0;
  const balanceCents = documents.getDocument('balances', customerId)?.balanceCents ?? 0;
  return toCents(Math.max(limitCents - balanceCents, 0));
}
