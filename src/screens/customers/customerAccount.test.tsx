import { DAY_MS } from '@marchante/domain';
import { screen, waitFor } from '@testing-library/react-native';

import { openDetail } from '@test/customerDetail';
import { press, pressKeys } from '@test/renderApp';

async function openPaymentSheet() {
  await press('Registrar abono');
  await press('Abrir caja');
}

function addPayment(store, customerId) {
  const payment = { shiftId: store.openShift(), method: 'cash', amountCents: 20_000 };
  store.applyItem('customerPayment.create', customerId, payment);
}

describe('detail', () => {
  test('shows the debt and the available credit', async () => {
    await openDetail();

    expect(screen.getByLabelText('Debe: $700.00')).toBeOnTheScreen();
    expect(screen.getByText('Disponible $300.00')).toBeOnTheScreen();
  });

  test('a cashier cannot edit', async () => {
    await openDetail({ role: 'cashier' });

    expect(screen.queryByRole('button', { name: 'Editar cliente' })).toBeNull();
  });

  test('older movements load online and continue the running balance', async () => {
    await openDetail({ addHistory: addPayment });
    expect(screen.queryByText('Saldo de la libreta')).toBeNull();

    await press('Ver movimientos anteriores');

    expect(await screen.findByText('Saldo $700.00')).toBeOnTheScreen();
  });

  test('older movements ask for a connection when offline', async () => {
    await openDetail({ isConnected: false });
    await press('Ver movimientos anteriores');

    expect(await screen.findByText(/Requiere conexión/)).toBeOnTheScreen();
  });

  test("the statement opens the customer's WhatsApp chat", async () => {
    const { phone } = await openDetail({ addHistory: addPayment, isConnected: false });
    await press('Enviar estado de cuenta');

    const url = new URL(phone.sharedItems[0].value);
    expect(url.pathname).toBe('/525512345678');
    expect(url.searchParams.get('text')).toMatch(
      /Saldo anterior: \$700\.00\n.* Abono en efectivo: − \$200\.00\n\nSaldo por pagar: \$500\.00/,
    );
  });

  test('the statement of a debt older than the history lists its movements', async () => {
    const { phone } = await openDetail();
    await press('Enviar estado de cuenta');

    expect(new URL(phone.sharedItems[0].value).searchParams.get('text')).toContain(
      'Saldo de la libreta: + $700.00',
    );
  });

  test('offline, a statement with no movements asks first', async () => {
    const { phone } = await openDetail({ isConnected: false });
    await press('Enviar estado de cuenta');

    expect(screen.getByText('Sus movimientos necesitan conexión')).toBeOnTheScreen();
    expect(phone.sharedItems).toEqual([]);
  });
});

describe('payment', () => {
  test('a cashier takes one offline after a downgrade, opening a shift first', async () => {
    await openDetail({ plan: 'free', role: 'cashier', isConnected: false });
    await openPaymentSheet();
    await pressKeys('200');
    await press('Guardar abono');

    expect(await screen.findByLabelText('Debe: $500.00')).toBeOnTheScreen();
  });

  test('it counts in the shift under its method', async () => {
    const { store } = await openDetail();
    await openPaymentSheet();
    await press('Liquidar');
    await press('Transferencia', 'radio');
    await press('Guardar abono');

    await waitFor(() =>
      expect(store.getDocuments('shifts')[0].totals.customerPayments).toEqual({ transfer: 70_000 }),
    );
  });

  test('it cannot exceed the balance', async () => {
    await openDetail();
    await openPaymentSheet();
    await pressKeys('700.01');

    expect(screen.getByText('El abono no puede pasar de $700.00.')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Guardar abono' })).toBeDisabled();
  });
});

describe('payment void', () => {
  async function voidPayment() {
    await press(/^Abono en efectivo/);
    await press('Cancelar abono');
    await press('Sí, cancelar');
  }

  function addOldPayment(store, customerId) {
    const options = { createdAtMs: Date.now() - 50 * DAY_MS };
    const payment = { shiftId: store.openShift(0, options), method: 'cash', amountCents: 20_000 };
    store.applyItem('customerPayment.create', customerId, payment, options);
  }

  test('restores the balance offline', async () => {
    await openDetail({ addHistory: addPayment, isConnected: false });

    await voidPayment();

    expect(screen.getByLabelText('Debe: $700.00')).toBeOnTheScreen();
  });

  test('is offered only once', async () => {
    await openDetail({ addHistory: addPayment, isConnected: false });
    await voidPayment();

    await press(/^Abono en efectivo/);

    expect(screen.getByText(/Este abono se canceló/)).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Cancelar abono' })).toBeNull();
  });

  test('is not offered to a cashier', async () => {
    await openDetail({ addHistory: addPayment, role: 'cashier' });

    await press(/^Abono en efectivo/);

    expect(screen.getByText(/pide al dueño que lo cancele/)).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Cancelar abono' })).toBeNull();
  });

  test('shows on the statement', async () => {
    const { phone } = await openDetail({ addHistory: addPayment, isConnected: false });
    await voidPayment();

    await press('Enviar estado de cuenta');

    expect(new URL(phone.sharedItems[0].value).searchParams.get('text')).toMatch(
      /Abono cancelado: \+ \$200\.00\n\nSaldo por pagar: \$700\.00/,
    );
  });

  test("of a closed shift's cash opens the owner's register first", async () => {
    const { store } = await openDetail({
      addHistory(historyStore, customerId) {
        addPayment(historyStore, customerId);
        const [shift] = historyStore.getDocuments('shifts');
        historyStore.applyItem('shiftClose.create', shift.id, { countedCashCents: 0 });
      },
    });

    await voidPayment();
    await pressKeys('500');
    await press('Abrir caja');

    await waitFor(() =>
      expect(store.getDocuments('shifts').at(-1).totals.customerPayments).toEqual({
        cash: -20_000,
      }),
    );
  });

  test('works on a payment older than the history', async () => {
    await openDetail({ addHistory: addOldPayment });
    await press('Ver movimientos anteriores');
    await screen.findByText('Abono en efectivo');

    await voidPayment();

    expect(await screen.findByText(/ Cancelado$/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Debe: $700.00')).toBeOnTheScreen();
  });
});
