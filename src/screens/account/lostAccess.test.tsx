import { AppError } from '@marchante/domain';
import { act, screen, waitFor } from '@testing-library/react-native';

import { CASHIER_PIN, createAccountShop, OWNER_PIN } from '@test/accountShop';
import {
  fillField,
  flushUpdates,
  launchApp,
  openMenuEntry,
  press,
  pressKeys,
  relaunchApp,
} from '@test/renderApp';

let shop, store, server, phone, cashierId;

beforeEach(() => {
  shop = createAccountShop();
  ({ store, server, phone, cashierId } = shop);
  server.callables.redeemInvite = jest.fn(() => ({ customToken: cashierId }));
});

const findMoreTab = () => screen.findByRole('tab', { name: 'Más' });
const waitForSale = (saleId) =>
  waitFor(() => expect(store.getDocument('sales', saleId)).toBeDefined());

/** Queues a sale, closes the app, runs `changeAccess`, and launches connected. Returns the sale's id. */
async function launchAfterChange(memberId, changeAccess) {
  await phone.signIn(memberId);
  const saleId = await shop.sellOffline();
  await phone.close();
  changeAccess();
  phone.setConnected(true);
  await launchApp(phone);
  return saleId;
}

async function submitCode(buttonName) {
  await fillField('Código de invitación', 'K7MP29XQ');
  await press(buttonName);
}

async function signOut() {
  await press(/^Cerrar sesión/);
  await press('Cerrar sesión');
  await screen.findByRole('button', { name: 'Tengo un código' });
}

describe('closed sessions', () => {
  const launchClosedSession = () =>
    launchAfterChange(cashierId, () => shop.closeSessions(cashierId));

  test('replace the store with the reason and the unsent changes', async () => {
    await launchClosedSession();

    expect(await screen.findByText(/cerró tus sesiones/)).toBeOnTheScreen();
    expect(screen.getByText('Faltan subir 2 cambios')).toBeOnTheScreen();
    expect(screen.queryByRole('tab')).toBeNull();
  });

  test('a new code reopens the store and uploads the sale', async () => {
    const saleId = await launchClosedSession();

    await press('Volver a entrar');
    await submitCode('Entrar');

    expect(await findMoreTab()).toBeOnTheScreen();
    await waitForSale(saleId);
  });

  test('leave a shared phone to its other members', async () => {
    await shop.sharePhone();
    await phone.close();
    await launchApp(phone);
    await press(/^Beto/);
    await pressKeys(CASHIER_PIN);
    act(() => shop.closeSessions(cashierId));
    await screen.findByText('Tu sesión se cerró');

    await press('Cambiar de usuario');
    expect(screen.getByText('Sesión cerrada')).toBeOnTheScreen();
    await press(/^Lupita/);
    await pressKeys(OWNER_PIN);

    expect(await findMoreTab()).toBeOnTheScreen();
  });
});

test('an owner whose password changed signs in again and uploads the sale', async () => {
  const saleId = await launchAfterChange(store.ownerId, () => phone.refuseTokens(store.ownerId));
  await screen.findByText(/^Tu contraseña cambió/);

  await press('Volver a entrar');
  await fillField('Contraseña', 'marchante123');
  await press('Entrar');

  expect(await findMoreTab()).toBeOnTheScreen();
  await waitForSale(saleId);
});

describe('a deactivated member', () => {
  test('whose sessions were closed uploads with a new code, and stays out of the store', async () => {
    const saleId = await launchAfterChange(cashierId, () => {
      shop.closeSessions(cashierId);
      shop.setStatus(cashierId, 'uploadOnly');
    });
    await screen.findByText('Tu usuario está desactivado');

    await press('Volver a entrar');
    await submitCode('Entrar');

    expect(await screen.findByText(/Todas tus ventas ya se subieron/)).toBeOnTheScreen();
    expect(store.getDocument('sales', saleId)).toBeDefined();
  });

  test('who signed out uploads with a code once the owner reopens their uploads', async () => {
    const saleId = await launchAfterChange(cashierId, () => shop.setStatus(cashierId, 'blocked'));
    await screen.findByText(/La tienda rechazó el envío/);
    await signOut();
    shop.setStatus(cashierId, 'uploadOnly');

    await press('Tengo un código');
    await submitCode('Unirme');

    await waitForSale(saleId);
    expect(server.callables.redeemInvite.mock.lastCall[0].queuedAuthorIds).toEqual([cashierId]);
  });
});

describe('a deleted store', () => {
  beforeEach(() => launchAfterChange(cashierId, () => shop.deleteStore()));

  test('says so, and keeps the unsent changes', async () => {
    expect(await screen.findByText('Esta tienda se eliminó')).toBeOnTheScreen();
    expect(screen.getByText('2 cambios se quedaron sin subir')).toBeOnTheScreen();
  });

  test('leaves the phone after a confirmation', async () => {
    await press('Quitar de este teléfono');
    await press('Quitar');

    expect(await screen.findByRole('button', { name: 'Entrar' })).toBeOnTheScreen();
    expect((await phone.storage.getAllKeys()).join()).not.toContain(store.storeId);
  });
});

test('a member with only rejected items signs out, and the items stay in storage', async () => {
  await phone.signIn(cashierId);
  await shop.sellOffline();
  store.setDocument('phones', phone.workspace.getPhoneId(), { memberIds: [] });
  phone.setConnected(true);
  await phone.sync();
  await phone.close();
  await launchApp(phone);
  await openMenuEntry('Ajustes');

  await signOut();

  const itemKeys = (await phone.storage.getAllKeys()).filter((key) => key.includes('/outbox/'));
  expect(itemKeys).toHaveLength(2);
});

describe('an interrupted enrolment', () => {
  beforeEach(async () => {
    await launchApp(phone);
    await press('Tengo un código');
  });

  test('repeats its attempt id after a restart, so that the code is not consumed', async () => {
    server.callables.redeemInvite.mockRejectedValueOnce(new AppError('timeout'));
    await submitCode('Unirme');
    await relaunchApp(phone);

    await press('Tengo un código');
    await submitCode('Unirme');

    const [[firstInput], [secondInput]] = server.callables.redeemInvite.mock.calls;
    expect(secondInput.attemptId).toBe(firstInput.attemptId);
  });

  test('whose workspace failed to load continues without a second code', async () => {
    const { getAllKeys } = phone.storage;
    phone.storage.getAllKeys = () =>
      phone.storage.values.has('v1/session')
        ? Promise.reject(new AppError('storage_failed'))
        : getAllKeys.call(phone.storage);
    await submitCode('Unirme');
    await screen.findByText('Algo salió mal');
    phone.storage.getAllKeys = getAllKeys;

    await press('Volver a la tienda');
    await flushUpdates();

    expect(await screen.findByText('Elige un PIN de 4 dígitos')).toBeOnTheScreen();
  });
});
