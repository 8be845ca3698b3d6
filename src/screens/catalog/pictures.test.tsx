import { randomUUID } from 'node:crypto';

import { screen, waitFor } from '@testing-library/react-native';

import { MemoryStore } from '@dev/memory/MemoryStore';
import { createJpegBase64 } from '@test/MemoryPhotos';
import { fillField, openTab, press, renderApp } from '@test/renderApp';

const HIDDEN = { includeHiddenElements: true };
const jpegBase64 = createJpegBase64();

async function openCatalog(productsOptions, appOptions) {
  const store = new MemoryStore({ plan: 'free' });
  const [product] = productsOptions.map((options) => store.addProduct(options));
  if (product.photoId) store.setDocument('photos', product.photoId, { jpegBase64 });
  const app = await renderApp({ store, ...appOptions });
  app.phone.photos.nextPhoto = jpegBase64;
  await openTab('Productos');
  return { ...app, getSavedProduct: () => store.getDocument('products', product.id) };
}

async function openPictureSheet(productOptions, appOptions) {
  const app = await openCatalog([{ name: 'Jitomate', ...productOptions }], appOptions);
  await press(/Jitomate/);
  await press('Cambiar la imagen');
  return app;
}

const findPictures = (testId) => screen.findAllByTestId(testId, HIDDEN);

test('a photo from another phone downloads when its row shows', async () => {
  await openCatalog([{ name: 'Jitomate', photoId: randomUUID() }]);

  await waitFor(async () =>
    expect((await findPictures(/^photo-/))[0].props.source[0].uri).toMatch(/^file:/),
  );
});

test('offline, a photo that the phone lacks falls back to the pictogram', async () => {
  await openCatalog([{ name: 'Jitomate', photoId: randomUUID() }], { isConnected: false });

  expect(await findPictures('pictogram-tomato')).not.toHaveLength(0);
});

test('a chosen pictogram replaces the photo', async () => {
  const { getSavedProduct } = await openPictureSheet({ photoId: randomUUID() });

  await fillField('Buscar un dibujo', 'morron');
  await press('pimiento', 'radio');
  await press('Guardar');

  await waitFor(() =>
    expect(getSavedProduct()).toMatchObject({ pictogram: 'bell-pepper', photoId: null }),
  );
});

test("the camera's photo reaches the server", async () => {
  const { store, getSavedProduct } = await openPictureSheet();

  await press('Cámara');
  await press('Tomar foto');
  await press('Guardar');

  await waitFor(() =>
    expect(store.getDocument('photos', getSavedProduct().photoId)).toMatchObject({ jpegBase64 }),
  );
});

test('offline, Pending uploads counts the photo', async () => {
  await openPictureSheet({}, { isConnected: false });
  await press('Galería');
  await press('Guardar');

  await press(/por subir/);

  expect(await screen.findByText('1 foto se sube después de las ventas.')).toBeOnTheScreen();
});

test('an unreadable photo is explained', async () => {
  const { phone } = await openPictureSheet();
  phone.photos.nextPhoto = new Error('Cannot decode');

  await press('Galería');

  expect(await screen.findByText(/No se pudo usar esa foto/)).toBeOnTheScreen();
});

test('a refused camera points to the gallery', async () => {
  const { phone } = await openPictureSheet();
  phone.cameraPermission = 'denied';

  await press('Cámara');

  expect(await screen.findByText(/o elige una de la galería/)).toBeOnTheScreen();
});

test("a colour's photo goes to each of its sizes only", async () => {
  const groupId = randomUUID();
  const { store } = await openCatalog(
    ['Negro', 'Blanco'].flatMap((color) =>
      ['25', '26'].map((size) => ({
        name: `Tenis ${size} ${color}`,
        variant: { groupId, groupName: 'Tenis', size, color },
      })),
    ),
  );
  await press(/Tenis/);

  await press('Foto en Negro');
  await press('Galería');
  await press('Guardar');

  await waitFor(() => expect(store.getDocuments('photos')).toHaveLength(1));
  const pictured = store.getDocuments('products').filter(({ photoId }) => photoId);
  expect(pictured.map(({ name }) => name)).toEqual(['Tenis 25 Negro', 'Tenis 26 Negro']);
});
