import { randomUUID } from 'node:crypto';

import { screen } from '@testing-library/react-native';

import { createPurchasingFixture } from '@test/purchasingFixture';
import { expectText, fillField, openMenuEntry, openTab, press, renderApp } from '@test/renderApp';

let store;

// Its average cost is 24.64, and its last purchase 31.00.
beforeEach(() => {
  const shop = createPurchasingFixture({ category: 'Lácteos', priceCents: 2850, costCents: 2400 });
  shop.receive(1, 3100);
  ({ store } = shop);
});

async function openCatalog(options) {
  await renderApp({ store, ...options });
  await openTab('Productos');
}

async function openPriceList() {
  store.applyItem('priceList.create', randomUUID(), { name: 'Mayoreo' });
  await renderApp({ store });
  await openMenuEntry(/^Listas de precios/);
  await press(/^Mayoreo/);
}

test('the editor compares the price with the last purchase', async () => {
  await openCatalog();
  await press(/^Leche/);

  await expectText('Pierdes $2.50 en cada venta');
});

test('the editor compares the price with a cost that is typed', async () => {
  await openCatalog();
  await press(/^Leche/);
  await fillField('Costo por pieza', '30');

  await expectText('Pierdes $1.50 en cada venta');
});

test('a list price warns', async () => {
  await openPriceList();
  await press(/^Leche/);
  await fillField('Pieza', '26');

  await expectText('Pierdes $5.00 en cada venta');
});

test("a list's percentage warns", async () => {
  await openPriceList();
  await press('Aplicar porcentaje');
  await fillField('Porcentaje', '5');

  await expectText('1 producto queda por debajo de su costo.');
});

test('the catalog lists the products at a loss', async () => {
  await openCatalog();
  await press('Más acciones');
  await press(/^Productos con pérdida/);

  await expectText('1 producto con pérdida');
});

test("a cashier changes a category's prices without seeing a cost", async () => {
  await openCatalog({
    memberId: store.addMember('cashier', { permissions: ['sell', 'editCatalog'] }),
  });
  await press('Más acciones');
  await press(/^Subir o bajar precios/);
  await press(/^Productos de/);
  await press(/^Lácteos/);
  await fillField('Porcentaje', '1');
  await expectText('$29.00');

  expect(screen.queryByText(/costo|pierdes|margen/i)).toBeNull();
});
