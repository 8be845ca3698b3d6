import { randomUUID } from 'node:crypto';

import {
  abandonCharge,
  AppError,
  applyCashierReport,
  applyOrderResult,
  CHARGE_TIMEOUT_MS,
} from '@marchante/domain';
import { act, screen, waitForElementToBeRemoved } from '@testing-library/react-native';

import { addApprovedCharge, buildCharge } from '@dev/memory/charges';
import { MemoryStore } from '@dev/memory/MemoryStore';
import { TERMINAL_IDS } from '@dev/providers/mercadoPago/settings';
import {
  fillField,
  flushUpdates,
  openMenuEntry,
  press,
  pressKeys,
  relaunchApp,
  renderApp,
} from '@test/renderApp';

const PAID = { outcome: 'paid', refundedCents: 0 };

function createStore(terminal = { terminalId: TERMINAL_IDS[0] }) {
  const store = new MemoryStore();
  store.addProduct({ name: 'Despensa', priceCents: 10_000, stockMilli: 9000 });
  store.setDocument('profile', 'current', { terminal });
  return store;
}

function updateCharge(store, chargeId, getUpdate) {
  store.setDocument('payments', chargeId, getUpdate(store.getDocument('payments', chargeId)) ?? {});
  return { chargeId };
}

async function renderShop({ store = createStore(), ...options } = {}) {
  const app = await renderApp({ store, ...options });
  const callables = Object.assign(app.server.callables, {
    createTerminalCharge: ({ chargeId, cartSaleId, amountCents }, memberId) =>
      updateCharge(store, chargeId, () => buildCharge({ cartSaleId, amountCents, memberId })),
    refreshTerminalCharge: ({ chargeId }) => ({ chargeId }),
    cancelTerminalCharge: ({ chargeId, reason }) =>
      updateCharge(store, chargeId, (charge) => abandonCharge(charge, reason)),
    reportTerminalResult: ({ chargeId, isPaid }) =>
      updateCharge(store, chargeId, (charge) => applyCashierReport(charge, isPaid)),
    refundTerminalCharge: ({ chargeId, refundedCents }) =>
      updateCharge(store, chargeId, () => ({ refundedCents })),
    listTerminals: () => ({ terminalIds: TERMINAL_IDS }),
  });
  return { ...app, callables };
}

async function addProduct() {
  await fillField('Buscar o escanear', 'despensa');
  await press('Agregar Despensa');
}

async function openPayment(options?) {
  const app = await renderShop(options);
  await addProduct();
  await press(/^Cobrar \$/);
  await press('Abrir caja');
  return app;
}

async function openTerminalSheet() {
  await press('Terminal', 'radio');
  await press('Cobrar en terminal');
}

async function sendCharge() {
  const app = await openPayment();
  await openTerminalSheet();
  await press('Enviar a la terminal');
  return app;
}

async function receiveResult(store, result) {
  const { id } = store.getDocuments('payments').at(-1);
  await act(async () => updateCharge(store, id, (charge) => applyOrderResult(charge, result)));
  await flushUpdates();
}

async function readSavedPayments(store) {
  await screen.findByRole('button', { name: 'Nueva venta' });
  await flushUpdates();
  return store.getDocuments('sales').flatMap((sale) => sale.payments);
}

