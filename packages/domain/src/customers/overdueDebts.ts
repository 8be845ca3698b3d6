import type { CustomerAccount } from './customerSearch';
import { groupBy } from '../core/arrays';
import { DAY_MS } from '../core/time';
import { sumCents } from '../core/units';
import type { DocumentReader } from '../documents/types';
import type { CreditMovement } from '../shapes/customers';

/** A fortnight, the usual pay period. */
export const OVERDUE_DAY_COUNT = 15;

export const getOverdueCutoffMs = (nowMs: number) => nowMs - OVERDUE_DAY_COUNT * DAY_MS;

/** The debt that `movements` started, less its own voids and returns. */
function sumNewDebt(movements: readonly CreditMovement[]): number {
  const charges = movements.filter(({ type }) => type === 'charge');
  const saleIds = new Set(charges.map(({ saleId }) => saleId));
  return sumCents(
    movements
      .filter(({ type, saleId }) => type === 'opening' || (saleId && saleIds.has(saleId)))
      .map(({ deltaCents }) => deltaCents),
  );
}

/** The customers who owe from before OVERDUE_DAY_COUNT days ago and have paid nothing since, largest debt first. */
export function listOverdueAccounts(
  { accounts, nowMs }: { accounts: readonly CustomerAccount[]; nowMs: number },
  documents: DocumentReader,
): CustomerAccount[] {
  const movementsByCustomer = groupBy(
    documents.getDocumentsCreatedAfter('creditMovements', getOverdueCutoffMs(nowMs)),
    (movement) => movement.customerId,
  );
  return accounts
    .filter(({ customer, balanceCents }) => {
      const movements = movementsByCustomer.get(customer.id) ?? [];
      const hasPaid = movements.some(({ type, isVoided }) => type === 'payment' && !isVoided);
      return !hasPaid && balanceCents > Math.max(sumNewDebt(movements), 0);
    })
    .sort((first, second) => second.balanceCents - first.balanceCents);
}
