import { screen } from '@testing-library/react-native';

import { MemoryStore } from '@dev/memory/MemoryStore';
import { fillField, openTab, press, pressKeys, renderApp, scanBarcode } from '@test/renderApp';

async function scanMeasuredProduct(baseUnit) {
  const store = new MemoryStore();
  store.addProduct({ name: 'A granel', baseUnit, priceCents: 1600, barcodes: ['123456'] });
  await renderApp({ store });
  await scanBarcode('123456');
}

test('the editor creates a product by the metre, with decimal stock', async () => {
  await renderApp();
  await openTab('Productos');
  await press('Agregar producto');

  await fillField('Nombre', 'Cable calibre 12');
  await press('Metro', 'radio');
  await fillField('Precio por metro', '14');
  await fillField('Existencia inicial', '87.5');
  await press('Guardar');

  expect(await screen.findByText('87.5 m')).toBeOnTheScreen();
});

test('the keypad sells metres with decimals', async () => {
  await scanMeasuredProduct('m');

  await pressKeys('2.5');
  await press(/^Agregar.*\$40\.00/);

  expect(await screen.findByText('2.5 m')).toBeOnTheScreen();
});

test('the keypad sells litres by amount', async () => {
  await scanMeasuredProduct('l');

  await press('Importe', 'radio');
  await pressKeys('20');
  await press(/^Agregar.*\$20\.00/);

  expect(await screen.findByText('1.25 L')).toBeOnTheScreen();
});
