import { AppError, buildStatusFields } from '@marchante/domain';
import { act, screen, waitFor } from '@testing-library/react-native';

import { MemoryStore } from '@dev/memory/MemoryStore';
import { MemoryServer } from '@test/MemoryServer';
import {
  fillField,
  flushUpdates,
  launchApp,
  openMenuEntry,
  press,
  pressKeys,
  relaunchApp,
  renderApp,
} from '@test/renderApp';
import { TestPhone } from '@test/TestPhone';

const PASSWORD = 'marchante123';

const findMoreTab = () => screen.findByRole('tab', { name: 'Más' });

async function launchSignedOut() {
  const server = new MemoryServer();
  const phone = new TestPhone(server);
  await launchApp(phone);
  return { server, phone, store: server.store };
}

async function submitSignIn(memberId, password = PASSWORD) {
  await fillField('Correo', `${memberId}@marchante.test`);
  await fillField('Contraseña', password);
  await press('Entrar');
}

async function submitCode(code) {
  await fillField('Código de invitación', code);
  await press('Unirme');
}

async function choosePin(pin) {
  await screen.findByText('Elige un PIN de 4 dígitos');
  await pressKeys(pin);
  await pressKeys(pin);
}

/** A phone with the owner (PIN 1111) and a cashier (PIN 2222), relaunched offline. */
async function launchSharedPhone() {
  const store = new MemoryStore();
  const cashierId = store.addMember('cashier');
  const phone = new TestPhone(new MemoryServer(store));
  for (const [memberId, pin] of [
    [store.ownerId, '1111'],
    [cashierId, '2222'],
  ]) {
    await phone.signIn(memberId);
    await phone.sessionStore.getState().savePin(pin);
  }
  await phone.close();
  phone.setConnected(false);
  await launchApp(phone);
  return { phone, store };
}

describe('signing in', () => {
  test('shows the error for a wrong password', async () => {
    const { store } = await launchSignedOut();

    await submitSignIn(store.ownerId, 'incorrecta');

    expect(await screen.findByText('El correo o la contraseña no coinciden.')).toBeOnTheScreen();
  });

  test('keeps the session and the data after an offline restart', async () => {
    const { store, phone } = await launchSignedOut();
    await submitSignIn(store.ownerId);
    await findMoreTab();
    act(() => phone.setConnected(false));

    await relaunchApp(phone);
    await openMenuEntry('Equipo');

    expect(await screen.findByRole('button', { name: /^Lupita/ })).toBeOnTheScreen();
  });

  test('finishes the store of an account whose sign-up was interrupted', async () => {
    const { server, store } = await launchSignedOut();
    server.callables.createStore = ({ ownerName }, userId) => {
      store.addMember('owner', { displayName: ownerName }, userId);
      return { storeId: store.storeId };
    };
    await submitSignIn('chela');

    await fillField('Nombre de la tienda', 'Frutería Chela');
    await fillField('Tu nombre', 'Chela');
    await fillField('Contraseña', PASSWORD);
    await press('Crear tienda');

    expect(await screen.findByText('¿Qué vendes?')).toBeOnTheScreen();
  });

  test('sends a password reset link to the typed address', async () => {
    const { phone } = await launchSignedOut();
    const sendPasswordReset = jest.spyOn(phone.services.auth, 'sendPasswordReset');
    await fillField('Correo', ' Lupita@Correo.mx ');

    await press('Olvidé mi contraseña');
    await press('Enviar enlace');

    expect(await screen.findByText('Revisa tu correo')).toBeOnTheScreen();
    expect(sendPasswordReset).toHaveBeenCalledWith(expect.any(String), 'lupita@correo.mx');
  });
});

