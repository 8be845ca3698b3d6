import { CodeIndex } from './CodeIndex';
import { isRequiredWord, parseQuery, type QueryWord } from './parseQuery';
import { PENALTIES } from './penalties';
import { buildSearchEntry, type SearchableProduct, type SearchEntry } from './searchEntry';
import { addPenalty, Vocabulary, type TermPenalties } from './Vocabulary';
import { getModelId, sortVariants } from '../variants';

export const SEARCH_RESULT_LIMIT = 50;

type Postings<Product> = Map<string, Set<SearchEntry<Product>>>;

function getLowestPenalty(terms: readonly string[], penaltiesByTerm: TermPenalties): number {
  let lowestPenalty = Infinity;
  // These loops run for every candidate, and Hermes has no JIT to remove an iterator's cost.
  for (let index = 0; index < terms.length; index++) {
    const penalty = penaltiesByTerm.get(terms[index] as string);
    if (penalty !== undefined && penalty < lowestPenalty) lowestPenalty = penalty;
  }
  return lowestPenalty;
}

function getWordPenalty(entry: SearchEntry<unknown>, word: QueryWord): number {
  const namePenalty = getLowestPenalty(entry.nameTerms, word.penaltiesByTerm);
  if (namePenalty < PENALTIES.variation && word.missingPenalty === Infinity) return namePenalty;

  let penalty = Math.min(
    namePenalty,
    word.missingPenalty,
    word.isSize && !entry.hasSize ? PENALTIES.missingSize : Infinity,
    word.matchesCategory
      ? getLowestPenalty(entry.categoryTerms, word.penaltiesByTerm) + PENALTIES.category
      : Infinity,
  );
  for (let index = 0; index < word.splits.length; index++) {
    const parts = word.splits[index] as QueryWord[];
    penalty = Math.min(penalty, sumWordPenalties(entry, parts) + PENALTIES.variation);
  }
  return penalty;
}

function sumWordPenalties(entry: SearchEntry<unknown>, words: readonly QueryWord[]): number {
  let penalty = 0;
  for (let index = 0; index < words.length && penalty < Infinity; index++)
    penalty += getWordPenalty(entry, words[index] as QueryWord);
  return penalty;
}

/** A product that matches `word` has one of these terms. The last part of a split is always required. */
const getCandidateTerms = ({ penaltiesByTerm, splits }: QueryWord) => [
  ...penaltiesByTerm.keys(),
  ...splits.flatMap((parts) => [...(parts.at(-1)?.penaltiesByTerm.keys() ?? [])]),
];

/** Returns the products of the `limit` lowest ranks. A model takes one rank, for its best matching variants. */
function selectBestProducts<Product extends SearchableProduct>(
  ranks: Map<SearchEntry<Product>, number>,
  limit: number,
): Product[] {
  const resultRanks: number[] = [];
  const ranksByModel = new Map<string, number>();
  ranks.forEach((rank, { product: { variant } }) => {
    if (variant) addPenalty(ranksByModel, variant.groupId, rank);
    else resultRanks.push(rank);
  });
  const sortedRanks = new Float64Array([...resultRanks, ...ranksByModel.values()]).sort();
  const maxRank = sortedRanks[limit - 1] ?? Infinity;

  const results = new Map<string, { rank: number; sortName: string; products: Product[] }>();
  ranks.forEach((rank, entry) => {
    if (rank > maxRank) return;
    const { product, sortName } = entry;
    if (product.variant && rank !== ranksByModel.get(product.variant.groupId)) return;
    const key = getModelId(product);
    const result = results.get(key);
    if (result) result.products.push(product);
    else results.set(key, { rank, sortName, products: [product] });
  });
  return [...results.values()]
    .sort(
      (first, second) => first.rank - second.rank || (first.sortName < second.sortName ? -1 : 1),
    )
    .slice(0, limit)
    .flatMap(({ products }) => (products.length > 1 ? sortVariants(products) : products));
}

/**
 * Finds products by name, category and code. It ranks only the candidates of the query's rarest word. MiniSearch's
 * BM25 ranking is not used: that scores every match of every word, and can rank a rare typo match above a common
 * exact one.
 */
