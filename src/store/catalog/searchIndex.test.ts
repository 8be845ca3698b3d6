import { MemoryStore } from '@dev/memory/MemoryStore';
import { MemoryServer } from '@test/MemoryServer';
import { TestPhone } from '@test/TestPhone';
import { waitUntil } from '@test/waitUntil';

import { createSearchIndex } from './searchIndex';

let phone;
afterEach(() => phone.close());

async function openSearch(store) {
  phone = await new TestPhone(new MemoryServer(store)).signIn();
  const search = phone.workspace.getSingleton(createSearchIndex);
  const searchNames = (query) =>
    search
      .getValue()
      .searchProducts(query, 50)
      .map(({ name }) => name);
  return { search, searchNames };
}

function createLargeStore() {
  const store = new MemoryStore();
  for (let index = 0; index < 250; index++) store.addProduct({ name: `Arroz ${index}` });
  store.addProduct({ name: 'Plátano macho' });
  return store;
}

const updateDetails = (product, details) =>
  phone.workspace.submit('product.update', product.id, { details, presentations: {}, cost: null });

test('gives results before the index is complete', async () => {
  const { search, searchNames } = await openSearch(createLargeStore());

  expect(searchNames('macho platano')).toEqual(['Plátano macho']);
  expect(search.getValue().isIndexComplete).toBe(false);
});

test('tolerates a typo once the slices are indexed', async () => {
  const { search, searchNames } = await openSearch(createLargeStore());
  await waitUntil(() => search.getValue().isIndexComplete);

  expect(searchNames('platamo')).toEqual(['Plátano macho']);
});

test('follows a rename', async () => {
  const store = new MemoryStore();
  const product = store.addProduct({ name: 'Arroz' });
  const { searchNames } = await openSearch(store);

  await updateDetails(product, { name: 'Frijol' });

  expect([searchNames('arroz'), searchNames('frijol')]).toEqual([[], ['Frijol']]);
});

test('omits an archived product', async () => {
  const store = new MemoryStore();
  const product = store.addProduct({ name: 'Arroz' });
  const { searchNames } = await openSearch(store);

  await updateDetails(product, { isArchived: true });

  expect(searchNames('arroz')).toEqual([]);
});

test('puts an exact barcode match first', async () => {
  const store = new MemoryStore();
  store.addProduct({ name: 'Pilas 15 piezas' });
  store.addProduct({ name: 'Piña', barcodes: ['15'] });
  const { searchNames } = await openSearch(store);

  expect(searchNames('15')).toEqual(['Piña', 'Pilas 15 piezas']);
});

test('a sale does not update the index', async () => {
  const store = new MemoryStore();
  const product = store.addProduct({ name: 'Arroz' });
  const { search } = await openSearch(store);
  const state = search.getValue();

  store.addSale({ shiftId: store.openShift(), lines: [{ product }] });
  await phone.sync();

  expect(search.getValue()).toBe(state);
});
