import { act, fireEvent, screen } from '@testing-library/react-native';

import { enterNewProduct, getChargeButton, renderCheckout } from '@test/checkoutActions';
import { BARCODES } from '@test/counterStore';
import {
  fillField,
  flushUpdates,
  openMenuEntry,
  openTab,
  press,
  scanBarcode,
} from '@test/renderApp';

const UNKNOWN_BARCODE = '7501000111206';
const SEARCH = 'Buscar o escanear';

/** Sends one key at a time and then Enter. The clock is frozen, since a render in Jest is slower than a key. */
async function scanIntoField(label, barcode) {
  const field = screen.getByLabelText(label);
  const clock = jest.spyOn(performance, 'now').mockReturnValue(performance.now());
  for (const key of barcode) fireEvent.changeText(field, field.props.value + key);
  fireEvent(field, 'submitEditing', { nativeEvent: { text: field.props.value } });
  clock.mockRestore();
  await flushUpdates();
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
});

describe('a scan into a visible field', () => {
  test('after "agua 600" adds the scanned product', async () => {
    await renderCheckout();
    await fillField(SEARCH, 'agua 600');
    await scanIntoField(SEARCH, BARCODES.soda);

    expect(getChargeButton('$19.00')).toBeOnTheScreen();
  });

  test('leaves Precio as it was typed, and is added after the new product', async () => {
    await renderCheckout();
    await scanBarcode(UNKNOWN_BARCODE);
    await fillField('Nombre', 'Pan de caja');
    await fillField('Precio', '40');
    await scanIntoField('Precio', BARCODES.soda);
    await press('Agregar a la venta');

    expect(getChargeButton('$59.00')).toBeOnTheScreen();
  });
});

test("a result's layout event that arrives after the results shrank is ignored", async () => {
  await renderCheckout();
  await fillField(SEARCH, 'ml');
  let cell = screen.getAllByRole('button', { name: /^Agregar .* ml$/ }).at(-1);
  while (!cell.props.onLayout) cell = cell.parent;
  const { onLayout } = cell.props;

  await fillField(SEARCH, 'ml zzzz');

  expect(() => onLayout({ nativeEvent: { layout: { width: 390, height: 60 } } })).not.toThrow();
});

describe('the camera', () => {
  async function showToCamera(phone, ...texts) {
    await screen.findByLabelText('Encender linterna');
    await flushUpdates();
    for (const text of texts) act(() => phone.showToCamera(text));
    await flushUpdates();
  }

  test('counts a code once while it stays in view', async () => {
    const { phone } = await renderCheckout();
    await press('Escanear con la cámara');
    await flushUpdates();

    act(() => [1, 2, 3].forEach(() => phone.showToCamera(BARCODES.soda)));
    await flushUpdates();

    expect(getChargeButton('$19.00')).toBeOnTheScreen();
  });

  test('scans after a refused permission is granted', async () => {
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

  test("beeps and adds once for a package's EAN, DataMatrix and promotional QR", async () => {
    const { phone } = await renderCheckout();
    await press('Escanear con la cámara');
    await showToCamera(phone, BARCODES.soda, `010${BARCODES.soda}17271231`, 'https://example.com');

    expect(phone.beepCount).toBe(1);
    expect(getChargeButton('$19.00')).toBeOnTheScreen();
  });

  test('is silent with the setting off', async () => {
    const { phone } = await renderCheckout();
    await openMenuEntry(/^Ajustes/);
    await press(/^Sonido al escanear/, 'switch');
    await press('Atrás');
    await openTab('Vender');
    await press('Escanear con la cámara');
    await showToCamera(phone, BARCODES.soda);

    expect(phone.beepCount).toBe(0);
    expect(getChargeButton('$19.00')).toBeOnTheScreen();
  });

  test('does not count again the package whose name is being typed', async () => {
    const { phone } = await renderCheckout();
    await press('Escanear con la cámara');
    await showToCamera(phone, UNKNOWN_BARCODE);
    const { device } = phone.services;
    jest.spyOn(device, 'getTimeMs').mockReturnValue(device.getTimeMs() + 5000);
    act(() => phone.showToCamera(UNKNOWN_BARCODE));
    await enterNewProduct('Pan de caja', '45');

    expect(getChargeButton('$45.00')).toBeOnTheScreen();
  });
});

describe('5*', () => {
  test('in the search field sells five of the next scan only', async () => {
    await renderCheckout();
    await fillField(SEARCH, '5*');
    await scanBarcode(BARCODES.water);
    await scanBarcode(BARCODES.soda);

    expect(getChargeButton('$49.00')).toBeOnTheScreen();
  });

  test('on a hardware keyboard sells five', async () => {
    await renderCheckout();
    for (const text of ['5', '5*'])
      fireEvent.changeText(screen.getByLabelText('Lector de códigos'), text);
    await scanBarcode(BARCODES.water);

    expect(getChargeButton('$30.00')).toBeOnTheScreen();
  });
});

test('a scan that waited under a sheet goes to the cart that follows a hold', async () => {
  await renderCheckout();
  await scanBarcode(BARCODES.milk);
  await press('Poner en espera');
  await scanBarcode(BARCODES.water);
  await press('1 venta en espera');
  await scanBarcode(BARCODES.soda);
  await press('Poner en espera');

  expect(getChargeButton('$19.00')).toBeOnTheScreen();
});
