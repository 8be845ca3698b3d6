import fc from 'fast-check';

import { priceCart } from './priceCart';

const buildBundle = (id, count, priceCents) => ({
  id,
  rule: { type: 'bundle', quantityMilli: count * 1000, priceCents },
});
const buildPercentage = (id, percent) => ({
  id,
  rule: { type: 'percentage', basisPoints: percent * 100 },
});
const buildLine = (unitPriceCents, count, promotions, fields = {}) => ({
  productId: `product ${unitPriceCents}`,
  presentationKind: 'piece',
  factorMilli: 1000,
  unitPriceCents,
  quantityMilli: count * 1000,
  fixedAmountCents: null,
  discount: null,
  promotions,
  ...fields,
});
const priceLines = (lines) => priceCart({ lines, discount: null });
const getLineTotals = (lines) => priceLines(lines).lines.map((line) => line.totalCents);

const THREE_FOR_25 = buildBundle('a', 3, 2500);

describe('a group of several products', () => {
  test('shares a bundle by value', () => {
    const lines = [buildLine(1000, 1, [THREE_FOR_25]), buildLine(2000, 2, [THREE_FOR_25])];
    expect(getLineTotals(lines)).toEqual([500, 2000]);
  });

  test('bundles its most expensive units', () => {
    const lines = [buildLine(900, 1, [THREE_FOR_25]), buildLine(1200, 3, [THREE_FOR_25])];
    expect(getLineTotals(lines)).toEqual([900, 2500]);
  });

  test('leaves out a bundle that would cost more than its units', () => {
    const lines = [buildLine(700, 3, [THREE_FOR_25]), buildLine(1200, 3, [THREE_FOR_25])];
    expect(getLineTotals(lines)).toEqual([2100, 2500]);
  });

  test('gets its cheaper unit free in a multi-buy', () => {
    const promotions = [{ id: 'a', rule: { type: 'multiBuy', takeCount: 2, payCount: 1 } }];
    const lines = [buildLine(3000, 1, promotions), buildLine(1000, 1, promotions)];
    expect(priceLines(lines).totalCents).toBe(3000);
  });

  test('reaches a tier together', () => {
    const promotions = [
      { id: 'a', rule: { type: 'tier', minQuantityMilli: 4000, unitPriceCents: 900 } },
    ];
    const lines = [buildLine(1000, 2, promotions), buildLine(800, 2, promotions)];
    expect(getLineTotals(lines)).toEqual([1800, 1600]);
  });
});

test('half kilos count by weight, together with kilos', () => {
  const promotions = [buildBundle('a', 2, 5000)];
  const lines = [
    buildLine(2800, 1, promotions, { presentationKind: 'kilo' }),
    buildLine(1500, 2, promotions, { presentationKind: 'halfKilo', factorMilli: 500 }),
  ];
  expect(priceLines(lines).totalCents).toBe(5000);
});

describe('of several promotions', () => {
  test('a line gets only the best', () => {
    const line = buildLine(1000, 3, [THREE_FOR_25, buildPercentage('b', 10)]);
    expect(priceLines([line]).lines[0]).toMatchObject({
      promotion: THREE_FOR_25,
      discounts: [{ source: 'promotion', amountCents: 500 }],
    });
  });

  test("a product's own better one does not cost the other products their category's", () => {
    const category = buildPercentage('a', 10);
    const lines = [
      buildLine(10_000, 1, [category, buildPercentage('b', 15)]),
      buildLine(9000, 1, [category]),
    ];
    expect(getLineTotals(lines)).toEqual([8500, 8100]);
  });

  test('a line drops its own promotion when it completes a better bundle', () => {
    const lines = [
      buildLine(1000, 1, [THREE_FOR_25, buildPercentage('b', 10)]),
      buildLine(1100, 2, [THREE_FOR_25]),
    ];
    expect(priceLines(lines).totalCents).toBe(2500);
  });

  test('a large group still takes its bundles, and its remainder keeps its own', () => {
    const lines = Array.from({ length: 31 }, (_, index) =>
      buildLine(1000, 1, [THREE_FOR_25, buildPercentage('b', 10)], { productId: `${index}` }),
    );
    expect(priceLines(lines).totalCents).toBe(25_900);
  });
});

