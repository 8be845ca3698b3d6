import { scaleInteger, toCents, type Cents } from '../core/units';
import type { CashRounding } from '../shapes/payments';

/** What `totalCents` comes to in cash. `nearest` rounds a half step up, and a `stepCents` of 1 changes nothing. */
export function calculateCashTotal({
  totalCents,
  stepCents,
  direction,
}: {
  totalCents: number;
  stepCents: number;
  direction: CashRounding['direction'];
}): Cents {
  if (stepCents <= 1) return toCents(totalCents);
  const stepCount =
    direction === 'down'
      ? Math.trunc(totalCents / stepCents)
      : scaleInteger(totalCents, 1, stepCents);
  return toCents(stepCount * stepCents);
}

/** The cash that settles `dueCents`. */
export const calculateCashDue = (dueCents: Cents, rounding: CashRounding) =>
  calculateCashTotal({ totalCents: dueCents, ...rounding });
