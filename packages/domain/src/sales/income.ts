import { sumCents, toCents, type Cents } from '../core/units';
import type { NonIncome } from '../shapes/nonIncome';
import type { SaleLine } from '../shapes/saleLine';
import type { Sale } from '../shapes/sales';

// A stored line is either all income or none, and cash rounding is in no line.

/** False for a container deposit and for the principal of a top-up or bill payment. */
export const isIncomeLine = ({ kind }: Pick<SaleLine, 'kind'>) =>
  kind !== 'deposit' && kind !== 'principal';

/** What the shop earned with the sale, after its returns and void. */
export function calculateIncome(sale: Sale): Cents {
  const lines = sale.status === 'voided' ? [] : sale.lines.filter(isIncomeLine);
  return sumCents(lines.map((line) => line.totalCents - line.refundedCents));
}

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
