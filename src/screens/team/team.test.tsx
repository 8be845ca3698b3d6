import { randomUUID } from 'node:crypto';

import { AppError, HOUR_MS } from '@marchante/domain';
import { act, screen, waitFor } from '@testing-library/react-native';

import { MemoryStore } from '@dev/memory/MemoryStore';
import { fillField, openMenuEntry, press, renderApp } from '@test/renderApp';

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

  test('on Free, choosing a stock clerk warns that their screens are locked', async () => {
    await openTeam(new MemoryStore({ plan: 'free' }));
    await press('Agregar persona');

    await press('Almacén', 'radio');

    expect(
      screen.getByText(/pantallas bloqueadas hasta que tengas el plan Básico/),
    ).toBeOnTheScreen();
  });

  test('the WhatsApp message ends with the code', async () => {
    const store = new MemoryStore();
    addInvite(store);
    const { phone } = await openTeam(store);

    await press(/^Toño/);
    await press('Enviar por WhatsApp');

    expect(phone.sharedItems[0].value).toMatch(/^https:\/\/wa\.me\/\?text=.*K7MP-29XQ$/);
  });

  test('the code is replaced by a confirmation once it is redeemed', async () => {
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

  test('revoking a code removes it from the team', async () => {
    const store = new MemoryStore();
    addInvite(store);
    const { server } = await openTeam(store);
    server.callables.revokeInvite = ({ inviteId }) =>
      store.setDocument('invites', inviteId, { isDeleted: true });
    await press(/^Toño/);

    await press('Anular código');
    await press('Anular código');

    expect(await screen.findByText('Invita a quien te ayuda')).toBeOnTheScreen();
  });

  test('offline, the team shows no seat count, which would miss the invites', async () => {
    await openTeam(new MemoryStore({ plan: 'free' }), { isConnected: false });

    await waitFor(() => expect(screen.queryByText('0 de 1 lugar')).toBeNull());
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
    const { server, memberId } = await openMember('cashier');
    server.callables.updateMember = jest.fn(() => ({}));

    await press('Dar descuentos', 'switch');
    await press('Guardar');

    expect(server.callables.updateMember.mock.calls[0][0]).toEqual({
      memberId,
      grantedPermissions: ['applyDiscounts'],
      revokedPermissions: [],
    });
  });

  test('a save of the name does not send a permission that another phone has just revoked', async () => {
    const { server, store, memberId } = await openMember('cashier');
    server.callables.updateMember = jest.fn(() => ({}));
    act(() => store.setDocument('members', memberId, { permissions: ['sell'] }));

    await fillField('Nombre', 'Antonio');
    await press('Guardar');

    expect(server.callables.updateMember.mock.calls[0][0]).toEqual({
      memberId,
      displayName: 'Antonio',
      grantedPermissions: [],
      revokedPermissions: [],
    });
  });

  test('a new code for a member is shown', async () => {
    const { server, store } = await openMember('cashier');
    server.callables.reinviteMember = (input) => ({ inviteId: addInvite(store, input) });

    await press(/^Crear código nuevo/);

    expect(await screen.findByText('K7MP-29XQ')).toBeOnTheScreen();
  });

  test('signs a member out everywhere after a confirmation', async () => {
    const { server, memberId } = await openMember('cashier');
    server.callables.revokeMemberSessions = jest.fn(() => ({}));

    await press(/^Cerrar sus sesiones/);
    await press('Sí, cerrar');

    expect(server.callables.revokeMemberSessions.mock.calls[0][0]).toEqual({ memberId });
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
  function createStoreWithFlaggedSales(saleCount) {
    const store = new MemoryStore();
    const sale = {
      shiftId: store.openShift(),
      lines: [{ product: store.addProduct(), unitPriceCents: 1 }],
    };
    for (let index = 0; index < saleCount; index++) store.addSale(sale);
    return store;
  }

  async function openReviewList(store) {
    const { server } = await renderApp({ store });
    server.callables.updateReviewFlag = ({ flagId: flagIds, isResolved }) =>
      flagIds.forEach((flagId) => store.setDocument('reviewFlags', flagId, { isResolved }));
    await openMenuEntry(/^Por revisar/);
  }

  test('a flagged close opens its shift, with both expected figures', async () => {
    const store = new MemoryStore();
    const shiftId = store.openShift(43_700);
    store.applyItem('shiftClose.create', shiftId, {
      countedCashCents: 43_700,
      displayedCashCents: 40_000,
    });
    await openReviewList(store);

    await press('Ver corte');

    expect(await screen.findByText('Caja exacta')).toBeOnTheScreen();
    expect(screen.getByText('El teléfono esperaba al cerrar')).toBeOnTheScreen();
    expect(screen.getByText('$400.00')).toBeOnTheScreen();
  });

  test('a flagged payment shows its amount and opens its customer', async () => {
    const store = new MemoryStore();
    const customerId = store.addCustomer({ name: 'Doña Mari' });
    store.applyItem('customerPayment.create', customerId, {
      shiftId: store.openShift(),
      method: 'cash',
      amountCents: 5000,
    });
    await openReviewList(store);
    expect(await screen.findByText('$50.00')).toBeOnTheScreen();

    await press('Ver cliente');

    expect(await screen.findByRole('heading', { name: 'Doña Mari' })).toBeOnTheScreen();
  });

  test('Más counts the open flags with no connection', async () => {
    await renderApp({ store: createStoreWithFlaggedSales(3), isConnected: false });

    expect(await screen.findByHintText('3 pendientes por revisar')).toBeOnTheScreen();
  });

  test('a resolved flag leaves the open list', async () => {
    await openReviewList(createStoreWithFlaggedSales(1));
    await screen.findByText('Se cobró un precio distinto al del catálogo.');

    await press('Revisado');

    expect(await screen.findByText('Nada por revisar')).toBeOnTheScreen();
  });

  test('resolves the selected flags together', async () => {
    const store = createStoreWithFlaggedSales(3);
    await openReviewList(store);
    await press('Elegir varios');
    await press('Elegir todos');
    await press(/precio distinto/, 'checkbox');

    await press(/^Marcar como revisados/);

    expect(await screen.findByText('2 marcados como revisados')).toBeOnTheScreen();
    expect(store.getDocuments('reviewFlags').filter((flag) => !flag.isResolved)).toHaveLength(1);
  });
});
