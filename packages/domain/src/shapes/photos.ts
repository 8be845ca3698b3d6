import { z } from 'zod';

/** A photo is a square JPEG with this side, in pixels. */
export const PHOTO_SIZE = 320;
/** 25 KB in base64. A phone lowers the quality until the photo fits, or until the lowest quality. */
export const TARGET_PHOTO_BASE64_LENGTH = 34_000;
/** 75 KB, more than a photo of noise takes at the lowest quality. */
export const MAX_PHOTO_BASE64_LENGTH = 100_000;

/** The first three bytes of every JPEG file. */
const JPEG_BASE64_PREFIX = '/9j/';

export const jpegBase64Schema = z
  .string()
  .max(MAX_PHOTO_BASE64_LENGTH)
  .startsWith(JPEG_BASE64_PREFIX)
  .pipe(z.base64());

/** Never changes: a product's new photo has a new id. */
export interface Photo {
  jpegBase64: string;
  /** The author. */
  memberId: string;
}

export interface PhotoDocuments {
  photos: Photo;
}
