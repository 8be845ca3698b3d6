import { parseScaleLabel } from '..';

const LAYOUT = { prefixLength: 2, valueLength: 5, valueType: 'weight' };

test('reads the item code and the value', () => {
  expect(parseScaleLabel('2000123007502', LAYOUT)).toEqual({
    itemCode: 123,
    valueType: 'weight',
    value: 750,
  });
});

test('reads a four-digit prefix', () => {
  expect(parseScaleLabel('2000123007502', { ...LAYOUT, prefixLength: 4 }).itemCode).toBe(123);
});

test('reads the prefix 02 after the camera dropped its zero', () => {
  expect(parseScaleLabel('200123007508', LAYOUT)).toMatchObject({ itemCode: 123, value: 750 });
});

test.each([
  ['a wrong check digit', '2000123007503'],
  ["a manufacturer's barcode", '7501055300075'],
  ['letters', 'ABC123'],
])('ignores %s', (_, text) => {
  expect(parseScaleLabel(text, LAYOUT)).toBeUndefined();
});
