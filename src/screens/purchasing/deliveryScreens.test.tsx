import { calculateOrderDebt, getBackorderId, getDefaultPresentation } from '@marchante/domain';
import { screen, waitFor } from '@testing-library/react-native';

import { addOrder, addSupplier } from '@dev/memory/inventoryFixtures';
import { buildDrawerPayment, createPurchasingFixture } from '@test/purchasingFixture';
import {
  expectText,
  fillField,
  openMenuEntry,
  openTab,
  press,
  pressKeys,
  renderApp,
} from '@test/renderApp';

let shop, supplierId;

function createShop(productOptions) {
  shop = createPurchasingFixture({
    category: 'Lácteos',
    priceCents: 2850,
    costCents: 2400,
    ...productOptions,
  });
  supplierId = addSupplier(shop.store);
}

beforeEach(() => createShop());

const waitForValue = (getValue, expected) => waitFor(() => expect(getValue()).toEqual(expected));
const getPrice = () => getDefaultPresentation(shop.getProduct()).priceCents;
const getOrders = () => shop.store.getDocuments('purchaseOrders');
const addNinePieceOrder = () => addOrder(shop.store, { supplierId, lines: [shop.buildLine(9)] });

async function openPurchases(options) {
  await renderApp({ store: shop.store, ...options });
  await (options?.memberId ? openTab('Compras') : openMenuEntry(/^Compras/));
}

async function openReceipt(options) {
  const orderId = addNinePieceOrder();
  await openPurchases(options);
  await press(/Borrador$/);
  await press('Recibir mercancía');
  return orderId;
}

async function editLine(fields) {
  await press('Editar Leche');
  for (const [label, text] of Object.entries(fields)) await fillField(label, text);
  await press(/^Listo/);
}

describe('receiving 5 of 9', () => {
  test('shows what was missing', async () => {
    await openReceipt();
    await editLine({ Cantidad: '5' });
    await press(/^Recibir \$/);

    await expectText('4 × Leche');
  });

  test('can keep the rest on order', async () => {
    const orderId = await openReceipt();
    await editLine({ Cantidad: '5' });
    await press('Dejarlo pedido', 'switch');
    await press(/^Recibir \$/);

    await waitForValue(() => shop.getOrder(getBackorderId(orderId))?.lines[0].quantityMilli, 4000);
  });
});

describe('an order from before the cost rose to 26.00', () => {
  async function openOldOrder() {
    addNinePieceOrder();
    shop.receive(1, 2600);
    await openPurchases();
    await press(/Borrador$/);
    await press('Recibir mercancía');
  }

  test('shows the change that its cost would make', async () => {
    await openOldOrder();

    await expectText('Costo $26.00 → $24.00');
  });

  test('takes the newer cost with one tap', async () => {
    await openOldOrder();
    await press('Actualizar');

    expect(screen.getByRole('button', { name: 'Recibir $234.00' })).toBeOnTheScreen();
  });
});

test('a crate is entered by its total and its actual weight', async () => {
  createShop({ baseUnit: 'kg', stockMilli: 0 });
  await openReceipt();
  await press('Editar Leche');
  await press('Por el total', 'radio');
  await fillField('Peso real', '18.4');
  await fillField('Total pagado', '280');
  await press('Listo $280.00');
  await press('Recibir $280.00');

  await waitForValue(() => [shop.getStock(), shop.getCost().costCents], [18.4, 1522]);
});

test('a line takes an expiry date', async () => {
  await openReceipt();
  await press('Editar Leche');
  await press('Caducidad (opcional)');
  await press('Mes siguiente');
  await press(/^15 de /);
  await press(/^Listo/);
  await press(/^Recibir \$/);

  await waitForValue(() => shop.getProduct().lots?.[0].expiryDate.slice(-2), '15');
});

