// On the native preset, expo-file-system runs on the in-memory file system that Expo ships for tests.
import { Directory, File, Paths } from 'expo-file-system';
import { Platform } from 'react-native';

import { createFileBackupStorage } from './fileBackupStorage';

const KEY = 'v1/stores/store-1/outbox/item_1';

const hasBackupDirectory = (parent) => new Directory(parent, 'backup').exists;

function interruptNextMove() {
  jest.spyOn(File.prototype, 'moveSync').mockImplementationOnce(() => {
    throw new Error('The process ended');
  });
}

afterEach(() => {
  jest.restoreAllMocks();
  for (const parent of [Paths.document, Paths.cache])
    if (hasBackupDirectory(parent)) new Directory(parent, 'backup').delete();
});

test('is empty before the first write', async () => {
  const storage = createFileBackupStorage();

  expect(await storage.getAllKeys()).toEqual([]);
  expect(await storage.getItem(KEY)).toBeNull();
});

test('a later launch reads the last value', async () => {
  await createFileBackupStorage().setItem(KEY, 'first');
  await createFileBackupStorage().setItem(KEY, '{"name":"Piña 🍍"}');

  expect(await createFileBackupStorage().getItem(KEY)).toBe('{"name":"Piña 🍍"}');
});

test('lists keys as they were written', async () => {
  const storage = createFileBackupStorage();
  await storage.setItem(KEY, 'value');

  expect(await storage.getAllKeys()).toEqual([KEY]);
});

test('removes a key, and accepts a missing one', async () => {
  const storage = createFileBackupStorage();
  await storage.setItem(KEY, 'value');

  await storage.removeItem(KEY);
  await storage.removeItem(KEY);

  expect(await storage.getAllKeys()).toEqual([]);
});

test('an interrupted write leaves the previous value and no other key', async () => {
  const storage = createFileBackupStorage();
  await storage.setItem(KEY, 'first');
  interruptNextMove();

  await expect(storage.setItem(KEY, 'second')).rejects.toThrow();

  expect(await storage.getItem(KEY)).toBe('first');
  expect(await storage.getAllKeys()).toEqual([KEY]);
});

test('on Android the files are in the document directory, which the system never clears', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');

  await createFileBackupStorage().setItem(KEY, 'value');

  expect(hasBackupDirectory(Paths.document)).toBe(true);
});

test('on iOS the files are outside the document directory, which iCloud copies', async () => {
  jest.replaceProperty(Platform, 'OS', 'ios');

  await createFileBackupStorage().setItem(KEY, 'value');

  expect(hasBackupDirectory(Paths.document)).toBe(false);
});
