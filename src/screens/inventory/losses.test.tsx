import { randomUUID } from 'node:crypto';

import { getStockQuantity } from '@marchante/domain';
import { screen, waitFor } from '@testing-library/react-native';

import { addFloorPlan, assignProducts, buildCountPayload } from '@dev/memory/inventoryFixtures';
import { createPurchasingFixture } from '@test/purchasingFixture';
import { expectText, fillField, openTab, press, pressKeys, renderApp } from '@test/renderApp';

const BOX = { kind: 'box', factorMilli: 24_000, priceCents: 30_000 };

let shop, store;

beforeEach(() => {
  shop = createPurchasingFixture({ stockMilli: 2000, otherPresentations: [BOX] });
  ({ store } = shop);
});

const renderAsClerk = () => renderApp({ store, memberId: store.addMember('stock') });
const expectButton = async (name) =>
  expect(await screen.findByRole('button', { name })).toBeOnTheScreen();
const expectStock = (quantity) => waitFor(() => expect(shop.getStock()).toBe(quantity));

describe('waste', () => {
  async function addWasteLine(name, quantity) {
    await press(/^Agregar/);
    await fillField('Buscar producto', name);
    await press(new RegExp(`^${name}`));
    await pressKeys(quantity);
    await press('Agregar');
  }

  async function openWaste() {
    await renderAsClerk();
    await press('Registrar merma');
  }

  test('is entered for two products at once', async () => {
    const bread = store.addProduct({ name: 'Bolillo', stockMilli: 10_000 });
    await openWaste();
    await addWasteLine('Leche', '1');
    await addWasteLine('Bolillo', '4');
    await press(/^Guardar merma/);

    await waitFor(() =>
      expect([shop.getStock(), getStockQuantity(bread.id, store)]).toEqual([1, 6000]),
    );
  });

  test('of 20 from a stock of 2 asks first', async () => {
    await openWaste();
    await addWasteLine('Leche', '20');
    await press(/^Guardar merma/);

    await expectText('Leche: restas 20 pzas y hay 2 pzas.');
  });

  test('of 20 from a stock of 2 asks in an adjustment too, and is saved when confirmed', async () => {
    await renderAsClerk();
    await press(/^Leche/);
    await press('Ajustar');
    await press('Merma');
    await fillField('Cantidad', '20');
    await press('Guardar ajuste');
    await expectText('¿Restar más de lo que hay?');
    await press('Restar');

    await expectStock(-18);
  });

  test('is prefilled with the goods that expired', async () => {
    shop.receiveLines([shop.buildLine(6, 1000, { expiryDate: '2020-01-01' })]);
    await renderAsClerk();
    await press('Por caducar · 1');
    await press('Dar de baja lo caducado');
    await press('Guardar merma $60.00');

    await expectStock(2);
  });
});

describe('a count', () => {
  let zones;

  beforeEach(() => {
    zones = addFloorPlan(store);
    assignProducts(store, zones.fridgesId, [shop.getProduct()]);
  });

  async function openFridges() {
    await renderAsClerk();
    await openTab('Conteo');
    await press(/^Refris/);
  }

  test('adds a box of 24 to a typed 6', async () => {
    await openFridges();
    await press(/^Cantidad de Leche/);
    await pressKeys('6');
    await press(/^Caja/);

    await expectButton('Cantidad de Leche: 30');
  });

  test('ignores "−" on an uncounted row', async () => {
    await openFridges();
    await press('Restar Leche');

    await expectButton('Cantidad de Leche: ?');
  });

  describe("of one of a product's two zones", () => {
    beforeEach(() => assignProducts(store, zones.storeroomId, [shop.getProduct()]));

    async function openAppliedCount() {
      const count = { product: shop.getProduct(), quantityMilli: 0, zoneId: zones.fridgesId };
      store.applyItem('count.create', randomUUID(), buildCountPayload(count));
      await renderAsClerk();
      await openTab('Conteo');
    }

    test('does not claim that there are no differences', async () => {
      await openFridges();
      await press('Sumar Leche');
      await press('Revisar conteo');
      await expectText(/se ajustará si lo cuentas ahí/i);

      expect(screen.queryByText('Sin diferencias')).toBeNull();
    });

    test.each(['Refris, Pendiente', 'Bodega, Por contar'])(
      'reads "%s" on the map',
      async (name) => {
        await openAppliedCount();

        await expectButton(name);
      },
    );

    test('is pending in the history', async () => {
      await openAppliedCount();
      await press('Conteos anteriores');

      await expectText('Pendiente');
    });
  });
});
