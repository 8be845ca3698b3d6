import { screen } from '@testing-library/react-native';

import { BARCODES, createCounterStore } from '@test/counterStore';
import { openPayment } from '@test/openPayment';
import { press, renderApp, scanBarcode } from '@test/renderApp';

test('says that an offline sale is saved', async () => {
  await openPayment('185', { isConnected: false });
  await press('$200');

  expect(screen.getByText('Guardada. Se subirá al volver la señal')).toBeOnTheScreen();
});

test('a scan starts the next sale', async () => {
  await openPayment('185');
  await press('$200');
  await scanBarcode(BARCODES.soda);

  expect(screen.getByRole('button', { name: 'Cobrar $19.00' })).toBeOnTheScreen();
});

test('shares as text', async () => {
  const { phone } = await openPayment('185');
  await press('$200');
  await press('Compartir');
  await press('Como mensaje');

  expect(phone.sharedItems[0].value).toContain(
    '1 × Despensa armada: $185.00\n\nTotal: $185.00\nEfectivo: $200.00\nCambio: $15.00',
  );
});

test('gives the unit price and the price per kilo', async () => {
  await renderApp({ store: createCounterStore() });
  for (const name of [/^Bolillo/, /^Bolillo/, /^Jitomate/, '½ kg', /^Cobrar/, 'Abrir caja', '$50'])
    await press(name);

  expect(screen.getByLabelText('2 × Bolillo a $3.00 c/u: $6.00')).toBeOnTheScreen();
  expect(screen.getByLabelText('0.500 kg Jitomate a $30.00/kg: $15.00')).toBeOnTheScreen();
});

test('shares as a PDF named after the receipt number', async () => {
  const { phone } = await openPayment('185');
  await press('Exacto');
  await press('Compartir');
  await press('Como PDF');

  expect(phone.sharedItems).toMatchObject([{ kind: 'pdf', value: { fileName: 'A-0001.pdf' } }]);
});

test('prints', async () => {
  const { phone } = await openPayment('185');
  await press('Exacto');
  await press(/^Última venta/);
  await press('Imprimir');

  expect(phone.sharedItems).toMatchObject([
    { kind: 'print', value: { html: expect.stringContaining('Despensa armada') } },
  ]);
});

test('starts an invoice for the sale', async () => {
  await openPayment('185');
  await press('Exacto');
  await press('Facturar');

  expect(await screen.findByLabelText('RFC')).toBeOnTheScreen();
});

test('opens again from Checkout while the cart is empty', async () => {
  await openPayment('185');
  await press('$200');
  await press('Nueva venta');
  await press(/^Última venta/);

  expect(screen.getByLabelText('Entrega de cambio: $15.00')).toBeOnTheScreen();
});

test('a sale that is voided from the receipt looks voided there and on Checkout', async () => {
  await openPayment('185');
  await press('$200');
  await press('Cancelar venta');
  await press('Sí, cancelar');

  expect(screen.queryByText('Entrega de cambio')).toBeNull();
  expect(screen.queryByRole('button', { name: 'Cancelar venta' })).toBeNull();
  await press('Nueva venta');
  expect(
    screen.getByRole('button', { name: 'Última venta, $185.00, Cancelada' }),
  ).toBeOnTheScreen();
});

test('offers a return', async () => {
  await openPayment('185');
  await press('$200');
  await press(/^Devolver/);

  expect(await screen.findByLabelText('Sumar Despensa armada')).toBeOnTheScreen();
});
