import { randomUUID } from 'node:crypto';

import { AppError, DAY_MS, getPresentations } from '@marchante/domain';

import { buildCountPayload } from '@dev/memory/inventoryFixtures';
import { MemoryStore } from '@dev/memory/MemoryStore';
import { buildProductPayload } from '@dev/memory/payloads';
import { MemoryServer } from '@test/MemoryServer';
import { getDisplayedStock, getOrOpenShiftId, getSyncStatus, submitSale } from '@test/phoneActions';
import { TestPhone } from '@test/TestPhone';

let store, server, product, phones;

async function openPhone(memberId) {
  const phone = await new TestPhone(server).signIn(memberId);
  phones.push(phone);
  return phone;
}

async function openOfflinePhone(memberId) {
  const phone = await openPhone(memberId);
  phone.setConnected(false);
  return phone;
}

async function reconnect(phone) {
  phone.setConnected(true);
  await phone.sync();
}

const sellPieces = (phone, pieceCount = 1) =>
  submitSale(phone, { lines: [{ product, quantityMilli: pieceCount * 1000 }] });
const editProduct = (phone, edits) =>
  phone.workspace.submit('product.update', product.id, {
    details: {},
    presentations: {},
    cost: null,
    ...edits,
  });
const getServerStock = () => store.getDocument('stock', product.id).quantityMilli;
const findStorageKey = (phone, pattern) =>
  [...phone.storage.values.keys()].find((key) => pattern.test(key));

beforeEach(() => {
  store = new MemoryStore();
  server = new MemoryServer(store);
  product = store.addProduct({ name: 'Agua', priceCents: 600, costCents: 400, stockMilli: 48_000 });
  phones = [];
});

afterEach(() => Promise.all(phones.map((phone) => phone.close())));

describe('offline work', () => {
  test('a sale shows at once and survives a restart', async () => {
    const phone = await openOfflinePhone();
    await sellPieces(phone, 24);
    await phone.restart();

    expect(getDisplayedStock(phone, product)).toBe(24_000);
  });

  test('the first sales of two phones get different receipt numbers', async () => {
    for (const phone of [await openOfflinePhone(), await openOfflinePhone()]) {
      await sellPieces(phone);
      await reconnect(phone);
    }

    expect(store.getDocuments('sales').map((sale) => sale.receiptNumber)).toEqual([
      'A-0001',
      'B-0001',
    ]);
  });

  test('two commits of one sale id make one sale', async () => {
    const phone = await openOfflinePhone();
    await sellPieces(phone);
    const saleId = randomUUID();
    const results = await Promise.allSettled(
      [1, 2].map(() => submitSale(phone, { lines: [{ product }] }, saleId)),
    );

    expect(results.map((result) => result.reason?.code)).toEqual([undefined, 'duplicate_id']);
  });

  test('edits of different fields on two phones all survive', async () => {
    const [firstPhone, secondPhone] = [await openOfflinePhone(), await openPhone()];
    await editProduct(firstPhone, { details: { name: 'Agua natural' } });
    await sellPieces(secondPhone, 2);
    await editProduct(secondPhone, {
      presentations: { [getPresentations(product)[0].id]: { priceCents: 700 } },
    });
    await secondPhone.sync();
    await reconnect(firstPhone);

    const editedProduct = store.getDocument('products', product.id);
    expect([
      editedProduct.name,
      getPresentations(editedProduct)[0].priceCents,
      getServerStock(),
    ]).toEqual(['Agua natural', 700, 46_000]);
  });
});

