import { abandonCharge, AppError, applyOrderResult, CHARGE_TIMEOUT_MS } from '@marchante/domain';
import { act, screen, waitForElementToBeRemoved } from '@testing-library/react-native';

import {
  fillField,
  flushUpdates,
  openMenuEntry,
  press,
  pressKeys,
  relaunchApp,
} from '@test/renderApp';
import {
  addProduct,
  createStore,
  readSavedPayments,
  renderShop,
  updateCharge,
} from '@test/terminalShop';

const PAID = { outcome: 'paid', refundedCents: 0 };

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

  test('sending again after a request without a response reuses its charge id', async () => {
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
    expect(screen.getByText('Esperando la tarjeta')).toBeOnTheScreen();
  });

  describe('a charge that was sent before a restart', () => {
    async function reopenPayment({ isConnected = true } = {}) {
      const app = await sendCharge();
      act(() => app.phone.setConnected(isConnected));
      await relaunchApp(app.phone);
      await press(/^Cobrar \$/);
      return app;
    }

    test('must be cancelled before cash is taken', async () => {
      await reopenPayment();
      expect(screen.queryByRole('button', { name: 'Exacto' })).toBeNull();

      await press('Cancelar cobro');

      expect(screen.getByRole('button', { name: 'Exacto' })).toBeOnTheScreen();
    });

    test('pays the sale once it is approved', async () => {
      const { store } = await reopenPayment();
      await receiveResult(store, PAID);
      await press('Terminar venta');

      expect(await readSavedPayments(store)).toMatchObject([{ method: 'terminal_point' }]);
    });

    test('can be left after a warning when there is no connection', async () => {
      await reopenPayment({ isConnected: false });
      await press('Cobrar de otra forma');
      await press('Cobrar de otra forma');

      expect(screen.getByText(/La terminal aún puede cobrar \$100\.00/)).toBeOnTheScreen();
    });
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
