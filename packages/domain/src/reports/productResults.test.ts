import { ResultShop } from '@test/resultShop';

import {
  calculateSalesMargin,
  groupResultsByCategory,
  listProductResults,
  upgradeDocument,
} from '..';

let shop;

beforeEach(() => {
  shop = new ResultShop();
});

const listResults = () => listProductResults(shop.getSummaries(), shop.store);

test("a product's margin uses each sale's own cost", () => {
  shop.addSale();
  shop.setCost(shop.milk, 2500);
  shop.addSale();

  expect(listResults().map(calculateSalesMargin)).toEqual([{ profitCents: 1500, percent: 25 }]);
});

test('a product without a cost has no margin', () => {
  shop.addSale({ product: shop.addProduct() });

  expect(listResults().map(calculateSalesMargin)).toEqual([undefined]);
});

test('a product has a margin once its missing cost is entered', () => {
  const product = shop.addProduct({ priceCents: 1000 });
  shop.addSale({ product });
  shop.setCost(product, 600);

  expect(listResults().map(calculateSalesMargin)).toEqual([{ profitCents: 400, percent: 40 }]);
});

test('a summary from format 1 gives sales and no margin', () => {
  const products = { [shop.milk.id]: { baseQuantityMilli: 1000, revenueCents: 3000 } };
  const summary = upgradeDocument('salesSummaries', { hours: { 10: {} }, products });

  const [result] = listProductResults([summary], shop.store);

  expect([result.revenueCents, calculateSalesMargin(result)]).toEqual([3000, undefined]);
});

test('categories join their spellings, and omit uncosted sales from their margin', () => {
  shop.addSale({ product: shop.addProduct({ category: 'Bebidas', costCents: 600 }) });
  shop.addSale({ product: shop.addProduct({ category: 'Bebidas' }) });
  shop.addSale({ product: shop.addProduct({ category: 'BEBIDAS', costCents: 700 }) });
  shop.addSale({ quantityMilli: 2000 });

  expect(groupResultsByCategory(listResults(), shop.store)).toMatchObject([
    { category: null, revenueCents: 6000, costedRevenueCents: 6000, costCents: 4000 },
    { category: 'Bebidas', revenueCents: 3000, costedRevenueCents: 2000, costCents: 1300 },
  ]);
});
