import { GRANTABLE_PERMISSIONS, PROFILE_ID } from '@marchante/domain';
import { act, screen } from '@testing-library/react-native';

import { addPromotion } from '@dev/memory/promotions';
import { getChargeButton } from '@test/checkoutActions';
import { BARCODES, createCounterStore } from '@test/counterStore';
import {
  fillField,
  flushUpdates,
  openMenuEntry,
  openTab,
  press,
  pressKeys,
  renderApp,
  scanBarcode,
} from '@test/renderApp';

const CANDY_BARCODE = '7501000000012';
const RETURNABLE_BARCODE = '7501000000029';
let store, candy;

const getLivePromotions = () =>
  store.getDocuments('promotions').filter(({ removedAtMs }) => removedAtMs === null);
const addReturnable = () =>
  store.addProduct({
    name: 'Cola 2 L',
    priceCents: 3200,
    depositCents: 1000,
    barcodes: [RETURNABLE_BARCODE],
  });

async function changeOnServer(change) {
  await act(async () => change());
  await flushUpdates();
}

async function addBySearch(name, buttonName = `Agregar ${name}`) {
  await fillField('Buscar o escanear', name);
  await press(buttonName);
}

async function giveDiscount(pesos) {
  await press('Pesos', 'radio');
  await pressKeys(pesos);
  await press(/^Aplicar/);
}

beforeEach(() => {
  store = createCounterStore();
  candy = store.addProduct({
    name: 'Mazapán',
    priceCents: 1000,
    costCents: 900,
    barcodes: [CANDY_BARCODE],
  });
});

describe("the owner's promotions", () => {
  async function openNewPromotion() {
    await renderApp({ store });
    await openMenuEntry('Promociones');
    await press('Promoción');
    await press(/^Elige un producto/);
    await fillField('Producto, modelo o categoría', 'mazapan');
    await press(/^Mazapán/);
    await fillField('Cantidad', '3');
    await fillField('Por el precio de', '25');
  }

  test('a saved one is listed', async () => {
    await openNewPromotion();
    await press('Guardar');
    expect(screen.getByText('3 por $25')).toBeOnTheScreen();
  });

  test('a price below cost is pointed out', async () => {
    await openNewPromotion();
    expect(screen.getByText('1 producto queda por debajo de su costo.')).toBeOnTheScreen();
  });

  test('an edit leaves one promotion, with the new price', async () => {
    addPromotion(store, { product: candy });
    await renderApp({ store });
    await openMenuEntry('Promociones');
    await press(/^Mazapán/);
    await fillField('Por el precio de', '27');
    await press('Guardar');

    expect(getLivePromotions()).toMatchObject([{ rule: { priceCents: 2700 } }]);
  });

  test('Undo restores a removed one', async () => {
    const { id } = addPromotion(store, { product: candy });
    await renderApp({ store });
    await openMenuEntry('Promociones');
    await press(/^Mazapán/);
    await press('Quitar promoción');
    await press('Deshacer');

    expect(getLivePromotions()).toMatchObject([{ id }]);
  });
});

describe('the cart', () => {
  test('shows the saving and the next offer', async () => {
    addPromotion(store, { product: candy });
    await renderApp({ store });
    await scanBarcode(`4*${CANDY_BARCODE}`);

    expect(screen.getByText('Ahorra $5.00')).toBeOnTheScreen();
    expect(screen.getByText('2 más de Mazapán por $15.00')).toBeOnTheScreen();
  });

  test('charges only the containers that the customer does not bring', async () => {
    addReturnable();
    await renderApp({ store });
    await scanBarcode(`2*${RETURNABLE_BARCODE}`);
    await press('Sumar envases de Cola 2 L');

    expect(getChargeButton('$74.00')).toBeOnTheScreen();
  });

  test('adds the commission to a top-up', async () => {
    store.addProduct({ name: 'Recarga', priceCents: 200, isBillPayment: true });
    await renderApp({ store });
    await addBySearch('Recarga');
    await press('$50');

    expect(getChargeButton('$52.00')).toBeOnTheScreen();
  });

  test("follows the owner's price, and says so", async () => {
    await renderApp({ store });
    await scanBarcode(CANDY_BARCODE);
    const presentations = { [Object.keys(candy.presentations)[0]]: { priceCents: 1200 } };
    await changeOnServer(() =>
      store.applyItem('product.update', candy.id, { details: {}, presentations, cost: null }),
    );

    expect(await screen.findByText('Cambió el precio de Mazapán. Total: $12.00')).toBeOnTheScreen();
  });
});

describe('20.00 off a box that becomes a piece', () => {
  beforeEach(async () => {
    await renderApp({ store });
    await addBySearch('agua', 'Agregar Agua 500 ml, Caja de 24');
    await press('Editar Agua 500 ml');
    await press(/^Descuento/);
    await giveDiscount('20');
    await press('Editar Agua 500 ml');
    await press(/^Pieza/);
  });

  test('is removed, and the cashier is told', () => {
    expect(getChargeButton('$6.00')).toBeOnTheScreen();
    expect(screen.getByText('Se quitó el descuento de $20.00')).toBeOnTheScreen();
  });

  test('is restored with its box on Undo', async () => {
    await press('Deshacer');
    expect(getChargeButton('$76.00')).toBeOnTheScreen();
  });
});

test("a sale's discount can only be removed once the permission is revoked", async () => {
  const memberId = store.addMember('cashier', { permissions: GRANTABLE_PERMISSIONS.cashier });
  await renderApp({ store, memberId });
  await scanBarcode(BARCODES.soda);
  await press('Opciones de la venta');
  await press(/^Descuento/);
  await giveDiscount('2');
  await changeOnServer(() =>
    store.setDocument('members', memberId, { permissions: ['sell'], claimsVersion: 2 }),
  );

  await press('Quitar');
  expect(getChargeButton('$19.00')).toBeOnTheScreen();
});

test('the receipt shows the promotion and the rounding', async () => {
  addPromotion(store, { product: candy, rule: { type: 'percentage', basisPoints: 1200 } });
  await renderApp({ store });
  await scanBarcode(CANDY_BARCODE);
  expect(screen.getByText('En efectivo: $8.50')).toBeOnTheScreen();
  await press(/^Cobrar \$/);
  await press('Abrir caja');
  await press('$20');

  for (const text of ['Promoción 12% menos', '−$1.20', 'Redondeo', '−$0.30'])
    expect(screen.getByText(text)).toBeOnTheScreen();
});

test('returned containers are paid from the drawer', async () => {
  addReturnable();
  await renderApp({ store });
  await openTab('Caja');
  await press('Abrir caja');
  await pressKeys('100');
  await press('Abrir caja');
  await press('Devolver envases');
  await press('Sumar Envase de $10.00');
  await press(/^Entregar/);

  expect(store.getDocuments('shifts')[0].totals.depositRefundCents).toBe(1000);
});

test('a shop without returnables has no container return', async () => {
  await renderApp({ store });
  await scanBarcode(BARCODES.soda);
  await press('Opciones de la venta');
  expect(screen.queryByText('Devolver envases')).toBeNull();
});

test('the owner changes the rounding and switches vouchers on', async () => {
  await renderApp({ store });
  await openMenuEntry('Ajustes');
  await press(/^Cobro/);
  await press('$1.00', 'radio');
  await press(/^Vales de despensa/, 'switch');
  await press('Guardar');

  expect(store.getDocument('profile', PROFILE_ID)).toMatchObject({
    cashRounding: { stepCents: 100, direction: 'down' },
    acceptsVouchers: true,
  });
});
