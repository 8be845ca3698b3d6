import { randomUUID } from 'node:crypto';

import { createPurchasingFixture } from '@test/purchasingFixture';

import {
  buildPriceUpdates,
  getPresentations,
  isBelowCost,
  listProductsSoldAtLoss,
  proposeMarginPrices,
  proposePercentagePrices,
  roundProposedPrice,
} from '..';

const MILK = { priceCents: 2850, costCents: 2400 };
const HALF_KILO = { kind: 'halfKilo', factorMilli: 500, priceCents: 1425 };
const BOX = { kind: 'box', factorMilli: 12_000, priceCents: 32_400 };

const propose = (shop) => proposeMarginPrices([shop.getProduct()], shop.store);
const roundPrices = (proposals, stepCents = 50) =>
  proposals.map((proposal) => roundProposedPrice(proposal, stepCents));

function setPrice(shop, priceCents, presentationIndex = 0) {
  const presentationId = getPresentations(shop.getProduct())[presentationIndex].id;
  const changes = buildPriceUpdates(
    [{ productId: shop.productId, presentationId, priceCents }],
    shop.store,
  );
  shop.store.applyItem('productBatch.create', randomUUID(), { changes });
}

describe('after a delivery', () => {
  test.each([
    [2850, 2400, 3100, 3700],
    [12_400, 8800, 9400, 13_250],
    [2200, 1700, 1800, 2350],
  ])(
    'a price of %d whose cost rose from %d to %d becomes %d',
    (priceCents, costCents, newCostCents, expectedCents) => {
      const shop = createPurchasingFixture({ priceCents, costCents });
      shop.receive(10, newCostCents);

      expect(roundPrices(propose(shop))).toEqual([expectedCents]);
    },
  );

  test.each([
    [100, 3700],
    [500, 4000],
  ])('a step of %d rounds 36.81 up to %d', (stepCents, expectedCents) => {
    const shop = createPurchasingFixture(MILK);
    shop.receive(10, 3100);

    expect(roundPrices(propose(shop), stepCents)).toEqual([expectedCents]);
  });

  test.each([2400, 2000, 0])('a cost of %d proposes nothing', (costCents) => {
    const shop = createPurchasingFixture(MILK);
    shop.receive(10, costCents);

    expect(propose(shop)).toEqual([]);
  });

  test('a price that has followed is not proposed again', () => {
    const shop = createPurchasingFixture(MILK);
    shop.receive(10, 3100);
    setPrice(shop, 3700);

    expect(propose(shop)).toEqual([]);
  });

  test('a second rise starts from the cost before a skipped one', () => {
    const shop = createPurchasingFixture(MILK);
    shop.receive(10, 3100);
    shop.receive(10, 3200);

    expect(propose(shop)).toMatchObject([{ rise: { fromCents: 2400, toCents: 3200 } }]);
  });

  test('a second rise starts from the cost that the price has followed', () => {
    const shop = createPurchasingFixture(MILK);
    shop.receive(10, 3100);
    setPrice(shop, 3700);
    shop.receive(10, 3200);

    expect(propose(shop)).toMatchObject([{ rise: { fromCents: 3100, toCents: 3200 } }]);
  });

  test('a reversed rise proposes nothing', () => {
    const shop = createPurchasingFixture(MILK);
    shop.reverse(shop.receive(10, 3100));

    expect(propose(shop)).toEqual([]);
  });

  test('a box with its own price keeps its own margin', () => {
    const shop = createPurchasingFixture({ ...MILK, otherPresentations: [BOX] });
    shop.receive(10, 3100);

    expect(roundPrices(propose(shop))).toEqual([3700, 41_850]);
  });

  test('a first cost above the price gets a margin of 20%', () => {
    const shop = createPurchasingFixture({ ...MILK, costCents: undefined });
    shop.receive(10, 3200);

    expect(propose(shop)).toMatchObject([{ targetCents: 4000, isFallback: true }]);
  });

  test('an open price is unchanged', () => {
    const shop = createPurchasingFixture({ ...MILK, isOpenPrice: true });
    shop.receive(10, 3100);

    expect(propose(shop)).toEqual([]);
  });
});

describe('a new price', () => {
  const getPrices = (shop) => getPresentations(shop.getProduct()).map((each) => each.priceCents);
  const createShop = () =>
    createPurchasingFixture({ ...MILK, baseUnit: 'kg', otherPresentations: [HALF_KILO, BOX] });

  test('of the kilo moves the half kilo and not the box', () => {
    const shop = createShop();
    setPrice(shop, 3700);

    expect(getPrices(shop)).toEqual([3700, 1850, 32_400]);
  });

  test('of the box moves nothing else', () => {
    const shop = createShop();
    setPrice(shop, 40_000, 2);

    expect(getPrices(shop)).toEqual([2850, 1425, 40_000]);
  });
});

test.each([
  [1000, 50, 3150],
  [1000, 1, 3135],
  [-1000, 50, 2600],
  [-1000, 500, 2850],
])('%d basis points on 28.50, in steps of %d, give %d', (basisPoints, stepCents, expectedCents) => {
  const shop = createPurchasingFixture(MILK);
  const proposals = proposePercentagePrices([shop.getProduct()], basisPoints, shop.store);

  expect(roundPrices(proposals, stepCents)).toEqual([expectedCents]);
});

describe('products sold at a loss', () => {
  const countLosses = (shop) => listProductsSoldAtLoss([shop.getProduct()], shop.store).length;

  test('include milk at 28.50 that arrived at 31.00, though its average is lower', () => {
    const shop = createPurchasingFixture(MILK);
    shop.receive(1, 3100);

    expect(countLosses(shop)).toBe(1);
  });

  test.each([
    ['a box below cost', { otherPresentations: [{ ...BOX, priceCents: 28_000 }] }, 1],
    ['a price equal to its cost', { priceCents: 2400 }, 0],
    ['an unknown cost', { costCents: undefined }, 0],
    ['an archived product', { priceCents: 100, isArchived: true }, 0],
  ])('count %s correctly', (_name, productOptions, expectedCount) => {
    expect(countLosses(createPurchasingFixture({ ...MILK, ...productOptions }))).toBe(
      expectedCount,
    );
  });
});

test.each([
  [28_799, true],
  [28_800, false],
])('12 pieces that cost 24.00 are below cost at %d: %s', (priceCents, expected) => {
  const shop = createPurchasingFixture(MILK);

  expect(isBelowCost(shop.getProduct(), { priceCents, factorMilli: 12_000 }, shop.store)).toBe(
    expected,
  );
});
