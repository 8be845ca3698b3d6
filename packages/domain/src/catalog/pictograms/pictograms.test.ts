import { matchPictogram } from './matchPictogram';
import { PICTOGRAMS } from './pictograms';
import { getProductLetters, getProductPictogram, NO_PICTOGRAM } from './productAppearance';
import svgBodies from './svgBodies.json';

const matchName = (name, category = '') => matchPictogram({ name, category });

test('the shipped SVGs are exactly the pictograms in use', () => {
  expect(Object.keys(svgBodies)).toEqual(PICTOGRAMS.map(({ name }) => name).sort());
});

test('every keyword finds its own pictogram', () => {
  const mismatches = PICTOGRAMS.flatMap(({ name, keywords }) =>
    keywords.filter((keyword) => matchName(keyword, 'Verduras') !== name),
  );

  expect(mismatches).toEqual([]);
});

describe('matchPictogram', () => {
  test.each([
    ['LIMONES', 'lime'],
    ['platano macho', 'banana'],
    ['Leche de chocolate 250 ml', 'glass-of-milk'],
    ['Galletas de chocolate', 'cookie'],
    ['Manzana verde', 'green-apple'],
    ['1 kg de huevo', 'egg'],
    ['Bolsa de hielo', 'ice'],
    ['La Costeña frijoles bayos', 'beans'],
    ['Botín de piel 25 Café', 'womans-boot'],
  ])('%s is %s', (name, expected) => {
    expect(matchName(name)).toBe(expected);
  });

  test.each([
    ['a flavour', 'Gelatina de limón'],
    ['a fruit in a bottle', 'Naranja Crush 600 ml'],
    ['crisps', 'Papas Barcel 45 g'],
    ['a handle', 'Mango para martillo'],
    ['an excluded phrase', 'Agua oxigenada'],
    ['an ambiguous noun', 'Tomate verde'],
    ['a longer word', 'Papaya'],
    ['an English name', 'Banana cream pie'],
    ['no word', '¡!'],
  ])('%s has none: %s', (_description, name) => {
    expect(matchName(name)).toBeUndefined();
  });

  test('a fruit among the ice pops has none', () => {
    expect(matchName('Fresa', 'Paletas')).toBeUndefined();
  });

  test('packed produce has its pictogram in a produce category', () => {
    expect(matchName('Fresa 454 g', 'Frutas')).toBe('strawberry');
  });
});

test.each([
  [null, 'tomato'],
  ['onion', 'onion'],
  [NO_PICTOGRAM, undefined],
  ['from-a-newer-app', 'tomato'],
])('a tomato whose stored pictogram is %s shows %s', (pictogram, expected) => {
  expect(getProductPictogram({ name: 'Jitomate', category: '', pictogram })).toBe(expected);
});

test.each([
  ['PAPAYA', 'Pa'],
  ['"ñame"', 'Ña'],
  ['7 Up', '7'],
  ['🎁', ''],
])('the letters of %s are "%s"', (name, expected) => {
  expect(getProductLetters(name)).toBe(expected);
});
