const MAX_INTERVAL_COUNT = 4;
const MIN_STEP_CENTS = 100;
const AMOUNT_UNITS = [
  { unitCents: 100_000_000, suffix: 'M' },
  { unitCents: 100_000, suffix: 'k' },
];

/** At least two round amounts, in ascending order, that span 0 and all of `valuesCents`. */
export function getAxisTicks(valuesCents: number[]): number[] {
  const minCents = Math.min(0, ...valuesCents);
  const maxCents = Math.max(MIN_STEP_CENTS, ...valuesCents);
  const minStepCents = Math.max((maxCents - minCents) / MAX_INTERVAL_COUNT, MIN_STEP_CENTS);
  const magnitude = 10 ** Math.floor(Math.log10(minStepCents));
  const stepCents =
    magnitude * ([1, 2, 5].find((factor) => factor * magnitude >= minStepCents) ?? 10);
  const firstIndex = Math.floor(minCents / stepCents);
  const tickCount = Math.ceil(maxCents / stepCents) - firstIndex + 1;
  return Array.from({ length: tickCount }, (_, index) => (firstIndex + index) * stepCents);
}

/** `$500`, `$1.5k` or `$2M`. */
export function formatAxisAmount(cents: number): string {
  const magnitudeCents = Math.abs(cents);
  const { unitCents, suffix } = AMOUNT_UNITS.find((unit) => magnitudeCents >= unit.unitCents) ?? {
    unitCents: 100,
    suffix: '',
  };
  return `${cents < 0 ? '−' : ''}$${magnitudeCents / unitCents}${suffix}`;
}
