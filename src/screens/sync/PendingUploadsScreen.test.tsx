import { randomUUID } from 'node:crypto';

import { AppError } from '@marchante/domain';
import { act, screen } from '@testing-library/react-native';

import { MemoryStore } from '@dev/memory/MemoryStore';
import { buildProductPayload, buildSalePayload } from '@dev/memory/payloads';
import { MemoryServer } from '@test/MemoryServer';
import { flushUpdates, launchApp, openMenuEntry, press, renderApp } from '@test/renderApp';
import { TestPhone } from '@test/TestPhone';

async function openPendingUploads(phone) {
  await phone.close();
  await launchApp(phone);
  await openMenuEntry('Pendientes por subir');
}

async function createPhoneWithOfflineSale() {
  const store = new MemoryStore();
  const product = store.addProduct({ priceCents: 1900 });
  const phone = await new TestPhone(new MemoryServer(store)).signIn();
  phone.setConnected(false);
  const shiftId = randomUUID();
  await phone.workspace.submit('shift.create', shiftId, { openingCashCents: 0 });
  await phone.workspace.submit(
    'sale.create',
    randomUUID(),
    buildSalePayload({ shiftId, receiptNumber: 'A-0001', lines: [{ product }] }),
  );
  return phone;
}

async function submitProduct(phone) {
  const payload = buildProductPayload({ name: 'Bolillo' });
  await phone.workspace.submit('product.create', randomUUID(), payload);
  await phone.sync();
}

/** The server rejects the product because the phone is no longer registered. */
async function createPhoneWithRejectedProduct(role) {
  const store = new MemoryStore();
  const memberId =
    role === 'owner'
      ? store.ownerId
      : store.addMember('cashier', { permissions: ['sell', 'editCatalog'] });
  const phone = await new TestPhone(new MemoryServer(store)).signIn(memberId);
  store.setDocument('phones', phone.workspace.getPhoneId(), { memberIds: [] });
  await submitProduct(phone);
  return { phone, store };
}

test('says that everything is up to date when nothing is queued', async () => {
  await renderApp();
  await openMenuEntry('Pendientes por subir');

  expect(screen.getByText('Todo está al día')).toBeOnTheScreen();
});

test("lists a register's opening within its first sale's row", async () => {
  await openPendingUploads(await createPhoneWithOfflineSale());

  expect(screen.getByText('Venta A-0001')).toBeOnTheScreen();
  expect(screen.getByText(/Con la apertura de caja/)).toBeOnTheScreen();
  expect(screen.queryByText('Apertura de caja')).toBeNull();
});

test('counts an opening and its first sale as one in the header', async () => {
  const phone = await createPhoneWithOfflineSale();
  await phone.close();
  await launchApp(phone);

  expect(await screen.findByText('Sin señal · 1 por subir')).toBeOnTheScreen();
});

test('shows the counted cash of a queued close', async () => {
  const phone = await createPhoneWithOfflineSale();
  const [shift] = phone.workspace.documents.getDocuments('shifts');
  await phone.workspace.submit('shiftClose.create', shift.id, { countedCashCents: 69_000 });
  await openPendingUploads(phone);

  expect(screen.getByText('$690.00')).toBeOnTheScreen();
});

test('empties when the connection returns', async () => {
  const phone = await createPhoneWithOfflineSale();
  await openPendingUploads(phone);

  act(() => phone.setConnected(true));

  expect(await screen.findByText('Todo está al día')).toBeOnTheScreen();
});

test('shows why an item was rejected', async () => {
  await openPendingUploads((await createPhoneWithRejectedProduct('owner')).phone);

  expect(screen.getByText('Este teléfono no está registrado.')).toBeOnTheScreen();
});

test("shows a failed item's subject, time and attempts", async () => {
  await openPendingUploads((await createPhoneWithRejectedProduct('owner')).phone);

  expect(screen.getByText(/^Bolillo\s\S+, \d+:\d\d · 1 intento$/)).toBeOnTheScreen();
});

test('lists a queued sale that has lost its lines', async () => {
  const phone = await createPhoneWithOfflineSale();
  const item = phone.workspace.getPendingItems().at(-1);
  const storageKey = [...phone.storage.values.keys()].find((key) => key.endsWith(item.id));
  await phone.storage.setItem(
    storageKey,
    JSON.stringify({ ...item, payload: { ...item.payload, lines: undefined } }),
  );

  await openPendingUploads(phone);

  expect(screen.getByText('Venta')).toBeOnTheScreen();
});

