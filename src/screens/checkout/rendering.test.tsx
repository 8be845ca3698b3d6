import { fireEvent, screen } from '@testing-library/react-native';

import { MemoryStore } from '@dev/memory/MemoryStore';
import { getChargeButton, renderCheckout } from '@test/checkoutActions';
import { BARCODES } from '@test/counterStore';
import { openTab, press, renderApp, scanBarcode } from '@test/renderApp';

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

test('adding a line renders only that line, the count and the total', async () => {
  await renderCheckout();
  await scanBarcode(BARCODES.soda);
  await scanBarcode(BARCODES.water);
  mockOnTextRender.mockClear();

  await scanBarcode(BARCODES.milk);

  expect(new Set(mockOnTextRender.mock.calls.flat())).toEqual(
    new Set([
      ...['Leche entera 1 L', 'Pieza · $28.50', '1', '$28.50'],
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
      ...['Agua 500 ml', '$6', '1'],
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
    if (text === 'Leche entera 1 L') throw new Error('render failed');
  });
  await scanBarcode(BARCODES.milk);
  mockOnTextRender.mockReset();

  await press('Volver a la tienda');

  expect(getChargeButton('$47.50')).toBeOnTheScreen();
  consoleError.mockRestore();
});
