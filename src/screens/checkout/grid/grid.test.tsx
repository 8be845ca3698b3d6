import { screen } from '@testing-library/react-native';

import { BARCODES, createCounterStore } from '@test/counterStore';
import { openTab, press, pressKeys, renderApp, scanBarcode } from '@test/renderApp';

const TOMATO = 'Jitomate, $30.00 / kg';
const BREAD = 'Bolillo, $3.00';

const getButton = (name) => screen.getByRole('button', { name });
const renderCheckout = (store = createCounterStore()) => renderApp({ store });

async function pressEach(names) {
  for (const name of names) await press(name);
}

async function renderWithOpenShift() {
  const app = await renderCheckout();
  await openTab('Caja');
  await pressEach(['Abrir caja', 'Abrir caja']);
  await openTab('Vender');
  return app;
}

describe('the grid', () => {
  test('a tile shows its quantity', async () => {
    await renderCheckout();
    await pressEach([BREAD, BREAD]);

    expect(getButton(BREAD)).toHaveAccessibilityValue({ text: '2' });
  });

  test("a tile's price names the bunch", async () => {
    const store = createCounterStore();
    store.addProduct({ name: 'Cilantro', label: 'Manojo', priceCents: 800 });
    await renderCheckout(store);

    expect(screen.getByText('$8 manojo')).toBeOnTheScreen();
  });

  test('Undo reverts the last tap', async () => {
    await renderCheckout();
    await pressEach([BREAD, BREAD, 'Deshacer Bolillo']);

    expect(screen.getByText('1 × Bolillo')).toBeOnTheScreen();
  });

  test('a chip shows only its category', async () => {
    await renderCheckout();
    await press('Bebidas');

    expect(screen.getAllByRole('button', { name: /, \$/ })).toEqual([
      getButton('Agua 500 ml, $6.00'),
      getButton('Refresco 600 ml, $19.00'),
    ]);
  });

  test("a model's tile counts its variants", async () => {
    await renderCheckout();
    for (const size of ['26', '27'])
      await pressEach(['Tenis urbano, $549.00', `Agregar Tenis urbano ${size} Negro`]);

    expect(getButton('Tenis urbano, $549.00')).toHaveAccessibilityValue({ text: '2' });
  });

  test('a scan opens the cart', async () => {
    await renderCheckout();
    await press(BREAD);
    await scanBarcode(BARCODES.soda);

    expect(getButton('Editar Bolillo')).toBeOnTheScreen();
  });
});

describe('with a shift open and exact cash', () => {
  test.each([
    ['three weight presets', 8, 12_050, [TOMATO, '¼ kg', /^Huevo, /, '1 kg', /^Jamón/, '½ kg']],
    ['a piece', 3, 300, [BREAD]],
  ])('%s take %i taps', async (_name, tapCount, totalCents, selection) => {
    const { store } = await renderWithOpenShift();
    const taps = [...selection, /^Cobrar \$/, 'Exacto'];

    await pressEach(taps);

    expect(taps).toHaveLength(tapCount);
    expect(store.getDocuments('sales')).toMatchObject([{ totalCents }]);
    expect(getButton(BREAD)).toBeOnTheScreen();
  });
});

describe('the keypads', () => {
  test('750 on the kilo keypad is 750 g', async () => {
    await renderCheckout();
    await press(TOMATO);
    await pressKeys('750');

    expect(getButton('Agregar $22.50')).toBeOnTheScreen();
  });

  test('a sack of 50 kg is one tap further', async () => {
    await renderCheckout();
    await press(TOMATO);
    await pressKeys('50');
    await press('50 kg');

    expect(getButton('Agregar $1,500.00')).toBeOnTheScreen();
  });

  test('a bare amount needs no name', async () => {
    await renderCheckout();
    await press('Vender un importe');
    await pressKeys('12.5');
    await press('Agregar');

    expect(getButton('Cobrar $12.50')).toBeOnTheScreen();
  });

  test("the owner types a line's price", async () => {
    await renderCheckout();
    await scanBarcode(BARCODES.soda);
    await pressEach(['Editar Refresco 600 ml', /^Precio/]);
    await pressKeys('15');
    await press('Listo');

    expect(getButton('Cobrar $15.00')).toBeOnTheScreen();
  });

  test('a typed price does not carry over to another presentation', async () => {
    await renderCheckout();
    await scanBarcode(BARCODES.water);
    await pressEach(['Editar Agua 500 ml', /^Precio/, '5', 'Listo']);
    await pressEach(['Editar Agua 500 ml', 'Caja de 24']);

    expect(getButton('Cobrar $96.00')).toBeOnTheScreen();
  });

  test('daily prices go from one product to the next', async () => {
    const { store } = await renderCheckout();
    await openTab('Productos');
    await pressEach(['Más acciones', /^Cambiar precios/, /^Huevo/]);
    await pressEach(['5', '2', 'Guardar precio', 'Dejar igual y seguir']);
    await pressEach(['2', '6', 'Guardar precio']);

    const pricesCents = store
      .getDocuments('products')
      .filter(({ baseUnit }) => baseUnit === 'kg')
      .map(({ name, presentations }) => [name, Object.values(presentations)[0].priceCents]);
    expect(Object.fromEntries(pricesCents)).toEqual({
      Huevo: 5200,
      'Jamón de pavo': 13_000,
      Jitomate: 2600,
    });
  });
});
