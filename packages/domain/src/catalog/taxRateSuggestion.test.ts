import { suggestTaxRate } from './taxRateSuggestion';

test.each([
  ['Tenis escolar 24', '', 'iva16'],
  ['CIGARROS rojos', '', 'iva16'],
  ['Frijoles refritos', '', 'iva0'],
  ['Periódico', '', 'exempt'],
])('suggests from the name %s', (name, category, expected) => {
  expect(suggestTaxRate({ name, category })).toBe(expected);
});

test('suggests from the category when the name is a brand', () => {
  expect(suggestTaxRate({ name: 'Marca X 600 ml', category: 'Bebidas' })).toBe('iva16');
});

test("the name's first word outranks the category", () => {
  expect(suggestTaxRate({ name: 'Chicles de menta', category: 'Dulces' })).toBe('iva16');
});

test("the category outranks the name's later words", () => {
  expect(suggestTaxRate({ name: 'Brillo limón', category: 'Limpieza' })).toBe('iva16');
});

test('suggests nothing without a clue', () => {
  expect(suggestTaxRate({ name: 'Varios', category: '' })).toBeNull();
});
