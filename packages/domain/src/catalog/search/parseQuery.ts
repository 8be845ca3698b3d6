import {
  completeUnitName,
  findMeasures,
  getImpliedMeasureTerms,
  getMeasureTerm,
  type Measure,
} from './measures';
import { PENALTIES } from './penalties';
import { addPenalty, type TermPenalties, type Vocabulary } from './Vocabulary';
import { isLinkingWord, isNumeral, splitWords } from './words';

/** Both limits bound the work for pasted text. Words past the first limit are ignored. */
const MAX_WORD_COUNT = 16;
const MAX_WORD_LENGTH = 30;

/** One or two letters start the categories of most of a catalog. */
const MIN_CATEGORY_WORD_LENGTH = 3;

const MAX_SPLIT_PART_COUNT = 3;
const MIN_SPLIT_WORD_LENGTH = 4;
const MIN_SPLIT_PREFIX_LENGTH = 3;

/** One word of a query, and the ways in which a product can match it. */
export interface QueryWord {
  penaltiesByTerm: TermPenalties;
  /** The word read as several: `lacostena` as `la` and `costena`. A product matches every part of one split. */
  splits: QueryWord[][];
  /** The penalty of a product that lacks the word. Infinity requires the word. */
  missingPenalty: number;
  /** The word is part of a size with its unit, which a name that states no size can lack. */
  isSize: boolean;
  matchesCategory: boolean;
}

const createWord = (penaltiesByTerm: TermPenalties, missingPenalty = Infinity): QueryWord => ({
  penaltiesByTerm,
  splits: [],
  missingPenalty,
  isSize: false,
  matchesCategory: false,
});

function parseLinkingWord(word: string, vocabulary: Vocabulary): QueryWord {
  return createWord(vocabulary.matchWhole(word), PENALTIES.missingLinkingWord);
}

/**
 * Returns the ways to read `text` as at most `maxPartCount` terms. With `isLenient`, the last part can be
 * unfinished, and a linking word before a whole term is optional.
 */
function findSplits(
  text: string,
  vocabulary: Vocabulary,
  { maxPartCount, isLenient }: { maxPartCount: number; isLenient: boolean },
): QueryWord[][] {
  const splits: QueryWord[][] = [];
  for (let length = 1; length < text.length; length++) {
    const start = text.slice(0, length);
    const rest = text.slice(length);
    const isOptional = isLenient && length > 1 && isLinkingWord(start) && vocabulary.hasTerm(rest);
    const first = isOptional
      ? parseLinkingWord(start, vocabulary)
      : createWord(vocabulary.matchWhole(start));
    if (!isOptional && first.penaltiesByTerm.size === 0) continue;

    const isPrefix = isLenient && rest.length >= MIN_SPLIT_PREFIX_LENGTH;
    const last = createWord(isPrefix ? vocabulary.matchStart(rest) : vocabulary.matchWhole(rest));
    if (last.penaltiesByTerm.size > 0) splits.push([first, last]);
    if (maxPartCount > 2)
      for (const parts of findSplits(rest, vocabulary, {
        maxPartCount: maxPartCount - 1,
        isLenient,
      }))
        splits.push([first, ...parts]);
  }
  return splits;
}

function parseWord(word: string, vocabulary: Vocabulary, isLast: boolean): QueryWord {
  if (isLinkingWord(word))
    // The last word may be unfinished: `leche de` on the way to `leche deslactosada`.
    return isLast
      ? createWord(vocabulary.matchStart(word), PENALTIES.variation)
      : parseLinkingWord(word, vocabulary);

  const queryWord = {
    ...createWord(vocabulary.matchWithTypos(word)),
    matchesCategory: word.length >= MIN_CATEGORY_WORD_LENGTH,
  };
  if (word.length < MIN_SPLIT_WORD_LENGTH || isNumeral(word)) return queryWord;
  // A term of the catalog is split only into whole terms, or `ensalada` would find all that is `salada`.
  const options = { maxPartCount: MAX_SPLIT_PART_COUNT, isLenient: !vocabulary.hasTerm(word) };
  return { ...queryWord, splits: findSplits(word, vocabulary, options) };
}

/** Lets each of `queryWords` match a term that stands for all of them. */
function addSharedTerm(queryWords: QueryWord[], term: string, penalty: number): void {
  for (const { penaltiesByTerm } of queryWords)
    addPenalty(penaltiesByTerm, term, penalty / queryWords.length);
}

/** `nutri leche` also matches `nutrileche`. */
function addJoinedTerms(words: string[], queryWords: QueryWord[], vocabulary: Vocabulary): void {
  for (let index = 0; index + 1 < words.length; index++) {
    const pair = words.slice(index, index + 2);
    if (pair.some(isNumeral)) continue;
    for (const [term, penalty] of vocabulary.matchStart(pair.join('')))
      addSharedTerm(queryWords.slice(index, index + 2), term, penalty + PENALTIES.variation);
  }
}

function addMeasureTerms(measure: Measure, queryWords: QueryWord[]): void {
  const measureWords = queryWords.slice(measure.startIndex, measure.endIndex);
  addSharedTerm(measureWords, getMeasureTerm(measure), measure.unit ? 0 : PENALTIES.variation);
  for (const term of getImpliedMeasureTerms(measure))
    addSharedTerm(measureWords, term, PENALTIES.variation);
  if (!measure.unit) addSharedTerm(measureWords, String(measure.amount), PENALTIES.variation);
  for (const word of measureWords) word.isSize = measure.unit !== undefined || measure.amount < 1;
}

/** The last word can be the start of a unit's name when an amount precedes it: `agua 1.5 lit`. */
function findQueryMeasures(words: string[]): Measure[] {
  const measures = findMeasures(words);
  const lastIndex = words.length - 1;
  const endsAfterAmount = measures.some(({ endIndex, unit }) => endIndex === lastIndex && !unit);
  return endsAfterAmount
    ? findMeasures(words.map((word, index) => (index < lastIndex ? word : completeUnitName(word))))
    : measures;
}

/** Whether every product in the results matches `word`. */
export const isRequiredWord = (word: QueryWord) => word.missingPenalty === Infinity && !word.isSize;

/** A query of optional words alone requires its size, or else its linking words. */
function requireSomeWord(words: QueryWord[]): QueryWord[] {
  if (words.some(isRequiredWord)) return words;
  const hasSize = words.some((word) => word.isSize);
  return words.map((word) =>
    hasSize && !word.isSize ? word : { ...word, missingPenalty: Infinity, isSize: false },
  );
}

/** Matches the words of `query` with the catalog's terms. */
export function parseQuery(query: string, vocabulary: Vocabulary): QueryWord[] {
  const words = splitWords(query)
    .slice(0, MAX_WORD_COUNT)
    .map((word) => word.slice(0, MAX_WORD_LENGTH));
  const queryWords = words.map((word, index) =>
    parseWord(word, vocabulary, index === words.length - 1),
  );
  addJoinedTerms(words, queryWords, vocabulary);
  for (const measure of findQueryMeasures(words)) addMeasureTerms(measure, queryWords);

  return requireSomeWord(queryWords);
}
