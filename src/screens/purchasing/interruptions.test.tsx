import {
  buildPriceUpdates,
  calculateOrderDebt,
  DEFAULT_PERMISSIONS,
  getDefaultPresentation,
} from '@marchante/domain';
import { screen, waitFor } from '@testing-library/react-native';

import { i18n } from '@/i18n';
import { addOrder, addSupplier } from '@dev/memory/inventoryFixtures';
import { applyRemoteChange } from '@test/interruptions';
import { failDraftWrites, pressTwice } from '@test/interruptSaving';
import { buildDrawerPayment, createPurchasingFixture } from '@test/purchasingFixture';
import {
  fillField,
  openTab,
  openMenuEntry,
  press,
  pressKeys,
  relaunchApp,
  renderApp,
} from '@test/renderApp';

let shop, store, supplierId, phone;

beforeEach(() => {
  shop = createPurchasingFixture({ priceCents: 3000, costCents: 2400 });
  ({ store } = shop);
  supplierId = addSupplier(store);
});

const expectText = async (text) => expect((await screen.findAllByText(text))[0]).toBeOnTheScreen();
const expectButton = async (name) =>
  expect(await screen.findByRole('button', { name })).toBeOnTheScreen();
const waitForValue = (getValue, expected) => waitFor(() => expect(getValue()).toEqual(expected));

async function openPurchases() {
  ({ phone } = await renderApp({ store }));
  await openMenuEntry(/^Compras/);
}

/** Returns the id of the owner's shift on this phone, which has 500.00. */
async function openPurchasesWithDrawer() {
  await renderApp({ store });
  await openTab('Caja');
  await press('Abrir caja');
  await pressKeys('500');
  await press('Abrir caja');
  await openMenuEntry(/^Compras/);
  return store.getDocuments('shifts').find((shift) => shift.phoneId !== store.phoneId).id;
}

const forceClose = (shiftId) =>
  applyRemoteChange(() => store.applyItem('forcedClose.create', shiftId, { countedCashCents: 0 }));

async function reopenPurchases() {
  await relaunchApp(phone);
  await openMenuEntry(/^Compras/);
}

describe('the receipt of an order of 9', () => {
  let orderId;

  beforeEach(() => {
    orderId = addOrder(store, { supplierId, lines: [shop.buildLine(9)] });
  });

  async function openReceipt() {
    await press(/Borrador$/);
    await press('Recibir mercancía');
  }

  async function enterFivePieces() {
    await openPurchases();
    await openReceipt();
    await press('Editar Leche');
    await fillField('Cantidad', '5');
    await press(/^Listo/);
  }

  test('keeps its typed quantity over a restart', async () => {
    await enterFivePieces();

    await reopenPurchases();
    await openReceipt();

    await expectButton('Recibir $120.00');
  });

  test('starts from the order again after it is discarded', async () => {
    await enterFivePieces();
    await press('Atrás');
    await press('Salir');

    await press('Recibir mercancía');

    await expectButton('Recibir $216.00');
  });

  test('is refused after another phone received the order', async () => {
    await enterFivePieces();
    await applyRemoteChange(() => shop.receive(9, 2400, { orderId }));

    await press(/^Recibir \$/);

    await expectText(i18n.t('errors.order_already_received'));
  });

  test('shows the shortfall after another phone raised the order to 12', async () => {
    await openPurchases();
    await openReceipt();

    await applyRemoteChange(() =>
      store.applyItem('purchaseOrder.update', orderId, { lines: [shop.buildLine(12)] }),
    );

    expect(screen.getByRole('switch', { name: 'Dejarlo pedido' })).toBeOnTheScreen();
  });

  test('asks before other money replaces a drawer that has closed', async () => {
    const shiftId = await openPurchasesWithDrawer();
    await openReceipt();
    await press('De la caja', 'radio');
    await forceClose(shiftId);

    await press(/^Recibir \$/);

    await expectText('Tu caja ya no está abierta');
  });
});

