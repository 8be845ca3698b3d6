import SearchableMap from 'minisearch/SearchableMap';

import { foldText } from '../core/text';

/** A name's rank is the sum of its penalties and its length; the lowest comes first. */
const PENALTIES = { prefix: 1_000, notFirstWord: 2_000, typo: 1_000_000 };
const MIN_TYPO_WORD_LENGTH = 3;

export const SEARCH_RESULT_LIMIT = 50;

interface Entry {
  id: string;
  name: string;
  terms: string[];
}

/** The indexed terms that one word of a query matches. */
interface WordMatch {
  penaltiesByTerm: Map<string, number>;
  entryCount: number;
}

/** Splits letters from digits, so that `600ml` and `600 ml` have the same words. */
const splitWords = (text: string): string[] => foldText(text).match(/\p{L}+|\d+/gu) ?? [];

/** `Coca-Cola` has the terms `coca`, `cola` and `cocacola`. */
function getTerms(name: string): string[] {
  const joinedName = name.replace(/[-'’]/g, '');
  return [...new Set(splitWords(joinedName === name ? name : `${name} ${joinedName}`))];
}

/** Returns `word` with each pair of adjacent letters swapped, which edit distance counts as two edits. */
function getTranspositions(word: string): string[] {
  return Array.from(
    { length: word.length - 1 },
    (_, index) =>
      word.slice(0, index) + word.charAt(index + 1) + word.charAt(index) + word.slice(index + 2),
  );
}

function getWordPenalty({ terms }: Entry, { penaltiesByTerm }: WordMatch): number {
  let lowestPenalty = Infinity;
  for (let index = 0; index < terms.length; index++) {
    const penalty = penaltiesByTerm.get(terms[index] as string);
    if (penalty !== undefined)
      lowestPenalty = Math.min(
        lowestPenalty,
        index > 0 ? penalty + PENALTIES.notFirstWord : penalty,
      );
  }
  return lowestPenalty;
}

/** Sorts only the entries that can be among the first `limit`. */
function selectBestIds(ranks: Map<Entry, number>, limit: number): string[] {
  const maxRank = new Float64Array(ranks.values()).sort()[limit - 1] ?? Infinity;
  const best: { entry: Entry; rank: number }[] = [];
  ranks.forEach((rank, entry) => rank <= maxRank && best.push({ entry, rank }));
  return best
    .sort(
      (first, second) =>
        first.rank - second.rank || (first.entry.name < second.entry.name ? -1 : 1),
    )
    .slice(0, limit)
    .map(({ entry }) => entry.id);
}

/**
 * Finds names by word prefixes in any order, ignoring accents and case, with one typo a word. MiniSearch's
 * term tree does the prefix and fuzzy lookups. Its BM25 ranking is not used: that scores every match of
 * every word, and can rank a rare typo match above a common exact one.
 */
export class ProductSearchIndex {
  private readonly entries = new Map<string, Entry>();
  private readonly entriesByTerm = new SearchableMap<Set<Entry>>();

  /** Adds a product, or replaces its name. */
  setName(id: string, name: string): void {
    if (this.entries.get(id)?.name === name) return;
    this.remove(id);
    const entry = { id, name, terms: getTerms(name) };
    this.entries.set(id, entry);
    for (const term of entry.terms) this.entriesByTerm.fetch(term, () => new Set()).add(entry);
  }

  remove(id: string): void {
    const entry = this.entries.get(id);
    if (!entry) return;
    this.entries.delete(id);
    for (const term of entry.terms) {
      const termEntries = this.entriesByTerm.get(term);
      termEntries?.delete(entry);
      if (termEntries?.size === 0) this.entriesByTerm.delete(term);
    }
  }

  /** Returns the ids of the best `limit` products that match every word of `query`. */
  search(query: string, limit: number): string[] {
    const [rarestMatch, ...otherMatches] = splitWords(query)
      .map((word) => this.matchWord(word))
      .sort((first, second) => first.entryCount - second.entryCount);
    if (!rarestMatch) return [];

    const ranks = new Map<Entry, number>();
    rarestMatch.penaltiesByTerm.forEach((termPenalty, term) => {
      this.entriesByTerm.get(term)?.forEach((entry) => {
        let rank = entry.name.length + termPenalty;
        if (entry.terms[0] !== term) rank += PENALTIES.notFirstWord;
        for (let index = 0; index < otherMatches.length && rank < Infinity; index++)
          rank += getWordPenalty(entry, otherMatches[index] as WordMatch);
        if (rank < (ranks.get(entry) ?? Infinity)) ranks.set(entry, rank);
      });
    });
    return selectBestIds(ranks, limit);
  }

  private matchWord(word: string): WordMatch {
    const match: WordMatch = { penaltiesByTerm: new Map(), entryCount: 0 };
    const addTerm = (term: string, termEntries: Set<Entry>, penalty: number) => {
      if (match.penaltiesByTerm.has(term)) return;
      match.penaltiesByTerm.set(term, penalty);
      match.entryCount += termEntries.size;
    };

    for (const [term, termEntries] of this.entriesByTerm.atPrefix(word))
      addTerm(term, termEntries, term === word ? 0 : PENALTIES.prefix);

    // The shortest words are one edit from too many others, so they take a typo only as a last resort.
    const minLength = match.entryCount === 0 ? MIN_TYPO_WORD_LENGTH : MIN_TYPO_WORD_LENGTH + 1;
    if (word.length < minLength || /^\d/.test(word)) return match;

    for (const [term, [termEntries]] of this.entriesByTerm.fuzzyGet(word, 1))
      addTerm(term, termEntries, PENALTIES.typo);
    for (const prefix of getTranspositions(word))
      for (const [term, termEntries] of this.entriesByTerm.atPrefix(prefix))
        addTerm(term, termEntries, PENALTIES.typo + (term === prefix ? 0 : PENALTIES.prefix));
    return match;
  }
}
