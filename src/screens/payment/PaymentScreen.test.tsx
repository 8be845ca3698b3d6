import { randomUUID } from 'node:crypto';

import { act, fireEvent, screen } from '@testing-library/react-native';

import { BARCODES, createCounterStore } from '@test/counterStore';
import { openPayment } from '@test/openPayment';
import {
  fillField,
  flushUpdates,
  openMenuEntry,
  openTab,
  press,
  pressKeys,
  relaunchApp,
  renderApp,
  scanBarcode,
} from '@test/renderApp';

const selectMethod = (method) => press(method, 'radio');
const getSavedPayments = (store) => store.getDocuments('sales').flatMap((sale) => sale.payments);

async function selectCreditCustomer() {
  await selectMethod('Fiado');
  await press('Elegir cliente');
  await press(/Fonda del Mercado/);
}

async function payPartInCash(amount) {
  await pressKeys(amount);
  await press(/^Agregar pago/);
}

describe('cash', () => {
  test('a likely bill completes the sale and shows the change', async () => {
    await openPayment('185');
    await press('$200');

    expect(screen.getByLabelText('Entrega de cambio: $15.00')).toBeOnTheScreen();
  });

  test('a typed amount is saved as tendered', async () => {
    const { store } = await openPayment('749');
    await pressKeys('1000');
    await press('Terminar venta');

    expect(getSavedPayments(store)).toMatchObject([
      { method: 'cash', amountCents: 74_900, tenderedCents: 100_000 },
    ]);
  });

  test('a double tap saves one sale', async () => {
    const { store } = await openPayment('185');
    const exactButton = screen.getByRole('button', { name: 'Exacto' });

    fireEvent.press(exactButton);
    fireEvent.press(exactButton);
    await flushUpdates();

    expect(getSavedPayments(store)).toHaveLength(1);
  });

  test('a scan leaves the amount tendered unchanged', async () => {
    await openPayment('185');
    await pressKeys('200');
    await scanBarcode(BARCODES.soda);

    expect(screen.getByLabelText('Recibido: $200.00')).toBeOnTheScreen();
  });

  test('a scan says that its product was not added', async () => {
    await openPayment('185');

    await scanBarcode(BARCODES.soda);

    expect(screen.getByText('Regresa a la venta para agregar ese producto.')).toBeOnTheScreen();
  });
});

test('leaving the starting cash unanswered keeps the cart', async () => {
  await renderApp({ store: createCounterStore() });
  await scanBarcode(BARCODES.soda);
  await press('Cobrar $19.00');
  await press('Cerrar');

  expect(screen.getByRole('button', { name: 'Cobrar $19.00' })).toBeOnTheScreen();
});

test.each([
  ['Tarjeta', 'card'],
  ['Transferencia', 'transfer'],
])('%s saves its reference', async (label, method) => {
  const { store } = await openPayment('185');
  await selectMethod(label);
  await fillField('Referencia (opcional)', ' 048213 ');
  await press('Terminar venta');

  expect(getSavedPayments(store)).toMatchObject([{ method, reference: '048213' }]);
});

describe('full storage', () => {
  test('tells the cashier and keeps the cart', async () => {
    const { phone } = await openPayment('185');
    phone.storage.simulateFullDisk();
    await press('Exacto');

    expect(screen.getByText(/No se pudo guardar en el teléfono/)).toBeOnTheScreen();
    await press('Atrás');
    expect(screen.getByLabelText('Editar Despensa armada')).toBeOnTheScreen();
  });

  test('saves the sale once after space is freed', async () => {
    const { store, phone } = await openPayment('185');
    phone.storage.simulateFullDisk();
    await press('Exacto');
    phone.storage.beforeWrite = () => {};
    await press('Terminar venta');

    expect(getSavedPayments(store)).toMatchObject([{ amountCents: 18_500 }]);
  });
});

