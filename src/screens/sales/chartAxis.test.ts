import { formatAxisAmount, getAxisTicks } from './chartAxis';

test.each([
  [[0], ['$0', '$1']],
  [
    [173_000, 20_000],
    ['$0', '$500', '$1k', '$1.5k', '$2k'],
  ],
  [
    [25_000, -4000],
    ['−$100', '$0', '$100', '$200', '$300'],
  ],
  [[300_000_000], ['$0', '$1M', '$2M', '$3M']],
])('the axis for %j centavos is %j', (valuesCents, expectedLabels) => {
  expect(getAxisTicks(valuesCents).map(formatAxisAmount)).toEqual(expectedLabels);
});