export class ProductSearchIndex<Product extends SearchableProduct> {
  private readonly entriesById = new Map<string, SearchEntry<Product>>();
  private readonly entriesByNameTerm: Postings<Product> = new Map();
  private readonly entriesByCategoryTerm: Postings<Product> = new Map();
  private readonly vocabulary = new Vocabulary();
  private readonly codeIndex = new CodeIndex<SearchEntry<Product>>();

  constructor(products: Iterable<Product> = []) {
    for (const product of products) this.setProduct(product);
  }

  /** Adds `product`, or replaces the one with its id. */
  setProduct(product: Product): void {
    if (this.entriesById.get(product.id)?.product === product) return;
    this.removeProduct(product.id);
    const entry = buildSearchEntry(product);
    this.entriesById.set(product.id, entry);
    this.codeIndex.addEntry(entry);
    this.addPostings(this.entriesByNameTerm, entry.nameTerms, entry);
    this.addPostings(this.entriesByCategoryTerm, entry.categoryTerms, entry);
  }

  removeProduct(id: string): void {
    const entry = this.entriesById.get(id);
    if (!entry) return;
    this.entriesById.delete(id);
    this.codeIndex.removeEntry(entry);
    this.removePostings(this.entriesByNameTerm, entry.nameTerms, entry);
    this.removePostings(this.entriesByCategoryTerm, entry.categoryTerms, entry);
  }

  /**
   * Returns the products of the best `limit` results, best first. A model is one result: those of its variants
   * that match best, in a row. So `playera roja` gives the red variants, and `playera` gives all of them.
   */
  searchProducts(query: string, limit: number): Product[] {
    const ranks = this.rankByWords(parseQuery(query, this.vocabulary));
    for (const { entry, penalty } of this.codeIndex.findMatches(query))
      addPenalty(ranks, entry, penalty + entry.sortName.length);
    return selectBestProducts(ranks, limit);
  }

  private addPostings(
    postings: Postings<Product>,
    terms: string[],
    entry: SearchEntry<Product>,
  ): void {
    for (const term of terms) {
      const entries = postings.get(term);
      if (entries) {
        entries.add(entry);
      } else {
        postings.set(term, new Set([entry]));
        this.vocabulary.addTerm(term);
      }
    }
  }

  private removePostings(
    postings: Postings<Product>,
    terms: string[],
    entry: SearchEntry<Product>,
  ): void {
    for (const term of terms) {
      const entries = postings.get(term);
      entries?.delete(entry);
      if (entries?.size === 0) postings.delete(term);
      if (!this.entriesByNameTerm.has(term) && !this.entriesByCategoryTerm.has(term))
        this.vocabulary.removeTerm(term);
    }
  }

  private rankByWords(words: QueryWord[]): Map<SearchEntry<Product>, number> {
    const ranks = new Map<SearchEntry<Product>, number>();
    const firstTerms = new Set(words.flatMap(getCandidateTerms));
    for (const entries of this.getRarestCandidates(words))
      entries.forEach((entry) => {
        const penalty = sumWordPenalties(entry, words);
        if (penalty === Infinity) return;
        const positionPenalty = firstTerms.has(entry.firstTerm) ? 0 : PENALTIES.notFirstWord;
        ranks.set(entry, penalty + positionPenalty + entry.sortName.length);
      });
    return ranks;
  }

  private getCandidates(word: QueryWord): Set<SearchEntry<Product>>[] {
    const terms = getCandidateTerms(word);
    const findEntries = (postings: Postings<Product>) =>
      terms.flatMap((term) => postings.get(term) ?? []);
    const nameEntries = findEntries(this.entriesByNameTerm);
    return word.matchesCategory
      ? [...nameEntries, ...findEntries(this.entriesByCategoryTerm)]
      : nameEntries;
  }

  /** The candidates of the required word that has the fewest. */
  private getRarestCandidates(words: QueryWord[]): Set<SearchEntry<Product>>[] {
    const countEntries = (sets: Set<unknown>[]) => sets.reduce((sum, set) => sum + set.size, 0);
    const [rarestCandidates = []] = words
      .filter(isRequiredWord)
      .map((word) => this.getCandidates(word))
      .sort((first, second) => countEntries(first) - countEntries(second));
    return rarestCandidates;
  }
}
