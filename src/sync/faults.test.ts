import { randomUUID } from 'node:crypto';

import { DAY_MS } from '@marchante/domain';

import { buildCountPayload } from '@dev/memory/inventoryFixtures';
import { getDisplayedStock, getSyncStatus } from '@test/phoneActions';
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

describe('faults', () => {
  test('full storage refuses a sale and changes nothing', async () => {
    const phone = await openOfflinePhone();
    await sellPieces(phone);
    phone.storage.simulateFullDisk();

    await expect(sellPieces(phone)).rejects.toMatchObject({ code: 'storage_failed' });
    expect(getDisplayedStock(phone, product)).toBe(47_000);
  });

  test('storage that refuses every write still uploads, and is reported', async () => {
    const phone = await openOfflinePhone();
    await sellPieces(phone);
    phone.storage.simulateFullDisk();
    await reconnect(phone);

    expect(getSyncStatus(phone)).toMatchObject({ queuedCount: 0, downloadError: 'storage_failed' });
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
    phone.backupStorage.values.delete(storageKey);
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
      expect(getSyncStatus(phone).clockStatus).toBe('corrected');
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
