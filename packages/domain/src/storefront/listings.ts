import { getProductKey } from './orderLink';
import type { PublicPresentation, PublicProduct } from './publicProduct';
import type { PublicPromotion } from './publicPromotion';
import { createCategoryMatcher, createCategoryResolver } from '../catalog/categories';
import { sortByName, sortByText } from '../catalog/productLists';
import { ProductSearchIndex } from '../catalog/search/ProductSearchIndex';
import { getModelId, sortVariants } from '../catalog/variants';
import { groupBy } from '../core/arrays';

export const LISTINGS_PER_PAGE = 30;

/** One thing that a shopper can order. */
export interface Offer extends PublicPresentation {
  product: PublicProduct;
  /** Names the offer outside its listing: `Tenis (Blanco · 24)`. */
  fullName: string;
  isSoldOut: boolean;
}

/** One card of the storefront: a product, or all the variants of a model. */
export interface Listing {
  /** The id of the product or the model. */
  id: string;
  name: string;
  category: string;
  offers: Offer[];
}

/** What ordering a listing takes. Offers are built only for the entries on a page. */
interface CatalogEntry extends Omit<Listing, 'offers'> {
  products: PublicProduct[];
}

export interface ListingCatalog {
  /** By category, then name, with the uncategorized last. */
  entries: CatalogEntry[];
  categories: string[];
  /** The entries that match `query`, best first, each with the variants that match. */
  searchEntries(query: string): CatalogEntry[];
  findOffer(offerId: string): Offer | undefined;
  /** The photos that a shopper may see. */
  photoIds: ReadonlySet<string>;
  promotions: PublicPromotion[];
}

function buildOffers(product: PublicProduct): Offer[] {
  const { variant, presentations, tracksStock, hasStock } = product;
  const needsPresentationLabel = !variant || presentations.length > 1;
  return presentations.map((presentation) => {
    const label = [variant?.color, variant?.size, needsPresentationLabel && presentation.label]
      .filter(Boolean)
      .join(' · ');
    const fullName = `${variant?.groupName ?? product.name} (${label})`;
    return { ...presentation, product, label, fullName, isSoldOut: tracksStock && !hasStock };
  });
}

function buildListing({ products, ...listing }: CatalogEntry): Listing {
  const orderedProducts = products.length > 1 ? sortVariants(products) : products;
  return { ...listing, offers: orderedProducts.flatMap(buildOffers) };
}

function buildEntries(
  products: PublicProduct[],
  resolveCategory: (text: string) => string,
): CatalogEntry[] {
  const models = groupBy(products, getModelId);
  return [...models].map(([id, modelProducts]) => {
    const { name, category, variant } = modelProducts[0] as PublicProduct;
    return {
      id,
      name: variant?.groupName ?? name,
      category: resolveCategory(category),
      products: modelProducts,
    };
  });
}

export function buildListingCatalog(
  publicProducts: Iterable<PublicProduct>,
  promotions: Iterable<PublicPromotion> = [],
): ListingCatalog {
  const products = [...publicProducts];
  const resolveCategory = createCategoryResolver(products);
  const entriesByCategory = groupBy(
    buildEntries(products, resolveCategory),
    (entry) => entry.category,
  );
  const categories = sortByText(
    [...entriesByCategory.keys()].filter(Boolean),
    (category) => category,
  );
  const entries = [...categories, ''].flatMap((category) =>
    sortByName(entriesByCategory.get(category) ?? []),
  );
  // Most page views never search, so the first search builds the index.
  let searchIndex: ProductSearchIndex<PublicProduct> | undefined;
  function searchEntries(query: string): CatalogEntry[] {
    searchIndex ??= new ProductSearchIndex(products);
    return buildEntries(searchIndex.searchProducts(query, entries.length), resolveCategory);
  }
  const productsByKey = groupBy(products, ({ id }) => getProductKey(id));
  const findOffer = (offerId: string) =>
    productsByKey
      .get(getProductKey(offerId))
      ?.flatMap(buildOffers)
      .find((offer) => offer.offerId === offerId);
  const photoIds = new Set(products.flatMap(({ photoId }) => photoId ?? []));
  return { entries, categories, searchEntries, findOffer, photoIds, promotions: [...promotions] };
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

const findEntries = (catalog: ListingCatalog, query: string) =>
  query.trim() ? catalog.searchEntries(query) : catalog.entries;

/** The listing with the variants that match `query`. */
export function findListing(
  catalog: ListingCatalog,
  { id, query }: { id: string; query: string },
): Listing | undefined {
  const entry = findEntries(catalog, query).find((candidate) => candidate.id === id);
  return entry && buildListing(entry);
}

/** A `pageNumber` past the end gives the last page, since a shared link can outlive its products. */
export function getListingPage(catalog: ListingCatalog, filter: ListingFilter): ListingPage {
  const { query, category } = filter;
  const entries = findEntries(catalog, query);
  const matches = category ? entries.filter(createCategoryMatcher(category)) : entries;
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
