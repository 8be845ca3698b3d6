import { randomUUID } from 'node:crypto';

import { act, fireEvent, screen } from '@testing-library/react-native';

import { BARCODES, createCounterStore } from '@test/counterStore';
import { getSavedPayments, openPayment, payPartInCash, selectMethod } from '@test/openPayment';
import {
  fillField,
  flushUpdates,
  press,
  pressKeys,
  relaunchApp,
  renderApp,
  scanBarcode,
} from '@test/renderApp';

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