test('offers no discard for an item that only waits for the signal', async () => {
  await openPendingUploads(await createPhoneWithOfflineSale());

  expect(screen.queryByRole('button', { name: 'Descartar' })).toBeNull();
});

test('Retry all uploads a rejected item again', async () => {
  const store = new MemoryStore();
  const memberId = store.addMember('cashier', { permissions: ['sell', 'editCatalog'] });
  const phone = await new TestPhone(new MemoryServer(store)).signIn(memberId);
  const member = store.getDocument('members', memberId);
  store.setDocument('members', memberId, { ...member, permissions: ['sell'] });
  await submitProduct(phone);
  store.setDocument('members', memberId, member);
  await openPendingUploads(phone);

  await press('Reintentar todo');
  await flushUpdates();

  expect(store.getDocuments('products')).toMatchObject([{ name: 'Bolillo' }]);
});

describe('a phone that the server does not know', () => {
  test.each(['owner', 'cashier'])('is registered again by the %s, and uploads', async (role) => {
    const { phone, store } = await createPhoneWithRejectedProduct(role);
    await openPendingUploads(phone);

    await press('Registrar y reintentar');

    expect(await screen.findByText('Todo está al día')).toBeOnTheScreen();
    expect(store.getDocuments('products')).toMatchObject([{ name: 'Bolillo' }]);
  });

  test("also uploads another member's rejected item", async () => {
    const { phone, store } = await createPhoneWithRejectedProduct('cashier');
    await phone.signIn(store.ownerId);
    await openPendingUploads(phone);

    await press('Registrar y reintentar');

    expect(await screen.findByText('Todo está al día')).toBeOnTheScreen();
    expect(store.getDocuments('products')).toMatchObject([{ name: 'Bolillo' }]);
  });

  test('keeps its item when the registration fails', async () => {
    const { phone } = await createPhoneWithRejectedProduct('owner');
    phone.server.callables.registerPhone = () => Promise.reject(new AppError('server_unreachable'));
    await openPendingUploads(phone);

    await press('Registrar y reintentar');

    expect(await screen.findByTestId('toast')).toBeOnTheScreen();
    expect(screen.getByText('Producto nuevo')).toBeOnTheScreen();
  });
});

test('the owner discards a rejected item after confirming', async () => {
  await openPendingUploads((await createPhoneWithRejectedProduct('owner')).phone);

  await press('Descartar');
  await press('Descartar');

  expect(await screen.findByText('Todo está al día')).toBeOnTheScreen();
});

test("the owner's discard settles the item on the server", async () => {
  const { phone, store } = await createPhoneWithRejectedProduct('owner');
  await openPendingUploads(phone);

  await press('Descartar');
  await press('Descartar');
  await screen.findByText('Todo está al día');

  expect(store.getDocuments('rejectedItems')).toMatchObject([
    { settlement: { type: 'discarded' } },
  ]);
});

test('the confirmation names the item to discard', async () => {
  await openPendingUploads((await createPhoneWithRejectedProduct('owner')).phone);

  await press('Descartar');

  expect(screen.getByText(/^"Producto nuevo" no se aplicó/)).toBeOnTheScreen();
});

test('a cashier cannot discard a rejected item', async () => {
  await openPendingUploads((await createPhoneWithRejectedProduct('cashier')).phone);

  expect(screen.getByText('Producto nuevo')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Descartar' })).toBeNull();
});

test("a cashier on a shared phone sees only the count of the owner's items", async () => {
  const phone = await createPhoneWithOfflineSale();
  const cashierId = phone.server.store.addMember('cashier');
  phone.deliverUpload = () => Promise.reject(new Error('The request was lost'));
  phone.setConnected(true);
  await phone.signIn(cashierId);
  await openPendingUploads(phone);

  expect(screen.getByText(/1 cambio de otra persona/)).toBeOnTheScreen();
  expect(screen.queryByText('Venta A-0001')).toBeNull();
});

test('a failure of the server is not reported as a connection error', async () => {
  const phone = await createPhoneWithOfflineSale();
  phone.deliverUpload = () => Promise.reject(new AppError('server_failed'));
  phone.setConnected(true);

  await openPendingUploads(phone);

  expect(await screen.findAllByText(/^Nuestro servidor tuvo una falla/)).not.toHaveLength(0);
  expect(screen.queryByText(/^Sin señal/)).toBeNull();
});
