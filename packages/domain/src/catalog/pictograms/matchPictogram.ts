import { EXCLUDED_PHRASES, LEADING_PHRASES, TRAILING_NOUNS, type Pictogram } from './keywords';
import { PICTOGRAMS, splitPhrases, type PictogramEntry } from './pictograms';
import { foldText } from '../../core/text';
import type { ProductDetails } from '../../shapes/product';

const LINKING_WORDS = new Set(['de', 'del', 'con', 'en', 'y', 'la', 'el']);
const MAX_PHRASE_WORD_COUNT = 3;

const PACKAGE_SIZE = /\d ?(ml|l|lts?|litros?|g|grs?|gramos?|oz)\b/;
const PRODUCE_CATEGORY = /frut|verdur|legumbr|hortaliz|chile|hierba|granel|produce/;
const FLAVORED_CATEGORY =
  /bebida|refresco|agua|jugo|licuado|lacteo|yogur|helad|nieve|paleta|dulce|postre|pastel|botana|fritura|limpieza|higiene|aroma/;

/** Drops the plural, so that `limones` and `limón` have one stem. */
const getStem = (word: string) => (word.length > 3 ? word.replace(/e?s$|e$/, '') : word);

const getStems = (text: string) =>
  (foldText(text.replace(/ñ/gi, 'ny')).match(/[a-z\d]+/g) ?? [])
    .filter((word) => !LINKING_WORDS.has(word) && !/^\d+$/.test(word))
    .map(getStem);

const TRAILING_STEMS = new Set(getStems(TRAILING_NOUNS));

type PhraseMeaning = PictogramEntry | 'excluded' | 'leading';

function buildPhraseIndex(): Map<string, PhraseMeaning> {
  const meanings = new Map<string, PhraseMeaning>();
  const addPhrases = (phrases: string[], meaning: PhraseMeaning) =>
    phrases.forEach((phrase) => meanings.set(getStems(phrase).join(' '), meaning));
  addPhrases(splitPhrases(LEADING_PHRASES), 'leading');
  addPhrases(splitPhrases(EXCLUDED_PHRASES), 'excluded');
  for (const entry of PICTOGRAMS) addPhrases(entry.keywords, entry);
  return meanings;
}

let phraseIndex: Map<string, PhraseMeaning> | undefined;

/** The longest phrase that `stems` starts with, and the stems after it. */
function findFirstPhrase(stems: string[]) {
  phraseIndex ??= buildPhraseIndex();
  for (let count = Math.min(stems.length, MAX_PHRASE_WORD_COUNT); count > 0; count--) {
    const meaning = phraseIndex.get(stems.slice(0, count).join(' '));
    if (meaning) return { meaning, remainingStems: stems.slice(count) };
  }
  return undefined;
}

type NamedProduct = Pick<ProductDetails, 'name' | 'category'>;

/** `Naranja 600 ml`, or `Fresa` among the drinks, is a flavour, and `Mango para pala` is a handle. */
function isFreshProduce({ name, category }: NamedProduct): boolean {
  const [foldedName, foldedCategory] = [foldText(name), foldText(category)];
  if (FLAVORED_CATEGORY.test(foldedCategory)) return false;
  if (PRODUCE_CATEGORY.test(foldedCategory)) return true;
  return !PACKAGE_SIZE.test(foldedName) && !/ (para|p\/)/.test(foldedName);
}

/**
 * Returns the pictogram of the noun that a product's name starts with. Later words are flavours and uses, as in
 * `Gelatina de limón`, so a name that starts with an unknown word has none: a wrong picture is worse than letters.
 */
export function matchPictogram(product: NamedProduct): Pictogram | undefined {
  let phrase = findFirstPhrase(getStems(product.name));
  while (phrase?.meaning === 'leading') phrase = findFirstPhrase(phrase.remainingStems);
  if (!phrase || phrase.meaning === 'excluded') return undefined;
  if (phrase.remainingStems.some((stem) => TRAILING_STEMS.has(stem))) return undefined;
  const { name, group } = phrase.meaning;
  return group !== 'produce' || isFreshProduce(product) ? name : undefined;
}
