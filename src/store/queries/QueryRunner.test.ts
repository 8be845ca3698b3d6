import { DAY_MS } from '@marchante/domain';

import { MemoryServer } from '@test/MemoryServer';
import { addClosedShift, createOldStore, getPastOptions } from '@test/oldShop';
import { submitSale } from '@test/phoneActions';
import { TestPhone } from '@test/TestPhone';

const OLD = getPastOptions(100);
const ALL_SALES = { collection: 'sales' };

let store, product, phone;

beforeEach(() => {
  store = createOldStore();
  product = store.addProduct();
});

afterEach(() => phone.close());

async function openWorkspace(memberId) {
  phone = await new TestPhone(new MemoryServer(store)).signIn(memberId);
  return phone.workspace;
}

const getIds = (documents) => documents.map(({ id }) => id);

test('a query within the history is answered offline, with the queued items', async () => {
  const workspace = await openWorkspace();
  phone.setConnected(false);
  const saleId = await submitSale(phone, { lines: [{ product }] });

  const sales = await workspace.readDocuments({ ...ALL_SALES, oldestMs: Date.now() - DAY_MS });

  expect(getIds(sales)).toEqual([saleId]);
});

test('a query past the history is refused offline', async () => {
  const workspace = await openWorkspace();
  phone.setConnected(false);

  await expect(workspace.readDocuments(ALL_SALES)).rejects.toThrow('offline');
});

test('a recent query is refused offline after an interrupted first download', async () => {
  await openWorkspace();
  phone.setConnected(false);
  await phone.close();
  for (const key of [...phone.storage.values.keys()])
    if (key.endsWith('/sales/cursor')) phone.storage.values.delete(key);
  await phone.restart();

  await expect(
    phone.workspace.readDocuments({ ...ALL_SALES, oldestMs: Date.now() }),
  ).rejects.toThrow('offline');
});

test('every page is read, also when all documents have the same time', async () => {
  for (let index = 0; index < 1001; index++) store.setDocument('cashMovements', `m${index}`, OLD);
  const workspace = await openWorkspace();

  expect(await workspace.readDocuments({ collection: 'cashMovements' })).toHaveLength(1001);
});

test('a document that both sides hold is returned once', async () => {
  addClosedShift(store, product, OLD);
  addClosedShift(store, product);
  const workspace = await openWorkspace();

  expect(await workspace.readDocuments(ALL_SALES)).toHaveLength(2);
});

test('a read leaves the old documents out of the cache', async () => {
  addClosedShift(store, product, OLD);
  const workspace = await openWorkspace();

  await workspace.readDocuments(ALL_SALES);

  expect(workspace.documents.getDocuments('sales')).toEqual([]);
});

test('a download succeeds on a full phone', async () => {
  const { sale } = addClosedShift(store, product, OLD);
  const workspace = await openWorkspace();
  phone.storage.simulateFullDisk();

  await workspace.fetchDocument('sales', sale.id);

  expect(workspace.documents.getDocument('sales', sale.id)).toBeDefined();
});

describe('a member who reads only their own sales', () => {
  let workspace, ownSale, otherSale;

  beforeEach(async () => {
    const authorId = store.addMember('cashier');
    ownSale = addClosedShift(store, product, { ...OLD, authorId }).sale;
    otherSale = addClosedShift(store, product, OLD).sale;
    workspace = await openWorkspace(authorId);
  });

  test('gets them from a query', async () => {
    const filters = [['businessDate', '==', ownSale.businessDate]];

    expect(getIds(await workspace.readDocuments({ ...ALL_SALES, filters }))).toEqual([ownSale.id]);
  });

  test("gets them by id, beside a missing id and another member's", async () => {
    const ids = ['missing', otherSale.id, ownSale.id];

    expect(getIds(await workspace.readDocuments({ ...ALL_SALES, ids }))).toEqual([ownSale.id]);
  });

  test('is refused a collection that they cannot read, instead of finding it empty', async () => {
    await expect(
      workspace.readDocuments({ collection: 'shiftCosts', oldestMs: Date.now() }),
    ).rejects.toThrow('permission_denied');
  });
});
