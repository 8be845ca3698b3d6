export function sortNewestFirst<Value extends { createdAtMs: number }>(
  values: readonly Value[],
): Value[] {
  return [...values].sort((first, second) => second.createdAtMs - first.createdAtMs);
}
