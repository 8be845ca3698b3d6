import type { FileService } from '@/services/files/types';

export const browserFiles: FileService = {
  pickFile: () =>
    new Promise((resolve) => {
      const input = Object.assign(document.createElement('input'), { type: 'file' });
      input.oncancel = () => resolve(undefined);
      input.onchange = () => {
        const file = input.files?.[0];
        resolve(
          file && {
            name: file.name,
            byteCount: file.size,
            readBytes: async () => new Uint8Array(await file.arrayBuffer()),
          },
        );
      };
      input.click();
    }),
};
