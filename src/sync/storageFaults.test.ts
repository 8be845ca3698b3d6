import { randomUUID } from 'node:crypto';

import { calculateExpectedCash, DAY_MS } from '@marchante/domain';
import { z } from 'zod';

import { buildReturnPayload } from '@dev/memory/reversals';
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

const getReceiptNumbers = () => store.getDocuments('sales').map((sale) => sale.receiptNumber);

function damageEverywhere(phone, storageKey, text) {
  for (const storage of [phone.storage, phone.backupStorage]) storage.values.set(storageKey, text);
}

describe('full storage', () => {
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

  describe('with 250 queued sales', () => {
    let phone;

    beforeEach(async () => {
      phone = await openOfflinePhone();
      for (let index = 0; index < 250; index++) await sellPieces(phone);
      phone.storage.quota = phone.storage.getSize();
      await reconnect(phone);
    });

    test('delivers each of them in one upload', () => {
      expect([store.getDocuments('sales').length, server.uploads.size]).toEqual([250, 3]);
    });

    test('frees their space', () => {
      expect(phone.storage.getSize()).toBeLessThan(phone.storage.quota / 10);
    });

    test("keeps the shift's totals through an offline restart", async () => {
      phone.setConnected(false);
      await phone.restart();

      expect(phone.workspace.documents.getDocuments('shifts')[0].totals.saleCount).toBe(250);
    });
  });

  test('evicts its stored history for a new sale', async () => {
    const phone = await openPhone();
    for (let index = 0; index < 5; index++) await sellPieces(phone);
    await phone.sync();
    phone.setConnected(false);
    phone.storage.quota = phone.storage.getSize();
    await sellPieces(phone);
    await reconnect(phone);

    expect(getReceiptNumbers()).toEqual([1, 2, 3, 4, 5, 6].map((number) => `A-000${number}`));
  });

  test("keeps a queued refund in the drawer's figure after evicting its sale", async () => {
    const phone = await openPhone();
    const saleId = await sellPieces(phone, 2);
    await phone.sync();
    phone.setConnected(false);
    phone.storage.quota = phone.storage.getSize();
    const payload = buildReturnPayload(store.getDocument('sales', saleId));
    await phone.workspace.submit('saleReturn.create', randomUUID(), payload);
    await phone.restart();

    expect(phone.workspace.documents.getDocuments('shifts').map(calculateExpectedCash)).toEqual([
      600,
    ]);
  });

  test('downloads the evicted history after the next launch', async () => {
    const phone = await openPhone();
    for (let index = 0; index < 5; index++) await sellPieces(phone);
    await phone.sync();
    phone.storage.quota = phone.storage.getSize();
    await sellPieces(phone);
    server.getTimeMs = () => Date.now() + DAY_MS;
    await phone.sync();
    phone.storage.quota = Infinity;
    await phone.restart();

    expect(phone.workspace.documents.getDocuments('sales')).toHaveLength(6);
  });
});

describe('a damaged cache', () => {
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

  test.each([
    ['emptied', (values, key) => values.set(key, '[]')],
    ['deleted', (values, key) => values.delete(key)],
  ])('a shard that was %s under its cursor is downloaded again', async (_name, damageShard) => {
    server.getTimeMs = () => Date.now() + DAY_MS;
    const phone = await openPhone();
    await phone.close();
    damageShard(phone.storage.values, findStorageKey(phone, /cache\/products\/\d+$/));
    await phone.restart();

    expect(phone.workspace.documents.getDocument('products', product.id)).toBeDefined();
  });
});

describe('a damaged outbox', () => {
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

  test('a damaged item is read from its copy', async () => {
    const phone = await openOfflinePhone();
    await editProduct(phone, { details: { name: 'Agua natural' } });
    phone.storage.values.set(findStorageKey(phone, /outbox/), '{"id":');
    await phone.restart();
    await reconnect(phone);

    expect(store.getDocument('products', product.id).name).toBe('Agua natural');
  });

  test('truncated counters are read from their copy', async () => {
    const phone = await openPhone();
    await sellPieces(phone);
    phone.storage.values.set(findStorageKey(phone, /counters/), '{"phoneId":');
    await phone.restart();

    expect(phone.workspace.getNextReceiptNumber()).toBe('A-0002');
  });

  test('a phone that lost both copies of its counters registers again and repeats no receipt', async () => {
    const phone = await openOfflinePhone();
    await sellPieces(phone);
    damageEverywhere(phone, findStorageKey(phone, /counters/), '{"phoneId":');
    await phone.restart();
    await sellPieces(phone);
    await reconnect(phone);
    await sellPieces(phone);
    await phone.sync();

    expect(getReceiptNumbers()).toEqual([
      'A-0001',
      expect.stringMatching(/^[A-Z]{4}-0001$/),
      'B-0002',
    ]);
  });

  describe('a queued sale without its lines', () => {
    let phone;

    beforeEach(async () => {
      phone = await openOfflinePhone();
      await sellPieces(phone);
      const item = phone.workspace.getPendingItems().at(-1);
      const damagedItem = { ...item, payload: { ...item.payload, lines: undefined } };
      damageEverywhere(
        phone,
        findStorageKey(phone, new RegExp(item.id)),
        JSON.stringify(damagedItem),
      );
      await sellPieces(phone, 2);
      await phone.restart();
    });

    test('is reported at launch', () => {
      expect(getSyncStatus(phone).unreadableCount).toBe(1);
    });

    test('is rejected, and the next sale uploads', async () => {
      await reconnect(phone);

      expect([getSyncStatus(phone).rejectedCount, getServerStock()]).toEqual([1, 46_000]);
    });
  });

  test('unsent sales outlive the deletion of the whole database', async () => {
    const phone = await openOfflinePhone();
    await sellPieces(phone, 2);
    await phone.close();
    phone.storage.values.clear();
    await phone.restart();
    await reconnect(phone);

    expect(getServerStock()).toBe(46_000);
  });
});

test('an unreadable draft is reported and kept', async () => {
  const phone = await openOfflinePhone();
  const { drafts } = phone.workspace;
  await drafts.write('note', { text: 5 });
  await drafts.read('note', z.object({ text: z.string() }));
  await drafts.write('note', { text: '' });

  const keptText = phone.storage.values.get(findStorageKey(phone, /note.unreadable/));
  expect([getSyncStatus(phone).unreadableCount, JSON.parse(keptText).text]).toEqual([1, 5]);
});
