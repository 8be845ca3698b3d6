import { randomUUID } from 'node:crypto';

import { DAY_MS, PROFILE_ID } from '@marchante/domain';
import { act, screen, waitFor } from '@testing-library/react-native';

import { DocumentView } from '@/sync/DocumentView';
import { MemoryStore } from '@dev/memory/MemoryStore';
import { fillField, flushUpdates, openTab, press, pressKeys, renderApp } from '@test/renderApp';

let store;
let product;

beforeEach(() => {
  store = new MemoryStore();
  product = store.addProduct({ priceCents: 20_000, costCents: 15_000 });
});

afterEach(() => jest.restoreAllMocks());

/** Opens the register with 500.00 through the screens. */
async function openRegister(options = {}) {
  const app = await renderApp({ store, ...options });
  await openTab('Caja');
  await press('Abrir caja');
  await pressKeys('500');
  await press('Abrir caja');
  return app;
}

async function closeRegister(countedPesos) {
  await press('Hacer corte');
  await pressKeys(countedPesos);
  await press(/^Cerrar caja/);
  await press('Sí, cerrar');
}

function addClosedShift({ countedCashCents = 20_000, ...options } = {}) {
  const shiftId = store.openShift(0, options);
  store.addSale({ shiftId, lines: [{ product }] }, options);
  store.applyItem('shiftClose.create', shiftId, { countedCashCents }, options);
  return shiftId;
}

async function openPastClose(options = {}) {
  const app = await renderApp({ store, ...options });
  await openTab('Caja');
  await press('Cortes anteriores');
  await press(/^Hoy/);
  return app;
}

test('opens offline with the starting cash', async () => {
  await openRegister({ isConnected: false });

  expect(screen.getByLabelText('Debe haber en caja: $500.00')).toBeOnTheScreen();
});

test('a sale lists no history while the register is in the background', async () => {
  await openRegister();
  await openTab('Vender');
  const getDocuments = jest.spyOn(DocumentView.prototype, 'getDocuments');

  await act(async () => {
    store.addSale({ shiftId: store.getDocuments('shifts')[0].id, lines: [{ product }] });
  });
  await flushUpdates();

  expect(getDocuments).not.toHaveBeenCalledWith('sales');
});

test('shows the sales made while the register was in the background', async () => {
  await openRegister();
  await openTab('Vender');
  await act(async () => {
    store.addSale({ shiftId: store.getDocuments('shifts')[0].id, lines: [{ product }] });
  });

  await openTab('Caja');

  expect(screen.getByLabelText('Debe haber en caja: $700.00')).toBeOnTheScreen();
});

test('cash out lowers the expected cash and lists its reason', async () => {
  await openRegister();

  await press('Salida');
  await fillField('Importe', '$120.50');
  await press('Pago a proveedor');
  await press('Registrar salida');

  expect(screen.getByLabelText('Debe haber en caja: $379.50')).toBeOnTheScreen();
  expect(screen.getByText('Pago a proveedor')).toBeOnTheScreen();
});

test("a customer payment is listed under the customer's name and opens their account", async () => {
  const customerId = store.addCustomer({ name: 'Doña Chela', balanceCents: 50_000 });
  const shiftId = store.openShift();
  store.applyItem('customerPayment.create', customerId, {
    shiftId,
    method: 'cash',
    amountCents: 20_000,
  });
  store.applyItem('shiftClose.create', shiftId, { countedCashCents: 20_000 });
  await openPastClose();

  await press(/^Doña Chela/);

  expect(screen.getByLabelText('Debe: $300.00')).toBeOnTheScreen();
});

test('a cash movement shows the error of each field', async () => {
  await openRegister();

  await press('Entrada');
  await fillField('Importe', '0');
  await press('Registrar entrada');

  expect(screen.getByText('Escribe un importe mayor que $0.')).toBeOnTheScreen();
  expect(screen.getByText('Falta este dato.')).toBeOnTheScreen();
});

test('a member without the permission has no cash movement buttons', async () => {
  await openRegister({ memberId: store.addMember('cashier', { permissions: ['sell'] }) });

  expect(screen.queryByRole('button', { name: 'Salida' })).toBeNull();
});

test('the register cannot close before a count is typed', async () => {
  await openRegister();

  await press('Hacer corte');

  expect(screen.getByRole('button', { name: /^Cerrar caja/ })).toBeDisabled();
});

test('a count of 0 closes with the whole amount missing', async () => {
  await openRegister({ isConnected: false });

  await closeRegister('0');

  expect(screen.getByText('Faltan $500.00')).toBeOnTheScreen();
});

test('a count by bills and coins adds them up', async () => {
  await openRegister();

  await press('Hacer corte');
  await press('Billetes y monedas', 'radio');
  await press('Sumar billetes de $500');
  await press('Cantidad de monedas de $0.50: 0');
  await pressKeys('3');
  await press('Listo');
  await press('Cerrar caja $501.50');
  await press('Sí, cerrar');

  expect(screen.getByText('Sobran $1.50')).toBeOnTheScreen();
});

