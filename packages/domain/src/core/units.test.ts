import fc from 'fast-check';

import {
  allocateCents,
  calculateBaseQuantity,
  calculateLineTotal,
  calculateQuantityForAmount,
  sumCents,
  toCents,
} from './units';

test.each([
  [2290, 350, 802],
  [3000, 750, 2250],
  [1, 500, 1],
  [1, 499, 0],
  [1, -500, -1],
  [99_999_999, 999_999_999, 99_999_998_900_000],
])(
  '%i centavos × %i thousandths is %i centavos',
  (unitPriceCents, quantityMilli, expectedCents) => {
    expect(calculateLineTotal({ unitPriceCents, quantityMilli })).toBe(expectedCents);
  },
);

test('a box of 24 is 24 base units', () => {
  expect(calculateBaseQuantity({ quantityMilli: 1000, factorMilli: 24_000 })).toBe(24_000);
});

test('20 pesos at 130.00 a kilo is 0.154 kg', () => {
  expect(calculateQuantityForAmount({ amountCents: 2000, unitPriceCents: 13_000 })).toBe(154);
});

test('a fraction of a centavo is refused', () => {
  expect(() => toCents(10.5)).toThrow('Cents must be an integer, got 10.5');
});

test('allocated shares add up to the total', () => {
  const weights = fc.array(fc.integer({ min: 1, max: 1_000_000 }), { minLength: 1, maxLength: 20 });
  fc.assert(
    fc.property(
      fc.nat(10_000_000),
      weights,
      (totalCents, lineWeights) => sumCents(allocateCents(totalCents, lineWeights)) === totalCents,
    ),
    { seed: 1 },
  );
});
