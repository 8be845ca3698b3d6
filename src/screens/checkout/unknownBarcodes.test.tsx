import { screen } from '@testing-library/react-native';

import { enterNewProduct, getChargeButton, renderCheckout } from '@test/checkoutActions';
import { BARCODES, createCounterStore } from '@test/counterStore';
import { fillField, press, renderApp, scanBarcode } from '@test/renderApp';

const UNKNOWN_BARCODE = '7501000111206';
const SEARCH = 'Buscar o escanear';

const findProduct = (store, name) =>
  store.getDocuments('products').find((product) => product.name === name);

describe('an unknown barcode', () => {
  test("becomes a product for the owner, beside the cart's lines", async () => {
    const { store } = await renderCheckout();
    await scanBarcode(BARCODES.soda);
    await scanBarcode(UNKNOWN_BARCODE);
    await enterNewProduct('Pan de caja', '45');

    expect(getChargeButton('$64.00')).toBeOnTheScreen();
    expect(store.getDocuments('products')).toContainEqual(
      expect.objectContaining({ name: 'Pan de caja', barcodes: [UNKNOWN_BARCODE] }),
    );
  });

  test('becomes an open-price line for a cashier', async () => {
    const { store } = await renderCheckout('cashier');
    await scanBarcode(UNKNOWN_BARCODE);
    await enterNewProduct('Pan de caja', '45');

    expect(getChargeButton('$45.00')).toBeOnTheScreen();
    expect(store.getDocuments('products').map(({ name }) => name)).not.toContain('Pan de caja');
  });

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
