import { DAY_MS } from '@marchante/domain';

/** Bounds a busy shop's memory and storage. It is 35 days at about 340 sales a day. */
const MAX_HISTORY_DOCUMENT_COUNT = 12_000;

/** The UTC day of a timestamp. It only groups stored documents, and is not a business date. */
export const getDayIndex = (timestampMs: number) => Math.floor(timestampMs / DAY_MS);

/**
 * Returns the oldest day that a pruned collection keeps, given each document's day. The last two days always
 * stay, for open shifts. A day of Infinity marks a document that stays anyway, and does not count.
 */
export function getFirstKeptDayIndex(
  dayIndexes: Iterable<number>,
  nowMs: number,
  maxDayCount: number,
): number {
  const todayIndex = getDayIndex(nowMs);
  const newestFirst = [...dayIndexes]
    .filter(Number.isFinite)
    .sort((first, second) => second - first);
  const firstDayWithinLimit = (newestFirst[MAX_HISTORY_DOCUMENT_COUNT] ?? -Infinity) + 1;
  return Math.min(Math.max(firstDayWithinLimit, todayIndex - maxDayCount), todayIndex - 2);
}
