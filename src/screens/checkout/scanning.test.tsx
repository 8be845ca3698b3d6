import { act, fireEvent, screen } from '@testing-library/react-native';

import { BARCODES, createCounterStore } from '@test/counterStore';
import {
  fillField,
  flushUpdates,
  openMenuEntry,
  openTab,
  press,
  renderApp,
  scanBarcode,
} from '@test/renderApp';

const UNKNOWN_BARCODE = '7501000111206';
const SEARCH = 'Buscar o escanear';

const getChargeButton = (total) => screen.getByRole('button', { name: `Cobrar ${total}` });
const findProduct = (store, name) =>
  store.getDocuments('products').find((product) => product.name === name);

function renderCheckout(role = 'owner', store = createCounterStore()) {
  return renderApp({ store, memberId: role === 'owner' ? store.ownerId : store.addMember(role) });
}

async function enterNewProduct(name, price) {
  await fillField('Nombre', name);
  await fillField('Precio', price);
  await press('Agregar a la venta');
}

/** Sends one key at a time and then Enter. The clock is frozen, since a render in Jest is slower than a key. */
async function scanIntoField(label, barcode) {
  const field = screen.getByLabelText(label);
  const clock = jest.spyOn(performance, 'now').mockReturnValue(performance.now());
  for (const key of barcode) fireEvent.changeText(field, field.props.value + key);
  fireEvent(field, 'submitEditing', { nativeEvent: { text: field.props.value } });
  clock.mockRestore();
  await flushUpdates();
}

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

describe('an unknown barcode', () => {
  test('that was typed in search becomes the barcode of the new product', async () => {
    const { store } = await renderCheckout();
    await fillField(SEARCH, UNKNOWN_BARCODE);
    await press('Venderlo de todos modos');
    await enterNewProduct('Pan de caja', '45');

    expect(findProduct(store, 'Pan de caja').barcodes).toEqual([UNKNOWN_BARCODE]);
  });

  test('that a cashier scans twice counts 2', async () => {
    await renderCheckout('cashier');
    await scanBarcode(UNKNOWN_BARCODE);
    await enterNewProduct('Pan de caja', '45');
    await scanBarcode(UNKNOWN_BARCODE);

    expect(screen.getByLabelText('Cantidad de Pan de caja: 2')).toBeOnTheScreen();
  });

  test('becomes a product with its unit and cost', async () => {
    const { store } = await renderCheckout();
    await scanBarcode(UNKNOWN_BARCODE);
    await press('Litro', 'radio');
    await fillField('Costo', '7.50');
    await enterNewProduct('Cloro', '12');
    await press('½ L');

    const { baseUnit, costVersionId } = findProduct(store, 'Cloro');
    expect(baseUnit).toBe('l');
    expect(store.getDocument('costVersions', costVersionId).costCents).toBe(750);
    expect(getChargeButton('$6.00')).toBeOnTheScreen();
  });

  test('points out a price below the typed cost', async () => {
    await renderCheckout();
    await scanBarcode(UNKNOWN_BARCODE);
    await fillField('Precio', '12');
    await fillField('Costo', '14');

    expect(screen.getByText('Pierdes $2.00 en cada venta')).toBeOnTheScreen();
  });

  test('asks no cost of a member who may not see it', async () => {
    const store = createCounterStore();
    const memberId = store.addMember('cashier', { permissions: ['sell', 'editCatalog'] });
    await renderApp({ store, memberId });
    await scanBarcode(UNKNOWN_BARCODE);

    expect(screen.getByText('Guardar en mis productos')).toBeOnTheScreen();
    expect(screen.queryByLabelText('Costo')).toBeNull();
  });
});

describe('an archived product', () => {
  async function scanArchivedProduct(role) {
    const store = createCounterStore();
    const fields = { priceCents: 2500, barcodes: [UNKNOWN_BARCODE], isArchived: true };
    store.addProduct({ name: 'Veladora', ...fields });
    await renderCheckout(role, store);
    await scanBarcode(UNKNOWN_BARCODE);
    return store;
  }

  test('is restored and sold', async () => {
    const store = await scanArchivedProduct('owner');
    await press('Restaurar y agregar');

    expect(findProduct(store, 'Veladora').isArchived).toBe(false);
    expect(getChargeButton('$25.00')).toBeOnTheScreen();
  });

  test('is sold under its name by a cashier, who cannot restore it', async () => {
    await scanArchivedProduct('cashier');
    await press('Venderlo de todos modos');

    expect(screen.getByLabelText('Nombre')).toHaveDisplayValue('Veladora');
  });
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
