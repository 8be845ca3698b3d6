import { randomUUID } from 'node:crypto';

import { screen } from '@testing-library/react-native';

import { addFloorPlan, addSupplier } from '@dev/memory/inventoryFixtures';
import { MemoryStore } from '@dev/memory/MemoryStore';
import { fillField, openMenuEntry, press, renderApp } from '@test/renderApp';

const REPEATED_NAME = /con este nombre|ya tiene este nombre/;

beforeEach(async () => {
  const store = new MemoryStore();
  addSupplier(store, { name: 'Lácteos del Valle' });
  addFloorPlan(store);
  store.addMember('cashier', { displayName: 'María' });
  store.applyItem('priceList.create', randomUUID(), { name: 'Mayoreo' });
  await renderApp({ store });
});

test("another supplier's name is pointed out", async () => {
  await openMenuEntry('Compras');
  await press('Proveedores');
  await press('Proveedor');
  await fillField('Nombre', 'LACTEOS  DEL VALLE');

  expect(screen.getByText(REPEATED_NAME)).toBeOnTheScreen();
});

test("another member's name is pointed out", async () => {
  await openMenuEntry('Equipo');
  await press('Agregar persona');
  await fillField('Nombre', 'maria');

  expect(screen.getByText(REPEATED_NAME)).toBeOnTheScreen();
});

test("a member's own name is not", async () => {
  await openMenuEntry('Equipo');
  await press(/María/);

  expect(await screen.findByLabelText('Nombre')).toHaveDisplayValue('María');
  expect(screen.queryByText(REPEATED_NAME)).toBeNull();
});

test("another zone's name is pointed out", async () => {
  await openMenuEntry('Plano de la tienda');
  await press('Editar plano');
  await press('Nueva zona');
  await fillField('Nombre de la zona', 'pasillo 1');

  expect(screen.getByText(REPEATED_NAME)).toBeOnTheScreen();
});

test("another price list's name is pointed out", async () => {
  await openMenuEntry('Listas de precios');
  await press('Crear lista');
  await fillField('Nombre de la lista', 'mayoreo');

  expect(screen.getByText(REPEATED_NAME)).toBeOnTheScreen();
});
