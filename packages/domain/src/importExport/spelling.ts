import { foldText } from '../core/text';

/** Whether at most one inserted, deleted, replaced or transposed character separates the two words. */
export function isWithinOneEdit(first: string, second: string): boolean {
  let index = 0;
  while (index < first.length && first[index] === second[index]) index++;
  const hasEqualRest = (firstOffset: number, secondOffset: number) =>
    first.slice(index + firstOffset) === second.slice(index + secondOffset);
  const isTransposed = first[index] === second[index + 1] && first[index + 1] === second[index];
  return (
    hasEqualRest(1, 1) ||
    hasEqualRest(1, 0) ||
    hasEqualRest(0, 1) ||
    (isTransposed && hasEqualRest(2, 2))
  );
}

/** Shorter words differ by one letter too often: `papa` and `pala`. */
const MIN_MISSPELT_WORD_LENGTH = 6;

const listWords = (name: string): string[] => foldText(name).match(/[a-z]{3,}/g) ?? [];

/** Whether `word` is `otherWord` abbreviated, in the singular or misspelt. */
const isFormOf = (word: string, otherWord: string) =>
  otherWord.startsWith(word) ||
  (word.length >= MIN_MISSPELT_WORD_LENGTH && isWithinOneEdit(word, otherWord));

const includesWords = (words: string[], otherWords: string[]) =>
  words.length > 0 && words.every((word) => otherWords.some((other) => isFormOf(word, other)));

/** Whether one name has every word of the other, as `Coca-Cola 600 ml` has those of `COCA 600`. */
export function areNamesRelated(firstName: string, secondName: string): boolean {
  if (foldText(firstName) === foldText(secondName)) return true;
  const [first, second] = [listWords(firstName), listWords(secondName)];
  return includesWords(first, second) || includesWords(second, first);
}