describe('an expired session', () => {
  test('uploads its queue after the password is entered again', async () => {
    const { phone, store } = await renderApp();
    const { deliverUpload } = phone;
    phone.deliverUpload = () => Promise.reject(new AppError('session_expired'));
    await openMenuEntry('Ajustes');
    await press(/^Datos de la tienda/);
    await fillField('Nombre de la tienda', 'Minisúper Lupita');
    await press('Guardar');
    await press('Atrás');
    await openMenuEntry('Pendientes por subir');
    await press('Volver a entrar');
    phone.deliverUpload = deliverUpload;

    await fillField('Contraseña', PASSWORD);
    await press('Entrar');

    await waitFor(() =>
      expect(store.getDocument('profile', 'current').name).toBe('Minisúper Lupita'),
    );
  });

  test("of a member who signed out names them, and does not ask for the owner's password", async () => {
    const store = new MemoryStore();
    const cashierId = store.addMember('cashier');
    const phone = await new TestPhone(new MemoryServer(store)).signIn(cashierId);
    phone.deliverUpload = () => Promise.reject(new AppError('session_expired'));
    await phone.workspace.submit('shift.create', phone.services.device.createId(), {
      openingCashCents: 0,
    });
    await phone.sync();
    await phone.sessionStore.getState().signOut(cashierId);
    await phone.signIn(store.ownerId);
    await phone.close();
    await launchApp(phone);

    await openMenuEntry(/^Pendientes por subir/);

    expect(await screen.findByText(/^Beto cerró sesión con cambios sin subir/)).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Volver a entrar' })).toBeNull();
  });
});

describe('signing up', () => {
  async function submitSignUp(memberId) {
    await press('Crear mi tienda gratis');
    await fillField('Nombre de la tienda', 'Frutería Chela');
    await fillField('Tu nombre', 'Chela');
    await fillField('Correo', `${memberId}@marchante.test`);
    await fillField('Contraseña', PASSWORD);
    await press('Crear tienda');
  }

  test("with an owner's e-mail and password says that the account exists", async () => {
    const { store } = await launchSignedOut();

    await submitSignUp(store.ownerId);

    expect(await screen.findByText(/^Ese correo ya tiene una cuenta/)).toBeOnTheScreen();
  });

  test('links to the privacy notice', async () => {
    const { phone } = await launchSignedOut();
    await press('Crear mi tienda gratis');

    await press('Aviso de privacidad');

    expect(phone.sharedItems).toEqual([
      { kind: 'url', value: 'https://marchante.test/privacidad' },
    ]);
  });

  test('can be repeated after the response to a created store was lost', async () => {
    const { server, store } = await launchSignedOut();
    server.callables.createStore = ({ ownerName }, userId) => {
      if (store.getDocument('members', userId)) return { storeId: store.storeId };
      store.addMember('owner', { displayName: ownerName }, userId);
      throw new AppError('timeout');
    };
    await submitSignUp('chela');

    await press('Crear tienda');

    expect(await screen.findByText('¿Qué vendes?')).toBeOnTheScreen();
  });

  test('shows a malformed RFC and a short password beside their fields', async () => {
    await launchSignedOut();
    await press('Crear mi tienda gratis');

    await fillField('RFC (opcional)', 'ABC123');
    await fillField('Contraseña', 'corta');

    expect(screen.getByText(/El RFC tiene 12 o 13 caracteres/)).toBeOnTheScreen();
    expect(screen.getByText('Usa una contraseña de al menos 8 caracteres.')).toBeOnTheScreen();
  });
});