describe('milk at 28.50 that arrives at 31.00', () => {
  async function receiveRise(options) {
    await openReceipt(options);
    await editLine({ 'Costo por pieza': '31' });
    await press(/^Recibir \$/);
  }

  test('shows what it loses today', async () => {
    await receiveRise({ isConnected: false });

    await expectText('Hoy pierdes $2.50');
  });

  test('sells at 37.00 after one tap', async () => {
    await receiveRise();
    await press('Cambiar 1 precio');

    await waitForValue(getPrice, 3700);
  });

  test('navigates to its label when asked', async () => {
    await receiveRise();
    await press('Imprimir etiquetas', 'switch');
    await press('Cambiar 1 precio');

    expect(await screen.findByRole('heading', { name: 'Etiquetas' })).toBeOnTheScreen();
  });

  test('returns to 28.50 with Undo', async () => {
    await receiveRise();
    await press('Cambiar 1 precio');
    await waitForValue(getPrice, 3700);
    await press('Deshacer');

    await waitForValue(getPrice, 2850);
  });

  test('takes a typed price', async () => {
    await receiveRise();
    await press(/^Nuevo precio de Leche/);
    await pressKeys('35');
    await press('Listo');
    await press('Cambiar 1 precio');

    await waitForValue(getPrice, 3500);
  });

  test('can be reviewed later from its order', async () => {
    await receiveRise();
    await press('Ahora no');
    await press(/^Subió 1 costo/);

    await expectText('Estos precios conservan tu margen.');
  });

  test('offers no prices to a clerk', async () => {
    await receiveRise({ memberId: shop.store.addMember('stock') });
    await expectText('Mercancía recibida');

    expect(screen.queryByText('Subió 1 costo')).toBeNull();
  });
});

test("a percentage changes a supplier's prices", async () => {
  shop.receive(1, 2400, { supplierId });
  await openPurchases();
  await press('Proveedores');
  await press(/^Distribuidora/);
  await press('Subir o bajar sus precios');
  await fillField('Porcentaje', '10');
  await press('Cambiar 1 precio');

  await waitForValue(getPrice, 3150);
});

describe('a debt', () => {
  test('comes from a delivery that is left owing', async () => {
    await openReceipt();
    await press('Se debe', 'radio');
    await press(/^Recibir \$/);

    await waitForValue(() => getOrders().map(calculateOrderDebt), [21_600]);
  });

  async function openPayment() {
    shop.receive(10, 2400, { supplierId, isOnCredit: true });
    await openPurchases();
    await press(/^Debes \$240.00/);
    await press(/Se debe$/);
    await press('Pagar o abonar');
  }

  test('is paid whole when nothing is typed', async () => {
    await openPayment();
    await press('Registrar pago');

    await waitForValue(() => getOrders().map(calculateOrderDebt), [0]);
  });

  test('refuses a larger payment', async () => {
    await openPayment();
    await pressKeys('241');

    expect(screen.getByRole('button', { name: 'Registrar pago' })).toBeDisabled();
  });
});

describe('a mistyped receipt of 100, paid from a drawer', () => {
  let shiftId;

  beforeEach(() => {
    shiftId = shop.store.openShift(300_000);
    shop.receive(100, 2400, { supplierId, payment: buildDrawerPayment(shiftId, 240_000) });
  });

  async function reverseReceipt() {
    await openPurchases();
    await press(/Recibido$/);
    await press('Anular recepción');
    await press('Anular');
  }

  test('is reversed with its cash', async () => {
    await reverseReceipt();

    await waitForValue(() => [shop.getStock(), shop.getCash(shiftId)], [10, 300_000]);
  });

  test('is entered again as 10', async () => {
    await reverseReceipt();
    await press('Capturar de nuevo');
    await editLine({ Cantidad: '10' });
    await press('Recibir $240.00');

    await waitForValue(shop.getStock, 20);
  });

  test('cannot be reversed by a clerk', async () => {
    await openPurchases({ memberId: shop.store.addMember('stock') });
    await press(/Recibido$/);
    await expectText('Mercancía recibida');

    expect(screen.queryByRole('button', { name: 'Anular recepción' })).toBeNull();
  });
});
