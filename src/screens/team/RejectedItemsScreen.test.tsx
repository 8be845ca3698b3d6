import { randomUUID } from 'node:crypto';

import { screen, within } from '@testing-library/react-native';

import { MemoryStore } from '@dev/memory/MemoryStore';
import { buildProductPayload } from '@dev/memory/payloads';
import { addVoid, buildReturnPayload } from '@dev/memory/reversals';
import { MemoryServer } from '@test/MemoryServer';
import { getSyncStatus } from '@test/phoneActions';
import { launchApp, openMenuEntry, openTab, press, renderApp } from '@test/renderApp';
import { TestPhone } from '@test/TestPhone';

const PRODUCT_PAYLOAD = buildProductPayload({ name: 'Bolillo', priceCents: 350 });

/** The cashier may not edit the catalog. */
function createStoreWithRejectedProduct() {
  const store = new MemoryStore();
  store.tryItem('product.create', randomUUID(), PRODUCT_PAYLOAD, {
    authorId: store.addMember('cashier'),
  });
  return store;
}

async function openRejectedItems(store = createStoreWithRejectedProduct(), options = {}) {
  const app = await renderApp({ store, ...options });
  await openMenuEntry(/^Cambios rechazados/);
  return app;
}

async function applyItem() {
  await press('Aplicar');
  await press('Sí, aplicar');
}

async function discardItem() {
  await press('Descartar');
  await press('Sí, descartar');
}

test('says so when nothing was rejected', async () => {
  await openRejectedItems(new MemoryStore());

  expect(screen.getByText('Ningún cambio rechazado')).toBeOnTheScreen();
});

test('the menu counts the unsettled items', async () => {
  await renderApp({ store: createStoreWithRejectedProduct() });
  await openTab('Más');

  const entry = screen.getByRole('button', { name: /^Cambios rechazados/ });
  expect(within(entry).getByText('1')).toBeOnTheScreen();
});

test('a cashier has no entry in the menu', async () => {
  const store = new MemoryStore();
  await renderApp({ store, memberId: store.addMember('cashier') });
  await openTab('Más');

  expect(screen.queryByText('Cambios rechazados')).toBeNull();
});

test('a row says what the item was, who made it and why it failed', async () => {
  await openRejectedItems();

  expect(screen.getByText(/^Bolillo\sBeto · /)).toBeOnTheScreen();
  expect(screen.getByText('$3.50')).toBeOnTheScreen();
  expect(screen.getByText('La persona no tenía permiso cuando llegó el cambio.')).toBeOnTheScreen();
});

test("a stock adjustment's row shows its quantity", async () => {
  const store = new MemoryStore();
  const payload = {
    productId: store.addProduct().id,
    deltaMilli: -2000,
    reason: 'waste',
    note: '',
  };
  store.tryItem('stockAdjustment.create', randomUUID(), payload, {
    authorId: store.addMember('cashier'),
  });
  await openRejectedItems(store);

  expect(screen.getByText(/2\spzas$/)).toBeOnTheScreen();
});

test('applying an item stores it and lists it as applied', async () => {
  const { store } = await openRejectedItems();

  await applyItem();
  await press('Resueltos', 'radio');

  expect(store.getDocuments('products')).toMatchObject([{ name: 'Bolillo' }]);
  expect(await screen.findByText('Aplicado')).toBeOnTheScreen();
});

test('an item that still fails stays listed with the new cause', async () => {
  const store = new MemoryStore();
  const authorId = store.addMember('cashier');
  store.tryItem('customer.update', randomUUID(), { name: 'Ana' }, { authorId });
  await openRejectedItems(store);

  await applyItem();

  expect(await screen.findByText('Ya no existe lo que intentas cambiar.')).toBeOnTheScreen();
});

test('applying needs a connection', async () => {
  await openRejectedItems(undefined, { isConnected: false });

  expect(screen.getByRole('button', { name: 'Aplicar' })).toBeDisabled();
});

test('discarding works with no connection', async () => {
  await openRejectedItems(undefined, { isConnected: false });

  await discardItem();

  expect(await screen.findByText('Ningún cambio rechazado')).toBeOnTheScreen();
});

test('a return of a voided sale names its receipt and cannot be applied', async () => {
  const store = new MemoryStore();
  const sale = store.addSale({
    shiftId: store.openShift(),
    lines: [{ product: store.addProduct() }],
  });
  addVoid(store, sale.id);
  store.tryItem('saleReturn.create', randomUUID(), buildReturnPayload(sale));
  await openRejectedItems(store);

  expect(screen.getByText('Devolución Z-0001')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Aplicar' })).toBeNull();
});

test('a sale without lines is listed', async () => {
  const store = new MemoryStore();
  store.tryItem('sale.create', randomUUID(), { receiptNumber: 'A-0007' });
  await openRejectedItems(store);

  expect(screen.getByText('El cambio tiene datos que no son válidos.')).toBeOnTheScreen();
});

test.each([
  ['applies', applyItem],
  ['discards', discardItem],
])("the cashier's phone drops its item after the owner %s it", async (_name, settleItem) => {
  const store = new MemoryStore();
  const server = new MemoryServer(store);
  const cashierId = store.addMember('cashier', { permissions: ['sell', 'editCatalog'] });
  const cashierPhone = await new TestPhone(server).signIn(cashierId);
  cashierPhone.setConnected(false);
  await cashierPhone.workspace.submit('product.create', randomUUID(), PRODUCT_PAYLOAD);
  store.setDocument('members', cashierId, { permissions: ['sell'] });
  cashierPhone.setConnected(true);
  await cashierPhone.sync();
  const ownerPhone = await new TestPhone(server).signIn();
  await ownerPhone.close();
  await launchApp(ownerPhone);
  await openMenuEntry(/^Cambios rechazados/);

  await settleItem();
  await screen.findByText('Ningún cambio rechazado');
  await cashierPhone.sync();

  expect(getSyncStatus(cashierPhone)).toMatchObject({ queuedCount: 0, rejectedCount: 0 });
  await cashierPhone.close();
});
