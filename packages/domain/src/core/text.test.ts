import { parseWellFormedJson } from './text';

const roundTrip = (value) => parseWellFormedJson(JSON.stringify(value));

describe('parseWellFormedJson', () => {
  test.each([
    ['a lone high surrogate', 'Pan \uD83D', 'Pan \uFFFD'],
    ['a lone low surrogate', '\uDE00 Pan', '\uFFFD Pan'],
    ['a reversed pair', '\uDE00\uD83D', '\uFFFD\uFFFD'],
    ['a lone surrogate before a pair', '\uD83D😀', '\uFFFD😀'],
  ])('replaces %s', (_name, text, expected) => {
    expect(roundTrip(text)).toBe(expected);
  });

  test('replaces a lone surrogate in a nested value', () => {
    expect(roundTrip({ lines: [{ name: '\uD83D' }] })).toEqual({ lines: [{ name: '\uFFFD' }] });
  });

  test('keeps well-formed values', () => {
    const value = { name: 'Piña 🍍', note: '\\ud83d', priceCents: 100, cost: null };
    expect(roundTrip(value)).toEqual(value);
  });
});
