import { randomUUID } from 'node:crypto';

import {
  addBusinessDays,
  getBusinessDate,
  GRANTABLE_PERMISSIONS,
  PROFILE_ID,
} from '@marchante/domain';
import { act, screen } from '@testing-library/react-native';

import { DocumentView } from '@/sync/DocumentView';
import { addApprovedCharge } from '@dev/memory/charges';
import { addSupplier, buildPurchaseLine } from '@dev/memory/inventoryFixtures';
import { addLayaway } from '@dev/memory/layaways';
import { MemoryStore } from '@dev/memory/MemoryStore';
import { buildPayment, buildProductPayload } from '@dev/memory/payloads';
import { addVoid } from '@dev/memory/reversals';
import { addInvoice, setTestIssuer } from '@dev/sat/testInvoices';
import { addReceipt, getPastOptions } from '@test/oldShop';
import { readWorkbook } from '@test/readWorkbook';
import {
  fillField,
  flushUpdates,
  openMenuEntry,
  openTab,
  press,
  pressKeys,
  renderApp,
} from '@test/renderApp';

const EVERY_DAY = [0, 1, 2, 3, 4, 5, 6];

let store;
let product;
let shiftId;

beforeEach(() => {
  store = new MemoryStore();
  product = store.addProduct({ name: 'Yogur', priceCents: 10_000, costCents: 7000 });
  shiftId = store.openShift(0, getPastOptions(8));
});

afterEach(() => jest.restoreAllMocks());

const addSale = (sale = {}, options = {}) =>
  store.addSale({ shiftId, lines: [{ product }], ...sale }, options);

const getDateInDays = (dayCount) =>
  addBusinessDays(
    getBusinessDate({ timestampMs: Date.now(), timezone: 'America/Mexico_City' }),
    dayCount,
  );

async function openToday(options = {}) {
  const app = await renderApp({ store, isConnected: false, ...options });
  await openTab('Caja');
  await flushUpdates();
  return app;
}

describe("today's sales", () => {
  test("include every member's, with their profit", async () => {
    addSale();
    const cashier = { authorId: store.addMember('cashier') };
    addSale({ shiftId: store.openShift(0, cashier) }, cashier);

    await openToday();

    expect(screen.getByText('$200.00')).toBeOnTheScreen();
    expect(screen.getByText('Ganancia $60.00')).toBeOnTheScreen();
  });

  test('are shown with those of the same weekday', async () => {
    addSale({}, getPastOptions(7));

    await openToday();

    expect(screen.getByText(/pasado: \$100\.00 en todo el día/)).toBeOnTheScreen();
  });

  test('show no profit when no cost is known', async () => {
    addSale({ lines: [{ product: store.addProduct({ priceCents: 2000 }) }] });

    await openToday();

    expect(screen.queryByText(/^Ganancia/)).toBeNull();
    expect(screen.getByText('$20.00 en ventas sin costo')).toBeOnTheScreen();
  });
});

function addExpiringYogurt() {
  const line = { ...buildPurchaseLine(store, { product }), expiryDate: getDateInDays(1) };
  addReceipt(store, { lines: [line] });
}

function addOverdueLayaway() {
  addLayaway(store, {
    shiftId,
    customerId: store.addCustomer(),
    lines: [{ product }],
    payments: [buildPayment('cash', 1000)],
    dueDate: getDateInDays(-1),
  });
}

function addFailedInvoice() {
  setTestIssuer(store);
  const fields = { status: 'failed', error: { providerMessage: 'RFC no encontrado' } };
  store.setDocument('invoices', addInvoice(store, [addSale()]), fields);
}

function addRejectedItem() {
  const options = { authorId: store.addMember('cashier') };
  store.tryItem('product.create', randomUUID(), buildProductPayload(), options);
}

const addLossProduct = () => store.addProduct({ name: 'Leche', priceCents: 2850, costCents: 3100 });

