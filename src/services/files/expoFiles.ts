import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';

import type { FileService } from './types';

export const expoFiles: FileService = {
  async pickFile() {
    // Android providers label CSV and certificate files with many MIME types, so none is filtered out.
    const asset = (await getDocumentAsync({ copyToCacheDirectory: true })).assets?.[0];
    if (!asset) return undefined;
    const file = new File(asset.uri);
    return { name: asset.name, byteCount: file.size, readBytes: () => file.bytes() };
  },
};
