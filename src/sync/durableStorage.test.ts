import { z } from 'zod';

import { MemoryStorage } from '@test/MemoryStorage';

import {
  readDurableValue,
  reconcileBackup,
  removeDurableValues,
  writeDurableValue,
} from './durableStorage';

const SESSION_KEY = 'v1/session';
const COUNTERS_KEY = 'v1/stores/store/counters';
const ITEM_KEY = 'v1/stores/store/outbox/item';
const CACHE_KEY = 'v1/stores/store/cache/products/0';

let storage, backupStorage, services;

beforeEach(() => {
  storage = new MemoryStorage();
  backupStorage = new MemoryStorage();
  services = { storage, backupStorage };
});

const readNumber = (key) => readDurableValue(services, key, z.number());
const allowWrites = (target) => (target.beforeWrite = () => {});

function failWritesOf(target, failingKey) {
  target.beforeWrite = (key) => {
    if (key === failingKey) throw new Error(`Cannot write ${key}`);
  };
}

async function launchWithoutDatabase() {
  storage.values.clear();
  await reconcileBackup(services);
}

describe('the first launch with values that have no copy', () => {
  beforeEach(() => {
    for (const key of [SESSION_KEY, COUNTERS_KEY, ITEM_KEY, CACHE_KEY])
      storage.values.set(key, '1');
  });

  test('copies the session, the counters and the items, and no cache', async () => {
    await reconcileBackup(services);

    expect(await backupStorage.getAllKeys()).toEqual([SESSION_KEY, COUNTERS_KEY, ITEM_KEY]);
  });

  test('opens on a full phone, and copies at the next launch', async () => {
    backupStorage.simulateFullDisk();
    await reconcileBackup(services);
    allowWrites(backupStorage);

    await reconcileBackup(services);

    expect(await backupStorage.getItem(ITEM_KEY)).toBe('1');
  });

  test('does not replace a copy with a truncated value', async () => {
    storage.values.set(COUNTERS_KEY, '{"sequ');
    backupStorage.values.set(COUNTERS_KEY, '1');

    await reconcileBackup(services);

    expect(await readNumber(COUNTERS_KEY)).toBe(1);
  });

  test('copies the values that follow an unreadable row', async () => {
    const getItem = storage.getItem.bind(storage);
    storage.getItem = (key) =>
      key === COUNTERS_KEY ? Promise.reject(new Error('Row too big')) : getItem(key);

    await reconcileBackup(services);

    expect(await backupStorage.getAllKeys()).toEqual([SESSION_KEY, ITEM_KEY]);
  });
});

describe('after the first launch', () => {
  beforeEach(async () => {
    await reconcileBackup(services);
    await writeDurableValue(services, COUNTERS_KEY, 1);
    await writeDurableValue(services, ITEM_KEY, 1);
  });

  test('a deleted database has its values restored', async () => {
    await launchWithoutDatabase();

    expect(await storage.getItem(COUNTERS_KEY)).toBe('1');
    expect(await storage.getItem(ITEM_KEY)).toBe('1');
  });

  test('an interrupted restoration continues at the next launch', async () => {
    failWritesOf(storage, ITEM_KEY);
    await expect(launchWithoutDatabase()).rejects.toMatchObject({ code: 'storage_failed' });
    allowWrites(storage);

    await reconcileBackup(services);

    expect(await storage.getItem(ITEM_KEY)).toBe('1');
  });

  test('an ordinary launch reads no file', async () => {
    const getAllKeys = jest.spyOn(backupStorage, 'getAllKeys');

    await reconcileBackup(services);

    expect(getAllKeys).not.toHaveBeenCalled();
  });

  test('a truncated value is read from its copy', async () => {
    storage.values.set(COUNTERS_KEY, '{"sequ');

    expect(await readNumber(COUNTERS_KEY)).toBe(1);
  });

  test('a write that storage refuses leaves the copy unchanged', async () => {
    storage.simulateFullDisk();

    await expect(writeDurableValue(services, COUNTERS_KEY, 2)).rejects.toMatchObject({
      code: 'storage_failed',
    });
    expect(await backupStorage.getItem(COUNTERS_KEY)).toBe('1');
  });

  test('a copy that could not be updated is never restored', async () => {
    jest.spyOn(backupStorage, 'setItem').mockRejectedValueOnce(new Error('No space left'));
    await writeDurableValue(services, COUNTERS_KEY, 2);

    await launchWithoutDatabase();

    expect(await readNumber(COUNTERS_KEY)).toBeUndefined();
  });

  test('a copy that could not be updated is written at the next launch', async () => {
    backupStorage.simulateFullDisk();
    await writeDurableValue(services, COUNTERS_KEY, 2);
    allowWrites(backupStorage);

    await reconcileBackup(services);

    expect(await backupStorage.getItem(COUNTERS_KEY)).toBe('2');
  });

  test('a removed value is not restored', async () => {
    await removeDurableValues(services, [ITEM_KEY]);

    await launchWithoutDatabase();

    expect(await readNumber(ITEM_KEY)).toBeUndefined();
  });

  test('a value whose copy cannot be removed stays in storage', async () => {
    failWritesOf(backupStorage, ITEM_KEY);

    await expect(removeDurableValues(services, [ITEM_KEY])).rejects.toMatchObject({
      code: 'storage_failed',
    });
    expect(await storage.getItem(ITEM_KEY)).toBe('1');
  });
});
