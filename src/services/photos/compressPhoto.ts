import { AppError, jpegBase64Schema, TARGET_PHOTO_BASE64_LENGTH } from '@marchante/domain';

const JPEG_QUALITIES = [0.8, 0.65, 0.5, 0.35];

export function getCentralSquare({ width, height }: { width: number; height: number }) {
  const side = Math.min(width, height);
  return {
    originX: Math.floor((width - side) / 2),
    originY: Math.floor((height - side) / 2),
    width: side,
    height: side,
  };
}

/** Returns the base64 JPEG of the highest quality that fits the target size, or else of the lowest. */
export async function compressPhoto(
  encodeJpeg: (quality: number) => Promise<string | undefined>,
): Promise<string> {
  let jpegBase64: string | undefined;
  for (const quality of JPEG_QUALITIES) {
    jpegBase64 = await encodeJpeg(quality);
    if (jpegBase64 && jpegBase64.length <= TARGET_PHOTO_BASE64_LENGTH) break;
  }
  const photo = jpegBase64Schema.safeParse(jpegBase64);
  if (!photo.success) throw new AppError('photo_failed');
  return photo.data;
}
