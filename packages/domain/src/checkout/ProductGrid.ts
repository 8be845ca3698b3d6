import { getProductChoices, type ProductChoice } from './productChoices';
import { createCategoryMatcher, getCategories } from '../catalog/categories';
import { sortByName, sortFirstByName } from '../catalog/productLists';
import { getModelId } from '../catalog/variants';
import { getNameKey } from '../core/text';
import type { StoreDocument } from '../documents/types';

type Product = StoreDocument<'products'>;

/** What fixes the tiles' positions for one day. */
export interface GridRanking {
  /** From `rankBestSellers`. */
  bestSellerKeys: readonly string[];
  rankedAtMs: number;
}

const compareByAge = (first: Product, second: Product) =>
  first.createdAtMs - second.createdAtMs || (first.name < second.name ? -1 : 1);

/** Each category in one spelling, in the order of its first featured tile, and otherwise by name. */
function sortCategories(tiles: readonly Product[], featured: readonly Product[]): string[] {
  const featuredKeys = [...new Set(featured.map((product) => product.category))].map(getNameKey);
  const getRank = (category: string) => {
    const index = featuredKeys.indexOf(getNameKey(category));
    return index < 0 ? featuredKeys.length : index;
  };
  return getCategories(tiles).sort((first, second) => getRank(first) - getRank(second));
}

/**
 * The order of Checkout's tiles: favourites, best sellers, the rest by name, and last the products created
 * since the ranking, so that a new product moves no other tile. A model's oldest variant represents it.
 */
export class ProductGrid {
  readonly categories: string[];
  readonly hasBestSellers: boolean;
  readonly isEmpty: boolean;
  private readonly variantsByGroupId = new Map<string, Product[]>();
  private readonly featured: Product[];
  private readonly unranked: Product[] = [];
  private readonly added: Product[] = [];

  constructor(products: readonly Product[], ranking: GridRanking | null) {
    const ranks = new Map(ranking?.bestSellerKeys.map((key, index) => [key, index]));
    const rankedAtMs = ranking?.rankedAtMs ?? Infinity;
    const featured: Product[] = [];
    const tiles = this.collapseModels(products);
    for (const product of tiles) {
      if (product.isFavorite || ranks.has(getModelId(product))) featured.push(product);
      else if (product.createdAtMs > rankedAtMs) this.added.push(product);
      else this.unranked.push(product);
    }

    const getRank = (product: Product) => ranks.get(getModelId(product)) ?? ranks.size;
    this.featured = sortByName(featured).sort(
      (first, second) =>
        Number(second.isFavorite) - Number(first.isFavorite) || getRank(first) - getRank(second),
    );
    this.added.sort(compareByAge);
    this.isEmpty = tiles.length === 0;
    this.hasBestSellers = ranks.size > 0;
    this.categories = sortCategories(tiles, this.featured);
  }

  /** The first `count` tiles of `category`, or of the whole catalog for null. It sorts only what those need. */
  getChoices(category: string | null, count: number): ProductChoice[] {
    const selectCategory = (products: Product[]) =>
      category === null ? products : products.filter(createCategoryMatcher(category));
    let tiles = selectCategory(this.featured);
    if (tiles.length < count)
      tiles = tiles.concat(sortFirstByName(selectCategory(this.unranked), count - tiles.length));
    if (tiles.length < count) tiles = tiles.concat(selectCategory(this.added));
    return getProductChoices(
      tiles
        .slice(0, count)
        .flatMap((product) => this.variantsByGroupId.get(getModelId(product)) ?? product),
    );
  }

  /** Returns one unarchived product for each tile, and fills `variantsByGroupId`. */
  private collapseModels(products: readonly Product[]): Product[] {
    const tiles: Product[] = [];
    for (const product of products) {
      if (product.isArchived) continue;
      if (!product.variant) tiles.push(product);
      else {
        const { groupId } = product.variant;
        const variants = this.variantsByGroupId.get(groupId) ?? [];
        this.variantsByGroupId.set(groupId, [...variants, product]);
      }
    }
    for (const variants of this.variantsByGroupId.values())
      tiles.push(...variants.sort(compareByAge).slice(0, 1));
    return tiles;
  }
}