describe('a receipt without an order', () => {
  async function enterOnePiece() {
    await openPurchases();
    await press(/^Recibir/);
    await press(/^Agregar/);
    await fillField('Buscar producto', 'Leche');
    await press(/^Leche/);
    await press(/^Listo/);
  }

  test('is recorded once after a double tap', async () => {
    await enterOnePiece();

    await pressTwice(/^Recibir \$/);

    await waitForValue(shop.getStock, 11);
  });

  test('is not restored when the app stopped right after saving it', async () => {
    await enterOnePiece();
    failDraftWrites(phone);
    await press(/^Recibir \$/);

    await reopenPurchases();
    await press(/^Recibir/);

    expect(screen.queryByRole('button', { name: 'Editar Leche' })).toBeNull();
  });
});

describe('a payment of 100.00 to a supplier', () => {
  let shiftId, orderId;

  beforeEach(async () => {
    orderId = shop.receive(10, 2400, { supplierId, isOnCredit: true });
    shiftId = await openPurchasesWithDrawer();
    await press(/Se debe$/);
    await press('Pagar o abonar');
    await pressKeys('100');
  });

  const getDebt = () => calculateOrderDebt(shop.getOrder(orderId));

  test('is recorded once after a double tap', async () => {
    await pressTwice('Registrar pago');

    await waitForValue(getDebt, 14_000);
  });

  test('comes from other money, once confirmed, after its drawer closed', async () => {
    await forceClose(shiftId);

    await press('Registrar pago');
    await press('Anotar así');

    await waitForValue(() => shop.getOrder(orderId).receipt.payments[0]?.source, 'other');
  });

  test('is disabled after another phone reversed the receipt', async () => {
    await applyRemoteChange(() => shop.reverse(orderId));

    expect(screen.getByRole('button', { name: 'Registrar pago' })).toBeDisabled();
  });
});

describe("the reversal of a receipt that a clerk's drawer paid", () => {
  let payingShiftId, orderId;

  beforeEach(async () => {
    const permissions = [...DEFAULT_PERMISSIONS.stock, ...DEFAULT_PERMISSIONS.cashier];
    const author = { authorId: store.addMember('stock', { permissions }) };
    payingShiftId = store.openShift(50_000, author);
    const payment = buildDrawerPayment(payingShiftId, 24_000);
    orderId = shop.receive(10, 2400, { supplierId, payment }, author);
    await openPurchasesWithDrawer();
    await press(/Recibido$/);
    await press('Anular recepción');
  });

  test("does not move its refund to the owner's drawer when that shift closes", async () => {
    await forceClose(payingShiftId);

    expect(screen.getByRole('switch', { name: /^Regresar/ })).not.toBeChecked();
  });

  test('is refused after another phone reversed it', async () => {
    await applyRemoteChange(() => shop.reverse(orderId));

    await press('Anular');

    await expectText('Esta recepción ya se anuló.');
  });
});

describe('a rise of 10% from 30.00', () => {
  const getPrice = () => getDefaultPresentation(shop.getProduct()).priceCents;

  function setRemotePrice(priceCents) {
    const { productId } = shop;
    const presentationId = getDefaultPresentation(shop.getProduct()).id;
    const [change] = buildPriceUpdates([{ productId, presentationId, priceCents }], store);
    return applyRemoteChange(() => store.applyItem('product.update', productId, change));
  }

  beforeEach(async () => {
    shop.receive(1, 2400, { supplierId });
    await openPurchases();
    await press('Proveedores');
    await press(/^Distribuidora/);
    await press('Subir o bajar sus precios');
    await fillField('Porcentaje', '10');
  });

  test('asks before it replaces a price that another phone has set', async () => {
    await setRemotePrice(4000);

    await press('Cambiar 1 precio');

    await expectText('Leche está a $40.00 y quedaría a $33.00.');
  });

  test('is undone to the price that it replaced', async () => {
    await setRemotePrice(4000);
    await press('Cambiar 1 precio');
    await press('Cambiar');
    await waitForValue(getPrice, 3300);

    await press('Deshacer');

    await waitForValue(getPrice, 4000);
  });

  test("keeps another phone's later price when it is undone", async () => {
    await press('Cambiar 1 precio');
    await waitForValue(getPrice, 3300);
    await setRemotePrice(4000);

    await press('Deshacer');

    expect(getPrice()).toBe(4000);
  });
});
