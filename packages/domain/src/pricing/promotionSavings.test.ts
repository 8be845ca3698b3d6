import { calculatePromotionTotal } from './promotionSavings';

const THREE_FOR_25 = { type: 'bundle', quantityMilli: 3000, priceCents: 2500 };
const TWO_KILOS_FOR_50 = { type: 'bundle', quantityMilli: 2000, priceCents: 5000 };
const NINE_FROM_SIX = { type: 'tier', minQuantityMilli: 6000, unitPriceCents: 900 };
const TAKE_3_PAY_2 = { type: 'multiBuy', takeCount: 3, payCount: 2 };

test.each([
  ['below a bundle', THREE_FOR_25, 1000, 2000, 2000],
  ['one bundle', THREE_FOR_25, 1000, 3000, 2500],
  ['two bundles and a remainder', THREE_FOR_25, 1000, 7000, 6000],
  ['a bundle dearer than its units', THREE_FOR_25, 800, 3000, 2400],
  ['a million units in bundles', THREE_FOR_25, 1000, 999_999_000, 833_332_500],
  ['a weight below a bundle', TWO_KILOS_FOR_50, 2800, 1999, 5597],
  ['a weight above a bundle', TWO_KILOS_FOR_50, 2890, 2350, 6012],
  ['below a tier', NINE_FROM_SIX, 1000, 5000, 5000],
  ['at a tier', NINE_FROM_SIX, 1000, 6000, 5400],
  ['a weight in a tier', NINE_FROM_SIX, 1000, 6125, 5513],
  ['a tier above the price', NINE_FROM_SIX, 800, 6000, 4800],
  ['below a multi-buy', TAKE_3_PAY_2, 1000, 2000, 2000],
  ['two multi-buys and a remainder', TAKE_3_PAY_2, 1000, 8000, 6000],
  ['a weight in a multi-buy', TAKE_3_PAY_2, 1000, 3500, 2500],
  ['a percentage', { type: 'percentage', basisPoints: 1500 }, 2290, 350, 682],
])('%s', (_name, rule, unitPriceCents, quantityMilli, expectedCents) => {
  expect(calculatePromotionTotal({ unitPriceCents, quantityMilli, rule })).toBe(expectedCents);
});
