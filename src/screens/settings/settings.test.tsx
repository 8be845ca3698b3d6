import { AppError } from '@marchante/domain';
import { act, screen } from '@testing-library/react-native';

import { MemoryStore } from '@dev/memory/MemoryStore';
import { fillField, flushUpdates, openMenuEntry, press, renderApp } from '@test/renderApp';

async function openSettings(options) {
  const app = await renderApp(options);
  await openMenuEntry('Ajustes');
  return app;
}

async function saveFooter(text) {
  await press(/^Ticket/);
  await fillField('Mensaje al final del ticket', text);
  await press('Guardar');
}

test('stores the notifications switch', async () => {
  const { phone, store } = await openSettings();

  await press('Notificaciones', 'switch');

  expect(JSON.parse(phone.storage.values.get('v1/preferences')).mutedMemberIds).toEqual([
    store.ownerId,
  ]);
});

test('links to the terms', async () => {
  const { phone } = await openSettings();

  await press('Términos de uso');

  expect(phone.sharedItems).toEqual([{ kind: 'url', value: 'https://marchante.test/terminos' }]);
});

test('stores the theme', async () => {
  const { phone } = await openSettings();

  await press('Oscuro', 'radio');

  expect(JSON.parse(phone.storage.values.get('v1/preferences')).theme).toBe('dark');
});

test('switches the language at once', async () => {
  await openSettings();

  await press('English', 'radio');

  expect(await screen.findByText('Notifications')).toBeOnTheScreen();
});

test("hides the store's settings from a cashier", async () => {
  const store = new MemoryStore();

  await openSettings({ store, memberId: store.addMember('cashier') });

  expect(screen.getByText('Notificaciones')).toBeOnTheScreen();
  expect(screen.queryByText('Datos de la tienda')).toBeNull();
});

test('a saved footer keeps a name that another phone changed', async () => {
  const { store, phone } = await openSettings({ isConnected: false });
  await saveFooter('¡Gracias por su compra!');
  store.setDocument('profile', 'current', { name: 'Minisúper Lupita' });

  act(() => phone.setConnected(true));
  await flushUpdates();

  expect(store.getDocument('profile', 'current')).toMatchObject({
    name: 'Minisúper Lupita',
    receiptFooter: '¡Gracias por su compra!',
  });
});

test('saves the scale label layout', async () => {
  const { store } = await openSettings();

  await press(/^Etiquetas de báscula/);
  await press('Precio', 'radio');
  await press('Guardar');

  expect(store.getDocument('profile', 'current').scaleLabelLayout).toEqual({
    prefixLength: 2,
    valueLength: 5,
    valueType: 'price',
  });
});

test('explains why sign-out is refused while a change is queued', async () => {
  await openSettings({ isConnected: false });
  await saveFooter('Vuelva pronto');

  await press(/^Cerrar sesión/);

  expect(screen.getByText(/Hay 1 cambio que solo está en este teléfono/)).toBeOnTheScreen();
});

test('sign-out returns to the sign-in screen', async () => {
  await openSettings();

  await press(/^Cerrar sesión/);
  await press('Cerrar sesión');

  expect(await screen.findByRole('button', { name: 'Entrar' })).toBeOnTheScreen();
});

test("deleting a cashier's account signs them out", async () => {
  const store = new MemoryStore();
  const memberId = store.addMember('cashier');
  const { server } = await openSettings({ store, memberId });
  server.callables.deleteAccount = jest.fn(() => ({}));

  await press('Eliminar mi cuenta');
  await press('Eliminar para siempre');
  await press('Eliminar');

  expect(await screen.findByRole('button', { name: 'Entrar' })).toBeOnTheScreen();
  expect(server.callables.deleteAccount.mock.calls[0][0]).toEqual({ memberId });
});

describe('store deletion', () => {
  async function requestDeletion(password, deleteStore) {
    const app = await openSettings();
    app.server.callables.deleteStore = deleteStore;
    await press('Eliminar tienda y cuenta');
    await fillField('Contraseña', password);
    await press('Eliminar para siempre');
    return app;
  }

  test('needs the correct password', async () => {
    const deleteStore = jest.fn();

    await requestDeletion('incorrecta', deleteStore);

    expect(await screen.findByText('El correo o la contraseña no coinciden.')).toBeOnTheScreen();
    expect(deleteStore).not.toHaveBeenCalled();
  });

  test("removes the store's data from the phone", async () => {
    const { phone, store } = await requestDeletion('marchante123', () => ({}));

    await press('Eliminar');
    await screen.findByRole('button', { name: 'Entrar' });

    expect([...phone.storage.values.keys()].filter((key) => key.includes(store.storeId))).toEqual(
      [],
    );
  });

  test('renews the sign-in for a second attempt after the server found it too old', async () => {
    const deleteStore = jest.fn().mockRejectedValueOnce(new AppError('recent_sign_in_required'));
    const { phone } = await requestDeletion('marchante123', deleteStore);
    await press('Eliminar');
    await screen.findByText(/no se eliminó nada/);
    const signIn = jest.spyOn(phone.services.auth, 'signIn');

    await press('Eliminar para siempre');
    await press('Eliminar');

    expect(await screen.findByRole('button', { name: 'Entrar' })).toBeOnTheScreen();
    expect(signIn).toHaveBeenCalledTimes(1);
  });

  test('keeps the session when the subscription cannot be cancelled', async () => {
    const { phone } = await requestDeletion('marchante123', () =>
      Promise.reject(new AppError('provider_unavailable')),
    );

    await press('Eliminar');

    expect(await screen.findByText(/El proveedor no responde/)).toBeOnTheScreen();
    expect(phone.storage.values.has('v1/session')).toBe(true);
  });
});
