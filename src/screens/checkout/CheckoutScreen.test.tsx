import { act, fireEvent, screen } from '@testing-library/react-native';

import { MemoryStore } from '@dev/memory/MemoryStore';
import { BARCODES, createCounterStore } from '@test/counterStore';
import {
  fillField,
  flushUpdates,
  openTab,
  press,
  pressKeys,
  renderApp,
  scanBarcode,
} from '@test/renderApp';

const mockOnTextRender = jest.fn();

jest.mock('@/components/atoms/Text', () => {
  const actual = jest.requireActual('@/components/atoms/Text');
  return {
    ...actual,
    Text(props) {
      mockOnTextRender(props.children);
      return <actual.Text {...props} />;
    },
  };
});
afterEach(() => mockOnTextRender.mockReset());

const UNKNOWN_BARCODE = '7501000111206';

function renderCheckout(role = 'owner') {
  const store = createCounterStore();
  return renderApp({ store, memberId: role === 'owner' ? store.ownerId : store.addMember(role) });
}

const getChargeButton = (total) => screen.getByRole('button', { name: `Cobrar ${total}` });
const search = (query) => fillField('Buscar o escanear', query);

async function enterNewProduct(name, price) {
  await fillField('Nombre', name);
  await fillField('Precio', price);
  await press('Agregar a la venta');
}

describe('scanning', () => {
  test('two scans of one product count 2', async () => {
    await renderCheckout();
    await scanBarcode(BARCODES.soda);
    await scanBarcode(BARCODES.soda);

    expect(screen.getByLabelText('Cantidad de Refresco 600 ml: 2')).toBeOnTheScreen();
  });

  test('a scan that arrives before the field is cleared adds its own product', async () => {
    await renderCheckout();
    await scanBarcode(BARCODES.soda);
    const field = screen.getByLabelText('Lector de códigos');
    const text = BARCODES.soda + BARCODES.milk;

    fireEvent.changeText(field, text);
    fireEvent(field, 'submitEditing', { nativeEvent: { text } });
    await flushUpdates();

    expect(getChargeButton('$47.50')).toBeOnTheScreen();
  });

  test('a scan under the weight sheet is added after the weighed line', async () => {
    await renderCheckout();
    await press('Jitomate, $30.00 / kg');

    await scanBarcode(BARCODES.soda);
    expect(screen.getByText('Lo que escaneaste se agrega al terminar aquí.')).toBeOnTheScreen();
    await press('1 kg');

    expect(getChargeButton('$49.00')).toBeOnTheScreen();
  });

  test('a scan into the search field adds the product', async () => {
    await renderCheckout();

    fireEvent(await screen.findByLabelText('Buscar o escanear'), 'submitEditing', {
      nativeEvent: { text: `lec${BARCODES.soda}` },
    });
    await flushUpdates();

    expect(getChargeButton('$19.00')).toBeOnTheScreen();
  });

  test('the camera counts a code once while it stays in view', async () => {
    const { phone } = await renderCheckout();
    await press('Escanear con la cámara');
    await flushUpdates();

    act(() => [1, 2, 3].forEach(() => phone.showToCamera(BARCODES.soda)));
    await flushUpdates();

    expect(getChargeButton('$19.00')).toBeOnTheScreen();
  });

  test('the camera scans after a refused permission is granted', async () => {
    const { phone } = await renderCheckout();
    phone.cameraPermission = 'denied';
    await press('Escanear con la cámara');
    await screen.findByText('Falta el permiso de la cámara');
    phone.cameraPermission = 'granted';
    await press('Permitir cámara');
    await screen.findByLabelText('Encender linterna');

    act(() => phone.showToCamera(BARCODES.soda));
    await flushUpdates();

    expect(getChargeButton('$19.00')).toBeOnTheScreen();
  });

  test("an unknown barcode becomes a product for the owner, beside the cart's lines", async () => {
    const { store } = await renderCheckout();
    await scanBarcode(BARCODES.soda);
    await scanBarcode(UNKNOWN_BARCODE);
    await enterNewProduct('Pan de caja', '45');

    expect(getChargeButton('$64.00')).toBeOnTheScreen();
    expect(store.getDocuments('products')).toContainEqual(
      expect.objectContaining({ name: 'Pan de caja', barcodes: [UNKNOWN_BARCODE] }),
    );
  });

  test('an unknown barcode becomes an open-price line for a cashier', async () => {
    const { store } = await renderCheckout('cashier');
    await scanBarcode(UNKNOWN_BARCODE);
    await enterNewProduct('Pan de caja', '45');

    expect(getChargeButton('$45.00')).toBeOnTheScreen();
    expect(store.getDocuments('products').map(({ name }) => name)).not.toContain('Pan de caja');
  });
});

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
});

describe('rendering', () => {
  test('adding a line renders only that line, the count and the total', async () => {
    await renderCheckout();
    await scanBarcode(BARCODES.soda);
    await scanBarcode(BARCODES.water);
    mockOnTextRender.mockClear();

    await scanBarcode(BARCODES.milk);

    expect(new Set(mockOnTextRender.mock.calls.flat())).toEqual(
      new Set([
        ...['Leche entera 1\u00A0L', 'Pieza · $28.50', '1', '$28.50'],
        ...['Venta · 3 productos', 'Cobrar', '$53.50'],
      ]),
    );
  });

  test('a tap renders no tile but its own', async () => {
    await renderCheckout();
    await press('Bolillo, $3.00');
    mockOnTextRender.mockClear();

    await press('Agua 500 ml, $6.00');

    expect(new Set(mockOnTextRender.mock.calls.flat())).toEqual(
      new Set([
        ...['Agua 500\u00A0ml', '$6', '1'],
        ...['2 productos', '1 × Agua 500 ml', '$6.00', 'Cobrar', '$9.00'],
      ]),
    );
  });

  test("a long cart's oldest line appears when the list scrolls", async () => {
    const store = new MemoryStore();
    const barcodes = Array.from({ length: 21 }, (_, index) => `CODE${100 + index}`);
    for (const barcode of barcodes) store.addProduct({ name: barcode, barcodes: [barcode] });
    await renderApp({ store });
    for (const barcode of barcodes) await scanBarcode(barcode);
    expect(screen.queryByLabelText('Cantidad de CODE100: 1')).toBeNull();

    fireEvent.scroll(screen.getByTestId('cart-entries'), {
      nativeEvent: {
        contentOffset: { y: 600 },
        layoutMeasurement: { height: 500 },
        contentSize: { height: 1400 },
      },
    });

    expect(screen.getByLabelText('Cantidad de CODE100: 1')).toBeOnTheScreen();
  });

  test('a sale renders nothing of a tab that was opened before', async () => {
    await renderCheckout();
    await openTab('Caja');
    await screen.findByText('Abrir caja');

    await openTab('Vender');

    expect(screen.queryByText('Abrir caja', { includeHiddenElements: true })).toBeNull();
  });

  test('a render error keeps the cart', async () => {
    const consoleError = jest.spyOn(console, 'error').mockImplementation(() => {});
    await renderCheckout();
    await scanBarcode(BARCODES.soda);
    mockOnTextRender.mockImplementation((text) => {
      if (text === 'Leche entera 1\u00A0L') throw new Error('render failed');
    });
    await scanBarcode(BARCODES.milk);
    mockOnTextRender.mockReset();

    await press('Volver a la tienda');

    expect(getChargeButton('$47.50')).toBeOnTheScreen();
    consoleError.mockRestore();
  });
});
