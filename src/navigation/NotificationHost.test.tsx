import { act, screen } from '@testing-library/react-native';

import { MemoryStore } from '@dev/memory/MemoryStore';
import {
  flushUpdates,
  launchApp,
  openMenuEntry,
  press,
  relaunchApp,
  renderApp,
} from '@test/renderApp';

const REJECTION = { type: 'itemRejected', itemType: 'sale.create', rejection: 'duplicate_id' };

async function renderStore(plan = 'pro') {
  const store = new MemoryStore({ plan });
  const { id: productId, name: productName } = store.addProduct({ name: 'Leche entera' });
  const lowStock = {
    type: 'lowStock',
    productId,
    productName,
    baseUnit: 'piece',
    quantityMilli: 3000,
  };
  return { ...(await renderApp({ store })), lowStock };
}

async function pressMessage(phone, message) {
  phone.push.emitMessage(message);
  act(() => phone.notifier.pressNotification(phone.notifier.notifications.at(-1)));
  await flushUpdates();
}

async function toggleNotifications() {
  await openMenuEntry('Ajustes');
  await press('Notificaciones', 'switch');
}

const findHeading = (name) => screen.findByRole('heading', { name });

test('registers and asks for the permission', async () => {
  const { phone } = await renderStore();

  expect(phone.push.calls).toEqual(['register']);
  expect(phone.notifier.permissionRequestCount).toBe(1);
});

test('shows a message while the app is open', async () => {
  const { phone, lowStock } = await renderStore();
  phone.push.emitMessage(lowStock);

  expect(phone.notifier.notifications).toMatchObject([
    { title: 'Por agotarse: Leche entera', body: 'Existencias: 3 pzas.' },
  ]);
});

test('with the switch off it unregisters and shows nothing', async () => {
  const { phone, lowStock } = await renderStore();
  await toggleNotifications();
  phone.push.emitMessage(lowStock);

  expect(phone.push.calls).toEqual(['register', 'unregister']);
  expect(phone.notifier.notifications).toEqual([]);
});

test('with the switch off it does not register after a restart', async () => {
  const { phone } = await renderStore();
  await toggleNotifications();
  await relaunchApp(phone);

  expect(phone.push.calls.filter((call) => call === 'register')).toHaveLength(1);
});

test('Settings says when the system blocks notifications', async () => {
  const { phone } = await renderStore();
  phone.notifier.isPermissionDenied = true;
  await openMenuEntry('Ajustes');

  expect(await screen.findByText(/tiene bloqueadas las notificaciones/)).toBeOnTheScreen();
});

test("pressing low stock opens the product's stock", async () => {
  const { phone, lowStock } = await renderStore();
  await pressMessage(phone, lowStock);

  expect(await findHeading('Leche entera')).toBeOnTheScreen();
});

test('on Free, pressing low stock opens the catalog', async () => {
  const { phone, lowStock } = await renderStore('free');
  await pressMessage(phone, lowStock);

  expect(screen.getByRole('tab', { name: 'Productos' })).toBeSelected();
});

test('pressing a summary of received orders opens the orders', async () => {
  const { phone } = await renderStore();
  await pressMessage(phone, { type: 'summary', eventType: 'orderReceived', count: 4 });

  expect(await findHeading('Compras')).toBeOnTheScreen();
});

test('a press that launches the app opens its screen', async () => {
  const { phone } = await renderStore();
  phone.push.emitMessage(REJECTION);
  screen.unmount();
  phone.notifier.pressNotification(phone.notifier.notifications[0]);
  await launchApp(phone);

  expect(await findHeading('Pendientes por subir')).toBeOnTheScreen();
});