describe('what waits for the owner', () => {
  test.each([
    [
      'Mañana viene Refrescos',
      'Refrescos',
      () => addSupplier(store, { name: 'Refrescos', visitDays: EVERY_DAY }),
    ],
    ['Leche se vende con pérdida', /^Cambiar 1 precio/, addLossProduct],
    ['Yogur caduca mañana', 'Por caducar', addExpiringYogurt],
    [
      '1 cliente sin abonar en 15 días',
      'Chela',
      () => store.addCustomer({ name: 'Chela', balanceCents: 5000 }, getPastOptions(20)),
    ],
    ['1 apartado vencido', /^Apartado Z-0001/, addOverdueLayaway],
    [
      'Falta devolver \\$100.00 a una tarjeta',
      /^Devolver \$100\.00/,
      () => addVoid(store, addSale({ payments: [addApprovedCharge(store)] }).id),
    ],
    ['1 factura tiene un problema', /RFC no encontrado/, addFailedInvoice],
    [
      '1 movimiento por revisar',
      'Por revisar',
      () => addSale({ lines: [{ product, unitPriceCents: 1 }] }),
    ],
    ['1 cambio rechazado', 'Cambios rechazados', addRejectedItem],
  ])('"%s" leads to its action', async (title, expectedText, addSubject) => {
    addSubject();
    await openToday();

    await press(new RegExp(`^${title}`));

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  test('a row is removed once its cause is fixed', async () => {
    addLossProduct();
    await openToday();
    await press(/se vende con pérdida/);

    await press(/^Cambiar 1 precio/);

    expect(await screen.findByText('Nada pendiente')).toBeOnTheScreen();
  });

  test('a plan without inventory or suppliers lists neither', async () => {
    addSupplier(store, { visitDays: EVERY_DAY });
    addExpiringYogurt();
    store.setDocument('profile', PROFILE_ID, { plan: 'free' });

    await openToday();

    expect(screen.getByText('Nada pendiente')).toBeOnTheScreen();
  });

  test('a sale reads none of it while the screen is in the background', async () => {
    await openToday({ isConnected: true });
    await openTab('Vender');
    const getDocuments = jest.spyOn(DocumentView.prototype, 'getDocuments');

    await act(async () => addSale());
    await flushUpdates();

    expect(getDocuments).not.toHaveBeenCalledWith('suppliers');
  });
});

test("a cashier's register shows no cost, profit or pending subject", async () => {
  addLossProduct();
  const memberId = store.addMember('cashier', { permissions: GRANTABLE_PERMISSIONS.cashier });
  await openToday({ memberId });

  await press('Abrir caja');
  await press('Abrir caja');

  expect(screen.getByLabelText('Debe haber en caja: $0.00')).toBeOnTheScreen();
  expect(screen.queryByText(/ganancia|costo|pérdida|Hoy vendiste|Para atender/i)).toBeNull();
});

describe.each(['owner', 'cashier'])("the %s's taps from Caja, without typing", (role) => {
  /** `steps` are button names, or functions that type. Returns the number of buttons. */
  async function countTaps(steps) {
    for (const step of steps) await (typeof step === 'function' ? step() : press(step));
    return steps.filter((step) => typeof step !== 'function').length;
  }

  const openRegister = () => countTaps(['Abrir caja', () => pressKeys('500'), 'Abrir caja']);
  const typeAmount = () => fillField('Importe', '100');

  beforeEach(() =>
    openToday({ memberId: role === 'owner' ? store.ownerId : store.addMember(role) }),
  );

  test('opening takes 2', async () => {
    expect(await openRegister()).toBe(2);
    expect(screen.getByLabelText('Debe haber en caja: $500.00')).toBeOnTheScreen();
  });

  test.each([
    ['cash in', ['Entrada', typeAmount, 'Cambio', 'Registrar entrada'], '$600.00'],
    ['cash out', ['Salida', typeAmount, 'Pago a proveedor', 'Registrar salida'], '$400.00'],
  ])('%s takes 3', async (_name, steps, expectedCash) => {
    await openRegister();

    expect(await countTaps(steps)).toBe(3);
    expect(screen.getByLabelText(`Debe haber en caja: ${expectedCash}`)).toBeOnTheScreen();
  });

  test('closing takes 3', async () => {
    await openRegister();

    const steps = ['Hacer corte', () => pressKeys('500'), /^Cerrar caja/, 'Sí, cerrar'];

    expect(await countTaps(steps)).toBe(3);
    expect(screen.getByText('Caja exacta')).toBeOnTheScreen();
  });
});

describe("the accountant's workbook", () => {
  test("is shared offline from a month's report", async () => {
    addSale();
    const { phone } = await openToday();
    await press(/Hoy vendiste/);
    await press('Mes', 'radio');

    await press('Para mi contador');
    await press('Compartir Excel');

    const { content } = phone.sharedItems[0].value;
    expect(readWorkbook(content).findSummaryRow('Te quedó')).toEqual(['Te quedó', 30]);
  });

  test('asks for a connection for a month that the phone lacks', async () => {
    store.setDocument('profile', PROFILE_ID, getPastOptions(800));
    await renderApp({ store, isConnected: false });
    await openMenuEntry('Para mi contador');

    await press(/^Mes/);
    await press(`Enero ${new Date().getFullYear() - 1}`);

    expect(screen.getByRole('button', { name: 'Compartir Excel' })).toBeDisabled();
  });
});
