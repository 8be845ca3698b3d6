import { ProductSearchIndex } from './ProductSearchIndex';

function createIndex(names) {
  const index = new ProductSearchIndex();
  for (const name of names) index.setName(name, name);
  return index;
}

const searchNames = (names, query, limit = 50) => createIndex(names).search(query, limit);

test.each(['platano', 'PLÁTANO'])('%s matches names with and without accents', (query) => {
  expect(searchNames(['Plátano', 'PLATANO', 'Papaya'], query).sort()).toEqual([
    'PLATANO',
    'Plátano',
  ]);
});

test('ignores word order', () => {
  const names = ['Leche fresca entera 1 L', 'Leche deslactosada 1 L'];

  expect(searchNames(names, 'entera leche')).toEqual(['Leche fresca entera 1 L']);
});

test('ranks every exact match above any typo match', () => {
  const hams = ['Jamón de pavo', 'Torta de pierna con queso, aguacate y jamón serrano'];

  expect(searchNames(['Jabón', ...hams], 'jamón')).toEqual([...hams, 'Jabón']);
});

test.each([
  ['substitution', 'refrezco'],
  ['deletion', 'refreco'],
  ['insertion', 'refressco'],
  ['transposition', 'refersco'],
  ['first letter', 'tefresco'],
])('forgives one typo: %s', (_, query) => {
  expect(searchNames(['Refresco de cola', 'Arroz'], query)).toEqual(['Refresco de cola']);
});

test('does not forgive two typos in a word', () => {
  expect(searchNames(['Refresco'], 'rafrezco')).toEqual([]);
});

test('does not treat another number as a typo', () => {
  expect(searchNames(['Agua 1500 ml', 'Agua 1000 ml'], 'agua 1500')).toEqual(['Agua 1500 ml']);
});

test('matches a size typed without its space', () => {
  expect(searchNames(['Agua 600 ml', 'Agua 1 L'], '600ml')).toEqual(['Agua 600 ml']);
});

test('matches a hyphenated name typed as one word', () => {
  expect(searchNames(['Coca-Cola 2 L'], 'cocacola')).toEqual(['Coca-Cola 2 L']);
});

test('ranks a match of the first word above a match of a later word', () => {
  expect(searchNames(['Dulce de leche', 'Leche entera de vaca'], 'lech')).toEqual([
    'Leche entera de vaca',
    'Dulce de leche',
  ]);
});

test('returns the best matches up to the limit', () => {
  expect(searchNames(['Panela', 'Pan dulce', 'Pan'], 'pan', 2)).toEqual(['Pan', 'Pan dulce']);
});

test('a query without words matches nothing', () => {
  expect(searchNames(['Arroz'], ' ¿? ')).toEqual([]);
});

test('a renamed product matches only its new name', () => {
  const index = new ProductSearchIndex();
  index.setName('id', 'Arroz');
  index.setName('id', 'Frijol');

  expect([index.search('arroz', 50), index.search('frijol', 50)]).toEqual([[], ['id']]);
});
