import { PROFILE_ID } from '@marchante/domain';
import { screen } from '@testing-library/react-native';

import { MemoryStore } from '@dev/memory/MemoryStore';
import { fillField, openMenuEntry, press, renderApp } from '@test/renderApp';

const PUBLISHED = { isEnabled: true, slug: 'la-esquina', phoneNumber: '5512345678' };

async function openSettings({ storefront = null, isConnected = true } = {}) {
  const store = new MemoryStore({ plan: 'free' });
  store.setDocument('profile', PROFILE_ID, { storefront });
  store.addProduct({ name: 'Arroz', category: 'Abarrotes' });
  store.addProduct({ name: 'Agua', category: 'Bebidas', isPublished: true });
  store.addProduct({ name: 'Refresco', category: 'Bebidas' });
  const app = await renderApp({ store, isConnected });
  await openMenuEntry(/Tienda en línea/);
  return app;
}

const getPublishedNames = () =>
  ['Agua', 'Arroz', 'Refresco'].filter((name) =>
    screen.queryByRole('switch', { name, checked: true }),
  );

test('the first publication asks for the WhatsApp number', async () => {
  const { server } = await openSettings();
  server.callables.updateStorefront = jest.fn(() => ({ slug: 'la-esquina' }));
  await press('Publicar mi tienda');
  await fillField('Teléfono', '+52 55 1234 5678');
  await press('Publicar mi tienda');

  expect(server.callables.updateStorefront.mock.calls[0][0]).toEqual({
    isEnabled: true,
    phoneNumber: '5512345678',
  });
});

test('publishing requires a connection', async () => {
  await openSettings({ isConnected: false });

  expect(screen.getByRole('button', { name: 'Requiere conexión' })).toBeDisabled();
});

test("sharing sends the store's link", async () => {
  const { phone } = await openSettings({ storefront: PUBLISHED });
  await press('Compartir enlace');

  expect(phone.sharedItems[0].value).toContain('https://tienda.marchante.test/la-esquina');
});

test('the preview explains that it requires a connection', async () => {
  await openSettings({ storefront: PUBLISHED, isConnected: false });
  await press('Vista previa');

  expect(await screen.findByText(/Inténtalo cuando vuelva la señal/)).toBeOnTheScreen();
});

describe('choosing products offline', () => {
  beforeEach(async () => {
    await openSettings({ isConnected: false });
    await press(/Productos publicados/);
  });

  test('one by one', async () => {
    await press('Arroz', 'switch');

    expect(getPublishedNames()).toEqual(['Agua', 'Arroz']);
  });

  test('by category', async () => {
    await press('Bebidas');
    await press('Publicar todos');
    await press('Todos');

    expect(getPublishedNames()).toEqual(['Agua', 'Refresco']);
  });

  test('hiding a partly published category', async () => {
    await press('Bebidas');
    await press('Ocultar todos');

    expect(getPublishedNames()).toEqual([]);
  });

  test('Undo keeps the products that were already published', async () => {
    await press('Publicar todos');
    await press('Deshacer');

    expect(getPublishedNames()).toEqual(['Agua']);
  });
});
