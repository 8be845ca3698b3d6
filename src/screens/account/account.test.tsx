import { AppError } from '@marchante/domain';
import { act, screen, waitFor } from '@testing-library/react-native';

import { choosePin, findMoreTab, PASSWORD } from '@test/accountActions';
import { MemoryServer } from '@test/MemoryServer';
import { fillField, launchApp, openMenuEntry, press, relaunchApp } from '@test/renderApp';
import { TestPhone } from '@test/TestPhone';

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
