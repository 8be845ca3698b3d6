import { randomUUID } from 'node:crypto';

import { MAX_LIST_PRICE_EDIT_COUNT } from '@marchante/domain';
import { waitFor } from '@testing-library/react-native';

import { MemoryStore } from '@dev/memory/MemoryStore';
import { fillField, openMenuEntry, press, renderApp } from '@test/renderApp';

async function openPriceList(drinkCount = 1) {
  const store = new MemoryStore();
  store.addProduct({ name: 'Arroz', category: 'Abarrotes', priceCents: 3000 });
  for (let index = 0; index < drinkCount; index++)
    store.addProduct({ name: `Refresco ${index}`, category: 'Bebidas', priceCents: 2000 });
  store.applyItem('priceList.create', randomUUID(), { name: 'Mayoreo' });
  await renderApp({ store });
  await openMenuEntry(/Listas de precios/);
  await press(/Mayoreo/);
  return store;
}

const getListPrices = (store) =>
  store.getDocuments('listPrices').flatMap((listPrice) => Object.values(listPrice.pricesCents));

async function setRicePrice() {
  await press(/Arroz/);
  await fillField('Pieza', '27.50');
  await press('Guardar');
}

test('one product gets its own price', async () => {
  const store = await openPriceList();
  await setRicePrice();

  await waitFor(() => expect(getListPrices(store)).toEqual([2750]));
});

test('a percentage covers a category that is larger than one item', async () => {
  const drinkCount = MAX_LIST_PRICE_EDIT_COUNT + 1;
  const store = await openPriceList(drinkCount);
  await press('Aplicar porcentaje');
  await press(/^Categoría/);
  await press('Bebidas');
  await fillField('Porcentaje', '10');
  await press(`Aplicar a ${drinkCount} productos`);

  await waitFor(() => expect(getListPrices(store)).toEqual(Array(drinkCount).fill(1800)));
});

test('deleting a list deletes its prices', async () => {
  const store = await openPriceList();
  await setRicePrice();
  await press('Editar lista');
  await press('Eliminar lista');
  await press('Eliminar');

  await waitFor(() =>
    expect([store.getDocuments('priceLists'), getListPrices(store)]).toEqual([[], []]),
  );
});
