import { screen } from '@testing-library/react-native';

import { BARCODES } from '@test/counterStore';
import { getSavedPayments, openPayment, payPartInCash, selectMethod } from '@test/openPayment';
import {
  openMenuEntry,
  openTab,
  press,
  pressKeys,
  relaunchApp,
  scanBarcode,
} from '@test/renderApp';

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
