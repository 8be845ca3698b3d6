import { randomUUID } from 'node:crypto';

import { MemoryStore } from '@dev/memory/MemoryStore';

import { rankBestSellers } from './bestSellers';
import { ProductGrid } from './ProductGrid';
import { DAY_MS } from '../core/time';

let store, shiftId;
beforeEach(() => {
  store = new MemoryStore();
  shiftId = store.openShift();
});

const addProduct = (name, fields = {}, createdAtMs = Date.now() - 30 * DAY_MS) =>
  store.addProduct({ name, ...fields }, { createdAtMs });

function addModel(groupName, sizes) {
  const groupId = randomUUID();
  return sizes.map((size) =>
    addProduct(`${groupName} ${size}`, { variant: { groupId, groupName, size, color: '' } }),
  );
}

function sellProduct(product, saleCount, { quantityMilli = 1000, createdAtMs = Date.now() } = {}) {
  for (let count = 0; count < saleCount; count++)
    store.addSale({ shiftId, lines: [{ product, quantityMilli }] }, { createdAtMs });
}

const buildRanking = () => ({
  bestSellerKeys: rankBestSellers(store, Date.now()),
  rankedAtMs: Date.now(),
});
const buildGrid = (ranking = buildRanking()) =>
  new ProductGrid(store.getDocuments('products'), ranking);
const listNames = (grid, category = null, count = 50) =>
  grid.getChoices(category, count).map(({ name }) => name);

describe('the order of the tiles', () => {
  test('is favourites, best sellers, and the rest by name', () => {
    ['Papa', 'Ajo'].forEach((name) => addProduct(name));
    sellProduct(addProduct('Cebolla'), 1);
    sellProduct(addProduct('Jitomate'), 2);
    addProduct('Sandía', { isFavorite: true });

    expect(listNames(buildGrid())).toEqual(['Sandía', 'Jitomate', 'Cebolla', 'Ajo', 'Papa']);
  });

  test('counts how often a product sells, not how much of it', () => {
    sellProduct(addProduct('Bolillo'), 1, { quantityMilli: 50_000 });
    sellProduct(addProduct('Chile', { baseUnit: 'kg' }), 2, { quantityMilli: 100 });

    expect(listNames(buildGrid())).toEqual(['Chile', 'Bolillo']);
  });

  test('ignores sales older than two weeks', () => {
    addProduct('Ajo');
    sellProduct(addProduct('Mango'), 3, { createdAtMs: Date.now() - 15 * DAY_MS });

    expect(listNames(buildGrid())).toEqual(['Ajo', 'Mango']);
  });

  test('puts a product that was created after the ranking last', () => {
    addProduct('Papa');
    const ranking = buildRanking();
    addProduct('Aguacate', {}, ranking.rankedAtMs + 1);

    expect(listNames(buildGrid(ranking))).toEqual(['Papa', 'Aguacate']);
  });

  test('is the same on a short page as on a long one', () => {
    for (const initial of 'QZAMB') for (const number of [10, 9]) addProduct(`${initial} ${number}`);
    const grid = buildGrid();

    expect(listNames(grid, null, 5)).toEqual(listNames(grid).slice(0, 5));
  });
});

describe('a model', () => {
  test('is one tile with all its variants', () => {
    addModel('Tenis', ['25', '26', '27']);

    expect(buildGrid().getChoices(null, 1)).toMatchObject([
      { name: 'Tenis', products: { length: 3 } },
    ]);
  });

  test('ranks by the sales of all its variants', () => {
    sellProduct(addProduct('Calcetín'), 2);
    addModel('Tenis', ['25', '26', '27']).forEach((variant) => sellProduct(variant, 1));

    expect(listNames(buildGrid())).toEqual(['Tenis', 'Calcetín']);
  });
});

describe('the categories', () => {
  test("start with the best seller's", () => {
    addProduct('Ancho', { category: 'Chiles' });
    addProduct('Mango', { category: 'Frutas' });
    sellProduct(addProduct('Papa', { category: 'Verduras' }), 1);

    expect(buildGrid().categories).toEqual(['Verduras', 'Chiles', 'Frutas']);
  });

  test('hold their products in any spelling', () => {
    addProduct('Lápiz', { category: 'Papelería' });
    addProduct('Goma', { category: 'PAPELERIA' });
    addProduct('Mango', { category: 'Frutas' });

    expect(listNames(buildGrid(), 'Papelería')).toEqual(['Goma', 'Lápiz']);
  });
});

test('an archived product has no tile', () => {
  addProduct('Papa', { isArchived: true, isFavorite: true });

  expect(buildGrid().isEmpty).toBe(true);
});
