import { AppError, buildStatusFields } from '@marchante/domain';
import { act, screen, waitFor } from '@testing-library/react-native';

import { MemoryStore } from '@dev/memory/MemoryStore';
import { choosePin, findMoreTab, PASSWORD } from '@test/accountActions';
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
