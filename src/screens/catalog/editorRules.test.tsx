import { getPresentations } from '@marchante/domain';
import { screen } from '@testing-library/react-native';

import { MemoryStore } from '@dev/memory/MemoryStore';
import { fillField, openTab, press, renderApp } from '@test/renderApp';

/** Tortillas at 32.00 a kilo, 16.00 a half kilo, and 300.00 a box of 10 kg. */
async function openCatalog() {
  const store = new MemoryStore();
  store.addProduct({
    name: 'Tortillas',
    category: 'Tortillería',
    baseUnit: 'kg',
    priceCents: 3200,
    otherPresentations: [
      { kind: 'halfKilo', label: 'Medio kilo', factorMilli: 500, priceCents: 1600 },
      { kind: 'box', label: 'Caja', factorMilli: 10_000, priceCents: 30_000 },
    ],
  });
  await renderApp({ store });
  await openTab('Productos');
  return store;
}

test('the half kilo follows the kilo as it is typed, and the box keeps its own price', async () => {
  const store = await openCatalog();
  await press(/^Tortillas/);
  // At 30.00 the box is in proportion for one keystroke.
  for (const text of ['', '3', '30', '300', '50']) await fillField('Precio por kilo', text);
  await press('Guardar');

  const presentations = getPresentations(store.getDocuments('products')[0]);
  expect(presentations.map(({ priceCents }) => priceCents)).toEqual([5000, 2500, 30_000]);
});

test('a typed category takes the spelling that the catalog has', async () => {
  const store = await openCatalog();
  await press('Producto');
  await fillField('Nombre', 'Totopos');
  await fillField('Categoría', 'TORTILLERIA');
  await fillField('Precio por pieza', '20');
  await press('Guardar');

  expect(store.getDocuments('products').map(({ category }) => category)).toEqual([
    'Tortillería',
    'Tortillería',
  ]);
});

test("another product's name is pointed out", async () => {
  await openCatalog();
  await press('Producto');
  await fillField('Nombre', ' TORTILLAS');

  expect(screen.getByText('Ya tienes un producto con este nombre.')).toBeOnTheScreen();
});

test("another presentation's name is pointed out", async () => {
  await openCatalog();
  await press(/^Tortillas/);
  await press('Medio kilo');

  expect(screen.getByText('Ya hay otra presentación con este nombre.')).toBeOnTheScreen();
});
