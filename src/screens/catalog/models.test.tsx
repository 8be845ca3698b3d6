import { randomUUID } from 'node:crypto';

import { getDefaultPresentation } from '@marchante/domain';
import { screen } from '@testing-library/react-native';

import { MemoryStore } from '@dev/memory/MemoryStore';
import { fillField, openTab, press, renderApp } from '@test/renderApp';

/** Tenis in three sizes and two colours, two pairs of each at 349.00. Size 24 in black costs 379.00. */
async function openCatalog(getFields = (_name) => ({})) {
  const store = new MemoryStore();
  const groupId = randomUUID();
  for (const color of ['Blanco', 'Negro'])
    for (const size of ['22', '23', '24']) {
      const name = `Tenis ${size} ${color}`;
      store.addProduct({
        name,
        variant: { groupId, groupName: 'Tenis', size, color },
        priceCents: name === 'Tenis 24 Negro' ? 37_900 : 34_900,
        stockMilli: 2000,
        ...getFields(name),
      });
    }
  await renderApp({ store });
  await openTab('Productos');
  return store;
}

const listOfferedNames = (store) =>
  store.getDocuments('products').flatMap(({ name, isArchived }) => (isArchived ? [] : name));

describe('list', () => {
  test('a model is one row, with its options, lowest price and total stock', async () => {
    await openCatalog();

    expect(await screen.findByRole('button', { name: /^Tenis/ })).toHaveTextContent(
      /22 a 24 · Blanco, Negro.*Desde \$349\.00.*12 pzas/,
    );
  });

  test('a query with a colour narrows the row', async () => {
    await openCatalog();
    await fillField(/^Buscar en/, 'tenis blancos');

    expect(screen.getByRole('button', { name: /^Tenis Blanco/ })).toHaveTextContent(/6 pzas/);
  });

  test('an archived model is restored whole', async () => {
    const store = await openCatalog(() => ({ isArchived: true }));
    await press('Archivados');
    await press(/^Tenis/);
    await press('Restaurar producto');

    expect(listOfferedNames(store)).toHaveLength(6);
  });

  test('an archived variant of a model on sale is restored alone', async () => {
    const store = await openCatalog((name) => ({ isArchived: name.includes('22') }));
    await press('Archivados');
    await press(/^Tenis 22 Negro/);
    await press('Restaurar producto');

    expect(listOfferedNames(store)).toHaveLength(5);
  });
});

describe('editor', () => {
  test('a colour is renamed from its chip', async () => {
    const store = await openCatalog();
    await press(/^Tenis/);
    await press('Blanco');
    await fillField('Nombre del color', 'Marfil');
    await press('Listo');
    await press('Guardar');

    expect(listOfferedNames(store)).toEqual(
      ['Marfil', 'Negro'].flatMap((color) => [22, 23, 24].map((size) => `Tenis ${size} ${color}`)),
    );
  });

  async function saveWithoutWhite() {
    const store = await openCatalog();
    await press(/^Tenis/);
    await press('Blanco');
    await press('Quitar color');
    await press('Guardar');
    return store;
  }

  test('asks before archiving variants that have stock', async () => {
    const store = await saveWithoutWhite();

    expect(await screen.findByText(/^Aún tienes 6 pzas de 22 Blanco/)).toBeOnTheScreen();
    expect(listOfferedNames(store)).toHaveLength(6);
  });

  test('archives them once that is confirmed', async () => {
    const store = await saveWithoutWhite();
    await press('Archivar');

    expect(listOfferedNames(store)).toHaveLength(3);
  });

  test("an own price is named, and can take the model's", async () => {
    const store = await openCatalog();
    await press(/^Tenis/);
    expect(await screen.findByText('24 Negro ($379.00)')).toBeOnTheScreen();
    await press('Igualar precio');
    await press('Guardar');

    const prices = store.getDocuments('products').map(getDefaultPresentation);
    expect(new Set(prices.map(({ priceCents }) => priceCents))).toEqual(new Set([34_900]));
  });

  test("a saved variant's stock opens its adjustment", async () => {
    await openCatalog();
    await press(/^Tenis/);
    await press('Existencias de 23 Negro: 2');

    expect(await screen.findByText('Tenis 23 Negro')).toBeOnTheScreen();
  });

  test('a search for one variant leads to its details', async () => {
    await openCatalog();
    await fillField(/^Buscar en/, 'tenis negro 24');
    await press(/^Tenis 24 Negro/);
    await press(/^24 Negro/);

    expect(await screen.findByLabelText('Precio propio')).toHaveDisplayValue('379.00');
  });
});