describe('Point', () => {
  test('waits for the card with a countdown', async () => {
    await sendCharge();

    expect(screen.getByText('Esperando la tarjeta')).toBeOnTheScreen();
    expect(screen.getByRole('timer')).toHaveTextContent(/^(2:00|1:\d\d)$/);
  });

  test("a second card's request names the charge of the first", async () => {
    const { store, callables } = await openPayment();
    await press('Dividir pago');
    await pressKeys('40');
    await press(/^Elegir forma de pago/);
    await openTerminalSheet();
    await press('Enviar a la terminal');
    await receiveResult(store, PAID);
    const [firstCharge] = store.getDocuments('payments');
    callables.createTerminalCharge = jest.fn(callables.createTerminalCharge);
    await waitForElementToBeRemoved(() => screen.queryByText('Pago aprobado'), { timeout: 10_000 });
    await openTerminalSheet();
    await press('Enviar a la terminal');

    expect(callables.createTerminalCharge.mock.calls[0][0].knownChargeIds).toEqual([
      firstCharge.id,
    ]);
  });

  test('an approval completes a split payment', async () => {
    const { store } = await openPayment();
    await pressKeys('40');
    await press(/^Agregar pago/);
    await openTerminalSheet();
    await press('Enviar a la terminal');
    await receiveResult(store, PAID);

    expect(await readSavedPayments(store)).toMatchObject([
      { method: 'cash', amountCents: 4000 },
      {
        method: 'terminal_point',
        amountCents: 6000,
        chargeId: store.getDocuments('payments')[0].id,
      },
    ]);
  });

  test.each([
    ['insufficient_funds', 'Fondos insuficientes'],
    ['terminal_busy', 'La terminal está ocupada'],
  ])('a decline for %s says why', async (reason, expectedTitle) => {
    const { store } = await sendCharge();
    await receiveResult(store, { outcome: 'failed', reason });

    expect(screen.getByText(expectedTitle)).toBeOnTheScreen();
  });

  test('sending again after a decline creates a new charge', async () => {
    const { store } = await sendCharge();
    await receiveResult(store, { outcome: 'failed', reason: 'rejected' });
    await press('Enviar de nuevo');

    expect(store.getDocuments('payments').map(({ status }) => status)).toEqual([
      'declined',
      'pending',
    ]);
  });

  test('sending again does not count a late approval as a split payment', async () => {
    const { store, callables } = await sendCharge();
    const [lateCharge] = store.getDocuments('payments');
    await act(async () =>
      updateCharge(store, lateCharge.id, (charge) => abandonCharge(charge, 'timeout')),
    );
    await flushUpdates();
    await press('Enviar de nuevo');
    await receiveResult(store, { outcome: 'failed', reason: 'terminal_busy' });
    await act(async () =>
      updateCharge(store, lateCharge.id, (charge) => applyOrderResult(charge, PAID)),
    );
    await flushUpdates();
    callables.createTerminalCharge = jest.fn(callables.createTerminalCharge);
    await press('Enviar de nuevo');

    expect(callables.createTerminalCharge.mock.calls[0][0].knownChargeIds).toEqual([]);
  });

  test('sending again after an unanswered request reuses its charge id', async () => {
    const { callables } = await openPayment();
    callables.createTerminalCharge = jest.fn(() => Promise.reject(new AppError('timeout')));
    await openTerminalSheet();
    await press('Enviar a la terminal');
    await press('Enviar a la terminal');

    const [[firstInput], [secondInput]] = callables.createTerminalCharge.mock.calls;
    expect(secondInput).toEqual(firstInput);
  });

  test('the cashier confirms a result that only the terminal shows', async () => {
    const { store } = await sendCharge();
    await receiveResult(store, { outcome: 'needsCheck' });
    await press('Sí se cobró');

    expect(await readSavedPayments(store)).toMatchObject([{ method: 'terminal_point' }]);
  });

  test('the timeout shows although the connection is lost', async () => {
    const { phone } = await sendCharge();
    act(() => phone.setConnected(false));
    phone.clockOffsetMs = CHARGE_TIMEOUT_MS;

    expect(await screen.findByText('Se acabó el tiempo')).toBeOnTheScreen();
  });

  test('cancelling saves no sale and keeps the cart', async () => {
    const { store } = await sendCharge();
    await press('Cancelar cobro');
    await press('Atrás');

    expect(store.getDocuments('payments')).toMatchObject([{ declineReason: 'cancelled' }]);
    expect(store.getDocuments('sales')).toEqual([]);
    expect(screen.getByRole('button', { name: 'Cobrar $100.00' })).toBeOnTheScreen();
  });

  test('closing the sheet while the request is in flight cancels the charge on arrival', async () => {
    const { store, callables } = await openPayment();
    const { createTerminalCharge } = callables;
    let deliverRequest;
    callables.createTerminalCharge = (...parameters) =>
      new Promise((resolve) => {
        deliverRequest = () => resolve(createTerminalCharge(...parameters));
      });
    await openTerminalSheet();
    await press('Enviar a la terminal');
    await press('Cerrar');
    await act(async () => deliverRequest());
    await flushUpdates();

    expect(store.getDocuments('payments')).toMatchObject([{ declineReason: 'cancelled' }]);
  });

  test('a pending charge resumes after a restart', async () => {
    const { phone } = await sendCharge();
    await relaunchApp(phone);
    expect(await screen.findByText('Cobro de $100.00 sin resultado')).toBeOnTheScreen();

    await press(/^Cobrar \$/);
    await openTerminalSheet();
    expect(screen.getByText('Esperando la tarjeta')).toBeOnTheScreen();
  });

  test('without a connection it requires one', async () => {
    await openPayment({ isConnected: false });
    await openTerminalSheet();

    expect(screen.getByText('Requiere conexión')).toBeOnTheScreen();
  });
});

