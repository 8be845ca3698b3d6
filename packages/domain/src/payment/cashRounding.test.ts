import { calculateCashTotal } from './cashRounding';

test.each([
  [3828, 50, 'down', 3800],
  [3878, 50, 'down', 3850],
  [3850, 50, 'down', 3850],
  [3899, 100, 'down', 3800],
  [3824, 50, 'nearest', 3800],
  [3825, 50, 'nearest', 3850],
  [3850, 100, 'nearest', 3900],
  [28, 50, 'down', 0],
  [3828, 1, 'down', 3828],
  [3828, 0, 'nearest', 3828],
])('%i centavos to a step of %i, %s, is %i', (totalCents, stepCents, direction, expected) => {
  expect(calculateCashTotal({ totalCents, stepCents, direction })).toBe(expected);
});
