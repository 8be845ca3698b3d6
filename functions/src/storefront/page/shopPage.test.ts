import { buildListingCatalog } from '@marchante/domain';

import { parsePageQuery } from './pageQuery';
import { renderShopPage } from './shopPage';

const shop = {
  slug: 'la-esquina',
  name: 'La Esquina',
  phoneNumber: '5512345678',
  businessDate: '2027-01-10',
};
const MARKUP_TEXT = '"><img src=x>';

function buildCatalog(text, listingCount = 1) {
  const presentations = [{ label: text, priceCents: 1900, kind: 'piece', offerId: 'a' }];
  const product = { name: text, category: text, variant: null, presentations, tracksStock: false };
  return buildListingCatalog(
    Array.from({ length: listingCount }, (_, index) => ({ ...product, id: String(index) })),
  );
}

const getLinks = (page) => [...page.matchAll(/href="([^"]*)"/g)].map((match) => match[1]);

test('the store name, the catalog and the search stay text', () => {
  const query = parsePageQuery({ q: MARKUP_TEXT, preview: MARKUP_TEXT });
  const page = renderShopPage({ ...shop, name: MARKUP_TEXT }, buildCatalog(MARKUP_TEXT), query);

  expect(page).toContain('<h3>&#34;&#62;&#60;img src=x&#62;</h3>');
  expect(page).not.toContain('<img src=x');
});

test('every link but WhatsApp is a query string that keeps the theme', () => {
  const page = renderShopPage(shop, buildCatalog('Pan', 70), parsePageQuery({ theme: 'dark' }));
  const links = getLinks(page).filter((link) => !link.startsWith('https://wa.me/525512345678?'));

  expect(links).toContain('?page=2&#38;theme=dark');
  expect(links.filter((link) => !/^\?.*theme=dark/.test(link))).toEqual([]);
});

test('a store without a phone number offers no order', () => {
  const page = renderShopPage(
    { ...shop, phoneNumber: null },
    buildCatalog('Pan'),
    parsePageQuery({}),
  );

  expect(page).not.toContain('wa.me');
});

test.each([{ page: '-1' }, { page: 'x' }, { q: ['a', 'b'] }, { theme: 'blue' }, { lang: 'fr' }])(
  'the invalid query %j gives the default page',
  (parameters) => {
    expect(parsePageQuery(parameters)).toEqual(parsePageQuery({}));
  },
);
