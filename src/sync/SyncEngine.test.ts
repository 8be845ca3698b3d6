import { randomUUID } from 'node:crypto';

import { AppError, DAY_MS, getPresentations } from '@marchante/domain';

import { buildProductPayload } from '@dev/memory/payloads';
import { getDisplayedStock, getSyncStatus, submitSale } from '@test/phoneActions';
import {
  editProduct,
  findStorageKey,
  getServerStock,
  openOfflinePhone,
  openPhone,
  product,
  reconnect,
  sellPieces,
  server,
  store,
} from '@test/syncFixture';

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
      phone.workspace.requeueRejectedItems(),
      phone.workspace.syncNow(),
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

  test('a rejected edit stays listed and does not block the sale after it', async () => {
    const cashierId = store.addMember('cashier', { permissions: ['sell', 'editCatalog'] });
    const phone = await openOfflinePhone(cashierId);
    await editProduct(phone, { details: { name: 'Agua natural' } });
    await sellPieces(phone);
    store.setDocument('members', cashierId, { permissions: ['sell'] });
    await reconnect(phone);

    expect(store.getDocuments('sales')).toHaveLength(1);
    expect(phone.workspace.getPendingItems()).toMatchObject([
      { entity: 'product', isRejected: true, lastError: 'permission_denied', attempts: 1 },
    ]);
  });

  test('a rejected edit is removed from the view', async () => {
    const phone = await openOfflinePhone();
    await editProduct(phone, { details: { name: 'Agua natural' } });
    store.setDocument('phones', phone.workspace.getPhoneId(), { memberIds: [] });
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
      JSON.stringify({ ...item, schemaVersion: 99 }),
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
    await phone.workspace.fetchDocument('sales', sale.id);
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
