import { Directory, File, Paths } from 'expo-file-system';
import { Platform } from 'react-native';

import type { BackupStorage } from './types';

const TEMPORARY_FILE_NAME = 'incomplete';

// Keys hold letters, digits, `_`, `-` and `/`, of which a file name cannot hold the last.
const toFileName = (key: string) => key.replaceAll('/', '~');
const toKey = (fileName: string) => fileName.replaceAll('~', '/');

/** One file for each key. */
export function createFileBackupStorage(): BackupStorage {
  // iCloud would restore the document directory to another iPhone, and with it this phone's id and counters.
  const directory = new Directory(Platform.OS === 'ios' ? Paths.cache : Paths.document, 'backup');
  const getFile = (key: string) => new File(directory, toFileName(key));

  return {
    async getItem(key) {
      const file = getFile(key);
      return file.exists ? file.text() : null;
    },

    async setItem(key, value) {
      directory.create({ idempotent: true });
      // A write is not atomic. The move deletes and then renames, so a crash leaves a whole value or none.
      const temporaryFile = new File(directory, TEMPORARY_FILE_NAME);
      temporaryFile.write(value);
      temporaryFile.moveSync(getFile(key), { overwrite: true });
    },

    async removeItem(key) {
      const file = getFile(key);
      if (file.exists) file.delete();
    },

    async getAllKeys() {
      const fileNames = directory.exists ? directory.list().map((file) => file.name) : [];
      return fileNames.filter((name) => name !== TEMPORARY_FILE_NAME).map(toKey);
    },
  };
}
