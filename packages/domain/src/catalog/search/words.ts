import { foldText } from '../../core/text';

/** Letters, a common fraction, or a number with its decimals. */
const WORD_PATTERN = /\p{L}+|[13]\/[248](?!\d)|\d+(?:\.\d+)?/gu;

/** Words that people add to a product's name, or omit from it. `sin` is not one: it changes the product. */
const LINKING_WORDS = new Set(
  'a al and con de del e el en la las los para por un una y color marca numero sabor talla'.split(
    ' ',
  ),
);

const MIN_SINGULAR_LENGTH = 3;

/** Folds `text` and splits letters from digits, so that `1,5L` and `1.5 l` have the same words. */
export function splitWords(text: string): string[] {
  const plainText = foldText(text)
    .replace(/(\d),(?=\d{3}(?!\d))/g, '$1')
    .replace(/(\d),(?=\d)/g, '$1.')
    .replace(/½/g, ' 1/2')
    .replace(/¼/g, ' 1/4');
  return plainText.match(WORD_PATTERN) ?? [];
}

export const isLinkingWord = (word: string) => LINKING_WORDS.has(word);

export const isNumeral = (word: string) => /^\d/.test(word);

function getOtherGender(word: string): string {
  if (word.endsWith('o')) return `${word.slice(0, -1)}a`;
  if (/(or|es|ol|on)a$/.test(word)) return word.slice(0, -1);
  if (word.endsWith('a')) return `${word.slice(0, -1)}o`;
  return /(or|es|ol|on)$/.test(word) ? `${word}a` : word;
}

/** Returns the possible singulars and plurals of `word`, in both genders. Not all of them are Spanish words. */
export function getInflections(word: string): string[] {
  const singulars = [
    word,
    word.replace(/s$/, ''),
    word.replace(/es$/, ''),
    word.replace(/ces$/, 'z'),
  ].filter((singular) => singular.length >= MIN_SINGULAR_LENGTH);
  const inflections = singulars
    .flatMap((singular) => [singular, getOtherGender(singular)])
    .flatMap((singular) => [singular, `${singular}s`, `${singular.replace(/z$/, 'c')}es`]);
  return [...new Set(inflections)].filter((inflection) => inflection !== word);
}
