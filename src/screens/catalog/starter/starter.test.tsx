import { screen, waitFor } from '@testing-library/react-native';

import { MemoryStore } from '@dev/memory/MemoryStore';
import { MemoryServer } from '@test/MemoryServer';
import { fillField, launchApp, openTab, press, relaunchApp, renderApp } from '@test/renderApp';
import { TestPhone } from '@test/TestPhone';

/** Signs up on the Free plan, pressing with `tap`. */
async function signUp(tap = press) {
  const store = new MemoryStore({ plan: 'free' });
  const server = new MemoryServer(store);
  server.callables.createStore = ({ ownerName }, userId) => {
    store.addMember('owner', { displayName: ownerName }, userId);
    return { storeId: store.storeId };
  };
  const phone = new TestPhone(server);
  await launchApp(phone);
  await tap('Crear mi tienda gratis');
  await fillField('Nombre de la tienda', 'Frutería Chela');
  await fillField('Tu nombre', 'Chela');
  await fillField('Correo', 'chela@marchante.test');
  await fillField('Contraseña', 'marchante123');
  await tap('Crear tienda');
  return { store, phone };
}

async function openProduceList(store = new MemoryStore({ plan: 'free' })) {
  await renderApp({ store });
  await openTab('Productos');
  await press('Más acciones');
  await press(/^Productos usuales/);
  await press(/^Frutas y verduras/, 'checkbox');
  await press('Continuar');
  return store;
}

test('sign-up to the first sale takes at most 12 taps besides typing', async () => {
  const tap = jest.fn(press);
  const { store } = await signUp(tap);

  await tap(/^Frutas y verduras/, 'checkbox');
  await tap('Continuar');
  await tap(/Jitomate/, 'checkbox');
  await fillField('Precio de Jitomate', '28');
  await tap('Agregar 1 producto');
  for (const name of [/^Jitomate, /, '1 kg', /^Cobrar \$/, 'Abrir caja', 'Exacto']) await tap(name);

  await waitFor(() => expect(store.getDocuments('sales')).toMatchObject([{ totalCents: 2800 }]));
  expect(tap.mock.calls.length).toBeLessThanOrEqual(12);
});

test('a skipped question does not return at the next launch', async () => {
  const { phone } = await signUp();

  await press('Saltar');
  await relaunchApp(phone);

  expect(await screen.findByText('Agrega tu primer producto')).toBeOnTheScreen();
});

test('an owner who has a list goes to the import', async () => {
  await signUp();

  await press(/Ya tengo mis productos/);

  expect(await screen.findByRole('button', { name: 'Elegir archivo' })).toBeOnTheScreen();
});

test('only priced products are added, with the IVA that their rows showed', async () => {
  const store = await openProduceList();
  expect(screen.getByRole('checkbox', { name: 'Cilantro' })).toHaveTextContent(/Manojo · IVA\s0%/);

  await fillField('Precio de Cilantro', '8');
  await press('Agregar 1 producto');

  await waitFor(() =>
    expect(store.getDocuments('products')).toMatchObject([{ name: 'Cilantro', taxRate: 'iva0' }]),
  );
});

test('a new product does not read Agotado', async () => {
  await openProduceList();

  await fillField('Precio de Cilantro', '8');
  await press('Agregar 1 producto');

  expect(await screen.findByRole('button', { name: 'Cilantro' })).not.toHaveTextContent(/Agotado/);
});

test('a ticked product without a price blocks the save', async () => {
  const store = await openProduceList();

  await press(/Cebolla/, 'checkbox');
  await press('Agregar 1 producto');

  expect(await screen.findByText(/Ponles precio a los marcados/)).toBeOnTheScreen();
  expect(store.getDocuments('products')).toEqual([]);
});

test('a product that the catalog has is not offered', async () => {
  const store = new MemoryStore();
  store.addProduct({ name: 'LIMON' });

  await openProduceList(store);

  expect(await screen.findByLabelText('Precio de Jitomate')).toBeOnTheScreen();
  expect(screen.queryByLabelText('Precio de Limón')).toBeNull();
});

test('on the Free plan, the editor corrects a sold-out product', async () => {
  const store = new MemoryStore({ plan: 'free' });
  store.addProduct({ name: 'Bolillo', stockMilli: 0 });
  await renderApp({ store });
  await openTab('Productos');
  await press(/Bolillo/);

  await press(/Tienes ahora/);
  await press('8');
  await press('Aplicar conteo');

  expect(await screen.findByRole('button', { name: 'Tienes ahora' })).toHaveTextContent(/8\spzas/);
});