test('a failed save of the close keeps the count', async () => {
  const { phone } = await openRegister({ isConnected: false });
  jest.spyOn(phone.storage, 'setItem').mockRejectedValue(new Error('The disk is full'));

  await closeRegister('480');

  expect(screen.getByText(/No se pudo guardar en el teléfono/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Efectivo contado: $480.00')).toBeOnTheScreen();
});

test('the owner sees the profit of a close', async () => {
  addClosedShift();

  await openPastClose();

  expect(screen.getByLabelText('Ganancia: $50.00')).toBeOnTheScreen();
});

test('a cashier sees no profit on the close or in its shared text', async () => {
  const memberId = store.addMember('cashier');
  addClosedShift({ authorId: memberId });
  const { phone } = await openPastClose({ memberId });

  await press('Compartir');
  await press(/Como mensaje/);

  expect(screen.queryByText('Ganancia')).toBeNull();
  expect(phone.sharedItems[0].value).toContain('Esperado: $200.00');
  expect(phone.sharedItems[0].value).not.toContain('Ganancia');
});

test('a close prints with its difference', async () => {
  addClosedShift({ countedCashCents: 19_000 });
  const { phone } = await openPastClose();

  await press('Imprimir');

  expect(phone.sharedItems).toMatchObject([
    { kind: 'print', value: { html: expect.stringContaining('Faltan $10.00') } },
  ]);
});

test('late items are listed beside a close that stays the same', async () => {
  const shiftId = addClosedShift();
  await openPastClose();

  await act(async () => {
    store.addSale({ shiftId, lines: [{ product }] });
    store.applyItem('cashMovement.create', randomUUID(), {
      shiftId,
      direction: 'out',
      amountCents: 5000,
      reason: 'Gas',
    });
  });

  expect(await screen.findByText(/En efectivo suman \$150.00/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Esperado: $200.00')).toBeOnTheScreen();
});

test('the late items of a close older than the history load online', async () => {
  store.setDocument('profile', PROFILE_ID, { createdAtMs: Date.now() - 400 * DAY_MS });
  const options = { createdAtMs: Date.now() - 70 * DAY_MS };
  store.addSale({ shiftId: addClosedShift(options), lines: [{ product }] }, options);
  await renderApp({ store });

  await openTab('Caja');
  await press('Cortes anteriores');
  await press('Ver anteriores');
  await press(/Lupita/);

  expect(await screen.findByText(/En efectivo suman \$200.00/)).toBeOnTheScreen();
});

test("a cashier's past closes omit other members'", async () => {
  addClosedShift();
  await renderApp({ store, memberId: store.addMember('cashier') });

  await openTab('Caja');
  await press('Cortes anteriores');

  expect(screen.getByText('Aún no hay cortes')).toBeOnTheScreen();
});

test("the day summary adds up all of the day's shifts", async () => {
  addClosedShift({ countedCashCents: 19_000 });
  addClosedShift({ countedCashCents: 19_500, authorId: store.addMember('cashier') });
  addClosedShift({ createdAtMs: Date.now() - DAY_MS });
  await renderApp({ store });

  await openTab('Caja');
  await press('Resumen del día');

  expect(screen.getByLabelText('Ventas · 2: $400.00')).toBeOnTheScreen();
  expect(screen.getByText('Faltan $15.00')).toBeOnTheScreen();
});

test('the day summary names a short close and one that is over', async () => {
  addClosedShift({ countedCashCents: 15_000 });
  addClosedShift({ countedCashCents: 25_000 });
  await renderApp({ store });
  await openTab('Caja');

  await press('Resumen del día');

  expect(screen.queryByText('Caja exacta')).toBeNull();
  expect(screen.getAllByText(/^(Faltan|Sobran) \$50\.00$/)).toHaveLength(4);
});

describe('a shift left open on another phone', () => {
  let cashier;
  let shiftId;

  beforeEach(() => {
    cashier = { authorId: store.addMember('cashier'), createdAtMs: Date.now() - 3 * DAY_MS };
    shiftId = store.openShift(50_000, cashier);
    store.addSale({ shiftId, lines: [{ product }] }, cashier);
  });

  async function closeAsOwner(options = {}) {
    await renderApp({ store, ...options });
    await openTab('Caja');
    await press(/Beto/);
    await closeRegister('690');
  }

  test('is closed by the owner offline, under their name', async () => {
    await closeAsOwner({ isConnected: false });

    expect(screen.getByText('Faltan $10.00')).toBeOnTheScreen();
    expect(screen.getByLabelText('Hizo el corte: Lupita')).toBeOnTheScreen();
  });

  test('is no longer listed as open after its close', async () => {
    await closeAsOwner();

    await press('Listo');

    expect(screen.getByText('Tu caja está cerrada')).toBeOnTheScreen();
    expect(screen.queryByText('Otras cajas abiertas')).toBeNull();
  });

  test('shows the count that its own phone uploads afterwards', async () => {
    await closeAsOwner();
    await waitFor(() => expect(store.getDocument('shifts', shiftId).close).not.toBeNull());

    await act(async () => {
      store.applyItem('shiftClose.create', shiftId, { countedCashCents: 70_000 }, cashier);
    });

    expect(await screen.findByText('Beto contó $700.00')).toBeOnTheScreen();
  });

  test('is not offered to its cashier on a new phone', async () => {
    await renderApp({ store, memberId: cashier.authorId });

    await openTab('Caja');

    expect(screen.queryByText('Otras cajas abiertas')).toBeNull();
  });
});
