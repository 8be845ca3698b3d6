import { randomUUID } from 'node:crypto';

import { MemoryStore } from '@dev/memory/MemoryStore';

import { buildListingCatalog, getListingPage, LISTINGS_PER_PAGE } from './listings';
import { applyCatalogChanges } from './publicProduct';
import { buildSlug, isSlug } from './slug';

function buildPublicProducts(productOptions) {
  const store = new MemoryStore();
  for (const options of productOptions) store.addProduct({ isPublished: true, ...options });
  const changes = { products: store.getDocuments('products'), stock: store.getDocuments('stock') };
  return { ...changes, publicProducts: applyCatalogChanges(new Map(), changes) };
}

const buildCatalog = (productOptions) =>
  buildListingCatalog(buildPublicProducts(productOptions).publicProducts.values());

const getPage = (catalog, filter = {}) =>
  getListingPage(catalog, { query: '', category: '', pageNumber: 1, ...filter });

const getNames = ({ listings }) => listings.map((listing) => listing.name);

test.each([
  ['Abarrotes "La Güera"', 'abarrotes-la-guera'],
  ["  Toño's 24/7 ", 'tonos-24-7'],
  ['🍎🍐', 'tienda'],
  [`${'a'.repeat(39)} b`, 'a'.repeat(39)],
])('the store name %j gives the slug %j', (name, expectedSlug) => {
  expect(buildSlug(name)).toBe(expectedSlug);
});

test.each(['', '..', 'a/b', '__name__', 'favicon.ico'])('%j is not a slug', (text) => {
  expect(isSlug(text)).toBe(false);
});

describe('publication', () => {
  test('changes only the listed products', () => {
    const store = new MemoryStore({ plan: 'free' });
    const [first] = [store.addProduct(), store.addProduct()];
    const productIds = [first.id, randomUUID()];
    store.applyItem('publication.update', store.storeId, { productIds, isPublished: true });

    expect(store.getDocuments('products').map((product) => product.isPublished)).toEqual([
      true,
      false,
    ]);
  });

  test('is rejected for a cashier', () => {
    const store = new MemoryStore();
    const payload = { productIds: [store.addProduct().id], isPublished: true };
    const authorId = store.addMember('cashier');

    expect(store.tryItem('publication.update', store.storeId, payload, { authorId })).toBe(
      'permission_denied',
    );
  });
});

describe('public products', () => {
  test('hold no cost, barcode or stock figure', () => {
    const { publicProducts } = buildPublicProducts([
      { name: 'Arroz', costCents: 777, stockMilli: 48_000, barcodes: ['7501000000012'] },
    ]);

    expect([...publicProducts.values()]).toEqual([
      {
        id: expect.any(String),
        name: 'Arroz',
        category: '',
        variant: null,
        pictogram: null,
        photoId: null,
        presentations: [
          {
            offerId: expect.any(String),
            label: 'Pieza',
            kind: 'piece',
            factorMilli: 1000,
            priceCents: 1000,
          },
        ],
        hasDeposit: false,
        tracksStock: true,
        hasStock: true,
      },
    ]);
  });

  test.each([{ isPublished: false }, { isArchived: true }, { isDeleted: true }])(
    'lose a product that changes to %j',
    (fields) => {
      const { publicProducts, products } = buildPublicProducts([{}]);
      const changes = { products: [{ ...products[0], ...fields }], stock: [] };

      expect(applyCatalogChanges(publicProducts, changes).size).toBe(0);
    },
  );

  test('stay in stock through an edit that carries no stock', () => {
    const { publicProducts, products } = buildPublicProducts([{ stockMilli: 1000 }]);
    const changed = applyCatalogChanges(publicProducts, { products, stock: [] });

    expect(changed.get(products[0].id).hasStock).toBe(true);
  });
});

describe('listings', () => {
  test.each([
    [{ stockMilli: 1 }, false],
    [{ stockMilli: 0 }, true],
    [{ stockMilli: -2000 }, true],
    [{ tracksStock: false }, false],
  ])('a product with %j has isSoldOut %s', (options, isSoldOut) => {
    expect(getPage(buildCatalog([options])).listings[0].offers[0].isSoldOut).toBe(isSoldOut);
  });

  test('the variants of a model share one listing, from the smallest size', () => {
    const model = { groupId: randomUUID(), groupName: 'Tenis', color: 'Blanco' };
    const catalog = buildCatalog(['24', '9'].map((size) => ({ variant: { ...model, size } })));

    expect(getPage(catalog).listings).toMatchObject([
      { name: 'Tenis', offers: [{ label: 'Blanco · 9' }, { label: 'Blanco · 24' }] },
    ]);
  });

  const catalog = buildCatalog([
    { name: 'Bolsa' },
    { name: 'Plátano macho', category: 'Frutas' },
    { name: 'Refresco', category: 'Bebidas' },
  ]);

  test('are ordered by category, with the uncategorized last', () => {
    expect(getNames(getPage(catalog))).toEqual(['Refresco', 'Plátano macho', 'Bolsa']);
  });

  test('categories that differ only in case are one', () => {
    const mixedCatalog = buildCatalog([
      { name: 'Agua', category: 'Bebidas' },
      { name: 'Jugo', category: 'bebidas' },
      { name: 'Refresco', category: 'Bebidas' },
    ]);

    expect(getNames(getPage(mixedCatalog))).toEqual(['Agua', 'Jugo', 'Refresco']);
  });

  test('a search matches the category', () => {
    expect(getNames(getPage(catalog, { query: 'frutas' }))).toEqual(['Plátano macho']);
  });

  test('a search ignores accents and word order', () => {
    expect(getNames(getPage(catalog, { query: 'MACHO platano' }))).toEqual(['Plátano macho']);
  });

  test('a search matches the same queries as checkout', () => {
    expect(getNames(getPage(catalog, { query: 'refrezcos' }))).toEqual(['Refresco']);
  });

  test('a search for a colour offers only its variants', () => {
    const model = { groupId: randomUUID(), groupName: 'Playera', size: '' };
    const modelCatalog = buildCatalog(
      ['Rojo', 'Azul'].map((color) => ({ name: `Playera ${color}`, variant: { ...model, color } })),
    );

    expect(getPage(modelCatalog, { query: 'playera roja' }).listings).toMatchObject([
      { name: 'Playera', offers: [{ label: 'Rojo' }] },
    ]);
  });

  test('a category shows only its listings', () => {
    expect(getNames(getPage(catalog, { category: 'Bebidas' }))).toEqual(['Refresco']);
  });

  test('a page number past the end gives the last page', () => {
    const largeCatalog = buildCatalog(Array(LISTINGS_PER_PAGE + 1).fill({}));

    expect(getPage(largeCatalog, { pageNumber: 9 })).toMatchObject({
      pageNumber: 2,
      listings: [{}],
    });
  });
});
