/** Lower-cases `text` and removes its accents, for comparisons. */
export function foldText(text: string): string {
  return text
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase();
}

/** Names that differ only in case, accents or spacing have the same key. */
export const getNameKey = (name: string) => foldText(name).trim().replace(/\s+/g, ' ');

/** Whether `text` contains every word of `query`, ignoring accents, case and word order. */
export function matchesQuery(text: string, query: string): boolean {
  const foldedText = foldText(text);
  return foldText(query)
    .split(/\s+/)
    .every((word) => foldedText.includes(word));
}

/** Returns a stable bucket index in `[0, bucketCount)`. Stored shard keys depend on the result. */
export function getHashBucket(text: string, bucketCount: number): number {
  let hash = 0;
  for (let index = 0; index < text.length; index++)
    hash = (hash * 31 + text.charCodeAt(index)) % 1_000_003;
  return hash % bucketCount;
}

/** Escapes `text` for HTML or XML content and quoted attributes. */
export function escapeMarkup(text: string): string {
  return text.replace(/[&<>"']/g, (character) => `&#${character.charCodeAt(0)};`);
}

const SURROGATE_PATTERN = /[\uD800-\uDBFF][\uDC00-\uDFFF]|[\uD800-\uDFFF]/g;

/** Equals `String.prototype.toWellFormed`, which Hermes may lack. */
const replaceLoneSurrogates = (text: string) =>
  text.replace(SURROGATE_PATTERN, (match) => (match.length === 2 ? match : '\uFFFD'));

/** Parses `text`, with U+FFFD in place of each lone surrogate in a string value. Firestore cannot store those. */
export function parseWellFormedJson(text: string): unknown {
  return JSON.parse(text, (_key, value: unknown) =>
    typeof value === 'string' ? replaceLoneSurrogates(value) : value,
  );
}
