import { findTrailingBarcode, isTypedBarcode, splitMultiplier } from './entryText';
import { getQuantityReadings } from './typedQuantity';

test.each([
  ['5*', 5, ''],
  ['12 * coca', 12, 'coca'],
  ['5*7501055300075', 5, '7501055300075'],
  ['0*coca', undefined, '0*coca'],
  ['7501055300075', undefined, '7501055300075'],
])('splitMultiplier reads %s as %s × "%s"', (text, multiplier, rest) => {
  expect(splitMultiplier(text)).toEqual({ multiplier, rest });
});

test.each([
  ['agua 6007501055300075', '7501055300075'],
  ['agua 57501055300075', '7501055300075'],
  ['lec7501055300075', '7501055300075'],
  ['agua 600042100005264', '0042100005264'],
  ['17501055300072', '17501055300072'],
  ['agua 600', undefined],
])('findTrailingBarcode finds in "%s" the code %s', (text, barcode) => {
  expect(findTrailingBarcode(text)).toBe(barcode);
});

test.each([
  ['7 501000 111206', true],
  ['1800', false],
  ['Tornillo 123456', false],
])('isTypedBarcode("%s") is %s', (text, isBarcode) => {
  expect(isTypedBarcode(text)).toBe(isBarcode);
});

test.each([
  ['750', 'kg', ['750 as g', '750000 as kg']],
  ['25', 'kg', ['25000 as kg', '25 as g']],
  ['2', 'kg', ['2000 as kg']],
  ['750.', 'kg', ['750000 as kg']],
  ['500', 'l', ['500 as ml', '500000 as L']],
  ['100', 'm', ['100000 as m', '1000 as cm']],
  ['', 'kg', []],
])('getQuantityReadings reads "%s" on the %s keypad as %j', (text, unit, expected) => {
  expect(
    getQuantityReadings(text, unit).map(
      ({ quantityMilli, symbol }) => `${quantityMilli} as ${symbol}`,
    ),
  ).toEqual(expected);
});

test.each([']d2010750000000125817270131', 'https://id.gs1.org/01/07500000001258'])(
  'the GS1 code %s in the search field is one whole barcode',
  (text) => {
    expect([findTrailingBarcode(text), isTypedBarcode(text)]).toEqual([text, true]);
  },
);
