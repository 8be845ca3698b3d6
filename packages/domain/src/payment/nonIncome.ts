import { sumCents } from '../core/units';
import type { NonIncome } from '../shapes/nonIncome';

const NON_INCOME_PARTS = ['deposit', 'principal', 'rounding'] as const;

/** The parts with a non-zero amount, in display order. */
export function listNonIncome(nonIncome: NonIncome = {}) {
  return NON_INCOME_PARTS.flatMap((part) => {
    const amountCents = nonIncome[part];
    return amountCents ? [{ part, amountCents }] : [];
  });
}

/** Undefined until either has an amount, so that the documents of most shops lack the field. */
export function addNonIncome(totals?: NonIncome, delta?: NonIncome): NonIncome | undefined {
  return listNonIncome(delta).reduce(
    (sums, { part, amountCents }) => ({
      ...sums,
      [part]: sumCents([sums?.[part] ?? 0, amountCents]),
    }),
    totals,
  );
}

export const sumNonIncome = (nonIncome: NonIncome = {}) => sumCents(Object.values(nonIncome));
