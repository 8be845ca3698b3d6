import { foldSku, type CodedEntry } from './CodeIndex';
import { findMeasures, getMeasureTerm } from './measures';
import { isLinkingWord, splitWords } from './words';
import type { ProductDetails } from '../../shapes/product';
import { getAllBarcodes } from '../productLists';

type ProductCodes = Pick<ProductDetails, 'sku' | 'barcodes' | 'presentations'>;

/** What search reads of a product. A product of the storefront has no codes. */
export type SearchableProduct = Pick<ProductDetails, 'name' | 'category' | 'variant'> & {
  id: string;
} & (ProductCodes | { barcodes?: undefined });

export interface SearchEntry<Product> extends CodedEntry {
  product: Product;
  /** A variant has its model's name, so that the variants that match equally have one rank. */
  sortName: string;
  /** The first word of the name that is not a linking word. */
  firstTerm: string;
  nameTerms: string[];
  categoryTerms: string[];
  hasSize: boolean;
}

const SIZE_NAMES = new Map(
  Object.entries({
    xch: 'extrachica',
    xs: 'extrachica',
    ch: 'chica',
    s: 'chica',
    m: 'mediana',
    g: 'grande',
    l: 'grande',
    eg: 'extragrande',
    xg: 'extragrande',
    xl: 'extragrande',
  }),
);

/** `Coca-Cola` has the words `coca`, `cola` and `cocacola`. */
function getJoinedWords(name: string): string[] {
  const joinedName = name.replace(/[-'’´]/g, '');
  return joinedName === name ? [] : splitWords(joinedName);
}

export function buildSearchEntry<Product extends SearchableProduct>(
  product: Product,
): SearchEntry<Product> {
  const { name, category, variant } = product;
  const words = splitWords(name);
  const measures = findMeasures(words);
  const terms = new Set([...words, ...getJoinedWords(name), ...measures.map(getMeasureTerm)]);
  const sizeName = variant && SIZE_NAMES.get(variant.size.toLowerCase());
  if (sizeName) terms.add(sizeName);
  return {
    product,
    sortName: variant?.groupName ?? name,
    firstTerm: words.find((word) => !isLinkingWord(word)) ?? '',
    nameTerms: [...terms],
    categoryTerms: splitWords(category).filter((word) => !isLinkingWord(word)),
    hasSize: /\d/.test(name),
    barcodes: product.barcodes ? getAllBarcodes(product) : [],
    sku: product.barcodes ? foldSku(product.sku ?? '') : '',
  };
}
