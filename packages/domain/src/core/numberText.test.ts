import { formatMoney, formatQuantity, parseMoney, parseQuantity } from './numberText';

test.each([
  ['19', 1900],
  ['19.5', 1950],
  [' $ 1,234.50 ', 123_450],
  ['12,50', 1250],
  ['1,250', 125_000],
  ['.5', 50],
  ['19.', 1900],
  ['19.500', 1950],
  ['-2', -200],
])('parseMoney reads %j as %i centavos', (text, expectedCents) => {
  expect(parseMoney(text)).toBe(expectedCents);
});

test.each(['', '.', '$', 'abc', '1.2.3', '19.999', '1e3', '12,34,56'])(
  'parseMoney refuses %j',
  (text) => {
    expect(parseMoney(text)).toBeUndefined();
  },
);

test.each([
  ['48', 48_000],
  ['0.750', 750],
  ['0,750', 750],
  ['1,5', 1500],
])('parseQuantity reads %j as %i thousandths', (text, expectedMilli) => {
  expect(parseQuantity(text)).toBe(expectedMilli);
});

test('parseQuantity refuses 1,250, which could be 1.25 or 1250', () => {
  expect(parseQuantity('1,250')).toBeUndefined();
});

test.each([
  [0, '$0.00'],
  [123_456_789, '$1,234,567.89'],
  [-1000, '−$10.00'],
])('formatMoney shows %i as %s', (cents, expectedText) => {
  expect(formatMoney(cents)).toBe(expectedText);
});

test.each([
  [750, 'kg', '0.750'],
  [1_200_000, 'piece', '1,200'],
  [-2000, 'piece', '−2'],
])('formatQuantity shows %i %s as %s', (milli, unit, expectedText) => {
  expect(formatQuantity(milli, unit)).toBe(expectedText);
});
