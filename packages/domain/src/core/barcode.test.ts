import { getBarcodeCandidates, hasValidCheckDigit, normalizeBarcode } from './barcode';

test.each(['042100005264', '0042100005264', '04252614', ' 042100005264\r\n'])(
  '%j normalizes to the 13-digit form',
  (text) => {
    expect(normalizeBarcode(text)).toBe('0042100005264');
  },
);

test('short internal codes keep their leading zeros', () => {
  expect([normalizeBarcode('015'), normalizeBarcode('15')]).toEqual(['015', '15']);
});

test('an EAN-8 stays eight digits', () => {
  expect(normalizeBarcode('96385074')).toBe('96385074');
});

test('eight digits that are both an EAN-8 and a UPC-E give both candidates', () => {
  expect(getBarcodeCandidates('01234565')).toEqual(['01234565', '0012345000065']);
});

test.each([
  ['2000123007502', true],
  ['2000123007503', false],
])('the check digit of %s is valid: %s', (barcode, isValid) => {
  expect(hasValidCheckDigit(barcode)).toBe(isValid);
});
