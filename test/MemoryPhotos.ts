import { useEffect, useImperativeHandle } from 'react';

/** Base64 that starts as a JPEG does. Each `text` gives another value. */
export const createJpegBase64 = (text = 'photo') =>
  Buffer.concat([Buffer.from([0xff, 0xd8, 0xff]), Buffer.from(text)]).toString('base64');

/** A phone's gallery, photo camera and photo files. */
export class MemoryPhotos {
  /** What the gallery and the camera return next. An Error makes them fail. */
  nextPhoto = undefined;
  contentsById = new Map();
  isFull = false;

  pickFromGallery = async () => {
    if (this.nextPhoto instanceof Error) throw this.nextPhoto;
    return this.nextPhoto;
  };

  Camera = createCamera(this.pickFromGallery);

  files = {
    findUri: async (id) => (this.contentsById.has(id) ? `file:///photos/${id}.jpg` : undefined),
    readBase64: async (id) => this.contentsById.get(id),
    writeBase64: async (id, jpegBase64) => {
      if (this.isFull) throw new Error('No space left on device');
      this.contentsById.set(id, jpegBase64);
    },
    listIds: async () => [...this.contentsById.keys()],
    remove: async (ids) => ids.forEach((id) => this.contentsById.delete(id)),
  };
}

function createCamera(takePhoto) {
  return function MemoryCamera({ ref, onReady }) {
    useImperativeHandle(ref, () => ({ takePhoto }));
    useEffect(onReady, [onReady]);
    return null;
  };
}
