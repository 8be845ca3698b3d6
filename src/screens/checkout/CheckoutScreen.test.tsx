import { screen } from '@testing-library/react-native';

import { MemoryStore } from '@dev/memory/MemoryStore';
import { getChargeButton, renderCheckout } from '@test/checkoutActions';
import { BARCODES } from '@test/counterStore';
import { fillField, press, pressKeys, renderApp, scanBarcode } from '@test/renderApp';

const search = (query) => fillField('Buscar o escanear', query);

describe('adding products', () => {
  test('a weighed favourite takes kilograms', async () => {
    await renderCheckout();
    await press('Jitomate, $30.00 / kg');
    await pressKeys('0.750');
    await press('Agregar $22.50');

    expect(getChargeButton('$22.50')).toBeOnTheScreen();
  });

  test('the weight keypad stops at three decimals', async () => {
    await renderCheckout();
    await press('Jitomate, $30.00 / kg');
    await pressKeys('0.7509');

    expect(screen.getByLabelText('0.750 kg')).toBeOnTheScreen();
  });

  test('a weighed product takes an amount', async () => {
    await renderCheckout();
    await search('jamon');
    await press('Agregar Jamón de pavo');
    await press('Importe', 'radio');
    await pressKeys('20');
    await press('Agregar $20.00');

    expect(screen.getByLabelText('Cantidad de Jamón de pavo: 0.154 kg')).toBeOnTheScreen();
  });

  test('an open-price product asks for its price', async () => {
    await renderCheckout();
    await search('despensa');
    await press('Agregar Despensa armada');
    await pressKeys('250');
    await press('Listo');

    expect(getChargeButton('$250.00')).toBeOnTheScreen();
  });

  test("a model's variant is picked from a sheet", async () => {
    await renderCheckout();
    await search('tenis');
    await press('Agregar Tenis urbano');
    await press('Agregar Tenis urbano 26 Blanco');

    expect(screen.getByLabelText('Editar Tenis urbano 26 Blanco')).toBeOnTheScreen();
  });

  test('a search that names a colour offers only its sizes', async () => {
    await renderCheckout();
    await search('tenis blancos');
    await press('Agregar Tenis urbano Blanco');

    expect(await screen.findByLabelText('Agregar Tenis urbano 26 Blanco')).toBeOnTheScreen();
    expect(screen.queryByLabelText('Agregar Tenis urbano 26 Negro')).toBeNull();
  });

  test('a search with no results offers to sell under that name', async () => {
    await renderCheckout();
    await search('Veladora');
    await press('Venderlo de todos modos');

    expect(screen.getByLabelText('Nombre')).toHaveDisplayValue('Veladora');
  });

  test('a new store is led to a first scan or an import', async () => {
    await renderApp({ store: new MemoryStore() });

    expect(await screen.findByRole('button', { name: 'Escanear un producto' })).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Importar un archivo' })).toBeOnTheScreen();
  });
});

describe('editing the cart', () => {
  test('a line changes its presentation', async () => {
    await renderCheckout();
    await scanBarcode(BARCODES.water);
    await press('Editar Agua 500 ml');
    await press('Caja de 24');

    expect(getChargeButton('$96.00')).toBeOnTheScreen();
  });

  test('selling more than the stock shows a warning', async () => {
    await renderCheckout();
    await scanBarcode(BARCODES.milk);
    await press('Sumar Leche entera 1 L');

    expect(screen.getByText('Solo hay 1 pza')).toBeOnTheScreen();
  });

  test('an untracked product shows no stock warning', async () => {
    await renderCheckout();
    await press('Bolillo, $3.00');
    await press('Ver la venta');

    expect(screen.getByLabelText('Editar Bolillo')).not.toHaveTextContent(/Sin existencias/);
  });

  test('Undo restores a removed line', async () => {
    await renderCheckout();
    await scanBarcode(BARCODES.soda);
    await press('Restar Refresco 600 ml');
    await press('Deshacer');

    expect(getChargeButton('$19.00')).toBeOnTheScreen();
  });

  test.each([
    ['Payment', 'Cobrar $28.50'],
    ['a keypad', 'Vender un importe'],
  ])('Undo is withdrawn when %s opens', async (_name, buttonName) => {
    await renderCheckout();
    await scanBarcode(BARCODES.milk);
    await scanBarcode(BARCODES.soda);
    await press('Restar Refresco 600 ml');
    await press(buttonName);

    expect(screen.queryByText('Deshacer')).toBeNull();
  });

  test('a line takes a percentage discount', async () => {
    await renderCheckout();
    await scanBarcode(BARCODES.soda);
    await press('Editar Refresco 600 ml');
    await press(/^Descuento/);
    await pressKeys('10');
    await press(/^Aplicar/);

    expect(getChargeButton('$17.10')).toBeOnTheScreen();
  });

  test('a sale discount over the subtotal is refused', async () => {
    await renderCheckout();
    await scanBarcode(BARCODES.soda);
    await press('Opciones de la venta');
    await press(/^Descuento a la venta/);
    await press('Pesos', 'radio');
    await pressKeys('20');

    expect(screen.getByText('No puede pasar de $19.00.')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: /^Aplicar/ })).toBeDisabled();
  });

  test('a cashier without the permission is offered no discount', async () => {
    await renderCheckout('cashier');
    await scanBarcode(BARCODES.soda);
    await press('Editar Refresco 600 ml');

    expect(screen.queryByText('Descuento')).not.toBeOnTheScreen();
  });

  test('the cart is assigned to a customer', async () => {
    await renderCheckout();
    await press('Cliente');
    await press(/Fonda del Mercado/);

    expect(screen.getByRole('button', { name: 'Fonda del Mercado' })).toBeOnTheScreen();
  });

  test('a held cart is resumed from the list', async () => {
    await renderCheckout();
    await scanBarcode(BARCODES.soda);
    await press('Poner en espera');
    await press('1 venta en espera');
    await press(/^Refresco 600 ml/);

    expect(getChargeButton('$19.00')).toBeOnTheScreen();
  });

  test('a cart that cannot be saved stays, with a warning', async () => {
    const { phone } = await renderCheckout();
    phone.storage.simulateFullDisk();
    await scanBarcode(BARCODES.soda);

    expect(screen.getByText(/El teléfono no tiene espacio/)).toBeOnTheScreen();
    expect(getChargeButton('$19.00')).toBeOnTheScreen();
  });

  test('Undo restores the customer with the last line', async () => {
    await renderCheckout();
    await scanBarcode(BARCODES.soda);
    await press('Cliente');
    await press(/Fonda del Mercado/);
    await press('Restar Refresco 600 ml');
    expect(screen.queryByText('Fonda del Mercado')).toBeNull();

    await press('Deshacer');

    expect(screen.getByRole('button', { name: 'Fonda del Mercado' })).toBeOnTheScreen();
  });
});
