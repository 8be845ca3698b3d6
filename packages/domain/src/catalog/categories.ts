import { sortByText } from './productLists';
import { foldText, getNameKey } from '../core/text';

// `Papelería`, `papelería` and `PAPELERIA` are one category. Format 1 and two offline phones can store all three,
// so compare categories with `createCategoryMatcher` or `getNameKey`, never with `===`.

interface CategorizedProduct {
  category: string;
  isArchived?: boolean;
}

/** Among equally used spellings, one in mixed case is the best, and then one with accents. */
function getSpellingScore(spelling: string): number {
  const isMixedCase = spelling !== spelling.toLowerCase() && spelling !== spelling.toUpperCase();
  const hasAccents = foldText(spelling) !== spelling.toLowerCase();
  return 2 * Number(isMixedCase) + Number(hasAccents);
}

/** By name key, the spelling that most of a category's unarchived products have. */
function getSpellingsByKey(products: Iterable<CategorizedProduct>): Map<string, string> {
  const productCounts = new Map<string, number>();
  for (const { category, isArchived } of products)
    if (category && !isArchived)
      productCounts.set(category, (productCounts.get(category) ?? 0) + 1);

  // The best spelling is the last, and replaces the others in the map.
  const spellings = [...productCounts].sort(
    ([first, firstCount], [second, secondCount]) =>
      firstCount - secondCount ||
      getSpellingScore(first) - getSpellingScore(second) ||
      (first < second ? -1 : 1),
  );
  return new Map(spellings.map(([spelling]) => [getNameKey(spelling), spelling]));
}

/** Returns the categories of the unarchived products, each in one spelling, in alphabetical order. */
export function getCategories(products: Iterable<CategorizedProduct>): string[] {
  return sortByText([...getSpellingsByKey(products).values()], (category) => category);
}

/**
 * Returns a function that gives a typed, imported or stored category the spelling that `products` have for it.
 * A new category keeps the first spelling that the function receives.
 */
export function createCategoryResolver(
  products: Iterable<CategorizedProduct>,
): (text: string) => string {
  const spellingsByKey = getSpellingsByKey(products);
  const spellingsByText = new Map<string, string>();
  return (text) => {
    let spelling = spellingsByText.get(text);
    if (spelling === undefined) {
      const key = getNameKey(text);
      spelling = spellingsByKey.get(key) ?? text.trim();
      spellingsByKey.set(key, spelling);
      spellingsByText.set(text, spelling);
    }
    return spelling;
  };
}

/** Returns a test for the products of `category`, in any spelling. It folds each spelling once. */
export function createCategoryMatcher(category: string): (product: CategorizedProduct) => boolean {
  const resolveCategory = createCategoryResolver([{ category }]);
  return (product) => resolveCategory(product.category) === category;
}
