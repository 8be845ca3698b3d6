import { screen, waitFor } from '@testing-library/react-native';

import { addFloorPlan, assignProducts } from '@dev/memory/inventoryFixtures';
import { pauseOutboxWrites } from '@test/interruptions';
import { failDraftWrites, pressTwice } from '@test/interruptSaving';
import { createPurchasingFixture } from '@test/purchasingFixture';
import { fillField, openTab, press, pressKeys, relaunchApp, renderApp } from '@test/renderApp';

let shop, store, phone;

beforeEach(() => {
  shop = createPurchasingFixture();
  ({ store } = shop);
});

const expectStock = (quantity) => waitFor(() => expect(shop.getStock()).toBe(quantity));

async function renderAsClerk() {
  ({ phone } = await renderApp({ store, memberId: store.addMember('stock') }));
}

describe('a waste of 3 from a stock of 10', () => {
  beforeEach(async () => {
    await renderAsClerk();
    await press('Registrar merma');
    await press(/^Agregar/);
    await fillField('Buscar producto', 'Leche');
    await press(/^Leche/);
    await pressKeys('3');
    await press('Agregar');
  });

  test('is recorded once after a double tap', async () => {
    await pressTwice(/^Guardar merma/);

    await expectStock(7);
  });

  test('can be saved after a restart', async () => {
    await relaunchApp(phone);

    await press('Registrar merma');
    await press(/^Guardar merma/);

    await expectStock(7);
  });

  test('is not restored when the app stopped right after saving it', async () => {
    failDraftWrites(phone);
    await press(/^Guardar merma/);

    await relaunchApp(phone);
    await press('Registrar merma');

    expect(screen.getByRole('button', { name: /^Guardar merma/ })).toBeDisabled();
  });
});

test('an adjustment that was saved during Back no longer offers to discard it', async () => {
  await renderAsClerk();
  await press(/^Leche/);
  await press('Ajustar');
  await press('Merma');
  await fillField('Cantidad', '2');
  const resumeWrites = pauseOutboxWrites(phone);
  await press('Guardar ajuste');

  await press('Atrás');
  await resumeWrites();

  expect(screen.queryByRole('button', { name: 'Salir' })).toBeNull();
});

test('a quantity that is changed while its count is being applied stays', async () => {
  assignProducts(store, addFloorPlan(store).fridgesId, [shop.getProduct()]);
  await renderAsClerk();
  await openTab('Conteo');
  await press(/^Refris/);
  await press('Sumar Leche');
  await press(/^Revisar/);
  const resumeWrites = pauseOutboxWrites(phone);
  await press(/^Aplicar/);
  await press('Atrás');

  await press('Sumar Leche');
  await resumeWrites();

  expect(screen.getByRole('button', { name: 'Cantidad de Leche: 2' })).toBeOnTheScreen();
});
