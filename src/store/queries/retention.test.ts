import { randomUUID } from 'node:crypto';

import { DAY_MS, getBaseUnitCost, suggestOrderLines } from '@marchante/domain';

import { addOrder, addSupplier, buildPurchaseLine } from '@dev/memory/inventoryFixtures';
import { MemoryServer } from '@test/MemoryServer';
import {
  addClosedShift,
  addReceipt,
  addStampedInvoice,
  createOldStore,
  getPastOptions,
} from '@test/oldShop';
import { TestPhone } from '@test/TestPhone';

import { createOpenShiftIndex } from '../shifts/openShiftIndex';

const OLD = getPastOptions(100);
const BOX = { kind: 'box', factorMilli: 24_000, priceCents: 30_000 };
const CASE = { kind: 'box', label: 'Bulto', factorMilli: 96_000, priceCents: 90_000 };

let store, product, phone;

const addLowProduct = (name) =>
  store.addProduct(
    { name, costCents: 400, lowStockMilli: 900_000, otherPresentations: [BOX, CASE] },
    getPastOptions(200),
  );

beforeEach(() => {
  store = createOldStore();
  product = addLowProduct('Agua');
});

afterEach(() => phone.close());

/** What a phone holds in storage after its first download. */
async function loadDocuments() {
  phone = await new TestPhone(new MemoryServer(store)).signIn();
  phone.setConnected(false);
  await phone.restart();
  return phone.workspace.documents;
}

const listKeptIds = async (collection) =>
  (await loadDocuments()).getDocuments(collection).map(({ id }) => id);

const buildBox = (boxed = product, unitCostCents = 9600) =>
  buildPurchaseLine(store, { product: boxed, presentationIndex: 1, unitCostCents });

describe.each(['shifts', 'shiftCosts'])('%s', (collection) => {
  function openOldShift() {
    const shiftId = store.openShift(0, OLD);
    store.addSale({ shiftId, lines: [{ product }] }, OLD);
    return shiftId;
  }

  test('are pruned 63 days after the close', async () => {
    addClosedShift(store, product, getPastOptions(65));
    const { shiftId } = addClosedShift(store, product, getPastOptions(62));

    expect(await listKeptIds(collection)).toEqual([shiftId]);
  });

  test('stay while the shift is open', async () => {
    const shiftId = openOldShift();

    expect(await listKeptIds(collection)).toEqual([shiftId]);
  });

  test('stay when an old shift has just closed', async () => {
    const shiftId = openOldShift();
    store.applyItem('shiftClose.create', shiftId, { countedCashCents: 0, displayedCashCents: 0 });

    expect(await listKeptIds(collection)).toEqual([shiftId]);
  });
});

test('an old queued item does not reopen a shift that the phone has dropped', async () => {
  const shiftId = store.openShift();
  await loadDocuments();
  phone.deliverUpload = () => Promise.reject(new Error('The upload is lost'));
  const movement = { shiftId, direction: 'in', amountCents: 100, reason: 'Cambio' };
  await phone.workspace.submit('cashMovement.create', randomUUID(), movement);
  store.applyItem('shiftClose.create', shiftId, { countedCashCents: 0 });
  phone.server.getTimeMs = () => Date.now() + 70 * DAY_MS;
  phone.setConnected(true);
  await phone.sync();

  await phone.restart();

  expect(phone.workspace.readIndex(createOpenShiftIndex)).toBeUndefined();
});

describe('invoices', () => {
  test('an old stamped one is pruned', async () => {
    addStampedInvoice(store, { product }, OLD);

    expect(await listKeptIds('invoices')).toEqual([]);
  });

  test.each([
    { status: 'draft' },
    { status: 'failed' },
    { status: 'cancelling' },
    { status: 'stamped', error: { providerMessage: 'No cancelable' } },
  ])('one that needs attention stays: %j', async (fields) => {
    const invoiceId = addStampedInvoice(store, { product }, OLD);
    store.setDocument('invoices', invoiceId, fields);

    expect(await listKeptIds('invoices')).toEqual([invoiceId]);
  });
});

describe('cost versions', () => {
  const buildCostEdit = (costCents) => ({
    details: {},
    presentations: {},
    cost: { versionId: randomUUID(), costCents },
  });

  test('only the current one of the old ones stays', async () => {
    const edit = buildCostEdit(500);
    store.applyItem('product.update', product.id, edit, OLD);

    expect(await listKeptIds('costVersions')).toEqual([edit.cost.versionId]);
  });

  test('the current one stays while its replacement is only queued', async () => {
    const documents = await loadDocuments();
    phone.deliverUpload = () => Promise.reject(new Error('The upload is lost'));
    await phone.workspace.submit('product.update', product.id, buildCostEdit(500));
    phone.setConnected(true);
    await phone.sync();

    expect(getBaseUnitCost(product, documents)).toBe(400);
  });
});

describe('orders', () => {
  test('an old received one is pruned', async () => {
    addReceipt(store, { lines: [buildBox()] }, OLD);

    expect(await listKeptIds('purchaseOrders')).toEqual([]);
  });

  test('one that is not received stays', async () => {
    const orderId = addOrder(store, { lines: [buildBox()] }, OLD);

    expect(await listKeptIds('purchaseOrders')).toEqual([orderId]);
  });
});

describe.each([
  ['has left the phone', () => {}],
  [
    'is of format 1',
    () => {
      store.setDocument('products', product.id, {
        supplierIds: undefined,
        purchasePresentationId: undefined,
      });
      for (const { id } of store.getDocuments('costVersions'))
        store.setDocument('costVersions', id, { purchase: undefined, history: undefined });
    },
  ],
])('when the last receipt %s, the suggested order', (_, rewriteDocuments) => {
  let supplierId;

  beforeEach(() => {
    supplierId = addSupplier(store);
    addReceipt(store, { supplierId, lines: [buildBox(product, 10_000)] }, OLD);
    const otherLines = [buildBox(addLowProduct('Jugo'))];
    addReceipt(store, { supplierId: addSupplier(store), lines: otherLines }, OLD);
    addLowProduct('Pan');
    rewriteDocuments();
  });

  async function suggestLines(selectedId) {
    const documents = await loadDocuments();
    const input = {
      products: documents.getDocuments('products'),
      orders: documents.getDocuments('purchaseOrders'),
      supplierId: selectedId,
      nowMs: Date.now(),
      historyStartMs: 0,
      limit: 10,
    };
    return suggestOrderLines(input, documents);
  }

  test("has only the supplier's products", async () => {
    expect(await suggestLines(supplierId)).toMatchObject([{ name: 'Agua' }]);
  });

  test('offers a new supplier what nobody has delivered', async () => {
    expect(await suggestLines(addSupplier(store))).toMatchObject([{ name: 'Pan' }]);
  });

  test('repeats the presentation and its exact cost', async () => {
    expect(await suggestLines(supplierId)).toMatchObject([
      { factorMilli: 24_000, unitCostCents: 10_000 },
    ]);
  });
});
