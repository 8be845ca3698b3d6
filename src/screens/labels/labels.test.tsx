import { randomUUID } from 'node:crypto';

import { DAY_MS, getDefaultPresentation } from '@marchante/domain';
import { screen } from '@testing-library/react-native';

import { MemoryStore } from '@dev/memory/MemoryStore';
import { openTab, press, pressKeys, renderApp } from '@test/renderApp';

function buildStore(plan = 'basic') {
  const store = new MemoryStore({ plan });
  const changePrice = (product, createdAtMs) => {
    const presentations = { [getDefaultPresentation(product).id]: { priceCents: 3000 } };
    const edit = { details: {}, presentations, cost: null };
    store.applyItem('product.update', product.id, edit, { createdAtMs });
  };
  changePrice(store.addProduct({ name: 'Leche', barcodes: ['7501000000012'] }), Date.now());
  changePrice(store.addProduct({ name: 'Arroz' }), Date.now() - 3 * DAY_MS);
  const variant = { groupId: randomUUID(), groupName: 'Tenis', size: '22', color: '' };
  store.addProduct({ name: 'Tenis 22', variant });
  return store;
}

async function openCatalogAction(name, store = buildStore()) {
  const app = await renderApp({ store, isConnected: false });
  await openTab('Productos');
  await press('Más acciones');
  await press(name);
  return app;
}

const getPrintedNames = ({ sharedItems }) =>
  [...sharedItems.at(-1).value.html.matchAll(/<b>(.*?)<\/b>/g)].map((match) => match[1]);

test('a selection is shared as a PDF, with each copy', async () => {
  const { phone } = await openCatalogAction(/^Etiquetas/);
  await press('Agregar etiqueta de Tenis 22');
  await press('Sumar Tenis 22');
  await press('Imprimir 2 etiquetas');
  await press('Compartir hojas en PDF');

  expect(phone.sharedItems[0].kind).toBe('pdf');
  expect(getPrintedNames(phone)).toEqual(['Tenis', 'Tenis']);
});

test("today's changed prices print on receipt paper", async () => {
  const { phone } = await openCatalogAction(/^Etiquetas/);
  await press('Precio nuevo hoy');
  await press('Agregar etiqueta de Leche');
  await press('Imprimir 1 etiqueta');
  await press('Papel de tickets', 'radio');
  await press('Imprimir');

  expect(phone.sharedItems[0].value).toMatchObject({
    widthPoints: 164,
    html: expect.stringContaining('$30.00'),
  });
});

test("the week's changed prices are chosen in one tap", async () => {
  const { phone } = await openCatalogAction(/^Etiquetas/);
  await press('Precio nuevo en 7 días');
  await press('Elegir todos');
  await press('Imprimir 2 etiquetas');
  await press('Imprimir');

  expect(getPrintedNames(phone)).toEqual(['Arroz', 'Leche']);
});

test('Cambiar precios leads to the labels of what it changed', async () => {
  await openCatalogAction(/^Cambiar precios/);
  await press(/Tenis 22/);
  await pressKeys('500');
  await press(/^Guardar/);
  await press(/Imprimir la etiqueta del precio nuevo/);

  expect(await screen.findByRole('button', { name: 'Imprimir 1 etiqueta' })).toBeOnTheScreen();
});

test('more labels than one print holds are refused', async () => {
  await openCatalogAction(/^Etiquetas/);
  await press('Agregar etiqueta de Arroz');
  await press(/^Cantidad de Arroz/);
  await pressKeys('1501');
  await press('Listo');

  expect(screen.getByRole('button', { name: /^Hasta 1,500 por vez/ })).toBeDisabled();
});

test('Free shows the lock', async () => {
  await openCatalogAction(/^Etiquetas/, buildStore('free'));

  expect(await screen.findByText(/Etiquetas y códigos de barras/)).toBeOnTheScreen();
});
