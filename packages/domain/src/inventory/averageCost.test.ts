import { calculateAverageCost, getPricingCost } from '..';

test.each([
  ['5 at 15.00 and 5 at 20.00', [5000, 1500, 5000, 2000], 1750],
  ['no earlier cost', [5000, null, 5000, 2000], 2000],
  ['no stock', [0, 1500, 5000, 2000], 2000],
  ['a stock of -3 and 12 at 8.00', [-3000, 1500, 12_000, 800], 800],
  ['a free delivery', [9000, 1000, 1000, 0], 900],
  ['an earlier cost of 0', [1000, 0, 1000, 1000], 500],
  ['0.350 kg at 22.90 and 18.400 kg at 15.22', [350, 2290, 18_400, 1522], 1536],
  ['half a centavo after a cheaper delivery', [1000, 101, 1000, 100], 101],
  ['the largest values', [999_999_999, 99_999_999, 999_999_999, 99_999_996], 99_999_998],
])(
  'the average cost with %s',
  (_name, [stockMilli, costCents, receivedMilli, receivedCostCents], expectedCents) => {
    expect(calculateAverageCost({ stockMilli, costCents, receivedMilli, receivedCostCents })).toBe(
      expectedCents,
    );
  },
);

test.each([
  ['a last purchase above the average', { costCents: 2600, purchase: { costCents: 3100 } }, 3100],
  ['an average above the last purchase', { costCents: 2600, purchase: { costCents: 2000 } }, 2600],
  ['a typed cost', { costCents: 2600 }, 2600],
])('a price must cover %s', (_name, cost, expectedCents) => {
  expect(getPricingCost(cost)).toBe(expectedCents);
});