test("a cashier's discount applies to the promoted price", () => {
  const discount = { type: 'percent', basisPoints: 1000 };
  expect(priceLines([buildLine(1000, 3, [THREE_FOR_25], { discount })]).totalCents).toBe(2250);
});

describe('for any cart', () => {
  const count = (min, max) => fc.integer({ min, max });
  const rule = fc.oneof(
    fc.record({
      type: fc.constant('bundle'),
      quantityMilli: count(1, 8).map((halves) => halves * 500),
      priceCents: count(1, 5000),
    }),
    fc.record({
      type: fc.constant('tier'),
      minQuantityMilli: count(1, 6000),
      unitPriceCents: count(1, 1500),
    }),
    count(2, 4).map((takeCount) => ({ type: 'multiBuy', takeCount, payCount: takeCount - 1 })),
    fc.record({ type: fc.constant('percentage'), basisPoints: count(1, 4000) }),
  );
  const discount = fc.oneof(
    fc.constant(null),
    fc.record({ type: fc.constant('percent'), basisPoints: count(1, 10_000) }),
    fc.record({ type: fc.constant('amount'), amountCents: count(1, 3000) }),
  );
  const buildCarts = (maxLineCount) =>
    fc.array(rule, { minLength: 1, maxLength: 3 }).chain((rules) => {
      const line = fc
        .record({
          unitPriceCents: fc.constantFrom(0, 799, 1000, 1001, 2290),
          quantityMilli: fc.oneof(count(1, 5000), fc.constantFrom(1000, 2000, 3000)),
          promotions: fc.subarray(rules.map((value, index) => ({ id: `${index}`, rule: value }))),
          discount,
        })
        .map((fields) => buildLine(fields.unitPriceCents, 1, [], fields));
      const lines = fc.array(line, { minLength: 1, maxLength: maxLineCount, size: 'max' });
      return fc.record({ lines, discount });
    });
  const assertProperty = (...parameters) => fc.assert(fc.property(...parameters), { seed: 1 });
  const keepPromotions = (lines, getPromotions) =>
    lines.map((line, index) => ({ ...line, promotions: getPromotions(line, index) }));
  const getTotal = (cart) => priceCart(cart).totalCents;

  test('a promotion never raises the total', () => {
    assertProperty(buildCarts(14), (cart) => {
      const lines = keepPromotions(cart.lines, () => []);
      expect(getTotal(cart)).toBeLessThanOrEqual(getTotal({ ...cart, lines }));
    });
  });

  test('no line is negative', () => {
    assertProperty(buildCarts(14), ({ lines }) => {
      expect(Math.min(...getLineTotals(lines))).toBeGreaterThanOrEqual(0);
    });
  });

  test('the total does not depend on the order of the scans', () => {
    const cartsInTwoOrders = buildCarts(14).chain((cart) =>
      fc.tuple(
        fc.constant(cart),
        fc.shuffledSubarray(cart.lines, { minLength: cart.lines.length }),
      ),
    );
    assertProperty(cartsInTwoOrders, ([cart, lines]) => {
      expect(getTotal({ ...cart, lines })).toBe(getTotal(cart));
    });
  });

  test('the chosen promotions alone give the same lines, as the server needs', () => {
    assertProperty(buildCarts(14), (cart) => {
      const lines = keepPromotions(priceCart(cart).lines, ({ promotion }) =>
        promotion ? [promotion] : [],
      );
      expect(getLineTotals(lines)).toEqual(getLineTotals(cart.lines));
    });
  });

  test('no other choice of one promotion for each line is cheaper', () => {
    assertProperty(buildCarts(5), fc.array(fc.nat(), { minLength: 5 }), (cart, picks) => {
      const lines = cart.lines.map((line) => ({ ...line, discount: null }));
      const otherLines = keepPromotions(lines, ({ promotions }, index) =>
        promotions.length > 0 ? [promotions[picks[index] % promotions.length]] : [],
      );
      expect(priceLines(lines).totalCents).toBeLessThanOrEqual(priceLines(otherLines).totalCents);
    });
  });
});
