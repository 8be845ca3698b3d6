import { compressPhoto, getCentralSquare } from '@/services/photos/compressPhoto';
import type { PhotoCameraProps, PhotoFiles, PhotoService } from '@/services/photos/types';
import { fromBase64, toBase64 } from '@exodus/bytes/base64.js';
import { PHOTO_SIZE } from '@marchante/domain';
import { useEffect, useImperativeHandle } from 'react';

import { browserFiles } from './browserFiles';

const CACHE_NAME = 'photos';
const openCache = () => caches.open(CACHE_NAME);
const readBlob = async (photoId: string) =>
  (await (await openCache()).match(`/${photoId}`))?.blob();

/** The Cache API holds the files, because localStorage has room for few. */
const files: PhotoFiles = {
  async findUri(photoId) {
    const blob = await readBlob(photoId);
    return blob && URL.createObjectURL(blob);
  },
  async readBase64(photoId) {
    const blob = await readBlob(photoId);
    return blob && toBase64(new Uint8Array(await blob.arrayBuffer()));
  },
  async writeBase64(photoId, jpegBase64) {
    const blob = new Blob([fromBase64(jpegBase64)], { type: 'image/jpeg' });
    await (await openCache()).put(`/${photoId}`, new Response(blob));
  },
  async listIds() {
    const requests = await (await openCache()).keys();
    return requests.map(({ url }) => new URL(url).pathname.slice(1));
  },
  async remove(photoIds) {
    const cache = await openCache();
    await Promise.all(photoIds.map((photoId) => cache.delete(`/${photoId}`)));
  },
};

async function pickFromGallery(): Promise<string | undefined> {
  const file = await browserFiles.pickFile();
  if (!file) return undefined;
  const bitmap = await createImageBitmap(new Blob([new Uint8Array(await file.readBytes())]));
  const { originX, originY, width, height } = getCentralSquare(bitmap);
  const canvas = Object.assign(document.createElement('canvas'), {
    width: PHOTO_SIZE,
    height: PHOTO_SIZE,
  });
  canvas
    .getContext('2d')
    ?.drawImage(bitmap, originX, originY, width, height, 0, 0, PHOTO_SIZE, PHOTO_SIZE);
  return compressPhoto(async (quality) => canvas.toDataURL('image/jpeg', quality).split(',')[1]);
}

/** The shutter asks for an image file. */
function FileCamera({ ref, onReady }: PhotoCameraProps) {
  useImperativeHandle(ref, () => ({
    async takePhoto() {
      const jpegBase64 = await pickFromGallery();
      if (!jpegBase64) throw new Error('No file was chosen for the camera stand-in');
      return jpegBase64;
    },
  }));
  useEffect(onReady, [onReady]);
  return null;
}

export const browserPhotos: PhotoService = { pickFromGallery, Camera: FileCamera, files };
