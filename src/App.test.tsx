import { act, render, screen } from '@testing-library/react-native';

import { createFirestorePush } from '@/services/push/firestorePush';
import { createAppRuntime } from '@/store/appRuntime';
import { SyncEngine } from '@/sync/SyncEngine';
import { CASHIER_PIN, createAccountShop, OWNER_PIN } from '@test/accountShop';
import {
  AppProcess,
  flushUpdates,
  launchApp,
  openMenuEntry,
  press,
  pressKeys,
} from '@test/renderApp';
import { waitUntil } from '@test/waitUntil';

afterEach(() => jest.restoreAllMocks());

/** Makes `phone`'s uploads wait until the returned function is called. */
function suspendUploads(phone) {
  const { deliverUpload } = phone;
  let resumeUploads;
  const resumption = new Promise((resolve) => (resumeUploads = resolve));
  phone.deliverUpload = jest.fn(async (...parameters) => {
    await resumption;
    await deliverUpload(...parameters);
  });
  return resumeUploads;
}

async function unlockAs(name, pin) {
  await press(name);
  await pressKeys(pin);
}

test('an app that opens in the middle of a background upload continues it with the same engine', async () => {
  const { store, phone, sellOffline } = createAccountShop();
  phone.services.createPush = createFirestorePush;
  await phone.signIn();
  const saleId = await sellOffline();
  await phone.close();
  phone.setConnected(true);
  phone.setForeground(false);
  const resumeUploads = suspendUploads(phone);
  const startEngine = jest.spyOn(SyncEngine.prototype, 'start');
  const runtime = createAppRuntime(phone.services);
  const backgroundRun = phone.runBackgroundTask();
  await waitUntil(() => phone.deliverUpload.mock.calls.length > 0);

  phone.setForeground(true);
  render(<AppProcess runtime={runtime} />);
  await screen.findByText(/^Subiendo/);
  resumeUploads();
  await act(() => backgroundRun);

  expect(await screen.findByText('Al día')).toBeOnTheScreen();
  expect(store.getDocument('sales', saleId)).toBeDefined();
  expect(phone.deliverUpload).toHaveBeenCalledTimes(1);
  expect(startEngine).toHaveBeenCalledTimes(1);
});

describe('a shared phone', () => {
  let phone;

  beforeEach(async () => {
    const shop = createAccountShop();
    await shop.sharePhone();
    ({ phone } = shop);
    await phone.close();
  });

  test('locks when its screens are created again in the same process', async () => {
    const runtime = createAppRuntime(phone.services);
    render(<AppProcess runtime={runtime} />);
    await unlockAs(/^Lupita/, OWNER_PIN);
    await screen.findByRole('tab', { name: 'Más' });

    screen.rerender(<AppProcess runtime={runtime} hasScreens={false} />);
    screen.rerender(<AppProcess runtime={runtime} />);
    await flushUpdates();

    expect(await screen.findByRole('button', { name: /^Beto/ })).toBeOnTheScreen();
    expect(screen.queryByRole('tab', { name: 'Más' })).toBeNull();
  });

  test("keeps the owner's notifications on when a cashier turns theirs off", async () => {
    await launchApp(phone);
    await unlockAs(/^Beto/, CASHIER_PIN);
    await openMenuEntry('Ajustes');
    await press('Notificaciones', 'switch');
    await press('Atrás');
    await press('Cambiar de usuario');

    await unlockAs(/^Lupita/, OWNER_PIN);
    await openMenuEntry('Ajustes');

    expect(screen.getByRole('switch', { name: 'Notificaciones' })).toBeChecked();
  });
});
