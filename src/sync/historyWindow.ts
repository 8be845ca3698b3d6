import { DAY_MS, HISTORY_DAY_COUNT } from '@marchante/domain';

/** Bounds a busy shop's memory and storage. It is 35 days at about 340 sales a day. */
const MAX_HISTORY_DOCUMENT_COUNT = 12_000;

/** The UTC day of a timestamp. It only groups stored documents, and is not a business date. */
export const getDayIndex = (timestampMs: number) => Math.floor(timestampMs / DAY_MS);

/** Returns the oldest day that a history collection keeps. The last two days always stay, for open shifts. */
export function getFirstKeptDayIndex(
  shards: { dayIndex: number; documentCount: number }[],
  nowMs: number,
): number {
  const todayIndex = getDayIndex(nowMs);
  let documentCount = 0;
  for (const shard of [...shards].sort((first, second) => second.dayIndex - first.dayIndex)) {
    documentCount += shard.documentCount;
    if (documentCount > MAX_HISTORY_DOCUMENT_COUNT)
      return Math.min(Math.max(shard.dayIndex + 1, todayIndex - HISTORY_DAY_COUNT), todayIndex - 2);
  }
  return todayIndex - HISTORY_DAY_COUNT;
}
