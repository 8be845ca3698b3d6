import * as SecureStore from 'expo-secure-store';

import type { SecretStorage } from './types';

// iOS can refuse values over 2,048 bytes, and a code point takes at most 4 bytes in UTF-8.
const CHUNK_PATTERN = /[^]{1,500}/gu;

// With the default, iOS refuses a locked phone, where an upload can still refresh its token.
// THIS_DEVICE_ONLY keeps the secrets out of a backup that another phone restores.
const WRITE_OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

/** Says which of two chunk sets is current, so that an interrupted write leaves the old value readable. */
interface Manifest {
  generation: 0 | 1;
  chunkCount: number;
}

/** SecureStore keys allow only letters, digits, `.`, `-` and `_`. */
const encodeKey = (key: string) =>
  key.replace(/[^A-Za-z0-9-]/g, (character) => `_${character.charCodeAt(0)}_`);

const getChunkKeys = (key: string, manifest: Manifest | null) =>
  Array.from(
    { length: manifest?.chunkCount ?? 0 },
    (_, index) => `${encodeKey(key)}.${manifest?.generation}.${index}`,
  );

async function readManifest(key: string): Promise<Manifest | null> {
  return JSON.parse((await SecureStore.getItemAsync(encodeKey(key))) ?? 'null');
}

async function deleteChunks(key: string, manifest: Manifest | null): Promise<void> {
  await Promise.all(
    getChunkKeys(key, manifest).map((chunkKey) => SecureStore.deleteItemAsync(chunkKey)),
  );
}

export const secureSecretStorage: SecretStorage = {
  async getItem(key) {
    const manifest = await readManifest(key);
    if (!manifest) return null;
    const chunks = await Promise.all(
      getChunkKeys(key, manifest).map((chunkKey) => SecureStore.getItemAsync(chunkKey)),
    );
    return chunks.join('');
  },

  async setItem(key, value) {
    const previous = await readManifest(key);
    const chunks = value.match(CHUNK_PATTERN) ?? [];
    const manifest: Manifest = {
      generation: previous?.generation === 0 ? 1 : 0,
      chunkCount: chunks.length,
    };
    await Promise.all(
      getChunkKeys(key, manifest).map((chunkKey, index) =>
        SecureStore.setItemAsync(chunkKey, chunks[index] ?? '', WRITE_OPTIONS),
      ),
    );
    await SecureStore.setItemAsync(encodeKey(key), JSON.stringify(manifest), WRITE_OPTIONS);
    await deleteChunks(key, previous);
  },

  async removeItem(key) {
    const manifest = await readManifest(key);
    await SecureStore.deleteItemAsync(encodeKey(key));
    await deleteChunks(key, manifest);
  },
};
