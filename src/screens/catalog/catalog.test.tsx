import { getDefaultPresentation, getPresentations } from '@marchante/domain';
import { act, screen } from '@testing-library/react-native';

import { MemoryStore } from '@dev/memory/MemoryStore';
import { fillField, flushUpdates, openTab, press, pressKeys, renderApp } from '@test/renderApp';

function createStore() {
  const store = new MemoryStore({ plan: 'free' });
  store.addProduct({
    name: 'Agua 500 ml',
    category: 'Bebidas',
    barcodes: ['7501000000012'],
    priceCents: 600,
    costCents: 450,
    stockMilli: 24_000,
  });
  store.addProduct({
    name: 'Plátano',
    category: 'Frutas',
    baseUnit: 'kg',
    priceCents: 2400,
    stockMilli: 1200,
    lowStockMilli: 2000,
  });
  return store;
}

async function openCatalog(options = {}) {
  const app = await renderApp({ store: createStore(), ...options });
  await openTab('Productos');
  return app;
}

async function openNewProduct(name, price) {
  const app = await openCatalog();
  await press('Producto');
  await fillField('Nombre', name);
  await fillField('Precio por pieza', price);
  return app;
}

const findProduct = (store, name) =>
  store.getDocuments('products').find((product) => product.name === name);

describe('list', () => {
  test('an empty catalog offers adding and importing', async () => {
    await openCatalog({ store: new MemoryStore() });

    expect(await screen.findByRole('button', { name: 'Agregar producto' })).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Importar archivo' })).toBeOnTheScreen();
  });

  test('flags low stock', async () => {
    await openCatalog();

    expect(await screen.findByText('Quedan 1.200 kg')).toBeOnTheScreen();
  });

  test('searches without accents', async () => {
    await openCatalog();
    await fillField('Buscar en 2 productos', 'platano');

    expect(screen.getByText('Plátano')).toBeOnTheScreen();
    expect(screen.queryByText('Agua 500 ml')).toBeNull();
  });

  test('filters by category', async () => {
    await openCatalog();
    await press('Bebidas');

    expect(screen.getByText('Agua 500 ml')).toBeOnTheScreen();
    expect(screen.queryByText('Plátano')).toBeNull();
  });

  test('scanning an unknown barcode starts a product with it', async () => {
    const { phone } = await openCatalog();
    await press('Escanear');
    await flushUpdates();
    act(() => phone.showToCamera('7509999999991'));

    expect(await screen.findByLabelText('Código de barras')).toHaveDisplayValue('7509999999991');
  });

  test('is absent without editCatalog', async () => {
    const store = createStore();
    await renderApp({ store, memberId: store.addMember('cashier') });

    expect(await screen.findByRole('tab', { name: 'Vender' })).toBeOnTheScreen();
    expect(screen.queryByRole('tab', { name: 'Productos' })).toBeNull();
  });
});

