import { getTimeOptions, ResultShop } from '@test/resultShop';

import { DAY_MS, findUnsoldStock, upgradeDocument } from '..';

const SALE_MS = getTimeOptions('10:00').createdAtMs;

let shop;

beforeEach(() => {
  shop = new ResultShop();
});

const findAfterDays = (dayCount, recentSummaries) =>
  findUnsoldStock(
    {
      products: shop.store.getDocuments('products'),
      nowMs: SALE_MS + dayCount * DAY_MS,
      recentSummaries,
    },
    shop.store,
  );
const countAfterDays = (...parameters) => findAfterDays(...parameters).products.length;

test('stock is unsold from 60 days after its last sale', () => {
  shop.addSale();

  expect([countAfterDays(59), countAfterDays(60)]).toEqual([0, 1]);
});

test('stock that never sold counts from its creation, ten days earlier', () => {
  expect([countAfterDays(49), countAfterDays(50)]).toEqual([0, 1]);
});

test('it is valued at cost', () => {
  expect(findAfterDays(60).valueCents).toBe(40_000);
});

test('a product that is sold out is not listed', () => {
  shop.addSale({ quantityMilli: 20_000 });

  expect(countAfterDays(90)).toBe(0);
});

test('a delivery to an empty shelf restarts the time', () => {
  shop.addSale({ quantityMilli: 20_000 });
  shop.receiveGoods({}, { createdAtMs: SALE_MS + 80 * DAY_MS });

  expect(countAfterDays(90)).toBe(0);
});

test('a count keeps the time of the last sale', () => {
  shop.addSale();
  shop.countStock(18_000);

  expect(findAfterDays(60).products).toMatchObject([{ unsoldSinceMs: SALE_MS }]);
});

describe('stock from format 1', () => {
  beforeEach(() => {
    const { schemaVersion: _, ...stock } = shop.store.getDocument('stock', shop.milk.id);
    shop.store.setDocument('stock', shop.milk.id, upgradeDocument('stock', stock));
  });

  test('waits for the summaries', () => {
    expect(findAfterDays(90)).toMatchObject({ products: [], needsSummaries: true });
  });

  test('is unsold unless a summary has it', () => {
    const summary = { products: { [shop.milk.id]: { baseQuantityMilli: 1000 } } };

    expect([countAfterDays(90, []), countAfterDays(90, [summary])]).toEqual([1, 0]);
  });

  test('needs no summaries once sales have been dated for 60 days', () => {
    shop.addSale({ product: shop.addProduct(), quantityMilli: 20_000 });

    expect(findAfterDays(60)).toMatchObject({ valueCents: 40_000, needsSummaries: false });
  });
});
