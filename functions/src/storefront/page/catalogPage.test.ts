import { randomUUID } from 'node:crypto';

import { MemoryStore } from '@dev/memory/MemoryStore';
import { addPromotion } from '@dev/memory/promotions';
import {
  applyCatalogChanges,
  buildListingCatalog,
  getOfferId,
  getPresentations,
  LISTINGS_PER_PAGE,
  MAX_VARIANT_COUNT,
} from '@marchante/domain';

import { parsePageQuery } from './pageQuery';
import { buildQuoteResponse } from './quoteResponse';
import { renderShopPage } from './shopPage';

const shop = { slug: 'sol', name: 'El Sol', phoneNumber: '5512345678', businessDate: '2027-01-10' };

let store;
beforeEach(() => {
  store = new MemoryStore();
});

const addProduct = (options) =>
  store.addProduct({ isPublished: true, tracksStock: false, ...options });

function buildCatalog(products = store.getDocuments('products')) {
  const publicProducts = applyCatalogChanges(new Map(), { products, stock: [] });
  return buildListingCatalog(publicProducts.values(), store.getDocuments('promotions'));
}

const renderPage = (parameters = {}, catalog = buildCatalog()) =>
  renderShopPage(shop, catalog, parsePageQuery(parameters));

test('a photo loads lazily', () => {
  const { photoId } = addProduct({ photoId: randomUUID() });

  expect(renderPage()).toContain(`<img loading="lazy" src="?photo=${photoId}"`);
});

test("a product without a photo loads its name's pictogram lazily", () => {
  addProduct({ name: 'Plátano Tabasco' });

  expect(renderPage()).toContain('loading="lazy" src="?pictogram=banana"');
});

test("a card shows today's promotion", () => {
  addPromotion(store, { product: addProduct({ priceCents: 1000 }) });

  expect(renderPage()).toContain('<p class="promotion">3 por $25</p>');
});

test("a model's page offers each variant", () => {
  const model = { groupId: randomUUID(), groupName: 'Tenis', color: '' };
  for (const size of ['22', '23']) addProduct({ variant: { ...model, size } });

  expect(renderPage({ product: model.groupId }).match(/data-name="[^"]+"/g)).toEqual([
    'data-name="Tenis (22)"',
    'data-name="Tenis (23)"',
  ]);
});

test('the first page of the largest models and 200 categories stays under 100 KB', () => {
  const template = addProduct({ photoId: randomUUID() });
  const products = Array.from({ length: 200 }, (_, modelIndex) => {
    const model = { groupId: randomUUID(), groupName: 'Zapatería '.repeat(12), color: 'Café' };
    const category = `${modelIndex} ${'Categoría '.repeat(5)}`;
    const variantCount = modelIndex < LISTINGS_PER_PAGE ? MAX_VARIANT_COUNT : 1;
    return Array.from({ length: variantCount }, (_variant, size) => ({
      ...template,
      id: randomUUID(),
      category,
      variant: { ...model, size: String(size) },
    }));
  }).flat();

  expect(Buffer.byteLength(renderPage({}, buildCatalog(products)))).toBeLessThan(100_000);
});

describe("an order's message", () => {
  function getMessageLines(...products) {
    const lines = products.map((product) => ({
      offerId: getOfferId(product.id, getPresentations(product)[0]),
      quantityMilli: 1000,
    }));
    const query = parsePageQuery({});
    return buildQuoteResponse(lines, { shop, catalog: buildCatalog(), query }).messageLines;
  }

  test('names the open price that its total leaves out', () => {
    const bread = addProduct({ name: 'Pan', priceCents: 500 });
    const cake = addProduct({ name: 'Pastel', isOpenPrice: true });

    expect(getMessageLines(bread, cake).slice(2, 4)).toEqual([
      'Total estimado: $5.00',
      'No incluye lo que tiene precio a consultar: Pastel (Pieza).',
    ]);
  });

  test('says that its total leaves out deposits', () => {
    expect(getMessageLines(addProduct({ depositCents: 1000 }))).toContain(
      'No incluye el importe de los envases.',
    );
  });
});