describe('uploading', () => {
  test('reconnecting and Retry all at the same moment apply each sale once', async () => {
    const phone = await openOfflinePhone();
    for (let index = 0; index < 3; index++) await sellPieces(phone);

    phone.setConnected(true);
    await Promise.all([
      phone.workspace.outbox.requeueRejected(),
      phone.workspace.engine.syncNow(),
      phone.sync(),
    ]);

    expect([store.getDocuments('sales').length, getServerStock()]).toEqual([3, 45_000]);
  });

  test('a sale whose acknowledgement is lost is not deducted twice', async () => {
    const phone = await openOfflinePhone();
    const { deliverUpload } = phone;
    phone.deliverUpload = async (...request) => {
      await deliverUpload(...request);
      phone.deliverUpload = deliverUpload;
      throw new AppError('timeout');
    };
    await sellPieces(phone, 24);
    await reconnect(phone);
    await phone.sync();

    expect([server.uploads.size, getServerStock(), getDisplayedStock(phone, product)]).toEqual([
      2, 24_000, 24_000,
    ]);
  });

  test('a rejected edit stays listed and does not block the sale after it', async () => {
    const cashierId = store.addMember('cashier', { permissions: ['sell', 'editCatalog'] });
    const phone = await openOfflinePhone(cashierId);
    await editProduct(phone, { details: { name: 'Agua natural' } });
    await sellPieces(phone);
    store.setDocument('members', cashierId, { permissions: ['sell'] });
    await reconnect(phone);

    expect(store.getDocuments('sales')).toHaveLength(1);
    expect([...phone.workspace.outbox.getItems()]).toMatchObject([
      { entity: 'product', isRejected: true, lastError: 'permission_denied', attempts: 1 },
    ]);
  });

  test('a rejected edit leaves the screen', async () => {
    const phone = await openOfflinePhone();
    await editProduct(phone, { details: { name: 'Agua natural' } });
    store.setDocument('phones', phone.workspace.outbox.getPhoneId(), { memberIds: [] });
    await reconnect(phone);

    expect(phone.workspace.documents.getDocument('products', product.id).name).toBe('Agua');
  });

  test('an item of a newer schema version stays queued', async () => {
    const phone = await openOfflinePhone();
    const item = await phone.workspace.submit(
      'product.create',
      randomUUID(),
      buildProductPayload(),
    );
    phone.storage.values.set(
      findStorageKey(phone, /outbox/),
      JSON.stringify({ ...item, schemaVersion: 2 }),
    );
    await phone.restart();
    await reconnect(phone);

    expect(getSyncStatus(phone)).toMatchObject({
      queuedCount: 1,
      rejectedCount: 0,
      uploadError: 'unsupported_schema_version',
    });
  });
});

describe('a shared phone', () => {
  let phone, cashierId;

  beforeEach(async () => {
    cashierId = store.addMember('cashier');
    phone = await openPhone();
    await phone.signIn(cashierId);
    phone.setConnected(false);
  });

  const switchMember = async (memberId) => {
    await phone.sessionStore.getState().activateMember(memberId);
    await phone.sync();
  };

  test("hides the owner's queued sale from the cashier but deducts its stock", async () => {
    await switchMember(store.ownerId);
    await sellPieces(phone);
    await switchMember(cashierId);

    expect([
      phone.workspace.documents.getDocuments('sales'),
      getDisplayedStock(phone, product),
    ]).toEqual([[], 47_000]);
  });

  test('restores the stock of a sale that the owner made and voided offline', async () => {
    await switchMember(store.ownerId);
    const saleId = await sellPieces(phone);
    await phone.workspace.submit('saleVoid.create', saleId, {
      shiftId: await getOrOpenShiftId(phone),
    });
    await switchMember(cashierId);

    expect(getDisplayedStock(phone, product)).toBe(48_000);
  });

  test("keeps the cashier's shift totals when their sales upload under the owner", async () => {
    await sellPieces(phone);
    await switchMember(store.ownerId);
    await reconnect(phone);
    phone.setConnected(false);
    await switchMember(cashierId);

    expect(getSyncStatus(phone).queuedCount).toBe(0);
    expect(phone.workspace.documents.getDocuments('shifts')).toMatchObject([
      { totals: { sales: { cash: 600 } } },
    ]);
  });

  test("uploads the owner's sale while the cashier's session is expired", async () => {
    await sellPieces(phone);
    await switchMember(store.ownerId);
    await sellPieces(phone);
    const { deliverUpload } = phone;
    phone.deliverUpload = (uploadId, upload) =>
      upload.authorId === cashierId
        ? Promise.reject(new AppError('session_expired'))
        : deliverUpload(uploadId, upload);
    await reconnect(phone);

    expect(store.getDocuments('sales')).toMatchObject([{ memberId: store.ownerId }]);
    expect(getSyncStatus(phone)).toMatchObject({ queuedCount: 2, uploadError: 'session_expired' });
  });
});

describe('a sale older than the history that was read online', () => {
  let phone, sale;

  beforeEach(async () => {
    sale = store.addSale(
      { shiftId: store.openShift(), lines: [{ product, quantityMilli: 1000 }] },
      { createdAtMs: Date.now() - 90 * DAY_MS },
    );
    // Moves the download cursor past the sale's write.
    server.getTimeMs = () => Date.now() + DAY_MS;
    phone = await openPhone();
    await phone.workspace.engine.cacheDocuments('sales', [sale]);
  });

  const getCachedSale = () => phone.workspace.documents.getDocument('sales', sale.id);

  test('stays available through the next download', async () => {
    await phone.sync();

    expect(getCachedSale()).toBeDefined();
  });

  test('is pruned after a restart', async () => {
    await phone.restart();

    expect(getCachedSale()).toBeUndefined();
  });
});

