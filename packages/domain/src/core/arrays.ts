export function splitIntoChunks<Value>(values: readonly Value[], chunkSize: number): Value[][] {
  const chunks: Value[][] = [];
  for (let start = 0; start < values.length; start += chunkSize)
    chunks.push(values.slice(start, start + chunkSize));
  return chunks;
}

/** `Map.groupBy`, which Hermes and Node 20 lack. */
export function groupBy<Value, Key>(
  values: Iterable<Value>,
  getKey: (value: Value) => Key,
): Map<Key, Value[]> {
  const groups = new Map<Key, Value[]>();
  for (const value of values) {
    const key = getKey(value);
    const group = groups.get(key);
    if (group) group.push(value);
    else groups.set(key, [value]);
  }
  return groups;
}
