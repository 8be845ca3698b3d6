import { applyOrderResult } from '@marchante/domain';
import { screen } from '@testing-library/react-native';

import { addLayaway } from '@dev/memory/layaways';
import { buildPayment } from '@dev/memory/payloads';
import { BARCODES, createCounterStore } from '@test/counterStore';
import { applyRemoteChange, openCoveringScreen, pauseOutboxWrites } from '@test/interruptions';
import {
  fillField,
  openMenuEntry,
  openTab,
  press,
  pressKeys,
  relaunchApp,
  renderApp,
  scanBarcode,
} from '@test/renderApp';
import { addProduct, renderShop, updateCharge } from '@test/terminalShop';

const ORDER_TITLE = 'Pedido de WhatsApp';

let store;

beforeEach(() => {
  store = createCounterStore();
});

async function openRegister() {
  const app = await renderApp({ store });
  await openTab('Caja');
  await press('Abrir caja');
  await pressKeys('500');
  await press('Abrir caja');
  return app;
}

describe('while a sale of 19.00 paid with 50.00 is being saved', () => {
  let phone, resumeWrites;

  beforeEach(async () => {
    ({ phone } = await openRegister());
    await openTab('Vender');
    await scanBarcode(BARCODES.soda);
    await press(/^Cobrar \$/);
    await pressKeys('50');
    resumeWrites = pauseOutboxWrites(phone);
    await press('Terminar venta');
  });

  test('Back still shows the change, over Checkout', async () => {
    await press('Atrás');
    await resumeWrites();

    await press('Nueva venta');

    expect(screen.getByRole('tab', { name: 'Vender' })).toBeOnTheScreen();
  });

  test('a scan after Back starts the next sale', async () => {
    await press('Atrás');
    await scanBarcode(BARCODES.milk);
    await resumeWrites();

    await press('Nueva venta');

    expect(screen.getByRole('button', { name: 'Cobrar $28.50' })).toBeOnTheScreen();
  });

  test('a failure after Back is shown', async () => {
    await press('Atrás');
    phone.storage.simulateFullDisk();

    await resumeWrites();

    expect(screen.getByText(/No se pudo guardar en el teléfono/)).toBeOnTheScreen();
  });

  test("an order's link opens over the receipt", async () => {
    await openCoveringScreen(phone);
    await resumeWrites();
    expect(screen.getByText(ORDER_TITLE)).toBeOnTheScreen();

    await press('Atrás');

    expect(screen.getByLabelText('Entrega de cambio: $31.00')).toBeOnTheScreen();
  });
});

test('Back while an instalment is being saved leaves the layaway under its receipt', async () => {
  addLayaway(store, {
    customerId: store.getDocuments('customers')[0].id,
    shiftId: store.openShift(),
    lines: [{ product: store.getDocuments('products')[0] }],
    payments: [buildPayment('cash', 500)],
  });
  const { phone } = await openRegister();
  await openMenuEntry('Apartados');
  await press(/^Fonda/);
  await press('Liquidar y entregar');
  const resumeWrites = pauseOutboxWrites(phone);
  await press('Exacto');
  await press('Atrás');
  await resumeWrites();

  await press('Listo');

  expect(screen.getByRole('heading', { name: 'Apartado Z-0001' })).toBeOnTheScreen();
});

test('the discard question closes when the cash in is saved meanwhile', async () => {
  const { phone } = await openRegister();
  await press('Entrada');
  await fillField('Importe', '100');
  await fillField('Motivo', 'Monedas');
  const resumeWrites = pauseOutboxWrites(phone);
  await press('Registrar entrada');
  await press('Atrás');

  await resumeWrites();

  expect(screen.queryByText('¿Salir sin guardar?')).toBeNull();
});

test('a Point charge approved under another screen is not offered again', async () => {
  const { phone, store } = await renderShop();
  await addProduct();
  await press(/^Cobrar \$/);
  await press('Abrir caja');
  await press('Terminal', 'radio');
  await press('Cobrar en terminal');
  await press('Enviar a la terminal');
  await openCoveringScreen(phone);
  const [{ id }] = store.getDocuments('payments');
  await applyRemoteChange(() =>
    updateCharge(store, id, (charge) =>
      applyOrderResult(charge, { outcome: 'paid', refundedCents: 0 }),
    ),
  );

  await press('Atrás');

  expect(screen.queryByText('Enviar a la terminal')).toBeNull();
  expect(screen.getByRole('button', { name: 'Terminar venta' })).toBeEnabled();
});

describe('the count of a close', () => {
  async function countBills() {
    const app = await openRegister();
    await press('Hacer corte');
    await press('Billetes y monedas', 'radio');
    await press('Sumar billetes de $500');
    await press('Sumar billetes de $20');
    return app;
  }

  test('is restored after a restart', async () => {
    const { phone } = await countBills();

    await relaunchApp(phone);
    await openTab('Caja');
    await press('Hacer corte');

    expect(screen.getByRole('button', { name: 'Cerrar caja $520.00' })).toBeOnTheScreen();
  });

  test('is not restored once it is discarded', async () => {
    await countBills();
    await press('Atrás');
    await press('Salir');

    await press('Hacer corte');

    expect(screen.getByRole('button', { name: 'Cerrar caja $0.00' })).toBeOnTheScreen();
  });
});

test('a second return of a sale points to its unfinished exchange', async () => {
  const lines = [{ product: store.getDocuments('products')[0], quantityMilli: 2000 }];
  store.addSale({ shiftId: store.openShift(), lines });
  await renderApp({ store });
  async function openReturn() {
    await openMenuEntry('Historial de ventas');
    await press(/^Z-0001/);
    await press('Devolver o cambiar');
  }
  await openReturn();
  await press('Cambio', 'radio');
  await press('Sumar Refresco 600 ml');
  await press(/^Cambiar por otro/);

  await openReturn();

  expect(screen.getByText(/cambio sin terminar por \$19\.00/)).toBeOnTheScreen();
});
