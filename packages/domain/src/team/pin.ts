import { MINUTE_MS } from '../core/time';

export const PIN_LENGTH = 4;

/** A user can skip a delay by changing the phone's clock, so the number of guesses is bounded too. */
export const MAX_PIN_FAILURE_COUNT = 15;

const UNDELAYED_FAILURE_COUNT = 4;
const FIRST_DELAY_MS = 30_000;
const MAX_DELAY_MS = 15 * MINUTE_MS;

export interface PinFailures {
  /** Consecutive wrong PINs. */
  failureCount: number;
  lastFailureAtMs: number;
}

/** Returns the time left until the next attempt is allowed. */
export function getPinDelayMs(
  { failureCount, lastFailureAtMs }: PinFailures,
  nowMs: number,
): number {
  if (failureCount <= UNDELAYED_FAILURE_COUNT) return 0;
  const delayMs = Math.min(
    FIRST_DELAY_MS * 2 ** (failureCount - UNDELAYED_FAILURE_COUNT - 1),
    MAX_DELAY_MS,
  );
  // The absolute value keeps a clock that was reset to the past from blocking the member for years.
  return Math.max(0, delayMs - Math.abs(nowMs - lastFailureAtMs));
}
