import { MINUTE_MS, type Item } from '@marchante/domain';

/** A smaller correction is the drift of a phone's clock, and is not flagged. */
const MAX_DRIFT_MS = 5 * MINUTE_MS;

/** Returns the item with a time no later than `latestTimeMs`, its arrival. */
export function correctItemTime(item: Item, latestTimeMs: number): Item {
  const isPossible = (timeMs: number) => timeMs <= latestTimeMs + MAX_DRIFT_MS;
  // A phone that was off for months treats a correct date as invalid.
  const { doubtedTimeMs = Infinity } = item;
  const timeMs = isPossible(doubtedTimeMs) ? doubtedTimeMs : item.createdAtMs;
  return {
    ...item,
    createdAtMs: Math.min(timeMs, latestTimeMs),
    ...(!isPossible(timeMs) && { isTimeCorrected: true }),
  };
}
