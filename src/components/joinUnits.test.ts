import { joinUnits } from './joinUnits';

test.each([
  ['Refresco de cola 600 ml', 'Refresco de cola 600\u00A0ml'],
  ['Leche 1 L, Arroz 900 g', 'Leche 1\u00A0L, Arroz 900\u00A0g'],
  ['¿Sumar 1.250 kg?', '¿Sumar 1.250\u00A0kg?'],
  ['24 pcs left', '24\u00A0pcs left'],
])('joins the number and the unit in %s', (text, expected) => {
  expect(joinUnits(text)).toBe(expected);
});

test('keeps the space before a word that only starts like a unit', () => {
  expect(joinUnits('12 galletas y 2 lápices')).toBe('12 galletas y 2 lápices');
});
