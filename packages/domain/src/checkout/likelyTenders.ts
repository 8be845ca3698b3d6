import { toCents, type Cents } from '../core/units';

const BILLS_CENTS = [2000, 5000, 10_000, 20_000, 50_000, 100_000];

const roundUp = (cents: number, stepCents: number) => Math.ceil(cents / stepCents) * stepCents;

/** The smallest single bill above `cents`, or the next multiple of 500 pesos. */
const getNextBill = (cents: number) =>
  BILLS_CENTS.find((billCents) => billCents > cents) ?? roundUp(cents + 1, 50_000);

function getNearestRoundAmount(cents: number): number {
  if (cents <= 2000) return 2000;
  return roundUp(cents, cents <= 20_000 ? 5000 : 10_000);
}

/** The two amounts above `dueCents` that a customer most likely hands over in Mexican bills. */
export function getLikelyTenders(dueCents: Cents): Cents[] {
  const roundCents = getNearestRoundAmount(dueCents);
  const firstCents = roundCents > dueCents ? roundCents : getNextBill(dueCents);
  return [firstCents, getNextBill(firstCents)].map(toCents);
}
