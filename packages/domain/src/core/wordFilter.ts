import { foldText } from './text';

/**
 * `matchesQuery` for a long list: returns the entries whose `searchText`, which has passed through `foldText`,
 * contains every word of `query`.
 */
export function filterByWords<Entry extends { searchText: string }>(
  entries: readonly Entry[],
  query: string,
): readonly Entry[] {
  let matches = entries;
  for (const word of foldText(query).match(/\S+/g) ?? [])
    matches = matches.filter((entry) => entry.searchText.includes(word));
  return matches;
}
