import type { PublicPresentation, PublicProduct } from './publicProduct';
import { sortByText } from '../catalog/productLists';
import { sortVariants } from '../catalog/variants';
import { groupBy } from '../core/arrays';
import { matchesQuery } from '../core/text';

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
  searchText: string;
}

export interface ListingCatalog {
  /** By category, then name, with the uncategorized last. */
  listings: Listing[];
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

function buildListing(products: PublicProduct[]): Listing {
  const [{ name, category, variant }] = products as [PublicProduct];
  return {
    name: variant?.groupName ?? name,
    category,
    offers: (variant ? sortVariants(products) : products).flatMap(buildOffers),
    searchText: [category, ...products.map((product) => product.name)].join(' '),
  };
}

export function buildListingCatalog(products: Iterable<PublicProduct>): ListingCatalog {
  const groups = groupBy(products, (product) => product.variant?.groupId ?? product.id);
  const listings = sortByText(
    [...groups.values()].map(buildListing),
    ({ category, name }) => `${category || '\uffff'}\n${name}`,
  );
  const categories = [...new Set(listings.map((listing) => listing.category))].filter(Boolean);
  return { listings, categories };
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
  const matches = catalog.listings.filter(
    (listing) =>
      (!category || listing.category === category) &&
      (!query || matchesQuery(listing.searchText, query)),
  );
  const pageCount = Math.max(Math.ceil(matches.length / LISTINGS_PER_PAGE), 1);
  const pageNumber = Math.min(filter.pageNumber, pageCount);
  const startIndex = (pageNumber - 1) * LISTINGS_PER_PAGE;
  return {
    listings: matches.slice(startIndex, startIndex + LISTINGS_PER_PAGE),
    matchCount: matches.length,
    pageNumber,
    pageCount,
  };
}
