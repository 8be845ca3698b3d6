import { splitIntoChunks } from '../core/arrays';

const SLICE_ROW_COUNT = 100;

/** Receives the share of the work that is done, from 0 to 1. The work waits for it, and stops when it rejects. */
export type SliceListener = (ratio: number) => Promise<void>;

export const ignoreSlice: SliceListener = () => Promise.resolve();

/** The listener of a stage that takes the whole work from `startRatio` to `endRatio`. */
export const createStageListener =
  (onSlice: SliceListener, startRatio: number, endRatio: number): SliceListener =>
  (ratio) =>
    onSlice(startRatio + ratio * (endRatio - startRatio));

/** Calls `visit` with each value in order, and `onSlice` before every `SLICE_ROW_COUNT` values. */
export async function forEachInSlices<Value>(
  values: readonly Value[],
  onSlice: SliceListener,
  visit: (value: Value) => void,
): Promise<void> {
  const slices = splitIntoChunks(values, SLICE_ROW_COUNT);
  for (const [sliceIndex, slice] of slices.entries()) {
    await onSlice(sliceIndex / slices.length);
    for (const value of slice) visit(value);
  }
}