describe('editor', () => {
  test('a box is named after its factor', async () => {
    const { store } = await openNewProduct('Jugo', '12');
    await press('Caja');
    await fillField('Contiene', '24');
    await fillField('Precio', '250');
    await press('Guardar');

    expect(getPresentations(findProduct(store, 'Jugo'))[1]).toMatchObject({
      label: 'Caja de 24',
      factorMilli: 24_000,
      priceCents: 25_000,
    });
  });

  test('a half kilo takes one tap', async () => {
    const { store } = await openNewProduct('Jitomate', '30');
    await press('Kilo', 'radio');
    await press('Medio kilo');
    await press('Guardar');

    expect(getPresentations(findProduct(store, 'Jitomate'))).toMatchObject([
      { kind: 'kilo', label: 'Kilo', priceCents: 3000 },
      { kind: 'halfKilo', factorMilli: 500, priceCents: 1500 },
    ]);
  });

  test('shows the margin', async () => {
    await openCatalog();
    await press(/^Agua/);

    expect(await screen.findByText('Ganas $1.50 · margen de 25%')).toBeOnTheScreen();
  });

  test('hides cost and margin from a cashier who may edit the catalog', async () => {
    const store = createStore();
    await openCatalog({
      store,
      memberId: store.addMember('cashier', { permissions: ['sell', 'editCatalog'] }),
    });
    await press(/^Agua/);

    expect(await screen.findByLabelText('Precio por pieza')).toBeOnTheScreen();
    expect(screen.queryByText(/Costo|Ganas/)).toBeNull();
  });

  test('a barcode in use names the other product and blocks the save', async () => {
    const { store } = await openNewProduct('Jugo', '12');
    await fillField('Código de barras', '7501000000012');
    await press('Guardar');

    expect(screen.getByText('Este código ya es de Agua 500 ml.')).toBeOnTheScreen();
    expect(findProduct(store, 'Jugo')).toBeUndefined();
  });

  test('saves the invoice and storefront fields', async () => {
    const { store } = await openNewProduct('Papas', '18');
    await press('En la tienda en línea', 'switch');
    await press('Báscula, SKU y facturación');
    await fillField('Clave de producto del SAT', '50192100');
    await fillField('Clave de unidad del SAT', 'xpk ');
    await press(/^IEPS/);
    await press(/^8%/);
    await press('Guardar');

    expect(findProduct(store, 'Papas')).toMatchObject({
      isPublished: true,
      satProductKey: '50192100',
      satUnitKey: 'XPK',
      iepsBasisPoints: 800,
    });
  });

  test('the grid creates a variant per size and colour', async () => {
    const { store } = await openNewProduct('Bota', '650');
    await press('Viene en tallas o colores', 'switch');
    await fillField('Tallas', '23, 22');
    await fillField('Colores', 'Café');
    await fillField('Existencias de 23 Café', '4');
    await press('Guardar');

    expect(findProduct(store, 'Bota 22 Café')).toBeDefined();
    expect(store.getDocument('stock', findProduct(store, 'Bota 23 Café').id).quantityMilli).toBe(
      4000,
    );
  });

  test('asks before discarding typed text', async () => {
    await openNewProduct('Jugo', '12');
    await press('Atrás');

    expect(await screen.findByText('¿Salir sin guardar?')).toBeOnTheScreen();
  });

  test('leaves an untouched product without asking', async () => {
    await openCatalog();
    await press(/^Agua/);
    await press('Atrás');

    expect(await screen.findByLabelText('Buscar en 2 productos')).toBeOnTheScreen();
  });

  test('an archived product can be restored', async () => {
    const { store } = await openCatalog();
    await press(/^Agua/);
    await press('Archivar producto');
    await press('Archivados');
    await press(/^Agua/);
    await press('Restaurar producto');

    expect(findProduct(store, 'Agua 500 ml')).toMatchObject({ isArchived: false, version: 3 });
  });

  test('a product is not restored while another has its barcode', async () => {
    const store = createStore();
    store.addProduct({ name: 'Agua vieja', barcodes: ['7501000000012'], isArchived: true });
    await openCatalog({ store });
    await press('Archivados');
    await press(/^Agua vieja/);
    await press('Restaurar producto');

    expect(screen.getByText(/ahora es de Agua 500 ml/)).toBeOnTheScreen();
  });

  test('a product is not restored while another has its scale code', async () => {
    const store = createStore();
    store.addProduct({ name: 'Jamón', scaleCode: 12, isArchived: true });
    store.addProduct({ name: 'Queso', scaleCode: 12 });
    await openCatalog({ store });
    await press('Archivados');
    await press(/^Jamón/);
    await press('Restaurar producto');
    expect(screen.getByText(/12 ahora es de Queso/)).toBeOnTheScreen();
  });
});

describe('quick prices', () => {
  async function changeBananaPrice() {
    const { store } = await openCatalog();
    await press('Más acciones');
    await press(/^Cambiar precios/);
    await press(/^Plátano/);
    await pressKeys('27.5');
    await press('Guardar precio');
    return () => getDefaultPresentation(findProduct(store, 'Plátano')).priceCents;
  }

  test('saves the typed price', async () => {
    const getPriceCents = await changeBananaPrice();

    expect(getPriceCents()).toBe(2750);
  });

  test('Undo restores the previous price', async () => {
    const getPriceCents = await changeBananaPrice();
    await press('Deshacer');

    expect(getPriceCents()).toBe(2400);
  });
});