describe('split', () => {
  test('takes a card part and then the rest in cash', async () => {
    const { store } = await openPayment('185');
    await press('Dividir pago');
    await pressKeys('100');
    await press('Elegir forma de pago');
    await selectMethod('Tarjeta');
    await press('Agregar pago $100.00');
    await selectMethod('Efectivo');
    await press('$100');

    expect(getSavedPayments(store)).toMatchObject([
      { method: 'card', amountCents: 10_000 },
      { method: 'cash', amountCents: 8500, tenderedCents: 10_000 },
    ]);
  });

  test('typed cash stays when another method is chosen', async () => {
    const { store } = await openPayment('104');
    await pressKeys('50');
    await selectMethod('Tarjeta');
    await press('Terminar venta');

    expect(getSavedPayments(store)).toMatchObject([
      { method: 'cash', amountCents: 5000 },
      { method: 'card', amountCents: 5400 },
    ]);
  });

  test('typed cash for the whole sale is dropped with a message', async () => {
    await openPayment('104');
    await pressKeys('200');
    await selectMethod('Tarjeta');

    expect(screen.getByText('No se cobraron los $200.00 en efectivo.')).toBeOnTheScreen();
  });

  describe('a part of 70.00 that is paid with 100.00', () => {
    async function payPart() {
      await openPayment('185');
      await press('Dividir pago');
      await pressKeys('70');
      await press('Elegir forma de pago');
      await press('$100');
    }

    test('shows its change at once', async () => {
      await payPart();

      expect(screen.getByText('Entrega $30.00 de cambio')).toBeOnTheScreen();
    });

    test('accounts for that change when it is removed', async () => {
      await payPart();
      await press('Efectivo $70.00');

      expect(
        screen.getByText(/\$100\.00 y diste \$30\.00 de cambio\. Devuelve \$70\.00/),
      ).toBeOnTheScreen();
    });

    test('does not ask for that change again at the end', async () => {
      await payPart();
      await selectMethod('Tarjeta');
      await press('Terminar venta');

      expect(screen.queryByText(/cambio/i)).toBeNull();
    });
  });

  test('a held cart shows what is still owed', async () => {
    await openPayment('185');
    await payPartInCash('60');
    await press('Atrás');
    await press('Poner en espera');
    await press('1 venta en espera');

    expect(screen.getByText(/Pagó \$60\.00 de \$185\.00/)).toBeOnTheScreen();
    expect(screen.getByText('$125.00')).toBeOnTheScreen();
  });

  test('a payment survives a restart', async () => {
    const { phone } = await openPayment('185');
    await payPartInCash('100');
    await relaunchApp(phone);
    await press('Cobrar $185.00');

    expect(screen.getByLabelText('Falta por pagar: $85.00')).toBeOnTheScreen();
  });

  test('a payment can be removed', async () => {
    await openPayment('185');
    await payPartInCash('100');
    await press('Efectivo $100.00');
    await press('Quitar');

    expect(screen.getByLabelText('Total: $185.00')).toBeOnTheScreen();
  });

  test('payments over a smaller total cannot finish the sale', async () => {
    await openPayment('185');
    await payPartInCash('100');
    await press('Atrás');
    await scanBarcode(BARCODES.soda);
    await press('Restar Despensa armada');
    await press('Cobrar $19.00');

    expect(screen.getByText(/pasan del total por \$81\.00/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Terminar venta' })).toBeDisabled();
  });
});

describe('terminal', () => {
  /** Writes the charge that the server keeps after a Point approval. */
  async function approveCharge({ store, phone }, amountCents) {
    const draftKey = [...phone.storage.values.keys()].find((key) => key.endsWith('/drafts/carts'));
    const chargeId = randomUUID();
    await act(async () =>
      store.setDocument('payments', chargeId, {
        memberId: store.ownerId,
        cartSaleId: JSON.parse(phone.storage.values.get(draftKey)).cart.saleId,
        amountCents,
        status: 'approved',
        orderId: 'ORD01',
        orderState: 'closed',
        saleId: null,
        refundedCents: 0,
      }),
    );
    return chargeId;
  }

  test('Clip pays the rest of a split', async () => {
    const { store } = await openPayment('185');
    await payPartInCash('100');
    await selectMethod('Terminal');
    await press('Cobrar en terminal');
    await fillField('Referencia', 'A1B2');
    await press('Clip aprobó el pago');

    expect(getSavedPayments(store)).toMatchObject([
      { method: 'cash', amountCents: 10_000 },
      { method: 'terminal_clip', amountCents: 8500, reference: 'A1B2' },
    ]);
  });

  test('an approved charge over the total must be refunded before another payment', async () => {
    const app = await openPayment('100');
    await approveCharge(app, 11_000);

    expect(screen.getByRole('button', { name: 'Devolver $110.00 a la tarjeta' })).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Exacto' })).toBeNull();
  });

  test('an approved Point charge counts toward the sale after a restart', async () => {
    const app = await openPayment('185');
    const chargeId = await approveCharge(app, 10_000);
    await relaunchApp(app.phone);
    await press('Cobrar $185.00');
    await selectMethod('Efectivo');
    await press('Exacto');

    expect(getSavedPayments(app.store)).toMatchObject([
      { method: 'cash', amountCents: 8500 },
      { method: 'terminal_point', amountCents: 10_000, chargeId },
    ]);
  });
});

describe('store credit', () => {
  test('is no method while no customer has any', async () => {
    await openPayment('100');

    expect(screen.queryByRole('radio', { name: 'Saldo a favor' })).toBeNull();
  });

  test('pays a part on the Free plan', async () => {
    const { store } = await openPayment('100', { plan: 'free' });
    await act(async () => void store.addCustomer({ name: 'Doña Inés', balanceCents: -4000 }));
    await selectMethod('Saldo a favor');
    await press('Elegir cliente');
    await press(/^Doña Inés/);
    await press('Agregar pago $40.00');
    await selectMethod('Efectivo');
    await press('Exacto');

    expect(getSavedPayments(store)).toMatchObject([
      { method: 'store_credit', amountCents: 4000 },
      { method: 'cash', amountCents: 6000 },
    ]);
  });
});

test('credit on the Free plan opens Plan', async () => {
  await openPayment('100', { plan: 'free' });
  await selectMethod('Fiado');

  expect(screen.getByRole('heading', { name: 'Plan' })).toBeOnTheScreen();
});

describe('credit, with a limit of 1,000 and a balance of 900', () => {
  test('needs a customer', async () => {
    await openPayment('100');
    await selectMethod('Fiado');

    expect(screen.getByRole('button', { name: 'Terminar venta' })).toBeDisabled();
  });

  test('100 is accepted', async () => {
    const { store } = await openPayment('100');
    await selectCreditCustomer();
    await press('Terminar venta');

    expect(store.getDocuments('balances')).toMatchObject([{ balanceCents: 100_000 }]);
  });

  test('200 is blocked, with the available amount', async () => {
    await openPayment('200');
    await selectCreditCustomer();

    expect(screen.getByText('Solo tiene $100.00 disponibles.')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Terminar venta' })).toBeDisabled();
  });

  test('200 is accepted once the owner raises the limit, and the sale keeps the new balance', async () => {
    const { store } = await openPayment('200');
    await selectCreditCustomer();
    await press('Subir su límite');
    await press('$1,500');
    await press('Terminar venta');
    await press(/^Última venta/);

    expect(store.getDocuments('reviewFlags')).toEqual([]);
    expect(screen.getByLabelText('Saldo por pagar: $1,100.00')).toBeOnTheScreen();
  });

  test('100 on credit and 100 in cash are accepted', async () => {
    const { store } = await openPayment('200');
    await selectCreditCustomer();
    await press('Fiar $100.00 y cobrar el resto');
    await selectMethod('Efectivo');
    await press('Exacto');

    expect(getSavedPayments(store)).toMatchObject([
      { method: 'credit', amountCents: 10_000 },
      { method: 'cash', amountCents: 10_000 },
    ]);
  });
});

test('signing out names the money taken for a held cart', async () => {
  await openPayment('185');
  await payPartInCash('60');
  await press('Atrás');
  await press('Poner en espera');
  await openMenuEntry('Ajustes');
  await press(/^Cerrar sesión/);

  expect(screen.getByText(/ya recibieron \$60\.00 \(Efectivo\)/)).toBeOnTheScreen();
});

test('closing the register names the cash taken for an unfinished sale', async () => {
  const { phone } = await openPayment('185');
  await payPartInCash('100');
  await relaunchApp(phone);
  await openTab('Caja');
  await press('Hacer corte');
  await pressKeys('100');
  await press(/^Cerrar caja/);

  expect(screen.getByText(/\$100\.00 en efectivo de ventas sin terminar/)).toBeOnTheScreen();
});