describe('faults', () => {
  test('full storage refuses a sale and changes nothing', async () => {
    const phone = await openOfflinePhone();
    await sellPieces(phone);
    phone.storage.simulateFullDisk();

    await expect(sellPieces(phone)).rejects.toMatchObject({ code: 'storage_failed' });
    expect(getDisplayedStock(phone, product)).toBe(47_000);
  });

  test('full storage keeps uploaded sales queued and reports it', async () => {
    const phone = await openOfflinePhone();
    await sellPieces(phone);
    phone.storage.simulateFullDisk();
    await reconnect(phone);

    expect(getSyncStatus(phone)).toMatchObject({ queuedCount: 2, uploadError: 'storage_failed' });
    expect(getDisplayedStock(phone, product)).toBe(47_000);
  });

  test('a function that stops in the middle of an upload loses and doubles nothing', async () => {
    const phone = await openOfflinePhone();
    for (let index = 0; index < 5; index++) await sellPieces(phone);
    let transactionCount = 0;
    const runTransaction = server.runTransaction.bind(server);
    server.runTransaction = (run) =>
      ++transactionCount === 4
        ? Promise.reject(new Error('The instance was stopped'))
        : runTransaction(run);
    await reconnect(phone);
    await phone.sync();

    expect([
      store.getDocuments('sales').length,
      getServerStock(),
      getSyncStatus(phone).queuedCount,
    ]).toEqual([5, 43_000, 0]);
  });

  test('a corrupt cache shard is downloaded again', async () => {
    server.getTimeMs = () => Date.now() + DAY_MS;
    const phone = await openPhone();
    phone.storage.values.set(findStorageKey(phone, /cache\/products\/\d+$/), '[{"id":');
    await phone.restart();

    expect(phone.workspace.documents.getDocument('products', product.id).name).toBe('Agua');
  });

  test('a corrupt cache shard is reported while offline', async () => {
    const phone = await openOfflinePhone();
    phone.storage.values.set(findStorageKey(phone, /cache\/products\/\d+$/), '[{"id":');
    await phone.restart();

    expect(getSyncStatus(phone).hasDownloaded).toBe(false);
  });

  test('an unreadable outbox item is kept and reported', async () => {
    const phone = await openOfflinePhone();
    await editProduct(phone, { details: { name: 'Agua natural' } });
    const storageKey = findStorageKey(phone, /outbox/);
    phone.storage.values.set(storageKey, '{"id":');
    await phone.restart();
    await reconnect(phone);

    expect([getSyncStatus(phone).unreadableCount, phone.storage.values.get(storageKey)]).toEqual([
      1,
      '{"id":',
    ]);
  });

  test.each([-400, 400])(
    'a phone clock that is %i days off still dates sales by the server',
    async (dayCount) => {
      const phone = await openPhone();
      phone.clockOffsetMs = dayCount * DAY_MS;
      await phone.sync();
      const saleId = await sellPieces(phone);

      expect(
        Math.abs(phone.workspace.documents.getDocument('sales', saleId).createdAtMs - Date.now()),
      ).toBeLessThan(DAY_MS / 24);
      expect(getSyncStatus(phone).isClockWrong).toBe(true);
    },
  );

  test.each([-400, 400])(
    'a clock that jumps %i days while offline uploads a sale dated today',
    async (dayCount) => {
      const phone = await openOfflinePhone();
      phone.clockOffsetMs = dayCount * DAY_MS;
      await phone.restart();
      const saleId = await sellPieces(phone);
      await reconnect(phone);

      expect(Math.abs(store.getDocument('sales', saleId).createdAtMs - Date.now())).toBeLessThan(
        DAY_MS / 24,
      );
    },
  );

  test('a clock that jumps ahead while offline keeps a sale after the count before it', async () => {
    const phone = await openOfflinePhone();
    phone.clockOffsetMs = 400 * DAY_MS;
    const countedAtMs = phone.workspace.clock.getTimeMs();
    await phone.workspace.submit(
      'count.create',
      randomUUID(),
      buildCountPayload({ product, quantityMilli: 10_000, countedAtMs }),
    );
    await sellPieces(phone, 2);
    await reconnect(phone);

    expect(getServerStock()).toBe(8000);
  });

  test('a clock that jumps ahead while offline deletes no history', async () => {
    const phone = await openPhone();
    const saleId = await sellPieces(phone);
    await phone.sync();
    phone.setConnected(false);
    phone.clockOffsetMs = 400 * DAY_MS;
    await phone.restart();

    expect(phone.workspace.documents.getDocument('sales', saleId)).toBeDefined();
  });

  test('history older than 35 days leaves the phone', async () => {
    const phone = await openPhone();
    await sellPieces(phone);
    await phone.sync();
    server.getTimeMs = () => Date.now() + 40 * DAY_MS;
    await phone.restart();
    await phone.restart();

    expect(findStorageKey(phone, /sales\/day/)).toBeUndefined();
  });
});
