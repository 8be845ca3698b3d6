import { sumCents, toCents } from '../core/units';
import type { NonIncome } from '../shapes/nonIncome';
import type { SaleLine } from '../shapes/saleLine';

// A stored line is either all income or none, and cash rounding is in no line.

/** False for a container deposit and for the principal of a top-up or bill payment. */
export const isIncomeLine = ({ kind }: Pick<SaleLine, 'kind'>) =>
  kind !== 'deposit' && kind !== 'principal';

/** The money paid for `lines` that is not income. Amounts are negative for a return. */
export function getNonIncome(
  lines: readonly Pick<SaleLine, 'kind' | 'totalCents'>[],
  roundingCents: number,
): NonIncome {
  const sumLines = (kind: SaleLine['kind']) =>
    sumCents(lines.filter((line) => line.kind === kind).map((line) => line.totalCents));
  return {
    deposit: sumLines('deposit'),
    principal: sumLines('principal'),
    rounding: toCents(roundingCents),
  };
}
