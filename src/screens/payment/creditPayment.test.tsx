import { act, screen } from '@testing-library/react-native';

import { getSavedPayments, openPayment, selectMethod } from '@test/openPayment';
import { press } from '@test/renderApp';

async function selectCreditCustomer() {
  await selectMethod('Fiado');
  await press('Elegir cliente');
  await press(/Fonda del Mercado/);
}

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
