import { randomUUID } from 'node:crypto';

import { MemoryStore } from '@dev/memory/MemoryStore';
import { MAX_PHOTO_BASE64_LENGTH } from '@marchante/domain';
import { callAsOwner, publishTestStore, readServerDocument } from '@test/inProcessFunctions';
import { createJpegBase64 } from '@test/MemoryPhotos';

const jpegBase64 = createJpegBase64();

async function publishStoreWithPhoto({ isUsed = false } = {}) {
  const store = new MemoryStore({ plan: 'free' });
  const photoId = randomUUID();
  store.addProduct({ photoId: isUsed ? photoId : null });
  await publishTestStore(store);
  await callAsOwner(store, 'savePhoto', { photoId, jpegBase64 });
  return { store, photoId, readPhoto: () => readServerDocument(store, 'photos', photoId) };
}

test('stores a photo with its author', async () => {
  const { store, readPhoto } = await publishStoreWithPhoto();

  expect(await readPhoto()).toMatchObject({ jpegBase64, memberId: store.ownerId });
});

test('a second request for the id keeps the first photo', async () => {
  const { store, photoId, readPhoto } = await publishStoreWithPhoto();

  await callAsOwner(store, 'savePhoto', { photoId, jpegBase64: createJpegBase64('other') });

  expect((await readPhoto()).jpegBase64).toBe(jpegBase64);
});

test.each([
  ['another format', Buffer.from('<svg/>').toString('base64')],
  ['text that is not base64', '/9j/"><b>'],
  ['an oversized photo', createJpegBase64('x'.repeat(MAX_PHOTO_BASE64_LENGTH))],
])('refuses %s', async (_description, content) => {
  const { store } = await publishStoreWithPhoto();

  await expect(
    callAsOwner(store, 'savePhoto', { photoId: randomUUID(), jpegBase64: content }),
  ).rejects.toMatchObject({ details: { code: 'invalid_input' } });
});

test('deletes a photo that no product has', async () => {
  const { store, photoId, readPhoto } = await publishStoreWithPhoto();

  await callAsOwner(store, 'deleteUnusedPhoto', { photoId });

  expect(await readPhoto()).toBeUndefined();
});

test('keeps a photo that a product has', async () => {
  const { store, photoId, readPhoto } = await publishStoreWithPhoto({ isUsed: true });

  await callAsOwner(store, 'deleteUnusedPhoto', { photoId });

  expect(await readPhoto()).toBeDefined();
});
