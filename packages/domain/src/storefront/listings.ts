import type { PublicPresentation, PublicProduct } from './publicProduct';
import { sortByName, sortByText } from '../catalog/productLists';
import { sortVariants } from '../catalog/variants';
import { groupBy } from '../core/arrays';
import { foldText } from '../core/text';
import { filterByWords } from '../core/wordFilter';

export const LISTINGS_PER_PAGE = 30;

/** One thing that a shopper can order. */
export interface Offer extends PublicPresentation {
  id: string;
  isSoldOut: boolean;
}

/** One card of the storefront: a product, or all the variants of a model. */
export interface Listing {
  name: string;
  category: string;
  offers: Offer[];
}

/** What finding and ordering a listing takes. Offers are built only for the entries on a page. */
interface CatalogEntry extends Omit<Listing, 'offers'> {
  products: PublicProduct[];
  searchText: string;
}

export interface ListingCatalog {
  /** By category, then name, with the uncategorized last. */
  entries: CatalogEntry[];
  categories: string[];
}

function buildOffers(product: PublicProduct): Offer[] {
  const { variant, presentations, tracksStock, hasStock } = product;
  const needsPresentationLabel = !variant || presentations.length > 1;
  return presentations.map((presentation, index) => ({
    ...presentation,
    id: `${product.id}_${index}`,
    label: [variant?.color, variant?.size, needsPresentationLabel && presentation.label]
      .filter(Boolean)
      .join(' · '),
    isSoldOut: tracksStock && !hasStock,
  }));
}

function buildListing({ name, category, products }: CatalogEntry): Listing {
  const orderedProducts = products.length > 1 ? sortVariants(products) : products;
  return { name, category, offers: orderedProducts.flatMap(buildOffers) };
}

function buildEntry(products: PublicProduct[]): CatalogEntry {
  const { name, category, variant } = products[0] as PublicProduct;
  let text = category;
  for (const product of products) text += ` ${product.name}`;
  return { name: variant?.groupName ?? name, category, products, searchText: foldText(text) };
}

export function buildListingCatalog(products: Iterable<PublicProduct>): ListingCatalog {
  const models = groupBy(products, (product) => product.variant?.groupId ?? product.id);
  const entriesByCategory = groupBy(
    [...models.values()].map(buildEntry),
    (entry) => entry.category,
  );
  const categories = sortByText(
    [...entriesByCategory.keys()].filter(Boolean),
    (category) => category,
  );
  const entries = [...categories, ''].flatMap((category) =>
    sortByName(entriesByCategory.get(category) ?? []),
  );
  return { entries, categories };
}

export interface ListingFilter {
  query: string;
  /** Empty for every category. */
  category: string;
  /** From 1. */
  pageNumber: number;
}

export interface ListingPage {
  listings: Listing[];
  matchCount: number;
  pageNumber: number;
  pageCount: number;
}

/** A `pageNumber` past the end gives the last page, since a shared link can outlive its products. */
export function getListingPage(catalog: ListingCatalog, filter: ListingFilter): ListingPage {
  const { query, category } = filter;
  const entries = category
    ? catalog.entries.filter((entry) => entry.category === category)
    : catalog.entries;
  const matches = filterByWords(entries, query);
  const pageCount = Math.max(Math.ceil(matches.length / LISTINGS_PER_PAGE), 1);
  const pageNumber = Math.min(filter.pageNumber, pageCount);
  const startIndex = (pageNumber - 1) * LISTINGS_PER_PAGE;
  return {
    listings: matches.slice(startIndex, startIndex + LISTINGS_PER_PAGE).map(buildListing),
    matchCount: matches.length,
    pageNumber,
    pageCount,
  };
}