describe('Clip', () => {
  async function openClip() {
    const app = await openPayment({ store: createStore(null) });
    await openTerminalSheet();
    return app;
  }

  test('saves the reference with the payment', async () => {
    const { store } = await openClip();
    await fillField('Referencia', ' 4F7K2 ');
    await press('Clip aprobó el pago');

    expect(await readSavedPayments(store)).toMatchObject([
      { method: 'terminal_clip', amountCents: 10_000, reference: '4F7K2' },
    ]);
  });

  test('needs a reference', async () => {
    await openClip();
    await press('Clip aprobó el pago');

    expect(screen.getByText('Falta este dato.')).toBeOnTheScreen();
  });
});

describe('a charge without a sale', () => {
  async function renderWithCharge(store = createStore(), fields = {}) {
    const { chargeId } = addApprovedCharge(store, fields);
    await renderShop({ store });
    return { store, getCharge: () => store.getDocument('payments', chargeId) };
  }

  const addSale = (store, options) =>
    store.addSale({
      shiftId: store.openShift(),
      lines: [{ product: store.getDocuments('products')[0] }],
      ...options,
    });

  test('is shown until it is refunded', async () => {
    const { getCharge } = await renderWithCharge();
    await press('Revisar');
    await press('Devolver $100.00 a la tarjeta');
    await press('Devolver');

    expect(getCharge().refundedCents).toBe(10_000);
    expect(screen.queryByText('$100.00 cobrados sin venta')).toBeNull();
  });

  test('pays the current cart', async () => {
    const { store, getCharge } = await renderWithCharge();
    await addProduct();
    await press('Revisar');
    await press('Usar en la venta actual');
    await press('Abrir caja');
    await press('Terminar venta');

    expect(await readSavedPayments(store)).toMatchObject([{ chargeId: getCharge().id }]);
  });

  test('attaches to the sale that recorded it as a card payment', async () => {
    const store = createStore();
    const sale = addSale(store, { method: 'card' });
    const { getCharge } = await renderWithCharge(store, { cartSaleId: sale.id });
    await press('Revisar');
    await press('Es el pago de Z-0001');

    expect(getCharge().saleId).toBe(sale.id);
  });

  test('says when the customer paid twice', async () => {
    const store = createStore();
    await renderWithCharge(store, { cartSaleId: addSale(store, { method: 'cash' }).id });
    await press('Revisar');

    expect(screen.getByText(/el cliente pagó doble/)).toBeOnTheScreen();
  });

  test("is not shown to the owner while another member's sale is in progress", async () => {
    await renderWithCharge(createStore(), { memberId: randomUUID() });

    expect(screen.queryByRole('button', { name: 'Revisar' })).toBeNull();
  });
});

test('voiding a Point sale offers its refund', async () => {
  const store = createStore();
  const lines = [{ product: store.getDocuments('products')[0] }];
  store.addSale({ shiftId: store.openShift(), lines, payments: [addApprovedCharge(store)] });
  await renderShop({ store });
  await openMenuEntry('Historial de ventas');
  await press(/Z-0001/);
  await press('Cancelar venta');
  await press('Sí, cancelar');
  await press('Devolver $100.00 a la tarjeta');
  await press('Devolver');

  expect(screen.getByText('Se devolvieron $100.00 a la tarjeta del cliente.')).toBeOnTheScreen();
});

describe('settings', () => {
  test('says when the authorization was not finished', async () => {
    const { callables } = await renderShop({ store: createStore(null) });
    callables.startTerminalConnection = () => ({ authorizationUrl: 'https://auth.test' });
    await openMenuEntry('Terminal de pago');
    await press('Conectar Mercado Pago');

    expect(screen.getByText('La cuenta no se conectó. Inténtalo de nuevo.')).toBeOnTheScreen();
  });

  test('offers to connect again when the token was revoked', async () => {
    const { callables } = await renderShop();
    callables.listTerminals = () => Promise.reject(new AppError('terminal_account_missing'));
    await openMenuEntry('Terminal de pago');

    expect(await screen.findByRole('button', { name: 'Conectar Mercado Pago' })).toBeOnTheScreen();
  });
});
