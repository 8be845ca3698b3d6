import { randomUUID } from 'node:crypto';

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
