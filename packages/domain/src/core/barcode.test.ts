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
  expect(getBarcodeCandidates('01234565').slice(0, 2)).toEqual(['01234565', '0012345000065']);
});

test.each([
  ['2000123007502', true],
  ['2000123007503', false],
])('the check digit of %s is valid: %s', (barcode, isValid) => {
  expect(hasValidCheckDigit(barcode)).toBe(isValid);
});

describe('GS1 codes', () => {
  test.each([
    '07500000001258',
    '0107500000001258',
    '010750000000125817270131',
    '01075000000012581727013110L-23a',
    '\u001d010750000000125810L23\u001d17270131',
    '172701310107500000001258',
    '10L23\u001d0107500000001258',
    '10L23<GS>0107500000001258',
    '(01)07500000001258',
    '(01) 0 7500000 00125 8 (10) L23',
    '(17)270131(01)07500000001258(10)L23',
    ']e00107500000001258',
    ']C1010750000000125817270131',
    ']d2010750000000125810L23\r\n',
    ']E07500000001258',
    ']E3750000000125812',
    ']I107500000001258',
    'https://id.gs1.org/01/07500000001258',
    'https://example.com/p/01/07500000001258/10/L23?17=270131',
    ']Q1https://example.com/01/7500000001258?linkType=gs1:pip',
  ])('%j normalizes to the EAN-13', (text) => {
    expect(normalizeBarcode(text)).toBe('7500000001258');
  });

  test.each([
    ['a UPC-A', '0100042100005264', '0042100005264'],
    ['an EAN-8', '0100000096385074', '96385074'],
    ['a case', '011750000000125510L23', '17500000001255'],
    ["a shop's own code after a prefix", ']C0a-100', 'A-100'],
  ])('%s gives its plain code', (_, text, expectedBarcode) => {
    expect(normalizeBarcode(text)).toBe(expectedBarcode);
  });

  test.each([
    ['a wrong check digit', '0107500000001259'],
    ['a GTIN inside a lot', '10A0107500000001258'],
    ["the GTIN of a pallet's contents", '02075000000012583712'],
    ['a link without a GTIN', 'HTTPS://EXAMPLE.COM/?P=/01/07500000001258'],
  ])('a code with %s stays as it is', (_, text) => {
    expect(normalizeBarcode(text)).toBe(text);
  });
});