describe('joining', () => {
  test('a scanned code leads to the PIN step and then to the store', async () => {
    const { server, store, phone } = await launchSignedOut();
    server.callables.redeemInvite = jest.fn(() => ({ customToken: store.addMember('cashier') }));
    await press('Tengo un código');
    await press('Escanear QR');
    await waitFor(() => expect(phone.showToCamera).toBeDefined());

    act(() => phone.showToCamera('K7MP-29XQ'));
    await choosePin('0420');

    expect(await findMoreTab()).toBeOnTheScreen();
    expect(server.callables.redeemInvite.mock.calls[0][0].code).toBe('K7MP29XQ');
  });

  test('submitting while the camera is open shows what the field lacks', async () => {
    await launchSignedOut();
    await press('Tengo un código');
    await press('Escanear QR');

    await press('Unirme');

    expect(await screen.findByText('El código tiene 8 letras y números.')).toBeOnTheScreen();
  });

  test('a stock clerk lands on Inventory', async () => {
    const { server, store } = await launchSignedOut();
    server.callables.redeemInvite = () => ({ customToken: store.addMember('stock') });
    await press('Tengo un código');

    await submitCode('K7MP29XQ');
    await choosePin('0420');

    expect(await screen.findByRole('tab', { name: 'Inventario' })).toBeSelected();
  });

  test('a retry after a lost response repeats the attempt id', async () => {
    const { server } = await launchSignedOut();
    server.callables.redeemInvite = jest.fn().mockRejectedValue(new AppError('timeout'));
    await press('Tengo un código');

    await submitCode('k7mp 29xq');
    await submitCode('k7mp 29xq');

    const [[firstInput], [secondInput]] = server.callables.redeemInvite.mock.calls;
    expect(secondInput.attemptId).toBe(firstInput.attemptId);
  });
});

describe('a shared phone', () => {
  test('the owner chooses a PIN before anyone can be added', async () => {
    await renderApp();

    await openMenuEntry('Cambiar de usuario');
    expect(screen.queryByText('Agregar a alguien más')).toBeNull();
    await choosePin('1111');

    expect(await screen.findByText('Agregar a alguien más')).toBeOnTheScreen();
  });

  test('a PIN that is repeated differently is not saved', async () => {
    const { phone } = await renderApp();
    await openMenuEntry('Cambiar de usuario');

    await pressKeys('1111');
    await pressKeys('1112');

    expect(screen.getByText(/Los PIN no coinciden/)).toBeOnTheScreen();
    expect([...phone.secretStorage.values.keys()]).not.toContainEqual(
      expect.stringContaining('pins/'),
    );
  });

  test('switches member by PIN with no connection', async () => {
    await launchSharedPhone();

    await press(/^Lupita/);
    await pressKeys('1111');
    await openMenuEntry('Cambiar de usuario');
    await press(/^Beto/);
    await pressKeys('2222');
    await press('Más', 'tab');

    expect(screen.getByText('Beto · Cajero')).toBeOnTheScreen();
    expect(screen.queryByText('Equipo')).toBeNull();
  });

  test('shows a countdown after five wrong PINs', async () => {
    await launchSharedPhone();
    await press(/^Lupita/);

    for (let attemptIndex = 0; attemptIndex < 5; attemptIndex++) await pressKeys('2222');

    expect(screen.getByText(/Prueba de nuevo en 0:\d\d/)).toBeOnTheScreen();
    expect(screen.getByLabelText('1')).toBeDisabled();
  });

  test('the password replaces a forgotten PIN', async () => {
    const { phone } = await launchSharedPhone();
    act(() => phone.setConnected(true));
    await press(/^Lupita/);

    await press('Olvidé mi PIN');
    await fillField('Contraseña', PASSWORD);
    await press('Entrar');
    await choosePin('9090');
    await relaunchApp(phone);
    await press(/^Lupita/);
    await pressKeys('9090');

    expect(await findMoreTab()).toBeOnTheScreen();
  });
});

describe('a deactivated member', () => {
  test('can sign out once their queue has uploaded', async () => {
    const store = new MemoryStore();
    const cashierId = store.addMember('cashier');
    const phone = await new TestPhone(new MemoryServer(store)).signIn(cashierId);
    phone.setConnected(false);
    await phone.workspace.submit('shift.create', phone.services.device.createId(), {
      openingCashCents: 0,
    });
    await phone.close();
    store.setDocument('members', cashierId, {
      ...buildStatusFields('uploadOnly', Date.now()),
      claimsVersion: 2,
    });

    phone.setConnected(true);
    await launchApp(phone);
    await flushUpdates();

    expect(await screen.findByText('Tu usuario está desactivado')).toBeOnTheScreen();
    expect(await screen.findByText(/Todas tus ventas ya se subieron/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Cerrar sesión' })).toBeEnabled();
  });
});
