import { createCategoryMatcher, createCategoryResolver, getCategories } from './categories';

const buildProducts = (...categories) => categories.map((category) => ({ category }));

test('spellings that differ in case, accents or spacing are one category', () => {
  const products = buildProducts('papelería', 'Papelería', 'PAPELERIA', 'Pan  dulce', 'Pan dulce');

  expect(getCategories(products)).toEqual(['Pan dulce', 'Papelería']);
});

test('a category has the spelling of most of its products', () => {
  expect(getCategories(buildProducts('Dvd', 'DVD', 'DVD'))).toEqual(['DVD']);
});

test('archived and uncategorized products add no category', () => {
  expect(getCategories([{ category: 'Bebidas', isArchived: true }, { category: '' }])).toEqual([]);
});

test('a typed category takes the spelling that the catalog has', () => {
  expect(createCategoryResolver(buildProducts('Papelería'))(' PAPELERIA ')).toBe('Papelería');
});

test('a new category keeps its first spelling', () => {
  expect(['Lácteos', 'LACTEOS'].map(createCategoryResolver([]))).toEqual(['Lácteos', 'Lácteos']);
});

test('a category matches its products in any spelling', () => {
  const products = buildProducts('PAPELERIA', 'Papel', '', 'papelería');

  expect(products.filter(createCategoryMatcher('Papelería'))).toEqual(
    buildProducts('PAPELERIA', 'papelería'),
  );
});
