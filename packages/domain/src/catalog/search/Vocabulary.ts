import SearchableMap from 'minisearch/SearchableMap';

import { PENALTIES } from './penalties';
import { getSoundKey, getSoundKeys } from './soundKeys';
import { getInflections } from './words';

/** Shorter words are one sound or one edit from too many others. */
const MIN_APPROXIMATE_LENGTH = 3;
/** A sound key of this length can have two edits. */
const LONG_SOUND_KEY_LENGTH = 9;

/** The indexed terms that a word of a query matches, each with its lowest penalty. */
export type TermPenalties = Map<string, number>;

export function addPenalty<Key>(penalties: Map<Key, number>, key: Key, penalty: number): void {
  if (penalty < (penalties.get(key) ?? Infinity)) penalties.set(key, penalty);
}

const hasSound = (word: string) => /^\p{L}/u.test(word);

/** Returns `word` with each pair of adjacent letters swapped, which edit distance counts as two edits. */
function getTranspositions(word: string): string[] {
  return Array.from(
    { length: word.length - 1 },
    (_, index) =>
      word.slice(0, index) + word.charAt(index + 1) + word.charAt(index) + word.slice(index + 2),
  );
}

/** The distinct terms of a catalog, by spelling and by sound. MiniSearch's tree does the prefix and fuzzy lookups. */
export class Vocabulary {
  private readonly terms = new SearchableMap<true>();
  private readonly termsBySound = new SearchableMap<Set<string>>();

  addTerm(term: string): void {
    this.terms.set(term, true);
    if (!hasSound(term)) return;
    for (const key of getSoundKeys(term)) this.termsBySound.fetch(key, () => new Set()).add(term);
  }

  removeTerm(term: string): void {
    this.terms.delete(term);
    for (const key of getSoundKeys(term)) {
      const terms = this.termsBySound.get(key);
      terms?.delete(term);
      if (terms?.size === 0) this.termsBySound.delete(key);
    }
  }

  hasTerm(term: string): boolean {
    return this.terms.has(term);
  }

  /** The terms that are `word` as a whole, by spelling or by sound. */
  matchWhole(word: string): TermPenalties {
    const penalties: TermPenalties = new Map();
    this.addWholeMatches(penalties, word, 0);
    return penalties;
  }

  /** The terms that start with `word` or are an inflection of it, by spelling or by sound. */
  matchStart(word: string): TermPenalties {
    const penalties = this.matchWhole(word);
    for (const term of this.terms.atPrefix(word).keys())
      addPenalty(penalties, term, PENALTIES.prefix);
    if (word.length < MIN_APPROXIMATE_LENGTH || !hasSound(word)) return penalties;

    for (const inflection of getInflections(word))
      this.addWholeMatches(penalties, inflection, PENALTIES.variation);
    const key = getSoundKey(word);
    if (key.length >= MIN_APPROXIMATE_LENGTH)
      for (const terms of this.termsBySound.atPrefix(key).values())
        for (const term of terms) addPenalty(penalties, term, PENALTIES.sound + PENALTIES.prefix);
    return penalties;
  }

  /** `matchStart`, and the terms that are one typo from `word`. Numbers have no typos. */
  matchWithTypos(word: string): TermPenalties {
    const penalties = this.matchStart(word);
    const isUnknown = penalties.size === 0;
    const minLength = isUnknown ? MIN_APPROXIMATE_LENGTH : MIN_APPROXIMATE_LENGTH + 1;
    if (word.length < minLength || !hasSound(word)) return penalties;

    for (const term of this.terms.fuzzyGet(word, 1).keys())
      addPenalty(penalties, term, PENALTIES.typo);
    for (const prefix of getTranspositions(word))
      for (const term of this.terms.atPrefix(prefix).keys())
        addPenalty(penalties, term, PENALTIES.typo + (term === prefix ? 0 : PENALTIES.prefix));
    if (isUnknown) this.addSimilarSounds(penalties, word);
    return penalties;
  }

  private addWholeMatches(penalties: TermPenalties, word: string, penalty: number): void {
    if (this.terms.has(word)) addPenalty(penalties, word, penalty);
    if (word.length < MIN_APPROXIMATE_LENGTH || !hasSound(word)) return;
    for (const term of this.termsBySound.get(getSoundKey(word)) ?? [])
      addPenalty(penalties, term, penalty + PENALTIES.sound);
  }

  private addSimilarSounds(penalties: TermPenalties, word: string): void {
    const key = getSoundKey(word);
    if (key.length <= MIN_APPROXIMATE_LENGTH) return;
    const maxEditCount = key.length >= LONG_SOUND_KEY_LENGTH ? 2 : 1;
    for (const [terms, editCount] of this.termsBySound.fuzzyGet(key, maxEditCount).values())
      for (const term of terms)
        addPenalty(penalties, term, editCount * PENALTIES.typo + PENALTIES.sound);
  }
}
