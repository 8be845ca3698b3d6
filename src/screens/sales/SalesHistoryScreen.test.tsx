import { DAY_MS } from '@marchante/domain';
import { screen } from '@testing-library/react-native';

import { MemoryStore } from '@dev/memory/MemoryStore';
import { addReturn } from '@dev/memory/reversals';
import { addInvoice, markStamped, setTestIssuer } from '@dev/sat/testInvoices';
import { fillField, openMenuEntry, press, pressKeys, renderApp } from '@test/renderApp';

const SEARCH_LABEL = 'Ticket, cliente o producto';

let store;
let shiftId;
let shirt;

beforeEach(() => {
  store = new MemoryStore();
  shiftId = store.openShift();
  shirt = store.addProduct({
    name: 'Playera',
    priceCents: 10_000,
    costCents: 6000,
    stockMilli: 10_000,
  });
});

/** Three shirts for 300.00. */
const addSale = (options = {}, itemOptions = {}) =>
  store.addSale(
    { shiftId, lines: [{ product: shirt, quantityMilli: 3000 }], ...options },
    itemOptions,
  );

async function openHistory(options = {}) {
  const app = await renderApp({ store, ...options });
  await openMenuEntry('Historial de ventas');
  return app;
}

async function openSale(options = {}) {
  const app = await openHistory(options);
  await press(/^Z-0001/);
  return app;
}

async function openRegisterWith(pesos) {
  await pressKeys(pesos);
  await press('Abrir caja');
}

/** Adds a sale on the last day of the month three months ago, which no phone keeps. */
function addOldSale() {
  const today = new Date(Date.now() - 6 * 3_600_000);
  const createdAtMs = Date.UTC(today.getUTCFullYear(), today.getUTCMonth() - 2, 0, 18);
  return addSale({}, { createdAtMs });
}

async function goBackThreeMonths() {
  for (let count = 0; count < 3; count++) await press('Mes anterior');
}

async function openOldDay() {
  await press('Hoy');
  await goBackThreeMonths();
  await press(/^\d+ de \w+ de \d{4}$/);
}

describe('history', () => {
  test('shows one day at a time', async () => {
    addSale({}, { createdAtMs: Date.now() - DAY_MS });
    await openHistory();
    expect(screen.getByText('No hay ventas este día')).toBeOnTheScreen();

    await press('Día anterior');

    expect(screen.getByText('1 venta')).toBeOnTheScreen();
  });

  test('searches other days by customer', async () => {
    addSale(
      { customerId: store.addCustomer({ name: 'Doña Inés' }) },
      { createdAtMs: Date.now() - 5 * DAY_MS },
    );
    addSale();
    await openHistory({ isConnected: false });

    await fillField(SEARCH_LABEL, 'ines');

    expect(await screen.findByText(/^Z-0001/)).toBeOnTheScreen();
    expect(screen.queryByText(/^Z-0002/)).toBeNull();
  });

  test("tells a cashier who can return a colleague's sale", async () => {
    addSale();
    await openHistory({
      memberId: store.addMember('cashier', { permissions: ['sell', 'processReturns'] }),
    });

    await fillField(SEARCH_LABEL, 'z1');

    expect(await screen.findByText('Solo ves tus propias ventas')).toBeOnTheScreen();
    expect(screen.getByText(/la devolución la hace Lupita/)).toBeOnTheScreen();
  });

  test('loads an older day online', async () => {
    addOldSale();
    await openHistory();

    await openOldDay();

    expect(await screen.findByText(/^Z-0001/)).toBeOnTheScreen();
  });

  test('says that an older day requires a connection', async () => {
    addOldSale();
    await openHistory({ isConnected: false });

    await openOldDay();

    expect(await screen.findByText(/^Requiere conexión/)).toBeOnTheScreen();
  });

  test('finds an older sale online by its receipt number', async () => {
    addOldSale();
    await openHistory();

    await fillField(SEARCH_LABEL, 'z1');

    expect(await screen.findByText(/^Z-0001/)).toBeOnTheScreen();
  });
});

describe('detail', () => {
  test('shares the receipt again', async () => {
    addSale();
    const { phone } = await openSale();

    await press('Compartir');
    await press(/Como mensaje/);

    expect(phone.sharedItems[0].value).toContain('3 × Playera a $100.00 c/u: $300.00');
  });

  test('offers a cashier neither a void nor a return by default', async () => {
    const authorId = store.addMember('cashier');
    addSale({ shiftId: store.openShift(0, { authorId }) }, { authorId });

    await openSale({ memberId: authorId });

    expect(screen.getByText('Venta Z-0001')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /Cancelar venta|Devolver/ })).toBeNull();
  });
});

