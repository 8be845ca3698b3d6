import { sumCents, type Cents } from '../core/units';

export interface Denomination {
  /** Unique, although 20 pesos is both a bill and a coin. */
  id: string;
  kind: 'bill' | 'coin';
  valueCents: number;
}

const createDenominations = (kind: Denomination['kind'], valuesPesos: number[]): Denomination[] =>
  valuesPesos.map((pesos) => ({ id: `${kind}_${pesos}`, kind, valueCents: pesos * 100 }));

export const DENOMINATIONS = [
  ...createDenominations('bill', [1000, 500, 200, 100, 50, 20]),
  ...createDenominations('coin', [20, 10, 5, 2, 1, 0.5]),
];

/** `counts` is by denomination id. */
export function sumDenominations(counts: Readonly<Record<string, number>>): Cents {
  return sumCents(DENOMINATIONS.map(({ id, valueCents }) => valueCents * (counts[id] ?? 0)));
}
