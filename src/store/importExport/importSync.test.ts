import { buildProductPayload } from '@dev/memory/payloads';
import { setUpImportStore } from '@test/importFixture';
import { cacheServerDocuments, getDisplayedStock, submitSale } from '@test/phoneActions';
import { TestPhone } from '@test/TestPhone';

const { fixture, importFile } = setUpImportStore();

const FILE = [
  'Código,SKU,Nombre,Talla,Precio,Costo,Existencia',
  '7501000000012,,Atún,,19.50,14,24',
  ',A1,Sal,,9.00,,5',
  ',,Bota,22,650.00,400,2',
].join('\n');

const findProduct = (documents, name) =>
  documents.getDocuments('products').find((product) => product.name === name);

describe('when two phones import one file offline', () => {
  let store, first, second;

  beforeEach(async () => {
    ({ store, phone: first } = fixture);
    second = await new TestPhone(fixture.server).signIn();
    for (const phone of [first, second]) {
      phone.setConnected(false);
      await importFile(FILE, { phone });
    }
  });

  afterEach(() => second.close());

  async function syncInOrder(...phones) {
    for (const phone of phones) {
      phone.setConnected(true);
      await phone.sync();
    }
  }

  const getTuna = (phone) => findProduct(phone.workspace.documents, 'Atún');
  const getStockMilli = () => store.getDocument('stock', getTuna(first).id).quantityMilli;

  test('each product exists once', async () => {
    await syncInOrder(first, second);
    expect(store.getDocuments('products')).toHaveLength(3);
  });

  test('the starting stock is added once', async () => {
    await syncInOrder(first, second);
    expect(getStockMilli()).toBe(24_000);
  });

  test('the starting stock is one movement', async () => {
    await syncInOrder(first, second);
    expect(store.getDocuments('stockMovements')).toHaveLength(1);
  });

  test('nothing stays in the second outbox', async () => {
    await syncInOrder(first, second);
    expect(second.workspace.getPendingItems()).toEqual([]);
  });

  test('the second phone shows the stock once while its import is still queued', async () => {
    await syncInOrder(first);
    await cacheServerDocuments(second, 'stock');
    expect(getDisplayedStock(second, getTuna(second))).toBe(24_000);
  });

  test('the sales of both phones count against one stock', async () => {
    for (const phone of [first, second])
      await submitSale(phone, { lines: [{ product: getTuna(phone) }] });
    await syncInOrder(first, second);
    expect(getStockMilli()).toBe(22_000);
  });

  test('a sale on the second phone needs no review', async () => {
    await submitSale(second, { lines: [{ product: getTuna(second) }] });
    await syncInOrder(first, second);
    expect(store.getDocuments('reviewFlags')).toEqual([]);
  });

  test('the cost version ids, which cashiers read, do not follow from the cost', () => {
    expect(getTuna(first).costVersionId).not.toBe(getTuna(second).costVersionId);
  });

  test('a sale on the second phone keeps its cost', async () => {
    await submitSale(second, { lines: [{ product: getTuna(second) }] });
    await syncInOrder(first, second);
    expect(store.getDocuments('saleCosts')).toMatchObject([{ lineCostsCents: [1400] }]);
  });

  test('an edit on the first phone survives the second import', async () => {
    const { id } = getTuna(first);
    const edit = { details: { name: 'Atún en agua' }, presentations: {}, cost: null };
    await first.workspace.submit('product.update', id, edit);
    await syncInOrder(first, second);
    expect(store.getDocument('products', id).name).toBe('Atún en agua');
  });
});

test('a row whose product was renamed creates another product', async () => {
  const { store } = fixture;
  await importFile('Nombre,Precio\nPan,3');
  const edit = { details: { name: 'Bolillo' }, presentations: {}, cost: null };
  store.applyItem('product.update', findProduct(store, 'Pan').id, edit);
  await importFile('Nombre,Precio\nPan,3');
  expect(store.getDocuments('products').map(({ name }) => name)).toEqual(['Bolillo', 'Pan']);
});

test('a creation that is not imported is rejected when its id exists', () => {
  const { store } = fixture;
  const { id } = store.addProduct();
  expect(store.tryItem('product.create', id, buildProductPayload({}))).toBe('duplicate_id');
});
