import { createJpegBase64 } from '@test/MemoryPhotos';
import {
  editProduct,
  openOfflinePhone,
  openPhone,
  product,
  reconnect,
  sellPieces,
  server,
  store,
} from '@test/syncFixture';
import { waitUntil } from '@test/waitUntil';

const jpegBase64 = createJpegBase64();
const getServerPhotoIds = () => store.getDocuments('photos').map(({ id }) => id);

/** Does what the editor does, and returns the new photo's id. */
async function setPhoto(phone) {
  const { photos, documents } = phone.workspace;
  const previousIds = [documents.getDocument('products', product.id).photoId].filter(Boolean);
  const photoId = await photos.addPhoto(jpegBase64);
  await photos.saveWithProducts({ previousIds, nextIds: [photoId] }, () =>
    editProduct(phone, { details: { photoId } }),
  );
  return photoId;
}

async function syncPhotos(phone) {
  await reconnect(phone);
  await phone.workspace.photos.uploader.sendNow();
}

describe('upload', () => {
  test('a photo taken offline uploads after a restart', async () => {
    const phone = await openOfflinePhone();
    const photoId = await setPhoto(phone);

    await phone.restart();
    phone.setConnected(true);

    await waitUntil(() => store.getDocument('photos', photoId)?.jpegBase64 === jpegBase64);
  });

  test('a sale made after the photo uploads before it', async () => {
    const phone = await openOfflinePhone();
    await setPhoto(phone);
    await sellPieces(phone);
    const saleCounts = [];
    server.callables.savePhoto = () => saleCounts.push(store.getDocuments('sales').length);

    await syncPhotos(phone);

    expect(saleCounts).toEqual([1]);
  });

  test('a sale uploads while a photo is in flight', async () => {
    const phone = await openPhone();
    server.callables.savePhoto = jest.fn(() => new Promise(() => {}));
    await setPhoto(phone);
    await waitUntil(() => server.callables.savePhoto.mock.calls.length > 0);

    await sellPieces(phone);
    await phone.sync();

    expect(store.getDocuments('sales')).toHaveLength(1);
  });

  test('a failed request is sent again', async () => {
    const phone = await openOfflinePhone();
    const photoId = await setPhoto(phone);
    server.callables.savePhoto = jest
      .fn(server.callables.savePhoto)
      .mockRejectedValueOnce(new Error('Unavailable'));

    await syncPhotos(phone);
    await syncPhotos(phone);

    expect(getServerPhotoIds()).toEqual([photoId]);
  });

  test('a photo uploads as its author while a cashier uses the phone', async () => {
    const cashierId = store.addMember('cashier');
    const phone = await openPhone(cashierId);
    await phone.signIn(store.ownerId);
    phone.setConnected(false);
    const photoId = await setPhoto(phone);

    await phone.sessionStore.getState().activateMember(cashierId);
    phone.setConnected(true);

    await waitUntil(() => store.getDocument('photos', photoId)?.memberId === store.ownerId);
  });

  test('a replaced photo is deleted from the server', async () => {
    const phone = await openPhone();
    await setPhoto(phone);
    await syncPhotos(phone);

    const photoId = await setPhoto(phone);
    await syncPhotos(phone);

    expect(getServerPhotoIds()).toEqual([photoId]);
  });
});

describe('files', () => {
  test('another phone downloads a photo only when asked', async () => {
    const author = await openPhone();
    const photoId = await setPhoto(author);
    await syncPhotos(author);
    const phone = await openPhone(store.addMember('cashier'));
    expect(phone.photos.contentsById.size).toBe(0);

    await phone.workspace.photos.download(photoId, new AbortController().signal);

    expect(phone.photos.contentsById.get(photoId)).toBe(jpegBase64);
  });

  test('a photo that left the screen while queued costs no read', async () => {
    const phone = await openPhone();
    phone.readCount = 0;

    await phone.workspace.photos.download(product.id, AbortSignal.abort());

    expect(phone.readCount).toBe(0);
  });

  test('a launch removes the photo of an abandoned editor, and keeps those in use', async () => {
    const phone = await openOfflinePhone();
    const photoId = await setPhoto(phone);
    await phone.workspace.photos.addPhoto(jpegBase64);

    await phone.restart();
    await waitUntil(() => phone.photos.contentsById.size === 1);

    expect([...phone.photos.contentsById.keys()]).toEqual([photoId]);
  });

  test('the last sign-out removes every photo', async () => {
    const phone = await openPhone();
    await setPhoto(phone);
    await syncPhotos(phone);

    await phone.sessionStore.getState().signOut(store.ownerId);

    expect(phone.photos.contentsById.size).toBe(0);
  });
});