describe('void', () => {
  async function voidSale() {
    await press('Cancelar venta');
    await press('Sí, cancelar');
  }

  test('works offline and is offered only once', async () => {
    addSale();
    await openSale({ isConnected: false });

    await voidSale();

    expect(screen.getByText(/Ya no cuenta en tus ventas/)).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /Cancelar venta|Devolver/ })).toBeNull();
  });

  test('of an invoiced sale opens its invoice', async () => {
    setTestIssuer(store);
    markStamped(store, addInvoice(store, [addSale()]));
    await openSale();

    await voidSale();

    expect(screen.queryByRole('heading', { name: 'Venta Z-0001' })).toBeNull();
    expect(screen.getByRole('heading', { name: /^Factura/ })).toBeOnTheScreen();
  });

  test("of a closed shift's cash sale opens the owner's register first", async () => {
    addSale();
    store.applyItem('shiftClose.create', shiftId, { countedCashCents: 30_000 });
    await openSale();

    await voidSale();
    await openRegisterWith('500');

    expect(store.getDocuments('shifts').at(-1).totals.refunds).toEqual({ cash: 30_000 });
  });
});

describe('return', () => {
  async function openReturn(options = {}) {
    const app = await openSale(options);
    await press('Devolver o cambiar');
    return app;
  }

  test('of one unit refunds the discounted price to the card', async () => {
    const sale = addSale({
      method: 'card',
      lines: [{ product: shirt, quantityMilli: 3000, discountCents: 3000 }],
    });
    await openReturn();

    await press('Sumar Playera');
    await press('Devolver $90.00');
    await press('Sí, devolver');

    expect(screen.getByLabelText('Devuelto · Tarjeta: −$90.00')).toBeOnTheScreen();
    expect(store.getDocument('sales', sale.id).refunds).toEqual({ card: 9000 });
  });

  test('of a damaged unit is listed as waste and adds no stock', async () => {
    addSale({ method: 'card' });
    await openReturn();

    await press('Sumar Playera');
    await press('1 × Playera', 'switch');
    await press('Devolver $100.00');
    await press('Sí, devolver');

    expect(screen.getByText('1 × Playera · Merma')).toBeOnTheScreen();
    expect(store.getDocuments('saleReturns')).toHaveLength(1);
    expect(store.getDocument('stock', shirt.id).quantityMilli).toBe(7000);
  });

  test('stops at the quantity that is not yet returned', async () => {
    addReturn(store, addSale().id, { quantitiesMilli: [2000] });
    await openReturn();

    await press('Sumar Playera');
    await press('Sumar Playera');

    expect(screen.getByRole('button', { name: 'Devolver $100.00' })).toBeEnabled();
  });

  test('takes part of a weighed line', async () => {
    const cheese = store.addProduct({ name: 'Queso', baseUnit: 'kg', priceCents: 16_000 });
    addSale({ lines: [{ product: cheese, quantityMilli: 750 }] });
    await openReturn();

    await press(/^Cantidad de Queso/);
    await pressKeys('.25');
    await press('Listo');

    expect(screen.getByRole('button', { name: 'Devolver $40.00' })).toBeEnabled();
  });
});

describe('reports', () => {
  async function openReports(options = {}) {
    await renderApp({ store, ...options });
    await openMenuEntry('Reportes');
  }

  test("show today's sales and profit net of returns, offline", async () => {
    addReturn(store, addSale().id);

    await openReports({ isConnected: false });
    await press(/^Ventas/);

    expect(screen.getByLabelText('Ventas · 1: $200.00')).toBeOnTheScreen();
    expect(
      screen.getByRole('button', { name: /ventas \$200.00, ganancia \$80.00$/ }),
    ).toBeSelected();
  });

  test('load an earlier month online', async () => {
    addOldSale();
    await openReports();

    await press('Mes', 'radio');
    await goBackThreeMonths();
    await press(/^Ventas/);

    expect(await screen.findByLabelText('Ventas · 1: $300.00')).toBeOnTheScreen();
  });

  test('load every page of an earlier month', async () => {
    const { createdAtMs } = addOldSale();
    for (let dayCount = 1; dayCount < 25; dayCount++)
      addSale({}, { createdAtMs: createdAtMs - dayCount * DAY_MS });
    await openReports();

    await press('Mes', 'radio');
    await goBackThreeMonths();
    await press(/^Ventas/);

    expect(await screen.findByLabelText('Ventas · 25: $7,500.00')).toBeOnTheScreen();
  });
});
