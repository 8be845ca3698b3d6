import {
  findListing,
  getListingPage,
  groupBy,
  type ListingCatalog,
  type ListingPage,
} from '@marchante/domain';

import { html, type Markup } from './html';
import { renderIcon } from './icons';
import { renderEmptyState } from './layout';
import { renderListingCard } from './listingCard';
import { renderListingDetail } from './listingDetail';
import { MESSAGES } from './messages';
import { renderOrderPanel } from './orderPanel';
import { createPageContext, type PageContext, type Shop } from './pageContext';
import { buildLink, getLinkParameters, MAX_SEARCH_LENGTH, type PageQuery } from './pageQuery';
import { renderShopFrame } from './shopFrame';

/** Bounds the page's size. The search finds the products of any further category. */
const MAX_CATEGORY_LINK_COUNT = 100;

/** A search covers every category, and choosing a category clears the search. */
function renderFilters({ categories }: ListingCatalog, query: PageQuery): Markup {
  const messages = MESSAGES[query.lang];
  const keptParameters = getLinkParameters(query, { q: '', category: '' }).map(
    ([name, value]) => html`<input type="hidden" name="${name}" value="${value}" />`,
  );
  const chips = ['', ...categories.slice(0, MAX_CATEGORY_LINK_COUNT)].map(
    (category) =>
      html`<a
        href="${buildLink(query, { category, q: '' })}"
        aria-current="${String(category === query.category && !query.q)}"
        >${category || messages.all}</a
      >`,
  );
  return html`<div class="filters">
    <form role="search" class="column">
      <label class="search">
        ${renderIcon('magnify')}
        <input
          type="search"
          name="q"
          value="${query.q}"
          maxlength="${MAX_SEARCH_LENGTH}"
          placeholder="${messages.search}"
          aria-label="${messages.search}"
        />
      </label>
      ${keptParameters}
    </form>
    ${
      categories.length > 0 &&
      html`<nav class="chips column" aria-label="${messages.categories}">${chips}</nav>`
    }
  </div>`;
}

function renderPager({ pageNumber, pageCount }: ListingPage, query: PageQuery): Markup {
  const messages = MESSAGES[query.lang];
  const renderPageLink = (page: number, label: string) =>
    page >= 1 && page <= pageCount
      ? html`<a class="button" href="${buildLink(query, { page })}">${label}</a>`
      : html`<span class="button" aria-disabled="true">${label}</span>`;
  return html`<nav class="pager" aria-label="${messages.pages}">
    ${renderPageLink(pageNumber - 1, messages.previous)}
    <span>${messages.pagePosition(pageNumber, pageCount)}</span>
    ${renderPageLink(pageNumber + 1, messages.next)}
  </nav>`;
}

function renderListings(catalog: ListingCatalog, context: PageContext): Markup {
  const { query, messages } = context;
  if (catalog.entries.length === 0) return renderEmptyState('storefront-outline', messages.empty);

  const page = getListingPage(catalog, {
    query: query.q,
    category: query.category,
    pageNumber: query.page,
  });
  if (page.matchCount === 0) {
    const link = buildLink(query, { q: '', category: '' });
    const action = html`<a class="button" href="${link}">${messages.showAll}</a>`;
    return renderEmptyState('magnify', messages.noResults, action);
  }

  const sections = [...groupBy(page.listings, (listing) => listing.category)].map(
    ([category, listings]) =>
      html`<section>
        ${catalog.categories.length > 0 && html`<h2>${category || messages.uncategorized}</h2>`}
        <div class="listings">
          ${listings.map((listing) => renderListingCard(listing, context))}
        </div>
      </section>`,
  );
  return html`${query.q && html`<p class="hint">${messages.productCount(page.matchCount)}</p>`}
  ${sections} ${page.pageCount > 1 && renderPager(page, query)}`;
}

/** A shared link can outlive its product, and then shows the catalog. */
export function renderShopPage(shop: Shop, catalog: ListingCatalog, query: PageQuery): string {
  const { slug, phoneNumber } = shop;
  const context = createPageContext(shop, catalog, query);
  const listing = query.product && findListing(catalog, { id: query.product, query: query.q });
  const content = listing
    ? html`<main class="column narrow">${renderListingDetail(listing, context)}</main>`
    : html`${catalog.entries.length > 0 && renderFilters(catalog, query)}
        <main class="column">${renderListings(catalog, context)}</main>`;
  const bottomBar = phoneNumber ? renderOrderPanel({ slug, phoneNumber }, context.messages) : null;
  return renderShopFrame(shop, query, { content, bottomBar });
}
