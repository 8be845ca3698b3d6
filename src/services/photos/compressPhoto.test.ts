import { createJpegBase64 } from '@test/MemoryPhotos';

import { compressPhoto, getCentralSquare } from './compressPhoto';

const createEncoder = (fullByteCount) => async (quality) =>
  createJpegBase64('x'.repeat(fullByteCount * quality));
const getByteCount = (jpegBase64) => Buffer.from(jpegBase64, 'base64').length;

test('crops a portrait to its centre', () => {
  expect(getCentralSquare({ width: 3000, height: 4001 })).toEqual({
    originX: 0,
    originY: 500,
    width: 3000,
    height: 3000,
  });
});

test('takes the highest quality within 25 KB', async () => {
  expect(getByteCount(await compressPhoto(createEncoder(48_000)))).toBe(24_003);
});

test('takes the lowest quality when none is within 25 KB', async () => {
  expect(getByteCount(await compressPhoto(createEncoder(100_000)))).toBe(35_003);
});

test('refuses a photo that the server would refuse', async () => {
  await expect(compressPhoto(createEncoder(1_000_000))).rejects.toMatchObject({
    code: 'photo_failed',
  });
});
