import { sumMilli, toMilli, ZERO_MILLI, type Milli } from '../core/units';
import {
  MAX_COUNT_ADDITION_COUNT,
  sumAdditions,
  type CountAddition,
  type CountTimeline,
} from '../shapes/count';

/**
 * Past MAX_COUNT_ADDITION_COUNT, merges the two entries that are closest in time, since a movement is least
 * likely between those. `countedAtMs` is the time of the first entry.
 */
export function appendAddition(
  { countedAtMs, additions = [] }: { countedAtMs: number; additions?: CountAddition[] },
  addition: CountAddition,
): CountAddition[] {
  const all = [...additions, addition];
  if (all.length <= MAX_COUNT_ADDITION_COUNT) return all;

  const gapsMs = all.map(
    ({ addedAtMs }, index) => addedAtMs - (all[index - 1]?.addedAtMs ?? countedAtMs),
  );
  const laterIndex = gapsMs.indexOf(Math.min(...gapsMs));
  // The first entry is the part of the line's quantity that no addition holds.
  if (laterIndex === 0) return all.slice(1);

  const pair = all.slice(laterIndex - 1, laterIndex + 1);
  const merged = {
    quantityMilli: sumAdditions(pair),
    addedAtMs: Math.max(...pair.map(({ addedAtMs }) => addedAtMs)),
  };
  return [...all.slice(0, laterIndex - 1), merged, ...all.slice(laterIndex + 1)];
}

/** `countedMilli` includes the `additions`. */
export function buildTimeline(
  countedMilli: Milli,
  additions: readonly CountAddition[],
): CountTimeline {
  return {
    initialMilli: toMilli(countedMilli - sumAdditions(additions)),
    intervals: additions
      .map((addition) => ({ ...addition, inflowMilli: ZERO_MILLI, outflowMilli: ZERO_MILLI }))
      .sort((first, second) => first.addedAtMs - second.addedAtMs),
  };
}

/** Adds `deltaMilli` to a total of the interval that holds `timeMs`. Undefined after the last addition. */
export function addToTimeline(
  timeline: CountTimeline,
  timeMs: number,
  total: 'inflowMilli' | 'outflowMilli',
  deltaMilli: number,
): CountTimeline | undefined {
  const target = timeline.intervals.find((interval) => timeMs <= interval.addedAtMs);
  if (!target) return undefined;
  const changed = { ...target, [total]: sumMilli([target[total], deltaMilli]) };
  return {
    ...timeline,
    intervals: timeline.intervals.map((interval) => (interval === target ? changed : interval)),
  };
}

/**
 * The stock at the last addition, with no unit counted twice. Units added after an inflow are that inflow,
 * up to its quantity. An outflow takes only units that were known by then; the rest were never counted.
 */
export function calculateTimelineStock({ initialMilli, intervals }: CountTimeline): Milli {
  let stockMilli: number = initialMilli;
  let uncountedInflowMilli = 0;
  for (const { inflowMilli, outflowMilli, quantityMilli } of intervals) {
    stockMilli = Math.max(stockMilli + inflowMilli - outflowMilli, 0);
    uncountedInflowMilli = Math.min(uncountedInflowMilli + inflowMilli, stockMilli);

    const repeatedMilli = Math.min(quantityMilli, uncountedInflowMilli);
    uncountedInflowMilli -= repeatedMilli;
    stockMilli += quantityMilli - repeatedMilli;
  }
  return toMilli(stockMilli);
}
