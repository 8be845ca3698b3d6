import { randomUUID } from 'node:crypto';

import { AppError, HOUR_MS } from '@marchante/domain';
import { act, screen } from '@testing-library/react-native';

import { MemoryStore } from '@dev/memory/MemoryStore';
import { fillField, flushUpdates, openMenuEntry, press, renderApp } from '@test/renderApp';

function addInvite(store, fields = {}) {
  const inviteId = randomUUID();
  store.setDocument('invites', inviteId, {
    code: 'K7MP29XQ',
    memberId: randomUUID(),
    displayName: 'Toño',
    role: 'cashier',
    expiresAtMs: Date.now() + HOUR_MS,
    usedBy: null,
    ...fields,
  });
  return inviteId;
}

async function openTeam(store = new MemoryStore(), options = {}) {
  const app = await renderApp({ store, ...options });
  await openMenuEntry('Equipo');
  return app;
}

async function openMember(role, fields) {
  const store = new MemoryStore();
  const memberId = store.addMember(role, { displayName: 'Toño', ...fields });
  const app = await openTeam(store);
  await press(/^Toño/);
  return { ...app, memberId };
}

describe('invites', () => {
  test('a new invite shows its code', async () => {
    const { server, store } = await openTeam();
    server.callables.inviteMember = (input) => ({ inviteId: addInvite(store, input) });

    await press('Agregar persona');
    await fillField('Nombre', 'Mari');
    await press('Almacén', 'radio');
    await press('Crear código');

    expect(await screen.findByText('K7MP-29XQ')).toBeOnTheScreen();
    expect(screen.getByText('Mari · Almacén')).toBeOnTheScreen();
  });

  test('the WhatsApp message ends with the code', async () => {
    const store = new MemoryStore();
    addInvite(store);
    const { phone } = await openTeam(store);

    await press(/^Toño/);
    await press('Enviar por WhatsApp');

    expect(phone.sharedItems[0].value).toMatch(/^https:\/\/wa\.me\/\?text=.*K7MP-29XQ$/);
  });

  test('the code gives way to a confirmation once it is redeemed', async () => {
    const store = new MemoryStore();
    const inviteId = addInvite(store);
    await openTeam(store);
    await press(/^Toño/);

    act(() => store.setDocument('invites', inviteId, { usedBy: randomUUID() }));

    expect(await screen.findByText('Toño ya entró')).toBeOnTheScreen();
  });

  test('a pending invite takes a seat', async () => {
    const store = new MemoryStore({ plan: 'free' });
    addInvite(store);

    await openTeam(store);

    expect(await screen.findByText('1 de 1 lugar')).toBeOnTheScreen();
  });

  test('offline, the team says that changes need a connection', async () => {
    await openTeam(new MemoryStore(), { isConnected: false });

    expect(await screen.findByText('Requiere conexión')).toBeOnTheScreen();
  });
});

describe('members', () => {
  test('a cashier has no switch for costs', async () => {
    await openMember('cashier');

    expect(screen.getByRole('switch', { name: 'Dar descuentos' })).toBeOnTheScreen();
    expect(screen.queryByRole('switch', { name: 'Ver costos' })).toBeNull();
  });

  test('saves a granted permission', async () => {
    const { server } = await openMember('cashier');
    server.callables.updateMember = jest.fn(() => ({}));

    await press('Dar descuentos', 'switch');
    await press('Guardar');

    expect(server.callables.updateMember.mock.calls[0][0].access).toEqual({
      role: 'cashier',
      permissions: ['sell', 'moveCash', 'takeCustomerPayments', 'applyDiscounts'],
    });
  });

  test('deactivation starts the upload period after a confirmation', async () => {
    const { server, memberId } = await openMember('cashier');
    server.callables.setMemberStatus = jest.fn(() => ({}));

    await press('Desactivar');
    expect(server.callables.setMemberStatus).not.toHaveBeenCalled();
    await press('Desactivar');

    expect(server.callables.setMemberStatus.mock.calls[0][0]).toEqual({
      memberId,
      status: 'uploadOnly',
    });
  });
});

test('reactivating at the member limit opens the Plan screen', async () => {
  const store = new MemoryStore({ plan: 'free' });
  store.addMember('cashier', { displayName: 'Toño', active: false });
  const { server } = await openTeam(store);
  server.callables.setMemberStatus = () => Promise.reject(new AppError('member_limit_reached'));
  await press(/^Toño/);

  await press('Reactivar');

  expect(await screen.findByText(/necesitas el plan Básico/)).toBeOnTheScreen();
});

describe('the review list', () => {
  test('a resolved flag leaves the open list', async () => {
    const store = new MemoryStore();
    const product = store.addProduct();
    store.addSale({ shiftId: store.openShift(), lines: [{ product, unitPriceCents: 1 }] });
    const { server } = await renderApp({ store });
    server.callables.updateReviewFlag = ({ flagId, isResolved }) =>
      store.setDocument('reviewFlags', flagId, { isResolved });
    await openMenuEntry('Por revisar');
    await screen.findByText('Se cobró un precio distinto al del catálogo.');

    await press('Revisado');

    expect(await screen.findByText('Nada por revisar')).toBeOnTheScreen();
  });
});

describe('settings', () => {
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
    const { phone } = await openSettings();

    await press('Notificaciones', 'switch');

    expect(JSON.parse(phone.storage.values.get('v1/preferences')).notificationsOn).toBe(false);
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

  describe('store deletion', () => {
    async function requestDeletion(password, deleteStore) {
      const app = await openSettings();
      app.server.callables.deleteStore = deleteStore;
      await press('Eliminar tienda y cuenta');
      await fillField('Contraseña', password);
      await press('Eliminar para siempre');
      return app;
    }

    test('needs the right password', async () => {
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

    test('keeps the session when the subscription cannot be cancelled', async () => {
      const { phone } = await requestDeletion('marchante123', () =>
        Promise.reject(new AppError('provider_unavailable')),
      );

      await press('Eliminar');

      expect(await screen.findByText(/El proveedor no responde/)).toBeOnTheScreen();
      expect(phone.storage.values.has('v1/session')).toBe(true);
    });
  });
});
