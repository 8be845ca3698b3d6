import { Directory, File, Paths } from 'expo-file-system';

import type { PhotoFiles } from './types';

const EXTENSION = '.jpg';
const TEMPORARY_FILE_NAME = 'incomplete';

export function createExpoPhotoFiles(): PhotoFiles {
  // The system can empty the cache directory, and a photo that is not uploaded yet has no other copy.
  const directory = new Directory(Paths.document, 'photos');

  function findFile(photoId: string): File | undefined {
    const file = new File(directory, photoId + EXTENSION);
    return file.exists ? file : undefined;
  }

  return {
    findUri: async (photoId) => findFile(photoId)?.uri,

    readBase64: async (photoId) => findFile(photoId)?.base64(),

    async writeBase64(photoId, jpegBase64) {
      directory.create({ idempotent: true });
      const temporaryFile = new File(directory, TEMPORARY_FILE_NAME);
      temporaryFile.write(jpegBase64, { encoding: 'base64' });
      temporaryFile.moveSync(new File(directory, photoId + EXTENSION), { overwrite: true });
    },

    async listIds() {
      return (directory.exists ? directory.list() : [])
        .map((file) => file.name)
        .filter((name) => name.endsWith(EXTENSION))
        .map((name) => name.slice(0, -EXTENSION.length));
    },

    async remove(photoIds) {
      for (const photoId of photoIds) findFile(photoId)?.delete();
    },
  };
}
