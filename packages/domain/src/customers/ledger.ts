import { formatMoney } from '../core/numberText';
import { toCents, type Cents } from '../core/units';
import type { StoreDocument } from '../documents/types';

export interface LedgerEntry {
  movement: StoreDocument<'creditMovements'>;
  /** The balance after the movement. */
  balanceCents: Cents;
}

/** The two movements of an exchange have one time, and its return precedes its charge. */
const compareNewestFirst = (first: LedgerEntry['movement'], second: LedgerEntry['movement']) =>
  second.createdAtMs - first.createdAtMs ||
  Number(first.type === 'return') - Number(second.type === 'return');

/**
 * Orders `movements` newest first and computes the running balance backwards from the current `balanceCents`,
 * so that it is right without the older movements.
 */
export function buildLedger(
  movements: readonly StoreDocument<'creditMovements'>[],
  balanceCents: Cents,
): LedgerEntry[] {
  let runningCents = balanceCents;
  return [...movements].sort(compareNewestFirst).map((movement) => {
    const entry = { movement, balanceCents: runningCents };
    runningCents = toCents(runningCents - movement.deltaCents);
    return entry;
  });
}

/** The balance before the oldest of `entries`. */
export function getCarriedBalance(entries: readonly LedgerEntry[], balanceCents: Cents): Cents {
  const oldest = entries.at(-1);
  return oldest ? toCents(oldest.balanceCents - oldest.movement.deltaCents) : balanceCents;
}

/** `+ $360.00` or `− $200.00`. */
export const formatSignedMoney = (cents: number) =>
  `${cents < 0 ? '−' : '+'} ${formatMoney(Math.abs(cents))}`;
